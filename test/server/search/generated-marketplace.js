import { VACANCY_TYPES } from "@aflos/rules/enums";
import { HOUR_MS } from "@aflos/rules/limits";
import fc from "fast-check";
import { insertVacancies } from "../../../server/src/vacancies/queries.js";
import { buildVacancyInput } from "../../support/fixtures.js";
import { buildPeriod } from "./search-support.js";

export const SEED = 20270108;
// The generated shifts lie around this time and around the start of summer time on 28 March.
export const MARKETPLACE_TIME = "2027-03-26T12:30:00+01:00";
const FIRST_START_MS = Date.parse("2027-03-25T23:00:00+01:00");

// Few distinct values, so that ties and exact boundaries are common.
const latArbitrary = fc.integer({ min: 508, max: 534 }).map((tenths) => tenths / 10);
const lngArbitrary = fc.constantFrom(3.6, 4.9, 5.1, 5.3, 7.1);
const dateArbitrary = fc.integer({ min: 26, max: 30 }).map((day) => `2027-03-${day}`);
const startArbitrary = fc
  .tuple(fc.nat(4), fc.constantFrom(-1, 0, 1, 10))
  .map(([days, hours]) => new Date(FIRST_START_MS + (days * 24 + hours) * HOUR_MS).toISOString());

export const postingArbitrary = fc
  .record({
    type: fc.constantFrom(...VACANCY_TYPES),
    lat: latArbitrary,
    lng: lngArbitrary,
    startAt: startArbitrary,
    ratePerHour: fc.constantFrom(1, 107.46, 119.99, 120, 300, 500),
    positions: fc.constantFrom(1, 2, 3, 10),
  })
  .map((fields) => buildVacancyInput({ ...fields, ...buildPeriod(fields.startAt) }));

export const filtersArbitrary = fc
  .record({
    types: fc.subarray(VACANCY_TYPES),
    maxDistanceKm: fc.oneof(fc.constant(200), fc.integer({ min: 5, max: 200 })),
    minRate: fc.constantFrom(0, 0, 107.46, 107.47, 120, 300),
    dateFrom: fc.option(dateArbitrary, { freq: 2 }),
    dateUntil: fc.option(dateArbitrary, { freq: 2 }),
    minPositions: fc.constantFrom(1, 1, 2, 3, 10),
  })
  .filter(({ dateFrom, dateUntil }) => !dateFrom || !dateUntil || dateFrom <= dateUntil);

/** Creates users with both roles; every fifth has no home. */
async function createUsers(server, userCount) {
  const homeArbitrary = fc.record({ homeLat: latArbitrary, homeLng: lngArbitrary });
  const homes = fc
    .sample(homeArbitrary, { seed: SEED, numRuns: userCount })
    .map((home, index) => (index % 5 === 4 ? { homeLat: null, homeLng: null } : home));
  const users = [];
  for (const home of homes) {
    const user = await server.createUser({ roles: ["locum", "client"], ...home });
    users.push({ ...user, hiddenClientIds: [] });
  }
  return users;
}

async function insertBlock({ db, clock }, blocker, blocked) {
  await db.execute("INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)", [
    blocker.id,
    blocked.id,
    clock.now(),
  ]);
  blocker.hiddenClientIds.push(blocked.id);
  blocked.hiddenClientIds.push(blocker.id);
}

async function insertBooking(server, vacancyId) {
  const locum = await server.createLocum();
  await locum.api.put("/preferences", { notifyEmail: false });
  await server.db.execute(
    `INSERT INTO responses (vacancy_id, locum_id, status, confirmed_version, created_at,
                            updated_at, accepted_at)
     VALUES ($1, $2, 'accepted', 1, $3, $3, $3)`,
    [vacancyId, locum.id, server.clock.now()],
  );
}

/** Fills the database with open, started, ended, partly booked, filled and closed vacancies. */
export async function createMarketplace(server) {
  const { db, clock } = server;
  const users = await createUsers(server, 15);
  await insertBlock(server, users[0], users[5]);
  await insertBlock(server, users[6], users[1]);

  for (const [index, client] of users.slice(0, 4).entries()) {
    const postings = fc.sample(postingArbitrary, { seed: SEED + index, numRuns: 40 });
    const ids = await insertVacancies(db, { clientId: client.id, postings, now: clock.now() });
    for (const vacancyId of ids.slice(0, 6)) await insertBooking(server, vacancyId);
    await db.execute("UPDATE vacancies SET status = 'closed' WHERE id = ANY ($1)", [ids.slice(-3)]);
  }
  return { users, vacancies: await db.queryRows("SELECT * FROM vacancies") };
}
