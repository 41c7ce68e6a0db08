import assert from "node:assert/strict";
import { after, afterEach, test } from "node:test";
import { USERS_PER_SEGMENT } from "../../../server/src/notifications/alert-run-queries.js";
import { enablePush } from "../../support/enable-push.js";
import { bookLocum, publishVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";
import { waitUntil } from "../../support/wait-until.js";

const server = await startTestServer();
const client = await server.createClient();
after(() => server.stop());
// Keeps each test's locums out of the later tests' alert runs.
afterEach(() => server.db.execute("UPDATE preferences SET notify_email = false"));

async function listMails(user) {
  await server.waitForDeliveries();
  return server.inbox.listMailsTo(user.email);
}

async function listPushes(deviceToken) {
  await server.waitForDeliveries();
  return server.pushSender.listPushesTo(deviceToken);
}

async function publishAndDeliver(overrides) {
  const vacancy = await publishVacancy(client, overrides);
  await server.waitForDeliveries();
  return vacancy;
}

async function fillAndReopen(vacancy) {
  const locum = await server.createLocum();
  const booking = await bookLocum({ client, locum, vacancy });
  await locum.api.patch(`/responses/${booking.id}`, { status: "withdrawn" });
  return locum;
}

async function receiveUnsubscribeUrl(locum) {
  await publishVacancy(client);
  const [mail] = await listMails(locum);
  return mail.headers.get("list").unsubscribe.url;
}

test("publishing sends a mail with the shift in its subject and a link to it", async () => {
  const locum = await server.createLocum();
  const vacancy = await publishVacancy(client);

  const mail = await waitUntil(() => server.inbox.listMailsTo(locum.email)[0]);

  assert.equal(
    mail.subject,
    "Night shift in Amersfoort: Tue 12 Jan, 23:00 – Wed 08:00 · €135/hour",
  );
  assert.ok(mail.text.includes(`${server.url}/app/vacancies/${vacancy.id}\n`));
  assert.ok(mail.html.includes(`href="${server.url}/app/vacancies/${vacancy.id}"`));
});

test("an alert is in its recipient's language", async () => {
  const locum = await server.createLocum({ language: "nl" });
  await publishVacancy(client, { ratePerHour: 107.5 });

  const [{ subject }] = await listMails(locum);
  assert.equal(
    subject,
    "Nachtdienst in Amersfoort: di 12 jan, 23:00 – wo 08:00 · €\u00a0107,50/uur",
  );
});

test("with a limit of 30 km, 30.4 km alerts and 30.6 km does not", async () => {
  const locum = await server.createLocum();
  await locum.api.put("/preferences", { maxDistanceKm: 30 });
  const deviceToken = await enablePush(locum);

  const nearVacancy = await publishVacancy(client, { lat: 52.3634, lng: 5.12 });
  await publishVacancy(client, { lat: 52.3652, lng: 5.12 });

  const pushes = await listPushes(deviceToken);
  assert.deepEqual(
    pushes.map(({ data }) => data),
    [{ userId: locum.id, role: "locum", vacancyId: nearVacancy.id }],
  );
});

test("neither the publisher nor another client is alerted", async () => {
  const publisher = await server.createLocum({ roles: ["locum", "client"] });
  const otherClient = await server.createClient();

  await publishVacancy(publisher);

  assert.deepEqual([...(await listMails(publisher)), ...(await listMails(otherClient))], []);
});

test("turning on the other channel does not alert again when the vacancy reopens", async () => {
  const locum = await server.createLocum();
  const vacancy = await publishAndDeliver();
  const deviceToken = await enablePush(locum);

  await fillAndReopen(vacancy);

  assert.deepEqual(await listPushes(deviceToken), []);
});

test("a reopened vacancy alerts a locum who was never alerted for it", async () => {
  const vacancy = await publishAndDeliver();
  const newLocum = await server.createLocum();

  await fillAndReopen(vacancy);

  assert.equal((await listMails(newLocum)).length, 1);
});

test("a reopened vacancy does not alert the locum who withdrew", async () => {
  const withdrawnLocum = await fillAndReopen(await publishAndDeliver());

  const subjects = (await listMails(withdrawnLocum)).map(({ subject }) => subject);
  assert.deepEqual(subjects, ["You are accepted: Night shift in Amersfoort, Tue 12 Jan, 23:00"]);
});

test("dates published together are one alert per channel, logged per matching vacancy", async () => {
  const original = await publishAndDeliver();
  const locum = await server.createLocum();
  await locum.api.put("/preferences", { dateFrom: "2027-01-20" });
  const deviceToken = await enablePush(locum);

  const dates = ["2027-01-19", "2027-01-26", "2027-04-03"];
  await client.api.post(`/vacancies/${original.id}/repeat`, { dates });

  const mails = await listMails(locum);
  assert.deepEqual(
    mails.map(({ text }) => text.match(/^\w+ \d+ \w+, \d\d:\d\d/gm)),
    [["Tue 26 Jan, 23:00", "Sat 3 Apr, 23:00"]],
  );
  assert.equal((await listPushes(deviceToken)).length, 1);
  const sentRowCount = await server.db.execute(
    "SELECT FROM alert_log WHERE user_id = $1 AND result = 'sent'",
    [locum.id],
  );
  assert.equal(sentRowCount, 4);
});

test("markup and line breaks in a posting stay text in the mail", async () => {
  const locum = await server.createLocum();
  const practice = await server.createClient({ practiceName: `<b>"De Linde" & 100% 🌙</b>` });
  await publishVacancy(practice, { locationText: "Zeist\r\nX-Extra: <i>1</i>" });

  const [mail] = await listMails(locum);
  assert.ok(mail.text.includes(`<b>"De Linde" & 100% 🌙</b>`));
  assert.ok(mail.html.includes("&lt;b&gt;&quot;De Linde&quot; &amp; 100% 🌙&lt;/b&gt;"));
  assert.doesNotMatch(mail.html, /<[bi]>/);
  assert.equal(mail.headers.has("x-extra"), false);
});

test("signing out removes the device token", async () => {
  const locum = await server.createLocum();
  const deviceToken = await enablePush(locum);

  await locum.api.post("/auth/sign-out");
  await publishVacancy(client);

  assert.deepEqual(await listPushes(deviceToken), []);
});

test("a device token belongs to the last account that registered it", async () => {
  const [firstLocum, lastLocum] = [await server.createLocum(), await server.createLocum()];
  await enablePush(firstLocum, { token: "shared-phone" });
  await enablePush(lastLocum, { token: "shared-phone" });
  await firstLocum.api.post("/auth/sign-out");

  await publishVacancy(client);

  const recipientIds = (await listPushes("shared-phone")).map(({ data }) => data.userId);
  assert.deepEqual(recipientIds, [lastLocum.id]);
});

test("an eleventh device replaces the oldest", async () => {
  const locum = await server.createLocum();
  const tokens = Array.from({ length: 11 }, (_value, index) => `phone-${index}`);
  for (const token of tokens) await enablePush(locum, { token });

  await publishAndDeliver();

  const reachedTokens = tokens.filter((token) => server.pushSender.listPushesTo(token).length > 0);
  assert.deepEqual(reachedTokens, tokens.slice(1));
});

test("a one-click unsubscribe turns e-mail off without a redirect", async () => {
  const locum = await server.createLocum();

  const response = await fetch(await receiveUnsubscribeUrl(locum), {
    method: "POST",
    body: new URLSearchParams("List-Unsubscribe=One-Click"),
    redirect: "manual",
  });

  assert.equal(response.status, 200);
  assert.equal((await locum.api.get("/preferences")).notifyEmail, false);
});

test("opening the unsubscribe link only shows a form", async () => {
  const locum = await server.createLocum();

  const response = await fetch(await receiveUnsubscribeUrl(locum));

  assert.match(await response.text(), /<form method="post">/);
  assert.equal((await locum.api.get("/preferences")).notifyEmail, true);
});

test("an unsubscribe link does not work for another user id", async () => {
  const [locum, otherLocum] = [await server.createLocum(), await server.createLocum()];
  const url = (await receiveUnsubscribeUrl(locum)).replace(`/${locum.id}-`, `/${otherLocum.id}-`);

  const response = await fetch(url, { method: "POST" });

  assert.equal(response.status, 404);
  assert.equal((await otherLocum.api.get("/preferences")).notifyEmail, true);
});

test("locums on both sides of a segment boundary are each alerted and counted once", async () => {
  await server.db.execute(`ALTER TABLE users ALTER id RESTART WITH ${USERS_PER_SEGMENT - 5}`);
  const locums = await Promise.all(Array.from({ length: 10 }, () => server.createLocum()));

  const vacancy = await publishAndDeliver();

  const mailCounts = locums.map(({ email }) => server.inbox.listMailsTo(email).length);
  assert.deepEqual(mailCounts, Array(10).fill(1));
  const { items } = await client.api.get("/vacancies?posted=me&limit=100");
  assert.equal(items.find(({ id }) => id === vacancy.id).alertedCount, 10);
});
