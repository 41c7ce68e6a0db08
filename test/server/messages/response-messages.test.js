import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createConversation } from "../../support/conversations.js";
import { respondToVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";

const server = await startTestServer();
after(() => server.stop());

async function countUnreadAfterMove(client, response, status) {
  await client.api.patch(`/responses/${response.id}`, { status });
  return (await client.api.get("/badges")).unreadMessages;
}

for (const status of ["viewed", "accepted", "declined"]) {
  test(`the message of a response that the client ${status} is not unread`, async () => {
    const { client, locum, vacancy } = await createConversation(server);
    const response = await respondToVacancy(locum, vacancy, { message: "I am available." });

    assert.equal(await countUnreadAfterMove(client, response, status), 0);
  });
}

test("viewing a response leaves a later message unread", async () => {
  const { client, locum, vacancy, sendMessage } = await createConversation(server);
  const response = await respondToVacancy(locum, vacancy, { message: "I am available." });
  await sendMessage(locum, "Is parking free?");

  assert.equal(await countUnreadAfterMove(client, response, "viewed"), 1);
});

test("viewing a response without a message leaves the next message unread", async () => {
  const { client, locum, vacancy, sendMessage } = await createConversation(server);
  const response = await respondToVacancy(locum, vacancy);
  await sendMessage(locum, "Is parking free?");

  assert.equal(await countUnreadAfterMove(client, response, "viewed"), 1);
});

test("viewing a response does not move the read position past an earlier unread message", async () => {
  const { client, locum, vacancy, sendMessage } = await createConversation(server);
  await sendMessage(locum, "Is parking free?");
  const response = await respondToVacancy(locum, vacancy, { message: "I am available." });

  assert.equal(await countUnreadAfterMove(client, response, "viewed"), 2);
});
