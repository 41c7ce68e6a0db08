import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";
import { createTemporaryDatabase } from "../../../dev/databases.js";
import { startMailInbox } from "../../../dev/mail-inbox.js";
import { readSettings } from "../../../server/src/settings.js";
import { SERVER_ENTRY, startServerProcess } from "../../support/server-process.js";

const VALID_ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/aflos",
  PUBLIC_URL: "https://aflos.example.test/",
  SMTP_URL: "smtp://localhost:25",
  MAIL_FROM: "Aflos <no-reply@example.test>",
  SECRET: "s".repeat(32),
};

for (const name of Object.keys(VALID_ENVIRONMENT)) {
  test(`a missing ${name} is named`, () => {
    assert.throws(() => readSettings({ ...VALID_ENVIRONMENT, [name]: "" }), {
      message: `Invalid settings: ${name} is required.`,
    });
  });
}

for (const name of [...Object.keys(VALID_ENVIRONMENT), "PORT", "PUSH_GATEWAY_URL", "TRUST_PROXY"]) {
  test(`an invalid ${name} is named`, () => {
    assert.throws(() => readSettings({ ...VALID_ENVIRONMENT, [name]: "invalid" }), {
      message: new RegExp(`^Invalid settings: ${name} must`),
    });
  });
}

test("a MAIL_FROM that mail syntax reads as a group is named", () => {
  const environment = { ...VALID_ENVIRONMENT, MAIL_FROM: "Aflos: alerts <no-reply@example.test>" };
  assert.throws(() => readSettings(environment), { message: /MAIL_FROM must/ });
});

test("PUBLIC_URL loses its trailing slash", () => {
  assert.equal(readSettings(VALID_ENVIRONMENT).publicUrl, "https://aflos.example.test");
});

test("an invalid setting stops the start with one line", () => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER_ENTRY], {
    env: { ...VALID_ENVIRONMENT, SECRET: "short" },
    encoding: "utf8",
  });
  assert.equal(status, 1);
  assert.equal(stderr, "Invalid settings: SECRET must have 32 characters or more.\n");
});

test("two processes start at once on an empty database and stop cleanly", async (t) => {
  const database = await createTemporaryDatabase();
  const inbox = await startMailInbox();
  t.after(() => Promise.all([database.drop(), inbox.stop()]));
  const environment = { DATABASE_URL: database.url, SMTP_URL: inbox.url };

  const servers = await Promise.all([
    startServerProcess(environment),
    startServerProcess(environment),
  ]);

  assert.deepEqual(await Promise.all(servers.map((server) => server.stop())), [0, 0]);
});
