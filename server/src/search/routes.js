import { createPageSchema } from "@aflos/rules/schemas/common";
import {
  preferencesSchema,
  suggestionSchema,
  vacancyCountsSchema,
} from "@aflos/rules/schemas/search";
import { listedVacancySchema } from "@aflos/rules/schemas/vacancies";
import { z } from "zod";
import { createFieldError } from "../http/parse-input.js";
import {
  listPostings,
  postingsPageSchema,
  postingsQuerySchema,
} from "../vacancies/list-postings.js";
import { countVacancies } from "./count-vacancies.js";
import { listFeed, searchVacancies } from "./list-vacancies.js";
import { selectPreferences, updatePreferences } from "./preference-queries.js";
import { feedQuerySchema, filterQuerySchema, searchQuerySchema } from "./query-schemas.js";
import { suggestFilterChanges } from "./suggest-filter-changes.js";

const vacancyPageSchema = createPageSchema(listedVacancySchema);

export const searchRoutes = [
  {
    method: "get",
    path: "/vacancies",
    summary: "List a locum's feed (matching=me) or a client's postings (posted=me)",
    access: "user",
    authenticatesInQuery: true,
    query: z.discriminatedUnion("posted", [
      feedQuerySchema.extend({ posted: z.undefined().optional() }),
      postingsQuerySchema,
    ]),
    response: z.union([vacancyPageSchema, postingsPageSchema]),
    async handle(context, { query, tokenHash, admit, authenticate }) {
      if (query.posted) return listPostings(context, { caller: await authenticate(), query });
      return listFeed(context, { tokenHash, admit, query });
    },
  },
  {
    method: "get",
    path: "/vacancies/search",
    summary: "Search open vacancies",
    access: "locum",
    query: searchQuerySchema,
    response: vacancyPageSchema,
    handle: searchVacancies,
  },
  {
    method: "get",
    path: "/vacancies/counts",
    summary: "Count the results of a search, in total and per type",
    access: "locum",
    query: filterQuerySchema,
    response: vacancyCountsSchema,
    handle: (context, { caller, query }) => countVacancies(context, { caller, filters: query }),
  },
  {
    method: "get",
    path: "/vacancies/suggestions",
    summary: "List the smallest filter changes that give an empty search results",
    access: "locum",
    query: filterQuerySchema,
    response: createPageSchema(suggestionSchema),
    async handle(context, { caller, query }) {
      const items = await suggestFilterChanges(context, { caller, filters: query });
      return { items, nextCursor: null };
    },
  },
  {
    method: "get",
    path: "/preferences",
    summary: "Get the caller's wishes and alert channels",
    access: "user",
    response: preferencesSchema,
    handle: ({ db }, { caller }) => selectPreferences(db, caller.id),
  },
  {
    method: "put",
    path: "/preferences",
    summary: "Change wishes or alert channels; an omitted field keeps its value",
    access: "user",
    body: preferencesSchema.partial(),
    response: preferencesSchema,
    handle({ db }, { caller, body: { userId = caller.id, ...changes } }) {
      if (userId !== caller.id) throw createFieldError("userId", "invalid");
      return updatePreferences(db, userId, changes);
    },
  },
];
