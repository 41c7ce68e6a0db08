import assert from "node:assert/strict";
import { after, afterEach, test } from "node:test";
import { MINUTE_MS, SECOND_MS } from "@aflos/rules/limits";
import { createLogger } from "../../../server/src/logger.js";
import { createGorushSender } from "../../../server/src/notifications/gorush-sender.js";
import { enablePush } from "../../support/enable-push.js";
import { bookLocum, publishVacancy } from "../../support/fixtures.js";
import { startScriptedGateway } from "../../support/scripted-gateway.js";
import { startScriptedSmtp } from "../../support/scripted-smtp.js";
import { startTestServer } from "../../support/test-server.js";
import { waitUntil } from "../../support/wait-until.js";

const smtp = await startScriptedSmtp();
const gateway = await startScriptedGateway();
const logger = createLogger({ level: "silent" });
const server = await startTestServer({
  environment: { SMTP_URL: smtp.url },
  standIns: { pushSender: createGorushSender({ gatewayUrl: gateway.url, logger }) },
});
const client = await server.createClient();

after(async () => {
  await Promise.all([smtp.stop(), gateway.stop()]);
  await server.stop();
});

afterEach(async () => {
  gateway.setBehavior({});
  await server.db.execute("UPDATE preferences SET notify_email = false, notify_push = false");
});

function endStalledSessions() {
  smtp.setDefaultBehavior({});
  smtp.dropConnections();
}

async function deliverRetries() {
  server.clock.advanceBy(5 * MINUTE_MS);
  await server.waitForDeliveries();
}

async function getAlertResults(locum) {
  await server.waitForDeliveries();
  const rows = await server.db.queryRows("SELECT * FROM alert_log WHERE user_id = $1", [locum.id]);
  return Object.fromEntries(rows.map(({ channel, result }) => [channel, result]));
}

async function createDeferredAlert() {
  const locum = await server.createLocum();
  smtp.setBehavior(locum.email, { responseCode: 450 });
  const vacancy = await publishVacancy(client);
  await server.waitForDeliveries();
  return { locum, vacancy, acceptMail: () => smtp.setBehavior(locum.email, {}) };
}

test("an alert that gets a 450 is sent once the server accepts it", async () => {
  const { locum, acceptMail } = await createDeferredAlert();
  assert.deepEqual(await getAlertResults(locum), { email: "pending" });

  acceptMail();
  await deliverRetries();

  assert.deepEqual(await getAlertResults(locum), { email: "sent" });
  assert.equal(smtp.countMailsTo(locum.email), 1);
});

test("the delay between attempts grows", async () => {
  const { locum } = await createDeferredAlert();
  for (let retryCount = 0; retryCount < 5; retryCount += 1) await deliverRetries();

  const { dueAt } = await server.db.queryRow("SELECT * FROM deliveries WHERE user_id = $1", [
    locum.id,
  ]);
  assert.ok(dueAt - server.clock.now() > 32 * SECOND_MS);
});

test("an alert that gets a 550 is logged as failed", async () => {
  const locum = await server.createLocum();
  smtp.setBehavior(locum.email, { responseCode: 550 });
  await publishVacancy(client);
  assert.deepEqual(await getAlertResults(locum), { email: "failed" });
});

test("a waiting alert is withheld while its vacancy is filled, and sent when it reopens", async () => {
  const { locum, vacancy, acceptMail } = await createDeferredAlert();
  const bookedLocum = await server.createLocum();
  const booking = await bookLocum({ client, locum: bookedLocum, vacancy });

  acceptMail();
  await deliverRetries();
  assert.equal(smtp.countMailsTo(locum.email), 0);

  await bookedLocum.api.patch(`/responses/${booking.id}`, { status: "withdrawn" });
  await server.waitForDeliveries();
  assert.equal(smtp.countMailsTo(locum.email), 1);
});

