// A month is "YYYY-MM". The arithmetic is in UTC, so the device's time zone has no effect.
import { addCalendarDays } from "@aflos/rules/time";

const DAYS_PER_WEEK = 7;

export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonths(month, monthCount) {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** Returns the weeks that overlap `month`, each as its seven calendar dates from Monday. */
export function listWeeks(month) {
  const firstDate = `${month}-01`;
  const daysSinceMonday = (new Date(firstDate).getUTCDay() + 6) % DAYS_PER_WEEK;
  const weeks = [];
  let monday = addCalendarDays(firstDate, -daysSinceMonday);
  while (getMonth(monday) <= month) {
    weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(monday, index)));
    monday = addCalendarDays(monday, DAYS_PER_WEEK);
  }
  return weeks;
}
