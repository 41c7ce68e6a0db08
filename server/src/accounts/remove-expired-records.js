import { VERIFICATION_LIFETIME_MS } from "@aflos/rules/limits";
import { deleteExpiredRateLimits } from "./queries.js";
import { deleteExpiredTokens } from "./token-queries.js";
import { deleteVerificationsBefore } from "./verification-queries.js";

export async function removeExpiredAccountRecords({ db, clock }) {
  const now = clock.now();
  await deleteExpiredTokens(db, now);
  await deleteVerificationsBefore(db, new Date(now - VERIFICATION_LIFETIME_MS));
  // rate-limiter-flexible uses the system clock.
  await deleteExpiredRateLimits(db, Date.now());
}
