import { createFieldError } from "../http/parse-input.js";
import { revokeUserTokens } from "./access-tokens.js";
import { createVerification, redeemCode } from "./email-verification.js";
import { hashPassword } from "./passwords.js";
import { savePasswordHash } from "./queries.js";
import { clearAccountAttempts } from "./rate-limits.js";
import { insertVerification } from "./verification-queries.js";

/** Mails a code and resolves with the token that identifies this reset. */
export async function startPasswordReset(context, { email, language, ip }) {
  const request = { purpose: "passwordReset", email, language, ip };
  const { token, verification } = await createVerification(context, request);
  await insertVerification(context.db, verification, context.clock.now());
  return token;
}

export async function confirmPasswordReset(context, { verification, code, password, ip }) {
  const { email } = verification;
  await redeemCode(context, { verification, code, ip }, async (transaction) => {
    const passwordHash = await hashPassword(password);
    const user = await savePasswordHash(transaction, { email, passwordHash });
    if (!user) throw createFieldError("code", "codeExpired");
    await revokeUserTokens(context, transaction, { userId: user.id });
  });
  // The wrong guesses that led to this reset must not block the sign-in that follows it.
  await clearAccountAttempts(context, "wrongPassword", { email, ip });
}
