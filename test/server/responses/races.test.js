import assert from "node:assert/strict";
import { after, test } from "node:test";
import { publishVacancy, respondToVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";
import {
  createBookedScenario,
  createScenario,
  createWaitingScenario,
  getOccupancy,
  getVacancy,
  recordNotices,
  requestRespond,
  requestStatus,
  suppressAlerts,
} from "./support.js";

const ROUND_COUNT = 6;

const server = await startTestServer();
await suppressAlerts(server);
const listNoticeKinds = await recordNotices(server);
after(() => server.stop());

async function getSortedStatuses(requests) {
  return (await Promise.all(requests)).map((result) => result.status).sort();
}

/** The interleaving differs per run, so each race is repeated. */
function testRace(name, runRound) {
  test(name, async () => {
    for (let round = 0; round < ROUND_COUNT; round += 1) await runRound();
  });
}

function acceptWithSql(response) {
  return server.db.execute("UPDATE responses SET status = 'accepted' WHERE id = $1", [response.id]);
}

test("double-tapping Respond and Accept books one of two positions", async () => {
  const { client, locum, vacancy } = await createScenario(server, { positions: 2 });
  const respond = () => requestRespond(locum, vacancy, {}, { "Idempotency-Key": "double-tap" });
  const [first, second] = await Promise.all([respond(), respond()]);
  const accept = () => requestStatus(client, first.body, "accepted");

  assert.equal(first.body.id, second.body.id);
  assert.deepEqual(await getSortedStatuses([accept(), accept()]), [200, 200]);
  assert.deepEqual(await getOccupancy(client, vacancy), { status: "open", positionsFilled: 1 });
  assert.deepEqual(await listNoticeKinds(locum, vacancy), ["response_accepted"]);
});

test("two simultaneous responses without an Idempotency-Key store one", async () => {
  const { locum, vacancy } = await createScenario(server);
  const requests = [requestRespond(locum, vacancy), requestRespond(locum, vacancy)];
  assert.deepEqual(await getSortedStatuses(requests), [201, 422]);
});

testRace("accept racing withdraw leaves the position free", async () => {
  const { client, locum, vacancy, response } = await createWaitingScenario(server);
  const [acceptance, withdrawal] = await Promise.all([
    requestStatus(client, response, "accepted"),
    requestStatus(locum, response, "withdrawn"),
  ]);
  assert.ok([200, 422].includes(acceptance.status));
  assert.equal(withdrawal.body.status, "withdrawn");
  assert.deepEqual(await getOccupancy(client, vacancy), { status: "open", positionsFilled: 0 });
});

testRace("of two clients racing for one locum, one succeeds", async () => {
  const { client, locum, response } = await createWaitingScenario(server);
  const otherClient = await server.createClient();
  const otherResponse = await respondToVacancy(locum, await publishVacancy(otherClient));
  const statuses = await getSortedStatuses([
    requestStatus(client, response, "accepted"),
    requestStatus(otherClient, otherResponse, "accepted"),
  ]);
  assert.deepEqual(statuses, [200, 422]);
});

testRace("accept racing a rate cut never books at the lower rate", async () => {
  const { client, vacancy, response } = await createWaitingScenario(server);
  const statuses = await getSortedStatuses([
    requestStatus(client, response, "accepted"),
    client.api.request("PATCH", `/vacancies/${vacancy.id}`, { ratePerHour: 90 }),
  ]);
  assert.deepEqual(statuses, [200, 422]);
});

test("the database refuses to overfill a vacancy", async () => {
  const { vacancy } = await createBookedScenario(server, { positions: 2 });
  const locums = await Promise.all([server.createLocum(), server.createLocum()]);
  const responses = await Promise.all(locums.map((locum) => respondToVacancy(locum, vacancy)));
  const results = await Promise.allSettled(responses.map(acceptWithSql));
  const violations = results.map((result) => result.reason?.constraint).filter(Boolean);
  assert.equal(violations.length, 1);
});

test("the database refuses a double booking", async () => {
  const { client, locum } = await createBookedScenario(server);
  const response = await respondToVacancy(locum, await publishVacancy(client));
  await assert.rejects(acceptWithSql(response), { constraint: "no_double_booking" });
});

test("the database replaces a positions_filled that differs from the bookings", async () => {
  const { client, vacancy } = await createBookedScenario(server);
  const statement = "UPDATE vacancies SET positions_filled = 0, status = 'open' WHERE id = $1";
  await server.db.execute(statement, [vacancy.id]);
  assert.deepEqual(await getOccupancy(client, vacancy), { status: "filled", positionsFilled: 1 });
});

test("the database refuses to move a booked shift", async () => {
  const { vacancy } = await createBookedScenario(server);
  const statement = "UPDATE vacancies SET end_at = end_at + interval '1 hour' WHERE id = $1";
  await assert.rejects(server.db.execute(statement, [vacancy.id]), {
    constraint: "booked_time_is_fixed",
  });
});

test("of 50 simultaneous accepts for one position, one succeeds and is notified", async () => {
  const { client, vacancy } = await createScenario(server);
  const locums = await Promise.all(Array.from({ length: 50 }, () => server.createLocum()));
  const responses = await Promise.all(locums.map((locum) => respondToVacancy(locum, vacancy)));

  const statuses = await getSortedStatuses(
    responses.map((response) => requestStatus(client, response, "accepted")),
  );

  const kinds = await Promise.all(locums.map((locum) => listNoticeKinds(locum, vacancy)));
  assert.deepEqual(statuses, [200, ...Array(49).fill(409)]);
  assert.deepEqual(kinds.flat().sort(), ["response_accepted", ...Array(49).fill("vacancy_filled")]);
  assert.equal((await getVacancy(client, vacancy)).positionsFilled, 1);
});
