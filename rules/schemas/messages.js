import { z } from "zod";
import { MAX_MESSAGE_LENGTH } from "../limits.js";
import { createRequiredTextSchema, idSchema, instantSchema } from "./common.js";
import { responseSchema } from "./responses.js";
import { vacancySchema } from "./vacancies.js";

/** The kinds of status line that a response leaves in its conversation. */
const RESPONSE_EVENTS = ["responded", "accepted", "declined", "withdrawn", "released", "confirmed"];

export const newMessageSchema = z.strictObject({
  body: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
});

export const newConversationSchema = z.strictObject({
  vacancyId: idSchema,
  locumId: idSchema.optional(),
});

export const messageSchema = z.strictObject({
  id: idSchema,
  conversationId: idSchema,
  seq: z.int().min(1),
  senderId: idSchema,
  kind: z.enum(["text", ...RESPONSE_EVENTS]),
  body: z.string().describe("For a status line, the reason that was given; else empty"),
  sentAt: instantSchema,
  readAt: instantSchema.nullable(),
  idempotencyKey: z.string().nullable(),
});

export const readStateSchema = z.strictObject({ readSeq: z.int(), unreadCount: z.int() });

export const conversationSchema = z.strictObject({
  id: idSchema,
  vacancyId: idSchema,
  locumId: idSchema,
  clientId: idSchema,
  lastMessageAt: instantSchema.nullable(),
  lastMessage: messageSchema.nullable(),
  ...readStateSchema.shape,
  otherParty: z.strictObject({
    id: idSchema,
    name: z.string().nullable().describe("Null for a deleted account"),
  }),
  vacancy: vacancySchema,
  response: responseSchema.nullable(),
  sendRefusal: z
    .enum(["recipient_deleted", "recipient_blocked", "recipient_unavailable"])
    .nullable()
    .describe("The error that sending a message would give"),
});

export const badgesSchema = z.strictObject({ unreadMessages: z.int(), newResponses: z.int() });
