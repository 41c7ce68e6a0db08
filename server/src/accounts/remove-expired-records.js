import { VERIFICATION_LIFETIME_MS } from "@aflos/rules/limits";

export async function removeExpiredAccountRecords({ db, clock }) {
  const now = clock.now();
  await db.execute("DELETE FROM access_tokens WHERE expires_at <= $1", [now]);
  await db.execute("DELETE FROM email_verifications WHERE code_sent_at <= $1", [
    new Date(now - VERIFICATION_LIFETIME_MS),
  ]);
  // rate-limiter-flexible writes `expire` from the system clock.
  await db.execute("DELETE FROM account_rate_limits WHERE expire <= $1", [Date.now()]);
}
