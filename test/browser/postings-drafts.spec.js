import { bookLocum } from "../support/fixtures.js";
import { expect, getVisibleText, goOffline, goOnline, test } from "./support/fixtures.js";
import { getPostingForm } from "./support/posting-form.js";

const WAITING_TEXT = "Goes online by itself once you are connected.";

let client;
let page;

test.beforeEach(async ({ server, openApp }) => {
  client = await server.createClient();
  page = await openApp(client, "postings/new");
});

async function listPostings() {
  return (await client.api.get("/vacancies?posted=me")).items;
}

/** The next publish request reaches the server, and the connection drops before its response. */
function loseNextPublishResponse() {
  async function dropResponse(route) {
    await route.fetch();
    await goOffline(page);
    await route.abort();
  }
  return page.route("**/vacancies", dropResponse, { times: 1 });
}

async function createDraft(interruptConnection) {
  const form = getPostingForm(page);
  await form.fillNightShift();
  await interruptConnection(page);
  await form.publishButton.click();
  await expect(getVisibleText(page, WAITING_TEXT)).toBeVisible();
}

async function editDraft(textByField) {
  const form = getPostingForm(page);
  await page.getByRole("button", { name: "Edit" }).click();
  for (const [field, text] of Object.entries(textByField)) await form[field].fill(text);
  await form.publishButton.click();
  await expect(form.publishButton).toBeHidden();
}

test("an offline Publish survives a restart and goes online once", async () => {
  await createDraft(goOffline);
  await page.reload();
  await expect(page.getByText(WAITING_TEXT)).toBeVisible();

  await goOnline(page);

  await expect(page.getByRole("heading", { name: "Open · 1" })).toBeVisible();
  await expect(page.getByText(WAITING_TEXT)).toBeHidden();
  expect(await listPostings()).toHaveLength(1);
});

test("a draft whose start has passed says why, and goes online once corrected", async ({
  server,
}) => {
  await createDraft(goOffline);
  server.clock.setTime("2027-01-13T00:00:00+01:00");

  await goOnline(page);
  await expect(page.getByText("The start can't be in the past.")).toBeVisible();
  await editDraft({ start: "2027-01-13T01:00" });

  expect(await listPostings()).toMatchObject([{ startAt: "2027-01-13T00:00:00.000Z" }]);
});

test("a draft edited after a lost response changes the vacancy that it created", async () => {
  await createDraft(loseNextPublishResponse);
  await editDraft({ rate: "150" });

  await goOnline(page);

  await expect(page.getByText("Your draft is now online")).toBeVisible();
  expect(await listPostings()).toMatchObject([{ ratePerHour: 150, version: 2 }]);
});

test("a draft says so when a booking forbids its edit after a lost response", async ({
  server,
}) => {
  await createDraft(loseNextPublishResponse);
  await editDraft({ rate: "100" });
  const [vacancy] = await listPostings();
  await bookLocum({ client, vacancy, locum: await server.createLocum() });

  await goOnline(page);

  await expect(page.getByText("Online without your last changes")).toBeVisible();
  await expect(page.getByText("A locum is booked, so the rate can only go up.")).toBeVisible();
});

test("a draft discarded after a lost response takes its vacancy offline", async () => {
  await createDraft(loseNextPublishResponse);
  await page.getByRole("button", { name: "Discard" }).click();
  await page.getByRole("button", { name: "Discard draft" }).click();
  expect(await listPostings()).toHaveLength(1);

  await goOnline(page);

  await expect.poll(() => listPostings()).toEqual([]);
  await expect(page.getByText("No postings yet")).toBeVisible();
});
