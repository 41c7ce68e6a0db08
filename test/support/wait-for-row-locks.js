import { waitUntil } from "./wait-until.js";

// Other kinds of lock are left out: background work briefly waits for those, such as NOTIFY's.
const SELECT_WAITERS = `
  SELECT FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event IN ('transactionid', 'tuple')`;

export function waitForRowLockWaiters(db, waiterCount) {
  return waitUntil(async () => (await db.execute(SELECT_WAITERS)) >= waiterCount);
}
