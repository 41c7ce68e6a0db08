import { WAKE_SENDERS_SQL } from "../jobs/wake-sql.js";
import { buildMatchRuleSql } from "../vacancies/match-rule-sql.js";
import { joinEnabledChannelsSql } from "./channel-sql.js";

const MESSAGE_NOTICE_BATCH_SIZE = 500;

// A locum who has responded hears of a reopening through a notice, or caused it.
const EXPAND_ALERT_RUN = `
  WITH run AS (
    DELETE FROM alert_runs
    WHERE id = (SELECT id FROM alert_runs ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED)
    RETURNING vacancy_ids
  ),
  opened AS MATERIALIZED (
    SELECT * FROM vacancies WHERE id = ANY ((SELECT vacancy_ids FROM run)::bigint[])
  ),
  excluded_locums AS MATERIALIZED (
    SELECT vacancy_id, user_id FROM alert_log WHERE vacancy_id = ANY (ARRAY(SELECT id FROM opened))
    UNION
    SELECT vacancy_id, locum_id FROM responses WHERE vacancy_id = ANY (ARRAY(SELECT id FROM opened))
  ),
  matches AS (
    SELECT opened.id AS vacancy_id, users.id AS user_id, channel
    FROM users
    JOIN preferences ON preferences.user_id = users.id
    JOIN opened
      ON ${buildMatchRuleSql({ vacancy: "opened", locum: "users", wishes: "preferences", now: "$1" })}
    ${joinEnabledChannelsSql()}
    WHERE 'locum' = ANY (users.roles) AND (channel = 'email' OR $2) AND EXISTS (SELECT FROM run)
  ),
  logged AS (
    INSERT INTO alert_log (vacancy_id, user_id, channel)
    SELECT * FROM matches
    WHERE (vacancy_id, user_id) NOT IN (SELECT * FROM excluded_locums)
    ORDER BY vacancy_id, user_id, channel
    ON CONFLICT DO NOTHING
    RETURNING vacancy_id, user_id, channel
  ),
  queued AS (
    INSERT INTO deliveries (user_id, channel, kind, vacancy_ids)
    SELECT user_id, channel, 'alert', array_agg(vacancy_id) FROM logged
    GROUP BY user_id, channel
    -- Nobody is always the first or the last to hear.
    ORDER BY random()
  ),
  counted AS (
    INSERT INTO alert_counts (vacancy_id, locum_count)
    SELECT vacancy_id, count(DISTINCT user_id) + (
      SELECT count(DISTINCT user_id) FROM alert_log WHERE vacancy_id = logged.vacancy_id
    )
    FROM logged GROUP BY vacancy_id
    ON CONFLICT (vacancy_id) DO UPDATE SET locum_count = excluded.locum_count
  )
  SELECT ${WAKE_SENDERS_SQL} FROM run`;

/** Replaces the oldest alert run with its deliveries. Resolves with 0 if there is no run. */
export function expandNextAlertRun(db, { hasPush, now }) {
  return db.execute(EXPAND_ALERT_RUN, [now, hasPush]);
}

/** Queues the deliveries of due message notices. Resolves with 0 if none is due. */
export function expandMessageNotices(db, now) {
  return db.execute(
    `WITH due AS MATERIALIZED (
       SELECT conversation_id, user_id FROM message_notices WHERE due_at <= $1
       ORDER BY due_at LIMIT ${MESSAGE_NOTICE_BATCH_SIZE} FOR UPDATE SKIP LOCKED
     ),
     marked AS (
       UPDATE message_notices SET due_at = NULL
       WHERE (conversation_id, user_id) IN (SELECT * FROM due)
     ),
     queued AS (
       INSERT INTO deliveries (user_id, channel, kind, vacancy_ids, locum_id, conversation_id)
       SELECT users.id, channel, 'new_message', ARRAY[conversations.vacancy_id],
              conversations.locum_id, conversations.id
       FROM due
       JOIN conversations ON conversations.id = due.conversation_id
       JOIN users ON users.id = due.user_id
       JOIN preferences ON preferences.user_id = users.id
       ${joinEnabledChannelsSql()}
     )
     SELECT ${WAKE_SENDERS_SQL} WHERE EXISTS (SELECT FROM due)`,
    [now],
  );
}
