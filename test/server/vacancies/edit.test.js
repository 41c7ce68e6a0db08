import assert from "node:assert/strict";
import { after, before, beforeEach, test } from "node:test";
import { bookLocum, publishVacancy, respondToVacancy } from "../../support/fixtures.js";
import { TEST_START_TIME } from "../../support/test-clock.js";
import { startTestServer } from "../../support/test-server.js";

let server;
let client;

before(async () => (server = await startTestServer()));
after(() => server.stop());
beforeEach(async () => {
  server.clock.setTime(TEST_START_TIME);
  client = await server.createClient();
});

function requestEdit(vacancy, changes) {
  return client.api.request("PATCH", `/vacancies/${vacancy.id}`, changes);
}

function requestDelete(vacancy) {
  return client.api.request("DELETE", `/vacancies/${vacancy.id}`);
}

function readStoredVacancy(vacancy) {
  return server.db.queryRow("SELECT * FROM vacancies WHERE id = $1", [vacancy.id]);
}

async function publishBookedVacancy({ positions, bookingCount = 1 }) {
  const vacancy = await publishVacancy(client, { positions });
  for (let index = 0; index < bookingCount; index += 1) {
    await bookLocum({ client, vacancy, locum: await server.createLocum() });
  }
  return vacancy;
}

const TERMS_CHANGES = [
  { type: "weekend_night" },
  { locationText: "Maatweg 5, Amersfoort" },
  { lat: 52.2 },
  { startAt: "2027-01-12T22:00:00+01:00" },
  { endAt: "2027-01-13T09:00:00+01:00" },
];

test("an edit stores only the given fields and raises the version", async () => {
  const vacancy = await publishVacancy(client, { ratePerHour: 107.46 });

  const { body } = await requestEdit(vacancy, { positions: 3, version: 1 });

  assert.deepEqual(body, { ...vacancy, positions: 3, version: 2, updatedAt: body.updatedAt });
});

test("saving unchanged values keeps the version", async () => {
  const vacancy = await publishVacancy(client);

  const { body } = await requestEdit(vacancy, { startAt: "2027-01-12T22:00:00Z", positions: 1 });

  assert.deepEqual(body, vacancy);
});

test("of two concurrent edits of one version, one is refused", async () => {
  const vacancy = await publishVacancy(client);

  const results = await Promise.all(
    [140, 150].map((ratePerHour) => requestEdit(vacancy, { ratePerHour, version: 1 })),
  );

  assert.deepEqual(results.map(({ body }) => body.error).sort(), ["posting_changed", undefined]);
});

for (const changes of [...TERMS_CHANGES, { ratePerHour: 134.99 }]) {
  test(`${JSON.stringify(changes)} raises the terms version`, async () => {
    const vacancy = await publishVacancy(client);
    await requestEdit(vacancy, changes);
    assert.equal((await readStoredVacancy(vacancy)).termsVersion, 2);
  });
}

test("a higher rate, more positions and a new explanation keep the terms version", async () => {
  const vacancy = await publishVacancy(client);

  await requestEdit(vacancy, { ratePerHour: 140, positions: 2, explanation: "" });

  const { version, termsVersion } = await readStoredVacancy(vacancy);
  assert.deepEqual({ version, termsVersion }, { version: 2, termsVersion: 1 });
});

test("a new start is checked against the stored end", async () => {
  const vacancy = await publishVacancy(client);

  const { body } = await requestEdit(vacancy, { startAt: "2027-01-13T09:00:00+01:00" });

  assert.deepEqual(body.fields, { endAt: "The end must be after the start." });
});

test("a started shift can be edited while its start is unchanged", async () => {
  const vacancy = await publishVacancy(client);
  server.clock.setTime("2027-01-13T01:00:00+01:00");

  const { status } = await requestEdit(vacancy, { startAt: vacancy.startAt, ratePerHour: 200 });

  assert.equal(status, 200);
});

for (const field of ["startAt", "endAt"]) {
  test(`${field} of a started shift cannot move to another time in the past`, async () => {
    const vacancy = await publishVacancy(client);
    server.clock.setTime("2027-01-13T01:00:00+01:00");

    const { body } = await requestEdit(vacancy, { [field]: "2027-01-13T00:00:00+01:00" });

    assert.deepEqual(Object.keys(body.fields), [field]);
  });
}

for (const changes of TERMS_CHANGES) {
  test(`a booking forbids ${JSON.stringify(changes)}`, async () => {
    const vacancy = await publishBookedVacancy({ positions: 2 });
    const { status, body } = await requestEdit(vacancy, changes);
    assert.deepEqual([status, body.error], [422, "terms_locked"]);
  });
}

