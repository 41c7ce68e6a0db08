import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@aflos/rules/limits";
import {
  getDurationHours,
  getDutchDayStart,
  parseDutchWallTime,
  toDutchDate,
  toDutchWallTime,
} from "@aflos/rules/time";
import fc from "fast-check";

test("a wall time that summer time skips has no instant", () => {
  assert.equal(parseDutchWallTime("2027-03-28T02:30"), null);
});

test("a repeated wall time resolves to its first occurrence", () => {
  assert.deepEqual(parseDutchWallTime("2027-10-31T02:30"), new Date("2027-10-31T02:30:00+02:00"));
});

test("a day starts at 00:00 Dutch time", () => {
  assert.deepEqual(getDutchDayStart("2027-04-01"), new Date("2027-03-31T22:00:00Z"));
});

test("00:30 Dutch time belongs to the Dutch date, not the UTC date", () => {
  assert.equal(toDutchDate("2027-03-31T22:30:00Z"), "2027-04-01");
});

for (const [start, end, expectedHours] of [
  ["2027-03-27T23:00", "2027-03-28T08:00", 8],
  ["2027-10-30T23:00", "2027-10-31T08:00", 10],
]) {
  test(`the night from ${start} lasts ${expectedHours} real hours`, () => {
    const shift = { startAt: parseDutchWallTime(start), endAt: parseDutchWallTime(end) };
    assert.equal(getDurationHours(shift), expectedHours);
  });
}

test("an instant survives the round trip through its wall time, the repeated hour aside", () => {
  const minutesSinceEpoch = fc.integer({ min: 29_000_000, max: 35_000_000 });
  const roundTrip = fc.property(minutesSinceEpoch, (minutes) => {
    const instant = new Date(minutes * MINUTE_MS);
    const differenceMs = instant - parseDutchWallTime(toDutchWallTime(instant));
    const isRepeatedHour =
      /-10-(2[5-9]|3\d)T01/.test(instant.toISOString()) && !instant.getUTCDay();
    assert.equal(differenceMs, isRepeatedHour ? HOUR_MS : 0);
  });
  fc.assert(roundTrip, { seed: 1, numRuns: 2000 });
});

test("a wall time equals the time zone database's, for every hour of a year", () => {
  const options = { timeZone: "Europe/Amsterdam", dateStyle: "short", timeStyle: "short" };
  const isoLikeFormat = new Intl.DateTimeFormat("sv-SE", options);
  for (let timestamp = Date.UTC(2027); timestamp < Date.UTC(2028); timestamp += HOUR_MS) {
    assert.equal(toDutchWallTime(timestamp), isoLikeFormat.format(timestamp).replace(" ", "T"));
  }
});
