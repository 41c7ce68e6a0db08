/** Assigns `token` to the user of `accessTokenHash`, unless that access token has been revoked. */
export async function upsertDeviceToken(db, { token, platform, accessTokenHash, now }) {
  await db.execute(
    `INSERT INTO device_tokens (token, platform, user_id, access_token_hash, updated_at)
     SELECT $1, $2, user_id, token_hash, $4 FROM access_tokens WHERE token_hash = $3 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE
     SET platform = excluded.platform, user_id = excluded.user_id,
         access_token_hash = excluded.access_token_hash, updated_at = excluded.updated_at`,
    [token, platform, accessTokenHash, now],
  );
}

export async function deleteOldestDeviceTokens(db, { userId, keepCount }) {
  await db.execute(
    `DELETE FROM device_tokens WHERE token IN (
       SELECT token FROM device_tokens WHERE user_id = $1 ORDER BY updated_at DESC OFFSET $2
     )`,
    [userId, keepCount],
  );
}

export async function deleteDeviceTokens(db, tokens) {
  if (tokens.length === 0) return;
  await db.execute("DELETE FROM device_tokens WHERE token = ANY ($1)", [tokens]);
}

export function findSubscriber(db, userId) {
  return db.queryRow(
    `SELECT id, language, notify_email FROM users JOIN preferences ON user_id = id
     WHERE id = $1 AND deleted_at IS NULL`,
    [userId],
  );
}

export async function disableEmail(db, userId) {
  await db.execute("UPDATE preferences SET notify_email = false WHERE user_id = $1", [userId]);
}
