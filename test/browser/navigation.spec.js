import { publishVacancy, respondToVacancy } from "../support/fixtures.js";
import { expect, getVisibleText, submitSignIn, test } from "./support/fixtures.js";

test("a link opened while signed out continues after sign-in, and Back leads to the Feed", async ({
  server,
  openApp,
}) => {
  const vacancy = await publishVacancy(await server.createClient());
  const page = await openApp(null, `vacancies/${vacancy.id}`);

  await page.getByRole("button", { name: "Sign in with e-mail" }).click();
  await submitSignIn(page, await server.createLocum());
  await expect(getVisibleText(page, vacancy.explanation)).toBeVisible();
  await expect(page).toHaveURL(`vacancies/${vacancy.id}`);

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("tab", { name: "Feed", selected: true })).toBeVisible();
  await expect(page).toHaveURL("feed");
});

test("a 401 leads to Sign-in and afterwards back to where the user was", async ({
  server,
  openApp,
}) => {
  const vacancy = await publishVacancy(await server.createClient());
  const locum = await server.createLocum();
  const page = await openApp(locum, "feed");
  await page.getByRole("button", { name: /^Night shift/ }).click();
  await getVisibleText(page, vacancy.explanation).waitFor();

  await locum.api.post("/auth/sign-out");
  await expect(page.getByText("You were signed out")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "E-mail address" })).toHaveValue(locum.email);
  await submitSignIn(page, locum);

  await expect(getVisibleText(page, vacancy.explanation)).toBeVisible();
});

test("a link to a posting switches an account with both roles to the client's tabs", async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ roles: ["locum", "client"] });
  const vacancy = await publishVacancy(user);
  const page = await openApp(user, `postings/${vacancy.id}`);

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("tab")).toHaveText(["Postings", "Messages", "Profile"]);
  await expect(page).toHaveURL("postings");
});

test("the Tab key visits a long list's recycled rows in order", async ({ server, openApp }) => {
  const client = await server.createClient();
  const rates = Array.from({ length: 20 }, (_, index) => 101 + index);
  for (const ratePerHour of rates) await publishVacancy(client, { ratePerHour });
  const page = await openApp(await server.createLocum(), "feed");
  const getCard = (rate) => page.getByRole("button", { name: new RegExp(`€${rate}`) });

  const [newestRate, ...olderRates] = rates.toReversed();
  await getCard(newestRate).focus();
  for (const rate of olderRates) {
    await getCard(rate).waitFor();
    await page.keyboard.press("Tab");
    await expect(getCard(rate)).toBeFocused();
  }
});

test("a date is typed by keyboard and then shown in the app's format", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createLocum(), "search");
  await page.getByLabel("Date from", { exact: true }).pressSequentially("02022027");
  await page.getByRole("heading", { name: "Search" }).click();
  await expect(page.getByText("Tue 2 Feb")).toBeVisible();
});

test("the browser's Back asks before it discards a form", async ({ server, openApp }) => {
  const page = await openApp(await server.createClient(), "postings");
  await page.getByRole("button", { name: "Post a shift" }).first().click();
  const explanation = page.getByRole("textbox", { name: "Explanation" });
  await explanation.fill("Free parking");

  await page.goBack();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await expect(explanation).toHaveValue("Free parking");
  await expect(page).toHaveURL("postings/new");

  await page.goBack();
  await page.getByRole("button", { name: "Discard" }).click();
  await expect(page).toHaveURL("postings");
});

test("a malformed link opens the first tab", async ({ server, openApp }) => {
  const page = await openApp(await server.createLocum(), "vacancies/not-an-id");
  await expect(page).toHaveURL("feed");
});

test("the tab bar precedes its screen in the tab order", async ({ server, openApp }) => {
  const page = await openApp(await server.createLocum(), "feed");
  await page.getByRole("button", { name: "Within 200 km" }).waitFor();
  await page.getByRole("tab", { name: "Profile" }).press("Tab");
  await expect(page.getByRole("button", { name: "Refresh" })).toBeFocused();
});

test("Back returns the keyboard focus to the card that was opened", async ({ server, openApp }) => {
  await publishVacancy(await server.createClient());
  const page = await openApp(await server.createLocum(), "feed");
  const card = page.getByRole("button", { name: /^Night shift/ });

  await card.press("Enter");
  await page.getByRole("button", { name: "Back" }).press("Enter");

  await expect(card).toBeFocused();
});

test("an account with both roles sees its new responses while on the locum's tabs", async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ roles: ["locum", "client"] });
  await respondToVacancy(await server.createLocum(), await publishVacancy(user));
  const page = await openApp(user, "feed");

  await page.getByRole("tab", { name: "Profile, 1 new" }).click();
  await page.getByRole("radio", { name: "Client 1" }).click();

  await expect(page.getByRole("tab", { name: "Postings, 1 new" })).toBeVisible();
});

test("the browser tab's title follows the open screen", async ({ server, openApp }) => {
  const page = await openApp(await server.createLocum(), "settings/language");
  await expect(page).toHaveTitle("Language · Aflos");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page).toHaveTitle("Feed · Aflos");
});
