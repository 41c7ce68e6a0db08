import { bookLocum, publishVacancy, respondToVacancy } from "../support/fixtures.js";
import { expect, getVisibleText, test } from "./support/fixtures.js";
import {
  createShift,
  getButton,
  getExactText,
  getMessageField,
  writeResponse,
} from "./support/responding.js";

const MESSAGE = "I know your post <b>& can</b> take this night 🙂";

test("acceptance check 5: responding shows Responded, and Sent in My responses", async ({
  server,
  openApp,
}) => {
  const { locum, vacancy } = await createShift(server);
  const page = await openApp(locum, `vacancies/${vacancy.id}`);

  await writeResponse(page, MESSAGE);
  await getButton(page, "Send response").dblclick();

  await expect(getButton(page, "Responded")).toBeDisabled();
  await expect(getExactText(page, MESSAGE)).toBeVisible();
  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Responses" }).click();
  await expect(getExactText(page, "Sent")).toHaveCount(1);
});

test("typed text survives a failure, a closed sheet and Use my last message", async ({
  server,
  openApp,
}) => {
  const { client, locum, vacancy } = await createShift(server);
  await respondToVacancy(locum, await publishVacancy(client), { message: "Kind regards, Sanne" });
  const page = await openApp(locum, `vacancies/${vacancy.id}`);
  await page.route("**/vacancies/*/responses", (route) => route.abort());

  await writeResponse(page, MESSAGE);
  await getButton(page, "Send response").click();
  await expect(page.getByRole("alert")).toContainText("can't be reached");
  await page.keyboard.press("Escape");
  await getButton(page, "Respond").click();
  await getButton(page, "Use my last message").click();

  await expect(getMessageField(page)).toHaveValue(`${MESSAGE}\nKind regards, Sanne`);
});

test("a rate cut while the sheet is open is shown before sending", async ({ server, openApp }) => {
  const { client, locum, vacancy } = await createShift(server);
  // Small enough that the sheet has to scroll.
  const viewport = { width: 320, height: 480 };
  const page = await openApp(locum, `vacancies/${vacancy.id}`, { viewport });
  await writeResponse(page, MESSAGE);

  await client.api.patch(`/vacancies/${vacancy.id}`, { ratePerHour: 120 });
  await page.clock.fastForward("00:15");

  await expect(page.getByRole("alert")).toContainText("Now: €120/hourWas: €135/hour");
  await expect(getButton(page, "Send response")).toBeDisabled();
  await getButton(page, "Continue with the new terms").click();
  await getButton(page, "Send response").click();
  await expect(getButton(page, "Responded")).toBeVisible();
});

test("a vacancy that fills while the response is in transit reads Closed", async ({
  server,
  openApp,
}) => {
  const { client, locum, vacancy } = await createShift(server);
  const page = await openApp(locum, `vacancies/${vacancy.id}`);
  await page.route("**/vacancies/*/responses", async (route) => {
    await bookLocum({ client, locum: await server.createLocum(), vacancy });
    await route.continue();
  });

  await writeResponse(page, MESSAGE);
  await getButton(page, "Send response").click();

  await expect(page.getByRole("dialog")).toContainText("This vacancy is no longer available");
  await getButton(page, "Close").click();
  await expect(getButton(page, "Closed")).toBeDisabled();
});

test("after an edit, Accept is disabled until the locum confirms", async ({ server, openApp }) => {
  const { client, locum, vacancy } = await createShift(server);
  await respondToVacancy(locum, vacancy);
  await client.api.patch(`/vacancies/${vacancy.id}`, { endAt: "2027-01-13T09:00:00+01:00" });
  const clientPage = await openApp(client, `postings/${vacancy.id}`);
  const locumPage = await openApp(locum, `vacancies/${vacancy.id}`);
  await expect(getButton(clientPage, "Accept")).toBeDisabled();
  await expect(getVisibleText(locumPage, "Was: Tue 12 Jan, 23:00 – Wed 08:00")).toBeVisible();

  await getButton(locumPage, "Confirm new terms").click();

  await expect(getButton(clientPage, "Accept")).toBeEnabled();
});
