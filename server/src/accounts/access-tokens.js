import { createHash, randomBytes } from "node:crypto";
import { DAY_MS } from "@aflos/rules/limits";
import { deleteToken, deleteUserTokens, insertToken, updateTokenExpiry } from "./token-queries.js";

export const TOKEN_LIFETIME_MS = 60 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

function getNewExpiry(clock) {
  return new Date(clock.now().getTime() + TOKEN_LIFETIME_MS);
}

export function generateToken() {
  return randomBytes(32).toString("base64url");
}

export function hashToken(token) {
  return createHash("sha256").update(token).digest();
}

export async function issueAccessToken({ db, clock }, userId) {
  const token = generateToken();
  await insertToken(db, { tokenHash: hashToken(token), userId, expiresAt: getNewExpiry(clock) });
  return token;
}

/** Extends a token that is in use, with at most one write per RENEWAL_INTERVAL_MS. */
export async function renewTokenIfDue({ db, clock }, { tokenHash, expiresAt }) {
  const newExpiry = getNewExpiry(clock);
  if (newExpiry - expiresAt < RENEWAL_INTERVAL_MS) return;
  await updateTokenExpiry(db, { tokenHash, expiresAt: newExpiry });
}

export async function revokeAccessToken({ db, live }, { userId, tokenHash }) {
  await deleteToken(db, tokenHash);
  live.disconnectRevokedTokens(userId);
}

/** Call this with the user's row locked, so that a concurrent sign-in cannot add a token. */
export async function revokeUserTokens({ live }, transaction, { userId, exceptTokenHash }) {
  await deleteUserTokens(transaction, { userId, exceptTokenHash });
  transaction.afterCommit(() => live.disconnectRevokedTokens(userId));
}
