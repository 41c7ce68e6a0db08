import { MINUTE_MS } from "@aflos/rules/limits";
import { createConversation } from "../support/conversations.js";
import { publishVacancy, respondToVacancy } from "../support/fixtures.js";
import { expect, getVisibleText, goOffline, goOnline, test } from "./support/fixtures.js";
import { getButton, getComposer, getThreadText, typeAndSend } from "./support/thread.js";

const getMessagesTab = (page) => page.getByRole("tab", { name: /^Messages/ });
const getInboxRow = (page, name) => page.getByRole("button", { name: new RegExp(`^${name} `) });

function setPageVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
  }, state);
}

test("two windows hold a conversation through a dropped connection", async ({
  server,
  openApp,
}) => {
  const [client, locum] = [await server.createClient(), await server.createLocum()];
  const vacancy = await publishVacancy(client);
  const clientPage = await openApp(client, "messages");
  const locumPage = await openApp(locum, `vacancies/${vacancy.id}`);
  await locumPage.clock.setSystemTime(server.clock.now().getTime() - 10 * MINUTE_MS);

  await getButton(locumPage, "Message client").click();
  await expect(getVisibleText(locumPage, "Leave patient details out")).toBeVisible();
  await typeAndSend(locumPage, "Is there a driver?");
  await expect(getThreadText(locumPage, "Sent")).toBeVisible();
  await expect(getMessagesTab(clientPage)).toHaveAccessibleName("Messages, 1 unread");
  await getInboxRow(clientPage, locum.displayName).click();
  await expect(getThreadText(locumPage, "Read")).toBeVisible();

  await goOffline(locumPage);
  await typeAndSend(clientPage, "Yes, <b>all</b> night.");
  await typeAndSend(clientPage, "Can you come?");
  await expect(getThreadText(clientPage, "Sent")).toBeVisible();
  await typeAndSend(locumPage, "I can take it.");
  await expect(locumPage.getByRole("alert")).toContainText("can't be reached");
  await goOnline(locumPage);
  await expect(getThreadText(clientPage, "Read")).toBeVisible();
  await getButton(locumPage, "Try again").click();

  for (const page of [clientPage, locumPage]) {
    await expect(page.getByRole("log").getByRole("group")).toHaveCount(4);
    const texts = [
      "Is there a driver?",
      "Yes, <b>all</b> night.",
      "Can you come?",
      "I can take it.",
    ];
    const boxes = await Promise.all(texts.map((text) => getThreadText(page, text).boundingBox()));
    expect(boxes).toEqual(boxes.toSorted((first, second) => first.y - second.y));
  }
});

test("a retry after a lost answer stores one message", async ({ server, openApp }) => {
  const { locum, path, listMessages } = await createConversation(server);
  const page = await openApp(locum, `.${path}`);
  await expect(getVisibleText(page, "Start the conversation")).toBeVisible();
  await goOffline(page);
  let attemptCount = 0;
  await page.route(`**${path}/messages`, async (route) => {
    const response = await route.fetch();
    attemptCount += 1;
    await (attemptCount === 1 ? route.abort() : route.fulfill({ response }));
  });

  await typeAndSend(page, "Only once");
  await getButton(page, "Edit").click();
  await expect(getComposer(page)).toHaveValue("Only once");
  await getComposer(page).press("Enter");

  await expect(getThreadText(page, "Sent")).toBeVisible();
  expect(attemptCount).toBe(2);
  expect(await listMessages(locum)).toHaveLength(1);
});

test("after reading three messages and replying, a restart shows none unread", async ({
  server,
  openApp,
}) => {
  const { client, locum, path, sendMessage } = await createConversation(server);
  for (const body of ["One", "Two", "Three"]) await sendMessage(locum, body);
  const page = await openApp(client, `.${path}`);
  await expect(getThreadText(page, "3 unread messages")).toBeVisible();
  await typeAndSend(page, "Got them");
  await expect(getThreadText(page, "Sent")).toBeVisible();

  await page.goto("messages");

  await expect(getInboxRow(page, locum.displayName)).toContainText("You: Got them");
  await expect(getMessagesTab(page)).toHaveAccessibleName("Messages");
  expect(await client.api.get("/badges")).toMatchObject({ unreadMessages: 0 });
});

