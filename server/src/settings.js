import parseAddresses from "nodemailer/lib/addressparser";
import { z } from "zod";
import { OperatorError } from "./run-entry-point.js";

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" })
  .transform((url) => url.replace(/\/+$/, ""));

function isOneMailbox(text) {
  const mailboxes = parseAddresses(text);
  return mailboxes.length === 1 && /^\S+@\S+$/.test(mailboxes[0].address ?? "");
}

const mailboxSchema = z
  .string()
  .refine(isOneMailbox, "must be an e-mail address or Name <address>");

function createWholeNumberSchema(max) {
  const message = `must be a whole number from 0 to ${max}`;
  return z.string().regex(/^\d+$/, message).transform(Number).pipe(z.number().max(max, message));
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
  PUBLIC_URL: httpUrlSchema.refine((url) => new URL(url).pathname === "/", "must have no path"),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: mailboxSchema,
  SECRET: z.string().min(32, "must have 32 characters or more"),
  HOST: z.string().default("127.0.0.1"),
  PORT: createWholeNumberSchema(65535).default(3000),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  OPERATOR_EMAIL: mailboxSchema.optional(),
  TRUST_PROXY: createWholeNumberSchema(10).default(0),
});

function parseEnvironment(schema, environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(
    ({ path: [name], message }) => `${name} ${name in variables ? message : "is required"}`,
  );
  throw new OperatorError(`Invalid settings: ${problems.join("; ")}.`);
}

/** For commands that need only the database. */
export function readDatabaseUrl(environment) {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function readSettings(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: variables.PUBLIC_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    secret: variables.SECRET,
    host: variables.HOST,
    port: variables.PORT,
    pushGatewayUrl: variables.PUSH_GATEWAY_URL,
    operatorEmail: variables.OPERATOR_EMAIL ?? variables.MAIL_FROM,
    trustedProxyCount: variables.TRUST_PROXY,
  };
}
