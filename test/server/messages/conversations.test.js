import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createConversation } from "../../support/conversations.js";
import { bookLocum, publishVacancy, respondToVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";

const server = await startTestServer();
after(() => server.stop());

async function listInbox(user) {
  return (await user.api.get("/conversations")).items;
}

test("concurrent requests open one conversation per vacancy and locum", async () => {
  const vacancy = await publishVacancy(await server.createClient());
  const locum = await server.createLocum();

  const conversations = await Promise.all(
    Array.from({ length: 6 }, () => locum.api.post("/conversations", { vacancyId: vacancy.id })),
  );

  assert.equal(new Set(conversations.map(({ id }) => id)).size, 1);
});

test("an empty conversation is in neither inbox", async () => {
  const { client, locum } = await createConversation(server);
  assert.deepEqual([await listInbox(locum), await listInbox(client)], [[], []]);
});

test("a client cannot reach a locum who has neither written nor responded", async () => {
  const { client, locum, vacancy, path, requestSend } = await createConversation(server);
  const results = [
    await client.api.request("POST", "/conversations", {
      vacancyId: vacancy.id,
      locumId: locum.id,
    }),
    await client.api.request("GET", path),
    await requestSend(client, "Hello"),
  ];
  assert.deepEqual(
    results.map(({ status }) => status),
    [404, 404, 404],
  );
});

test("a client opens the conversation with a locum who responded", async () => {
  const { client, locum, vacancy, conversation } = await createConversation(server);
  const response = await respondToVacancy(locum, vacancy);

  const opened = await client.api.post("/conversations", {
    vacancyId: vacancy.id,
    locumId: locum.id,
  });

  assert.equal(opened.id, conversation.id);
  assert.equal(opened.response.id, response.id);
});

test("a client who names no locum gets a field error", async () => {
  const { client, vacancy } = await createConversation(server);
  const { status, body } = await client.api.request("POST", "/conversations", {
    vacancyId: vacancy.id,
  });
  assert.deepEqual([status, Object.keys(body.fields)], [400, ["locumId"]]);
});

test("an outsider gets a 404 on every conversation route", async () => {
  const { locum, vacancy, path, sendMessage } = await createConversation(server);
  await sendMessage(locum, "Private");
  const { api } = await server.createUser({ roles: ["locum", "client"] });

  const results = await Promise.all([
    api.request("GET", path),
    api.request("GET", `${path}/messages`),
    api.request("POST", `${path}/messages`, { body: "Hello" }),
    api.request("POST", `${path}/read`, { seq: 1 }),
    api.request("POST", "/conversations", { vacancyId: vacancy.id, locumId: locum.id }),
  ]);

  assert.deepEqual(new Set(results.map(({ status }) => status)), new Set([404]));
});

test("each side's inbox row names the other party", async () => {
  const { client, locum, sendMessage } = await createConversation(server);
  await sendMessage(locum, "Is there a driver?");

  const [[locumRow], [clientRow]] = [await listInbox(locum), await listInbox(client)];

  assert.deepEqual(locumRow.otherParty, { id: client.id, name: client.practiceName });
  assert.deepEqual(clientRow.otherParty, { id: locum.id, name: locum.displayName });
});

test("one inbox pages through both roles, latest message first", async () => {
  const user = await server.createUser({ roles: ["locum", "client"] });
  const threads = [];
  for (const role of ["locum", "client", "locum"]) {
    const thread = await createConversation(server, { [role]: user });
    await thread.sendMessage(thread.locum, `Thread ${threads.push(thread)}`);
  }
  await threads[0].sendMessage(user, "Thread 1 again");

  const firstPage = await user.api.get("/conversations?limit=2");
  const lastPage = await user.api.get(`/conversations?limit=2&cursor=${firstPage.nextCursor}`);

  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(({ lastMessage }) => lastMessage.body),
    ["Thread 1 again", "Thread 3", "Thread 2"],
  );
  assert.equal(lastPage.nextCursor, null);
});

test("a response's message and status changes appear in the thread", async () => {
  const { client, locum, vacancy, listMessages } = await createConversation(server);
  const response = await respondToVacancy(locum, vacancy, { message: "I can take it." });
  await client.api.patch(`/responses/${response.id}`, { status: "accepted" });
  await client.api.post(`/responses/${response.id}/release`, { reason: "Shift cancelled" });

  assert.deepEqual(
    (await listMessages(locum)).map(({ kind, senderId, body }) => [kind, senderId, body]),
    [
      ["responded", locum.id, ""],
      ["text", locum.id, "I can take it."],
      ["accepted", client.id, ""],
      ["released", client.id, "Shift cancelled"],
    ],
  );
});

test("status lines do not count as unread", async () => {
  const thread = await createConversation(server);
  await bookLocum(thread);
  const rows = [...(await listInbox(thread.locum)), ...(await listInbox(thread.client))];
  assert.deepEqual(
    rows.map(({ unreadCount }) => unreadCount),
    [0, 0],
  );
});

test("the badges count unread messages of all threads and unviewed responses", async () => {
  const first = await createConversation(server);
  const second = await createConversation(server, { client: first.client });
  await first.sendMessage(first.locum, "One");
  await first.sendMessage(first.locum, "Two");
  await respondToVacancy(second.locum, second.vacancy, { message: "Three" });

  assert.deepEqual(await first.client.api.get("/badges"), { unreadMessages: 3, newResponses: 1 });
});

test("a conversation stays usable after its posting is removed", async () => {
  const { client, locum, vacancy, sendMessage } = await createConversation(server);
  await sendMessage(locum, "Still needed?");
  await client.api.delete(`/vacancies/${vacancy.id}`);

  await sendMessage(client, "No longer, sorry.");

  const reopened = await locum.api.post("/conversations", { vacancyId: vacancy.id });
  assert.deepEqual([reopened.vacancy.removed, reopened.lastMessage.seq], [true, 2]);
});

test("a deleted account's messages stay, without its name, and it takes no new ones", async () => {
  const { client, locum, path, sendMessage, requestSend } = await createConversation(server);
  await sendMessage(locum, "Goodbye");
  await locum.api.delete("/account", { password: locum.password });

  const { otherParty, lastMessage } = await client.api.get(path);

  assert.deepEqual([otherParty.name, lastMessage.body], [null, "Goodbye"]);
  assert.equal((await requestSend(client, "Wait")).body.error, "recipient_deleted");
});
