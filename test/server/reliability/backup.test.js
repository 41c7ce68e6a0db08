import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";
import { createTemporaryDatabase } from "../../../dev/databases.js";
import { API_ROUTES } from "../../../server/src/api-routes.js";
import { createApiClient } from "../../support/api-client.js";
import { TEST_START_TIME } from "../../support/test-clock.js";
import { startTestServer } from "../../support/test-server.js";
import { buildRouteSamples, getRouteName, sendSample } from "./route-samples.js";
import { createScenario } from "./scenario.js";

const standIns = { clock: { now: () => new Date(TEST_START_TIME) } };

async function readEveryRoute(server, scenario) {
  const answers = {};
  for (const [callerName, caller] of Object.entries(scenario.users)) {
    const api = createApiClient(server.url, caller.token);
    const samples = buildRouteSamples(scenario, caller);
    for (const route of API_ROUTES.filter(({ method }) => method === "get")) {
      const { body } = await sendSample(api, route, samples[getRouteName(route)]);
      answers[`${getRouteName(route)} as ${callerName}`] = JSON.stringify(body).replaceAll(
        server.url,
        "",
      );
    }
  }
  return answers;
}

test("a pg_dump restored into an empty database serves the same data", async (t) => {
  const original = await startTestServer({ standIns });
  t.after(() => original.stop());
  const scenario = await createScenario(original);
  await original.waitForDeliveries();

  const { databaseUrl } = original.context.settings;
  const dump = execFileSync("pg_dump", ["--format=custom", databaseUrl], { maxBuffer: Infinity });
  const database = await createTemporaryDatabase();
  execFileSync("pg_restore", ["--exit-on-error", "--no-owner", "--dbname", database.url], {
    input: dump,
  });
  const restored = await startTestServer({ database, standIns });
  t.after(() => restored.stop());

  assert.deepEqual(
    await readEveryRoute(restored, scenario),
    await readEveryRoute(original, scenario),
  );
});
