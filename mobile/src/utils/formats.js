import * as formats from "@aflos/rules/formats";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@aflos/rules/limits";
import { getTotalPay } from "@aflos/rules/money";
import { countCalendarDays, getDurationHours, toDutchDate } from "@aflos/rules/time";
import { joinUnbroken } from "./joinUnbroken";

const MAX_DAYS_AGO = 6;

function formatRelativeTime(instant, { t, language, now }) {
  const offsetMs = new Date(instant) - now;
  const distanceMs = Math.abs(offsetMs);
  const direction = offsetMs < 0 ? "timeAgo" : "timeUntil";
  if (distanceMs < MINUTE_MS) return t("timeAgo.now");
  if (distanceMs < HOUR_MS) {
    return t(`${direction}.minutes`, { count: Math.floor(distanceMs / MINUTE_MS) });
  }
  const dayCount = Math.abs(countCalendarDays(toDutchDate(now), toDutchDate(instant)));
  if (distanceMs < DAY_MS / 2 || dayCount === 0) {
    return t(`${direction}.hours`, { count: Math.floor(distanceMs / HOUR_MS) });
  }
  if (offsetMs < 0 && dayCount > MAX_DAYS_AGO) return formats.formatDay(instant, language, now);
  return t(`${direction}.days`, { count: dayCount });
}

export function createFormats({ t, language, now }) {
  const bind = (format) => (value) => format(value, language, now);
  const bindPeriod = (format) => (shift) =>
    joinUnbroken(format(shift, language, now).split(" – "), " – ");
  const formatEuros = bind(formats.formatEuros);
  const formatCalendarDate = bind(formats.formatCalendarDate);
  const formatFromNow = (timestamp) => formatRelativeTime(timestamp, { t, language, now });

  return {
    now,
    language,
    formatEuros,
    formatCalendarDate,
    formatNumber: bind(formats.formatNumber),
    formatTime: bind(formats.formatTime),
    formatWeekday: bind(formats.formatWeekday),
    formatDay: bind(formats.formatDay),
    formatDayAndTime: bind(formats.formatDayAndTime),
    formatShiftPeriod: bindPeriod(formats.formatShiftPeriod),
    formatFullShiftPeriod: bindPeriod(formats.formatFullShiftPeriod),
    formatInstant: (instant, pattern) => formats.formatInstant(instant, pattern, language),
    formatRate: (euros) => t("units.ratePerHour", { rate: formatEuros(euros) }),
    formatDistance: (distance) => t("units.kilometres", { distance }),
    formatShiftHours: (shift) => t("units.hours", { hours: getDurationHours(shift) }),
    formatTotalPay: (shift) => formatEuros(getTotalPay(shift)),
    /** "Tue 12 Jan, 23:00", also for a wall time that summer time skips. */
    formatWallTime(wallTime) {
      const [date, time] = wallTime.split("T");
      return `${formatCalendarDate(date)}, ${time}`;
    },
    /** "just now", "2 hours ago", "yesterday". Clamped, because the device's clock may be slow. */
    formatTimeAgo: (instant) => formatFromNow(Math.min(new Date(instant), now)),
    /** "in 5 minutes", "tomorrow", "in 5 days" */
    formatTimeUntil: (instant) =>
      formatFromNow(Math.max(new Date(instant), now.getTime() + MINUTE_MS)),
  };
}
