import { createPageSchema } from "@aflos/rules/schemas/common";
import {
  confirmInputSchema,
  ownResponseSchema,
  receivedResponseSchema,
  releaseInputSchema,
  respondInputSchema,
  responseDetailSchema,
  responseSchema,
  responseSummarySchema,
  statusInputSchema,
  vacancyDetailSchema,
} from "@aflos/rules/schemas/responses";
import { requireFound } from "../http/api-error.js";
import {
  getOwnResponsePage,
  getOwnResponseSummary,
  getReceivedResponsePage,
  ownResponsesQuerySchema,
  receivedResponsesQuerySchema,
} from "./list-responses.js";
import { moveResponse } from "./move-response.js";
import { findResponseDetail } from "./received-response-queries.js";
import { respondToVacancy } from "./respond-to-vacancy.js";
import { findVacancyDetail } from "./vacancy-detail-queries.js";

const MOVE_BY_STATUS = {
  sent: "send",
  viewed: "view",
  accepted: "accept",
  declined: "decline",
  withdrawn: "withdraw",
};

function handleMove(context, { params, caller, body: { reason, version } }, move) {
  return moveResponse(context, { responseId: params.id, userId: caller.id, move, reason, version });
}

export const responseRoutes = [
  {
    method: "get",
    path: "/vacancies/:id",
    summary: "Get a vacancy, with the caller's own response to it",
    access: "user",
    response: vacancyDetailSchema,
    async handle({ db, clock }, { params, caller }) {
      const lookup = { vacancyId: params.id, viewerId: caller.id, now: clock.now() };
      return requireFound(await findVacancyDetail(db, lookup));
    },
  },
  {
    method: "post",
    path: "/vacancies/:id/responses",
    summary: "Respond to a vacancy",
    access: "locum",
    idempotent: true,
    body: respondInputSchema,
    status: 201,
    response: responseSchema,
    handle: (context, { params, caller, body, idempotencyKey }) =>
      respondToVacancy(context, {
        ...body,
        vacancyId: params.id,
        locumId: caller.id,
        idempotencyKey,
      }),
  },
  {
    method: "get",
    path: "/vacancies/:id/responses",
    summary: "List the responses to one's own posting, waiting ones first",
    access: "client",
    query: receivedResponsesQuerySchema,
    response: createPageSchema(receivedResponseSchema),
    handle: (context, { params, caller, query }) =>
      getReceivedResponsePage(context, { ...query, vacancyId: params.id, clientId: caller.id }),
  },
  {
    method: "get",
    path: "/responses",
    summary: "List one's own responses",
    access: "locum",
    query: ownResponsesQuerySchema,
    response: createPageSchema(ownResponseSchema),
    handle: (context, { caller, query }) =>
      getOwnResponsePage(context, { ...query, locumId: caller.id }),
  },
  {
    method: "get",
    path: "/responses/summary",
    summary: "Get counts of one's own responses, and booked hours and pay per month",
    access: "locum",
    response: responseSummarySchema,
    handle: (context, { caller }) => getOwnResponseSummary(context, { locumId: caller.id }),
  },
  {
    method: "get",
    path: "/responses/:id",
    summary: "Get a received response, with the shifts that its locum has worked for the caller",
    access: "client",
    response: responseDetailSchema,
    async handle({ db, clock }, { params, caller }) {
      const lookup = { responseId: params.id, clientId: caller.id, now: clock.now() };
      return requireFound(await findResponseDetail(db, lookup));
    },
  },
  {
    method: "patch",
    path: "/responses/:id",
    summary: "View, accept or decline a response as its client, or withdraw it as its locum",
    access: "user",
    body: statusInputSchema,
    response: responseSchema,
    handle: (context, call) => handleMove(context, call, MOVE_BY_STATUS[call.body.status]),
  },
  {
    method: "post",
    path: "/responses/:id/release",
    summary: "Release a booked locum",
    access: "client",
    body: releaseInputSchema,
    response: responseSchema,
    handle: (context, call) => handleMove(context, call, "release"),
  },
  {
    method: "post",
    path: "/responses/:id/confirm",
    summary: "Confirm the changed terms of a vacancy that one has responded to",
    access: "locum",
    body: confirmInputSchema,
    response: responseSchema,
    handle: (context, call) => handleMove(context, call, "confirm"),
  },
];
