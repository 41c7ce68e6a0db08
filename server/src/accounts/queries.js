import { isActiveUserSql } from "./user-sql.js";

/** Inserts a confirmed account with default preferences and resolves with its id. */
export async function insertUser(db, user, now) {
  const { id } = await db.queryRow(
    `WITH new_user AS (
       INSERT INTO users (email, password_hash, display_name, roles, language, practice_name,
                          big_number, phone, home_text, home_lat, home_lng, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
       RETURNING id
     )
     INSERT INTO preferences (user_id) SELECT id FROM new_user RETURNING user_id AS id`,
    [
      user.email,
      user.passwordHash,
      user.displayName,
      user.roles,
      user.language,
      user.practiceName,
      user.bigNumber,
      user.phone,
      user.homeText,
      user.homeLat,
      user.homeLng,
      now,
    ],
  );
  return id;
}

const ACCOUNT_COLUMNS = `id, auth_subject, email, display_name, roles, language, home_text,
  home_lat, home_lng, big_number, practice_name, phone, created_at`;

const SELECT_ACTIVE_ACCOUNT = `
  SELECT ${ACCOUNT_COLUMNS} FROM users
  WHERE id = $1 AND ${isActiveUserSql("users")}`;

export function findActiveAccount(db, userId) {
  return db.queryRow(SELECT_ACTIVE_ACCOUNT, [userId]);
}

export function lockActiveAccount(transaction, userId) {
  return transaction.queryRow(`${SELECT_ACTIVE_ACCOUNT} FOR NO KEY UPDATE`, [userId]);
}

export function saveAccount(transaction, account) {
  return transaction.queryRow(
    `UPDATE users
     SET display_name = $2, roles = $3, language = $4, home_text = $5, home_lat = $6,
         home_lng = $7, big_number = $8, practice_name = $9, phone = $10
     WHERE id = $1
     RETURNING ${ACCOUNT_COLUMNS}`,
    [
      account.id,
      account.displayName,
      account.roles,
      account.language,
      account.homeText,
      account.homeLat,
      account.homeLng,
      account.bigNumber,
      account.practiceName,
      account.phone,
    ],
  );
}

const SELECT_CREDENTIALS = "SELECT id, email, password_hash, suspended_at FROM users";

export function findCredentialsByEmail(db, email) {
  return db.queryRow(`${SELECT_CREDENTIALS} WHERE email = $1`, [email]);
}

export function findCredentialsById(db, userId) {
  return db.queryRow(`${SELECT_CREDENTIALS} WHERE id = $1 AND deleted_at IS NULL`, [userId]);
}

/** Resolves with undefined if the password changed, or the account was deleted, since it was read. */
export function lockUnchangedCredentials(transaction, { id, passwordHash }) {
  return transaction.queryRow(
    `${SELECT_CREDENTIALS} WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE`,
    [id, passwordHash],
  );
}

/** Resolves with `{ id }`, or undefined if `email` has no account. */
export function savePasswordHash(transaction, { email, passwordHash }) {
  return transaction.queryRow("UPDATE users SET password_hash = $2 WHERE email = $1 RETURNING id", [
    email,
    passwordHash,
  ]);
}

export function markUserSuspended(db, userId, now) {
  return db.execute("UPDATE users SET suspended_at = coalesce(suspended_at, $2) WHERE id = $1", [
    userId,
    now,
  ]);
}

export function liftSuspension(db, userId) {
  return db.execute("UPDATE users SET suspended_at = NULL WHERE id = $1", [userId]);
}

/** Empties the user's row and deletes the rows that concern only that user. */
export function anonymizeUser(transaction, userId, now) {
  return transaction.execute(
    `WITH deleted_preferences AS (DELETE FROM preferences WHERE user_id = $1),
          deleted_blocks AS (DELETE FROM blocks WHERE blocker_id = $1 OR blocked_id = $1),
          deleted_keys AS (DELETE FROM idempotency_keys WHERE user_id = $1)
     UPDATE users
     SET deleted_at = $2, auth_subject = DEFAULT, roles = '{}', email = NULL, password_hash = NULL,
         display_name = NULL, home_text = NULL, home_lat = NULL, home_lng = NULL,
         big_number = NULL, practice_name = NULL, phone = NULL
     WHERE id = $1`,
    [userId, now],
  );
}

export function deleteExpiredRateLimits(db, nowMs) {
  return db.execute("DELETE FROM account_rate_limits WHERE expire <= $1", [nowMs]);
}
