import { z } from "zod";
import { RESPONSE_STATUSES } from "../enums.js";
import { MAX_REASON_LENGTH, MAX_RESPONSE_MESSAGE_LENGTH } from "../limits.js";
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  versionSchema,
} from "./common.js";
import { listedVacancySchema, vacancySchema } from "./vacancies.js";

export const RESPONSE_FILTERS = ["all", "waiting", "accepted", "past"];

/** Missing, null and blank text all parse to null. */
function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

export const respondInputSchema = z.strictObject({
  message: createOptionalTextSchema(MAX_RESPONSE_MESSAGE_LENGTH),
  version: versionSchema.optional(),
});

const withdrawInputSchema = z.strictObject({
  reason: createOptionalTextSchema(MAX_REASON_LENGTH),
});

export const statusInputSchema = withdrawInputSchema
  .extend({ status: z.enum(RESPONSE_STATUSES) })
  .refine(({ status, reason }) => !reason || status === "withdrawn", {
    path: ["reason"],
    error: "validation.reasonOnlyForWithdrawal",
  });

export const releaseInputSchema = z.strictObject({
  reason: createRequiredTextSchema(MAX_REASON_LENGTH),
});

export const confirmInputSchema = z.strictObject({ version: versionSchema });

const termsSchema = vacancySchema.pick({
  type: true,
  locationText: true,
  startAt: true,
  endAt: true,
  ratePerHour: true,
});

const shiftReferenceSchema = vacancySchema.pick({
  id: true,
  type: true,
  locationText: true,
  startAt: true,
  endAt: true,
});

export const responseSchema = z.strictObject({
  id: idSchema,
  vacancyId: idSchema,
  locumId: idSchema,
  message: z.string().nullable(),
  status: z.enum(RESPONSE_STATUSES),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  viewedAt: instantSchema.nullable(),
  acceptedAt: instantSchema.nullable(),
  endReason: z.string().nullable(),
  needsConfirmation: z.boolean(),
  overlapsBooking: z.boolean(),
});

export const ownResponseSchema = responseSchema.extend({ vacancy: listedVacancySchema });

/** A response as its client sees it. `phone` is null outside a booking. */
export const receivedResponseSchema = responseSchema.extend({
  displayName: z.string().nullable(),
  bigNumber: z.string().nullable(),
  phone: z.string().nullable(),
  earlierShiftCount: z.int(),
});

export const responseDetailSchema = receivedResponseSchema.extend({
  vacancy: vacancySchema,
  earlierShifts: z.array(shiftReferenceSchema),
});

/** `response` is the viewer's own. `clientPhone` is null outside a booking. */
export const vacancyDetailSchema = listedVacancySchema.extend({
  clientName: z.string().nullable(),
  clientPhone: z.string().nullable(),
  response: responseSchema.nullable(),
  confirmedTerms: termsSchema.nullable(),
  overlappingShift: shiftReferenceSchema.nullable(),
});

export const responseSummarySchema = z.strictObject({
  waitingCount: z.int(),
  acceptedCount: z.int(),
  lastMessage: z.string().nullable(),
  months: z.array(
    z.strictObject({
      month: z.string().regex(/^\d{4}-\d{2}$/),
      workedCount: z.int(),
      upcomingCount: z.int(),
      hours: z.number(),
      pay: z.number(),
    }),
  ),
});

export const calendarLinkSchema = z.strictObject({ url: z.url().nullable() });
