import { appendMessageSql } from "./message-sql.js";

const INSERT_MESSAGE = {
  name: "insert-message",
  text: `
    WITH draft AS (
      SELECT $1::bigint AS conversation_id, $2::bigint AS sender_id, $3::text AS kind,
             $4::text AS body, $5::timestamptz AS sent_at, NULL::text AS idempotency_key,
             false AS causes_notice
    ),
    ${appendMessageSql("draft")}
    SELECT * FROM new_message`,
};

/** Appends a message without the checks and the notice of a sent one. */
export function insertMessage(db, { conversationId, senderId, kind, body }, now) {
  return db.queryRow(INSERT_MESSAGE, [conversationId, senderId, kind, body, now]);
}
