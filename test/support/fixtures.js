export const UTRECHT_HOME = { homeText: "Utrecht", homeLat: 52.09, homeLng: 5.12 };

/** A night shift 20 km from UTRECHT_HOME, four days after TEST_START_TIME. */
export function buildVacancyInput(overrides = {}) {
  return {
    type: "night",
    locationText: "Maatweg 3, Amersfoort",
    lat: 52.155,
    lng: 5.3875,
    startAt: "2027-01-12T23:00:00+01:00",
    endAt: "2027-01-13T08:00:00+01:00",
    ratePerHour: 135,
    positions: 1,
    explanation: "Consultations and home visits with a driver.",
    ...overrides,
  };
}

export function publishVacancy(client, overrides) {
  return client.api.post("/vacancies", buildVacancyInput(overrides));
}

export function respondToVacancy(locum, vacancy, body = {}) {
  return locum.api.post(`/vacancies/${vacancy.id}/responses`, body);
}

export async function bookLocum({ client, locum, vacancy }) {
  const response = await respondToVacancy(locum, vacancy);
  return client.api.patch(`/responses/${response.id}`, { status: "accepted" });
}
