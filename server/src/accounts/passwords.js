import { hash, verify } from "@node-rs/argon2";
import { createFieldError } from "../http/parse-input.js";
import { requireAccount } from "./lock-caller.js";
import { findCredentialsById } from "./queries.js";
import { consumeAttempt } from "./rate-limits.js";

// Keyboards differ in how they encode an accented letter.
function normalizePassword(password) {
  return password.normalize("NFKC");
}

export function hashPassword(password) {
  return hash(normalizePassword(password));
}

/** Checks `password` within the rate limits. `passwordHash` is undefined for an unknown `email`. */
export async function verifyPassword(context, { email, ip, password, passwordHash }) {
  const refundAttempt = await consumeAttempt(context, "wrongPassword", { email, ip });
  if (!passwordHash) {
    // Takes as long as a real check, so that the response time does not reveal an account.
    await hashPassword(password);
    return false;
  }
  const isCorrect = await verify(passwordHash, normalizePassword(password));
  if (isCorrect) await refundAttempt();
  return isCorrect;
}

/**
 * Resolves with the credentials of the signed-in `userId`. A wrong `password` is a 400 on `field`,
 * because a 401 would sign the user out.
 */
export async function requireOwnPassword(context, { userId, field, password, ip }) {
  const credentials = requireAccount(await findCredentialsById(context.db, userId));
  if (!(await verifyPassword(context, { ...credentials, password, ip }))) {
    throw createFieldError(field, "wrongPassword");
  }
  return credentials;
}
