import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { bookLocum, publishVacancy, respondToVacancy } from "../../support/fixtures.js";
import { TEST_START_TIME } from "../../support/test-clock.js";
import { startTestServer } from "../../support/test-server.js";
import {
  AFTER_THE_SHIFT,
  assertRefusal,
  createBookedScenario,
  createScenario,
  createWaitingScenario,
  EVENING,
  getVacancy,
  setStatus,
  suppressAlerts,
} from "./support.js";

const server = await startTestServer();
await suppressAlerts(server);
after(() => server.stop());
beforeEach(() => server.clock.setTime(TEST_START_TIME));

function buildEvening(date) {
  return { startAt: `${date}T17:00:00+01:00`, endAt: `${date}T23:00:00+01:00` };
}

/** Follows the cursor with one item per page. */
async function listIdsPageByPage(user, path, query = {}) {
  const page = await user.api.get(`${path}?${new URLSearchParams({ ...query, limit: 1 })}`);
  const ids = page.items.map((item) => item.id);
  if (!page.nextCursor) return ids;
  return [...ids, ...(await listIdsPageByPage(user, path, { ...query, cursor: page.nextCursor }))];
}

async function getPhones({ client, locum, vacancy, response }) {
  const { clientPhone } = await getVacancy(locum, vacancy);
  const { phone } = await client.api.get(`/responses/${response.id}`);
  return [clientPhone, phone];
}

test("a vacancy shows its practice, client and distance", async () => {
  const { locum, vacancy } = await createScenario(server);
  const { practiceName, clientName, distanceKm, response } = await getVacancy(locum, vacancy);
  assert.deepEqual(
    [practiceName, clientName, distanceKm, response],
    ["Huisartsenpost De Linde", "Marit Kuiper", 20, null],
  );
});

test("a vacancy names the viewer's booking that overlaps it", async () => {
  const { client, locum, vacancy } = await createBookedScenario(server, EVENING);
  const night = await publishVacancy(client, { startAt: "2027-01-12T22:00:00+01:00" });
  assert.equal((await getVacancy(locum, night)).overlappingShift.id, vacancy.id);
  assert.equal((await getVacancy(locum, vacancy)).overlappingShift, null);
});

test("a removed vacancy stays visible to its responders only", async () => {
  const { client, locum, vacancy } = await createWaitingScenario(server);
  const outsider = await server.createLocum();
  await client.api.delete(`/vacancies/${vacancy.id}`);
  assert.equal((await getVacancy(locum, vacancy)).removed, true);
  assertRefusal(await outsider.api.request("GET", `/vacancies/${vacancy.id}`), 404, "not_found");
});

test("a block hides the client's vacancy", async () => {
  const { client, locum, vacancy } = await createScenario(server);
  const values = [client.id, locum.id, server.clock.now()];
  await server.db.execute("INSERT INTO blocks VALUES ($1, $2, $3)", values);
  assertRefusal(await locum.api.request("GET", `/vacancies/${vacancy.id}`), 404, "not_found");
});

test("phone numbers are shared only during a booking", async () => {
  const scenario = await createWaitingScenario(server);
  assert.deepEqual(await getPhones(scenario), [null, null]);
  await setStatus(scenario.client, scenario.response, "accepted");
  assert.deepEqual(await getPhones(scenario), ["0331234567", "0612345678"]);
  server.clock.setTime(AFTER_THE_SHIFT);
  assert.deepEqual(await getPhones(scenario), [null, null]);
});

test("an outsider can read neither a response nor a posting's responses", async () => {
  const { vacancy, response } = await createWaitingScenario(server);
  const { api } = await server.createUser({ roles: ["locum", "client"] });
  assertRefusal(await api.request("GET", `/responses/${response.id}`), 404, "not_found");
  assertRefusal(await api.request("GET", `/vacancies/${vacancy.id}/responses`), 404, "not_found");
});

