import assert from "node:assert/strict";
import { test } from "node:test";
import {
  formatDay,
  formatEuros,
  formatFullShiftPeriod,
  formatShiftPeriod,
} from "@aflos/rules/formats";

// The formats must not depend on the zone of the device.
process.env.TZ = "America/New_York";

const now = new Date("2027-01-08T12:00:00Z");
const night = { startAt: "2027-01-12T22:00:00Z", endAt: "2027-01-13T07:00:00Z" };
const evening = { startAt: "2027-01-14T16:00:00Z", endAt: "2027-01-14T22:00:00Z" };

test("a shift within one day names the day once", () => {
  assert.equal(formatShiftPeriod(evening, "en", now), "Thu 14 Jan, 17:00 – 23:00");
});

test("an overnight shift names the weekday of its end", () => {
  assert.equal(formatShiftPeriod(night, "en", now), "Tue 12 Jan, 23:00 – Wed 08:00");
});

test("the full period names both dates in Dutch", () => {
  assert.equal(formatFullShiftPeriod(night, "nl", now), "di 12 jan, 23:00 – wo 13 jan, 08:00");
});

test("a distant day includes its year", () => {
  assert.equal(formatDay("2028-01-12T12:00:00Z", "en", now), "Wed 12 Jan 2028");
});

for (const [euros, language, expected] of [
  [1215, "en", "€1,215"],
  [1405.3, "en", "€1,405.30"],
  [1124.24, "nl", "€\u00a01.124,24"],
]) {
  test(`formatEuros(${euros}, ${language}) returns ${expected}`, () => {
    assert.equal(formatEuros(euros, language), expected);
  });
}
