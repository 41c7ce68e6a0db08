export const WAKE_TASK_NAME = "wake_senders";

// No job key: transactions that share a key would wait for each other on that job's row.
export const WAKE_SENDERS_SQL = `graphile_worker.add_job('${WAKE_TASK_NAME}', max_attempts => 1)`;
