import assert from "node:assert/strict";
import { test } from "node:test";
import { EMPTY_FORM_VALUES, toFormValues, validateFormValues } from "@aflos/rules/posting-form";
import { listChangedFields } from "@aflos/rules/postings";
import { proposeEnd, proposeStart } from "@aflos/rules/usual-hours";
import { getTranslate } from "../../server/src/texts.js";
import { buildVacancyInput } from "../support/fixtures.js";

// A Friday.
const now = new Date("2027-01-08T18:00:00+01:00");
const t = getTranslate("en");

function validate(overrides) {
  const values = { ...toFormValues(buildVacancyInput(), "en"), ...overrides };
  return validateFormValues(values, { now, t });
}

const TYPED_RATES = { "107,46": 107.46, 107.46: 107.46, "€ 150,-": 150, "107,5": 107.5 };

for (const [typedRate, expectedRate] of Object.entries(TYPED_RATES)) {
  test(`the typed rate ${typedRate} is ${expectedRate}`, () => {
    assert.equal(validate({ ratePerHour: typedRate }).posting.ratePerHour, expectedRate);
  });
}

for (const typedRate of ["1.250", "107,465"]) {
  test(`the ambiguous rate ${typedRate} gets a field message`, () => {
    const { sentences } = validate({ ratePerHour: typedRate });
    assert.deepEqual(sentences, { ratePerHour: t("validation.eurosFormat") });
  });
}

test("a start that summer time skips gets a field message", () => {
  const { sentences } = validate({ startAt: "2027-03-28T02:30", endAt: "2027-03-28T08:00" });
  assert.deepEqual(sentences, { startAt: t("validation.skippedTime") });
});

test("an end before the start is reported while other fields are still empty", () => {
  const period = { startAt: "2027-01-12T23:00", endAt: "2027-01-12T08:00" };
  const { sentences } = validate({ ...EMPTY_FORM_VALUES, ...period });
  assert.equal(sentences.endAt, "The end must be after the start.");
});

test("a typed location without coordinates must be chosen first", () => {
  const { sentences } = validate({ location: { text: "Amersf", lat: null, lng: null } });
  assert.equal(sentences.locationText, t("validation.chooseLocation"));
});

for (const language of ["en", "nl"]) {
  test(`opening and saving the form in ${language} changes no field`, () => {
    const original = buildVacancyInput({
      ratePerHour: 107.5,
      startAt: "2027-10-30T23:00:30+02:00",
      // The second 02:30 of that night.
      endAt: "2027-10-31T02:30:00+01:00",
    });
    const { posting } = validateFormValues(toFormValues(original, language), { original, now, t });
    assert.deepEqual(listChangedFields(original, posting), []);
  });
}

const EXPECTED_PROPOSALS = {
  evening: ["2027-01-09T17:00", "2027-01-09T23:00"],
  night: ["2027-01-08T23:00", "2027-01-09T08:00"],
  weekend_day: ["2027-01-09T08:00", "2027-01-09T17:00"],
  weekend_night: ["2027-01-09T23:00", "2027-01-10T08:00"],
};

for (const [type, expectedPeriod] of Object.entries(EXPECTED_PROPOSALS)) {
  test(`${type} proposes its next usual hours`, () => {
    const start = proposeStart(type, now);
    assert.deepEqual([start, proposeEnd(type, start)], expectedPeriod);
  });
}

test("no end is proposed for an evening that starts at 23:00", () => {
  assert.equal(proposeEnd("evening", "2027-01-12T23:00"), null);
});
