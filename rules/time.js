// Three representations: an instant (Date or ISO string with offset), a calendar date
// ("YYYY-MM-DD") and a wall time ("YYYY-MM-DDTHH:mm"). The last two are always Dutch time.
import { DAY_MS, HOUR_MS } from "./limits.js";

export const DUTCH_TIME_ZONE = "Europe/Amsterdam";

const MAX_CACHED_OFFSETS = 20_000;
const offsetMsByHour = new Map();
const dutchHourFormat = new Intl.DateTimeFormat("en-GB", {
  timeZone: DUTCH_TIME_ZONE,
  hour: "numeric",
});

// Hermes cannot format an offset, so it is derived from the hour. The result is taken modulo 12,
// so that it is the same on a 12-hour and a 24-hour clock.
function computeDutchOffsetMs(timestamp) {
  const dutchHour = Number.parseInt(dutchHourFormat.format(timestamp), 10);
  return ((dutchHour - new Date(timestamp).getUTCHours() + 24) % 12) * HOUR_MS;
}

// Cached, because Intl is slow on phones. The offset changes only on the hour.
function getDutchOffsetMs(timestamp) {
  const hour = Math.floor(timestamp / HOUR_MS);
  if (!offsetMsByHour.has(hour)) {
    if (offsetMsByHour.size >= MAX_CACHED_OFFSETS) offsetMsByHour.clear();
    offsetMsByHour.set(hour, computeDutchOffsetMs(timestamp));
  }
  return offsetMsByHour.get(hour);
}

export function toDutchWallTime(instant) {
  const timestamp = new Date(instant).getTime();
  return new Date(timestamp + getDutchOffsetMs(timestamp)).toISOString().slice(0, 16);
}

export function toDutchDate(instant) {
  return toDutchWallTime(instant).slice(0, 10);
}

/**
 * Returns the instant of `wallTime`, or null if the start of summer time skips it.
 * A wall time that the end of summer time repeats resolves to its first occurrence.
 */
export function parseDutchWallTime(wallTime) {
  const timestampAsUtc = Date.parse(`${wallTime}:00Z`);
  const candidates = [timestampAsUtc - DAY_MS, timestampAsUtc + DAY_MS]
    .map(getDutchOffsetMs)
    .map((offsetMs) => new Date(timestampAsUtc - offsetMs));
  return candidates.find((candidate) => toDutchWallTime(candidate) === wallTime) ?? null;
}

export function getDutchDayStart(date) {
  return parseDutchWallTime(`${date}T00:00`);
}

export function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countCalendarDays(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function getDurationMs({ startAt, endAt }) {
  return new Date(endAt) - new Date(startAt);
}

export function getDurationHours(shift) {
  return getDurationMs(shift) / HOUR_MS;
}

export function hasStarted({ startAt }, now) {
  return new Date(startAt) <= now;
}

export function hasEnded({ endAt }, now) {
  return new Date(endAt) <= now;
}
