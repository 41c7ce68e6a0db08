import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { MAX_REPORTS_PER_DAY, MINUTE_MS } from "@aflos/rules/limits";
import { createConversation } from "../../support/conversations.js";
import { bookLocum, publishVacancy, respondToVacancy } from "../../support/fixtures.js";
import { connectLiveSocket } from "../../support/live-socket.js";
import { startTestServer } from "../../support/test-server.js";
import { waitUntil } from "../../support/wait-until.js";

const OPERATOR_EMAIL = "operator@example.test";
const SUSPEND_COMMAND = fileURLToPath(
  new URL("../../../server/commands/suspend-account.js", import.meta.url),
);

const server = await startTestServer({ environment: { OPERATOR_EMAIL } });
after(() => server.stop());

function runSuspendCommand(...commandArguments) {
  const env = { ...process.env, DATABASE_URL: server.context.settings.databaseUrl };
  return promisify(execFile)(process.execPath, [SUSPEND_COMMAND, ...commandArguments], { env });
}

function waitForReportMail(report) {
  const isReportMail = ({ subject }) => subject.startsWith(`Aflos report ${report.id}:`);
  return waitUntil(() => server.inbox.listMailsTo(OPERATOR_EMAIL).find(isReportMail));
}

async function createBlockedConversation(blockerRole = "locum") {
  const thread = await createConversation(server);
  const { client, locum } = thread;
  await thread.sendMessage(locum, "Hello");
  const [blocker, blocked] = blockerRole === "locum" ? [locum, client] : [client, locum];
  await blocker.api.put(`/blocks/${blocked.id}`);
  return { ...thread, blocker, blocked };
}

for (const role of ["locum", "client"]) {
  test(`a block by the ${role} stops messages both ways`, async () => {
    const { blocker, blocked, requestSend } = await createBlockedConversation(role);
    assert.equal((await requestSend(blocker, "Hello")).body.error, "recipient_blocked");
    assert.equal((await requestSend(blocked, "Hello")).body.error, "recipient_unavailable");
  });

  test(`a block by the ${role} is listed under the name that they knew`, async () => {
    const { blocker, blocked } = await createBlockedConversation(role);
    const { items } = await blocker.api.get("/blocks");
    assert.deepEqual(
      items.map(({ userId, name }) => [userId, name]),
      [[blocked.id, blocked.practiceName ?? blocked.displayName]],
    );
  });
}

test("only the blocker can lift a block", async () => {
  const { blocker, blocked, requestSend } = await createBlockedConversation();

  await blocked.api.delete(`/blocks/${blocker.id}`);
  assert.equal((await requestSend(blocked, "Hello")).status, 422);

  await blocker.api.delete(`/blocks/${blocked.id}`);
  assert.equal((await requestSend(blocked, "Hello")).status, 201);
});

test("a blocked locum cannot start a conversation about another vacancy", async () => {
  const { client, locum } = await createBlockedConversation("client");
  const { id: vacancyId } = await publishVacancy(client);
  assert.equal((await locum.api.request("POST", "/conversations", { vacancyId })).status, 404);
});

test("a block ends waiting responses and leaves bookings", async () => {
  const { client, locum, vacancy } = await createConversation(server);
  const booking = await bookLocum({ client, locum, vacancy });
  const waiting = await respondToVacancy(locum, await publishVacancy(client));

  await client.api.put(`/blocks/${locum.id}`);

  const { items } = await locum.api.get("/responses");
  assert.deepEqual(Object.fromEntries(items.map(({ id, status }) => [id, status])), {
    [booking.id]: "accepted",
    [waiting.id]: "declined",
  });
});

test("a locum who never made contact cannot be blocked, which would reveal their name", async () => {
  const { client, locum } = await createConversation(server);
  assert.equal((await client.api.request("PUT", `/blocks/${locum.id}`)).status, 404);
});

test("a reported conversation is mailed to the operator without its messages", async () => {
  const { client, locum, conversation, sendMessage } = await createConversation(server);
  await sendMessage(locum, "Confidential text");
  const input = { conversationId: conversation.id, reason: "abusive", explanation: "<b>Rude</b>" };

  const mail = await waitForReportMail(await client.api.post("/reports", input));

  assert.match(mail.text, new RegExp(`Reported: .*${locum.email}`));
  assert.match(mail.html, /&lt;b&gt;Rude/);
  assert.doesNotMatch(mail.text, /Confidential/);
});

test("a report whose mail fails is mailed by a later sweep", async (t) => {
  const { locum, vacancy } = await createConversation(server);
  await server.waitForDeliveries();
  const send = t.mock.method(server.context.mailer, "send", async () => "deferred");
  const report = await locum.api.post("/reports", { vacancyId: vacancy.id, reason: "spam" });
  await waitUntil(() => send.mock.callCount() > 0);
  send.mock.restore();

  server.clock.advanceBy(5 * MINUTE_MS);
  await server.runSweep();

  assert.match((await waitForReportMail(report)).subject, new RegExp(`posting ${vacancy.id}$`));
});

test("a repeated report is stored once", async () => {
  const { locum, vacancy } = await createConversation(server);
  const submitReport = () => locum.api.post("/reports", { vacancyId: vacancy.id, reason: "spam" });
  const [first, second] = await Promise.all([submitReport(), submitReport()]);
  assert.deepEqual(second, first);
});

test("an outsider cannot report a conversation", async () => {
  const { conversation } = await createConversation(server);
  const { api } = await server.createLocum();
  const input = { conversationId: conversation.id, reason: "spam" };
  assert.equal((await api.request("POST", "/reports", input)).status, 404);
});

test("reports past the daily limit are refused", async () => {
  const { locum, vacancy } = await createConversation(server);
  const statuses = [];
  for (let index = 0; index <= MAX_REPORTS_PER_DAY; index += 1) {
    const input = { vacancyId: vacancy.id, reason: "other", explanation: `Report ${index}` };
    statuses.push((await locum.api.request("POST", "/reports", input)).status);
  }
  assert.deepEqual(statuses, [...Array(MAX_REPORTS_PER_DAY).fill(201), 429]);
});

test("the suspend command", async (t) => {
  const { client, locum, path } = await createConversation(server);
  const live = await connectLiveSocket(server.url, client.token);
  const { email, password } = client;
  const signIn = () => server.anonymousApi.request("POST", "/auth/sign-in", { email, password });

  await runSuspendCommand(email.toUpperCase());

  await t.test("ends the account's tokens and sockets", async () => {
    assert.equal((await client.api.request("GET", "/account")).status, 401);
    assert.ok(await live.waitForDisconnect());
  });

  await t.test("closes its postings", async () => {
    assert.equal((await locum.api.get(path)).vacancy.status, "closed");
  });

  await t.test("prevents sign-in until it is lifted", async () => {
    assert.equal((await signIn()).body.error, "account_suspended");
    await runSuspendCommand(email, "--lift");
    assert.equal((await signIn()).status, 200);
  });
});

test("the suspend command names an unknown address", async () => {
  await assert.rejects(runSuspendCommand("nobody@example.test"), {
    code: 1,
    stderr: "No account has the e-mail address nobody@example.test.\n",
  });
});
