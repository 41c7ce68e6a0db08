import { readFile } from "node:fs/promises";
import { bookLocum, publishVacancy, respondToVacancy } from "../support/fixtures.js";
import { expect, getVisibleText, test } from "./support/fixtures.js";
import { swipeLeft } from "./support/gestures.js";
import { acceptResponse, createShift, getButton, getExactText } from "./support/responding.js";
import { getCardByRate, insertNumberedVacancies } from "./support/vacancy-cards.js";

function getCards(page) {
  return page.getByRole("button", { name: /^Night shift/ });
}

function listSwipedRates(page) {
  return getCards(page).evaluateAll((cards) =>
    cards
      .filter((card) => card.getBoundingClientRect().left < 0)
      .map((card) => card.textContent.match(/€\d+/)[0]),
  );
}

test("acceptance check 6: opening a response makes it viewed, and accepting fills the vacancy", async ({
  server,
  openApp,
}) => {
  const { client, locum, vacancy } = await createShift(server);
  await respondToVacancy(locum, vacancy, { message: "I can take this night." });
  const locumPage = await openApp(locum, "responses");
  const clientPage = await openApp(client, `postings/${vacancy.id}`);
  await expect(getExactText(locumPage, "Sent")).toBeVisible();

  await clientPage.getByRole("button", { name: /^Sanne Visser New/ }).click();
  await expect(clientPage.getByRole("link", { name: /BIG 00000000101/ })).toBeVisible();
  await expect(getExactText(locumPage, "Viewed")).toBeVisible();

  await acceptResponse(clientPage);
  await expect(getExactText(locumPage, "Accepted")).toBeVisible();
  await getButton(clientPage, "Back").click();
  await expect(getExactText(clientPage, "Filled")).toBeVisible();
  const otherLocumPage = await openApp(await server.createLocum(), "feed");
  await expect(getExactText(otherLocumPage, "No matching vacancies")).toBeVisible();
});

test("acceptance check 7: withdrawing a booking reopens the vacancy", async ({
  server,
  openApp,
}) => {
  const { client, locum, vacancy } = await createShift(server);
  await bookLocum({ client, locum, vacancy });
  server.clock.setTime("2027-01-12T09:00:00+01:00");
  const page = await openApp(locum, `vacancies/${vacancy.id}`);

  await getButton(page, "Withdraw").click();
  await expect(page.getByRole("dialog")).toContainText("call the client first on 0331234567");
  await page.getByRole("textbox", { name: "Reason" }).fill("I am ill.");
  await getButton(page, "Withdraw from shift").click();

  await expect(page.getByRole("listitem").last()).toHaveText(/^Withdrawn.*I am ill\.$/);
  await expect(getExactText(page, "1 of 1")).toBeVisible();
  const reopened = await client.api.get(`/vacancies/${vacancy.id}`);
  expect(reopened).toMatchObject({ status: "open", positionsFilled: 0 });
});

test("a release needs a reason, which the locum then reads", async ({ server, openApp }) => {
  const shift = await createShift(server);
  const response = await bookLocum(shift);
  const clientPage = await openApp(shift.client, `responses/${response.id}`);
  const locumPage = await openApp(shift.locum, `vacancies/${shift.vacancy.id}`);

  await getButton(clientPage, "Release").click();
  await getButton(clientPage, "Release locum").click();
  await expect(clientPage.getByRole("alert")).toHaveText("Fill this in.");
  await clientPage.getByRole("textbox", { name: "Reason" }).fill("Our own GP is back.");
  await getButton(clientPage, "Release locum").click();

  await expect(getVisibleText(locumPage, "The client has cancelled your booking")).toBeVisible();
  await expect(getVisibleText(locumPage, "Our own GP is back.")).toBeVisible();
});

test("swiping a response withdraws it after a confirmation", async ({ server, openApp }) => {
  const { locum, vacancy } = await createShift(server);
  await respondToVacancy(locum, vacancy);
  const page = await openApp(locum, "responses");

  await swipeLeft(getCards(page));
  await page.getByTestId("swipe-withdraw").click();
  await getButton(page, "Withdraw response").click();

  await expect(getExactText(page, "Withdrawn")).toBeVisible();
});

test("with 40 responses, a swiped row opens no other row while scrolling", async ({
  server,
  openApp,
}) => {
  const { client, locum } = await createShift(server);
  for (const user of [client, locum]) await user.api.put("/preferences", { notifyEmail: false });
  for (let ratePerHour = 101; ratePerHour <= 140; ratePerHour += 1) {
    await respondToVacancy(locum, await publishVacancy(client, { ratePerHour }));
  }
  const page = await openApp(locum, "responses");

  await swipeLeft(getCards(page).filter({ hasText: "€138/hour" }));
  await expect.poll(() => listSwipedRates(page)).toEqual(["€138"]);

  const swipedRates = new Set(["€138"]);
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    for (const rate of await listSwipedRates(page)) swipedRates.add(rate);
    expect(await getCards(page).filter({ hasText: "€101/hour" }).count()).toBe(1);
  }).toPass({ intervals: [100] });
  expect([...swipedRates]).toEqual(["€138"]);
});

test("a booking counts toward its month and downloads as an .ics file", async ({
  server,
  openApp,
}) => {
  const shift = await createShift(server);
  await bookLocum(shift);
  const page = await openApp(shift.locum, "responses");

  await page.getByRole("radio", { name: "Accepted 1" }).click();
  await expect(page.getByRole("heading", { name: "January 2027" })).toBeVisible();
  await expect(getExactText(page, "9 h · €1,215")).toHaveCount(2);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Add to calendar").click(),
  ]);

  expect(download.suggestedFilename()).toBe("aflos-2027-01-12.ics");
  expect(await readFile(await download.path(), "utf8")).toContain("DTSTART:20270112T220000Z");
});

test("the calendar link works until it is switched off", async ({ server, openApp }) => {
  const page = await openApp(await server.createLocum(), "settings/calendar");

  await page.getByRole("switch").click();
  const url = await page.getByText(/aflos\.ics$/).textContent();
  expect((await fetch(url)).status).toBe(200);

  await page.getByRole("switch").click();
  await getButton(page, "Switch off").click();
  await expect(page.getByRole("alert")).toHaveText("Link switched off");
  expect((await fetch(url)).status).toBe(404);
});

test("Waiting for you lists a posting until its response is decided", async ({
  server,
  openApp,
}) => {
  const client = await server.createClient();
  const vacancyIds = await insertNumberedVacancies(server, client, 60);
  await respondToVacancy(await server.createLocum(), { id: vacancyIds.at(-1) });
  const page = await openApp(client, "postings");

  await page.getByRole("radio", { name: "Waiting for you" }).click();
  await getCardByRate(page, 160).click();
  await acceptResponse(page);
  await getButton(page, "Back").click();

  await expect(page.getByText("Nobody is waiting")).toBeVisible();
});
