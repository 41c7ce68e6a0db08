import { reserveIdempotencyKey } from "../http/idempotency-queries.js";
import { findOwnVacancy } from "./queries.js";

// Matches no payload.
const EMPTY_HASH = Buffer.alloc(0);

/**
 * Settles a publish request whose response was lost. Resolves with the vacancy that it created,
 * or with null, in which case a delayed copy of that request can no longer create one.
 */
export async function revokePublishKey({ db, clock }, { clientId, idempotencyKey }) {
  const { recordIds } = await reserveIdempotencyKey(db, {
    userId: clientId,
    key: idempotencyKey,
    payloadHash: EMPTY_HASH,
  });
  if (!recordIds) return null;
  return (await findOwnVacancy(db, { vacancyId: recordIds[0], clientId }, clock.now())) ?? null;
}
