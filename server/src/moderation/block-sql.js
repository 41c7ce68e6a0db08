/** Returns the condition that either user has blocked the other; the ids are SQL expressions. */
export function isBlockedSql(firstUserId, secondUserId) {
  return `EXISTS (
    SELECT FROM blocks
    WHERE (blocks.blocker_id = ${firstUserId} AND blocks.blocked_id = ${secondUserId})
       OR (blocks.blocker_id = ${secondUserId} AND blocks.blocked_id = ${firstUserId})
  )`;
}
