import { MINUTE_MS } from "@aflos/rules/limits";
import { publishVacancy, respondToVacancy } from "../support/fixtures.js";
import { expect, getVisibleText, goOffline, submitSignIn, test } from "./support/fixtures.js";

const SETTINGS_LINK = "settings/notifications";

const getEmailSwitch = (page) => page.getByRole("switch", { name: "E-mail" });
const getPushSwitch = (page) => page.getByRole("switch", { name: "Push notifications" });
const getPushBanners = (page) => page.getByRole("button", { name: /^Push from Aflos/ });

function expectPreferences(user, expected) {
  return expect.poll(() => user.api.get("/preferences")).toMatchObject(expected);
}

async function openWithPushOn(openApp, user) {
  const page = await openApp(user, SETTINGS_LINK);
  await getPushSwitch(page).click();
  await page.getByRole("button", { name: "Allow", exact: true }).click();
  await expectPreferences(user, { notifyPush: true });
  return page;
}

/** From a page outside the app, starts it as the system does after a tap on a push with `tappedData`. */
async function startFromPush(page, tappedData) {
  await page.evaluate(
    (state) => {
      localStorage.setItem("aflos.devPush", JSON.stringify({ state, version: 0 }));
    },
    { tappedData },
  );
  await page.goto("./");
}

