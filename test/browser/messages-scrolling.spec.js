import { createConversation } from "../support/conversations.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getComposer, getThreadText, typeAndSend } from "./support/thread.js";

const MESSAGE_COUNT = 110;

const getBody = (seq) => `Message ${seq}${" with a second line of text".repeat(seq % 3)}`;
const getMessage = (page, seq) => getThreadText(page, getBody(seq));

async function createLongThread(server, readSeq) {
  const thread = await createConversation(server);
  for (let seq = 1; seq <= MESSAGE_COUNT; seq += 1)
    await thread.sendMessage(thread.locum, getBody(seq));
  await thread.markRead(thread.client, readSeq);
  return { ...thread, getConversation: () => thread.client.api.get(thread.path) };
}

test("older messages load upward without a jump", async ({ server, openApp }) => {
  const { client, path } = await createLongThread(server, MESSAGE_COUNT);
  const page = await openApp(client, `.${path}`);
  await expect(getMessage(page, MESSAGE_COUNT)).toBeInViewport({ ratio: 1 });
  // FlashList repeats its initial scroll until one of its timers has fired.
  await page.clock.runFor(1000);
  const olderPageRequest = new Promise((resolve) => page.route(/after=10&/, resolve));
  const oldestLoadedMessage = getMessage(page, 61);

  await expect(async () => {
    await page.getByRole("log").evaluate((list) => (list.scrollTop = 0));
    await expect(oldestLoadedMessage).toBeInViewport({ timeout: 1000 });
  }).toPass();
  const route = await olderPageRequest;
  const { y: expectedTop } = await oldestLoadedMessage.boundingBox();
  await route.continue();

  await expect(getMessage(page, 60)).toBeAttached();
  await expect
    .poll(async () => (await oldestLoadedMessage.boundingBox()).y)
    .toBeCloseTo(expectedTop, -1);
});

test("a thread opens at the first unread message and marks only what was shown", async ({
  server,
  openApp,
}) => {
  const { client, locum, path, sendMessage, getConversation } = await createLongThread(server, 30);
  const page = await openApp(client, `.${path}`);

  await expect(getThreadText(page, "80 unread messages")).toBeInViewport();
  await expect.poll(async () => (await getConversation()).readSeq).toBeGreaterThan(31);
  await sendMessage(locum, "The newest");
  await expect(getMessage(page, 31)).toBeInViewport();
  expect((await getConversation()).readSeq).toBeLessThan(50);

  await getButton(page, "Go to the latest message").click();
  await expect(getThreadText(page, "The newest")).toBeInViewport({ ratio: 1 });
  await expect.poll(async () => (await getConversation()).unreadCount).toBe(0);
});

test("the last message stays in view as messages arrive and the composer grows", async ({
  server,
  openApp,
}) => {
  const { client, locum, path, sendMessage } = await createLongThread(server, MESSAGE_COUNT);
  const page = await openApp(client, `.${path}`);
  await typeAndSend(page, "Mine");
  await expect(getThreadText(page, "Sent")).toBeInViewport({ ratio: 1 });
  await sendMessage(locum, "Theirs");
  await expect(getThreadText(page, "Theirs")).toBeInViewport({ ratio: 1 });

  await getComposer(page).fill("🌙".repeat(2001));

  await expect(page.getByText("2,001 / 2,000")).toBeVisible();
  await expect(getButton(page, "Send")).toBeDisabled();
  await expect(getThreadText(page, "Theirs")).toBeInViewport({ ratio: 1 });
});
