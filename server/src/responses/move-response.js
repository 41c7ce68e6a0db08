import {
  findMoveRefusal,
  getTerms,
  isBooking,
  isMoveRedundant,
  RESPONSE_MOVES,
} from "@aflos/rules/response-moves";
import { ApiError, requireFound } from "../http/api-error.js";
import { markResponseMessageRead } from "../messages/read-conversation.js";
import { announceMove } from "./announce-move.js";
import {
  findResponse,
  findResponseParties,
  lockUsers,
  lockVacancies,
  updateConfirmedTerms,
  updateResponseStatuses,
} from "./move-queries.js";
import { requireCurrentTerms, throwIfRefused } from "./refusals.js";

async function authorizeMove(db, { responseId, userId, move }) {
  const parties = requireFound(await findResponseParties(db, { responseId, userId }));
  const party = parties.locumId === userId ? "locum" : "client";
  if (party !== RESPONSE_MOVES[move].party) throw new ApiError(403, "move_of_other_party");
  return parties;
}

async function applyMove(context, transaction, request) {
  const { responseId, move, reason, version } = request;
  const parties = await authorizeMove(transaction, request);
  const [vacancy] = await lockVacancies(transaction, [parties.vacancyId]);
  const [locum] = await lockUsers(transaction, [parties.locumId]);
  const response = await findResponse(transaction, responseId);
  if (isMoveRedundant(move, response)) return response;

  const now = context.clock.now();
  throwIfRefused(findMoveRefusal(move, { response, vacancy, now }));
  if (move === "accept" && !locum.isBookable) throw new ApiError(422, "locum_unavailable");

  if (move === "confirm") {
    requireCurrentTerms(vacancy, version);
    const agreement = { version: vacancy.version, terms: getTerms(vacancy) };
    await updateConfirmedTerms(transaction, { responseId, ...agreement });
  } else {
    const status = RESPONSE_MOVES[move].to;
    await updateResponseStatuses(transaction, { responseIds: [responseId], status, reason, now });
  }

  await announceMove(context, transaction, {
    responses: [{ ...response, vacancyStatus: vacancy.status }],
    move,
    reason,
    wasBooking: isBooking(response),
  });
  return findResponse(transaction, responseId);
}

/**
 * Makes `move`, a key of RESPONSE_MOVES, as `userId` and resolves with the response.
 * "withdraw" and "release" take a `reason`; "confirm" takes the `version` that the locum saw.
 */
export async function moveResponse(context, request) {
  const response = await context.db.runTransaction((transaction) =>
    applyMove(context, transaction, request),
  );
  if (RESPONSE_MOVES[request.move].party === "client")
    await markResponseMessageRead(context, response);
  return response;
}
