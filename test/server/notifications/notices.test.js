import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MINUTE_MS } from "@aflos/rules/limits";
import { suspendAccount } from "../../../server/src/moderation/suspend-account.js";
import { createConversation } from "../../support/conversations.js";
import { enablePush } from "../../support/enable-push.js";
import { bookLocum, publishVacancy, respondToVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";

const server = await startTestServer();
after(() => server.stop());

// Too far away for any alert, so that these locums receive only notices.
const createLocum = () => server.createLocum({ homeLat: 40, homeLng: 5 });

async function createPosting(overrides) {
  const [client, locum] = [await server.createClient(), await createLocum()];
  return { client, locum, vacancy: await publishVacancy(client, overrides) };
}

async function createResponse(overrides) {
  const posting = await createPosting(overrides);
  return { ...posting, response: await respondToVacancy(posting.locum, posting.vacancy) };
}

async function createBookingWithEmailOff() {
  const posting = await createPosting();
  await posting.client.api.put("/preferences", { notifyEmail: false });
  await posting.locum.api.put("/preferences", { notifyEmail: false });
  return { ...posting, booking: await bookLocum(posting) };
}

async function createEmptyConversation() {
  return createConversation(server, { locum: await createLocum() });
}

async function deliverAll() {
  server.clock.advanceBy(MINUTE_MS);
  await server.waitForDeliveries();
}

/** Asserts that `action` causes exactly `expectedNotices`, each `[user, heading, linkPath]`. */
async function assertNotices(action, expectedNotices) {
  await deliverAll();
  const mailCount = server.inbox.mails.length;
  await action();
  await deliverAll();

  const notices = server.inbox.mails
    .slice(mailCount)
    .map(({ recipient, subject, text }) => [
      recipient,
      subject.split(":")[0],
      /\/app(\S+)/.exec(text)[1],
    ]);
  const expected = expectedNotices.map(([user, heading, path]) => [user.email, heading, path]);
  assert.deepEqual(notices.sort(), expected.sort());
}

test("a new response tells the client", async () => {
  const { client, locum, vacancy } = await createPosting();
  await assertNotices(
    () => respondToVacancy(locum, vacancy, { message: "I know your post." }),
    [[client, "New response", `/postings/${vacancy.id}`]],
  );
});

test("a push to the client names the role that a tap opens", async () => {
  const { client, locum, vacancy } = await createPosting();
  const deviceToken = await enablePush(client);

  await respondToVacancy(locum, vacancy);
  await deliverAll();

  const [{ data }] = server.pushSender.listPushesTo(deviceToken);
  assert.deepEqual(data, { userId: client.id, role: "client", vacancyId: vacancy.id });
});

test("a user with both channels off gets no ordinary notice", async () => {
  const { client, locum, vacancy } = await createPosting();
  await client.api.put("/preferences", { notifyEmail: false });
  await assertNotices(() => respondToVacancy(locum, vacancy), []);
});

for (const [status, heading] of [
  ["accepted", "You are accepted"],
  ["declined", "Response declined"],
]) {
  test(`a locum is told of being ${status}`, async () => {
    const { client, locum, vacancy, response } = await createResponse();
    await assertNotices(
      () => client.api.patch(`/responses/${response.id}`, { status }),
      [[locum, heading, `/vacancies/${vacancy.id}`]],
    );
  });
}

test("a withdrawn booking is mailed to the client although e-mail is off", async () => {
  const { client, locum, vacancy, booking } = await createBookingWithEmailOff();
  await assertNotices(
    () => locum.api.patch(`/responses/${booking.id}`, { status: "withdrawn" }),
    [[client, "Your locum has withdrawn", `/postings/${vacancy.id}`]],
  );
});

test("a released booking is mailed to the locum although e-mail is off", async () => {
  const { client, locum, vacancy, booking } = await createBookingWithEmailOff();
  await assertNotices(
    () => client.api.post(`/responses/${booking.id}/release`, { reason: "Roster changed" }),
    [[locum, "Your shift is cancelled", `/vacancies/${vacancy.id}`]],
  );
});

test("a withdrawn booking is mailed to a suspended client", async () => {
  const { client, locum, vacancy, booking } = await createBookingWithEmailOff();
  await suspendAccount(server.context, client.id);
  await assertNotices(
    () => locum.api.patch(`/responses/${booking.id}`, { status: "withdrawn" }),
    [[client, "Your locum has withdrawn", `/postings/${vacancy.id}`]],
  );
});

test("a suspended locum gets no ordinary notice", async () => {
  const { client, locum, vacancy } = await createPosting();
  await bookLocum({ client, locum, vacancy });
  await suspendAccount(server.context, locum.id);
  await assertNotices(() => client.api.patch(`/vacancies/${vacancy.id}`, { ratePerHour: 150 }), []);
});

test("a booked locum's account deletion is mailed to the client, without the name", async () => {
  const { client, locum, vacancy } = await createBookingWithEmailOff();
  await assertNotices(
    () => locum.api.delete("/account", { password: locum.password }),
    [[client, "Your locum has withdrawn", `/postings/${vacancy.id}`]],
  );
  assert.ok(!server.inbox.mails.at(-1).html.includes(locum.displayName));
});

test("a client's account deletion is mailed to the booked locum", async () => {
  const { client, locum, vacancy } = await createBookingWithEmailOff();
  await assertNotices(
    () => client.api.delete("/account", { password: client.password }),
    [[locum, "Your shift is cancelled", `/vacancies/${vacancy.id}`]],
  );
});

for (const [description, changes, heading] of [
  ["a rate cut", { ratePerHour: 120 }, "Shift changed, please confirm"],
  ["closing", { status: "closed" }, "Vacancy closed"],
]) {
  test(`${description} tells the waiting responders`, async () => {
    const { client, locum, vacancy } = await createResponse();
    await assertNotices(
      () => client.api.patch(`/vacancies/${vacancy.id}`, changes),
      [[locum, heading, `/vacancies/${vacancy.id}`]],
    );
  });
}

test("a raised rate tells the booked locum", async () => {
  const { client, locum, vacancy } = await createPosting();
  await bookLocum({ client, locum, vacancy });
  await assertNotices(
    () => client.api.patch(`/vacancies/${vacancy.id}`, { ratePerHour: 150 }),
    [[locum, "Shift changed", `/vacancies/${vacancy.id}`]],
  );
});

test("deleting a posting tells the waiting responders", async () => {
  const { client, locum, vacancy } = await createResponse();
  await assertNotices(
    () => client.api.delete(`/vacancies/${vacancy.id}`),
    [[locum, "Posting removed", `/vacancies/${vacancy.id}`]],
  );
});

test("filling the last position tells the reserves", async () => {
  const { client, locum: reserve, vacancy } = await createResponse();
  const locum = await createLocum();
  const response = await respondToVacancy(locum, vacancy);
  await assertNotices(
    () => client.api.patch(`/responses/${response.id}`, { status: "accepted" }),
    [
      [locum, "You are accepted", `/vacancies/${vacancy.id}`],
      [reserve, "Position filled", `/vacancies/${vacancy.id}`],
    ],
  );
});

test("reopening tells the reserves", async () => {
  const { client, locum: reserve, vacancy } = await createResponse();
  await bookLocum({ client, locum: await createLocum(), vacancy });
  await assertNotices(
    () => client.api.patch(`/vacancies/${vacancy.id}`, { positions: 2 }),
    [[reserve, "Shift reopened", `/vacancies/${vacancy.id}`]],
  );
});

test("a new message tells the other side, without its text", async () => {
  const { client, locum, path, sendMessage } = await createEmptyConversation();
  const deviceToken = await enablePush(client);

  await assertNotices(
    () => sendMessage(locum, "Is parking free?"),
    [[client, "New message from Sanne Visser", path]],
  );

  const { text, html } = server.inbox.mails.at(-1);
  const [{ title, body }] = server.pushSender.listPushesTo(deviceToken);
  assert.doesNotMatch([text, html, title, body].join(), /parking/);
});

test("a message that is read at once causes no notice", async () => {
  const { client, locum, sendMessage, markRead } = await createEmptyConversation();
  await assertNotices(async () => markRead(client, (await sendMessage(locum, "Hello")).seq), []);
});

test("a second unread message causes no second notice", async () => {
  const { locum, sendMessage } = await createEmptyConversation();
  await sendMessage(locum, "Hello");
  await assertNotices(() => sendMessage(locum, "Hello"), []);
});

test("a message after reading causes a notice again", async () => {
  const { client, locum, path, sendMessage, markRead } = await createEmptyConversation();
  const firstMessage = await sendMessage(locum, "Hello");
  await deliverAll();
  await markRead(client, firstMessage.seq);

  await assertNotices(
    () => sendMessage(locum, "Hello"),
    [[client, "New message from Sanne Visser", path]],
  );
});
