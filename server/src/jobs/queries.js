// An arbitrary key for pg_advisory_xact_lock.
const MIGRATION_LOCK_KEY = 7_994_070;

export function lockJobSchema(transaction) {
  return transaction.execute("SELECT pg_advisory_xact_lock($1)", [MIGRATION_LOCK_KEY]);
}

export function queueSweep(db) {
  return db.execute("SELECT graphile_worker.add_job('sweep', max_attempts => 1)");
}
