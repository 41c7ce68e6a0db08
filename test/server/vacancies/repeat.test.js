import assert from "node:assert/strict";
import { after, before, beforeEach, test } from "node:test";
import { getTotalPay } from "@aflos/rules/money";
import { addCalendarDays, getDurationHours, toDutchDate } from "@aflos/rules/time";
import { insertVacancies } from "../../../server/src/vacancies/queries.js";
import { bookLocum, buildVacancyInput, publishVacancy } from "../../support/fixtures.js";
import { TEST_START_TIME } from "../../support/test-clock.js";
import { startTestServer } from "../../support/test-server.js";
import { countVacancies, requestPublish } from "./support.js";

const WINTER_EVENING = { startAt: "2027-03-20T17:00:00+01:00", endAt: "2027-03-20T23:00:00+01:00" };

let server;
let client;

before(async () => (server = await startTestServer()));
after(() => server.stop());
beforeEach(async () => {
  server.clock.setTime(TEST_START_TIME);
  client = await server.createClient();
});

function requestRepeat(vacancy, body, headers) {
  return client.api.request("POST", `/vacancies/${vacancy.id}/repeat`, body, headers);
}

function listDates(dateCount) {
  return Array.from({ length: dateCount }, (_, index) => addCalendarDays("2027-02-01", index));
}

function insertVacanciesToday(vacancyCount) {
  const postings = Array(vacancyCount).fill(buildVacancyInput());
  return insertVacancies(server.db, { clientId: client.id, postings, now: server.clock.now() });
}

test("a copy starts at the same Dutch clock time after summer time begins", async () => {
  const vacancy = await publishVacancy(client, WINTER_EVENING);

  const { body } = await requestRepeat(vacancy, { dates: ["2027-04-03"] });

  assert.equal(body.items[0].startAt, new Date("2027-04-03T17:00:00+02:00").toISOString());
});

test("one alert mail lists every copy in Dutch time", async () => {
  const vacancy = await publishVacancy(client, WINTER_EVENING);
  await server.waitForDeliveries();
  const locum = await server.createLocum();

  await requestRepeat(vacancy, { dates: ["2027-03-27", "2027-04-03"] });
  await server.waitForDeliveries();

  const mails = server.inbox.listMailsTo(locum.email);
  assert.equal(mails.length, 1);
  assert.match(mails[0].text, /Sat 27 Mar, 17:00.*Sat 3 Apr, 17:00/s);
});

test("copies on the nights of a clock change pay for the real hours", async () => {
  const vacancy = await publishVacancy(client, { ratePerHour: 140.53 });

  const { body } = await requestRepeat(vacancy, { dates: ["2027-03-27", "2027-10-30"] });

  assert.deepEqual(body.items.map(getDurationHours), [8, 10]);
  assert.deepEqual(body.items.map(getTotalPay), [1124.24, 1405.3]);
});

test("a copy of a filled, ended vacancy is open and empty", async () => {
  const vacancy = await publishVacancy(client);
  await bookLocum({ client, vacancy, locum: await server.createLocum() });
  server.clock.setTime(vacancy.endAt);

  const { body } = await requestRepeat(vacancy, { dates: ["2027-02-01"] });

  assert.deepEqual([body.items[0].status, body.items[0].positionsFilled], ["open", 0]);
});

test("31 dates are published, and a date given twice counts once", async () => {
  const vacancy = await publishVacancy(client);
  const { body } = await requestRepeat(vacancy, { dates: [...listDates(31), "2027-02-01"] });
  assert.equal(body.items.length, 31);
});

for (const dateCount of [0, 32]) {
  test(`${dateCount} dates are refused`, async () => {
    const vacancy = await publishVacancy(client);
    const { body } = await requestRepeat(vacancy, { dates: listDates(dateCount) });
    assert.deepEqual(body.fields, { dates: "Choose 1 to 31 dates." });
  });
}

test("one date in the past publishes nothing and is named", async () => {
  const vacancy = await publishVacancy(client);

  const { body } = await requestRepeat(vacancy, { dates: ["2027-02-01", "2027-01-07"] });

  assert.equal(body.fields.dates, "On Thu 7 Jan this shift would start in the past.");
  assert.equal(await countVacancies(server, client), 1);
});

test("a date on which the start time does not exist is refused", async () => {
  const vacancy = await publishVacancy(client, { startAt: "2027-01-13T02:30:00+01:00" });

  const { body } = await requestRepeat(vacancy, { dates: ["2027-03-28"] });

  assert.equal(body.fields.dates, "On Sun 28 Mar the clock change makes these times impossible.");
});

test("a retry with the same Idempotency-Key returns the same copies", async () => {
  const vacancy = await publishVacancy(client);
  const headers = { "Idempotency-Key": "repeat-1" };
  const first = await requestRepeat(vacancy, { dates: listDates(3) }, headers);

  const retry = await requestRepeat(vacancy, { dates: listDates(3) }, headers);

  assert.deepEqual(retry.body, first.body);
  assert.equal(await countVacancies(server, client), 4);
});

test("repeating from a stale version is refused", async () => {
  const vacancy = await publishVacancy(client);
  await client.api.patch(`/vacancies/${vacancy.id}`, { ratePerHour: 200 });

  const { body } = await requestRepeat(vacancy, { dates: listDates(1), version: 1 });

  assert.equal(body.error, "posting_changed");
});

test("another client's vacancy cannot be repeated", async () => {
  const vacancy = await publishVacancy(await server.createClient());
  assert.equal((await requestRepeat(vacancy, { dates: listDates(1) })).status, 404);
});

test("concurrent requests cannot exceed 500 postings a day", async () => {
  await insertVacanciesToday(498);

  const results = await Promise.all([1, 2, 3, 4].map(() => requestPublish(client)));

  assert.deepEqual(results.map(({ status }) => status).sort(), [201, 201, 429, 429]);
});

test("a repeat that would exceed the daily limit publishes nothing", async () => {
  const [id] = await insertVacanciesToday(498);

  const { status } = await requestRepeat({ id }, { dates: listDates(3) });

  assert.equal(status, 429);
  assert.equal(await countVacancies(server, client), 498);
});

test("the daily limit lasts until Dutch midnight", async () => {
  await insertVacanciesToday(500);
  server.clock.setTime("2027-01-08T23:00:00+01:00");
  const refusal = await requestPublish(client);
  assert.equal(Math.round(refusal.headers.get("Retry-After") / 60), 60);

  server.clock.setTime("2027-01-09T00:00:00+01:00");

  assert.equal((await requestPublish(client)).status, 201);
});

test("the feed lists dates that were published together soonest first", async () => {
  const vacancy = await publishVacancy(client, WINTER_EVENING);
  await requestRepeat(vacancy, { dates: listDates(3) });
  const locum = await server.createLocum();
  await server.db.execute("UPDATE vacancies SET status = 'closed' WHERE client_id <> $1", [
    client.id,
  ]);

  const { items } = await locum.api.get("/vacancies?matching=me&limit=3");

  assert.deepEqual(
    items.map(({ startAt }) => toDutchDate(startAt)),
    listDates(3),
  );
});
