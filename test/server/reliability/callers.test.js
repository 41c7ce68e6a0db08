import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { API_ROUTES } from "../../../server/src/api-routes.js";
import { suspendAccount } from "../../../server/src/moderation/suspend-account.js";
import { startTestServer } from "../../support/test-server.js";
import { getDataFingerprint } from "./data-fingerprint.js";
import { buildRouteSamples, getRouteName, sendSample } from "./route-samples.js";
import { createScenario } from "./scenario.js";

const server = await startTestServer();
after(() => server.stop());

const sharedScenario = await createScenario(server);
const sharedSamples = buildRouteSamples(sharedScenario, sharedScenario.users.locum);

const signedOutUser = await server.createUser({ roles: ["locum", "client"] });
await signedOutUser.api.post("/auth/sign-out");
const suspendedUser = await server.createUser({ roles: ["locum", "client"] });
await suspendAccount(server.context, suspendedUser.id);

const UNAUTHENTICATED_CLIENTS = {
  nobody: server.anonymousApi,
  "a signed-out token": signedOutUser.api,
  "a suspended account": suspendedUser.api,
};

function callRoute(route, scenario, callerName) {
  const caller = scenario.users[callerName];
  return sendSample(caller.api, route, buildRouteSamples(scenario, caller)[getRouteName(route)]);
}

function findLeakedValues(body, scenario, callerName) {
  const text = JSON.stringify(body);
  return Object.entries(scenario.users)
    .filter(([name]) => name !== callerName)
    .flatMap(([, user]) => [user.email, user.token, user.homeText, user.homeLat, user.homeLng])
    .filter((value) => text.includes(value));
}

test("every route has a sample", () => {
  assert.deepEqual(Object.keys(sharedSamples).sort(), API_ROUTES.map(getRouteName).sort());
});

for (const route of API_ROUTES) {
  describe(getRouteName(route), () => {
    const { allowed } = sharedSamples[getRouteName(route)];
    const refused = Object.keys(sharedScenario.users).filter((name) => !allowed.includes(name));

    if (route.access !== "public") {
      for (const [callerName, api] of Object.entries(UNAUTHENTICATED_CLIENTS)) {
        test(`answers ${callerName} with 401`, async () => {
          const { status } = await sendSample(api, route, sharedSamples[getRouteName(route)]);
          assert.equal(status, 401);
        });
      }
    }

    for (const callerName of refused) {
      const expectedStatus = callerName === "outsider" ? 404 : 403;
      test(`answers the ${callerName} with ${expectedStatus} and stores nothing`, async () => {
        const fingerprint = await getDataFingerprint(server.db);
        const { status } = await callRoute(route, sharedScenario, callerName);
        assert.equal(status, expectedStatus);
        assert.deepEqual(await getDataFingerprint(server.db), fingerprint);
      });
    }

    test(`serves ${allowed.join(", ")} without another user's e-mail, home or token`, async () => {
      const scenario = route.method === "get" ? sharedScenario : await createScenario(server);
      for (const callerName of allowed) {
        const { status, body } = await callRoute(route, scenario, callerName);
        assert.ok(status < 300, `${callerName} got ${status} ${JSON.stringify(body)}`);
        assert.deepEqual(findLeakedValues(body, scenario, callerName), []);
      }
      await server.waitForDeliveries();
    });
  });
}
