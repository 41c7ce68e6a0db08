import { selectCallerSql } from "./caller-sql.js";

const SELECT_CALLER = {
  name: "select-caller",
  text: selectCallerSql({ tokenHash: "$1", now: "$2" }),
};

export function findTokenUser(db, tokenHash, now) {
  return db.queryRow(SELECT_CALLER, [tokenHash, now]);
}

export function insertToken(db, { tokenHash, userId, expiresAt }) {
  return db.execute(
    "INSERT INTO access_tokens (token_hash, user_id, expires_at) VALUES ($1, $2, $3)",
    [tokenHash, userId, expiresAt],
  );
}

export function updateTokenExpiry(db, { tokenHash, expiresAt }) {
  return db.execute("UPDATE access_tokens SET expires_at = $2 WHERE token_hash = $1", [
    tokenHash,
    expiresAt,
  ]);
}

export function deleteToken(db, tokenHash) {
  return db.execute("DELETE FROM access_tokens WHERE token_hash = $1", [tokenHash]);
}

export function deleteUserTokens(db, { userId, exceptTokenHash }) {
  return db.execute(
    "DELETE FROM access_tokens WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2",
    [userId, exceptTokenHash],
  );
}

export function deleteExpiredTokens(db, now) {
  return db.execute("DELETE FROM access_tokens WHERE expires_at <= $1", [now]);
}
