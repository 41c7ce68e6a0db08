import { createHmac, randomInt } from "node:crypto";
import { CODE_LENGTH, CODE_LIFETIME_MS, MAX_ATTEMPTS_PER_CODE } from "@aflos/rules/limits";
import { createFieldError } from "../http/parse-input.js";
import { generateToken, hashToken } from "./access-tokens.js";
import { findCredentialsByEmail } from "./queries.js";
import { consumeAttempt } from "./rate-limits.js";
import { sendVerificationMail } from "./verification-mail.js";
import {
  deleteVerification,
  deleteVerificationsOfEmail,
  recordCodeAttempt,
  replaceCode,
} from "./verification-queries.js";

function generateCode() {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
}

// Keyed, because a plain hash of so few digits is reversed by trying them all.
function hashCode({ settings }, tokenHash, code) {
  return createHmac("sha256", settings.secret).update(`code ${code} `).update(tokenHash).digest();
}

/**
 * Resolves with the hash of the mailed code, or null if `purpose` does not apply to `email`.
 * A mail goes out either way, so that only the owner of `email` learns whether it has an account.
 */
async function mailNewCode(context, { tokenHash, purpose, email }, { language, ip }) {
  const refundAttempt = await consumeAttempt(context, "codeRequest", { email, ip });
  const hasAccount = Boolean(await findCredentialsByEmail(context.db, email));
  const isApplicable = purpose === "signUp" ? !hasAccount : hasAccount;
  const code = isApplicable ? generateCode() : null;
  try {
    await sendVerificationMail(context, { purpose, email, language, code });
  } catch (error) {
    if (error.code === "mail_not_sent") await refundAttempt();
    throw error;
  }
  return code && hashCode(context, tokenHash, code);
}

/** Mails a first code. Resolves with the `verification` to insert and the browser's `token`. */
export async function createVerification(context, { purpose, email, language, ip }) {
  const token = generateToken();
  const verification = { tokenHash: hashToken(token), purpose, email };
  const codeHash = await mailNewCode(context, verification, { language, ip });
  return { token, verification: { ...verification, codeHash } };
}

export async function resendCode(context, { verification, language, ip }) {
  const codeHash = await mailNewCode(context, verification, { language, ip });
  await replaceCode(context.db, { ...verification, codeHash }, context.clock.now());
}

async function requireCorrectCode(context, { verification: { tokenHash, email }, code, ip }) {
  const refundAttempt = await consumeAttempt(context, "wrongCode", { email, ip });
  const codeHash = hashCode(context, tokenHash, code);
  const attempt = await recordCodeAttempt(context.db, { tokenHash, codeHash });
  const isCodeActive =
    attempt &&
    attempt.attemptCount <= MAX_ATTEMPTS_PER_CODE &&
    context.clock.now() - attempt.codeSentAt < CODE_LIFETIME_MS;
  if (!isCodeActive) throw createFieldError("code", "codeExpired");
  if (!attempt.isCorrect) throw createFieldError("code", "codeWrong");
  await refundAttempt();
}

/**
 * Checks `code`, then runs `complete(transaction, details)` in the transaction that ends every
 * verification of the address. `details` is the result of deleteVerification.
 */
export async function redeemCode(context, { verification, code, ip }, complete) {
  await requireCorrectCode(context, { verification, code, ip });
  return context.db.runTransaction(async (transaction) => {
    const details = await deleteVerification(transaction, verification.tokenHash);
    if (!details) throw createFieldError("code", "codeExpired");
    await deleteVerificationsOfEmail(transaction, verification.email);
    return complete(transaction, details);
  });
}
