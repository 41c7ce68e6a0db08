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

function publishOnDate(date, explanation) {
  const period = { startAt: `${date}T17:00:00.123+01:00`, endAt: `${date}T23:00:00+01:00` };
  return publishVacancy(client, { ...period, explanation });
}

const EXPECTED_UPCOMING = ["open first", "open second", "open later", "filled", "closed"];
const EXPECTED_PAST = ["recently ended", "ended earlier"];

async function publishInEveryGroup() {
  await publishOnDate("2027-01-09", "ended earlier");
  await publishOnDate("2027-01-10", "recently ended");
  await publishOnDate("2027-01-20", "open later");
  await publishOnDate("2027-01-15", "open first");
  await publishOnDate("2027-01-15", "open second");
  const closed = await publishOnDate("2027-01-12", "closed");
  await client.api.patch(`/vacancies/${closed.id}`, { status: "closed" });
  const filled = await publishOnDate("2027-01-13", "filled");
  await bookLocum({ client, vacancy: filled, locum: await server.createLocum() });
  const deleted = await publishOnDate("2027-01-14", "deleted");
  await client.api.delete(`/vacancies/${deleted.id}`);
  await publishVacancy(await server.createClient());
  server.clock.setTime("2027-01-11T12:00:00+01:00");
}

async function listExplanations(query = "") {
  const explanations = [];
  let cursorParameter = "";
  do {
    const page = await client.api.get(`/vacancies?posted=me${query}${cursorParameter}`);
    explanations.push(...page.items.map((posting) => posting.explanation));
    cursorParameter = page.nextCursor && `&cursor=${page.nextCursor}`;
  } while (cursorParameter);
  return explanations;
}

test("own postings are listed by group, soonest first, with the past last", async () => {
  await publishInEveryGroup();
  assert.deepEqual(await listExplanations(), [...EXPECTED_UPCOMING, ...EXPECTED_PAST]);
});

test("paging skips and repeats no posting", async () => {
  await publishInEveryGroup();
  assert.deepEqual(await listExplanations("&limit=1"), [...EXPECTED_UPCOMING, ...EXPECTED_PAST]);
});

test("period separates upcoming from past postings", async () => {
  await publishInEveryGroup();
  assert.deepEqual(await listExplanations("&period=upcoming"), EXPECTED_UPCOMING);
  assert.deepEqual(await listExplanations("&period=past"), EXPECTED_PAST);
});

test("the counts match the groups of the list", async () => {
  await publishInEveryGroup();
  const counts = await client.api.get("/postings/counts");
  assert.deepEqual(counts, { open: 3, filled: 1, closed: 1, past: 2 });
});

test("a viewed response is waiting but no longer new", async () => {
  const vacancy = await publishVacancy(client);
  await respondToVacancy(await server.createLocum(), vacancy);
  const viewed = await respondToVacancy(await server.createLocum(), vacancy);
  await client.api.patch(`/responses/${viewed.id}`, { status: "viewed" });

  const { items } = await client.api.get("/vacancies?posted=me");

  assert.deepEqual([items[0].newResponseCount, items[0].waitingResponseCount], [1, 2]);
});

test("a posting names its booked locums only", async () => {
  const vacancy = await publishVacancy(client, { positions: 2 });
  await bookLocum({ client, vacancy, locum: await server.createLocum({ displayName: "Thijs" }) });
  await respondToVacancy(await server.createLocum(), vacancy);

  const { items } = await client.api.get("/vacancies?posted=me");

  assert.deepEqual(items[0].bookedNames, ["Thijs"]);
});

test("a posting flags a withdrawn booking, but not a withdrawn waiting response", async () => {
  const locum = await server.createLocum();
  const responses = [
    await bookLocum({ client, locum, vacancy: await publishOnDate("2027-01-12") }),
    await respondToVacancy(locum, await publishOnDate("2027-01-13")),
  ];
  for (const { id } of responses)
    await locum.api.patch(`/responses/${id}`, { status: "withdrawn" });

  const { items } = await client.api.get("/vacancies?posted=me");

  assert.deepEqual(
    items.map((posting) => posting.hasWithdrawnBooking),
    [true, false],
  );
});

test("the tab's badge is the sum of the postings' new responses", async () => {
  const locum = await server.createLocum();
  const [ended, closed, deleted, open] = await Promise.all(
    ["09", "12", "13", "14"].map((day) => publishOnDate(`2027-01-${day}`)),
  );
  for (const vacancy of [ended, closed, deleted, open]) await respondToVacancy(locum, vacancy);
  await client.api.patch(`/vacancies/${closed.id}`, { status: "closed" });
  await client.api.delete(`/vacancies/${deleted.id}`);
  server.clock.setTime(ended.endAt);

  const { items } = await client.api.get("/vacancies?posted=me");

  const total = items.reduce((sum, posting) => sum + posting.newResponseCount, 0);
  assert.equal(total, (await client.api.get("/badges")).newResponses);
});

test("recent locations are distinct, most recent first", async () => {
  for (const locationText of ["Zeist", "Baarn", "Zeist"]) {
    await publishVacancy(client, { locationText });
  }

  const { items } = await client.api.get("/postings/locations");

  assert.deepEqual(
    items.map((location) => location.text),
    ["Zeist", "Baarn"],
  );
});
