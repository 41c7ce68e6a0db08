import assert from "node:assert/strict";
import { after, before, beforeEach, test } from "node:test";
import { hashToken } from "../../../server/src/accounts/access-tokens.js";
import { bookLocum, publishVacancy, respondToVacancy } from "../../support/fixtures.js";
import { TEST_START_TIME } from "../../support/test-clock.js";
import { startTestServer } from "../../support/test-server.js";
import { waitForRowLockWaiters } from "../../support/wait-for-row-locks.js";
import { buildPeriod, closeAllVacancies, fetchFeed, listIds } from "./search-support.js";

let server, client, locum;

before(async () => {
  server = await startTestServer();
  client = await server.createClient();
});
beforeEach(async () => {
  server.clock.setTime(TEST_START_TIME);
  await closeAllVacancies(server);
  locum = await server.createLocum();
});
after(() => server.stop());

test("an empty feed is an empty page", async () => {
  assert.deepEqual(await locum.api.get("/vacancies?matching=me"), { items: [], nextCursor: null });
});

test("an item holds the practice name, the distance and the exact rate", async () => {
  await publishVacancy(client, { ratePerHour: 107.46 });
  const [{ practiceName, distanceKm, ratePerHour }] = await fetchFeed(locum);
  assert.deepEqual([practiceName, distanceKm, ratePerHour], [client.practiceName, 20, 107.46]);
});

test("instants have the format of toISOString", async () => {
  await publishVacancy(client, { startAt: "2027-01-12T23:00:00+01:00" });
  const [item] = await fetchFeed(locum);
  assert.equal(item.startAt, "2027-01-12T22:00:00.000Z");
});

test("markup, quotes, emoji and line breaks are returned as typed", async () => {
  const explanation = '<b>"A" & \\n</b> 100% 🌙\r\nsecond line\n},{"id":"1"';
  await publishVacancy(client, { explanation });
  await publishVacancy(client, { explanation });
  const items = await fetchFeed(locum, { limit: 1 });
  assert.deepEqual(
    items.map((item) => item.explanation),
    [explanation, explanation],
  );
});

test("the newest vacancy stays first after an older one is edited", async () => {
  const older = await publishVacancy(client);
  const newer = await publishVacancy(client);
  await client.api.patch(`/vacancies/${older.id}`, { ratePerHour: 150 });
  assert.deepEqual(listIds(await fetchFeed(locum)), [newer.id, older.id]);
});

test("the feed follows saved wishes at once", async () => {
  await publishVacancy(client);
  assert.equal((await fetchFeed(locum)).length, 1);
  await locum.api.put("/preferences", { maxDistanceKm: 10 });
  assert.deepEqual(await fetchFeed(locum), []);
});

test("without a home, the distance is null and does not filter", async () => {
  const user = await server.createUser({ roles: ["locum"] });
  await user.api.put("/preferences", { maxDistanceKm: 5 });
  await publishVacancy(client);
  const [item] = await fetchFeed(user);
  assert.equal(item.distanceKm, null);
});

test("own postings are left out", async () => {
  const user = await server.createLocum({ roles: ["locum", "client"] });
  await publishVacancy(user);
  assert.deepEqual(await fetchFeed(user), []);
});

test("a started vacancy is listed until its end, without a sweep", async () => {
  const vacancy = await publishVacancy(client);
  server.clock.setTime(vacancy.startAt);
  assert.deepEqual(listIds(await fetchFeed(locum)), [vacancy.id]);
  server.clock.setTime(vacancy.endAt);
  assert.deepEqual(await fetchFeed(locum), []);
});

test("responded is true only for the locum who responded", async () => {
  await respondToVacancy(locum, await publishVacancy(client));
  assert.equal((await fetchFeed(locum))[0].responded, true);
  assert.equal((await fetchFeed(await server.createLocum()))[0].responded, false);
});

test("overlapsBooking marks an overlap, but not an adjacent shift or the booking itself", async () => {
  const publishFrom = (time) =>
    publishVacancy(client, { ...buildPeriod(`2027-01-12T${time}:00Z`), positions: 2 });
  await bookLocum({ client, locum, vacancy: await publishFrom("15:00") });
  const overlapping = await publishFrom("22:00");
  await publishFrom("23:00");

  const items = await fetchFeed(locum);
  assert.equal(items.length, 3);
  assert.deepEqual(listIds(items.filter((item) => item.overlapsBooking)), [overlapping.id]);
});

test("a client without the locum role gets a 403", async () => {
  const { status, body } = await client.api.request("GET", "/vacancies?matching=me");
  assert.deepEqual([status, body.error], [403, "locum_role_required"]);
});

test("a signed-out token gets a 401", async () => {
  await locum.api.post("/auth/sign-out");
  assert.equal((await locum.api.request("GET", "/vacancies?matching=me")).status, 401);
});

test("requests that share a statement each get their own caller and page", async () => {
  await publishVacancy(client);
  await publishVacancy(client);
  const unmatchedLocum = await server.createLocum();
  await unmatchedLocum.api.put("/preferences", { minRate: 300 });

  const rows = await server.context.feedLoader.loadMany([
    { tokenHash: hashToken(unmatchedLocum.token), rowCount: 2 },
    { tokenHash: hashToken("invalid"), rowCount: 2 },
    { tokenHash: hashToken(locum.token), rowCount: 1 },
    { tokenHash: hashToken(locum.token), rowCount: 2 },
  ]);

  assert.deepEqual(
    rows.map((row) => row && [row.id, row.jsonLines.split("\n").filter(Boolean).length]),
    [[unmatchedLocum.id, 0], undefined, [locum.id, 1], [locum.id, 2]],
  );
});

test("the feed follows a new home and new wishes that are saved concurrently", async () => {
  const inGroningen = await publishVacancy(client, { lat: 53.22, lng: 6.57 });
  await publishVacancy(client);
  let wishesRequest;

  await server.db.runTransaction(async (transaction) => {
    await transaction.execute("UPDATE users SET home_lat = 53.22, home_lng = 6.57 WHERE id = $1", [
      locum.id,
    ]);
    wishesRequest = locum.api.put("/preferences", { maxDistanceKm: 30 });
    await waitForRowLockWaiters(server.db, 1);
  });
  await wishesRequest;

  assert.deepEqual(listIds(await fetchFeed(locum)), [inGroningen.id]);
});
