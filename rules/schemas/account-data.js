import { z } from "zod";
import { RESPONSE_STATUSES, ROLES } from "../enums.js";
import { accountSchema } from "./accounts.js";
import { idSchema, instantSchema } from "./common.js";
import { preferencesSchema } from "./search.js";
import { vacancySchema, vacancyTypeSchema } from "./vacancies.js";

const shiftFields = {
  vacancyId: idSchema,
  type: vacancyTypeSchema,
  locationText: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
};

function createListSchema(fields) {
  return z.array(z.strictObject(fields));
}

export const deletionPreviewSchema = z.strictObject({
  bookings: createListSchema({
    ...shiftFields,
    responseId: idSchema,
    role: z.enum(ROLES),
    counterpartName: z.string(),
  }),
  bookingCount: z.int(),
  activePostingCount: z.int(),
});

export const dataExportSchema = z.strictObject({
  exportedAt: instantSchema,
  account: accountSchema,
  preferences: preferencesSchema,
  postings: z.array(vacancySchema),
  responses: createListSchema({
    ...shiftFields,
    status: z.enum(RESPONSE_STATUSES),
    message: z.string().nullable(),
    endReason: z.string().nullable(),
    confirmedTerms: z.record(z.string(), z.unknown()).nullable(),
    createdAt: instantSchema,
    viewedAt: instantSchema.nullable(),
    acceptedAt: instantSchema.nullable(),
    updatedAt: instantSchema,
  }),
  conversations: createListSchema({ id: idSchema, vacancyId: idSchema, unreadCount: z.int() }),
  sentMessages: createListSchema({
    conversationId: idSchema,
    kind: z.string(),
    body: z.string(),
    sentAt: instantSchema,
  }),
  alerts: createListSchema({
    vacancyId: idSchema,
    channel: z.string(),
    result: z.string(),
    sentAt: instantSchema.nullable(),
  }),
  devices: createListSchema({ platform: z.string(), updatedAt: instantSchema }),
  signIns: createListSchema({ expiresAt: instantSchema }),
  blocks: createListSchema({ blockedId: idSchema, createdAt: instantSchema }),
  reports: createListSchema({
    vacancyId: idSchema,
    conversationId: idSchema.nullable(),
    reason: z.string(),
    explanation: z.string(),
    createdAt: instantSchema,
  }),
  hasCalendarLink: z.boolean(),
});
