// Converts between a posting and its form values: wall times, a typed rate and one location.
import { createIssue, describeIssues, validateInput } from "./field-errors.js";
import { parseEuros } from "./money.js";
import { findBookingConflict, listPeriodIssues } from "./postings.js";
import { postingInputSchema } from "./schemas/postings.js";
import { parseDutchWallTime, toDutchWallTime } from "./time.js";

const DECIMAL_SEPARATORS = { en: ".", nl: "," };

// In the order of the form.
export const EMPTY_FORM_VALUES = {
  location: null,
  type: null,
  startAt: null,
  endAt: null,
  ratePerHour: "",
  positions: 1,
  explanation: "",
};

function formatTypedRate(euros, language) {
  if (Number.isInteger(euros)) return String(euros);
  return euros.toFixed(2).replace(".", DECIMAL_SEPARATORS[language]);
}

export function toFormValues(posting, language) {
  return {
    location: { text: posting.locationText, lat: posting.lat, lng: posting.lng },
    type: posting.type,
    startAt: toDutchWallTime(posting.startAt),
    endAt: toDutchWallTime(posting.endAt),
    ratePerHour: formatTypedRate(posting.ratePerHour, language),
    positions: posting.positions,
    explanation: posting.explanation,
  };
}

// An unchanged wall time keeps `originalInstant`, which may have seconds or lie in a repeated hour.
function toInstant(wallTime, originalInstant) {
  if (!wallTime) return undefined;
  if (originalInstant && toDutchWallTime(originalInstant) === wallTime) return originalInstant;
  return parseDutchWallTime(wallTime)?.toISOString();
}

/** A field that is empty or cannot be parsed is undefined. `original` is the edited vacancy. */
export function toPartialPosting(values, original) {
  return {
    type: values.type ?? undefined,
    locationText: values.location?.text,
    lat: values.location?.lat,
    lng: values.location?.lng,
    startAt: toInstant(values.startAt, original?.startAt),
    endAt: toInstant(values.endAt, original?.endAt),
    ratePerHour: parseEuros(values.ratePerHour) ?? undefined,
    positions: values.positions,
    explanation: values.explanation,
  };
}

function listConversionIssues(values, posting) {
  return [
    typeof posting.lat !== "number" && createIssue("locationText", "chooseLocation"),
    !posting.type && createIssue("type", "chooseShiftType"),
    values.startAt && !posting.startAt && createIssue("startAt", "skippedTime"),
    values.endAt && !posting.endAt && createIssue("endAt", "skippedTime"),
    values.ratePerHour.trim() &&
      posting.ratePerHour === undefined &&
      createIssue("ratePerHour", "eurosFormat"),
  ].filter(Boolean);
}

/** Returns `{ posting, sentences }`; `sentences` is keyed like an error's `fields`, empty if valid. */
export function validateFormValues(values, { original, now, t }) {
  const posting = toPartialPosting(values, original);
  const { data, issues: schemaIssues = [] } = validateInput(postingInputSchema, posting);
  const hasPeriod = posting.startAt && posting.endAt;
  const periodIssues = hasPeriod ? listPeriodIssues(posting, { now, original }) : [];
  const issues = [...listConversionIssues(values, posting), ...schemaIssues, ...periodIssues];
  const sentences = describeIssues(issues, t);

  const conflict = data && original && findBookingConflict(original, data);
  if (conflict) sentences[conflict.field] = t(`errors.${conflict.code}`);
  return { posting: data, sentences };
}
