import { waitUntil } from "./wait-until.js";

/** Resolves once every mail and push that is due on the server's clock has been attempted. */
export function waitForDeliveries({ context: { db, clock }, jobs }) {
  return waitUntil(async () => {
    await jobs.wakeSenders();
    const dueWork = await db.queryRow(
      `SELECT FROM alert_runs
       UNION ALL SELECT FROM message_notices WHERE due_at <= $1
       UNION ALL SELECT FROM deliveries WHERE due_at <= $1
       LIMIT 1`,
      [clock.now()],
    );
    return !dueWork;
  });
}
