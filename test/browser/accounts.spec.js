import { readFile } from "node:fs/promises";
import { bookLocum, publishVacancy, respondToVacancy } from "../support/fixtures.js";
import { MARKUP_TEXT } from "../support/markup-text.js";
import { getSignInStatus, NEW_PASSWORD } from "../support/page-client.js";
import { expect, expectAccessible, getVisibleText, goOffline, test } from "./support/fixtures.js";

const BOTH_ROLES = { roles: ["locum", "client"] };

const getButton = (page, name) => page.getByRole("button", { name, exact: true });
const getField = (page, name) => page.getByRole("textbox", { name, exact: true });

test("a BIG number is refused with 10 digits and accepted with its prefix and dots", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createLocum(), "profile");
  await getButton(page, "Edit profile").click();
  await getField(page, "BIG number").fill("0000000101");
  await getButton(page, "Save").click();
  await expect(page.getByText("A BIG number has 11 digits.")).toBeVisible();

  await getField(page, "BIG number").fill("BIG 000.000.001-01");
  await getButton(page, "Save").click();
  await expect(page.getByText("Utrecht · BIG 00000000101")).toBeVisible();
});

test("a locum adds the client role, and the role switch survives a restart", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createLocum(), "profile");
  await getButton(page, "Edit profile").click();
  await page.getByRole("checkbox", { name: "Client" }).click();
  await getField(page, "Practice name").fill("Praktijk Visser");
  await getButton(page, "Save").click();
  await page.getByRole("radio", { name: "Client" }).click();
  await expect(page.getByRole("tab")).toHaveText(["Postings", "Messages", "Profile"]);

  await page.goto("./");
  await expect(page.getByRole("heading", { name: "My postings" })).toBeVisible();
});

test("a role that is in use cannot be dropped, and the form says why", async ({
  server,
  openApp,
}) => {
  const user = await server.createLocum(BOTH_ROLES);
  await publishVacancy(user);
  const page = await openApp(user, "profile/edit");
  await page.getByRole("checkbox", { name: "Client" }).click();
  await getButton(page, "Save").click();
  await expect(page.getByText("You have open postings or coming bookings.")).toBeVisible();
});

test("dropping the active role shows the other role's tabs", async ({ server, openApp }) => {
  const page = await openApp(await server.createLocum(BOTH_ROLES), "feed");
  await page.getByRole("tab", { name: "Profile" }).click();
  await getButton(page, "Edit profile").click();
  await getField(page, "BIG number").fill("123");
  await page.getByRole("checkbox", { name: "Locum" }).click();
  await getButton(page, "Save").click();
  await expect(page.getByRole("tab")).toHaveText(["Postings", "Messages", "Profile"]);
});

test("saving the profile offline shows an error and keeps what was typed", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createLocum(), "profile/edit");
  await getField(page, "Phone number").fill("06 12345678");
  await goOffline(page);
  await getButton(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Check your connection");
  await expect(getField(page, "Phone number")).toHaveValue("06 12345678");
});

test("the language changes in the app and on the account", async ({ server, openApp }) => {
  const user = await server.createLocum();
  const page = await openApp(user, "settings/language");
  await page.getByRole("radio", { name: "Nederlands" }).click();
  await expect(page.getByRole("heading", { name: "Taal" })).toBeVisible();
  expect((await user.api.get("/account")).language).toBe("nl");
});

test("a password change can be retried after a wrong current password", async ({
  server,
  openApp,
}) => {
  const user = await server.createLocum();
  const page = await openApp(user, "settings/password");
  await getField(page, "Current password").fill("not-the-password");
  await getField(page, "New password").fill(NEW_PASSWORD);
  await page.keyboard.press("Enter");
  await expect(page.getByText("This is not your password.")).toBeVisible();

  await getField(page, "Current password").fill(user.password);
  await getButton(page, "Save").click();
  await expect(page.getByText("Password changed")).toBeVisible();
  expect(await getSignInStatus(server, { ...user, password: NEW_PASSWORD })).toBe(200);
});

test("Download my data saves a JSON file", async ({ server, openApp }) => {
  const user = await server.createLocum();
  const page = await openApp(user, "settings/privacy");
  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: "Download my data" }).click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe("aflos-my-data-2027-01-08.json");
  expect(JSON.parse(await readFile(await download.path())).account.email).toBe(user.email);
});

test("a booked locum sees the booking, deletes the account and becomes Deleted user", async ({
  server,
  openApp,
}) => {
  const [client, locum] = [await server.createClient(), await server.createLocum()];
  const vacancy = await publishVacancy(client);
  await bookLocum({ client, locum, vacancy });
  const { id } = await locum.api.post("/conversations", { vacancyId: vacancy.id });
  await locum.api.post(`/conversations/${id}/messages`, { body: "Is there parking?" });

  const locumPage = await openApp(locum, "settings/delete-account");
  await expect(locumPage.getByText("1 booked shift will be cancelled")).toBeVisible();
  await expect(getVisibleText(locumPage, "Tue 12 Jan, 23:00 – Wed 08:00")).toBeVisible();
  await expectAccessible(locumPage);
  await getField(locumPage, "Password").fill(locum.password);
  await getButton(locumPage, "Delete my account").click();
  await getButton(locumPage, "Delete").click();
  await expect(locumPage.getByText("Your account has been deleted")).toBeVisible();

  const clientPage = await openApp(client, "messages");
  await clientPage.getByRole("button", { name: "Deleted user" }).click();
  await expect(clientPage.getByRole("heading", { name: "Deleted user" })).toBeVisible();
  await expect(getVisibleText(clientPage, "Is there parking?")).toBeVisible();
});

test("markup in a name, an explanation and a message shows as typed", async ({
  server,
  openApp,
}) => {
  const client = await server.createClient({ practiceName: `Practice ${MARKUP_TEXT}` });
  const locum = await server.createLocum({ displayName: `Name ${MARKUP_TEXT}` });
  const vacancy = await publishVacancy(client, { explanation: `Explanation ${MARKUP_TEXT}` });
  const { message } = await respondToVacancy(locum, vacancy, { message: `Message ${MARKUP_TEXT}` });
  const conversation = await locum.api.post("/conversations", { vacancyId: vacancy.id });

  const page = await openApp(locum);
  for (const [link, expectedTexts] of [
    ["profile", [locum.displayName]],
    [`vacancies/${vacancy.id}`, [client.practiceName, vacancy.explanation]],
    [`conversations/${conversation.id}`, [message]],
  ]) {
    await page.goto(link);
    for (const text of expectedTexts)
      await expect(getVisibleText(page, text).first()).toBeVisible();
    await expect(page.locator("u")).toHaveCount(0);
  }
});
