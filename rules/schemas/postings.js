import { z } from "zod";
import {
  MAX_EXPLANATION_LENGTH,
  MAX_IDEMPOTENCY_KEY_LENGTH,
  MAX_LOCATION_LENGTH,
  MAX_REPEAT_DATES,
  POSITIONS_RANGE,
  RATE_RANGE,
} from "../limits.js";
import { POSTING_GROUPS } from "../postings.js";
import {
  calendarDateSchema,
  createEurosSchema,
  createIntegerSchema,
  createQueryNumberSchema,
  createRequiredTextSchema,
  createTextSchema,
  failWith,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  versionSchema,
} from "./common.js";
import { vacancySchema, vacancyTypeSchema } from "./vacancies.js";

const fields = {
  type: vacancyTypeSchema,
  locationText: createRequiredTextSchema(MAX_LOCATION_LENGTH),
  lat: latitudeSchema,
  lng: longitudeSchema,
  startAt: instantSchema,
  endAt: instantSchema,
  ratePerHour: createEurosSchema(RATE_RANGE),
  positions: createIntegerSchema(POSITIONS_RANGE),
  explanation: createTextSchema(MAX_EXPLANATION_LENGTH),
};

/** Checks each field alone; listPeriodIssues checks start and end together. */
export const postingInputSchema = z.strictObject({
  ...fields,
  explanation: fields.explanation.default(""),
});

export const postingChangesSchema = z
  .strictObject({ ...fields, status: z.literal("closed"), version: versionSchema })
  .partial()
  .refine(({ status, version, ...changes }) => !status || Object.keys(changes).length === 0, {
    ...failWith("closeWithChanges"),
    path: ["status"],
  });

export const repeatInputSchema = z.strictObject({
  dates: z
    .array(calendarDateSchema)
    .overwrite((dates) => [...new Set(dates)].sort())
    .refine(
      (dates) => dates.length >= 1 && dates.length <= MAX_REPEAT_DATES,
      failWith("repeatDateCount", { max: MAX_REPEAT_DATES }),
    )
    .meta({ minItems: 1, maxItems: MAX_REPEAT_DATES }),
  version: versionSchema.optional(),
});

export const revokeKeyInputSchema = z.strictObject({
  idempotencyKey: createRequiredTextSchema(MAX_IDEMPOTENCY_KEY_LENGTH),
});

export const revokedKeySchema = z.strictObject({ vacancy: vacancySchema.nullable() });

export const reachQuerySchema = z.strictObject({
  type: fields.type,
  lat: createQueryNumberSchema(fields.lat),
  lng: createQueryNumberSchema(fields.lng),
  startAt: fields.startAt,
  ratePerHour: createQueryNumberSchema(fields.ratePerHour),
  positions: createQueryNumberSchema(fields.positions),
});

const roundedLocumCountSchema = z
  .int()
  .meta({ description: "Rounded to tens; 0 means fewer than 10" });

export const reachSchema = z.strictObject({ locumCount: roundedLocumCountSchema });

/** A vacancy as listed for its own client. */
export const postingSchema = vacancySchema.extend({
  group: z.enum(POSTING_GROUPS),
  newResponseCount: z.int(),
  waitingResponseCount: z.int(),
  bookedNames: z.array(z.string()),
  hasWithdrawnBooking: z.boolean(),
  // Null while the matching locums are still being found.
  alertedCount: roundedLocumCountSchema.nullable(),
});

export const postingCountsSchema = z.record(postingSchema.shape.group, z.int());

export const recentLocationSchema = z.strictObject({
  text: z.string(),
  lat: z.number(),
  lng: z.number(),
});
