import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { createApiClient } from "../../support/api-client.js";
import { getSignInStatus } from "../../support/page-client.js";
import { startTestServer } from "../../support/test-server.js";

const COMMAND = fileURLToPath(new URL("../../../dev/make-user.js", import.meta.url));

const server = await startTestServer();
// The command issues its tokens on the system clock.
server.clock.setTime(Date.now());
after(() => server.stop());

function runCommand(...args) {
  const env = { ...process.env, DATABASE_URL: server.context.settings.databaseUrl };
  return promisify(execFile)(process.execPath, [COMMAND, ...args], { env });
}

test("each printed account has a working token and password", async () => {
  const { stdout } = await runCommand("--roles", "locum,client", "--count", "2");

  const lines = stdout.trim().split("\n");
  assert.equal(lines.length, 2);
  for (const user of lines.map((line) => JSON.parse(line))) {
    const { id, roles } = await createApiClient(server.url, user.token).get("/account");
    assert.deepEqual({ id, roles }, { id: user.id, roles: ["locum", "client"] });
    assert.equal(await getSignInStatus(server, user), 200);
  }
});

test("an unknown option is named in one line", async () => {
  await assert.rejects(runCommand("--role", "client"), { stderr: /^Unknown option '--role'.*\n$/ });
});
