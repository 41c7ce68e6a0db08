import { REQUEST_TIMEOUT_MS } from "@aflos/rules/limits";
import { publishVacancy, respondToVacancy } from "../support/fixtures.js";
import {
  expect,
  getVisibleText,
  goOffline,
  goOnline,
  submitSignIn,
  test,
  waitUntilCached,
} from "./support/fixtures.js";

function getOfflineBanner(page) {
  return page.getByRole("status").filter({ hasText: "Offline" });
}

function getNightShiftCard(page) {
  return page.getByRole("button", { name: /^Night shift/ });
}

async function signOut(page) {
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("button", { name: "Sign in with e-mail" }).click();
}

test("acceptance check 9: in airplane mode the cached feed shows and Respond gives an error toast", async ({
  server,
  openApp,
}) => {
  const vacancy = await publishVacancy(await server.createClient());
  const locum = await server.createLocum();
  const page = await openApp(locum, "feed");
  await waitUntilCached(page, vacancy.locationText);

  await goOffline(page);
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();
  await getNightShiftCard(page).click();
  await expect(getVisibleText(page, vacancy.explanation)).toBeVisible();
  await page.getByRole("button", { name: "Respond", exact: true }).click();
  await expect(page.getByRole("alert")).toContainText("Aflos can't be reached");

  await goOnline(page);
  await expect(getOfflineBanner(page)).toBeHidden();
  expect((await locum.api.get("/responses")).items).toEqual([]);
});

test("a list that was never loaded says so offline, and loads by itself afterwards", async ({
  server,
  openApp,
}) => {
  const locum = await server.createLocum();
  await respondToVacancy(locum, await publishVacancy(await server.createClient()));
  const page = await openApp(locum, "profile");
  await page.getByRole("button", { name: "Sign out" }).waitFor();

  await goOffline(page);
  await page.getByRole("tab", { name: "Responses" }).click();
  await expect(page.getByRole("heading", { name: "No connection" })).toBeVisible();

  await goOnline(page);
  await expect(getNightShiftCard(page)).toBeVisible();
});

test("a call of over 15 seconds gives a toast and keeps the list", async ({ server, openApp }) => {
  await publishVacancy(await server.createClient());
  const page = await openApp(await server.createLocum(), "feed");
  await getNightShiftCard(page).waitFor();

  await page.route("**/vacancies?*", () => {});
  await page.getByRole("button", { name: "Refresh" }).click();

  // XMLHttpRequest's timeout runs on real time, whatever the page's clock says.
  await expect(page.getByRole("alert")).toContainText("taking too long", {
    timeout: 2 * REQUEST_TIMEOUT_MS,
  });
  await expect(getNightShiftCard(page)).toBeVisible();
});

test("after A signs out with a slow request pending, B sees nothing of A, also offline", async ({
  server,
  openApp,
}) => {
  const locumA = await server.createLocum({ displayName: "Anouk Aalbers" });
  const locumB = await server.createLocum({ displayName: "Bram Bos" });
  const vacancy = await publishVacancy(await server.createClient());
  await respondToVacancy(locumA, vacancy, { message: "Regards, Anouk" });
  const page = await openApp(locumA, "feed");
  const heldRoutes = [];
  await page.route(
    (url) => url.pathname === "/responses",
    async (route) => heldRoutes.push({ route, response: await route.fetch() }),
    { times: 1 },
  );
  await page.getByRole("tab", { name: "Responses" }).click();
  await waitUntilCached(page, "Anouk");
  await expect.poll(() => heldRoutes.length).toBe(1);

  await signOut(page);
  await submitSignIn(page, locumB);
  await getNightShiftCard(page).waitFor();
  await heldRoutes[0].route.fulfill({ response: heldRoutes[0].response });
  await waitUntilCached(page, vacancy.locationText);
  await goOffline(page);
  await page.reload();

  await expect(getNightShiftCard(page)).not.toContainText("Responded");
  await page.getByRole("tab", { name: "Responses" }).click();
  await expect(page.getByRole("heading", { name: "No connection" })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Anouk");
});

test("signing out offline ends the token once the connection returns", async ({
  server,
  openApp,
}) => {
  const locum = await server.createLocum();
  const getAccountStatus = async () => (await locum.api.request("GET", "/account")).status;
  const page = await openApp(locum, "feed");
  await page.getByRole("tab", { name: "Profile" }).waitFor();

  await goOffline(page);
  await signOut(page);
  await page.reload();
  await getOfflineBanner(page).waitFor();
  expect(await getAccountStatus()).toBe(200);

  await goOnline(page);
  await expect.poll(getAccountStatus).toBe(401);
});

test("a rendering error shows Retry, which loads the screen afresh", async ({
  server,
  openApp,
  consoleErrors,
}) => {
  const locum = await server.createLocum();
  await respondToVacancy(locum, await publishVacancy(await server.createClient()));
  const brokenPage = await locum.api.get("/responses");
  brokenPage.items[0].vacancy.startAt = "not a date";
  const page = await openApp(locum, "feed");
  const isResponseList = (url) => url.pathname === "/responses";
  await page.route(isResponseList, (route) => route.fulfill({ json: brokenPage }));

  await page.getByRole("tab", { name: "Responses" }).click();
  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await page.unroute(isResponseList);
  await page.getByRole("button", { name: "Retry" }).click();

  await expect(getNightShiftCard(page)).toBeVisible();
  expect(consoleErrors.splice(0).join()).toContain("Invalid time value");
});
