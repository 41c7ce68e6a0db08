import { HOUR_MS } from "./limits.js";
import { getTotalPay, toCents } from "./money.js";
import { getDurationMs, hasEnded, toDutchDate } from "./time.js";

/** Returns "YYYY-MM". A shift counts in full toward the month of its start in Dutch time. */
export function getShiftMonth(shift) {
  return toDutchDate(shift.startAt).slice(0, 7);
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function summarizeShifts(shifts, now) {
  const workedCount = shifts.filter((shift) => hasEnded(shift, now)).length;
  return {
    workedCount,
    upcomingCount: shifts.length - workedCount,
    hours: sumValues(shifts.map(getDurationMs)) / HOUR_MS,
    pay: sumValues(shifts.map((shift) => toCents(getTotalPay(shift)))) / 100,
  };
}

/** Returns the totals of `shifts` per month, in order of first occurrence. */
export function summarizeByMonth(shifts, now) {
  const shiftsByMonth = new Map();
  for (const shift of shifts) {
    const month = getShiftMonth(shift);
    if (!shiftsByMonth.has(month)) shiftsByMonth.set(month, []);
    shiftsByMonth.get(month).push(shift);
  }
  return Array.from(shiftsByMonth, ([month, group]) => ({ month, ...summarizeShifts(group, now) }));
}
