import { DAY_MS } from "@aflos/rules/limits";
import { calendarLinkSchema } from "@aflos/rules/schemas/responses";
import { z } from "zod";
import { requireFound } from "../http/api-error.js";
import {
  calendarTokenSchema,
  findTokenOwner,
  getCalendarLink,
  issueCalendarLink,
} from "./calendar-links.js";
import { deleteCalendarLink, findBooking, listBookings } from "./queries.js";
import { renderBookingFile, renderSubscription } from "./render-calendar.js";

const SUBSCRIPTION_HISTORY_MS = 366 * DAY_MS;

const ICALENDAR_ANSWER = {
  contentType: "text/calendar",
  response: z.string().startsWith("BEGIN:VCALENDAR"),
};

export const calendarRoutes = [
  {
    method: "get",
    path: "/responses/:id/booking.ics",
    summary: "Get one's own booking as an iCalendar file",
    access: "locum",
    ...ICALENDAR_ANSWER,
    async handle({ db, settings: { publicUrl } }, { params, caller }) {
      const booking = await findBooking(db, { locumId: caller.id, responseId: params.id });
      return renderBookingFile(requireFound(booking), { publicUrl, language: caller.language });
    },
  },
  {
    method: "get",
    path: "/calendar/:token/aflos.ics",
    summary: "Get the bookings and cancellations behind a private calendar link",
    access: "public",
    params: z.strictObject({ token: calendarTokenSchema }),
    ...ICALENDAR_ANSWER,
    async handle(context, { params }) {
      const { db, clock, settings } = context;
      const { id, language } = requireFound(await findTokenOwner(context, params.token));
      const endsAfter = new Date(clock.now() - SUBSCRIPTION_HISTORY_MS);
      const bookings = await listBookings(db, { locumId: id, endsAfter });
      return renderSubscription(bookings, { publicUrl: settings.publicUrl, language });
    },
  },
  {
    method: "get",
    path: "/calendar-link",
    summary: "Get one's private calendar link; url is null while it is switched off",
    access: "locum",
    response: calendarLinkSchema,
    handle: (context, { caller }) => getCalendarLink(context, caller.id),
  },
  {
    method: "post",
    path: "/calendar-link",
    summary: "Create a private calendar link, which replaces the previous one",
    access: "locum",
    status: 201,
    response: calendarLinkSchema,
    handle: (context, { caller }) => issueCalendarLink(context, caller.id),
  },
  {
    method: "delete",
    path: "/calendar-link",
    summary: "Switch one's private calendar link off",
    access: "locum",
    handle: ({ db }, { caller }) => deleteCalendarLink(db, caller.id),
  },
];
