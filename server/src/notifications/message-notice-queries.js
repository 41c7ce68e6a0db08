import { WAKE_SENDERS_SQL } from "../jobs/wake-sql.js";
import { joinEnabledChannelsSql } from "./channel-sql.js";

const MESSAGE_NOTICE_BATCH_SIZE = 500;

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
