import { createPageSchema } from "@aflos/rules/schemas/common";
import {
  postingChangesSchema,
  postingCountsSchema,
  postingInputSchema,
  postingSchema,
  reachQuerySchema,
  reachSchema,
  recentLocationSchema,
} from "@aflos/rules/schemas/postings";
import { vacancySchema } from "@aflos/rules/schemas/vacancies";
import { buildPage, buildVacancy, requireVacancy } from "./records.js";

function listPostings({ state, user }) {
  const counts = { newResponseCount: 0, waitingResponseCount: 0, alertedCount: 0 };
  const bookings = { bookedNames: [], hasWithdrawnBooking: false };
  return state.vacancies
    .filter(({ clientId }) => clientId === user.id)
    .map((vacancy) => ({ ...vacancy, ...counts, ...bookings, group: "open" }));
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
  {
    route: "GET /postings/locations",
    response: createPageSchema(recentLocationSchema),
    handle: () => buildPage([]),
  },
  {
    route: "GET /postings/reach",
    response: reachSchema,
    handle: ({ query }) => ({
      locumCount: reachQuerySchema.parse(query).ratePerHour >= 120 ? 40 : 0,
    }),
  },
  {
    route: "POST /vacancies",
    response: vacancySchema,
    handle({ state, body }) {
      const id = String(100 + state.vacancies.length);
      state.vacancies.push(buildVacancy({ ...postingInputSchema.parse(body), id }));
      return requireVacancy(state, id);
    },
  },
  {
    route: "PATCH /vacancies/:id",
    response: vacancySchema,
    handle({ state, params, body }) {
      const vacancy = requireVacancy(state, params.id);
      return Object.assign(vacancy, postingChangesSchema.parse(body), {
        version: vacancy.version + 1,
      });
    },
  },
];
