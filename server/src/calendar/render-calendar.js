import { formatEuros } from "@aflos/rules/formats";
import { HOUR_MS, SECOND_MS } from "@aflos/rules/limits";
import { getTotalPay } from "@aflos/rules/money";
import { isBooking } from "@aflos/rules/response-moves";
import { ICalCalendar, ICalCalendarMethod, ICalEventStatus } from "ical-generator";
import { getTranslate } from "../texts.js";

const REFRESH_INTERVAL_SECONDS = HOUR_MS / SECOND_MS;

function buildEvent(booking, { publicUrl, language }) {
  const t = getTranslate(language);
  const isCancelled = !isBooking(booking);
  // After a cancellation the vacancy can be edited again; the event must stay where it was.
  const terms = isCancelled ? { ...booking, ...booking.confirmedTerms } : booking;
  const title = `${t(`shiftTitle.${terms.type}`)} · ${booking.practiceName ?? t("user.deleted")}`;
  const url = `${publicUrl}/app/vacancies/${booking.vacancyId}`;
  const pay = [
    t("units.ratePerHour", { rate: formatEuros(terms.ratePerHour, language) }),
    t("units.totalPay", { amount: formatEuros(getTotalPay(terms), language) }),
  ].join(" · ");

  return {
    id: `booking-${booking.id}@${new URL(publicUrl).hostname}`,
    // Calendar apps apply a change only if the sequence has risen.
    sequence: booking.version + (isCancelled ? 1 : 0),
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    stamp: booking.updatedAt,
    start: new Date(terms.startAt),
    end: new Date(terms.endAt),
    // Not every calendar app displays the status, so the summary repeats it.
    summary: isCancelled ? t("calendar.cancelledEvent", { title }) : title,
    location: terms.locationText,
    description: [pay, booking.explanation, url].filter(Boolean).join("\n\n"),
    url,
  };
}

function createCalendar(bookings, options) {
  return new ICalCalendar({
    prodId: { company: "Aflos", product: "Aflos", language: options.language },
    method: ICalCalendarMethod.PUBLISH,
    events: bookings.map((booking) => buildEvent(booking, options)),
  });
}

/** The file has no calendar name: with one, an import would create a separate calendar. */
export function renderBookingFile(booking, options) {
  return createCalendar([booking], options).toString();
}

export function renderSubscription(bookings, options) {
  return createCalendar(bookings, options).name("Aflos").ttl(REFRESH_INTERVAL_SECONDS).toString();
}
