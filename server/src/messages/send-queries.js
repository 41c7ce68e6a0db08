import { MAX_MESSAGES_PER_MINUTE } from "@aflos/rules/limits";
import { selectCallerSql } from "../accounts/caller-sql.js";
import { queueMessageNoticeSql } from "../notifications/message-notice-sql.js";
import { isVisibleToSql, selectOtherPartySql, selectSendRefusalSql } from "./conversation-sql.js";
import { APPEND_DRAFT_SQL, buildMessageJsonSql } from "./message-sql.js";

const SEND_MESSAGE = {
  name: "send-message",
  text: `
    WITH caller AS (${selectCallerSql({ tokenHash: "$1", now: "$2" })}),
    recipient AS (
      SELECT users.id,
             ${selectSendRefusalSql({ senderId: "caller.id", recipient: "users" })} AS refusal
      FROM caller
      JOIN conversations ON conversations.id = $3 AND ${isVisibleToSql("caller.id")}
      JOIN users ON users.id = ${selectOtherPartySql("caller.id")}
    ),
    admitted AS (
      INSERT INTO message_rate_windows AS windows (user_id, ends_at, message_count)
      SELECT caller.id, $2::timestamptz + interval '1 minute', 1
      FROM caller, recipient
      WHERE recipient.refusal IS NULL
        AND NOT EXISTS (
          SELECT FROM messages WHERE sender_id = (SELECT id FROM caller) AND idempotency_key = $5
        )
      ON CONFLICT (user_id) DO UPDATE
      SET message_count = CASE WHEN windows.ends_at > $2 THEN windows.message_count + 1 ELSE 1 END,
          ends_at = CASE WHEN windows.ends_at > $2 THEN windows.ends_at ELSE excluded.ends_at END
      WHERE windows.ends_at <= $2 OR windows.message_count < ${MAX_MESSAGES_PER_MINUTE}
      RETURNING user_id
    ),
    draft AS (
      SELECT $3::bigint AS conversation_id, user_id AS sender_id, 'text' AS kind, $4::text AS body,
             $2::timestamptz AS sent_at, $5::text AS idempotency_key
      FROM admitted
    ),
    ${APPEND_DRAFT_SQL},
    notice AS (${queueMessageNoticeSql({
      from: "new_message, recipient",
      conversationId: "new_message.conversation_id",
      recipientId: "recipient.id",
      now: "$2",
    })})
    SELECT caller.id, caller.language, caller.token_expires_at,
           recipient.id AS recipient_id, recipient.refusal,
           (SELECT ${buildMessageJsonSql("new_message")} FROM new_message) AS new_message
    FROM caller
    LEFT JOIN recipient ON true`,
};

/**
 * Authenticates, applies the rate limit, stores the message and queues its notice in one round
 * trip. Resolves with undefined for an invalid token; otherwise with the caller's columns,
 * `recipientId`, `refusal` and `newMessage`, which is null if nothing was stored.
 */
export function insertSentMessage(db, { tokenHash, conversationId, body, idempotencyKey }, now) {
  return db.queryRow(SEND_MESSAGE, [tokenHash, now, conversationId, body, idempotencyKey]);
}

export async function findMessageByKey(db, { senderId, idempotencyKey }) {
  const row = await db.queryRow(
    `SELECT ${buildMessageJsonSql("messages")} AS message
     FROM messages WHERE sender_id = $1 AND idempotency_key = $2`,
    [senderId, idempotencyKey],
  );
  return row?.message;
}

export async function findRateWindowEnd(db, userId) {
  const row = await db.queryRow("SELECT ends_at FROM message_rate_windows WHERE user_id = $1", [
    userId,
  ]);
  return row.endsAt;
}
