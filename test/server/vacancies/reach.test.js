import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { buildVacancyInput, publishVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";

const MATCHING_LOCUM_COUNT = 16;
// The shift of buildVacancyInput is 20 km from these locums' homes.
const WISHES = {
  types: ["night"],
  maxDistanceKm: 20,
  dateFrom: "2027-01-10",
  minPositions: 2,
  minRate: 120,
};

let server;
let client;

before(async () => {
  server = await startTestServer();
  client = await server.createClient();
  for (let index = 0; index < MATCHING_LOCUM_COUNT; index += 1) {
    const locum = await server.createLocum();
    await locum.api.put("/preferences", WISHES);
  }
});
after(() => server.stop());

async function getReach(overrides) {
  const { locationText, endAt, explanation, ...shift } = buildVacancyInput({
    positions: 2,
    ...overrides,
  });
  const { locumCount } = await client.api.get(`/postings/reach?${new URLSearchParams(shift)}`);
  return locumCount;
}

test("16 matching locums are reported as 20", async () => {
  assert.equal(await getReach(), 20);
});

const MISMATCHES = [
  { type: "evening" },
  { lat: 53.22, lng: 6.57 },
  { startAt: "2027-01-09T23:00:00+01:00" },
  { positions: 1 },
  { ratePerHour: 119.99 },
];

for (const overrides of MISMATCHES) {
  test(`${JSON.stringify(overrides)} matches none of them`, async () => {
    assert.equal(await getReach(overrides), 0);
  });
}

test("moving the shift within its town, to 21 km, does not change the count", async () => {
  assert.equal(await getReach({ lng: 5.405 }), 20);
});

test("a posting reports its alerted locums rounded to tens", async () => {
  await publishVacancy(client, { positions: 2 });
  await server.waitForDeliveries();

  const { items } = await client.api.get("/vacancies?posted=me");

  assert.equal(items[0].alertedCount, 20);
});
