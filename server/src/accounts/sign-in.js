import { SECOND_MS } from "@aflos/rules/limits";
import { ApiError } from "../http/api-error.js";
import { issueAccessToken, TOKEN_LIFETIME_MS } from "./access-tokens.js";
import { verifyPassword } from "./passwords.js";
import { findCredentialsByEmail, lockUnchangedCredentials } from "./queries.js";

export async function signIn(context, { email, password, ip }) {
  const { db, clock } = context;
  const credentials = await findCredentialsByEmail(db, email);
  const passwordHash = credentials?.passwordHash;
  if (!(await verifyPassword(context, { email, ip, password, passwordHash }))) {
    throw new ApiError(401, "wrong_credentials");
  }

  // Under the lock, a concurrent password change, suspension or deletion cannot miss this token.
  const token = await db.runTransaction(async (transaction) => {
    const user = await lockUnchangedCredentials(transaction, credentials);
    if (!user) throw new ApiError(401, "wrong_credentials");
    if (user.suspendedAt) throw new ApiError(403, "account_suspended");
    return issueAccessToken({ db: transaction, clock }, user.id);
  });
  return { access_token: token, token_type: "Bearer", expires_in: TOKEN_LIFETIME_MS / SECOND_MS };
}
