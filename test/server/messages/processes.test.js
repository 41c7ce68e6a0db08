import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MAX_MESSAGES_PER_MINUTE } from "@aflos/rules/limits";
import { LIVE_EVENTS } from "@aflos/rules/live-events";
import { systemClock } from "../../../server/src/services.js";
import { createApiClient } from "../../support/api-client.js";
import { createConversation } from "../../support/conversations.js";
import { connectLiveSocket } from "../../support/live-socket.js";
import { startServerProcess } from "../../support/server-process.js";
import { startTestServer } from "../../support/test-server.js";
import { waitUntil } from "../../support/wait-until.js";

// The second process runs on the system clock, so this one must too.
const server = await startTestServer({ standIns: { clock: systemClock } });
const { databaseUrl, smtpUrl } = server.context.settings;
const otherProcess = await startServerProcess({ DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl });
after(async () => {
  await otherProcess.stop();
  await server.stop();
});

const DISTANT_SHIFT = { startAt: "2099-01-12T22:00:00Z", endAt: "2099-01-13T07:00:00Z" };
const WRITERS_PER_PARTY = 4;
const MESSAGES_PER_WRITER = 25;

const listSeqs = (messages) => messages.map(({ seq }) => seq);
const createRange = (count) => Array.from({ length: count }, (_item, index) => index + 1);

function moveToOtherProcess(user) {
  return { ...user, api: createApiClient(otherProcess.url, user.token) };
}

/** The locum uses this process and the client the other one. */
async function createSplitConversation() {
  const client = moveToOtherProcess(await server.createClient());
  const thread = await createConversation(server, { client, vacancy: DISTANT_SHIFT });
  return { ...thread, clientLive: await connectLiveSocket(otherProcess.url, client.token) };
}

test("with eight writers on two processes", async (t) => {
  const thread = await createSplitConversation();
  const { client, locum, path, clientLive, sendMessage, markRead } = thread;
  const totalCount = 1 + 2 * WRITERS_PER_PARTY * MESSAGES_PER_WRITER;
  const lastReadSeq = 150;
  await sendMessage(locum, "First");

  async function writeMessages(user) {
    for (const index of createRange(MESSAGES_PER_WRITER)) await sendMessage(user, `Text ${index}`);
  }
  const polled = [];
  async function pollAndMarkRead() {
    while (polled.at(-1)?.seq !== totalCount) {
      const page = await client.api.get(`${path}/messages?after=${polled.at(-1)?.seq ?? 0}`);
      polled.push(...page.items);
      const seq = Math.min(polled.at(-1).seq, lastReadSeq);
      await Promise.all([markRead(client, seq), markRead(client, seq - 1)]);
    }
  }
  const writers = createRange(WRITERS_PER_PARTY).flatMap(() => [locum, client]);
  await Promise.all([pollAndMarkRead(), ...writers.map(writeMessages)]);

  await t.test("a polling reader sees each message once, in order", () => {
    assert.deepEqual(listSeqs(polled), createRange(totalCount));
  });

  await t.test("a socket receives each message once", async () => {
    const received = await clientLive.waitForEvents(LIVE_EVENTS.messageCreated, totalCount);
    assert.deepEqual(
      listSeqs(received).sort((a, b) => a - b),
      createRange(totalCount),
    );
  });

  await t.test("the unread counts are exact", async () => {
    const unread = polled.filter(({ seq, senderId }) => seq > lastReadSeq && senderId === locum.id);
    assert.equal((await client.api.get(path)).unreadCount, unread.length);
    assert.equal((await locum.api.get(path)).unreadCount, WRITERS_PER_PARTY * MESSAGES_PER_WRITER);
  });
});

test("a message larger than a NOTIFY payload crosses processes", async () => {
  const { locum, clientLive, sendMessage } = await createSplitConversation();
  const message = await sendMessage(locum, "🌙".repeat(2000));
  assert.deepEqual(await clientLive.waitForEvents(LIVE_EVENTS.messageCreated), [message]);
});

test("the rate limit is shared between processes", async () => {
  const { locum, requestSend } = await createSplitConversation();
  const senders = createRange(70).flatMap(() => [locum, moveToOtherProcess(locum)]);

  const results = await Promise.all(senders.map((sender) => requestSend(sender, "Hello")));

  const countStatus = (expected) => results.filter(({ status }) => status === expected).length;
  assert.deepEqual([countStatus(201), countStatus(429)], [MAX_MESSAGES_PER_MINUTE, 20]);
});

test("signing out on one process ends the socket on the other", async () => {
  const locum = await server.createLocum();
  const live = await connectLiveSocket(otherProcess.url, locum.token);
  await locum.api.post("/auth/sign-out");
  assert.ok(await live.waitForDisconnect());
});

test("after dropped database connections, sockets resync and live delivery resumes", async () => {
  const { locum, clientLive, sendMessage } = await createSplitConversation();

  // A message that is not delivered must be followed by another resync.
  async function isDeliveredLive() {
    clientLive.events.length = 0;
    await sendMessage(locum, "Are you there?");
    const { name } = await waitUntil(() => clientLive.events[0]);
    return name === LIVE_EVENTS.messageCreated;
  }

  // Twice, because a leaked client would exhaust the adapter's pool by then.
  for (let round = 0; round < 2; round += 1) {
    clientLive.events.length = 0;
    await server.db.execute(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'aflos-live'`,
    );

    await clientLive.waitForEvents(LIVE_EVENTS.resyncRequired);
    assert.ok(await waitUntil(isDeliveredLive));
  }
});
