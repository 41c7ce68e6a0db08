// Users' ids are guessable, so a block must not reveal a name that the blocker could not see.
import { buildPracticeNameSql } from "../accounts/user-sql.js";

function hasContactedSql({ locumId, clientId }) {
  return `EXISTS (
    SELECT FROM conversation_members
    JOIN conversations ON conversations.id = conversation_id
    WHERE user_id = ${locumId} AND last_message_at IS NOT NULL AND client_id = ${clientId}
  )`;
}

/** A user may block any client who has posted, and any locum who has contacted them. */
export async function mayBlockUser(db, { blockerId, blockedId }) {
  const { mayBlock } = await db.queryRow(
    `SELECT $1::bigint <> $2::bigint AND (
       EXISTS (SELECT FROM vacancies WHERE client_id = $2)
       OR ${hasContactedSql({ locumId: "$2", clientId: "$1" })}
     ) AS may_block`,
    [blockerId, blockedId],
  );
  return mayBlock;
}

export function insertBlock(db, { blockerId, blockedId }, now) {
  return db.execute(
    `INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [blockerId, blockedId, now],
  );
}

export function deleteBlock(db, { blockerId, blockedId }) {
  return db.execute("DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2", [
    blockerId,
    blockedId,
  ]);
}

/** Resolves with up to `limit + 1` blocks, newest first. */
export function listBlocks(db, { blockerId, cursor = ["infinity", 0], limit }) {
  return db.queryRows(
    `SELECT blocked_id AS user_id, blocks.created_at,
            CASE WHEN 'locum' = ANY(roles)
                  AND ${hasContactedSql({ locumId: "blocked_id", clientId: "$1" })}
              THEN display_name ELSE ${buildPracticeNameSql("users")}
            END AS name
     FROM blocks
     JOIN users ON users.id = blocked_id
     WHERE blocker_id = $1 AND (blocks.created_at, blocked_id) < ($2, $3)
     ORDER BY blocks.created_at DESC, blocked_id DESC
     LIMIT $4`,
    [blockerId, ...cursor, limit + 1],
  );
}
