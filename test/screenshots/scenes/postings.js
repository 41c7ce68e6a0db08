import { goOffline } from "../../browser/support/network.js";
import { getPostingForm } from "../../browser/support/posting-form.js";
import {
  bookLocum,
  buildVacancyInput,
  publishVacancy,
  respondToVacancy,
} from "../../support/fixtures.js";
import { TEST_START_TIME } from "../../support/test-clock.js";

const LOCUM_COUNT = 16;
const LONG_LOCATION = "Burgemeester van Walsumweg 1024, Westerhaar-Vriezenveensewijk";

function createLocums(server) {
  return Promise.all(Array.from({ length: LOCUM_COUNT }, () => server.createLocum()));
}

function publishEvening(client, date, overrides) {
  const period = { startAt: `${date}T17:00:00+01:00`, endAt: `${date}T23:00:00+01:00` };
  return publishVacancy(client, { type: "evening", ratePerHour: 118, ...period, ...overrides });
}

async function setUpPosting({ server, variant }, { isBooked }) {
  const [waitingLocum] = await createLocums(server);
  const bookedLocum = await server.createLocum({ displayName: "Thijs Bakker" });
  const client = await server.createClient();
  const location = variant.hasLongNames && { locationText: LONG_LOCATION };
  const vacancy = await publishVacancy(client, { positions: 3, ...location });
  if (isBooked) {
    await bookLocum({ client, vacancy, locum: bookedLocum });
    await respondToVacancy(waitingLocum, vacancy, { message: "I can take this night." });
  }
  return { client, vacancy, bookedLocum };
}

async function setUpMyPostings({ server, state, variant }) {
  if (state === "empty") return { user: await server.createClient(), link: "postings" };
  const { client, bookedLocum } = await setUpPosting({ server, variant }, { isBooked: true });
  await publishEvening(client, "2027-01-15", { positions: variant.hasLongNames ? 10 : 1 });
  const filled = await publishEvening(client, "2027-01-10", { type: "weekend_day" });
  await bookLocum({ client, vacancy: filled, locum: bookedLocum });
  await server.waitForDeliveries();
  server.clock.setTime("2027-01-01T12:00:00+01:00");
  await publishEvening(client, "2027-01-05");
  server.clock.setTime(TEST_START_TIME);
  return { user: client, link: "postings" };
}

function createPostingSetUp(linkSuffix, { isBooked = false } = {}) {
  return async (options) => {
    const { client, vacancy } = await setUpPosting(options, {
      isBooked: isBooked && options.state !== "empty",
    });
    return { user: client, link: `postings/${vacancy.id}${linkSuffix}` };
  };
}

async function setUpNewPosting({ server }) {
  await createLocums(server);
  return { user: await server.createClient(), link: "postings/new" };
}

async function storeRefusedDraft({ page, t, user }) {
  const posting = buildVacancyInput({
    type: "evening",
    startAt: "2027-01-07T17:00:00+01:00",
    endAt: "2027-01-07T23:00:00+01:00",
  });
  const drafts = [{ id: "1", posting, refusal: { message: t("validation.startInPast") } }];
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`aflos.account.${user.id}.drafts`, JSON.stringify({ state: { drafts }, version: 0 })],
  );
  await page.reload();
}

export const scenes = [
  {
    name: "my-postings",
    states: ["loaded", "empty", "loading", "failed", "offline"],
    setUp: setUpMyPostings,
  },
  {
    name: "my-postings-waiting",
    states: ["loaded", "empty"],
    async setUp(options) {
      const { client, vacancy } = await setUpPosting(options, {
        isBooked: options.state !== "empty",
      });
      const dates = [13, 14, 15, 18, 19].map((day) => `2027-01-${day}`);
      await client.api.post(`/vacancies/${vacancy.id}/repeat`, { dates });
      return { user: client, link: "postings" };
    },
    interact: ({ page, t }) =>
      page.getByRole("radio", { name: t("postings.filter.waiting") }).click(),
  },
  {
    name: "my-postings-drafts",
    setUp: setUpNewPosting,
    async interact({ page, t, user }) {
      await storeRefusedDraft({ page, t, user });
      const form = getPostingForm(page, t);
      await form.fillNightShift();
      await goOffline(page);
      await form.publishButton.click();
      await page.getByText(t("drafts.waiting")).waitFor();
    },
  },
  {
    name: "posting-detail",
    states: ["loaded", "empty", "failed", "offline"],
    setUp: createPostingSetUp("", { isBooked: true }),
  },
  {
    name: "posting-close-dialog",
    setUp: createPostingSetUp("", { isBooked: true }),
    interact: ({ page, t }) => page.getByRole("button", { name: t("postingDetail.close") }).click(),
  },
  { name: "post-shift", states: ["loaded", "offline"], setUp: setUpNewPosting },
  {
    name: "post-shift-filled-in",
    setUp: setUpNewPosting,
    async interact({ page, t }) {
      await getPostingForm(page, t).fillNightShift({ rate: "140,53" });
      await page.getByText(t("reach.locums", { count: 20 })).waitFor();
    },
  },
  {
    name: "post-shift-invalid",
    setUp: setUpNewPosting,
    async interact({ page, t }) {
      const form = getPostingForm(page, t);
      await form.fillNightShift({ end: "2027-01-12T08:00", rate: "1.250" });
      await form.publishButton.click();
    },
  },
  { name: "edit-posting-booked", setUp: createPostingSetUp("/edit", { isBooked: true }) },
  {
    name: "repeat-posting",
    setUp: createPostingSetUp("/repeat"),
    async interact({ page }) {
      for (const day of [14, 19, 21, 26]) {
        await page.getByRole("checkbox", { name: ` ${day} jan` }).click();
      }
    },
  },
];
