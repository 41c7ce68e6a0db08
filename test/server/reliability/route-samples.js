import { buildVacancyInput } from "../../support/fixtures.js";

const EVERYONE = ["locum", "client", "outsider"];
const ANY_LOCUM = ["locum", "outsider"];
const ANY_CLIENT = ["client", "outsider"];
const BOTH_PARTIES = ["locum", "client"];
const THE_LOCUM = ["locum"];
const THE_CLIENT = ["client"];

const FILTERS = {
  types: "night,evening",
  maxDistanceKm: "50",
  minRate: "100",
  dateFrom: "2027-01-10",
  dateUntil: "2027-02-01",
  minPositions: "1",
};

/**
 * Returns a valid request for each route, as `caller` would send it in `scenario`.
 * `allowed` names the scenario's users for whom it succeeds; `param` fills the path parameter.
 */
export function buildRouteSamples(scenario, caller) {
  const { users, vacancy, unansweredVacancy, response, booking, conversation } = scenario;
  const { email, password } = caller;
  const { type, lat, lng, startAt, ratePerHour, positions } = vacancy;
  const counterpart = caller === users.client ? users.locum : users.client;
  return {
    "GET /health": { allowed: EVERYONE },

    "POST /auth/sign-in": { allowed: EVERYONE, body: { email, password } },
    "POST /auth/sign-out": { allowed: EVERYONE },
    "GET /account": { allowed: EVERYONE },
    "PATCH /account": { allowed: EVERYONE, body: { displayName: "Noor", homeLat: 52, homeLng: 5 } },
    "PUT /account/password": {
      allowed: EVERYONE,
      body: { currentPassword: password, newPassword: "a new long password" },
    },
    "GET /account/export": { allowed: EVERYONE },
    "GET /account/deletion-preview": { allowed: EVERYONE },
    "DELETE /account": { allowed: EVERYONE, body: { password } },

    "GET /preferences": { allowed: EVERYONE },
    "PUT /preferences": { allowed: EVERYONE, body: { types: ["night"], dateFrom: "2027-01-10" } },
    "PUT /device-token": { allowed: EVERYONE, body: { token: "device-token", platform: "ios" } },
    "GET /push-status": { allowed: EVERYONE },
    "GET /places": { allowed: EVERYONE, query: { q: "Zeist" } },
    "GET /places/nearest": { allowed: EVERYONE, query: { lat: "52.1", lng: "5.2" } },

    "GET /vacancies": { allowed: ANY_LOCUM, query: { matching: "me" } },
    "GET /vacancies/search": { allowed: ANY_LOCUM, query: { ...FILTERS, sort: "nearest" } },
    "GET /vacancies/counts": { allowed: ANY_LOCUM, query: FILTERS },
    "GET /vacancies/suggestions": { allowed: ANY_LOCUM, query: FILTERS },
    "GET /vacancies/:id": { allowed: EVERYONE, param: booking.vacancyId },

    "POST /vacancies": { allowed: ANY_CLIENT, body: buildVacancyInput() },
    "PATCH /vacancies/:id": {
      allowed: THE_CLIENT,
      param: vacancy.id,
      body: buildVacancyInput({ ratePerHour: 140, version: 1 }),
    },
    "DELETE /vacancies/:id": { allowed: THE_CLIENT, param: vacancy.id },
    "POST /vacancies/:id/repeat": {
      allowed: THE_CLIENT,
      param: vacancy.id,
      body: { dates: ["2027-02-01"] },
    },
    "POST /postings/revoke-key": { allowed: ANY_CLIENT, body: { idempotencyKey: "draft-1" } },
    "GET /postings/reach": {
      allowed: ANY_CLIENT,
      query: { type, lat, lng, startAt, ratePerHour, positions },
    },
    "GET /postings/counts": { allowed: ANY_CLIENT },
    "GET /postings/locations": { allowed: ANY_CLIENT },

    "POST /vacancies/:id/responses": {
      allowed: ANY_LOCUM,
      param: unansweredVacancy.id,
      body: { message: "Available.", version: 1 },
    },
    "GET /vacancies/:id/responses": { allowed: THE_CLIENT, param: booking.vacancyId },
    "GET /responses": { allowed: ANY_LOCUM },
    "GET /responses/summary": { allowed: ANY_LOCUM },
    "GET /responses/:id": { allowed: THE_CLIENT, param: booking.id },
    "PATCH /responses/:id": {
      allowed: THE_CLIENT,
      param: response.id,
      body: { status: "accepted" },
    },
    "POST /responses/:id/release": {
      allowed: THE_CLIENT,
      param: booking.id,
      body: { reason: "The shift is cancelled." },
    },
    "POST /responses/:id/confirm": { allowed: THE_LOCUM, param: response.id, body: { version: 1 } },
    "GET /responses/:id/booking.ics": { allowed: THE_LOCUM, param: booking.id },
    "GET /calendar/:token/aflos.ics": { allowed: EVERYONE, param: scenario.calendarToken },
    "GET /calendar-link": { allowed: ANY_LOCUM },
    "POST /calendar-link": { allowed: ANY_LOCUM },
    "DELETE /calendar-link": { allowed: ANY_LOCUM },

    "GET /badges": { allowed: EVERYONE },
    "GET /conversations": { allowed: EVERYONE },
    "POST /conversations": {
      allowed: BOTH_PARTIES,
      body: { vacancyId: vacancy.id, locumId: users.locum.id },
    },
    "GET /conversations/:id": { allowed: BOTH_PARTIES, param: conversation.id },
    "GET /conversations/:id/messages": { allowed: BOTH_PARTIES, param: conversation.id },
    "POST /conversations/:id/messages": {
      allowed: BOTH_PARTIES,
      param: conversation.id,
      body: { body: "Is there a driver?" },
    },
    "POST /conversations/:id/read": {
      allowed: BOTH_PARTIES,
      param: conversation.id,
      body: { seq: 1 },
    },

    "GET /blocks": { allowed: EVERYONE },
    "PUT /blocks/:userId": { allowed: EVERYONE, param: counterpart.id },
    "DELETE /blocks/:userId": { allowed: EVERYONE, param: counterpart.id },
    "POST /reports": {
      allowed: BOTH_PARTIES,
      body: { conversationId: conversation.id, reason: "spam" },
    },
  };
}

export function getRouteName({ method, path }) {
  return `${method.toUpperCase()} ${path}`;
}

export function buildPath(route, { param, query }) {
  return `${route.path.replace(/:\w+/, () => param)}?${new URLSearchParams(query)}`;
}

export function sendSample(api, route, sample) {
  return api.request(route.method.toUpperCase(), buildPath(route, sample), sample.body);
}
