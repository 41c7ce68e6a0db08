import { formatInstantSql } from "../db/instant-sql.js";
import { buildJsonObjectSql } from "../vacancies/vacancy-sql.js";

/** The row of the relation `message` as a JSON object of messageSchema. */
export function buildMessageJsonSql(message) {
  return buildJsonObjectSql(`
    ${message}.id::text AS "id",
    ${message}.conversation_id::text AS "conversationId",
    ${message}.seq,
    ${message}.sender_id::text AS "senderId",
    ${message}.kind,
    ${message}.body,
    ${formatInstantSql(`${message}.sent_at`)} AS "sentAt",
    ${formatInstantSql(`${message}.read_at`)} AS "readAt",
    ${message}.idempotency_key AS "idempotencyKey"`);
}

/**
 * Common table expressions that store the rows, at most one per conversation, of a preceding one
 * named `draft`, with conversation_id, sender_id, kind, body, sent_at and idempotency_key.
 * They define `new_message`.
 */
export const APPEND_DRAFT_SQL = `
  numbered AS (
    UPDATE conversations SET last_seq = last_seq + 1
    FROM draft
    WHERE conversations.id = draft.conversation_id
    RETURNING draft.*, conversations.last_seq AS seq
  ),
  updated_members AS (
    UPDATE conversation_members AS members
    SET last_message_at = greatest(members.last_message_at, numbered.sent_at),
        unread_count = members.unread_count
          + (numbered.kind = 'text' AND members.user_id <> numbered.sender_id)::integer
    FROM numbered
    WHERE members.conversation_id = numbered.conversation_id
    RETURNING numbered.*, members.user_id, members.last_message_at
  ),
  new_message AS (
    -- last_message_at never decreases, so neither does sent_at when server clocks differ.
    INSERT INTO messages (conversation_id, seq, sender_id, kind, body, sent_at, idempotency_key)
    SELECT conversation_id, seq, sender_id, kind, body, last_message_at, idempotency_key
    FROM updated_members WHERE user_id = sender_id
    RETURNING *
  )`;
