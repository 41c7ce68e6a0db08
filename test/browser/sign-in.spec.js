import { expect, expectAccessible, goOffline, submitSignIn, test } from "./support/fixtures.js";

test("a locum signs in and lands on the Feed with the locum's tabs", async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  await page.getByRole("button", { name: "Sign in with e-mail" }).click();
  await submitSignIn(page, await server.createLocum());

  await expect(page).toHaveURL(/\/app\/feed$/);
  await expect(page.getByRole("tab")).toHaveText([
    "Feed",
    "Search",
    "Responses",
    "Messages",
    "Profile",
  ]);
});

test("a client signs in by keyboard and lands on My postings", async ({ server, openApp }) => {
  const client = await server.createClient();
  const page = await openApp(null, "sign-in");
  await page
    .getByRole("textbox", { name: "E-mail address" })
    .fill(` ${client.email.toUpperCase()} `);
  await page.keyboard.press("Enter");
  await page.keyboard.type(client.password);
  await page.keyboard.press("Enter");

  await expect(page).toHaveURL(/\/app\/postings$/);
  await expect(page.getByRole("tab")).toHaveText(["Postings", "Messages", "Profile"]);
});

test("Enter in the e-mail field moves the focus before the next keystroke", async ({ openApp }) => {
  const page = await openApp(null, "sign-in");
  const emailField = page.getByRole("textbox", { name: "E-mail address" });

  const focusedLabel = await emailField.evaluate((input) => {
    input.dispatchEvent(new KeyboardEvent("keydown", { key: "Enter", bubbles: true }));
    return document.activeElement.ariaLabel;
  });

  expect(focusedLabel).toBe("Password");
});

test("a failed sign-in shows the server's message and can be retried", async ({
  server,
  openApp,
}) => {
  const locum = await server.createLocum();
  const wrongCredentials = { email: locum.email, password: "wrong-password" };
  const refusal = await server.anonymousApi.request("POST", "/auth/sign-in", wrongCredentials);
  const page = await openApp(null, "sign-in");

  await submitSignIn(page, wrongCredentials);
  await expect(page.getByRole("alert")).toContainText(refusal.body.message);
  await expectAccessible(page);

  await submitSignIn(page, locum);
  await expect(page).toHaveURL(/\/app\/feed$/);
});

test("signing in offline names the connection as the cause", async ({ server, openApp }) => {
  const page = await openApp(null, "sign-in");
  await page.getByRole("heading", { name: "Sign in" }).waitFor();
  await goOffline(page);
  await submitSignIn(page, await server.createLocum());
  await expect(page.getByRole("alert")).toContainText("Aflos can't be reached");
});

test("Retry repeats a failed sign-in", async ({ server, openApp }) => {
  const page = await openApp(null, "sign-in");
  await page.route("**/auth/sign-in", (route) => route.abort(), { times: 1 });
  await submitSignIn(page, await server.createLocum());
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page).toHaveURL("feed");
});

test("the language chosen on Welcome survives a restart", async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole("button", { name: "Nederlands" }).click();
  await page.reload();
  await expect(page.getByRole("button", { name: "Inloggen met e-mail" })).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "nl");
});
