import { createFieldError } from "../http/parse-input.js";
import { revokeUserTokens } from "./access-tokens.js";
import { hashPassword, requireOwnPassword } from "./passwords.js";
import { lockUnchangedCredentials, savePasswordHash } from "./queries.js";

/** Ends every access token of `userId` except `tokenHash`. */
export async function changePassword(context, { userId, tokenHash, ip, ...passwords }) {
  const field = "currentPassword";
  const password = passwords.currentPassword;
  const credentials = await requireOwnPassword(context, { userId, field, password, ip });
  const passwordHash = await hashPassword(passwords.newPassword);

  await context.db.runTransaction(async (transaction) => {
    if (!(await lockUnchangedCredentials(transaction, credentials))) {
      throw createFieldError(field, "wrongPassword");
    }
    await savePasswordHash(transaction, { email: credentials.email, passwordHash });
    await revokeUserTokens(context, transaction, { userId, exceptTokenHash: tokenHash });
  });
}
