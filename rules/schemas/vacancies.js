import { z } from "zod";
import { VACANCY_STATUSES, VACANCY_TYPES } from "../enums.js";
import { idSchema, instantSchema, versionSchema } from "./common.js";

export const vacancyTypeSchema = z.enum(VACANCY_TYPES);

/** The fields of a vacancy that are the same for every viewer. */
export const vacancySchema = z.strictObject({
  id: idSchema,
  clientId: idSchema,
  practiceName: z.string().nullable(),
  type: vacancyTypeSchema,
  locationText: z.string(),
  lat: z.number(),
  lng: z.number(),
  startAt: instantSchema,
  endAt: instantSchema,
  ratePerHour: z.number(),
  positions: z.int(),
  positionsFilled: z.int(),
  explanation: z.string(),
  status: z.enum(VACANCY_STATUSES),
  removed: z.boolean(),
  version: versionSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

/** A vacancy as one locum sees it. distanceKm is null without a home location. */
export const listedVacancySchema = vacancySchema.extend({
  distanceKm: z.int().nullable(),
  responded: z.boolean(),
  overlapsBooking: z.boolean(),
});