test("with a booking, the rate can only rise", async () => {
  const vacancy = await publishBookedVacancy({ positions: 2 });

  assert.equal((await requestEdit(vacancy, { ratePerHour: 134.99 })).body.error, "rate_locked");
  assert.equal((await requestEdit(vacancy, { ratePerHour: 135.01 })).body.ratePerHour, 135.01);
});

test("fewer positions than bookings are refused", async () => {
  const vacancy = await publishBookedVacancy({ positions: 3, bookingCount: 2 });
  const { status, body } = await requestEdit(vacancy, { positions: 1 });
  assert.deepEqual([status, body.error], [422, "positions_below_filled"]);
});

test("as many positions as bookings fill the vacancy", async () => {
  const vacancy = await publishBookedVacancy({ positions: 2 });
  assert.equal((await requestEdit(vacancy, { positions: 1 })).body.status, "filled");
});

test("more positions reopen a filled vacancy", async () => {
  const vacancy = await publishBookedVacancy({ positions: 1 });
  assert.equal((await requestEdit(vacancy, { positions: 2 })).body.status, "open");
});

test("a time change racing an accept never books the locum on the new time", async () => {
  for (let round = 0; round < 5; round += 1) {
    const vacancy = await publishVacancy(client);
    const response = await respondToVacancy(await server.createLocum(), vacancy);

    const results = await Promise.all([
      requestEdit(vacancy, { endAt: "2027-01-13T09:00:00+01:00" }),
      client.api.request("PATCH", `/responses/${response.id}`, { status: "accepted" }),
    ]);

    assert.deepEqual(results.map(({ status }) => status).sort(), [200, 422]);
  }
});

test("closing a filled vacancy keeps its booking", async () => {
  const vacancy = await publishBookedVacancy({ positions: 1 });

  const { body } = await requestEdit(vacancy, { status: "closed" });

  assert.deepEqual([body.status, body.positionsFilled], ["closed", 1]);
});

test("closing twice changes nothing", async () => {
  const vacancy = await publishVacancy(client);
  const first = await requestEdit(vacancy, { status: "closed" });
  const second = await requestEdit(vacancy, { status: "closed" });
  assert.deepEqual(second.body, first.body);
});

test("closing together with a change is an error on status", async () => {
  const vacancy = await publishVacancy(client);
  const { body } = await requestEdit(vacancy, { status: "closed", positions: 2 });
  assert.deepEqual(Object.keys(body.fields), ["status"]);
});

test("a closed vacancy cannot be edited", async () => {
  const vacancy = await publishVacancy(client);
  await requestEdit(vacancy, { status: "closed" });
  assert.equal((await requestEdit(vacancy, { positions: 2 })).status, 409);
});

test("an ended vacancy cannot be revived by a later end", async () => {
  const vacancy = await publishVacancy(client);
  server.clock.setTime(vacancy.endAt);
  assert.equal((await requestEdit(vacancy, { endAt: "2027-01-13T12:00:00Z" })).status, 409);
});

test("the sweep expires an ended open vacancy and leaves a filled one filled", async () => {
  const openVacancy = await publishVacancy(client);
  const filledVacancy = await publishBookedVacancy({ positions: 1 });
  server.clock.setTime(openVacancy.endAt);

  await server.runSweep();

  assert.equal((await readStoredVacancy(openVacancy)).status, "expired");
  assert.equal((await readStoredVacancy(filledVacancy)).status, "filled");
});

test("a vacancy with a booking cannot be deleted", async () => {
  const vacancy = await publishBookedVacancy({ positions: 2 });
  const { status, body } = await requestDelete(vacancy);
  assert.deepEqual([status, body.error], [422, "posting_has_bookings"]);
});

test("deleting returns the removed vacancy", async () => {
  const vacancy = await publishVacancy(client);
  const { body } = await requestDelete(vacancy);
  assert.deepEqual([body.id, body.removed], [vacancy.id, true]);
});

test("a responder sees a deleted vacancy as removed", async () => {
  const vacancy = await publishVacancy(client);
  const locum = await server.createLocum();
  await respondToVacancy(locum, vacancy);

  await requestDelete(vacancy);

  assert.equal((await locum.api.get(`/vacancies/${vacancy.id}`)).removed, true);
});

test("another client's vacancy cannot be edited, closed or deleted", async () => {
  const vacancy = await publishVacancy(await server.createClient());

  assert.equal((await requestEdit(vacancy, { positions: 2 })).status, 404);
  assert.equal((await requestEdit(vacancy, { status: "closed" })).status, 404);
  assert.equal((await requestDelete(vacancy)).status, 404);
});
