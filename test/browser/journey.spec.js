import { waitUntil } from "../support/wait-until.js";
import { expect, submitSignIn, test } from "./support/fixtures.js";
import { acceptResponse, getButton, getExactText, writeResponse } from "./support/responding.js";

async function signIn(openApp, user) {
  const page = await openApp(null);
  await getButton(page, "Sign in with e-mail").click();
  await submitSignIn(page, user);
  await expect(page.getByRole("tab", { name: "Profile" })).toBeVisible();
  return page;
}

async function postNightShift(page) {
  await getButton(page, "Post a shift").click();
  await page.getByRole("combobox", { name: "Location" }).fill("Maatweg 3, Amersfoort");
  await page.getByRole("option", { name: /^Maatweg 3, Amersfoort/ }).click();
  await page.getByRole("combobox", { name: "Shift type" }).selectOption("night");
  await page.getByLabel("Start", { exact: true }).fill("2027-01-12T23:00");
  await page.getByLabel("End", { exact: true }).fill("2027-01-13T08:00");
  await page.getByRole("textbox", { name: "Rate" }).fill("135");
  await getButton(page, "Publish").click();
}

test("a client posts a shift, and a locum is alerted, responds and is accepted", async ({
  server,
  openApp,
}) => {
  const locum = await server.createLocum();
  const clientPage = await signIn(openApp, await server.createClient());
  const locumPage = await signIn(openApp, locum);

  await test.step("the client posts a night shift in Amersfoort", async () => {
    await postNightShift(clientPage);
    await expect(getExactText(clientPage, "0 of 1 filled")).toBeVisible();
  });

  await test.step("the locum in Utrecht gets one e-mail, whose link opens the vacancy", async () => {
    const mail = await waitUntil(() => server.inbox.listMailsTo(locum.email)[0]);
    await locumPage.goto(mail.text.match(/http\S+\/app\/vacancies\/\d+/)[0]);
    await expect(getExactText(locumPage, "Tue 12 Jan, 23:00 – Wed 13 Jan, 08:00")).toBeVisible();
    await expect(getExactText(locumPage, "Maatweg 3, Amersfoort")).toBeVisible();
    await server.waitForDeliveries();
    expect(server.inbox.listMailsTo(locum.email)).toHaveLength(1);
  });

  await test.step("the locum finds it in the Feed and responds", async () => {
    await getButton(locumPage, "Back").click();
    await locumPage.getByRole("button", { name: /^Night shift/ }).click();
    await writeResponse(locumPage, "I can take this night.");
    await getButton(locumPage, "Send response").click();
    await expect(getExactText(locumPage, "Waiting for the client")).toBeVisible();
  });

  await test.step("the client accepts, and the locum sees it without refreshing", async () => {
    await clientPage.getByRole("button", { name: /1 new response/ }).click();
    await acceptResponse(clientPage);
    await expect(getExactText(locumPage, "Accepted")).toBeVisible();
  });
});
