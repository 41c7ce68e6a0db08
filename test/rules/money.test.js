import assert from "node:assert/strict";
import { test } from "node:test";
import { getTotalPay, parseEuros } from "@aflos/rules/money";

for (const [text, expected] of [
  ["107,46", 107.46],
  ["107.46", 107.46],
  ["€ 150,-", 150],
  ["107,5", 107.5],
  [" 135 euro ", 135],
  ["1.250", null],
  ["107,465", null],
  ["-5", null],
  ["", null],
]) {
  test(`parseEuros(${JSON.stringify(text)}) returns ${expected}`, () => {
    assert.equal(parseEuros(text), expected);
  });
}

for (const [startAt, endAt, expected] of [
  ["2027-03-27T23:00:00+01:00", "2027-03-28T08:00:00+02:00", 1124.24],
  ["2027-10-30T23:00:00+02:00", "2027-10-31T08:00:00+01:00", 1405.3],
]) {
  test(`the night from ${startAt} at 140.53 pays ${expected}`, () => {
    assert.equal(getTotalPay({ startAt, endAt, ratePerHour: 140.53 }), expected);
  });
}
