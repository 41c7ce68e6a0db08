import assert from "node:assert/strict";
import { test } from "node:test";
import { findWaitingObstacle, isShortNotice, listChangedTerms } from "@aflos/rules/response-moves";
import { buildVacancyInput } from "../support/fixtures.js";

const now = new Date("2027-01-08T12:00:00+01:00");
const openVacancy = buildVacancyInput({ status: "open" });

for (const [expectedObstacle, vacancyFields, responseFields] of [
  [null, {}, {}],
  [null, { status: "filled" }, { status: "accepted" }],
  ["filled", { status: "filled" }, { needsConfirmation: true }],
  ["closed", { status: "closed" }, {}],
  ["removed", { status: "closed", removed: true }, {}],
  ["expired", { endAt: now.toISOString() }, {}],
  ["termsChanged", {}, { needsConfirmation: true }],
  ["overlap", {}, { overlapsBooking: true }],
]) {
  const input = JSON.stringify([vacancyFields, responseFields]);
  test(`the obstacle for ${input} is ${expectedObstacle}`, () => {
    const vacancy = { ...openVacancy, ...vacancyFields };
    const response = { status: "sent", ...responseFields };
    assert.equal(findWaitingObstacle({ response, vacancy, now }), expectedObstacle);
  });
}

test("short notice begins exactly 48 hours before the start", () => {
  assert.equal(isShortNotice(openVacancy, new Date("2027-01-10T22:59:00+01:00")), false);
  assert.equal(isShortNotice(openVacancy, new Date("2027-01-10T23:00:00+01:00")), true);
});

test("a new end and rate are changed terms, and a new explanation is not", () => {
  const changes = { endAt: "2027-01-13T09:00:00+01:00", ratePerHour: 120, explanation: "New" };
  assert.deepEqual(listChangedTerms(openVacancy, { ...openVacancy, ...changes }), ["time", "rate"]);
});
