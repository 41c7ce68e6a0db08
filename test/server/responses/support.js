import assert from "node:assert/strict";
import { publishVacancy, respondToVacancy } from "../../support/fixtures.js";

export const EVENING = { startAt: "2027-01-12T17:00:00+01:00", endAt: "2027-01-12T23:00:00+01:00" };
export const AFTER_THE_SHIFT = "2027-01-13T08:00:00+01:00";

/** Creates a client, a locum and an open vacancy. */
export async function createScenario(server, vacancyOverrides) {
  const [client, locum] = await Promise.all([
    server.createClient({ phone: "0331234567" }),
    server.createLocum({ phone: "0612345678", bigNumber: "00000000101" }),
  ]);
  return { client, locum, vacancy: await publishVacancy(client, vacancyOverrides) };
}

export async function createWaitingScenario(server, vacancyOverrides) {
  const scenario = await createScenario(server, vacancyOverrides);
  return { ...scenario, response: await respondToVacancy(scenario.locum, scenario.vacancy) };
}

export async function createBookedScenario(server, vacancyOverrides) {
  const scenario = await createWaitingScenario(server, vacancyOverrides);
  return { ...scenario, response: await setStatus(scenario.client, scenario.response, "accepted") };
}

export function setStatus(user, response, status, reason) {
  return user.api.patch(`/responses/${response.id}`, { status, reason });
}

/** Like setStatus, but resolves with `{ status, body }` and allows a refusal. */
export function requestStatus(user, response, status) {
  return user.api.request("PATCH", `/responses/${response.id}`, { status });
}

export function requestRespond(locum, vacancy, body = {}, headers = {}) {
  return locum.api.request("POST", `/vacancies/${vacancy.id}/responses`, body, headers);
}

export function getVacancy(user, vacancy) {
  return user.api.get(`/vacancies/${vacancy.id}`);
}

export async function getOccupancy(user, vacancy) {
  const { status, positionsFilled } = await getVacancy(user, vacancy);
  return { status, positionsFilled };
}

export function assertRefusal(result, expectedStatus, expectedCode) {
  assert.deepEqual([result.status, result.body.error], [expectedStatus, expectedCode]);
}

/**
 * Copies each queued notice to a table of the test database, because senders delete the originals.
 * Resolves with a function that lists the notice kinds of a user for a vacancy.
 */
export async function recordNotices({ db }) {
  await db.pool.query(`
    CREATE TABLE recorded_notices (id bigint, user_id bigint, vacancy_id bigint, kind text);
    CREATE FUNCTION record_notice() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO recorded_notices VALUES (NEW.id, NEW.user_id, NEW.vacancy_ids[1], NEW.kind);
      RETURN NULL;
    END $$;
    CREATE TRIGGER record_notice AFTER INSERT ON deliveries
      FOR EACH ROW WHEN (NEW.kind <> 'alert') EXECUTE FUNCTION record_notice()`);

  return async function listNoticeKinds(user, vacancy) {
    const rows = await db.queryRows(
      "SELECT kind FROM recorded_notices WHERE user_id = $1 AND vacancy_id = $2 ORDER BY id",
      [user.id, vacancy.id],
    );
    return rows.map((row) => row.kind);
  };
}

/** Otherwise every vacancy would alert all the locums of the file's earlier tests. */
export function suppressAlerts({ db }) {
  return db.execute("ALTER TABLE preferences ALTER min_rate SET DEFAULT 300");
}
