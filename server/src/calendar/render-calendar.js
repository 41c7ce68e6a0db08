// Calendars are built as jCal (RFC 7265): a property is [name, parameters, type, value].
import { formatEuros } from "@aflos/rules/formats";
import { getTotalPay } from "@aflos/rules/money";
import { isBooking } from "@aflos/rules/response-moves";
import ICAL from "ical.js";
import { LRUCache } from "lru-cache";
import { getTranslate } from "../texts.js";

const REFRESH_INTERVAL = "PT1H";
// The limit of 75 octets includes the space that starts a folded line.
ICAL.foldLength = 74;

// Translating takes most of an event's time, and many bookings have the same type and pay.
const shiftTexts = new LRUCache({
  max: 2000,
  memoMethod(key) {
    const [language, type, ratePerHour, totalPay] = JSON.parse(key);
    const t = getTranslate(language);
    const rate = t("units.ratePerHour", { rate: formatEuros(ratePerHour, language) });
    const total = t("units.totalPay", { amount: formatEuros(totalPay, language) });
    return { shiftTitle: t(`shiftTitle.${type}`), pay: `${rate} · ${total}` };
  },
});

function getShiftTexts(terms, language) {
  return shiftTexts.memo(
    JSON.stringify([language, terms.type, terms.ratePerHour, getTotalPay(terms)]),
  );
}

function buildTextProperty(name, text) {
  // ical.js escapes a line feed, but not a carriage return.
  return [name, {}, "text", text.replace(/\r\n?/g, "\n")];
}

function buildTimeProperty(name, instant) {
  return [name, {}, "date-time", `${new Date(instant).toISOString().slice(0, 19)}Z`];
}

function buildEvent(booking, { publicUrl, language }) {
  const t = getTranslate(language);
  const isCancelled = !isBooking(booking);
  // After a cancellation the vacancy can be edited again; the event must stay where it was.
  const terms = isCancelled ? { ...booking, ...booking.confirmedTerms } : booking;
  const { shiftTitle, pay } = getShiftTexts(terms, language);
  const title = `${shiftTitle} · ${booking.practiceName ?? t("user.deleted")}`;
  const url = `${publicUrl}/app/vacancies/${booking.vacancyId}`;

  const properties = [
    buildTextProperty("uid", `booking-${booking.id}@${new URL(publicUrl).hostname}`),
    // Calendar apps apply a change only if the sequence has risen.
    ["sequence", {}, "integer", booking.version + (isCancelled ? 1 : 0)],
    buildTextProperty("status", isCancelled ? "CANCELLED" : "CONFIRMED"),
    buildTimeProperty("dtstamp", booking.updatedAt),
    buildTimeProperty("dtstart", terms.startAt),
    buildTimeProperty("dtend", terms.endAt),
    // Not every calendar app displays the status, so the summary repeats it.
    buildTextProperty("summary", isCancelled ? t("calendar.cancelledEvent", { title }) : title),
    buildTextProperty("location", terms.locationText),
    buildTextProperty("description", [pay, booking.explanation, url].filter(Boolean).join("\n\n")),
    ["url", {}, "uri", url],
  ];
  return ["vevent", properties, []];
}

function renderCalendar(bookings, options, extraProperties) {
  const properties = [
    buildTextProperty("version", "2.0"),
    buildTextProperty("prodid", `-//Aflos//Aflos//${options.language.toUpperCase()}`),
    buildTextProperty("method", "PUBLISH"),
    ...extraProperties,
  ];
  const events = bookings.map((booking) => buildEvent(booking, options));
  return ICAL.stringify(["vcalendar", properties, events]);
}

/** The file has no calendar name: with one, an import would create a separate calendar. */
export function renderBookingFile(booking, options) {
  return renderCalendar([booking], options, []);
}

export function renderSubscription(bookings, options) {
  return renderCalendar(bookings, options, [
    ["name", {}, "unknown", "Aflos"],
    ["x-wr-calname", {}, "unknown", "Aflos"],
    ["refresh-interval", {}, "duration", REFRESH_INTERVAL],
    ["x-published-ttl", {}, "unknown", REFRESH_INTERVAL],
  ]);
}
