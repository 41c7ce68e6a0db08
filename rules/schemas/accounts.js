import { z } from "zod";
import { LANGUAGES, ROLES } from "../enums.js";
import {
  BIG_NUMBER_LENGTH,
  CODE_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_LOCATION_LENGTH,
  MAX_NAME_LENGTH,
  PASSWORD_LENGTH_RANGE,
} from "../limits.js";
import { countCharacters, isStorableText } from "../text.js";
import {
  createRequiredTextSchema,
  createTextSchema,
  failWith,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from "./common.js";

const CODE = new RegExp(`^\\d{${CODE_LENGTH}}$`);
const BIG_NUMBER = new RegExp(`^\\d{${BIG_NUMBER_LENGTH}}$`);
const BIG_PREFIX = /^big[\s-]*(?:nummer|number|nr|no)?[.:]*/i;
// Includes the invisible direction marks that a number copied from a contact card carries.
const NUMBER_SEPARATORS = /[\s./()\u2010-\u2015\u200e\u200f\u202a-\u202e-]/g;
const PHONE_NUMBER = /^(?:0[1-9]\d{8}|(?:\+|00)[1-9]\d{7,14})$/;

function normalizeBigNumber(text) {
  return text.replace(BIG_PREFIX, "").replace(NUMBER_SEPARATORS, "");
}

function normalizePhoneNumber(text) {
  // "+31 (0)6" shows the trunk prefix, which is not dialled after a country code.
  return text.replace(/(\d)\s*\(0\)/, "$1").replace(NUMBER_SEPARATORS, "");
}

/** Text that null or an empty string clears. */
function createClearableTextSchema(maxLength, normalizeText = (text) => text) {
  return createTextSchema(maxLength)
    .transform((text) => (text === "" ? null : normalizeText(text)))
    .nullable();
}

const bigNumberSchema = createClearableTextSchema(MAX_NAME_LENGTH, normalizeBigNumber).refine(
  (text) => text === null || BIG_NUMBER.test(text),
  failWith("bigNumber", { length: BIG_NUMBER_LENGTH }),
);

const phoneSchema = createClearableTextSchema(MAX_NAME_LENGTH, normalizePhoneNumber).refine(
  (text) => text === null || PHONE_NUMBER.test(text),
  failWith("phone"),
);

const rolesSchema = z
  .array(z.enum(ROLES))
  .refine((roles) => roles.length > 0, failWith("roles"))
  .transform((roles) => ROLES.filter((role) => roles.includes(role)));

export const emailSchema = createRequiredTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .refine((text) => z.regexes.email.test(text), failWith("email"));

/** A password to check. It is never trimmed. */
const passwordSchema = z
  .string()
  .refine((text) => text !== "", failWith("required"))
  .refine(isStorableText, failWith("unstorableText"))
  .refine(
    (text) => Array.from(text).length <= PASSWORD_LENGTH_RANGE.max,
    failWith("tooLong", PASSWORD_LENGTH_RANGE),
  );

export const newPasswordSchema = passwordSchema.refine(
  (text) => countCharacters(text) >= PASSWORD_LENGTH_RANGE.min,
  failWith("passwordTooShort", PASSWORD_LENGTH_RANGE),
);

export const codeSchema = z
  .string()
  .transform((text) => text.replace(NUMBER_SEPARATORS, ""))
  .refine((text) => CODE.test(text), failWith("codeFormat", { length: CODE_LENGTH }));

/** The fields that both sign-up and the profile form take. */
export const identityFields = {
  displayName: createRequiredTextSchema(MAX_NAME_LENGTH),
  roles: rolesSchema,
  practiceName: createClearableTextSchema(MAX_NAME_LENGTH),
};

/**
 * Add this to a form's schema with `.and()`. As a refinement it would be skipped while another
 * field is invalid, and the form would not show all its errors at once.
 */
export const practiceNameRule = z
  .looseObject({})
  .refine(
    ({ roles, practiceName }) =>
      ![roles].flat().includes("client") || /\S/.test(practiceName ?? ""),
    { ...failWith("practiceName"), path: ["practiceName"] },
  )
  .transform(() => ({}));

const profileFields = { ...identityFields, bigNumber: bigNumberSchema, phone: phoneSchema };

export const profileSchema = z.object(profileFields).and(practiceNameRule);

export const accountChangesSchema = z
  .strictObject({
    ...profileFields,
    language: z.enum(LANGUAGES),
    homeText: createClearableTextSchema(MAX_LOCATION_LENGTH),
    homeLat: latitudeSchema.nullable(),
    homeLng: longitudeSchema.nullable(),
  })
  .partial()
  .refine(({ homeLat, homeLng }) => typeof homeLat === typeof homeLng, {
    ...failWith("homeCoordinates"),
    path: ["homeLat"],
  });

export const accountSchema = z.strictObject({
  id: idSchema,
  authSubject: z.uuid(),
  email: z.string(),
  displayName: z.string(),
  roles: z.array(z.enum(ROLES)),
  language: z.enum(LANGUAGES),
  homeText: z.string().nullable(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  bigNumber: z.string().nullable(),
  practiceName: z.string().nullable(),
  phone: z.string().nullable(),
  createdAt: instantSchema,
});

// Not strict: an OAuth client adds parameters such as grant_type and client_id.
export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const accessTokenSchema = z.strictObject({
  access_token: z.string(),
  token_type: z.literal("Bearer"),
  expires_in: z.int(),
});

export const passwordChangeSchema = z.strictObject({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const accountDeletionSchema = z.strictObject({ password: passwordSchema });
