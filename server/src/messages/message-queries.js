import { clearMessageNoticeSql } from "../notifications/message-notice-sql.js";
import { APPEND_DRAFT_SQL, buildMessageJsonSql } from "./message-sql.js";

const INSERT_RESPONSE_MESSAGES = {
  name: "insert-response-messages",
  text: `
    WITH draft AS (
      SELECT conversations.id AS conversation_id, locum_id, client_id,
             CASE WHEN $2 THEN locum_id ELSE client_id END AS sender_id, $3::text AS kind,
             $4::text AS body, $5::timestamptz AS sent_at, NULL::text AS idempotency_key
      FROM responses JOIN conversations USING (vacancy_id, locum_id)
      WHERE responses.id = ANY ($1)
    ),
    ${APPEND_DRAFT_SQL}
    SELECT locum_id, client_id, ${buildMessageJsonSql("new_message")} AS message
    FROM new_message JOIN draft USING (conversation_id)`,
};

/** Appends a message to each response's conversation, without a sent one's checks and notice. */
export function insertResponseMessages(db, { responseIds, isFromLocum, kind, body }, now) {
  return db.queryRows(INSERT_RESPONSE_MESSAGES, [responseIds, isFromLocum, kind, body, now]);
}

/** Resolves with up to `limit + 1` messages: oldest first after `afterSeq`, else newest first. */
export async function listMessages(db, { conversationId, afterSeq, beforeSeq, limit }) {
  const rows = await db.queryRows(
    `SELECT ${buildMessageJsonSql("messages")} AS message
     FROM messages
     WHERE conversation_id = $1 AND seq > coalesce($2, 0) AND ($3::integer IS NULL OR seq < $3)
     ORDER BY seq ${afterSeq === undefined ? "DESC" : "ASC"}
     LIMIT $4`,
    [conversationId, afterSeq, beforeSeq, limit + 1],
  );
  return rows.map((row) => row.message);
}

/** Resolves with the client's first unread text message, if it follows the "responded" line. */
export function findUnreadResponseMessage(db, { vacancyId, locumId }) {
  return db.queryRow(
    `SELECT conversations.id AS conversation_id, reader.user_id AS reader_id, first_unread.seq
     FROM conversations
     JOIN conversation_members AS reader
       ON reader.conversation_id = conversations.id AND reader.user_id = conversations.client_id
     CROSS JOIN LATERAL (
       SELECT seq FROM messages
       WHERE conversation_id = conversations.id AND seq > reader.read_seq
         AND sender_id = $2 AND kind = 'text'
       ORDER BY seq LIMIT 1
     ) AS first_unread
     JOIN messages AS status_line
       ON status_line.conversation_id = conversations.id AND status_line.seq = first_unread.seq - 1
     WHERE conversations.vacancy_id = $1 AND conversations.locum_id = $2
       AND status_line.kind = 'responded'`,
    [vacancyId, locumId],
  );
}

// last_seq comes from the statement's snapshot, so every message up to new_read_seq is visible.
// The lock yields the latest member row, whose unread_count includes concurrent messages.
const MARK_READ = {
  name: "mark-read",
  text: `
    WITH reader AS (
      SELECT read_seq, greatest(read_seq, least($3, last_seq)) AS new_read_seq
      FROM conversation_members
      JOIN conversations ON conversations.id = conversation_id
      WHERE conversation_id = $1 AND user_id = $2
      FOR NO KEY UPDATE OF conversation_members
    ),
    read_messages AS (
      UPDATE messages SET read_at = greatest(sent_at, $4)
      WHERE conversation_id = $1 AND sender_id <> $2 AND kind = 'text'
        AND seq > (SELECT read_seq FROM reader) AND seq <= (SELECT new_read_seq FROM reader)
      RETURNING seq
    ),
    updated_reader AS (
      UPDATE conversation_members
      SET read_seq = reader.new_read_seq,
          unread_count = unread_count - (SELECT count(*) FROM read_messages)
      FROM reader
      WHERE conversation_id = $1 AND user_id = $2
      RETURNING new_read_seq AS read_seq, unread_count, new_read_seq > reader.read_seq AS has_advanced
    ),
    cleared_notice AS (${clearMessageNoticeSql({
      from: "(SELECT * FROM updated_reader WHERE has_advanced) AS advanced_reader",
      conversationId: "$1",
      readerId: "$2",
      hasUnread: "advanced_reader.unread_count > 0",
    })})
    SELECT * FROM updated_reader`,
};

/** Resolves with `{ readSeq, unreadCount, hasAdvanced }`. The read position never moves back. */
export function markMessagesRead(db, { conversationId, readerId, seq }, now) {
  return db.queryRow(MARK_READ, [conversationId, readerId, seq, now]);
}
