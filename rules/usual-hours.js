// Proposals for the posting form. All times here are Dutch wall times ("YYYY-MM-DDTHH:mm").
import { HOUR_MS } from "./limits.js";
import { addCalendarDays, toDutchWallTime } from "./time.js";

const USUAL_HOURS = {
  evening: { startTime: "17:00", endTime: "23:00" },
  night: { startTime: "23:00", endTime: "08:00" },
  weekend_day: { startTime: "08:00", endTime: "17:00", isWeekendOnly: true },
  weekend_night: { startTime: "23:00", endTime: "08:00", isWeekendOnly: true },
  other: { startTime: "08:00", endTime: "17:00" },
};
const WEEKEND_DAY_NUMBERS = [6, 0];
// An evening and the following night; a longer shift is never proposed.
const MAX_PROPOSED_HOURS = 15;

function isWeekend(date) {
  return WEEKEND_DAY_NUMBERS.includes(new Date(date).getUTCDay());
}

function findNextWallTime(afterWallTime, time, isWeekendOnly = false) {
  let date = afterWallTime.slice(0, 10);
  while (`${date}T${time}` <= afterWallTime || (isWeekendOnly && !isWeekend(date))) {
    date = addCalendarDays(date, 1);
  }
  return `${date}T${time}`;
}

/** Returns the next usual start of a shift of `type`. */
export function proposeStart(type, now) {
  const { startTime, isWeekendOnly } = USUAL_HOURS[type];
  return findNextWallTime(toDutchWallTime(now), startTime, isWeekendOnly);
}

/** Returns the usual end of a shift of `type` after `start`, or null if that is implausibly late. */
export function proposeEnd(type, start) {
  const end = findNextWallTime(start, USUAL_HOURS[type].endTime);
  const clockHours = (Date.parse(`${end}Z`) - Date.parse(`${start}Z`)) / HOUR_MS;
  return clockHours <= MAX_PROPOSED_HOURS ? end : null;
}
