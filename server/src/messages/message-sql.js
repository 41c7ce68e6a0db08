export const MESSAGE_COLUMNS =
  "id, conversation_id, seq, sender_id, kind, body, sent_at, read_at, idempotency_key";

/**
 * Returns the common table expressions that append a message for the row, if any, of `draft`:
 * a preceding one with conversation_id, sender_id, kind, body, sent_at, idempotency_key and
 * causes_notice. They define `new_message`, and `updated_members` with user_id and is_notice_due.
 */
export function appendMessageSql(draft) {
  const isUnread = "(numbered.kind = 'text' AND members.user_id <> numbered.sender_id)";
  return `
    numbered AS (
      UPDATE conversations SET last_seq = last_seq + 1
      FROM ${draft}
      WHERE conversations.id = ${draft}.conversation_id
      RETURNING ${draft}.*, conversations.last_seq AS seq
    ),
    updated_members AS (
      UPDATE conversation_members AS members
      SET last_message_at = greatest(members.last_message_at, numbered.sent_at),
          unread_count = members.unread_count + ${isUnread}::integer,
          notice_seq = CASE
            WHEN numbered.causes_notice AND ${isUnread} AND members.notice_seq <= members.read_seq
            THEN numbered.seq ELSE members.notice_seq
          END
      FROM numbered
      WHERE members.conversation_id = numbered.conversation_id
      RETURNING members.user_id, members.last_message_at,
                members.notice_seq = numbered.seq AS is_notice_due
    ),
    new_message AS (
      -- last_message_at never decreases, so neither does sent_at when server clocks differ.
      INSERT INTO messages (conversation_id, seq, sender_id, kind, body, sent_at, idempotency_key)
      SELECT conversation_id, seq, sender_id, kind, body, last_message_at, idempotency_key
      FROM numbered
      JOIN updated_members ON updated_members.user_id = numbered.sender_id
      RETURNING ${MESSAGE_COLUMNS}
    )`;
}
