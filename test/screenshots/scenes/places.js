import { publishVacancy } from "../../support/fixtures.js";

const NO_HOME = { homeText: null, homeLat: null, homeLng: null };
const LONG_ADDRESS = "Burgemeester van Nispen van Sevenaerstraat 128, Alphen aan den Rijn";

async function openHomeLocation({ server, state, variant }) {
  const home = variant.hasLongNames ? { homeText: LONG_ADDRESS } : {};
  const user = await server.createLocum(state === "empty" ? NO_HOME : home);
  return { user, link: "settings/home" };
}

async function openPostShift({ server, variant }) {
  const user = await server.createClient();
  await publishVacancy(user);
  await publishVacancy(user, {
    locationText: variant.hasLongNames ? LONG_ADDRESS : "Dorpsstraat 12, Zeist",
  });
  return { user, link: "postings/new" };
}

async function typeUnlistedAddress({ page, t }) {
  await page.getByPlaceholder(t("placeField.placeholder")).fill("Kerkweg 3, Notter");
  await page.getByText(t("placeField.unknownPlace")).waitFor();
}

async function searchNearbyTown({ page, t }) {
  await typeUnlistedAddress({ page, t });
  await page.getByRole("option", { name: t("placeField.chooseNearbyTown") }).click();
  await page.getByRole("combobox", { name: t("placeField.nearbyTown") }).fill("Wier");
  await page.getByRole("option", { name: /^Wierden/ }).waitFor();
}

export const scenes = [
  { name: "home-location", states: ["loaded", "empty", "offline"], setUp: openHomeLocation },
  {
    name: "home-location-denied",
    setUp: openHomeLocation,
    async interact({ page, t }) {
      await page.getByRole("option", { name: t("placeField.usePosition") }).click();
      await page.getByText(t("placeField.permissionDenied")).waitFor();
    },
  },
  {
    name: "place-recent",
    setUp: openPostShift,
    async interact({ page, t }) {
      await page.getByPlaceholder(t("placeField.placeholder")).click();
      await page.getByText(t("placeField.recent")).waitFor();
    },
  },
  {
    name: "place-suggestions",
    setUp: openPostShift,
    async interact({ page, t }) {
      await page.getByPlaceholder(t("placeField.placeholder")).fill("Kerkstraat 12, Heng");
      await page.getByRole("option", { name: "Hengelo (Overijssel)" }).waitFor();
      await page.keyboard.press("ArrowDown");
    },
  },
  { name: "place-not-found", setUp: openPostShift, interact: typeUnlistedAddress },
  { name: "place-nearby-town", setUp: openPostShift, interact: searchNearbyTown },
  {
    name: "place-approximate",
    setUp: openPostShift,
    async interact({ page, t }) {
      await searchNearbyTown({ page, t });
      await page.getByRole("option", { name: /^Wierden/ }).click();
    },
  },
];