test("a posting lists waiting responses, then bookings, then the rest", async () => {
  const { client, vacancy } = await createScenario(server, { positions: 2 });
  const ids = [];
  for (const status of ["declined", "accepted", "viewed", "viewed"]) {
    const response = await respondToVacancy(await server.createLocum(), vacancy);
    ids.push((await setStatus(client, response, status)).id);
  }
  const listedIds = await listIdsPageByPage(client, `/vacancies/${vacancy.id}/responses`);
  assert.deepEqual(listedIds, [ids[2], ids[3], ids[1], ids[0]]);
});

test("earlier shifts are those worked for this client, not upcoming or elsewhere", async () => {
  const { client, locum, vacancy } = await createBookedScenario(server, buildEvening("2027-01-09"));
  for (const [owner, date] of [
    [await server.createClient(), "2027-01-10"],
    [client, "2027-01-20"],
  ]) {
    const other = await publishVacancy(owner, buildEvening(date));
    await bookLocum({ client: owner, locum, vacancy: other });
  }
  server.clock.setTime("2027-01-11T12:00:00+01:00");

  const response = await respondToVacancy(locum, await publishVacancy(client));
  const { earlierShiftCount, earlierShifts } = await client.api.get(`/responses/${response.id}`);
  assert.deepEqual([earlierShiftCount, earlierShifts.map(({ id }) => id)], [1, [vacancy.id]]);
});

test("each filter lists its responses in its own order", async (t) => {
  const { client, locum } = await createScenario(server);
  async function createResponse(date, status) {
    const vacancy = await publishVacancy(client, buildEvening(date));
    const response = await respondToVacancy(locum, vacancy, { message: `About ${date}` });
    return (await setStatus(client, response, status)).id;
  }
  const laterBooking = await createResponse("2027-01-25", "accepted");
  const soonerBooking = await createResponse("2027-01-15", "accepted");
  const worked = await createResponse("2027-01-09", "accepted");
  const waiting = await createResponse("2027-01-20", "viewed");
  const declined = await createResponse("2027-01-21", "declined");
  const expired = await createResponse("2027-01-10", "viewed");

  for (const [filter, expectedIds] of Object.entries({
    all: [expired, declined, waiting, worked, soonerBooking, laterBooking],
    waiting: [waiting],
    accepted: [soonerBooking, laterBooking],
    past: [declined, expired, worked],
  })) {
    await t.test(filter, async () => {
      server.clock.setTime("2027-01-11T12:00:00+01:00");
      assert.deepEqual(await listIdsPageByPage(locum, "/responses", { filter }), expectedIds);
    });
  }
});

test("the summary has the counts and the last message that is not empty", async () => {
  const { client, locum, vacancy } = await createScenario(server);
  await respondToVacancy(locum, vacancy, { message: "I know your post." });
  await bookLocum({ client, locum, vacancy: await publishVacancy(client, EVENING) });
  const { waitingCount, acceptedCount, lastMessage } = await locum.api.get("/responses/summary");
  assert.deepEqual([waitingCount, acceptedCount, lastMessage], [1, 1, "I know your post."]);
});

test("hours and pay count toward the Dutch month in which a booking starts", async () => {
  const { client, locum } = await createBookedScenario(server, { ratePerHour: 107.46 });
  for (const period of [
    buildEvening("2027-01-31"),
    { startAt: "2027-02-01T00:30:00+01:00", endAt: "2027-02-01T08:00:00+01:00" },
  ]) {
    await bookLocum({ client, locum, vacancy: await publishVacancy(client, period) });
  }
  server.clock.setTime(AFTER_THE_SHIFT);

  assert.deepEqual((await locum.api.get("/responses/summary")).months, [
    { month: "2027-01", workedCount: 1, upcomingCount: 1, hours: 15, pay: 1777.14 },
    { month: "2027-02", workedCount: 0, upcomingCount: 1, hours: 7.5, pay: 1012.5 },
  ]);
});
