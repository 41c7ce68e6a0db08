import { z } from "zod";
import { VACANCY_TYPES } from "../enums.js";
import { DISTANCE_FILTER_RANGE, POSITIONS_RANGE, RATE_FILTER_RANGE } from "../limits.js";
import { parseEuros } from "../money.js";
import { hasOrderedDates } from "../search-filters.js";
import {
  calendarDateSchema,
  createEurosSchema,
  createIntegerSchema,
  failWith,
  idSchema,
} from "./common.js";
import { vacancyTypeSchema } from "./vacancies.js";

const wishesSchema = z.strictObject({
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

export const orderedDatesCheck = z.refine(hasOrderedDates, {
  ...failWith("dateUntilBeforeFrom"),
  path: ["dateUntil"],
});

/** Accepts a number, or text that `parseText` turns into a number or null. */
function createTypedNumberSchema(numberSchema, parseText, failure) {
  return z
    .transform((input) => (typeof input === "string" ? parseText(input.trim()) : input))
    .refine((value) => value !== null, failure)
    .pipe(numberSchema);
}

function parseTypedDistance(text) {
  if (text === "") return DISTANCE_FILTER_RANGE.max;
  return /^\d+\s*(km)?$/i.test(text) ? Number.parseInt(text, 10) : null;
}

function parseTypedRate(text) {
  return text === "" ? RATE_FILTER_RANGE.min : parseEuros(text);
}

/** The filters as a form holds them: distance and rate may be typed, and empty means no limit. */
export const filterFormSchema = filtersSchema
  .extend({
    maxDistanceKm: createTypedNumberSchema(
      filtersSchema.shape.maxDistanceKm,
      parseTypedDistance,
      failWith("integerRange", DISTANCE_FILTER_RANGE),
    ),
    minRate: createTypedNumberSchema(
      filtersSchema.shape.minRate,
      parseTypedRate,
      failWith("eurosFormat"),
    ),
  })
  .check(orderedDatesCheck);

export const preferencesSchema = wishesSchema.extend({
  userId: idSchema,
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
