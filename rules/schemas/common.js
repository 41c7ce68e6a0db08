import { z } from "zod";
import { hasWholeCents } from "../money.js";
import { countCharacters, isStorableText } from "../text.js";

const YEAR_RANGE = { min: 2000, max: 2099 };
const MIN_NONZERO_DEGREES = 1e-9;

/** Returns refinement options whose sentence is the text `validation.<key>`. */
export function failWith(key, params) {
  return { error: `validation.${key}`, params, abort: true };
}

function isInRange(value, { min, max }) {
  return value >= min && value <= max;
}

function hasSupportedYear(isoText) {
  return isInRange(Number(isoText.slice(0, 4)), YEAR_RANGE);
}

/** Trimmed text of at most `maxLength` code points; may be empty. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .refine(isStorableText, failWith("unstorableText"))
    .refine((text) => countCharacters(text) <= maxLength, failWith("tooLong", { max: maxLength }))
    .meta({ maxLength });
}

export function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength)
    .refine((text) => text !== "", failWith("required"))
    .meta({ minLength: 1, maxLength });
}

export function createIntegerSchema(range) {
  return z
    .number()
    .refine(
      (value) => Number.isInteger(value) && isInRange(value, range),
      failWith("integerRange", range),
    )
    .meta({ type: "integer", minimum: range.min, maximum: range.max });
}

export function createEurosSchema(range) {
  return z
    .number()
    .refine((euros) => isInRange(euros, range), failWith("eurosRange", range))
    .refine(hasWholeCents, failWith("eurosFormat"))
    .meta({ minimum: range.min, maximum: range.max });
}

// A tiny value becomes 0, because PostgreSQL's radians() raises an error on underflow.
function createDegreesSchema(maxDegrees) {
  return z
    .number()
    .min(-maxDegrees)
    .max(maxDegrees)
    .overwrite((degrees) => (Math.abs(degrees) < MIN_NONZERO_DEGREES ? 0 : degrees));
}

/** Wraps `numberSchema` for a query parameter, which arrives as text. */
export function createQueryNumberSchema(numberSchema) {
  return z
    .string()
    .regex(/^-?\d+(\.\d+)?$/, "validation.number")
    .transform(Number)
    .pipe(numberSchema);
}

export function createPageSchema(itemSchema) {
  return z.strictObject({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

// At most 18 digits, so that every id fits PostgreSQL's bigint.
export const idSchema = z.string().regex(/^[1-9]\d{0,17}$/);

// Parses to UTC, because ISO 8601 allows larger offsets and more decimals than PostgreSQL does.
export const instantSchema = z.iso
  .datetime({ offset: true, ...failWith("instant") })
  .overwrite((text) => new Date(text).toISOString())
  .refine(hasSupportedYear, failWith("yearRange", YEAR_RANGE));

export const calendarDateSchema = z.iso
  .date(failWith("calendarDate"))
  .refine(hasSupportedYear, failWith("yearRange", YEAR_RANGE));

export const latitudeSchema = createDegreesSchema(90);
export const longitudeSchema = createDegreesSchema(180);
export const versionSchema = z.int32().min(1);

export const errorSchema = z.strictObject({
  error: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
