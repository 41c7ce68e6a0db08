/**
 * Returns the SQL that selects the caller; `tokenHash` and `now` are SQL expressions.
 * Suspension and deletion remove a user's tokens, so neither needs a condition here.
 */
export function selectCallerSql({ tokenHash, now }) {
  return `
    SELECT users.id, users.roles, users.language, users.home_lat, users.home_lng,
           access_tokens.expires_at AS token_expires_at
    FROM access_tokens
    JOIN users ON users.id = access_tokens.user_id
    WHERE access_tokens.token_hash = ${tokenHash} AND access_tokens.expires_at > ${now}`;
}