test.describe("on the dev entry", () => {
  test.use({ appEntry: "dev" });

  test("acceptance check 3: a matching locum gets one push, which opens Vacancy detail", async ({
    server,
    openApp,
  }) => {
    const locum = await server.createLocum();
    await locum.api.put("/preferences", { types: ["night"], maxDistanceKm: 30 });
    const page = await openWithPushOn(openApp, locum);

    const vacancy = await publishVacancy(await server.createClient());
    await expect(getPushBanners(page)).toContainText("Night shift in Amersfoort");
    await getPushBanners(page).click();

    await expect(page).toHaveURL(`vacancies/${vacancy.id}`);
    await expect(page.getByRole("button", { name: "Respond", exact: true })).toBeEnabled();
    await server.waitForDeliveries();
    expect(server.pushSender.pushes).toHaveLength(1);
  });

  test("acceptance check 4: beyond the maximum distance there is no alert and no card", async ({
    server,
    openApp,
  }) => {
    const locum = await server.createLocum();
    await locum.api.put("/preferences", { types: ["night"], maxDistanceKm: 10 });
    const page = await openWithPushOn(openApp, locum);

    await publishVacancy(await server.createClient());
    await server.waitForDeliveries();
    await page.goto("feed");

    await expect(getVisibleText(page, "No matching vacancies")).toBeVisible();
    expect([...server.pushSender.pushes, ...server.inbox.mails]).toEqual([]);
  });

  test("acceptance check 8: denied permission leaves push off with a hint, and e-mail works", async ({
    server,
    openApp,
  }) => {
    const locum = await server.createLocum();
    const page = await openApp(locum, SETTINGS_LINK);

    await getPushSwitch(page).click();
    await page.getByRole("button", { name: "Don't allow" }).click();
    await expect(page.getByRole("button", { name: "Open system settings" })).toBeVisible();
    await getEmailSwitch(page).click();

    await expect(getPushSwitch(page)).not.toBeChecked();
    await expect(getEmailSwitch(page)).not.toBeChecked();
    await expectPreferences(locum, { notifyEmail: false, notifyPush: false });
  });

  test("permission granted in the system settings is noticed on return", async ({
    server,
    openApp,
  }) => {
    const page = await openApp(await server.createClient(), SETTINGS_LINK);
    await getPushSwitch(page).click();
    await page.getByRole("button", { name: "Don't allow" }).click();

    await page.getByRole("button", { name: "Open system settings" }).click();
    await page.getByRole("button", { name: "Allow", exact: true }).click();

    await expect(getVisibleText(page, "Straight to this phone")).toBeVisible();
  });

  test("a push about a response opens the posting in the client role", async ({
    server,
    openApp,
  }) => {
    const user = await server.createUser({ roles: ["locum", "client"] });
    const page = await openWithPushOn(openApp, user);
    const vacancy = await publishVacancy(user);

    await respondToVacancy(await server.createLocum(), vacancy);
    await getPushBanners(page).click();

    await expect(page).toHaveURL(`postings/${vacancy.id}`);
    await page.goto("./");
    await expect(page).toHaveURL("postings");
  });

  test("a push about another conversation does not carry over the typed text", async ({
    server,
    openApp,
  }) => {
    const client = await server.createClient();
    const page = await openWithPushOn(openApp, client);
    const vacancy = await publishVacancy(client);
    async function openMessagePushFrom(displayName) {
      const locum = await server.createLocum({ displayName });
      const { id } = await locum.api.post("/conversations", { vacancyId: vacancy.id });
      await locum.api.post(`/conversations/${id}/messages`, { body: `This is ${displayName}` });
      server.clock.advanceBy(MINUTE_MS);
      await getPushBanners(page).click();
      await expect(getVisibleText(page, `This is ${displayName}`)).toBeVisible();
    }

    await openMessagePushFrom("Sanne Visser");
    await page.getByRole("textbox").fill("Only for Sanne");
    await openMessagePushFrom("Thijs Bakker");

    await expect(page.getByRole("textbox")).toHaveValue("");
  });

  test("a tap with the app closed opens the detail once, and Back leads to the Feed", async ({
    server,
    openApp,
  }) => {
    const vacancy = await publishVacancy(await server.createClient());
    const page = await openApp(await server.createLocum(), "/health");

    await startFromPush(page, { vacancyId: vacancy.id });
    await expect(page).toHaveURL(`vacancies/${vacancy.id}`);
    await page.getByRole("button", { name: "Back" }).click();
    await expect(page).toHaveURL("feed");

    await page.goto("./");
    await expect(getVisibleText(page, "Huisartsenpost De Linde")).toBeVisible();
    await expect(page).toHaveURL("feed");
  });

  test("a tap with an expired token opens the detail after sign-in", async ({
    server,
    openApp,
  }) => {
    const vacancy = await publishVacancy(await server.createClient());
    const locum = await server.createLocum();
    const page = await openApp(locum, "/health");
    await server.db.execute("UPDATE access_tokens SET expires_at = $1", [server.clock.now()]);

    await startFromPush(page, { vacancyId: vacancy.id, userId: locum.id });
    await submitSignIn(page, locum);

    await expect(page).toHaveURL(`vacancies/${vacancy.id}`);
    await page.getByRole("button", { name: "Back" }).click();
    await expect(page).toHaveURL("feed");
  });
});

test("the production web app says that push is for the phone app", async ({ server, openApp }) => {
  const page = await openApp(await server.createLocum(), SETTINGS_LINK);

  await expect(getVisibleText(page, "Only in the Aflos phone app")).toBeVisible();
  await expect(getPushSwitch(page)).toBeDisabled();
});

test("a switch that cannot be saved returns to its saved value", async ({ server, openApp }) => {
  const page = await openApp(await server.createLocum(), SETTINGS_LINK);
  await expect(getEmailSwitch(page)).toBeChecked();
  await goOffline(page);

  await getEmailSwitch(page).press("Space");

  await expect(page.getByRole("alert")).toBeVisible();
  await expect(getEmailSwitch(page)).toBeChecked();
});

test("the unsubscribe page of an alert turns e-mail off", async ({ server, openApp }) => {
  const locum = await server.createLocum();
  await publishVacancy(await server.createClient());
  await server.waitForDeliveries();
  const page = await openApp(null, server.inbox.mails[0].headers.get("list").unsubscribe.url);

  await page.getByRole("button", { name: "Turn off e-mail" }).click();

  await expect(page.getByRole("heading", { name: "E-mail is off" })).toBeVisible();
  await expectPreferences(locum, { notifyEmail: false });
});
