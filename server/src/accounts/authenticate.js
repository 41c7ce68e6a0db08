import { ApiError } from "../http/api-error.js";
import { hashToken, renewTokenIfDue } from "./access-tokens.js";
import { findTokenUser } from "./token-queries.js";

export function readTokenHash(request) {
  const match = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "");
  if (!match) throw new ApiError(401, "not_signed_in");
  return hashToken(match[1]);
}

export function requireRole(caller, role) {
  if (!caller.roles.includes(role)) throw new ApiError(403, `${role}_role_required`);
}

/** Checks `caller`, a row of selectCallerSql or undefined, against a route's `access`. */
export async function admitCaller(context, { caller, tokenHash, access }) {
  if (!caller) throw new ApiError(401, "not_signed_in");
  if (access !== "user") requireRole(caller, access);
  await renewTokenIfDue(context, { tokenHash, expiresAt: caller.tokenExpiresAt });
}

export function findCaller({ db, clock }, tokenHash) {
  return findTokenUser(db, tokenHash, clock.now());
}
