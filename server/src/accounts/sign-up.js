import { createFieldError } from "../http/parse-input.js";
import { createVerification, redeemCode } from "./email-verification.js";
import { hashPassword } from "./passwords.js";
import { insertUser } from "./queries.js";
import { insertUnconfirmedSignUp, insertVerification } from "./verification-queries.js";

/** Mails a code and resolves with the token that identifies this sign-up. */
export async function startSignUp(context, { email, password, language, ip, ...identity }) {
  const request = { purpose: "signUp", email, language, ip };
  const { token, verification } = await createVerification(context, request);
  const signUp = { ...identity, passwordHash: await hashPassword(password) };
  await context.db.runTransaction(async (transaction) => {
    await insertVerification(transaction, verification, context.clock.now());
    await insertUnconfirmedSignUp(transaction, verification.tokenHash, signUp);
  });
  return token;
}

/** Creates the account and resolves with `{ displayName }`. */
export async function confirmSignUp(context, { verification, code, language, ip }) {
  try {
    return await redeemCode(context, { verification, code, ip }, async (transaction, signUp) => {
      await insertUser(transaction, { ...signUp, language }, context.clock.now());
      return { displayName: signUp.displayName };
    });
  } catch (error) {
    // Another sign-up for this address was confirmed at the same moment.
    if (error.constraint === "users_email_key") throw createFieldError("code", "codeExpired");
    throw error;
  }
}
