import { calendarDateSchema, createQueryNumberSchema, failWith } from "@aflos/rules/schemas/common";
import { filtersSchema, orderedDatesCheck } from "@aflos/rules/schemas/search";
import { DEFAULT_FILTERS, DEFAULT_SORT_ORDER, SORT_ORDERS } from "@aflos/rules/search-filters";
import { z } from "zod";
import { createPagingFields } from "../http/paging.js";
import { SORT_DEFINITIONS } from "./sort-order-sql.js";

function createCursorSchema(sort) {
  const valueSchemas = SORT_DEFINITIONS[sort].keys.map((key) => key.schema);
  return z.strictObject({ sort: z.literal(sort), after: z.tuple(valueSchemas) });
}

function splitList(text) {
  return text
    .split(",")
    .map((item) => item.trim())
    .filter(Boolean);
}

const { types, maxDistanceKm, minRate, minPositions } = filtersSchema.shape;

export const filterQuerySchema = z
  .strictObject({
    types: z.string().transform(splitList).pipe(types).default(DEFAULT_FILTERS.types),
    maxDistanceKm: createQueryNumberSchema(maxDistanceKm).optional(),
    minRate: createQueryNumberSchema(minRate).default(DEFAULT_FILTERS.minRate),
    dateFrom: calendarDateSchema.optional(),
    dateUntil: calendarDateSchema.optional(),
    minPositions: createQueryNumberSchema(minPositions).default(DEFAULT_FILTERS.minPositions),
    // Counts and suggestions ignore it, so that they take the same query as the search.
    sort: z.enum(SORT_ORDERS).default(DEFAULT_SORT_ORDER),
  })
  .check(orderedDatesCheck);

export const searchQuerySchema = filterQuerySchema
  .safeExtend(createPagingFields(z.union(SORT_ORDERS.map(createCursorSchema))))
  .refine(({ cursor, sort }) => !cursor || cursor.sort === sort, {
    ...failWith("cursor"),
    path: ["cursor"],
  });

export const feedQuerySchema = z.strictObject({
  matching: z.literal("me"),
  ...createPagingFields(createCursorSchema("newest")),
});
