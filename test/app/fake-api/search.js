import { createPageSchema } from "@aflos/rules/schemas/common";
import {
  preferencesSchema,
  vacancyCountsSchema,
  suggestionSchema,
} from "@aflos/rules/schemas/search";
import { VACANCY_TYPES } from "@aflos/rules/enums";
import { listedVacancySchema } from "@aflos/rules/schemas/vacancies";
import { buildPage, toListedVacancy } from "./records.js";

function countVacancies({ state: { vacancies } }) {
  const counts = VACANCY_TYPES.map((type) => [
    type,
    vacancies.filter((vacancy) => vacancy.type === type).length,
  ]);
  return { total: vacancies.length, byType: Object.fromEntries(counts) };
}

// Filters are ignored: the match rule is tested on the real server.
const vacancyList = {
  response: createPageSchema(listedVacancySchema),
  handle: ({ state }) => buildPage(state.vacancies.map(toListedVacancy)),
};

export const searchRoutes = [
  {
    route: "GET /vacancies",
    matchesQuery: (query) => query.matching === "me",
    ...vacancyList,
  },
  { route: "GET /vacancies/search", ...vacancyList },
  { route: "GET /vacancies/counts", response: vacancyCountsSchema, handle: countVacancies },
  {
    route: "GET /vacancies/suggestions",
    response: createPageSchema(suggestionSchema),
    handle: () => buildPage([]),
  },
  {
    route: "GET /preferences",
    response: preferencesSchema,
    handle: ({ state }) => state.preferences,
  },
  {
    route: "PUT /preferences",
    response: preferencesSchema,
    handle: ({ state, body }) => Object.assign(state.preferences, body),
  },
];
