import assert from "node:assert/strict";
import { after, before, beforeEach, test } from "node:test";
import { DEFAULT_FILTERS } from "@aflos/rules/search-filters";
import { publishVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";
import { buildPeriod, closeAllVacancies, fetchSuggestions } from "./search-support.js";

const KM_PER_DEGREE = 111.195;

let server, client, locum;

before(async () => {
  server = await startTestServer();
  client = await server.createClient();
  locum = await server.createLocum();
});
beforeEach(() => closeAllVacancies(server));
after(() => server.stop());

async function assertOnlySuggestion(filters, changes, count) {
  const [filter] = Object.keys(changes);
  assert.deepEqual(await fetchSuggestions(locum, filters), [{ filter, changes, count }]);
}

test("the distance widens to the first step that finds something", async () => {
  for (const distanceKm of [41, 43, 45, 46]) {
    const lat = locum.homeLat + distanceKm / KM_PER_DEGREE;
    await publishVacancy(client, { lat, lng: locum.homeLng });
  }
  await assertOnlySuggestion({ maxDistanceKm: 30 }, { maxDistanceKm: 45 }, 3);
});

test("the rate drops to the first step that finds something", async () => {
  for (const ratePerHour of [114.99, 110, 109.99]) await publishVacancy(client, { ratePerHour });
  await assertOnlySuggestion({ minRate: 150 }, { minRate: 110 }, 2);
});

test("positions drop to the most that any vacancy has left", async () => {
  for (const positions of [1, 3]) await publishVacancy(client, { positions });
  await assertOnlySuggestion({ minPositions: 5 }, { minPositions: 3 }, 1);
});

test("dateFrom moves back to the last Dutch date with a vacancy", async () => {
  await publishVacancy(client, buildPeriod("2027-01-14T23:30:00+01:00"));
  await publishVacancy(client, buildPeriod("2027-01-15T00:30:00+01:00"));
  await assertOnlySuggestion({ dateFrom: "2027-02-01" }, { dateFrom: "2027-01-15" }, 1);
});

test("dateUntil moves on to the first Dutch date with a vacancy", async () => {
  await publishVacancy(client, buildPeriod("2027-01-15T00:30:00+01:00"));
  await publishVacancy(client, buildPeriod("2027-01-16T00:30:00+01:00"));
  await assertOnlySuggestion({ dateUntil: "2027-01-10" }, { dateUntil: "2027-01-15" }, 1);
});

test("the type with the most vacancies is added to the selection", async () => {
  for (const type of ["night", "other", "other"]) await publishVacancy(client, { type });
  await assertOnlySuggestion({ types: "evening" }, { types: ["evening", "other"] }, 2);
});

test("a filter whose change finds nothing is not suggested", async () => {
  await publishVacancy(client, { ratePerHour: 100 });
  await assertOnlySuggestion({ minRate: 150, maxDistanceKm: 30 }, { minRate: 100 }, 1);
});

test("a reset is suggested when no single change helps", async () => {
  await publishVacancy(client, { ratePerHour: 100 });
  assert.deepEqual(await fetchSuggestions(locum, { minRate: 150, maxDistanceKm: 5 }), [
    { filter: "all", changes: DEFAULT_FILTERS, count: 1 },
  ]);
});

test("a search with results has no suggestions", async () => {
  await publishVacancy(client, { ratePerHour: 100 });
  assert.deepEqual(await fetchSuggestions(locum, { minRate: 100 }), []);
});

test("without any open vacancy there are no suggestions", async () => {
  assert.deepEqual(await fetchSuggestions(locum, { minRate: 100 }), []);
});
