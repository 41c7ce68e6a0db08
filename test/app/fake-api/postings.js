import { createPageSchema } from "@aflos/rules/schemas/common";
import { postingCountsSchema, postingSchema } from "@aflos/rules/schemas/postings";
import { buildPage } from "./records.js";

function listPostings({ state, user }) {
  const counts = { newResponseCount: 0, waitingResponseCount: 0, alertedCount: 0 };
  return state.vacancies
    .filter(({ clientId }) => clientId === user.id)
    .map((vacancy) => ({ ...vacancy, ...counts, group: "open" }));
}

export const postingRoutes = [
  {
    route: "GET /vacancies",
    matchesQuery: (query) => query.posted === "me",
    response: createPageSchema(postingSchema),
    handle: (request) => buildPage(listPostings(request)),
  },
  {
    route: "GET /postings/counts",
    response: postingCountsSchema,
    handle: (request) => ({ open: listPostings(request).length, filled: 0, closed: 0, past: 0 }),
  },
];
