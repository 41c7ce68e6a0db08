// Call these functions before the transaction locks any other row.
import { RESPONSE_MOVES } from "@aflos/rules/response-moves";
import { closeLockedVacancies } from "../vacancies/close-vacancy.js";
import { listActivePostingIds } from "../vacancies/queries.js";
import { announceMove } from "./announce-move.js";
import {
  createSavepoint,
  listEndableResponses,
  lockUsers,
  lockVacancies,
  updateResponseStatuses,
} from "./move-queries.js";

async function listAffectedRows({ clock }, transaction, scope) {
  const { userId, counterpartId } = scope;
  const now = clock.now();
  const responses = await listEndableResponses(transaction, { ...scope, now });
  const postingIds = counterpartId
    ? []
    : await listActivePostingIds(transaction, { clientId: userId, now });
  return {
    responses,
    postingIds,
    vacancyIds: new Set([...postingIds, ...responses.map((row) => row.vacancyId)]),
    userIds: new Set([userId, counterpartId ?? userId, ...responses.map((row) => row.locumId)]),
  };
}

function isSubset(values, superset) {
  return [...values].every((value) => superset.has(value));
}

/** If rows were added while it waited, it releases its locks and starts again, in lock order. */
async function lockAffectedRows(context, transaction, scope) {
  const savepoint = await createSavepoint(transaction);
  const locked = await listAffectedRows(context, transaction, scope);
  await lockVacancies(transaction, [...locked.vacancyIds]);
  await lockUsers(transaction, [...locked.userIds]);

  const rows = await listAffectedRows(context, transaction, scope);
  if (isSubset(rows.vacancyIds, locked.vacancyIds) && isSubset(rows.userIds, locked.userIds)) {
    return rows;
  }
  await savepoint.rollBack();
  return lockAffectedRows(context, transaction, scope);
}

/** `responses` are either all bookings or all waiting, as `change.wasBooking` says. */
async function endResponses(context, transaction, { userId, responses, ...change }) {
  const responsesByMove = {
    withdraw: responses.filter((row) => row.locumId === userId),
    [change.wasBooking ? "release" : "decline"]: responses.filter((row) => row.locumId !== userId),
  };
  for (const [move, movedResponses] of Object.entries(responsesByMove)) {
    if (movedResponses.length === 0) continue;
    await updateResponseStatuses(transaction, {
      responseIds: movedResponses.map((row) => row.id),
      status: RESPONSE_MOVES[move].to,
      now: context.clock.now(),
    });
    await announceMove(context, transaction, { ...change, move, responses: movedResponses });
  }
}

/** As `userId`, withdraws or declines the waiting responses that it has with `counterpartId`. */
export async function endResponsesBetween(context, transaction, { userId, counterpartId }) {
  const scope = { userId, counterpartId, includeBookings: false };
  const { responses } = await lockAffectedRows(context, transaction, scope);
  await endResponses(context, transaction, { userId, responses });
}

/**
 * Withdraws or declines the waiting responses of `userId`, closes its postings and leaves its
 * users row locked. `isAccountDeletion` also ends its coming bookings.
 */
export async function endUserActivity(context, transaction, { userId, isAccountDeletion = false }) {
  const scope = { userId, includeBookings: isAccountDeletion };
  const { responses, postingIds } = await lockAffectedRows(context, transaction, scope);

  // In this order, no locum is told of both a decline and a closing, and no posting reopens.
  await endResponses(context, transaction, {
    userId,
    responses: responses.filter((row) => !row.isBooking),
  });
  await closeLockedVacancies(context, transaction, postingIds);
  await endResponses(context, transaction, {
    userId,
    responses: responses.filter((row) => row.isBooking),
    wasBooking: true,
    isAccountDeletion,
  });
}
