import assert from "node:assert/strict";
import { after, afterEach, test } from "node:test";
import { DAY_MS, HOUR_MS } from "@aflos/rules/limits";
import { createTemporaryDatabase } from "../../../dev/databases.js";
import { openDatabase } from "../../../dev/open-database.js";
import { createVerifiedUser } from "../../../dev/verified-user.js";
import { systemClock } from "../../../server/src/services.js";
import { createApiClient } from "../../support/api-client.js";
import { enablePush } from "../../support/enable-push.js";
import { bookLocum, publishVacancy } from "../../support/fixtures.js";
import { startScriptedGateway } from "../../support/scripted-gateway.js";
import { startScriptedSmtp } from "../../support/scripted-smtp.js";
import { startServerProcess } from "../../support/server-process.js";
import { waitUntil } from "../../support/wait-until.js";

const MAX_MAIL_ALERTS_IN_FLIGHT = 30;

const database = await createTemporaryDatabase();
const { db } = openDatabase(database.url);
const [smtp, gateway] = await Promise.all([startScriptedSmtp(), startScriptedGateway()]);
const environment = {
  DATABASE_URL: database.url,
  SMTP_URL: smtp.url,
  PUSH_GATEWAY_URL: gateway.url,
  PGAPPNAME: "server-process",
};
let server = await startServerProcess(environment);

after(async () => {
  await server.stop();
  await Promise.all([smtp.stop(), gateway.stop(), db.close()]);
  await database.drop();
});

afterEach(() => db.execute("UPDATE preferences SET notify_email = false, notify_push = false"));

async function createUser(role) {
  const user = await createVerifiedUser({ db, clock: systemClock }, { roles: [role] });
  return { ...user, api: createApiClient(server.url, user.token) };
}

function publishTomorrow(client) {
  const startTime = Date.now() + DAY_MS;
  return publishVacancy(client, {
    startAt: new Date(startTime),
    endAt: new Date(startTime + HOUR_MS),
  });
}

function countLeasedDeliveries() {
  return db.execute("SELECT FROM deliveries WHERE leased_until IS NOT NULL");
}

function expireLeases() {
  return db.execute("UPDATE deliveries SET leased_until = now() WHERE leased_until IS NOT NULL");
}

function waitForEmptyQueues() {
  const countQueuedRows = () =>
    db.execute("SELECT FROM alert_runs UNION ALL SELECT FROM deliveries");
  return waitUntil(async () => (await countQueuedRows()) === 0);
}

test("one alert per channel through repeated registration, edit, restart, fill and reopen", async () => {
  const [client, locum] = [await createUser("client"), await createUser("locum")];
  for (let count = 0; count < 3; count += 1) await enablePush(locum, { token: "one-phone" });
  // The mail is in flight during the shutdown, which must hand it back.
  smtp.setBehavior(locum.email, { stallAt: "recipient" });

  const vacancy = await publishTomorrow(client);
  await waitUntil(() => gateway.listNotificationsTo("one-phone").length);
  await client.api.patch(`/vacancies/${vacancy.id}`, { ratePerHour: 150 });
  assert.equal(await server.stop(), 0);
  smtp.setBehavior(locum.email, {});
  server = await startServerProcess({
    ...environment,
    PORT: new URL(server.url).port,
    PUBLIC_URL: server.url,
  });
  await waitForEmptyQueues();
  const bookedLocum = await createUser("locum");
  const booking = await bookLocum({ client, locum: bookedLocum, vacancy });
  await bookedLocum.api.patch(`/responses/${booking.id}`, { status: "withdrawn" });
  await waitForEmptyQueues();

  assert.equal(smtp.countMailsTo(locum.email), 1);
  assert.equal(gateway.listNotificationsTo("one-phone").length, 1);
});

test("when one of two processes is killed mid-run, the other sends the rest and none twice", async (t) => {
  const stallingSmtp = await startScriptedSmtp();
  t.after(() => stallingSmtp.stop());
  stallingSmtp.setDefaultBehavior({ stallAt: "data" });
  const killedServer = await startServerProcess({ ...environment, SMTP_URL: stallingSmtp.url });
  t.after(() => killedServer.stop("SIGKILL"));
  const locums = await Promise.all(Array.from({ length: 80 }, () => createUser("locum")));
  const { token } = await createUser("client");

  // Pausing the survivor leaves the start of the run to the other process.
  process.kill(server.pid, "SIGSTOP");
  try {
    await publishTomorrow({ api: createApiClient(killedServer.url, token) });
    await waitUntil(async () => (await countLeasedDeliveries()) === MAX_MAIL_ALERTS_IN_FLIGHT);
    await waitUntil(() => stallingSmtp.recipients.length);
    await killedServer.stop("SIGKILL");
    await expireLeases();
  } finally {
    process.kill(server.pid, "SIGCONT");
  }
  await waitForEmptyQueues();

  const countMails = ({ email }) => smtp.countMailsTo(email) + stallingSmtp.countMailsTo(email);
  assert.deepEqual(
    locums.filter((locum) => countMails(locum) > 1),
    [],
  );
  const resumedLocums = locums.filter(({ email }) => smtp.countMailsTo(email) === 1);
  assert.equal(resumedLocums.length, locums.length - MAX_MAIL_ALERTS_IN_FLIGHT);
});

test("alerts and wake-ups resume after the database connections are dropped", async () => {
  const [client, locum] = [await createUser("client"), await createUser("locum")];
  await db.execute(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'server-process'`,
  );
  await waitUntil(async () => (await fetch(`${server.url}/health`)).ok);

  await publishTomorrow(client);

  await waitForEmptyQueues();
  await waitUntil(() =>
    db.execute(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN wake_senders'",
    ),
  );
  assert.equal(smtp.countMailsTo(locum.email), 1);
});
