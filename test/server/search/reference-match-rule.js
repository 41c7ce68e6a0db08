// An independent statement of the match rule and the sort orders. It shares no code with the
// server or rules/, and computes distance from the chord instead of the haversine.
const dutchDateFormat = new Intl.DateTimeFormat("sv-SE", { timeZone: "Europe/Amsterdam" });

function toUnitVector(latDegrees, lngDegrees) {
  const [lat, lng] = [latDegrees, lngDegrees].map((degrees) => (degrees * Math.PI) / 180);
  return [Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)];
}

export function getDistanceKm(locum, vacancy) {
  if (locum.homeLat === null) return null;
  const home = toUnitVector(locum.homeLat, locum.homeLng);
  const location = toUnitVector(vacancy.lat, vacancy.lng);
  const chordLength = Math.hypot(...home.map((value, axis) => value - location[axis]));
  return Math.round(2 * 6371 * Math.asin(chordLength / 2));
}

/** `locum.hiddenClientIds` lists the clients on either side of a block with this locum. */
export function isMatch({ vacancy, locum, filters, now }) {
  const startDate = dutchDateFormat.format(new Date(vacancy.startAt));
  const distanceKm = getDistanceKm(locum, vacancy);
  return (
    vacancy.status === "open" &&
    new Date(vacancy.endAt) > now &&
    vacancy.clientId !== locum.id &&
    !locum.hiddenClientIds.includes(vacancy.clientId) &&
    (filters.types.length === 0 || filters.types.includes(vacancy.type)) &&
    (distanceKm === null || distanceKm <= filters.maxDistanceKm) &&
    (!filters.dateFrom || startDate >= filters.dateFrom) &&
    (!filters.dateUntil || startDate <= filters.dateUntil) &&
    vacancy.positions - vacancy.positionsFilled >= filters.minPositions &&
    vacancy.ratePerHour >= filters.minRate
  );
}

export function sortVacancies(vacancies, sort, locum) {
  const compareStarts = (a, b) => a.startAt - b.startAt || a.id - b.id;
  const comparators = {
    soonest: compareStarts,
    nearest: (a, b) => getDistanceKm(locum, a) - getDistanceKm(locum, b) || compareStarts(a, b),
    rate: (a, b) => b.ratePerHour - a.ratePerHour || compareStarts(a, b),
    newest: (a, b) => b.createdAt - a.createdAt || b.id - a.id,
  };
  return vacancies.toSorted(comparators[sort]);
}
