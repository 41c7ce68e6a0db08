import { publishVacancy } from "../support/fixtures.js";
import { expect, test } from "./support/fixtures.js";
import { holdRequests } from "./support/hold-requests.js";
import {
  getCardByRate,
  getTopOffset,
  insertNumberedVacancies,
  listCardRates,
  scrollToLastCard,
} from "./support/vacancy-cards.js";

async function publishAll(server, postings) {
  const client = await server.createClient();
  for (const posting of postings) await publishVacancy(client, posting);
}

function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

function getRateInput(page) {
  return page.getByRole("textbox", { name: "Minimum rate" });
}

function expectRates(page, rates) {
  return expect.poll(() => listCardRates(page)).toEqual(rates);
}

test("acceptance check 11: a minimum rate of €120 lists only €120 and up", async ({
  server,
  openApp,
}) => {
  await publishAll(server, [{ ratePerHour: 119.99 }, { ratePerHour: 120 }, { ratePerHour: 150 }]);
  const page = await openApp(await server.createLocum(), "search");
  await getRateInput(page).fill("120");
  await getButton(page, "Show 2 vacancies").click();
  await expectRates(page, [120, 150]);
});

test("a late answer to an earlier search does not replace the current one", async ({
  server,
  openApp,
}) => {
  await publishAll(server, [{ ratePerHour: 90 }, { ratePerHour: 120 }]);
  const page = await openApp(await server.createLocum(), "search");
  const releaseEarlierSearch = await holdRequests(
    page,
    (url) => url.searchParams.get("minRate") === "12",
  );
  await getRateInput(page).fill("12");
  await page.getByRole("button", { name: /^Show/ }).click();
  await getButton(page, "Back").click();
  await getRateInput(page).fill("120");
  await getButton(page, "Show 1 vacancy").click();
  await expectRates(page, [120]);

  releaseEarlierSearch();
  await page.evaluate(() => fetch("/health?minRate=12"));
  await expectRates(page, [120]);
  await expect(page.getByRole("heading", { name: "1 vacancy" })).toBeVisible();
});

test("counts follow the sliders, and a chip's count ignores the type selection", async ({
  server,
  openApp,
}) => {
  await publishAll(server, [
    { type: "night" },
    { type: "evening" },
    { type: "evening", lng: 5.12 },
  ]);
  const page = await openApp(await server.createLocum(), "search");
  await page.getByRole("checkbox", { name: "Evening 2" }).click();
  await expect(getButton(page, "Show 2 vacancies")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "Night 1" })).toBeVisible();

  await page.getByRole("slider", { name: "Maximum distance" }).press("Home");
  await page.keyboard.press("ArrowRight");
  await expect(getButton(page, "Show 1 vacancy")).toBeVisible();

  await page.getByRole("slider", { name: "Minimum rate" }).click();
  await expect(getRateInput(page)).toHaveValue("150");
  await expect(page.getByRole("checkbox", { name: "Evening 0" })).toBeVisible();
});

test("a chip keeps its width when its count drops", async ({ server, openApp }) => {
  await insertNumberedVacancies(server, await server.createClient(), 11);
  const page = await openApp(await server.createLocum(), "search");
  const chip = page.getByRole("checkbox", { name: /^Night/ });
  await expect(chip).toContainText("11");
  const { width } = await chip.boundingBox();

  await page.getByRole("slider", { name: "Maximum distance" }).press("Home");

  await expect(chip).toContainText("0");
  expect((await chip.boundingBox()).width).toBeCloseTo(width, 0);
});

test("a typed value that is out of range blocks the search until Reset", async ({
  server,
  openApp,
}) => {
  await publishAll(server, [{}]);
  const page = await openApp(await server.createLocum(), "search");
  await getRateInput(page).fill("350");
  await expect(page.getByRole("alert")).toHaveText("Enter an amount from €0 to €300.");
  await expect(getButton(page, "Show vacancies")).toBeDisabled();

  await getButton(page, "Reset").click();
  await expect(getRateInput(page)).toHaveValue("0");
  await expect(getButton(page, "Show 1 vacancy")).toBeEnabled();
});

test("an empty result is left through a suggestion or by removing a chip", async ({
  server,
  openApp,
}) => {
  await publishAll(server, [{ ratePerHour: 90 }, { ratePerHour: 112 }, { ratePerHour: 114 }]);
  const page = await openApp(await server.createLocum(), "search");
  await getRateInput(page).fill("150");
  await getButton(page, "No vacancies found").click();

  await getButton(page, "2 from €110").click();
  await expectRates(page, [112, 114]);
  await getButton(page, "Remove From €110").click();
  await expectRates(page, [90, 112, 114]);
});

test("filters and sort order survive a restart", async ({ server, openApp }) => {
  await publishAll(server, [{ ratePerHour: 107 }, { ratePerHour: 107.5 }, { ratePerHour: 130 }]);
  const page = await openApp(await server.createLocum(), "search");
  await getRateInput(page).fill("107,5");
  await getButton(page, "Show 2 vacancies").click();
  await page.getByRole("radio", { name: "Highest rate" }).click();

  await page.reload();
  await expectRates(page, [130, 107.5]);
});

test("results page on under day headings and keep their position after a visit", async ({
  server,
  openApp,
}) => {
  await insertNumberedVacancies(server, await server.createClient(), 45);
  const page = await openApp(await server.createLocum(), "search/results");
  await expect(page.getByRole("heading", { name: "Tue 12 Jan" })).toBeVisible();
  const lastCard = getCardByRate(page, 145);
  await scrollToLastCard(page, lastCard);
  const topOffset = await getTopOffset(lastCard);

  await lastCard.click();
  await expect(getButton(page, "Respond")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(page.getByRole("heading", { name: "45 vacancies" })).toBeVisible();
  await expect.poll(() => getTopOffset(lastCard)).toBe(topOffset);
});

test("a date picked at 00:30 is saved as a wish, and the Feed follows at once", async ({
  server,
  openApp,
}) => {
  server.clock.setTime("2027-03-30T00:30:00+02:00");
  await publishAll(server, [
    { ratePerHour: 100, startAt: "2027-03-31T23:00:00+02:00", endAt: "2027-04-01T08:00:00+02:00" },
    { ratePerHour: 110, startAt: "2027-04-01T00:00:00+02:00", endAt: "2027-04-01T08:00:00+02:00" },
  ]);
  const locum = await server.createLocum();
  await locum.api.put("/preferences", { notifyEmail: false });
  const page = await openApp(locum, "feed");
  await expectRates(page, [110, 100]);

  await page.getByRole("tab", { name: "Search" }).click();
  await page.getByLabel("Date from", { exact: true }).fill("2027-04-01");
  await getButton(page, "Save as my wishes").click();
  await getButton(page, "Save wishes").click();
  await page.getByRole("tab", { name: "Feed" }).click();

  await expectRates(page, [110]);
  await expect(getButton(page, "From Thu 1 Apr")).toBeVisible();
  expect(await locum.api.get("/preferences")).toMatchObject({
    dateFrom: "2027-04-01",
    notifyEmail: false,
  });
});
