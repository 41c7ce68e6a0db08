import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { bookLocum, publishVacancy, respondToVacancy } from "../../support/fixtures.js";
import { TEST_START_TIME } from "../../support/test-clock.js";
import { startTestServer } from "../../support/test-server.js";
import {
  AFTER_THE_SHIFT,
  assertRefusal,
  createScenario,
  createWaitingScenario,
  getVacancy,
  requestRespond,
  requestStatus,
  setStatus,
  suppressAlerts,
} from "./support.js";

const server = await startTestServer();
await suppressAlerts(server);
after(() => server.stop());
beforeEach(() => server.clock.setTime(TEST_START_TIME));

const TERM_CHANGES = {
  "a later end": { endAt: "2027-01-13T09:00:00+01:00" },
  "another location": { locationText: "Zeist", lat: 52.09, lng: 5.23 },
  "another type": { type: "other" },
  "a rate cut": { ratePerHour: 134.99 },
};

function editVacancy({ client, vacancy }, changes) {
  return client.api.patch(`/vacancies/${vacancy.id}`, changes);
}

test("a response starts as sent, with its message trimmed", async () => {
  const { locum, vacancy } = await createScenario(server);
  const response = await respondToVacancy(locum, vacancy, { message: " <b>100%</b>\n🙂 " });
  assert.deepEqual([response.status, response.message], ["sent", "<b>100%</b>\n🙂"]);
});

test("a blank message is stored as no message", async () => {
  const { locum, vacancy } = await createScenario(server);
  assert.equal((await respondToVacancy(locum, vacancy, { message: " \n" })).message, null);
});

test("the message limit is 1,000 code points", async () => {
  const { locum, vacancy } = await createScenario(server);
  const tooLong = await requestRespond(locum, vacancy, { message: "🙂".repeat(1001) });
  assert.equal(tooLong.body.fields.message, "Use at most 1,000 characters.");
  assert.equal((await requestRespond(locum, vacancy, { message: "🙂".repeat(1000) })).status, 201);
});

test("a second response is refused, also after a withdrawal", async () => {
  const { locum, vacancy, response } = await createWaitingScenario(server);
  await setStatus(locum, response, "withdrawn");
  assertRefusal(await requestRespond(locum, vacancy), 422, "already_responded");
});

test("a repeat with the same Idempotency-Key returns the first response", async () => {
  const { client, locum, vacancy } = await createScenario(server);
  const send = () => requestRespond(locum, vacancy, {}, { "Idempotency-Key": "first" });
  const first = await send();
  await setStatus(client, first.body, "accepted");
  assert.equal((await send()).body.id, first.body.id);
});

test("an Idempotency-Key cannot be reused with another message", async () => {
  const { locum, vacancy } = await createScenario(server);
  const send = (message) => requestRespond(locum, vacancy, { message }, { "Idempotency-Key": "k" });
  await send("First");
  assertRefusal(await send("Second"), 422, "idempotency_key_reused");
});

test("a response to one's own posting is refused", async () => {
  const user = await server.createUser({ roles: ["locum", "client"] });
  assertRefusal(await requestRespond(user, await publishVacancy(user)), 422, "own_posting");
});

for (const [state, makeUnavailable] of Object.entries({
  filled: async (scenario) => bookLocum({ ...scenario, locum: await server.createLocum() }),
  closed: (scenario) => editVacancy(scenario, { status: "closed" }),
  removed: ({ client, vacancy }) => client.api.delete(`/vacancies/${vacancy.id}`),
  expired: () => server.clock.setTime(AFTER_THE_SHIFT),
})) {
  test(`responding is a 409 once the vacancy is ${state}`, async () => {
    const scenario = await createScenario(server);
    await makeUnavailable(scenario);
    const { status, body } = await requestRespond(scenario.locum, scenario.vacancy);
    assert.deepEqual([status, body.message], [409, "This vacancy is no longer available"]);
  });

  test(`accepting is a 409 once the vacancy is ${state}`, async () => {
    const scenario = await createWaitingScenario(server);
    await makeUnavailable(scenario);
    const result = await requestStatus(scenario.client, scenario.response, "accepted");
    assertRefusal(result, 409, "vacancy_unavailable");
  });
}

for (const [blocker, blocked] of [
  ["locum", "client"],
  ["client", "locum"],
]) {
  test(`a block by the ${blocker} stops new responses`, async () => {
    const scenario = await createScenario(server);
    const values = [scenario[blocker].id, scenario[blocked].id, server.clock.now()];
    await server.db.execute("INSERT INTO blocks VALUES ($1, $2, $3)", values);
    assertRefusal(await requestRespond(scenario.locum, scenario.vacancy), 422, "response_blocked");
  });
}

for (const [name, changes] of Object.entries(TERM_CHANGES)) {
  test(`responding with the version from before ${name} is refused`, async () => {
    const scenario = await createScenario(server);
    const { locum, vacancy } = scenario;
    await editVacancy(scenario, changes);
    const result = await requestRespond(locum, vacancy, { version: vacancy.version });
    assertRefusal(result, 422, "terms_changed");
  });

  test(`after ${name}, a response can be accepted only once it is confirmed`, async () => {
    const scenario = await createWaitingScenario(server);
    const { client, locum, response } = scenario;
    const { version } = await editVacancy(scenario, changes);
    assertRefusal(await requestStatus(client, response, "accepted"), 422, "terms_not_confirmed");

    await locum.api.post(`/responses/${response.id}/confirm`, { version });
    assert.equal((await setStatus(client, response, "accepted")).status, "accepted");
  });
}

test("a higher rate or a new explanation needs no confirmation", async () => {
  const scenario = await createWaitingScenario(server);
  await editVacancy(scenario, { ratePerHour: 150, explanation: "Parking is free." });
  assert.equal((await requestStatus(scenario.client, scenario.response, "accepted")).status, 200);
});

test("confirming a version that has been superseded is refused", async () => {
  const scenario = await createWaitingScenario(server);
  const { version } = await editVacancy(scenario, { ratePerHour: 130 });
  await editVacancy(scenario, { ratePerHour: 90 });
  const path = `/responses/${scenario.response.id}/confirm`;
  assertRefusal(await scenario.locum.api.request("POST", path, { version }), 422, "terms_changed");
});

test("both sides see that a confirmation is needed, and the locum sees the old terms", async () => {
  const scenario = await createWaitingScenario(server);
  const { client, locum, vacancy } = scenario;
  await editVacancy(scenario, { ratePerHour: 120 });

  const detail = await getVacancy(locum, vacancy);
  const { items } = await client.api.get(`/vacancies/${vacancy.id}/responses`);
  assert.equal(detail.response.needsConfirmation, true);
  assert.equal(detail.confirmedTerms.ratePerHour, 135);
  assert.equal(items[0].needsConfirmation, true);
});
