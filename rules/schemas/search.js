import { z } from "zod";
import { VACANCY_TYPES } from "../enums.js";
import { DISTANCE_FILTER_RANGE, POSITIONS_RANGE, RATE_FILTER_RANGE } from "../limits.js";
import { calendarDateSchema, createEurosSchema, createIntegerSchema } from "./common.js";
import { vacancyTypeSchema } from "./vacancies.js";

export const wishesSchema = z.strictObject({
  // One order and no duplicates, so that equal selections are equal arrays.
  types: z
    .array(vacancyTypeSchema)
    .overwrite((types) => VACANCY_TYPES.filter((type) => types.includes(type))),
  maxDistanceKm: createIntegerSchema(DISTANCE_FILTER_RANGE),
  minRate: createEurosSchema(RATE_FILTER_RANGE),
  dateFrom: calendarDateSchema.nullable(),
  minPositions: createIntegerSchema(POSITIONS_RANGE),
});

export const filtersSchema = wishesSchema.extend({ dateUntil: calendarDateSchema.nullable() });

export const preferencesSchema = wishesSchema.extend({
  notifyEmail: z.boolean(),
  notifyPush: z.boolean(),
});

/** byType ignores the types filter itself; total respects it. */
export const vacancyCountsSchema = z.strictObject({
  total: z.int(),
  byType: z.record(vacancyTypeSchema, z.int()),
});

/** Applying `changes` to the filters finds `count` vacancies. The filter "all" resets them. */
export const suggestionSchema = z.strictObject({
  filter: z.enum([...Object.keys(filtersSchema.shape), "all"]),
  changes: filtersSchema.partial(),
  count: z.int(),
});
