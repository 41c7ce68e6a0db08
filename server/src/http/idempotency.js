import { createHash } from "node:crypto";
import { ApiError } from "./api-error.js";

/**
 * Calls `createRecords`, which resolves with the new ids, once per `userId` and `key`.
 * A repeat resolves with the first call's ids. `payload` identifies the operation and its input.
 * Call this first in the transaction: a concurrent repeat waits here, holding no other lock.
 */
export async function runIdempotently(transaction, { userId, key, payload }, createRecords) {
  if (key === undefined) return createRecords();

  const payloadHash = createHash("sha256").update(JSON.stringify(payload)).digest();
  // The no-op update makes RETURNING yield the existing row.
  const stored = await transaction.queryRow(
    `INSERT INTO idempotency_keys (user_id, key, payload_hash) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, key) DO UPDATE SET key = excluded.key
     RETURNING payload_hash, record_ids`,
    [userId, key, payloadHash],
  );
  if (!stored.payloadHash.equals(payloadHash)) throw new ApiError(422, "idempotency_key_reused");
  if (stored.recordIds) return stored.recordIds;

  const recordIds = await createRecords();
  await transaction.execute(
    "UPDATE idempotency_keys SET record_ids = $3 WHERE user_id = $1 AND key = $2",
    [userId, key, recordIds],
  );
  return recordIds;
}
