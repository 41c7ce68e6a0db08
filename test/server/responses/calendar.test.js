import assert from "node:assert/strict";
import { after, test } from "node:test";
import { publishVacancy, respondToVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";
import {
  createBookedScenario,
  createWaitingScenario,
  EVENING,
  setStatus,
  suppressAlerts,
} from "./support.js";

const server = await startTestServer();
await suppressAlerts(server);
after(() => server.stop());

/** Returns the values of every content line named `name`. Any line break ends a line. */
function getValues(calendar, name) {
  const lines = calendar.replaceAll("\r\n ", "").split(/[\r\n]+/);
  const prefix = `${name}:`;
  return lines.filter((line) => line.startsWith(prefix)).map((line) => line.slice(prefix.length));
}

function requestBookingFile(user, response) {
  return user.api.request("GET", `/responses/${response.id}/booking.ics`);
}

function requestSubscription({ url }) {
  return server.anonymousApi.request("GET", new URL(url).pathname);
}

test("a booking's file has its title, times and location", async () => {
  const { locum, response } = await createBookedScenario(server);
  const { headers, body } = await requestBookingFile(locum, response);
  assert.equal(headers.get("Content-Type"), "text/calendar; charset=utf-8");
  assert.deepEqual(
    ["SUMMARY", "DTSTART", "DTEND", "LOCATION"].flatMap((name) => getValues(body, name)),
    [
      "Night shift · Huisartsenpost De Linde",
      "20270112T220000Z",
      "20270113T070000Z",
      "Maatweg 3\\, Amersfoort",
    ],
  );
});

test("a waiting response has no file", async () => {
  const { locum, response } = await createWaitingScenario(server);
  assert.equal((await requestBookingFile(locum, response)).status, 404);
});

test("another locum cannot get a booking's file", async () => {
  const { response } = await createBookedScenario(server);
  assert.equal((await requestBookingFile(await server.createLocum(), response)).status, 404);
});

test("line breaks and markup in a posting stay text in the calendar", async () => {
  const explanation = '<b>"100%"</b>; 🙂\r\nEND:VEVENT\rBEGIN:VEVENT\nSUMMARY:Other';
  const { locum, response } = await createBookedScenario(server, { explanation });
  const { body } = await requestBookingFile(locum, response);
  assert.deepEqual(getValues(body, "BEGIN"), ["VCALENDAR", "VEVENT"]);
  assert.match(getValues(body, "DESCRIPTION")[0], /<b>"100%"<\/b>\\; 🙂\\nEND:VEVENT\\nBEGIN/u);
});

test("the link is off until it is created", async () => {
  const { api } = await server.createLocum();
  assert.deepEqual(await api.get("/calendar-link"), { url: null });
  assert.deepEqual(await api.post("/calendar-link"), await api.get("/calendar-link"));
});

test("the link lists bookings but no waiting responses", async () => {
  const { client, locum } = await createBookedScenario(server);
  await respondToVacancy(locum, await publishVacancy(client, EVENING));
  const { body } = await requestSubscription(await locum.api.post("/calendar-link"));
  assert.deepEqual(getValues(body, "STATUS"), ["CONFIRMED"]);
});

test("a cancelled booking keeps its UID and time, with a higher sequence", async () => {
  const { client, locum, vacancy, response } = await createBookedScenario(server);
  const link = await locum.api.post("/calendar-link");
  const { body: booked } = await requestSubscription(link);
  await setStatus(locum, response, "withdrawn");
  await client.api.patch(`/vacancies/${vacancy.id}`, EVENING);

  const { body: cancelled } = await requestSubscription(link);
  assert.deepEqual(getValues(cancelled, "STATUS"), ["CANCELLED"]);
  assert.deepEqual(getValues(cancelled, "UID"), getValues(booked, "UID"));
  assert.deepEqual(getValues(cancelled, "DTSTART"), getValues(booked, "DTSTART"));
  assert.ok(Number(getValues(cancelled, "SEQUENCE")) > Number(getValues(booked, "SEQUENCE")));
});

test("renewing the link ends the previous one", async () => {
  const { api } = await server.createLocum();
  const previousLink = await api.post("/calendar-link");
  const newLink = await api.post("/calendar-link");
  assert.equal((await requestSubscription(previousLink)).status, 404);
  assert.equal((await requestSubscription(newLink)).status, 200);
});

test("switching the link off ends it", async () => {
  const { api } = await server.createLocum();
  const link = await api.post("/calendar-link");
  await api.delete("/calendar-link");
  assert.equal((await requestSubscription(link)).status, 404);
});

test("the stored nonce without its signature opens nothing", async () => {
  const { url } = await (await server.createLocum()).api.post("/calendar-link");
  const unsignedUrl = url.replace(/\w{32}(?=\/aflos)/, "0".repeat(32));
  assert.equal((await requestSubscription({ url: unsignedUrl })).status, 404);
});
