// Rules of posting that depend on several fields, the time or the stored vacancy.
import { createIssue } from "./field-errors.js";
import { HOUR_MS, MAX_SHIFT_HOURS, MINUTE_MS } from "./limits.js";
import { getDurationMs, hasEnded } from "./time.js";

// The sections of My postings, in order. "past" holds every posting that has ended.
export const POSTING_GROUPS = ["open", "filled", "closed", "past"];

const INSTANT_FIELDS = ["startAt", "endAt"];
const LOCKABLE_FIELDS = ["type", "locationText", "lat", "lng", ...INSTANT_FIELDS];
const POSTING_FIELDS = [...LOCKABLE_FIELDS, "ratePerHour", "positions", "explanation"];
const LOCUM_COUNT_STEP = 10;

export function pickPostingFields(vacancy) {
  return Object.fromEntries(POSTING_FIELDS.map((field) => [field, vacancy[field]]));
}

function isFieldChanged(field, original, edited) {
  return INSTANT_FIELDS.includes(field)
    ? new Date(original[field]).getTime() !== new Date(edited[field]).getTime()
    : original[field] !== edited[field];
}

export function listChangedFields(original, edited) {
  return POSTING_FIELDS.filter((field) => isFieldChanged(field, original, edited));
}

// Times are entered in minutes, so the current minute is not yet past.
function isPastMinute(instant, now) {
  return new Date(instant).getTime() < now.getTime() - (now.getTime() % MINUTE_MS);
}

/** `original` is the stored vacancy of an edit: its start may stay in the past. */
export function listPeriodIssues(period, { now, original }) {
  const issues = [];
  const isNewStart = !original || isFieldChanged("startAt", original, period);
  if (isNewStart && isPastMinute(period.startAt, now)) {
    issues.push(createIssue("startAt", "startInPast"));
  }

  const durationMs = getDurationMs(period);
  if (durationMs <= 0) {
    issues.push(createIssue("endAt", "endNotAfterStart"));
  } else if (durationMs > MAX_SHIFT_HOURS * HOUR_MS) {
    issues.push(createIssue("endAt", "shiftTooLong", { max: MAX_SHIFT_HOURS }));
  } else if (!isNewStart && hasEnded(period, now)) {
    issues.push(createIssue("endAt", "endInPast"));
  }
  return issues;
}

/** Only an active vacancy can be edited or closed. */
export function isActive(vacancy, now) {
  return ["open", "filled"].includes(vacancy.status) && !hasEnded(vacancy, now);
}

export function hasBookings(vacancy) {
  return vacancy.positionsFilled > 0;
}

/** Returns `{ field, code }` for the first change that a booking forbids, or null. */
export function findBookingConflict(original, edited) {
  if (!hasBookings(original)) return null;
  const lockedField = LOCKABLE_FIELDS.find((field) => isFieldChanged(field, original, edited));
  if (lockedField) return { field: lockedField, code: "terms_locked" };
  if (edited.ratePerHour < original.ratePerHour) {
    return { field: "ratePerHour", code: "rate_locked" };
  }
  if (edited.positions < original.positionsFilled) {
    return { field: "positions", code: "positions_below_filled" };
  }
  return null;
}

/** After such a change, a waiting locum must confirm before they can be accepted. */
export function requiresConfirmation(original, edited) {
  return (
    edited.ratePerHour < original.ratePerHour ||
    LOCKABLE_FIELDS.some((field) => isFieldChanged(field, original, edited))
  );
}

/** Rounds to tens, so that a count reveals nothing about one locum. 0 means "fewer than 10". */
export function roundLocumCount(locumCount) {
  if (locumCount < LOCUM_COUNT_STEP) return 0;
  return Math.round(locumCount / LOCUM_COUNT_STEP) * LOCUM_COUNT_STEP;
}
