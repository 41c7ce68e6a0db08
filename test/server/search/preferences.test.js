import assert from "node:assert/strict";
import { after, before, beforeEach, test } from "node:test";
import { DEFAULT_FILTERS, pickWishes } from "@aflos/rules/search-filters";
import { startTestServer } from "../../support/test-server.js";

const PREFERENCES = {
  types: ["evening", "night"],
  maxDistanceKm: 30,
  minRate: 107.46,
  dateFrom: "2027-04-01",
  minPositions: 2,
  notifyEmail: false,
  notifyPush: true,
};

let server, api, userId;

before(async () => (server = await startTestServer()));
beforeEach(async () => ({ api, id: userId } = await server.createLocum()));
after(() => server.stop());

test("new preferences are the default filters with e-mail on and push off", async () => {
  const expected = { userId, ...pickWishes(DEFAULT_FILTERS), notifyEmail: true, notifyPush: false };
  assert.deepEqual(await api.get("/preferences"), expected);
});

test("saved preferences are read back unchanged", async () => {
  await api.put("/preferences", PREFERENCES);
  assert.deepEqual(await api.get("/preferences"), { ...PREFERENCES, userId });
});

test("a record that was read can be saved again", async () => {
  const preferences = { ...(await api.get("/preferences")), minRate: 120 };
  assert.deepEqual(await api.put("/preferences", preferences), preferences);
});

test("an omitted field keeps its value", async () => {
  await api.put("/preferences", PREFERENCES);
  const preferences = await api.put("/preferences", { minRate: 0 });
  assert.deepEqual(preferences, { ...PREFERENCES, userId, minRate: 0 });
});

test("null clears dateFrom", async () => {
  await api.put("/preferences", PREFERENCES);
  assert.equal((await api.put("/preferences", { dateFrom: null })).dateFrom, null);
});

test("types are stored in one order, without duplicates", async () => {
  const { types } = await api.put("/preferences", { types: ["other", "night", "other"] });
  assert.deepEqual(types, ["night", "other"]);
});

test("a client can set alert channels", async () => {
  const client = await server.createClient();
  assert.equal((await client.api.put("/preferences", { notifyEmail: false })).notifyEmail, false);
});

for (const [field, value] of [
  ["userId", "999999"],
  ["types", ["morning"]],
  ["types", "night"],
  ["maxDistanceKm", 201],
  ["maxDistanceKm", null],
  ["minRate", 300.01],
  ["dateFrom", "2027-02-30"],
  ["minPositions", 0],
  ["dateUntil", "2027-04-01"],
]) {
  test(`${field}=${JSON.stringify(value)} is refused by name and stores nothing`, async () => {
    const { body } = await api.request("PUT", "/preferences", { notifyPush: true, [field]: value });
    assert.deepEqual(Object.keys(body.fields), [field]);
    assert.equal((await api.get("/preferences")).notifyPush, false);
  });
}