test("a thread that was left keeps its draft and counts new messages", async ({
  server,
  openApp,
}) => {
  const { client, locum, path, sendMessage } = await createConversation(server);
  const other = await createConversation(server, {
    client,
    locum: await server.createLocum({ displayName: "Joost Bakker" }),
  });
  await other.sendMessage(other.locum, "Still open?");
  await sendMessage(locum, "Hello");
  const page = await openApp(client, "messages");
  await getInboxRow(page, locum.displayName).click();
  await expect.poll(() => client.api.get(path)).toMatchObject({ unreadCount: 0 });
  await getComposer(page).fill("Half a thought");
  await getButton(page, "Back").click();
  await expect(getInboxRow(page, locum.displayName)).toContainText("Draft: Half a thought");
  await page.getByRole("tab", { name: "Profile" }).click();

  await sendMessage(locum, "Are you there?");

  await expect(getMessagesTab(page)).toHaveAccessibleName("Messages, 2 unread");
  await page.goto("messages");
  await expect(getInboxRow(page, locum.displayName)).toHaveAccessibleName(/1 unread message$/);
  await getInboxRow(page, locum.displayName).click();
  await expect(getComposer(page)).toHaveValue("Half a thought");
});

test("a message is read only once the app is back in the foreground", async ({
  server,
  openApp,
}) => {
  const { client, locum, path, sendMessage } = await createConversation(server);
  const getUnreadCount = async () => (await client.api.get(path)).unreadCount;
  await sendMessage(locum, "Before");
  const page = await openApp(client, `.${path}`);
  await expect.poll(getUnreadCount).toBe(0);

  await setPageVisibility(page, "hidden");
  await sendMessage(locum, "While away");
  await page.clock.runFor(5000);
  expect(await getUnreadCount()).toBe(1);
  await setPageVisibility(page, "visible");

  await expect(getThreadText(page, "While away")).toBeVisible();
  await expect.poll(getUnreadCount).toBe(0);
});

test("a client accepts from the thread, and the locum's list follows live", async ({
  server,
  openApp,
}) => {
  const { client, locum, vacancy, path } = await createConversation(server);
  await respondToVacancy(locum, vacancy, { message: "Call me on 06-12345678." });
  const locumPage = await openApp(locum, "responses");
  await expect(getVisibleText(locumPage, "Sent", { exact: true })).toBeVisible();
  const page = await openApp(client, `.${path}`);
  await expect(page.getByRole("link", { name: "06-12345678" })).toHaveAttribute(
    "href",
    "tel:0612345678",
  );
  await expect(getVisibleText(locumPage, "Viewed", { exact: true })).toBeVisible();

  await getButton(page, "Accept").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Accept/ })
    .click();

  await expect(page.getByRole("log")).toContainText("You accepted the response");
  await expect(getVisibleText(locumPage, "Viewed", { exact: true })).toBeHidden();
  await expect(getButton(page, "Decline")).toBeHidden();
});

test("a user reports and blocks from the thread, and unblocks from settings", async ({
  server,
  openApp,
}) => {
  const { client, locum, path, sendMessage } = await createConversation(server);
  await sendMessage(locum, "Join our agency");
  const page = await openApp(client, `.${path}`);

  await getButton(page, "Conversation options").click();
  await getButton(page, "Report conversation").click();
  await getButton(page, "Send report").click();
  await expect(page.getByText("Choose a reason.")).toBeVisible();
  await page.getByRole("radio", { name: "Spam or an agency" }).click();
  await getButton(page, "Send report").click();
  await page.getByText("Your report has been sent").click();

  await getButton(page, "Conversation options").click();
  await getButton(page, "Block").click();
  await getButton(page.getByRole("dialog"), "Block").click();
  await expect(getComposer(page)).toBeHidden();

  await page.goto("settings/blocked");
  await getButton(page, `Unblock ${locum.displayName}`).click();
  await expect(page.getByText("Nobody is blocked")).toBeVisible();
});

test("an idle window returns to sign-in when its token is revoked", async ({ server, openApp }) => {
  const locum = await server.createLocum();
  const page = await openApp(locum, "messages");
  await expect(page.getByText("No messages yet")).toBeVisible();

  await locum.api.post("/auth/sign-out");

  await expect(page.getByRole("textbox", { name: "Password" })).toBeVisible();
});
