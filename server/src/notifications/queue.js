import { WAKE_SENDERS_SQL } from "../jobs/wake-sql.js";
import { joinEnabledChannelsSql } from "./channel-sql.js";
import { NOTICE_KINDS } from "./notice-kinds.js";

const INSERT_NOTICES = {
  name: "insert-notices",
  text: `
    WITH recipients (user_id, locum_id) AS (
      SELECT CASE $4::text WHEN 'client' THEN client_id ELSE $3::bigint END, $3::bigint
      FROM vacancies WHERE id = $2 AND $5::text[] IS NULL
      UNION ALL
      SELECT locum_id, locum_id FROM responses WHERE vacancy_id = $2 AND status = ANY ($5)
    ),
    queued AS (
      INSERT INTO deliveries (user_id, channel, kind, vacancy_ids, locum_id)
      SELECT users.id, channel, $1, ARRAY[$2::bigint], recipients.locum_id
      FROM recipients
      JOIN users ON users.id = recipients.user_id
      JOIN preferences ON preferences.user_id = users.id
      ${joinEnabledChannelsSql({ isAlwaysMailed: "$6" })}
      RETURNING id
    )
    SELECT ${WAKE_SENDERS_SQL} WHERE EXISTS (SELECT FROM queued)`,
};

/**
 * Queues a notice of `kind` (see NOTICE_KINDS) in the transaction of the change that causes it.
 * A kind without `responseStatuses` concerns one response and requires its `locumId`.
 */
export async function queueNotices(transaction, { kind, vacancyId, locumId }) {
  const { role, responseStatuses, isAlwaysMailed = false } = NOTICE_KINDS[kind];
  if (!responseStatuses && !locumId) throw new Error(`Notice kind "${kind}" requires locumId`);
  const values = [kind, vacancyId, locumId, role, responseStatuses, isAlwaysMailed];
  await transaction.execute(INSERT_NOTICES, values);
}

/** Queues the alerts for `vacancyIds`, which reach each matching locum as one alert per channel. */
export async function queueAlertRun(transaction, vacancyIds) {
  await transaction.execute(
    `WITH run AS (INSERT INTO alert_runs (vacancy_ids) VALUES ($1)) SELECT ${WAKE_SENDERS_SQL}`,
    [vacancyIds],
  );
}

export async function removeUserNotifications(transaction, userId) {
  await transaction.execute("DELETE FROM message_notices WHERE user_id = $1", [userId]);
  await transaction.execute("DELETE FROM deliveries WHERE user_id = $1", [userId]);
  await transaction.execute("DELETE FROM alert_log WHERE user_id = $1", [userId]);
}
