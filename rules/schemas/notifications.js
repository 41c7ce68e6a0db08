import { z } from "zod";
import { ROLES } from "../enums.js";
import { MAX_DEVICE_TOKEN_LENGTH } from "../limits.js";
import { DEVICE_PLATFORMS } from "../push.js";
import { createRequiredTextSchema, idSchema } from "./common.js";

const PRINTABLE_ASCII = /^[ -~]+$/;

export const deviceTokenSchema = z.strictObject({
  token: createRequiredTextSchema(MAX_DEVICE_TOKEN_LENGTH).regex(PRINTABLE_ASCII),
  platform: z.enum(DEVICE_PLATFORMS),
});

export const pushStatusSchema = z.strictObject({ available: z.boolean() });

/** The data of a push. A vacancy id alone is an alert. */
export const pushDataSchema = z.object({
  vacancyId: idSchema,
  conversationId: idSchema.optional(),
  role: z.enum(ROLES).default("locum"),
  userId: idSchema.optional(),
});
