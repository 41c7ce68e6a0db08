import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { createLogger } from "../../../server/src/logger.js";
import { createGorushSender } from "../../../server/src/notifications/gorush-sender.js";
import { startScriptedGateway } from "../../support/scripted-gateway.js";

const gateway = await startScriptedGateway();
after(() => gateway.stop());
beforeEach(() => gateway.setBehavior({}));

function buildPush(token, platform = "ios") {
  const data = { vacancyId: "12" };
  return { deliveryId: "7", token, platform, title: "Night shift", body: "Tue 12 Jan", data };
}

function sendPushes(pushes, options) {
  const logger = createLogger({ level: "silent" });
  return createGorushSender({ gatewayUrl: gateway.url, logger, ...options }).send(pushes);
}

test("an iOS push nests its data under body and names the app", async () => {
  await sendPushes([buildPush("iphone")]);

  assert.deepEqual(gateway.listNotificationsTo("iphone"), [
    {
      notif_id: "0",
      tokens: ["iphone"],
      platform: 1,
      title: "Night shift",
      message: "Tue 12 Jan",
      priority: "high",
      sound: "default",
      topic: "nl.aflos.app",
      push_type: "alert",
      collapse_id: "7",
      data: { body: { vacancyId: "12" } },
    },
  ]);
});

test("an Android push has flat data and no topic, which would address every subscriber", async () => {
  await sendPushes([buildPush("pixel", "android")]);

  const [{ platform, data, topic }] = gateway.listNotificationsTo("pixel");
  assert.deepEqual([platform, data, topic], [2, { vacancyId: "12" }, undefined]);
});

test("250 pushes leave in requests that the gateway accepts", async () => {
  const pushes = Array.from({ length: 250 }, (_value, index) => buildPush(`batch-${index}`));
  assert.deepEqual(await sendPushes(pushes), Array(250).fill("sent"));
});

for (const [error, expectedOutcome] of [
  ["Unregistered", "unregistered"],
  ["ExpiredToken", "unregistered"],
  ["Requested entity was not found.", "unregistered"],
  ["BadDeviceToken", "refused"],
  ["TooManyRequests", "deferred"],
  ["context deadline exceeded", "unknown"],
]) {
  test(`the error "${error}" makes only that push ${expectedOutcome}`, async () => {
    gateway.setBehavior({ errorByToken: { second: error } });
    const pushes = [buildPush("first", "android"), buildPush("second"), buildPush("third")];
    assert.deepEqual(await sendPushes(pushes), ["sent", expectedOutcome, "sent"]);
  });
}

test("a platform that the gateway skips silently is refused", async () => {
  gateway.setBehavior({ disabledPlatform: "ios" });
  const pushes = [buildPush("first"), buildPush("second", "android")];
  assert.deepEqual(await sendPushes(pushes), ["refused", "sent"]);
});

for (const [status, expectedOutcome] of [
  [401, "deferred"],
  [503, "deferred"],
  [504, "unknown"],
  [200, "unknown"],
]) {
  test(`a bare status ${status} is ${expectedOutcome}`, async () => {
    gateway.setBehavior({ status });
    assert.deepEqual(await sendPushes([buildPush("first")]), [expectedOutcome]);
  });
}

test("a gateway that stalls is unknown", async () => {
  gateway.setBehavior({ stalls: true });
  assert.deepEqual(await sendPushes([buildPush("first")], { timeoutMs: 100 }), ["unknown"]);
});

test("a gateway that is down is deferred", async () => {
  const stoppedGateway = await startScriptedGateway();
  await stoppedGateway.stop();
  const outcomes = await sendPushes([buildPush("first")], { gatewayUrl: stoppedGateway.url });
  assert.deepEqual(outcomes, ["deferred"]);
});

test("the URL's password is sent as a bearer token", async () => {
  await sendPushes([buildPush("first")], { gatewayUrl: gateway.url.replace("//", "//:a%2Fb@") });
  assert.equal(gateway.requests.at(-1).headers.authorization, "Bearer a/b");
});
