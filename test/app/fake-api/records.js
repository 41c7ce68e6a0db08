import { DEFAULT_FILTERS, pickWishes } from "@aflos/rules/search-filters";
import { buildVacancyInput, UTRECHT_HOME } from "../../support/fixtures.js";

export const PASSWORD = "night-shift-2027";
export const CREATED_AT = "2027-01-08T10:00:00.000Z";

/** Thrown by a handler to answer with an API error. */
export class Refusal extends Error {
  constructor(status, code, fields) {
    super(`Refused with status=${status}`);
    Object.assign(this, { status, code, fields });
  }
}

export function getAccessToken(account) {
  return `token-of-${account.id}`;
}

export function buildPage(items) {
  return { items, nextCursor: null };
}

export function buildAccount(overrides) {
  return {
    id: "1",
    authSubject: "5d3c1f0e-8a42-4b6f-9c17-2e7a90b4d611",
    email: "sanne@example.test",
    displayName: "Sanne Visser",
    roles: ["locum"],
    language: "en",
    ...UTRECHT_HOME,
    bigNumber: null,
    practiceName: null,
    phone: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildClientAccount(overrides) {
  return buildAccount({
    id: "2",
    email: "marit@example.test",
    displayName: "Marit Kuiper",
    roles: ["client"],
    practiceName: "Huisartsenpost De Linde",
    ...overrides,
  });
}

export function buildPreferences(overrides) {
  return {
    userId: "1",
    ...pickWishes(DEFAULT_FILTERS),
    notifyEmail: true,
    notifyPush: false,
    ...overrides,
  };
}

/** An open vacancy of buildClientAccount. */
export function buildVacancy(overrides) {
  const client = buildClientAccount();
  return {
    id: "10",
    clientId: client.id,
    practiceName: client.practiceName,
    ...buildVacancyInput(),
    positionsFilled: 0,
    status: "open",
    removed: false,
    version: 1,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function toListedVacancy(vacancy) {
  return { distanceKm: 20, responded: false, overlapsBooking: false, ...vacancy };
}

export function requireVacancy(state, vacancyId) {
  const vacancy = state.vacancies.find(({ id }) => id === vacancyId);
  if (!vacancy) throw new Refusal(404, "not_found");
  return vacancy;
}
