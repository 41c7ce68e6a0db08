import assert from "node:assert/strict";
import { after, test } from "node:test";
import { LIVE_AUTH_ERROR, LIVE_EVENTS } from "@aflos/rules/live-events";
import fc from "fast-check";
import { issueAccessToken } from "../../../server/src/accounts/access-tokens.js";
import { createConversation } from "../../support/conversations.js";
import { publishVacancy, respondToVacancy } from "../../support/fixtures.js";
import { connectLiveSocket } from "../../support/live-socket.js";
import { startTestServer } from "../../support/test-server.js";

const server = await startTestServer();
after(() => server.stop());

const connectUser = (user) => connectLiveSocket(server.url, user.token);

async function connectSecondDevice(user) {
  return connectLiveSocket(server.url, await issueAccessToken(server.context, user.id));
}

/** A socket delivers in order, so every earlier event precedes the marker. */
async function listEventNamesSoFar(user, live) {
  server.context.live.emitToUsers([user.id], "marker");
  await live.waitForEvents("marker");
  return live.events.map(({ name }) => name).filter((name) => name !== "marker");
}

for (const token of [undefined, "", "unknown", 42, { nested: ["\0"] }]) {
  test(`a handshake with the token ${JSON.stringify(token)} is refused`, async () => {
    await assert.rejects(connectLiveSocket(server.url, token), { message: LIVE_AUTH_ERROR });
  });
}

test("a message reaches every device of both parties", async () => {
  const { client, locum, sendMessage } = await createConversation(server);
  const devices = [
    await connectUser(client),
    await connectSecondDevice(client),
    await connectUser(locum),
  ];

  const message = await sendMessage(locum, "Hello");

  for (const device of devices) {
    assert.deepEqual(await device.waitForEvents(LIVE_EVENTS.messageCreated), [message]);
  }
});

test("a retried message is announced once", async () => {
  const { client, locum, sendMessage } = await createConversation(server);
  const live = await connectUser(client);
  await sendMessage(locum, "Hello", { "Idempotency-Key": "retried" });
  await sendMessage(locum, "Hello", { "Idempotency-Key": "retried" });

  await listEventNamesSoFar(client, live);

  assert.equal(live.listPayloads(LIVE_EVENTS.messageCreated).length, 1);
});

test("a read mark reaches the sender", async () => {
  const { client, locum, conversation, sendMessage, markRead } = await createConversation(server);
  const live = await connectUser(locum);
  await sendMessage(locum, "Hello");

  await markRead(client, 1);

  const [{ readAt, ...mark }] = await live.waitForEvents(LIVE_EVENTS.conversationRead);
  assert.deepEqual(mark, { conversationId: conversation.id, readerId: client.id, seq: 1 });
});

test("an outsider receives nothing, whatever events their socket sends", async () => {
  const { client, locum, vacancy, sendMessage, markRead } = await createConversation(server);
  const outsider = await server.createClient();
  const live = await connectUser(outsider);
  const eventNames = fc.constantFrom("join", "commands", ...Object.values(LIVE_EVENTS));
  const packets = fc.tuple(eventNames, fc.jsonValue({ maxDepth: 1 }));
  for (const packet of fc.sample(packets, { seed: 1, numRuns: 50 })) live.socket.emit(...packet);

  await respondToVacancy(locum, vacancy);
  await markRead(client, (await sendMessage(locum, "Private")).seq);

  assert.deepEqual(await listEventNamesSoFar(outsider, live), []);
});

test("an oversize packet ends its socket", async () => {
  const live = await connectUser(await server.createLocum());
  live.socket.emit("message", "a".repeat(10_000));
  assert.ok(await live.waitForDisconnect());
});

test("a responder is told when the client views the response", async () => {
  const { client, locum, vacancy } = await createConversation(server);
  const live = await connectUser(locum);
  const response = await respondToVacancy(locum, vacancy);

  await client.api.patch(`/responses/${response.id}`, { status: "viewed" });

  const changes = await live.waitForEvents(LIVE_EVENTS.vacanciesChanged, 2);
  assert.deepEqual(changes.at(-1), { vacancyIds: [vacancy.id] });
});

test("a new vacancy is announced only to locums whose wishes match", async () => {
  const [matchingLocum, otherLocum] = [await server.createLocum(), await server.createLocum()];
  await otherLocum.api.put("/preferences", { maxDistanceKm: 10 });
  const [matchingLive, otherLive] = [
    await connectUser(matchingLocum),
    await connectUser(otherLocum),
  ];

  const vacancy = await publishVacancy(await server.createClient());

  assert.deepEqual(await matchingLive.waitForEvents(LIVE_EVENTS.vacanciesOpened), [
    { vacancyIds: [vacancy.id] },
  ]);
  assert.deepEqual(await listEventNamesSoFar(otherLocum, otherLive), []);
});

test("signing out ends that token's socket and no other", async () => {
  const locum = await server.createLocum();
  const [signedOut, otherDevice] = [await connectUser(locum), await connectSecondDevice(locum)];

  await locum.api.post("/auth/sign-out");

  await signedOut.waitForDisconnect();
  await listEventNamesSoFar(locum, otherDevice);
  assert.ok(otherDevice.socket.connected);
});

test("a new password ends the sockets of the other devices", async () => {
  const locum = await server.createLocum();
  const otherDevice = await connectSecondDevice(locum);
  await locum.api.put("/account/password", {
    currentPassword: locum.password,
    newPassword: "another-long-night-2027",
  });
  assert.ok(await otherDevice.waitForDisconnect());
});

test("deleting the account ends its socket", async () => {
  const locum = await server.createLocum();
  const live = await connectUser(locum);
  await locum.api.delete("/account", { password: locum.password });
  assert.ok(await live.waitForDisconnect());
});

test("a socket ends when its token expires", async () => {
  const locum = await server.createLocum();
  const expiresAt = new Date(server.clock.now().getTime() + 1000);
  await server.db.execute("UPDATE access_tokens SET expires_at = $2 WHERE user_id = $1", [
    locum.id,
    expiresAt,
  ]);
  const live = await connectUser(locum);

  await live.waitForDisconnect();

  assert.ok(server.clock.now() >= expiresAt);
});
