import { isBlockedSql } from "../moderation/block-sql.js";

// These fragments read the relation `conversations`; their parameters are SQL expressions.

export function selectOtherPartySql(userId) {
  return `CASE WHEN conversations.locum_id = ${userId}
    THEN conversations.client_id ELSE conversations.locum_id END`;
}

/** A conversation is hidden from its client until the locum has written or responded. */
export function isVisibleToSql(userId) {
  return `(
    conversations.locum_id = ${userId}
    OR conversations.client_id = ${userId} AND (
      conversations.last_seq > 0 OR EXISTS (
        SELECT FROM responses
        WHERE responses.vacancy_id = conversations.vacancy_id
          AND responses.locum_id = conversations.locum_id
      )
    )
  )`;
}

/** The error code that forbids a message to `recipient`, a row of users, or NULL. */
export function selectSendRefusalSql({ senderId, recipient }) {
  return `CASE
    WHEN ${recipient}.deleted_at IS NOT NULL THEN 'recipient_deleted'
    WHEN ${recipient}.suspended_at IS NULL AND NOT ${isBlockedSql(senderId, `${recipient}.id`)}
      THEN NULL
    WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = ${senderId} AND blocked_id = ${recipient}.id)
      THEN 'recipient_blocked'
    ELSE 'recipient_unavailable'
  END`;
}
