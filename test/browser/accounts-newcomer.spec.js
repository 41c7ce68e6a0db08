import { createTemporaryDatabase } from "../../dev/databases.js";
import { startMailInbox } from "../../dev/mail-inbox.js";
import { systemClock } from "../../server/src/services.js";
import { NEW_PASSWORD, readMailedCode } from "../support/page-client.js";
import { startServerProcess } from "../support/server-process.js";
import { expect, expectAccessible, submitSignIn, test } from "./support/fixtures.js";

const email = "noor@example.test";
const FIRST_PASSWORD = "green bicycle morning";

// The production entry point in a process of its own, without stand-ins.
test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the object pattern.
  server: async ({}, provide) => {
    const [database, inbox] = [await createTemporaryDatabase(), await startMailInbox()];
    const { url, stop } = await startServerProcess({
      DATABASE_URL: database.url,
      SMTP_URL: inbox.url,
    });
    await provide({ url, inbox, clock: systemClock });
    await stop();
    await Promise.all([inbox.stop(), database.drop()]);
  },
});

/** In a browser, expo-web-browser opens the web platform in a new window. */
async function openWebPlatform(control) {
  const [popup] = await Promise.all([control.page().waitForEvent("popup"), control.click()]);
  await control.page().close();
  return popup;
}

async function enterMailedCode(page, inbox) {
  await expect(page.getByRole("heading", { name: "Check your e-mail" })).toBeVisible();
  await page.getByLabel("Code").fill(readMailedCode(inbox, email));
  await expectAccessible(page);
}

test("a newcomer creates an account, signs in, resets the password and deletes the account", async ({
  server,
  openApp,
}) => {
  let page = await openApp(null, "welcome");

  await test.step("create and confirm the account", async () => {
    page = await openWebPlatform(page.getByRole("button", { name: "Create an account" }));
    await page.getByLabel("Name", { exact: true }).fill("Noor de Wit");
    await page.getByLabel("E-mail address").fill(email);
    await page.getByLabel("Password", { exact: true }).fill(FIRST_PASSWORD);
    await expectAccessible(page);
    await page.getByRole("button", { name: "Create account" }).click();
    await enterMailedCode(page, server.inbox);
    await page.keyboard.press("Enter");
    await expect(page.getByRole("heading", { name: "Welcome, Noor de Wit" })).toBeVisible();
  });

  await test.step("sign in", async () => {
    await page.getByRole("link", { name: "Sign in" }).click();
    await submitSignIn(page, { email, password: FIRST_PASSWORD });
    await expect(page.getByText("No matching vacancies")).toBeVisible();
  });

  await test.step("sign out and reset the password", async () => {
    await page.getByRole("tab", { name: "Profile" }).click();
    await page.getByRole("button", { name: "Sign out" }).click();
    await page.getByRole("button", { name: "Sign in with e-mail" }).click();
    page = await openWebPlatform(page.getByText("Forgot your password?"));
    await expect(page.getByRole("heading", { name: "Reset your password" })).toBeVisible();
    await page.getByLabel("E-mail address").fill(email);
    await page.getByRole("button", { name: "Send code" }).click();
    await enterMailedCode(page, server.inbox);
    await page.getByLabel("New password").fill(NEW_PASSWORD);
    await page.getByRole("button", { name: "Save new password" }).click();
    await page.getByRole("link", { name: "Sign in" }).click();
    await submitSignIn(page, { email, password: NEW_PASSWORD });
  });

  await test.step("delete the account", async () => {
    await page.getByRole("tab", { name: "Profile" }).click();
    await page.getByRole("button", { name: "Password and privacy" }).click();
    await page.getByRole("button", { name: "Delete account" }).click();
    await page.getByRole("textbox", { name: "Password" }).fill(NEW_PASSWORD);
    await page.getByRole("button", { name: "Delete my account" }).click();
    await page.getByRole("button", { name: "Delete", exact: true }).click();
    await expect(page.getByText("Your account has been deleted")).toBeVisible();

    await page.getByRole("button", { name: "Sign in with e-mail" }).click();
    await submitSignIn(page, { email, password: NEW_PASSWORD });
    await expect(page.getByText("The e-mail address or password is not right.")).toBeVisible();
  });
});
