/** Stores `key` unless it exists, and resolves with its stored `{ payloadHash, recordIds }`. */
export function reserveIdempotencyKey(db, { userId, key, payloadHash }) {
  // The no-op update makes RETURNING yield the existing row.
  return db.queryRow(
    `INSERT INTO idempotency_keys (user_id, key, payload_hash) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, key) DO UPDATE SET key = excluded.key
     RETURNING payload_hash, record_ids`,
    [userId, key, payloadHash],
  );
}

export function saveRecordIds(db, { userId, key, recordIds }) {
  return db.execute("UPDATE idempotency_keys SET record_ids = $3 WHERE user_id = $1 AND key = $2", [
    userId,
    key,
    recordIds,
  ]);
}
