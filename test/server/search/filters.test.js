import assert from "node:assert/strict";
import { after, before, beforeEach, test } from "node:test";
import { encodeCursor } from "../../../server/src/http/paging.js";
import { bookLocum, publishVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";
import {
  buildPeriod,
  closeAllVacancies,
  fetchCounts,
  fetchFeed,
  fetchResults,
  listIds,
} from "./search-support.js";

let server, client, locum;

before(async () => {
  server = await startTestServer();
  client = await server.createClient();
});
beforeEach(async () => {
  await closeAllVacancies(server);
  locum = await server.createLocum();
});
after(() => server.stop());

async function assertOnlyMatch(wishes, vacancy) {
  await locum.api.put("/preferences", wishes);
  assert.deepEqual(listIds(await fetchFeed(locum)), [vacancy.id]);
  assert.deepEqual(listIds(await fetchResults(locum, wishes)), [vacancy.id]);
  assert.equal((await fetchCounts(locum, wishes)).total, 1);
}

test("30.4 km is within 30 km and 30.6 km is not", async () => {
  const inside = await publishVacancy(client, { lat: 52.3634, lng: 5.12 });
  await publishVacancy(client, { lat: 52.3652, lng: 5.12 });
  await assertOnlyMatch({ maxDistanceKm: 30 }, inside);
});

test("dateFrom starts at 00:00 Dutch time", async () => {
  await publishVacancy(client, buildPeriod("2027-03-31T23:00:00+02:00"));
  const atMidnight = await publishVacancy(client, buildPeriod("2027-04-01T00:00:00+02:00"));
  await assertOnlyMatch({ dateFrom: "2027-04-01" }, atMidnight);
});

test("a minimum rate of 120 admits 120 and not 119.99", async () => {
  await publishVacancy(client, { ratePerHour: 119.99 });
  await assertOnlyMatch({ minRate: 120 }, await publishVacancy(client, { ratePerHour: 120 }));
});

test("minPositions counts the positions that are left", async () => {
  const vacancy = await publishVacancy(client, { positions: 2 });
  await bookLocum({ client, locum: await server.createLocum(), vacancy });
  await assertOnlyMatch({ minPositions: 2 }, await publishVacancy(client, { positions: 2 }));
});

test("dateUntil includes all 25 hours of the day on which summer time ends", async () => {
  const lastMinute = await publishVacancy(client, buildPeriod("2027-10-31T23:59:00+01:00"));
  await publishVacancy(client, buildPeriod("2027-11-01T00:00:00+01:00"));
  const results = await fetchResults(locum, { dateUntil: "2027-10-31" });
  assert.deepEqual(listIds(results), [lastMinute.id]);
});

test("a search without maxDistanceKm has no distance limit", async () => {
  const onBonaire = await publishVacancy(client, { lat: 12.15, lng: -68.27 });
  assert.deepEqual(listIds(await fetchResults(locum)), [onBonaire.id]);
});

test("the distance filter works across the antimeridian", async () => {
  locum = await server.createLocum({ homeLat: 0, homeLng: 179.95 });
  const vacancy = await publishVacancy(client, { lat: 0, lng: -179.95 });
  await assertOnlyMatch({ maxDistanceKm: 15 }, vacancy);
});

test("byType ignores the type selection and total respects it", async () => {
  for (const type of ["night", "night", "evening"]) await publishVacancy(client, { type });
  await publishVacancy(client, { type: "other", ratePerHour: 90 });
  assert.deepEqual(await fetchCounts(locum, { types: "night", minRate: 100 }), {
    total: 2,
    byType: { evening: 1, night: 2, weekend_day: 0, weekend_night: 0, other: 0 },
  });
});

test("counts accept the sort order of the search that they count", async () => {
  await publishVacancy(client);
  assert.equal((await fetchCounts(locum, { sort: "rate" })).total, 1);
});

test("spaces, empty items and duplicates in types change nothing", async () => {
  await publishVacancy(client, { type: "night" });
  assert.equal((await fetchCounts(locum, { types: "night, night,," })).total, 1);
});

const START = "2027-01-12T22:00:00.000Z";
const INVALID_QUERIES = [
  ["types", "types=night,morning"],
  ["maxDistanceKm", "maxDistanceKm=4"],
  ["maxDistanceKm", "maxDistanceKm=201"],
  ["maxDistanceKm", "maxDistanceKm=30.5"],
  ["maxDistanceKm", "maxDistanceKm=10&maxDistanceKm=20"],
  ["minRate", "minRate=-1"],
  ["minRate", "minRate=300.01"],
  ["minRate", "minRate=107.465"],
  ["minRate", "minRate=many"],
  ["minPositions", "minPositions=0"],
  ["minPositions", "minPositions=11"],
  ["dateFrom", "dateFrom=2027-02-30"],
  ["dateFrom", "dateFrom=01-04-2027"],
  ["dateUntil", "dateFrom=2027-04-02&dateUntil=2027-04-01"],
  ["minrate", "minrate=120"],
];
const INVALID_REQUESTS = [
  ...["search", "counts", "suggestions"].flatMap((route) =>
    INVALID_QUERIES.map(([field, query]) => [field, `/vacancies/${route}?${query}`]),
  ),
  ...[
    { sort: "newest", after: [START, "1"] },
    { sort: "soonest", after: [START] },
    { sort: "soonest", after: ["0000-01-01T00:00:00.000Z", "1"] },
    { sort: "soonest", after: [START, "9".repeat(30)] },
  ].map((cursor) => ["cursor", `/vacancies/search?sort=soonest&cursor=${encodeCursor(cursor)}`]),
  ["sort", "/vacancies/search?sort=cheapest"],
  ["limit", "/vacancies/search?limit=101"],
  ["cursor", "/vacancies/search?cursor=abc"],
  ["cursor", "/vacancies?matching=me&cursor=abc"],
  ["matching", "/vacancies"],
  ["matching", "/vacancies?matching=you"],
  ["matching", "/vacancies?matching=me&posted=me"],
  ["posted", "/vacancies?posted=you"],
];

for (const [field, path] of INVALID_REQUESTS) {
  test(`GET ${path} is a 400 that names ${field}`, async () => {
    const { status, body } = await locum.api.request("GET", path);
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  });
}