test("a waiting alert is dropped when its locum turns e-mail off", async () => {
  const { locum, acceptMail } = await createDeferredAlert();
  await locum.api.put("/preferences", { notifyEmail: false });

  acceptMail();
  await deliverRetries();

  assert.equal(smtp.countMailsTo(locum.email), 0);
});

test("after an unknown outcome, a notice is sent again and an alert is not", async () => {
  const [locum, practice] = [await server.createLocum(), await server.createClient()];
  const responder = await server.createLocum({ homeLat: 40, homeLng: 5 });
  smtp.setDefaultBehavior({ stallAt: "data" });
  const vacancy = await publishVacancy(practice);
  await responder.api.post(`/vacancies/${vacancy.id}/responses`, {});
  await waitUntil(() => smtp.countMailsTo(locum.email) && smtp.countMailsTo(practice.email));

  endStalledSessions();
  assert.deepEqual(await getAlertResults(locum), { email: "failed" });
  await deliverRetries();

  assert.deepEqual([practice.email, locum.email].map(smtp.countMailsTo), [2, 1]);
});

test("a stalled alert run delays neither push nor a booking notice", async (t) => {
  t.after(endStalledSessions);
  const locums = await Promise.all(Array.from({ length: 40 }, () => server.createLocum()));
  const deviceToken = await enablePush(locums[0]);
  const bookedLocum = await server.createLocum({ homeLat: 40, homeLng: 5 });
  smtp.setDefaultBehavior({ stallAt: "data" });
  smtp.setBehavior(bookedLocum.email, {});

  const vacancy = await publishVacancy(client);
  await waitUntil(() => locums.filter(({ email }) => smtp.countMailsTo(email)).length === 20);
  await publishVacancy(client);
  await bookLocum({ client, locum: bookedLocum, vacancy });

  await waitUntil(() => gateway.listNotificationsTo(deviceToken).length === 2);
  await waitUntil(() => smtp.countMailsTo(bookedLocum.email) === 1);
  assert.equal(locums.filter(({ email }) => smtp.countMailsTo(email)).length, 20);
});

test("a user's notices keep their order across retries", async () => {
  const locum = await server.createLocum({ homeLat: 40, homeLng: 5 });
  const deviceToken = await enablePush(locum);
  gateway.setBehavior({ status: 503 });
  const booking = await bookLocum({ client, locum, vacancy: await publishVacancy(client) });
  await server.waitForDeliveries();

  gateway.setBehavior({});
  await client.api.post(`/responses/${booking.id}/release`, { reason: "Roster changed" });
  await waitUntil(() => smtp.countMailsTo(locum.email) === 2);
  await deliverRetries();

  const titles = gateway.listNotificationsTo(deviceToken).map(({ title }) => title);
  assert.deepEqual(titles, ["You are accepted", "Your shift is cancelled"]);
});

test("an unregistered device token is dropped, and the user's other device still counts", async () => {
  const locum = await server.createLocum();
  await enablePush(locum, { token: "old-phone" });
  await enablePush(locum, { token: "new-phone", platform: "android" });
  gateway.setBehavior({ errorByToken: { "old-phone": "Unregistered" } });

  await publishVacancy(client);

  assert.equal((await getAlertResults(locum)).push, "sent");
  const devices = await server.db.queryRows("SELECT token FROM device_tokens WHERE user_id = $1", [
    locum.id,
  ]);
  assert.deepEqual(devices, [{ token: "new-phone" }]);
});

test("without a gateway, push is unavailable and none is logged", async (t) => {
  const { pushSender } = server.context;
  server.context.pushSender = undefined;
  t.after(() => (server.context.pushSender = pushSender));
  const locum = await server.createLocum();
  await enablePush(locum);

  await publishVacancy(client);

  assert.deepEqual(await locum.api.get("/push-status"), { available: false });
  assert.deepEqual(await getAlertResults(locum), { email: "sent" });
});
