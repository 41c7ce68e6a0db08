// Throttle counters rise on refused requests too, and the queues drain in the background.
const VOLATILE_TABLES = [
  "account_rate_limits",
  "alert_runs",
  "alert_counts",
  "deliveries",
  "message_notices",
];
// Read-only after start-up, and too large to hash after every request.
const PLACE_TABLE_PATTERN = "^(town|street|address|place|postcode)";

/** Returns a hash of the rows of each table, keyed by table name. */
export async function getDataFingerprint(db) {
  const tables = await db.queryRows(
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> ALL ($1) AND tablename !~ $2`,
    [VOLATILE_TABLES, PLACE_TABLE_PATTERN],
  );
  const columns = tables.map(
    ({ name }) => `(SELECT sum(hashtext(record::text)) FROM ${name} AS record) AS ${name}`,
  );
  return db.queryRow(`SELECT ${columns.join(", ")}`);
}
