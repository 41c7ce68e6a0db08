import { revokeUserTokens } from "../accounts/access-tokens.js";
import { markUserSuspended } from "../accounts/queries.js";
import { endUserActivity } from "../responses/end-responses.js";

/**
 * Ends the account's tokens and closes its postings. Its waiting responses end too, so that
 * nobody books a locum who cannot sign in. Bookings stand.
 */
export function suspendAccount(context, userId) {
  return context.db.runTransaction(async (transaction) => {
    await endUserActivity(context, transaction, { userId });
    await markUserSuspended(transaction, userId, context.clock.now());
    await revokeUserTokens(context, transaction, { userId });
  });
}
