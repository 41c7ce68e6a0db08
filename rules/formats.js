// Display formats shared by the app, mail and calendar. Times are always Dutch time.
import { UTCDateMini } from "@date-fns/utc/date/mini";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { nl } from "date-fns/locale/nl";
import { countCalendarDays, getDutchDayStart, toDutchDate, toDutchWallTime } from "./time.js";

function createNumberFormats(localeTag) {
  return {
    numberFormat: new Intl.NumberFormat(localeTag, { maximumFractionDigits: 2 }),
    centsFormat: new Intl.NumberFormat(localeTag, {
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    }),
  };
}

const CONVENTIONS = {
  en: { dateLocale: enGB, weekday: "EEE", euroPrefix: "€", ...createNumberFormats("en") },
  nl: { dateLocale: nl, weekday: "EEEEEE", euroPrefix: "€\u00a0", ...createNumberFormats("nl") },
};

function getDateLocale(language) {
  return CONVENTIONS[language].dateLocale;
}

export function formatNumber(value, language) {
  return CONVENTIONS[language].numberFormat.format(value);
}

/** "€135", "€1,124.24" */
export function formatEuros(euros, language) {
  const { euroPrefix, numberFormat, centsFormat } = CONVENTIONS[language];
  return euroPrefix + (Number.isInteger(euros) ? numberFormat : centsFormat).format(euros);
}

/** Formats `instant` with a date-fns `pattern`, without the period of Dutch abbreviations. */
export function formatInstant(instant, pattern, language) {
  const dutchTime = new UTCDateMini(`${toDutchWallTime(instant)}:00Z`);
  return format(dutchTime, pattern, { locale: getDateLocale(language) }).replace(".", "");
}

/** "23:00" */
export function formatTime(instant, language) {
  return formatInstant(instant, "HH:mm", language);
}

/** "Tue" */
export function formatWeekday(instant, language) {
  return formatInstant(instant, CONVENTIONS[language].weekday, language);
}

// Further than this from today, a date without its year is ambiguous.
const MAX_DAYS_WITHOUT_YEAR = 180;

/** "Tue 12 Jan", with the year when `instant` is far from `now`. */
export function formatDay(instant, language, now) {
  const dayCount = Math.abs(countCalendarDays(toDutchDate(now), toDutchDate(instant)));
  const pattern = dayCount > MAX_DAYS_WITHOUT_YEAR ? "d MMM yyyy" : "d MMM";
  return formatInstant(instant, `${CONVENTIONS[language].weekday} ${pattern}`, language);
}

/** Like formatDay, for a "YYYY-MM-DD" calendar date. */
export function formatCalendarDate(date, language, now) {
  return formatDay(getDutchDayStart(date), language, now);
}

/** "Tue 12 Jan, 23:00" */
export function formatDayAndTime(instant, language, now) {
  return `${formatDay(instant, language, now)}, ${formatTime(instant, language)}`;
}

function formatPeriod({ startAt, endAt }, language, now, endDayPrefix) {
  const prefix = toDutchDate(startAt) === toDutchDate(endAt) ? "" : endDayPrefix;
  return `${formatDayAndTime(startAt, language, now)} – ${prefix}${formatTime(endAt, language)}`;
}

/** "Thu 14 Jan, 17:00 – 23:00", "Tue 12 Jan, 23:00 – Wed 08:00" */
export function formatShiftPeriod(shift, language, now) {
  return formatPeriod(shift, language, now, `${formatWeekday(shift.endAt, language)} `);
}

/** "Tue 12 Jan, 23:00 – Wed 13 Jan, 08:00" */
export function formatFullShiftPeriod(shift, language, now) {
  return formatPeriod(shift, language, now, `${formatDay(shift.endAt, language, now)}, `);
}
