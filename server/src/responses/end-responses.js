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

async function listAffectedRows({ clock }, transaction, scope) {
  const { userId, counterpartId } = scope;
  const now = clock.now();
  const responses = await listEndableResponses(transaction, { ...scope, now });
  // Deletion and suspension close these postings later in the same transaction.
  const postingIds = counterpartId
    ? []
    : await listActivePostingIds(transaction, { clientId: userId, now });
  return {
    responses,
    vacancyIds: new Set([...postingIds, ...responses.map((row) => row.vacancyId)]),
    userIds: new Set([userId, counterpartId ?? userId, ...responses.map((row) => row.locumId)]),
  };
}

function isSubset(values, superset) {
  return [...values].every((value) => superset.has(value));
}

/**
 * Locks all vacancies before any user, because moves made one by one would interleave them.
 * If rows were added while it waited, it releases its locks and starts again.
 */
async function lockEndableResponses(context, transaction, scope) {
  await transaction.execute("SAVEPOINT before_locking");
  const locked = await listAffectedRows(context, transaction, scope);
  await lockVacancies(transaction, [...locked.vacancyIds]);
  await lockUsers(transaction, [...locked.userIds]);

  const { responses, vacancyIds, userIds } = await listAffectedRows(context, transaction, scope);
  if (isSubset(vacancyIds, locked.vacancyIds) && isSubset(userIds, locked.userIds))
    return responses;
  await transaction.execute("ROLLBACK TO SAVEPOINT before_locking");
  return lockEndableResponses(context, transaction, scope);
}

/**
 * Withdraws the waiting responses that `userId` sent and declines those that it received.
 * `counterpartId` limits this to one other user. `includeBookings`, for account deletion, also
 * ends the active bookings. Call this before the transaction locks any other row.
 */
export async function endResponsesOfUser(context, transaction, options) {
  const { userId, counterpartId, includeBookings = false } = options;
  const scope = { userId, counterpartId, includeBookings };
  for (const response of await lockEndableResponses(context, transaction, scope)) {
    await applyMove(context, transaction, {
      responseId: response.id,
      userId,
      move: getEndingMove(response, userId),
      isAccountDeletion: includeBookings,
    });
  }
}
