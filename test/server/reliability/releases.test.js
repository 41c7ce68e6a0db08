import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { after, before, describe, test } from "node:test";
import { createTemporaryDatabase } from "../../../dev/databases.js";
import { openDatabase } from "../../../dev/open-database.js";
import { TEST_PASSWORD } from "../../../dev/verified-user.js";
import { createApiClient } from "../../support/api-client.js";
import { startTestServer } from "../../support/test-server.js";

const RELEASES_DIRECTORY = new URL("releases/", import.meta.url);

async function restoreDump(fileName) {
  const database = await createTemporaryDatabase();
  const { db } = openDatabase(database.url);
  await db.execute(readFileSync(new URL(fileName, RELEASES_DIRECTORY), "utf8"));
  await db.close();
  return database;
}

async function signInAsLocum(server) {
  const { email } = await server.db.queryRow("SELECT email FROM users WHERE roles = '{locum}'");
  const session = await server.anonymousApi.post("/auth/sign-in", {
    email,
    password: TEST_PASSWORD,
  });
  return createApiClient(server.url, session.access_token);
}

for (const fileName of readdirSync(RELEASES_DIRECTORY)) {
  describe(`the database in ${fileName}, once migrated`, () => {
    let server;
    let api;
    before(async () => {
      server = await startTestServer({ database: await restoreDump(fileName) });
      api = await signInAsLocum(server);
    });
    after(() => server.stop());

    test("keeps the wishes", async () => {
      const { types, minRate } = await api.get("/preferences");
      assert.deepEqual({ types, minRate }, { types: ["night"], minRate: 107.46 });
    });

    test("keeps the open vacancies", async () => {
      const { items } = await api.get("/vacancies?matching=me");
      assert.deepEqual(
        items.map((vacancy) => vacancy.ratePerHour),
        [140.53, 135, 135],
      );
    });

    test("keeps the responses and the booking", async () => {
      const { items } = await api.get("/responses");
      assert.deepEqual(items.map((response) => response.status).sort(), ["accepted", "sent"]);
    });

    test("keeps the messages", async () => {
      const { items } = await api.get("/conversations");
      assert.equal(items[0].lastMessage.body, "Is there a driver? 🚗");
    });
  });
}
