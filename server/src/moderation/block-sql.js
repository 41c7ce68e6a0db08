/** Returns the condition that either user has blocked the other; the ids are SQL expressions. */
export function isBlockedSql(firstUserId, secondUserId) {
  // Unlike an OR, the union lets the planner hash the blocks when it tests many pairs.
  return `EXISTS (
    SELECT
    FROM (SELECT blocker_id, blocked_id FROM blocks
          UNION ALL SELECT blocked_id, blocker_id FROM blocks) AS pairs (first_id, second_id)
    WHERE pairs.first_id = ${firstUserId} AND pairs.second_id = ${secondUserId}
  )`;
}
