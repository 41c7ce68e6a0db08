import { revokeUserTokens } from "../accounts/access-tokens.js";
import { endResponsesOfUser } from "../responses/end-responses.js";
import { closeClientVacancies } from "../vacancies/close-vacancy.js";

/**
 * Ends the account's tokens and closes its postings. Its waiting responses end too, so that
 * nobody books a locum who cannot sign in. Bookings stand.
 */
export function suspendAccount(context, userId) {
  return context.db.runTransaction(async (transaction) => {
    await endResponsesOfUser(context, transaction, { userId });
    // Locks the row before the tokens are deleted, which a concurrent sign-in waits for.
    await transaction.execute(
      "UPDATE users SET suspended_at = coalesce(suspended_at, $2) WHERE id = $1",
      [userId, context.clock.now()],
    );
    await revokeUserTokens(context, transaction, { userId });
    await closeClientVacancies(context, transaction, { clientId: userId });
  });
}

/** Lets the account sign in again. Its postings stay closed. */
export function liftSuspension({ db }, userId) {
  return db.execute("UPDATE users SET suspended_at = NULL WHERE id = $1", [userId]);
}
