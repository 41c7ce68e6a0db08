import { createIssue } from "./field-errors.js";
import { formatCalendarDate } from "./formats.js";
import { listPeriodIssues } from "./postings.js";
import {
  addCalendarDays,
  countCalendarDays,
  parseDutchWallTime,
  toDutchDate,
  toDutchWallTime,
} from "./time.js";

function addDaysAtSameClockTime(instant, dayCount) {
  const [date, time] = toDutchWallTime(instant).split("T");
  return parseDutchWallTime(`${addCalendarDays(date, dayCount)}T${time}`);
}

/**
 * Returns `shift`'s Dutch clock times, starting on the calendar date `date`.
 * `startAt` or `endAt` is null if the start of summer time skips it.
 */
export function getRepeatedPeriod(shift, date) {
  const dayCount = countCalendarDays(toDutchDate(shift.startAt), date);
  return {
    startAt: addDaysAtSameClockTime(shift.startAt, dayCount),
    endAt: addDaysAtSameClockTime(shift.endAt, dayCount),
  };
}

/** Returns the validation key that says why `shift` cannot be repeated on `date`, or null. */
export function findRepeatErrorKey(shift, date, now) {
  const period = getRepeatedPeriod(shift, date);
  if (!period.startAt || !period.endAt) return "repeatClockChange";
  const [issue] = listPeriodIssues(period, { now });
  if (!issue) return null;
  return issue.path[0] === "startAt" ? "repeatInPast" : "repeatClockChange";
}

export function listRepeatIssues(shift, dates, { now, language }) {
  return dates.flatMap((date) => {
    const errorKey = findRepeatErrorKey(shift, date, now);
    if (!errorKey) return [];
    return [createIssue("dates", errorKey, { date: formatCalendarDate(date, language, now) })];
  });
}
