import { findRespondRefusal, getTerms } from "@aflos/rules/response-moves";
import { lockCaller } from "../accounts/lock-caller.js";
import { ApiError, requireFound } from "../http/api-error.js";
import { runIdempotently } from "../http/idempotency.js";
import { appendResponseEvent } from "../messages/append-response-event.js";
import { queueNotices } from "../notifications/queue-notices.js";
import { findResponse, getResponderState, insertResponse, lockVacancies } from "./move-queries.js";
import { requireCurrentTerms, throwIfRefused } from "./refusals.js";

async function createResponse(context, transaction, { vacancyId, locumId, message, version }) {
  const [vacancy] = await lockVacancies(transaction, [vacancyId]);
  requireFound(vacancy);
  await lockCaller(transaction, locumId, "locum");

  const now = context.clock.now();
  const { hasResponded, isBlocked } = await getResponderState(transaction, { vacancy, locumId });
  throwIfRefused(findRespondRefusal({ vacancy, locumId, hasResponded, now }));
  if (isBlocked) throw new ApiError(422, "response_blocked");
  requireCurrentTerms(vacancy, version);

  const agreement = { version: vacancy.version, terms: getTerms(vacancy) };
  const id = await insertResponse(transaction, { vacancyId, locumId, message, ...agreement, now });
  const responseIds = [id];
  await appendResponseEvent(context, transaction, {
    responseIds,
    event: "responded",
    text: message,
  });
  await queueNotices(transaction, { kind: "response_received", responseIds });
  transaction.afterCommit(() => context.live.announceVacanciesChanged([vacancyId]));
  return id;
}

/** `version` is the vacancy version that the locum saw. Resolves with the response. */
export function respondToVacancy(context, { idempotencyKey, ...input }) {
  const { vacancyId, locumId, message, version } = input;
  const payload = ["respond", vacancyId, message, version];
  return context.db.runTransaction(async (transaction) => {
    const [responseId] = await runIdempotently(
      transaction,
      { userId: locumId, key: idempotencyKey, payload },
      async () => [await createResponse(context, transaction, input)],
    );
    return findResponse(transaction, responseId);
  });
}
