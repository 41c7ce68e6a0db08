import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { bookLocum, publishVacancy, respondToVacancy } from "../../support/fixtures.js";
import { TEST_START_TIME } from "../../support/test-clock.js";
import { startTestServer } from "../../support/test-server.js";
import { waitUntil } from "../../support/wait-until.js";
import {
  AFTER_THE_SHIFT,
  assertRefusal,
  createBookedScenario,
  createWaitingScenario,
  EVENING,
  getOccupancy,
  getVacancy,
  recordNotices,
  requestStatus,
  setStatus,
  suppressAlerts,
} from "./support.js";

const server = await startTestServer();
await suppressAlerts(server);
const listNoticeKinds = await recordNotices(server);
after(() => server.stop());
beforeEach(() => server.clock.setTime(TEST_START_TIME));

function requestRelease(client, response, body = { reason: "The shift is called off." }) {
  return client.api.request("POST", `/responses/${response.id}/release`, body);
}

async function respondElsewhere(locum, vacancyOverrides) {
  const client = await server.createClient({ practiceName: "Spoedpost Rijnoever" });
  const vacancy = await publishVacancy(client, vacancyOverrides);
  return { client, vacancy, response: await respondToVacancy(locum, vacancy) };
}

test("accepting the last position fills the vacancy", async () => {
  const { client, vacancy } = await createBookedScenario(server);
  assert.deepEqual(await getOccupancy(client, vacancy), { status: "filled", positionsFilled: 1 });
});

test("withdrawing a booking reopens the vacancy", async () => {
  const { locum, vacancy, response } = await createBookedScenario(server);
  await setStatus(locum, response, "withdrawn");
  assert.deepEqual(await getOccupancy(locum, vacancy), { status: "open", positionsFilled: 0 });
});

test("withdrawing from a closed vacancy frees the position without reopening it", async () => {
  const { client, locum, vacancy, response } = await createBookedScenario(server);
  await client.api.patch(`/vacancies/${vacancy.id}`, { status: "closed" });
  await setStatus(locum, response, "withdrawn");
  assert.deepEqual(await getOccupancy(locum, vacancy), { status: "closed", positionsFilled: 0 });
});

test("the client can read the reason for a withdrawal", async () => {
  const { client, locum, response } = await createBookedScenario(server);
  await setStatus(locum, response, "withdrawn", "I am ill.");
  assert.equal((await client.api.get(`/responses/${response.id}`)).endReason, "I am ill.");
});

test("a release declines the booking and keeps its reason", async () => {
  const { client, response } = await createBookedScenario(server);
  const { body } = await requestRelease(client, response);
  assert.deepEqual([body.status, body.endReason], ["declined", "The shift is called off."]);
});

test("a release requires a reason", async () => {
  const { client, response } = await createBookedScenario(server);
  const { body } = await requestRelease(client, response, { reason: " " });
  assert.deepEqual(body.fields, { reason: "Fill this in." });
});

test("a waiting response cannot be released", async () => {
  const { client, response } = await createWaitingScenario(server);
  assertRefusal(await requestRelease(client, response), 422, "response_not_accepted");
});

test("a booking cannot be declined", async () => {
  const { client, response } = await createBookedScenario(server);
  const result = await requestStatus(client, response, "declined");
  assertRefusal(result, 422, "response_already_accepted");
});

test("a viewed response cannot return to sent", async () => {
  const { client, locum, response } = await createWaitingScenario(server);
  await setStatus(client, response, "viewed");
  assertRefusal(await requestStatus(locum, response, "sent"), 422, "response_already_viewed");
});

test("a booking is final once its shift has ended", async () => {
  const { client, locum, response } = await createBookedScenario(server);
  server.clock.setTime(AFTER_THE_SHIFT);
  assertRefusal(await requestStatus(locum, response, "withdrawn"), 422, "shift_ended");
  assertRefusal(await requestRelease(client, response), 422, "shift_ended");
});

for (const [party, status] of [
  ["locum", "viewed"],
  ["locum", "accepted"],
  ["locum", "declined"],
  ["client", "withdrawn"],
]) {
  test(`the ${party} cannot set the status ${status}`, async () => {
    const scenario = await createWaitingScenario(server);
    const result = await requestStatus(scenario[party], scenario.response, status);
    assertRefusal(result, 403, "move_of_other_party");
  });
}

test("an outsider cannot move a response", async () => {
  const { response } = await createWaitingScenario(server);
  const result = await requestStatus(await server.createClient(), response, "accepted");
  assertRefusal(result, 404, "not_found");
});

