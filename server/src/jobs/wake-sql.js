export const WAKE_CHANNEL = "wake_senders";

/** Wakes the senders of every process when the transaction commits. */
export const WAKE_SENDERS_SQL = `pg_notify('${WAKE_CHANNEL}', '')`;
