import { createPageSchema } from "@aflos/rules/schemas/common";
import {
  postingChangesSchema,
  postingCountsSchema,
  postingInputSchema,
  reachQuerySchema,
  reachSchema,
  recentLocationSchema,
  repeatInputSchema,
  revokedKeySchema,
  revokeKeyInputSchema,
} from "@aflos/rules/schemas/postings";
import { vacancySchema } from "@aflos/rules/schemas/vacancies";
import { getRequestLanguage } from "../http/language.js";
import { closeVacancy, deleteVacancy } from "./close-vacancy.js";
import { editVacancy } from "./edit-vacancy.js";
import { estimateReach } from "./estimate-reach.js";
import { countPostings } from "./list-postings.js";
import { findRecentLocations } from "./posting-list-queries.js";
import { postVacancy } from "./publish-vacancies.js";
import { findOwnVacancy } from "./queries.js";
import { repeatVacancy } from "./repeat-vacancy.js";
import { revokePublishKey } from "./revoke-publish-key.js";

/** Runs `action` in a transaction and resolves with the changed vacancy. */
function changeVacancy(context, action, request) {
  return context.db.runTransaction(async (transaction) => {
    await action(context, transaction, request);
    return findOwnVacancy(transaction, request, context.clock.now());
  });
}

export const vacancyRoutes = [
  {
    method: "post",
    path: "/vacancies",
    summary: "Publish a vacancy",
    access: "client",
    idempotent: true,
    body: postingInputSchema,
    status: 201,
    response: vacancySchema,
    handle: (context, { caller, body, idempotencyKey }) =>
      postVacancy(context, { clientId: caller.id, posting: body, idempotencyKey }),
  },
  {
    method: "patch",
    path: "/vacancies/:id",
    summary: "Edit or close one's own vacancy",
    access: "client",
    body: postingChangesSchema,
    response: vacancySchema,
    handle(context, { caller, params, body: { status, version, ...changes } }) {
      const request = { vacancyId: params.id, clientId: caller.id, version, changes };
      return changeVacancy(context, status === "closed" ? closeVacancy : editVacancy, request);
    },
  },
  {
    method: "delete",
    path: "/vacancies/:id",
    summary: "Delete one's own vacancy, unless it has a booking",
    access: "client",
    response: vacancySchema,
    handle: (context, { caller, params }) =>
      changeVacancy(context, deleteVacancy, { vacancyId: params.id, clientId: caller.id }),
  },
  {
    method: "post",
    path: "/vacancies/:id/repeat",
    summary: "Publish copies of one's own vacancy on other dates, at the same Dutch clock times",
    access: "client",
    idempotent: true,
    body: repeatInputSchema,
    status: 201,
    response: createPageSchema(vacancySchema),
    async handle(context, { caller, params, body, idempotencyKey, request }) {
      const items = await repeatVacancy(context, {
        ...body,
        vacancyId: params.id,
        clientId: caller.id,
        language: getRequestLanguage(request),
        idempotencyKey,
      });
      return { items, nextCursor: null };
    },
  },
  {
    method: "post",
    path: "/postings/revoke-key",
    summary: "Get the vacancy that an Idempotency-Key published, or prevent it from publishing one",
    access: "client",
    body: revokeKeyInputSchema,
    response: revokedKeySchema,
    handle: async (context, { caller, body }) => ({
      vacancy: await revokePublishKey(context, { ...body, clientId: caller.id }),
    }),
  },
  {
    method: "get",
    path: "/postings/reach",
    summary: "Count the locums whose wishes a shift would match",
    access: "client",
    query: reachQuerySchema,
    response: reachSchema,
    handle: (context, { caller, query }) =>
      estimateReach(context, { clientId: caller.id, shift: query }),
  },
  {
    method: "get",
    path: "/postings/counts",
    summary: "Count one's own postings per group",
    access: "client",
    response: postingCountsSchema,
    handle: (context, { caller }) => countPostings(context, { clientId: caller.id }),
  },
  {
    method: "get",
    path: "/postings/locations",
    summary: "List the locations of one's most recent postings",
    access: "client",
    response: createPageSchema(recentLocationSchema),
    handle: async ({ db }, { caller }) => ({
      items: await findRecentLocations(db, caller.id),
      nextCursor: null,
    }),
  },
];