test("booked 17:00–23:00, a 22:00 start is refused without naming the other client", async () => {
  const { locum } = await createBookedScenario(server, EVENING);
  const other = await respondElsewhere(locum, { startAt: "2027-01-12T22:00:00+01:00" });
  const result = await requestStatus(other.client, other.response, "accepted");
  assertRefusal(result, 422, "locum_booked_elsewhere");
  assert.doesNotMatch(result.body.message, /Linde|Kuiper/);
});

test("booked 17:00–23:00, a 23:00 start is accepted", async () => {
  const { locum } = await createBookedScenario(server, EVENING);
  const other = await respondElsewhere(locum);
  assert.equal((await requestStatus(other.client, other.response, "accepted")).status, 200);
});

test("a responder who has dropped the locum role cannot be booked", async () => {
  const { client, locum, response } = await createWaitingScenario(server);
  await server.db.execute("UPDATE users SET roles = '{client}' WHERE id = $1", [locum.id]);
  assertRefusal(await requestStatus(client, response, "accepted"), 422, "locum_unavailable");
});

test("booking and withdrawing notify the other party and the reserves", async () => {
  const { client, locum, vacancy, response } = await createWaitingScenario(server);
  const reserve = await server.createLocum();
  await respondToVacancy(reserve, vacancy);
  await setStatus(client, response, "viewed");
  await setStatus(client, response, "accepted");
  await setStatus(locum, response, "withdrawn");

  const kinds = [client, locum, reserve].map((user) => listNoticeKinds(user, vacancy));
  assert.deepEqual(await Promise.all(kinds), [
    ["response_received", "response_received", "booking_withdrawn"],
    ["response_accepted"],
    ["vacancy_filled", "vacancy_reopened"],
  ]);
});

test("a vacancy that reopens alerts a locum who joined while it was filled", async () => {
  const { client, vacancy, response } = await createBookedScenario(server);
  await waitUntil(async () => (await server.db.execute("SELECT FROM alert_runs")) === 0);
  const newLocum = await server.createLocum();
  await newLocum.api.put("/preferences", { minRate: 0 });
  await requestRelease(client, response);

  const alert = await waitUntil(() =>
    server.db.queryRow("SELECT vacancy_id FROM alert_log WHERE user_id = $1", [newLocum.id]),
  );
  assert.equal(alert.vacancyId, vacancy.id);
});

test("a block ends neither bookings nor responses to third parties", async () => {
  const { client, locum, vacancy } = await createBookedScenario(server, EVENING);
  const waitingVacancy = await publishVacancy(client);
  await respondToVacancy(locum, waitingVacancy);
  const other = await respondElsewhere(locum);

  await locum.api.put(`/blocks/${client.id}`);

  const details = [vacancy, waitingVacancy, other.vacancy].map((item) => getVacancy(locum, item));
  const statuses = (await Promise.all(details)).map((detail) => detail.response.status);
  assert.deepEqual(statuses, ["accepted", "withdrawn", "sent"]);
});

test("a client's deletion does not decline responses to past shifts", async () => {
  const { client, locum, vacancy } = await createWaitingScenario(server);
  server.clock.setTime(AFTER_THE_SHIFT);
  await client.api.delete("/account", { password: client.password });
  assert.deepEqual(await listNoticeKinds(locum, vacancy), []);
});

test("a client's deletion gives each of several responses one notice and status line", async () => {
  const { client, locum, vacancy } = await createBookedScenario(server, {
    ...EVENING,
    positions: 2,
  });
  const nightShift = await publishVacancy(client, { positions: 2 });
  const otherLocum = await server.createLocum();
  await respondToVacancy(otherLocum, vacancy);
  await respondToVacancy(locum, nightShift);
  await bookLocum({ client, locum: otherLocum, vacancy: nightShift });

  await client.api.delete("/account", { password: client.password });

  const released = ["released", "response_accepted", "client_account_deleted"];
  const declined = ["declined", "response_declined"];
  for (const [user, shift, expected] of [
    [locum, vacancy, released],
    [locum, nightShift, declined],
    [otherLocum, vacancy, declined],
    [otherLocum, nightShift, released],
  ]) {
    const { lastMessage } = await user.api.post("/conversations", { vacancyId: shift.id });
    assert.deepEqual([lastMessage.kind, ...(await listNoticeKinds(user, shift))], expected);
  }
});
