import { createHash } from "node:crypto";
import { ApiError } from "./api-error.js";
import { reserveIdempotencyKey, saveRecordIds } from "./idempotency-queries.js";

/**
 * Calls `createRecords`, which resolves with the new ids, once per `userId` and `key`.
 * A repeat resolves with the first call's ids. `payload` identifies the operation and its input.
 * Call this first in the transaction: a concurrent repeat waits here, holding no other lock.
 */
export async function runIdempotently(transaction, { userId, key, payload }, createRecords) {
  if (key === undefined) return createRecords();

  const payloadHash = createHash("sha256").update(JSON.stringify(payload)).digest();
  const stored = await reserveIdempotencyKey(transaction, { userId, key, payloadHash });
  if (!stored.payloadHash.equals(payloadHash)) throw new ApiError(422, "idempotency_key_reused");
  if (stored.recordIds) return stored.recordIds;

  const recordIds = await createRecords();
  await saveRecordIds(transaction, { userId, key, recordIds });
  return recordIds;
}
