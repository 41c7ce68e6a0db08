import { toCents } from "@aflos/rules/money";
import { idSchema, instantSchema } from "@aflos/rules/schemas/common";
import { z } from "zod";
import { buildDistanceSql } from "../vacancies/distance-sql.js";

// A sort key's SQL expression, its value for a listed vacancy, and that value's cursor schema.
const ID = { sql: "vacancies.id", getValue: (item) => item.id, schema: idSchema };
const START = {
  sql: "vacancies.start_at",
  getValue: (item) => item.startAt,
  schema: z.iso.datetime({ precision: 3 }).pipe(instantSchema),
};
const CREATION = { ...START, sql: "vacancies.created_at", getValue: (item) => item.createdAt };
const DISTANCE = {
  sql: `coalesce(${buildDistanceSql({ vacancy: "vacancies", criteria: "criteria" })}, 0)`,
  getValue: (item) => item.distanceKm ?? 0,
  schema: z.int32(),
};
// Negated, because a row comparison needs all keys to run in one direction.
const NEGATED_RATE = {
  sql: "-vacancies.rate_cents",
  getValue: (item) => -toCents(item.ratePerHour),
  schema: z.int32(),
};

export const SORT_DEFINITIONS = {
  soonest: { keys: [START, ID], direction: "ASC" },
  nearest: { keys: [DISTANCE, START, ID], direction: "ASC" },
  rate: { keys: [NEGATED_RATE, START, ID], direction: "ASC" },
  newest: { keys: [CREATION, ID], direction: "DESC" },
};

export function buildOrderBySql(sort) {
  const { keys, direction } = SORT_DEFINITIONS[sort];
  return keys.map((key) => `${key.sql} ${direction}`).join(", ");
}

/** Selects the rows after a cursor, whose values are the parameters from `firstParameterIndex`. */
export function buildAfterCursorSql(sort, firstParameterIndex) {
  const { keys, direction } = SORT_DEFINITIONS[sort];
  const columns = keys.map((key) => key.sql);
  const parameters = keys.map((_key, index) => `$${firstParameterIndex + index}`);
  return `(${columns.join(", ")}) ${direction === "ASC" ? ">" : "<"} (${parameters.join(", ")})`;
}
