// Fragments for the statements that send and read messages. Every argument is an SQL expression.

// Lets a recipient who has the conversation on screen read the message before a notice goes out.
const MESSAGE_NOTICE_DELAY_SECONDS = 3;

/** Queues a notice per row of `from`, unless there has been one since the recipient last read. */
export function queueMessageNoticeSql({ from, conversationId, recipientId, now }) {
  return `
    INSERT INTO message_notices (conversation_id, user_id, due_at)
    SELECT ${conversationId}, ${recipientId},
           ${now}::timestamptz + interval '${MESSAGE_NOTICE_DELAY_SECONDS} seconds'
    FROM ${from}
    ON CONFLICT DO NOTHING`;
}

/** Cancels the reader's notice and allows a next one. While `hasUnread`, a delayed notice stays. */
export function clearMessageNoticeSql({ from, conversationId, readerId, hasUnread }) {
  return `
    DELETE FROM message_notices USING ${from}
    WHERE message_notices.conversation_id = ${conversationId}
      AND message_notices.user_id = ${readerId}
      AND (message_notices.due_at IS NULL OR NOT (${hasUnread}))`;
}
