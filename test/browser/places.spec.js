import { publishVacancy } from "../support/fixtures.js";
import { expect, expectAccessible, getVisibleText, goOffline, test } from "./support/fixtures.js";

const NO_HOME = { homeText: null, homeLat: null, homeLng: null };
const AT_ZEIST = {
  permissions: ["geolocation"],
  geolocation: { latitude: 52.0875, longitude: 5.2412 },
};

const getPlaceInput = (page) => page.getByRole("combobox", { name: "Where do you live?" });
const getOption = (page, name) => page.getByRole("option", { name });

async function openHomeLocation({ server, openApp }, contextOptions) {
  const locum = await server.createLocum(NO_HOME);
  return { locum, page: await openApp(locum, "settings/home", contextOptions) };
}

async function fetchHome(locum) {
  const { homeText, homeLat, homeLng } = await locum.api.get("/account");
  return [homeText, homeLat, homeLng];
}

async function saveHome(page) {
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Home location saved")).toBeVisible();
}

test("a home from the device's position puts distances in the Feed", async ({
  server,
  openApp,
}) => {
  await publishVacancy(await server.createClient());
  const { locum, page } = await openHomeLocation({ server, openApp }, AT_ZEIST);

  await getOption(page, "Use my current position").click();
  await expect(getPlaceInput(page)).toHaveValue("Zeist");
  await saveHome(page);

  expect(await fetchHome(locum)).toEqual(["Zeist", 52.0875, 5.2412]);
  await expect(getVisibleText(page, /Amersfoort · 12\skm/)).toBeVisible();
});

test("with permission denied, a home is chosen by keyboard", async ({ server, openApp }) => {
  const { locum, page } = await openHomeLocation({ server, openApp });
  await getOption(page, "Use my current position").click();
  await expect(page.getByText("Aflos has no permission to use your position.")).toBeVisible();

  await getPlaceInput(page).fill("hengelo");
  await expect(getOption(page, /^Hengelo/)).toHaveCount(2);
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("ArrowDown");
  await expectAccessible(page);
  await page.keyboard.press("Enter");
  await saveHome(page);

  expect(await fetchHome(locum)).toEqual(["Hengelo (Gelderland)", 52.05083, 6.30972]);
});

test("an unlisted address keeps its text at a nearby town", async ({ server, openApp }) => {
  const { locum, page } = await openHomeLocation({ server, openApp });
  await getPlaceInput(page).fill("Kerkweg 3 Notter");
  await expect(page.getByText("This place is not in our list.")).toBeVisible();

  await getOption(page, "Choose a nearby town").click();
  await page.keyboard.type("wierden");
  await getOption(page, /^Wierden/).click();
  await expect(page.getByText(/^Approximate: /)).toBeVisible();
  await saveHome(page);

  expect(await fetchHome(locum)).toEqual(["Kerkweg 3, Notter", 52.35917, 6.59306]);
});

test("a late answer does not replace newer suggestions", async ({ server, openApp }) => {
  const { page } = await openHomeLocation({ server, openApp });
  const heldRoutes = [];
  await page.route(/\/places\?q=zwolle/, (route) => heldRoutes.push(route));
  await getPlaceInput(page).fill("zwolle");
  await expect.poll(() => heldRoutes.length).toBe(1);

  await getPlaceInput(page).fill("zeist");
  await expect(getOption(page, /^Zeist/)).toBeVisible();
  await heldRoutes[0].fulfill({ response: await heldRoutes[0].fetch() });
  await page.keyboard.press("Enter");

  await expect(getPlaceInput(page)).toHaveValue("Zeist");
});

test("text edited after a choice is not saved with the old point", async ({ server, openApp }) => {
  const { locum, page } = await openHomeLocation({ server, openApp });
  await getPlaceInput(page).fill("zeist");
  await getOption(page, /^Zeist/).click();

  await getPlaceInput(page).fill("Maastricht");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Choose a place from the list")).toBeVisible();
  expect(await fetchHome(locum)).toEqual([null, null, null]);
});

test("a home is removed after a question", async ({ server, openApp }) => {
  const locum = await server.createLocum();
  const page = await openApp(locum, "settings/home");

  await page.getByRole("button", { name: "Remove home location" }).click();
  await page.getByRole("button", { name: "Remove", exact: true }).click();

  await expect(page.getByText("No home set yet")).toBeVisible();
  expect(await fetchHome(locum)).toEqual([null, null, null]);
});

test("offline, a typed address still gets the device's position", async ({ server, openApp }) => {
  const { page } = await openHomeLocation({ server, openApp }, AT_ZEIST);
  await getPlaceInput(page).click();
  await goOffline(page);

  await getPlaceInput(page).fill("Kerkweg 3 Zeist");
  await expect(page.getByText("Aflos can't be reached.")).toBeVisible();
  await getOption(page, "Use my current position").click();

  await expect(getPlaceInput(page)).toHaveValue("Kerkweg 3, Zeist");
});
