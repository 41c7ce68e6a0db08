/** Formats the timestamptz expression `instant` exactly as JavaScript's toISOString does. */
export function formatInstantSql(instant) {
  return `to_char(${instant} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
