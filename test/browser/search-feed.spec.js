import { bookLocum, publishVacancy, respondToVacancy } from "../support/fixtures.js";
import {
  expect,
  expectAccessible,
  submitSignIn,
  test,
  waitUntilCached,
} from "./support/fixtures.js";
import { holdRequests } from "./support/hold-requests.js";
import {
  getCardByRate,
  getCards,
  getTopOffset,
  insertNumberedVacancies,
  listCardRates,
  scrollToLastCard,
} from "./support/vacancy-cards.js";

const isFeedCall = (url) => url.pathname === "/vacancies";

test("acceptance check 1: a new user with an empty database has no matching vacancies", async ({
  server,
  openApp,
}) => {
  const page = await openApp(null, "sign-in");
  await submitSignIn(page, await server.createUser({ roles: ["locum"] }));

  await expect(page.getByText("No matching vacancies")).toBeVisible();
  await expect(page.getByRole("button", { name: "Edit wishes" })).toBeVisible();
});

test("a shift at 20 km is absent from the Feed until the wishes allow it", async ({
  server,
  openApp,
}) => {
  const locum = await server.createLocum();
  await locum.api.put("/preferences", { types: ["night"], maxDistanceKm: 10 });
  await publishVacancy(await server.createClient());
  const page = await openApp(locum, "feed");
  await expect(page.getByText("No matching vacancies")).toBeVisible();
  await expect(page.getByRole("button", { name: "1 within 20 km" })).toBeVisible();

  await page.getByRole("button", { name: "Edit wishes" }).click();
  await page.getByRole("textbox", { name: "Maximum distance" }).fill("20");
  await expect(page.getByText("1 vacancy matches right now")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Save wishes" }).click();

  await expect(getCards(page)).toHaveCount(1);
  await expect(page.getByRole("button", { name: "Within 20 km" })).toBeVisible();
});

test("a card shows the shift in Dutch time, its pay, distance and response", async ({
  server,
  openApp,
}) => {
  const locum = await server.createLocum();
  await respondToVacancy(
    locum,
    await publishVacancy(await server.createClient(), { positions: 2 }),
  );
  const page = await openApp(locum, "feed");

  await expect(getCards(page)).toHaveAccessibleName(
    "Night shift Huisartsenpost De Linde €135/hour 9 h · €1,215 " +
      "Tue 12 Jan, 23:00 – Wed 08:00 Amersfoort · 20 km 2 left Responded",
  );
});

test("without a home there is no distance, and a banner leads to Home location", async ({
  server,
  openApp,
}) => {
  await publishVacancy(await server.createClient());
  const page = await openApp(await server.createUser({ roles: ["locum"] }), "feed");
  await expect(getCards(page)).toContainText("Amersfoort");
  await expect(getCards(page)).not.toContainText("km");

  await page.getByRole("button", { name: "Set your home location" }).click();
  await expect(page).toHaveURL(/settings\/home$/);
});

test("a restart shows the cached feed first, then the fresh one with New on what was added", async ({
  server,
  openApp,
}) => {
  const client = await server.createClient();
  await publishVacancy(client, { ratePerHour: 110 });
  const page = await openApp(await server.createLocum(), "feed");
  await waitUntilCached(page, "Amersfoort");
  await page.goto("about:blank");
  await publishVacancy(client, { ratePerHour: 120 });

  const releaseFeedCalls = await holdRequests(page, isFeedCall);
  await page.goto("feed");
  await expect.poll(() => listCardRates(page)).toEqual([110]);
  releaseFeedCalls();

  await expect.poll(() => listCardRates(page)).toEqual([120, 110]);
  await expect(getCardByRate(page, 120)).toContainText("New");
  await expect(getCardByRate(page, 110)).not.toContainText("New");
});

test("a list being read stays in place while vacancies come and go", async ({
  server,
  openApp,
}) => {
  const client = await server.createClient();
  const vacancyIds = await insertNumberedVacancies(server, client, 25);
  const page = await openApp(await server.createLocum(), "feed");
  await expect(page.getByText("25 matching")).toBeVisible();
  await scrollToLastCard(page, getCardByRate(page, 101));
  const topOffset = await getTopOffset(getCardByRate(page, 103));

  await client.api.patch(`/vacancies/${vacancyIds[1]}`, { status: "closed" });
  await publishVacancy(client, { ratePerHour: 200 });

  await expect(getCardByRate(page, 102)).toContainText("Unavailable");
  expect(await getTopOffset(getCardByRate(page, 103))).toBe(topOffset);
  await page.getByRole("button", { name: "1 new vacancy" }).click();
  await expect(getCardByRate(page, 200)).toBeInViewport({ ratio: 1 });
});

test("a focused card keeps the focus when the wishes arrive later", async ({ server, openApp }) => {
  await publishVacancy(await server.createClient());
  const page = await openApp(null, "sign-in");
  const releaseWishes = await holdRequests(page, (url) => url.pathname === "/preferences");
  await submitSignIn(page, await server.createLocum());
  await expect(getCards(page)).toBeVisible();
  await getCards(page).focus();

  releaseWishes();

  await expect(page.getByRole("button", { name: /200\skm/ })).toBeVisible();
  await expect(getCards(page)).toBeFocused();
});

test("a failed load offers Retry instead of the empty state", async ({ server, openApp }) => {
  await publishVacancy(await server.createClient());
  const page = await openApp(await server.createLocum(), "search");
  await page.route(isFeedCall, (route) => route.fulfill({ status: 500, json: {} }));
  await page.getByRole("tab", { name: "Feed" }).click();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await expect(page.getByText("No matching vacancies")).toHaveCount(0);
});

for (const [role, name] of [
  ["button", "Refresh"],
  ["tab", "Feed"],
]) {
  test(`the ${name} ${role} removes a vacancy that was closed`, async ({ server, openApp }) => {
    const client = await server.createClient();
    const [closedId] = await insertNumberedVacancies(server, client, 2);
    const page = await openApp(await server.createLocum(), "feed");
    await expect(getCards(page)).toHaveCount(2);

    await client.api.patch(`/vacancies/${closedId}`, { status: "closed" });
    await page.getByRole(role, { name }).click();
    await expect.poll(() => listCardRates(page)).toEqual([102]);
  });
}

test("a card reads Unavailable after its vacancy turned out to be closed", async ({
  server,
  openApp,
}) => {
  const client = await server.createClient();
  const [closedId] = await insertNumberedVacancies(server, client, 8);
  const page = await openApp(await server.createLocum(), "feed");
  await scrollToLastCard(page, getCardByRate(page, 101));
  await client.api.patch(`/vacancies/${closedId}`, { status: "closed" });

  await getCardByRate(page, 101).click();
  await page.getByRole("button", { name: "Closed" }).waitFor();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(getCardByRate(page, 101)).toContainText("Unavailable");
});

test("being accepted flags the overlapping cards without a refresh", async ({
  server,
  openApp,
}) => {
  const [client, locum] = [await server.createClient(), await server.createLocum()];
  const [bookedId] = await insertNumberedVacancies(server, client, 2);
  const page = await openApp(locum, "feed");
  await expect(getCards(page)).toHaveCount(2);

  await bookLocum({ client, locum, vacancy: { id: bookedId } });

  await expect(getCardByRate(page, 102)).toContainText("Overlaps an accepted shift");
});
