import assert from "node:assert/strict";
import { test } from "node:test";
import { listPeriodIssues, roundLocumCount } from "@aflos/rules/postings";
import { getRepeatedPeriod } from "@aflos/rules/repeat";
import { addCalendarDays, toDutchWallTime } from "@aflos/rules/time";
import fc from "fast-check";

test("locum counts are rounded to tens, and below 10 to 0", () => {
  assert.deepEqual([0, 9, 10, 14, 15, 1234].map(roundLocumCount), [0, 0, 10, 10, 20, 1230]);
});

test("a start in the current minute is not in the past", () => {
  const period = { startAt: "2027-01-08T12:00:00Z", endAt: "2027-01-08T18:00:00Z" };
  assert.deepEqual(listPeriodIssues(period, { now: new Date("2027-01-08T12:00:59Z") }), []);
});

test("a repeated night keeps its clock times on any date", () => {
  const night = { startAt: "2027-03-27T23:00:00+01:00", endAt: "2027-03-28T08:00:00+02:00" };
  const property = fc.property(fc.integer({ min: 0, max: 730 }), (dayCount) => {
    const date = addCalendarDays("2027-01-01", dayCount);
    const { startAt, endAt } = getRepeatedPeriod(night, date);
    assert.equal(toDutchWallTime(startAt), `${date}T23:00`);
    assert.equal(toDutchWallTime(endAt), `${addCalendarDays(date, 1)}T08:00`);
  });
  fc.assert(property, { seed: 6 });
});
