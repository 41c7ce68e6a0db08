import { z } from "zod";
import { MAX_REASON_LENGTH } from "../limits.js";
import { createTextSchema, failWith, idSchema, instantSchema } from "./common.js";

export const REPORT_REASONS = ["spam", "misleading", "abusive", "patient_details", "other"];

export const newReportSchema = z
  .strictObject({
    conversationId: idSchema.optional(),
    vacancyId: idSchema.optional(),
    reason: z.enum(REPORT_REASONS),
    explanation: createTextSchema(MAX_REASON_LENGTH).default(""),
  })
  .refine((report) => Boolean(report.conversationId) !== Boolean(report.vacancyId), {
    ...failWith("reportSubject"),
    path: ["vacancyId"],
  })
  .refine((report) => report.reason !== "other" || report.explanation !== "", {
    ...failWith("reportExplanation"),
    path: ["explanation"],
  });

export const reportSchema = z.strictObject({ id: idSchema, createdAt: instantSchema });

export const blockSchema = z.strictObject({
  userId: idSchema,
  name: z.string().nullable().describe("Null for a deleted account"),
  createdAt: instantSchema,
});
