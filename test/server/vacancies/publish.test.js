import assert from "node:assert/strict";
import { after, before, beforeEach, test } from "node:test";
import { buildVacancyInput, publishVacancy } from "../../support/fixtures.js";
import { TEST_START_TIME } from "../../support/test-clock.js";
import { startTestServer } from "../../support/test-server.js";
import { countVacancies, requestPublish } from "./support.js";

let server;
let client;

before(async () => (server = await startTestServer()));
after(() => server.stop());
beforeEach(async () => {
  server.clock.setTime(TEST_START_TIME);
  client = await server.createClient();
});

test("a published vacancy is open and holds the submitted fields", async () => {
  const { id, createdAt, updatedAt, ...vacancy } = await publishVacancy(client);

  assert.deepEqual(vacancy, {
    ...buildVacancyInput(),
    startAt: "2027-01-12T22:00:00.000Z",
    endAt: "2027-01-13T07:00:00.000Z",
    clientId: client.id,
    practiceName: client.practiceName,
    status: "open",
    positionsFilled: 0,
    removed: false,
    version: 1,
  });
});

const INVALID_INPUTS = [
  ["an end before the start", { endAt: "2027-01-12T08:00:00+01:00" }, "endAt"],
  ["an end equal to the start", { endAt: "2027-01-12T22:00:00Z" }, "endAt"],
  ["72 hours and a minute", { endAt: "2027-01-15T23:01:00+01:00" }, "endAt"],
  [
    "72 hours on the clock that last 73",
    { startAt: "2027-10-29T08:00:00+02:00", endAt: "2027-11-01T08:00:00+01:00" },
    "endAt",
  ],
  [
    "a start in the past",
    { startAt: "2027-01-08T11:59:00+01:00", endAt: "2027-01-08T17:00:00+01:00" },
    "startAt",
  ],
  ["a start without an offset", { startAt: "2027-01-12T23:00:00" }, "startAt"],
  ["a rate below €1", { ratePerHour: 0.99 }, "ratePerHour"],
  ["a rate above €500", { ratePerHour: 500.01 }, "ratePerHour"],
  ["a fraction of a cent", { ratePerHour: 107.465 }, "ratePerHour"],
  ["0 positions", { positions: 0 }, "positions"],
  ["11 positions", { positions: 11 }, "positions"],
  ["a missing latitude", { lat: undefined }, "lat"],
  ["a blank location", { locationText: "  " }, "locationText"],
  ["an unknown type", { type: "morning" }, "type"],
  ["an explanation of 2,001 characters", { explanation: "a".repeat(2001) }, "explanation"],
  ["a field that only the server sets", { positionsFilled: 1 }, "positionsFilled"],
];

for (const [description, overrides, expectedField] of INVALID_INPUTS) {
  test(`${description} is an error on ${expectedField}`, async () => {
    const { status, body } = await requestPublish(client, overrides);

    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body.fields), [expectedField]);
    assert.equal(await countVacancies(server, client), 0);
  });
}

const BOUNDARY_INPUTS = [
  ["exactly 72 hours", "endAt", "2027-01-15T22:00:00.000Z"],
  ["a rate of €1", "ratePerHour", 1],
  ["a rate of €500", "ratePerHour", 500],
  ["a rate with cents", "ratePerHour", 107.46],
  ["10 positions", "positions", 10],
  ["an explanation of 2,000 emoji", "explanation", "🌙".repeat(2000)],
  ["markup and line breaks", "explanation", '<b>"100%"</b> \\ it\'s\nfine'],
];

for (const [description, field, value] of BOUNDARY_INPUTS) {
  test(`${description} is stored as given`, async () => {
    const vacancy = await publishVacancy(client, { [field]: value });
    assert.equal(vacancy[field], value);
  });
}

test("the explanation may be left out", async () => {
  const vacancy = await publishVacancy(client, { explanation: undefined });
  assert.equal(vacancy.explanation, "");
});

test("an offset beyond PostgreSQL's range is converted", async () => {
  const vacancy = await publishVacancy(client, { startAt: "2027-01-13T21:00:00+23:00" });
  assert.equal(vacancy.startAt, "2027-01-12T22:00:00.000Z");
});

test("concurrent requests with one Idempotency-Key publish one vacancy", async () => {
  const results = await Promise.all([1, 2, 3].map(() => requestPublish(client, {}, "draft-1")));

  assert.equal(new Set(results.map((result) => result.body.id)).size, 1);
  assert.equal(await countVacancies(server, client), 1);
});

test("a retry after the start has passed returns the first vacancy", async () => {
  const first = await requestPublish(client, {}, "draft-1");
  server.clock.setTime("2027-01-13T01:00:00+01:00");

  const retry = await requestPublish(client, {}, "draft-1");

  assert.deepEqual(retry.body, first.body);
});

test("an Idempotency-Key with another body is refused", async () => {
  await requestPublish(client, {}, "draft-1");

  const { status, body } = await requestPublish(client, { ratePerHour: 140 }, "draft-1");

  assert.deepEqual([status, body.error], [422, "idempotency_key_reused"]);
});

test("a refused request leaves its Idempotency-Key unused", async () => {
  await requestPublish(client, { endAt: "2027-01-12T08:00:00+01:00" }, "draft-1");

  const corrected = await requestPublish(client, {}, "draft-1");

  assert.equal(corrected.status, 201);
});

test("revoking a used key returns the vacancy that it published", async () => {
  const published = await requestPublish(client, {}, "draft-1");

  const { vacancy } = await client.api.post("/postings/revoke-key", { idempotencyKey: "draft-1" });

  assert.deepEqual(vacancy, published.body);
});

test("a request that arrives after its key was revoked publishes nothing", async () => {
  const { vacancy } = await client.api.post("/postings/revoke-key", { idempotencyKey: "draft-1" });

  const delayed = await requestPublish(client, {}, "draft-1");

  assert.deepEqual([vacancy, delayed.status, await countVacancies(server, client)], [null, 422, 0]);
});
