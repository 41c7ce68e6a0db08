import { applyMove } from "./move-response.js";
import {
  listActivePostingIds,
  listEndableResponses,
  lockUsers,
  lockVacancies,
} from "./move-queries.js";

function getEndingMove(response, userId) {
  if (response.locumId === userId) return "withdraw";
  return response.isBooking ? "release" : "decline";
}

/** Locks all vacancies before any user, because moves made one by one would interleave them. */
async function lockAffectedRows(transaction, scope) {
  const { userId, counterpartId, now } = scope;
  const responses = await listEndableResponses(transaction, scope);
  // Deletion and suspension close these postings later in the same transaction.
  const postingIds = counterpartId
    ? []
    : await listActivePostingIds(transaction, { clientId: userId, now });
  await lockVacancies(transaction, [...postingIds, ...responses.map((row) => row.vacancyId)]);
  await lockUsers(transaction, [userId, counterpartId, ...responses.map((row) => row.locumId)]);
}

/**
 * Withdraws the waiting responses that `userId` sent and declines those that it received.
 * `counterpartId` limits this to one other user. `includeBookings`, for account deletion, also
 * ends the active bookings. Call this before the transaction locks any other row.
 */
export async function endResponsesOfUser(context, transaction, options) {
  const { userId, counterpartId, includeBookings = false } = options;
  const scope = { userId, counterpartId, includeBookings };
  await lockAffectedRows(transaction, { ...scope, now: context.clock.now() });

  // Listed again, because responses may have changed while the locks were awaited.
  const responses = await listEndableResponses(transaction, { ...scope, now: context.clock.now() });
  for (const response of responses) {
    await applyMove(context, transaction, {
      responseId: response.id,
      userId,
      move: getEndingMove(response, userId),
      isAccountDeletion: includeBookings,
    });
  }
}
