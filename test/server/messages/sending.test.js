import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MAX_MESSAGES_PER_MINUTE, MINUTE_MS } from "@aflos/rules/limits";
import { createConversation } from "../../support/conversations.js";
import { startTestServer } from "../../support/test-server.js";

const server = await startTestServer();
after(() => server.stop());

const KEY_HEADER = { "Idempotency-Key": "first-attempt" };

async function createThread(messageCount) {
  const thread = await createConversation(server);
  for (let seq = 1; seq <= messageCount; seq += 1) {
    await thread.sendMessage(thread.locum, `Message ${seq}`, { "Idempotency-Key": `key-${seq}` });
  }
  return thread;
}

async function listPagedSeqs({ locum, path }, query) {
  const pages = [await locum.api.get(`${path}/messages?limit=2${query}`)];
  while (pages.at(-1).nextCursor) {
    pages.push(await locum.api.get(`${path}/messages?limit=2&cursor=${pages.at(-1).nextCursor}`));
  }
  return pages.map(({ items }) => items.map(({ seq }) => seq));
}

for (const [name, body] of [
  ["markup, quotes and line breaks", `<b>"100%"</b> '; --\n\\ $1 {{name}}`],
  ["2,000 emoji", "🌙".repeat(2000)],
]) {
  test(`a message of ${name} is stored as typed`, async () => {
    const { client, locum, sendMessage, listMessages } = await createConversation(server);
    await sendMessage(locum, body);
    assert.equal((await listMessages(client))[0].body, body);
  });
}

for (const [name, body] of [
  ["only white space", " \n "],
  ["2,001 characters", "a".repeat(2001)],
]) {
  test(`a message of ${name} gets a field error`, async () => {
    const { locum, requestSend } = await createConversation(server);
    const result = await requestSend(locum, body);
    assert.deepEqual([result.status, Object.keys(result.body.fields)], [400, ["body"]]);
  });
}

test("messages page newest first by default", async () => {
  assert.deepEqual(await listPagedSeqs(await createThread(5), ""), [[5, 4], [3, 2], [1]]);
});

test("messages page oldest first after a seq", async () => {
  assert.deepEqual(await listPagedSeqs(await createThread(5), "&after=2"), [[3, 4], [5]]);
});

test("sentAt does not decrease when the clock is 10 minutes slow", async (t) => {
  const { client, locum, sendMessage } = await createConversation(server);
  const first = await sendMessage(locum, "First");
  server.clock.advanceBy(-10 * MINUTE_MS);
  t.after(() => server.clock.advanceBy(10 * MINUTE_MS));

  const second = await sendMessage(client, "Second");

  assert.deepEqual([second.seq, second.sentAt], [2, first.sentAt]);
});

test("concurrent retries with one key store one message", async () => {
  const { client, locum, path, sendMessage } = await createConversation(server);

  const answers = await Promise.all(
    Array.from({ length: 8 }, () => sendMessage(locum, "Once", KEY_HEADER)),
  );

  assert.deepEqual(answers, Array(8).fill(answers[0]));
  const { lastMessage, unreadCount } = await client.api.get(path);
  assert.deepEqual([lastMessage.seq, unreadCount], [1, 1]);
});

test("a key that is reused for another body is refused", async () => {
  const { locum, sendMessage, requestSend } = await createConversation(server);
  await sendMessage(locum, "One", KEY_HEADER);
  const { status, body } = await requestSend(locum, "Two", KEY_HEADER);
  assert.deepEqual([status, body.error], [422, "idempotency_key_reused"]);
});

test("two users may use the same key", async () => {
  const { client, locum, sendMessage } = await createConversation(server);
  await sendMessage(locum, "Hello", KEY_HEADER);
  assert.equal((await sendMessage(client, "Hello", KEY_HEADER)).seq, 2);
});

test("reading marks the messages up to seq and no others", async () => {
  const { client, locum, markRead, listMessages } = await createThread(3);

  assert.deepEqual(await markRead(client, 2), { readSeq: 2, unreadCount: 1 });

  const messages = await listMessages(locum);
  assert.deepEqual(
    messages.map(({ readAt }) => readAt !== null),
    [true, true, false],
  );
});

test("the sender's reading does not mark their own messages", async () => {
  const { client, locum, path, markRead } = await createThread(1);
  await markRead(locum, 1);
  const { lastMessage, unreadCount } = await client.api.get(path);
  assert.deepEqual([lastMessage.readAt, unreadCount], [null, 1]);
});

test("a late read request does not move the position back", async () => {
  const { client, markRead } = await createThread(3);
  await markRead(client, 3);
  assert.deepEqual(await markRead(client, 1), { readSeq: 3, unreadCount: 0 });
});

test("a seq past the last message does not cover later messages", async () => {
  const { client, locum, path, markRead, sendMessage } = await createThread(1);
  await markRead(client, 99);
  await sendMessage(locum, "Later");
  const { readSeq, unreadCount } = await client.api.get(path);
  assert.deepEqual([readSeq, unreadCount], [1, 1]);
});

test("the rate limit", async (t) => {
  const thread = await createThread(MAX_MESSAGES_PER_MINUTE);
  const { client, locum, sendMessage, requestSend } = thread;

  await t.test("refuses the next message with Retry-After", async () => {
    const { status, headers, body } = await requestSend(locum, "Too many");
    assert.deepEqual([status, body.error], [429, "too_many_messages"]);
    assert.ok(headers.get("Retry-After") >= 1 && headers.get("Retry-After") <= 60);
  });

  await t.test("still answers a retry of a stored message", async () => {
    assert.equal((await sendMessage(locum, "Message 7", { "Idempotency-Key": "key-7" })).seq, 7);
  });

  await t.test("does not apply to the other party", async () => {
    assert.equal((await sendMessage(client, "Reply")).seq, MAX_MESSAGES_PER_MINUTE + 1);
  });

  await t.test("ends after a minute", async () => {
    server.clock.advanceBy(MINUTE_MS);
    assert.equal((await requestSend(locum, "Again")).status, 201);
  });
});
