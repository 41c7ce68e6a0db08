import { HOUR_MS } from "@aflos/rules/limits";
import { bookLocum, publishVacancy, respondToVacancy } from "../../support/fixtures.js";

const LIST_STATES = ["loaded", "empty", "loading", "failed", "offline"];
const NO_HOME = { homeText: null, homeLat: null, homeLng: null };
const WISHES = { types: ["evening", "night", "weekend_day"], maxDistanceKm: 40, minRate: 110 };
const UNMET_WISHES = { types: ["night"], maxDistanceKm: 10, minRate: 120 };
const NIEUWEGEIN = { locationText: "Koekoekslaan 1, Nieuwegein", lat: 52.03, lng: 5.08 };
const ZEIST = { locationText: "Jagersingel 1, Zeist", lat: 52.09, lng: 5.25 };
const LONG_LOCATION = { locationText: "Hoofdweg 1, Westerhaar-Vriezenveensewijk" };

function buildShift(type, wallTime, hourCount, fields) {
  const startAt = new Date(`2027-01-${wallTime}:00+01:00`);
  return { type, startAt, endAt: new Date(startAt.getTime() + hourCount * HOUR_MS), ...fields };
}

async function createMarketplace({ server, state, variant }, locumFields) {
  const user = await server.createLocum(locumFields);
  const wishes = state === "empty" ? UNMET_WISHES : WISHES;
  await user.api.put("/preferences", { ...wishes, notifyEmail: false });
  const client = await server.createClient();
  const otherClient = await server.createClient({ practiceName: "Spoedpost Rijnoever" });
  const publish = (poster, ...shift) => publishVacancy(poster, buildShift(...shift));

  const vacancy = await publish(otherClient, "weekend_day", "16T10:00", 8, NIEUWEGEIN);
  await bookLocum({ client: otherClient, locum: user, vacancy });
  await publish(client, "other", "18T08:00", 9, { ratePerHour: 92.5 });
  await publish(otherClient, "weekend_night", "09T23:00", 9, { ...NIEUWEGEIN, ratePerHour: 150 });
  await publish(otherClient, "night", "14T23:00", 9, { ...NIEUWEGEIN, ratePerHour: 112 });
  await publish(client, "weekend_day", "16T08:00", 8, { ...ZEIST, ratePerHour: 124, positions: 3 });
  await respondToVacancy(
    user,
    await publish(otherClient, "evening", "14T17:00", 6, { ...NIEUWEGEIN, ratePerHour: 118 }),
  );
  const longFields = variant.hasLongNames && { ...LONG_LOCATION, ratePerHour: 140.53 };
  await publish(client, "night", "12T23:00", 9, { positions: 2, ...longFields });
  return { user, client };
}

function createSetUp(link, locumFields) {
  return async (context) => ({ ...(await createMarketplace(context, locumFields)), link });
}

async function fillFilters({ page, t }, { maxDistanceKm, minRate }) {
  for (const type of ["evening", "night"]) {
    const name = new RegExp(`^${t(`shiftType.${type}`)}`);
    await page.getByRole("checkbox", { name }).click();
  }
  await page.getByRole("textbox", { name: t("filters.maxDistanceKm") }).fill(maxDistanceKm);
  await page.getByRole("textbox", { name: t("filters.minRate") }).fill(minRate);
  await page.getByLabel(t("filters.dateFrom"), { exact: true }).fill("2027-01-11");
}

async function fillMatchingFilters({ page, t }) {
  await fillFilters({ page, t }, { maxDistanceKm: "40", minRate: "110" });
  const showButton = page.getByRole("button", { name: t("search.showCount", { count: 3 }) });
  await showButton.waitFor();
  return showButton;
}

export const scenes = [
  { name: "feed", states: LIST_STATES, setUp: createSetUp("feed") },
  { name: "feed-without-home", setUp: createSetUp("feed", NO_HOME) },
  {
    name: "feed-new-vacancies",
    setUp: createSetUp("feed"),
    async interact({ page, t, client }) {
      const pendingButton = page.getByRole("button", { name: t("feed.pending", { count: 1 }) });
      // Without a refresh, the next fetch may be the one that replaces the cached copy.
      await page.getByRole("button", { name: t("actions.refresh") }).click();
      await page.getByRole("button", { name: t("actions.refresh"), disabled: false }).waitFor();
      await publishVacancy(client, buildShift("evening", "11T17:00", 6, { ratePerHour: 121 }));
      await pendingButton.click();
      await publishVacancy(client);
      await page.clock.fastForward("00:15");
      await pendingButton.waitFor();
    },
  },
  {
    name: "search-unfiltered",
    states: ["loaded", "failed", "offline"],
    setUp: createSetUp("search"),
  },
  { name: "search", setUp: createSetUp("search"), interact: fillMatchingFilters },
  {
    name: "search-suggestions",
    setUp: createSetUp("search"),
    async interact({ page, t }) {
      await fillFilters({ page, t }, { maxDistanceKm: "10", minRate: "120" });
      await page.getByRole("button", { name: "20 km" }).waitFor();
    },
  },
  {
    name: "search-invalid",
    setUp: createSetUp("search", NO_HOME),
    async interact({ page, t }) {
      await page.getByRole("textbox", { name: t("filters.maxDistanceKm") }).fill("250");
      await page.getByRole("alert").waitFor();
    },
  },
  {
    name: "search-save-wishes",
    setUp: createSetUp("search"),
    async interact({ page, t }) {
      await fillMatchingFilters({ page, t });
      await page.getByRole("button", { name: t("search.saveAsWishes") }).click();
    },
  },
  { name: "results", states: ["loaded", "failed"], setUp: createSetUp("search/results") },
  {
    name: "results-filtered",
    states: ["loaded", "offline"],
    setUp: createSetUp("search"),
    interact: async (context) => (await fillMatchingFilters(context)).click(),
  },
  {
    name: "results-suggestions",
    setUp: createSetUp("search"),
    async interact({ page, t }) {
      await fillFilters({ page, t }, { maxDistanceKm: "10", minRate: "120" });
      await page.getByRole("button", { name: t("search.showCount", { count: 0 }) }).click();
      await page.getByRole("heading", { name: t("suggestions.title") }).waitFor();
    },
  },
  { name: "wishes", states: ["loaded", "failed", "offline"], setUp: createSetUp("wishes") },
];
