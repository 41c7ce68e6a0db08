import { HOUR_MS, MINUTE_MS } from "@aflos/rules/limits";
import { swipeLeft } from "../../browser/support/gestures.js";
import { bookLocum, publishVacancy, respondToVacancy } from "../../support/fixtures.js";

const ALL_STATES = ["loaded", "empty", "loading", "failed", "offline"];
const MESSAGE = "I know your post and can take this night. Happy to do the visits.";
const EXPLANATION =
  "Consultations and home visits with a driver, beside one other GP and two triage nurses. " +
  "Rest room available. Free parking behind the emergency entrance.";

function buildEvening(date) {
  const period = { startAt: `${date}T17:00:00+01:00`, endAt: `${date}T23:30:00+01:00` };
  return { type: "evening", ratePerHour: 118.5, ...period };
}

async function createShift(server) {
  const client = await server.createClient({ phone: "0331234567" });
  const locum = await server.createLocum({ bigNumber: "00000000101", phone: "0612345678" });
  const vacancy = await publishVacancy(client, { positions: 3, explanation: EXPLANATION });
  const colleague = await server.createLocum({ displayName: "Thijs Bakker" });
  await bookLocum({ client, locum: colleague, vacancy });
  server.clock.advanceBy(12 * MINUTE_MS);
  return { client, locum, vacancy, user: locum, link: `vacancies/${vacancy.id}` };
}

async function createResponse(server, statuses = []) {
  const shift = await createShift(server);
  const response = await respondToVacancy(shift.locum, shift.vacancy, { message: MESSAGE });
  for (const status of statuses) {
    server.clock.advanceBy(HOUR_MS);
    await shift.client.api.patch(`/responses/${response.id}`, { status });
  }
  return { ...shift, response };
}

async function bookEvening({ client, locum }, date) {
  await bookLocum({ client, locum, vacancy: await publishVacancy(client, buildEvening(date)) });
}

async function setUpSheet({ server }) {
  const shift = await createShift(server);
  const earlierVacancy = await publishVacancy(shift.client, buildEvening("2027-01-14"));
  await respondToVacancy(shift.locum, earlierVacancy, { message: "Available all evening." });
  return shift;
}

async function setUpMyResponses({ server, state }) {
  if (state === "empty") return { user: await server.createLocum(), link: "responses" };
  const shift = await createShift(server);
  const { client, locum, vacancy } = shift;
  for (const date of ["2027-02-03", "2027-01-22", "2027-01-16"]) await bookEvening(shift, date);
  const filledVacancy = await publishVacancy(client, buildEvening("2027-01-14"));
  const reserve = await respondToVacancy(locum, filledVacancy);
  await client.api.patch(`/responses/${reserve.id}`, { status: "viewed" });
  await bookLocum({ client, locum: await server.createLocum(), vacancy: filledVacancy });
  server.clock.advanceBy(2 * HOUR_MS);
  await respondToVacancy(locum, vacancy);
  return { user: locum, link: "responses" };
}

async function createBusyPosting(server) {
  const shift = await createResponse(server);
  const { client, vacancy } = shift;
  for (const date of ["2027-01-08", "2027-01-09"]) await bookEvening(shift, date);
  const locum = await server.createLocum({
    displayName: "Youssef Amrani",
    bigNumber: "00000000301",
  });
  await respondToVacancy(locum, vacancy);
  await bookEvening({ client: await server.createClient(), locum }, "2027-01-12");
  server.clock.setTime("2027-01-10T09:00:00+01:00");
  return { ...shift, user: client, link: `postings/${vacancy.id}` };
}

function pressButton(textKey) {
  return ({ page, t }) =>
    page
      .getByRole("button", { name: t(textKey), exact: true })
      .first()
      .click();
}

async function writeMessage({ page, t }) {
  await pressButton("vacancyDetail.respond")({ page, t });
  await page.getByRole("textbox", { name: t("respond.message") }).fill(MESSAGE);
}

export const scenes = [
  {
    name: "vacancy",
    states: ["loaded", "loading", "failed", "offline"],
    setUp: ({ server }) => createShift(server),
  },
  {
    name: "vacancy-overlap",
    async setUp({ server }) {
      const shift = await createShift(server);
      await bookEvening(shift, "2027-01-12");
      return shift;
    },
  },
  {
    name: "vacancy-closed",
    async setUp({ server }) {
      const shift = await createShift(server);
      await shift.client.api.patch(`/vacancies/${shift.vacancy.id}`, { status: "closed" });
      return shift;
    },
  },
  {
    name: "vacancy-not-found",
    setUp: async ({ server }) => ({ user: await server.createLocum(), link: "vacancies/404" }),
  },
  { name: "vacancy-responded", setUp: ({ server }) => createResponse(server, ["viewed"]) },
  { name: "vacancy-booked", setUp: ({ server }) => createResponse(server, ["viewed", "accepted"]) },
  {
    name: "vacancy-changed",
    async setUp({ server }) {
      const [client, locum] = [await server.createClient(), await server.createLocum()];
      const { id } = await publishVacancy(client);
      await respondToVacancy(locum, { id });
      const changes = { ratePerHour: 125, endAt: "2027-01-13T09:00:00+01:00" };
      await client.api.patch(`/vacancies/${id}`, changes);
      return { user: locum, link: `vacancies/${id}` };
    },
  },
  { name: "respond-sheet", setUp: setUpSheet, interact: writeMessage },
  {
    name: "respond-sheet-changed",
    setUp: setUpSheet,
    async interact({ page, t, client, vacancy }) {
      await writeMessage({ page, t });
      await client.api.patch(`/vacancies/${vacancy.id}`, { ratePerHour: 145 });
      await page.clock.fastForward("00:15");
      await page.getByText(t("changedTerms.title")).waitFor();
    },
  },
  {
    name: "withdraw-booking",
    async setUp({ server }) {
      const booking = await createResponse(server, ["accepted"]);
      server.clock.setTime("2027-01-12T09:00:00+01:00");
      return booking;
    },
    interact: pressButton("myResponses.withdraw"),
  },
  { name: "my-responses", states: ALL_STATES, setUp: setUpMyResponses },
  {
    name: "my-responses-swiped",
    setUp: setUpMyResponses,
    interact: ({ page, t }) =>
      swipeLeft(page.getByRole("button", { name: t("shiftTitle.evening") }).first()),
  },
  {
    name: "my-responses-accepted",
    setUp: setUpMyResponses,
    interact: ({ page, t }) =>
      page.getByRole("radio", { name: t("myResponses.filter.accepted") }).click(),
  },
  { name: "posting-responses", setUp: ({ server }) => createBusyPosting(server) },
  {
    name: "accept-dialog",
    setUp: ({ server }) => createBusyPosting(server),
    interact: pressButton("receivedResponses.accept"),
  },
  {
    name: "response-detail",
    states: ["loaded", "failed", "offline"],
    async setUp({ server }) {
      const { client, response } = await createBusyPosting(server);
      return { user: client, link: `responses/${response.id}` };
    },
  },
  {
    name: "response-detail-booked",
    async setUp({ server }) {
      const { client, response } = await createResponse(server, ["viewed", "accepted"]);
      return { user: client, link: `responses/${response.id}` };
    },
  },
  {
    name: "calendar-link",
    states: ["loaded", "empty", "failed", "offline"],
    async setUp({ server, state }) {
      const user = await server.createLocum();
      if (state !== "empty") await user.api.post("/calendar-link");
      return { user, link: "settings/calendar" };
    },
  },
];
