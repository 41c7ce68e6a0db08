// Values that are valid in JSON and ISO 8601 but out of range for PostgreSQL.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { encodeCursor } from "../../../server/src/http/paging.js";
import { publishVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";

const server = await startTestServer();
after(() => server.stop());
const client = await server.createClient();
const locum = await server.createLocum();

test("a vacancy at a subnormal latitude does not break a search", async () => {
  const vacancy = await publishVacancy(client, { lat: Number.MIN_VALUE });
  const { items } = await locum.api.get("/vacancies/search");
  assert.ok(items.some(({ id }) => id === vacancy.id));
});

test("a home at a subnormal latitude does not stop an alert run", async () => {
  const remoteLocum = await server.createLocum();
  await remoteLocum.api.patch("/account", { homeLat: Number.MIN_VALUE, homeLng: 0 });

  await publishVacancy(client, { lat: 0, lng: 0 });
  await server.waitForDeliveries();

  assert.equal(server.inbox.listMailsTo(remoteLocum.email).length, 1);
});

for (const path of ["/responses", "/conversations", "/blocks"]) {
  for (const [description, instant] of [
    ["an offset of 23 hours", "2027-01-08T12:00:00+23:00"],
    ["200 decimals", `2027-01-08T12:00:00.${"1".repeat(200)}Z`],
  ]) {
    test(`${path} takes a cursor whose instant has ${description}`, async () => {
      const page = await locum.api.get(`${path}?cursor=${encodeCursor([instant, "1"])}`);
      assert.deepEqual(page.items, []);
    });
  }
}
