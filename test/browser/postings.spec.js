import { insertVacancies } from "../../server/src/vacancies/queries.js";
import { bookLocum, buildVacancyInput, publishVacancy } from "../support/fixtures.js";
import { expect, getVisibleText, test } from "./support/fixtures.js";
import { getPostingForm } from "./support/posting-form.js";

function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

async function listPostings(client) {
  return (await client.api.get("/vacancies?posted=me")).items;
}

test("acceptance check 2: an end before the start blocks Publish with a message on the end field", async ({
  server,
  openApp,
}) => {
  const client = await server.createClient();
  const page = await openApp(client, "postings/new");
  const form = getPostingForm(page);
  await form.fillNightShift({ end: "2027-01-12T08:00" });

  await form.publishButton.click();

  const endField = page.getByRole("group").filter({ has: form.end });
  await expect(endField.getByRole("alert")).toHaveText("The end must be after the start.");
  await expect(form.end).toHaveValue("2027-01-12T08:00");
  expect(await listPostings(client)).toEqual([]);
});

test("acceptance check 10: with an accepted response, Delete is unavailable and Close works", async ({
  server,
  openApp,
}) => {
  const client = await server.createClient();
  const vacancy = await publishVacancy(client);
  await bookLocum({ client, vacancy, locum: await server.createLocum() });
  const page = await openApp(client, `postings/${vacancy.id}`);
  await expect(getButton(page, "Delete")).toBeDisabled();
  await expect(page.getByText("A posting with a booked locum can't be deleted.")).toBeVisible();

  await getButton(page, "Close").click();
  await expect(page.getByText("The locum you accepted stays booked.")).toBeVisible();
  await getButton(page, "Close posting").click();

  await expect(getVisibleText(page, "Closed", { exact: true })).toBeVisible();
  expect(await listPostings(client)).toMatchObject([{ status: "closed", positionsFilled: 1 }]);
});

test("a shift is published at a recent location with its type's usual end", async ({
  server,
  openApp,
}) => {
  const client = await server.createClient();
  await publishVacancy(client, { locationText: "Slotlaan 7, Zeist" });
  const page = await openApp(client, "postings");
  const form = getPostingForm(page);

  await getButton(page, "Post shift").click();
  await form.location.click();
  await page.getByRole("option", { name: "Slotlaan 7, Zeist" }).click();
  await form.start.fill("2027-03-27T23:00");
  await form.type.selectOption("weekend_night");
  await form.rate.fill("140,53");
  await expect(page.getByText("€1,124.24 per locum")).toBeVisible();
  await form.publishButton.click();

  await expect(page.getByText("Your shift is online")).toBeVisible();
  const card = page.getByRole("button", { name: "Sat 27 Mar, 23:00 – Sun 08:00" });
  await expect(card).toContainText("Weekend night · Zeist · €140.53/hour");
});

test("leaving a changed form asks first", async ({ server, openApp }) => {
  const page = await openApp(await server.createClient(), "postings/new");
  const form = getPostingForm(page);
  await form.explanation.fill("Park behind the building.");

  await getButton(page, "Close").click();
  await getButton(page, "Keep editing").click();

  await expect(form.explanation).toHaveValue("Park behind the building.");
});

test("an edit from a stale copy is refused until the latest version is loaded", async ({
  server,
  openApp,
}) => {
  const client = await server.createClient();
  const vacancy = await publishVacancy(client);
  const page = await openApp(client, `postings/${vacancy.id}/edit`);
  const form = getPostingForm(page);
  await form.explanation.fill("Use gate 2.");
  await client.api.patch(`/vacancies/${vacancy.id}`, { ratePerHour: 107.46 });

  await form.saveButton.click();
  await expect(page.getByText("This posting was changed elsewhere.")).toBeVisible();
  await expect(form.explanation).toHaveValue("Use gate 2.");

  await getButton(page, "Start over from the latest version").press("Enter");
  await expect(form.rate).toHaveValue("107.46");
  await form.explanation.fill("Use gate 2.");
  await form.saveButton.click();

  await expect(page.getByText("Changes saved")).toBeVisible();
  expect(await listPostings(client)).toMatchObject([
    { ratePerHour: 107.46, explanation: "Use gate 2." },
  ]);
});

test("Repeat publishes the picked dates at the same Dutch clock time", async ({
  server,
  openApp,
}) => {
  const client = await server.createClient();
  const period = { startAt: "2027-03-20T17:00:00+01:00", endAt: "2027-03-20T23:00:00+01:00" };
  const vacancy = await publishVacancy(client, period);
  const page = await openApp(client, `postings/${vacancy.id}`, { timezoneId: "Europe/London" });

  await getButton(page, "Repeat").click();
  await getButton(page, "Sat: every Saturday of this month").click();
  await getButton(page, "Next month").click();
  await page.getByRole("checkbox", { name: "Sat 3 Apr" }).click();
  await getButton(page, "Publish 4 shifts").click();

  for (const day of ["6 Mar", "13 Mar", "20 Mar", "27 Mar", "3 Apr"]) {
    await expect(page.getByRole("button", { name: `Sat ${day}, 17:00 – 23:00` })).toBeVisible();
  }
});

test("a past posting can be unfolded and deleted", async ({ server, openApp }) => {
  const client = await server.createClient();
  const vacancy = await publishVacancy(client);
  server.clock.setTime(vacancy.endAt);
  const page = await openApp(client, "postings");

  await getButton(page, "Past postings · 1").click();
  await page.getByRole("button", { name: "Expired" }).click();
  await getButton(page, "Delete").click();
  await getButton(page, "Delete posting").click();

  await expect(page.getByText("No postings yet")).toBeVisible();
});

test("of 1,000 postings, only those near the viewport are mounted", async ({ server, openApp }) => {
  const client = await server.createClient();
  const postings = Array(1000).fill(buildVacancyInput());
  await insertVacancies(server.db, { clientId: client.id, postings, now: server.clock.now() });

  const page = await openApp(client, "postings");

  await expect(page.getByRole("heading", { name: /Open · 1,?000/ })).toBeVisible();
  expect(await page.getByRole("button", { name: "Tue 12 Jan" }).count()).toBeLessThan(30);
});
