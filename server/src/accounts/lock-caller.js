import { ApiError } from "../http/api-error.js";
import { requireRole } from "./authenticate.js";
import { lockActiveAccount } from "./queries.js";

/** Returns `account`, or throws the 401 for one that ended after the request was authenticated. */
export function requireAccount(account) {
  if (!account) throw new ApiError(401, "not_signed_in");
  return account;
}

/**
 * Locks the caller's row and checks again that the account is active and, if given, has `role`.
 * This serialises the transaction with a deletion, suspension or role change of that account.
 */
export async function lockCaller(transaction, userId, role) {
  const account = requireAccount(await lockActiveAccount(transaction, userId));
  if (role) requireRole(account, role);
  return account;
}
