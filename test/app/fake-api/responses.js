import { isBooking, isWaiting } from "@aflos/rules/response-moves";
import { createPageSchema } from "@aflos/rules/schemas/common";
import {
  calendarLinkSchema,
  ownResponseSchema,
  receivedResponseSchema,
  responseSchema,
  responseSummarySchema,
  vacancyDetailSchema,
} from "@aflos/rules/schemas/responses";
import { z } from "zod";
import { buildPage, CREATED_AT, Refusal, requireVacancy, toListedVacancy } from "./records.js";

/** A response of buildAccount to buildVacancy. */
export function buildResponse(overrides) {
  return {
    id: "20",
    vacancyId: "10",
    locumId: "1",
    message: null,
    status: "sent",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    viewedAt: null,
    acceptedAt: null,
    endReason: null,
    needsConfirmation: false,
    overlapsBooking: false,
    ...overrides,
  };
}

function getVacancyDetail({ state, params }) {
  const response = state.responses.find(({ vacancyId }) => vacancyId === params.id) ?? null;
  return {
    ...toListedVacancy(requireVacancy(state, params.id)),
    responded: response !== null,
    response,
    clientName: "Marit Kuiper",
    clientPhone: null,
    confirmedTerms: null,
    overlappingShift: null,
  };
}

function createResponse({ state, params, body }) {
  const vacancy = requireVacancy(state, params.id);
  if (body.version !== vacancy.version) throw new Refusal(422, "terms_changed");
  const response = buildResponse({ vacancyId: vacancy.id, message: body.message });
  state.responses.push(response);
  return response;
}

function listOwnResponses({ state }) {
  const addVacancy = (response) => ({
    ...response,
    vacancy: { ...toListedVacancy(requireVacancy(state, response.vacancyId)), responded: true },
  });
  return buildPage(state.responses.map(addVacancy));
}

export const responseRoutes = [
  { route: "GET /vacancies/:id", response: vacancyDetailSchema, handle: getVacancyDetail },
  { route: "POST /vacancies/:id/responses", response: responseSchema, handle: createResponse },
  {
    route: "GET /vacancies/:id/responses",
    response: createPageSchema(receivedResponseSchema),
    handle: () => buildPage([]),
  },
  {
    route: "GET /responses",
    response: createPageSchema(ownResponseSchema),
    handle: listOwnResponses,
  },
  {
    route: "GET /responses/summary",
    response: responseSummarySchema,
    handle: ({ state: { responses } }) => ({
      waitingCount: responses.filter(isWaiting).length,
      acceptedCount: responses.filter(isBooking).length,
      lastMessage: null,
      months: [],
    }),
  },
  {
    route: "GET /responses/:id/booking.ics",
    response: z.string(),
    handle: () => "BEGIN:VCALENDAR",
  },
  { route: "GET /calendar-link", response: calendarLinkSchema, handle: () => ({ url: null }) },
];
