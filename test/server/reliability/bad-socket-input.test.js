import assert from "node:assert/strict";
import { after, test } from "node:test";
import { LIVE_AUTH_ERROR, LIVE_EVENTS } from "@aflos/rules/live-events";
import fc from "fast-check";
import { connectLiveSocket } from "../../support/live-socket.js";
import { startTestServer } from "../../support/test-server.js";
import { getDataFingerprint } from "./data-fingerprint.js";
import { createScenario } from "./scenario.js";

const server = await startTestServer();
after(() => server.stop());
const { users, conversation } = await createScenario(server);
await server.waitForDeliveries();

const ARBITRARY_VALUES = [
  ...fc.sample(fc.jsonValue({ maxDepth: 1 }), { seed: 2027, numRuns: 20 }),
  "\0",
  "\ud83d",
];

test("a handshake with anything but a valid token is refused", async () => {
  for (const token of ARBITRARY_VALUES) {
    await assert.rejects(connectLiveSocket(server.url, token), { message: LIVE_AUTH_ERROR });
  }
});

async function sendEveryEventThenOversizeFrame(user) {
  const { socket, waitForDisconnect } = await connectLiveSocket(server.url, user.token);
  for (const event of [...Object.values(LIVE_EVENTS), "commands", "error"]) {
    for (const payload of ARBITRARY_VALUES) socket.emit(event, payload);
  }
  // Frames are handled in order, so the disconnect shows that the others have been handled.
  socket.emit("oversize", "x".repeat(10_000));
  await waitForDisconnect();
}

test("events that a client sends store nothing", async () => {
  const fingerprint = await getDataFingerprint(server.db);
  await sendEveryEventThenOversizeFrame(users.locum);
  assert.deepEqual(await getDataFingerprint(server.db), fingerprint);
});

test("events that a client sends reach nobody", async (t) => {
  const listener = await connectLiveSocket(server.url, users.client.token);
  t.after(() => listener.socket.close());

  await sendEveryEventThenOversizeFrame(users.locum);
  const message = await users.locum.api.post(`/conversations/${conversation.id}/messages`, {
    body: "Hello",
  });

  assert.deepEqual(await listener.waitForEvents(LIVE_EVENTS.messageCreated), [message]);
});
