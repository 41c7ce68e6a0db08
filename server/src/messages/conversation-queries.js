import { buildPracticeNameSql } from "../accounts/user-sql.js";
import { isBlockedSql } from "../moderation/block-sql.js";
import { RESPONSE_COLUMNS_SQL } from "../responses/response-sql.js";
import { buildJsonObjectSql, buildVacancyColumnsSql } from "../vacancies/vacancy-sql.js";
import { isVisibleToSql, selectOtherPartySql, selectSendRefusalSql } from "./conversation-sql.js";
import { buildMessageJsonSql } from "./message-sql.js";

/** Selects conversationSchema for each row of `members`. $1 is the viewer and $2 the time. */
function selectConversationsSql(members) {
  return `
    SELECT conversations.id, conversations.vacancy_id, conversations.locum_id,
           conversations.client_id, members.last_message_at, members.read_seq, members.unread_count,
           (SELECT ${buildMessageJsonSql("messages")} FROM messages
            WHERE conversation_id = conversations.id AND seq = conversations.last_seq
           ) AS last_message,
           json_build_object(
             'id', other_party.id::text,
             'name', CASE WHEN other_party.id = conversations.locum_id THEN other_party.display_name
                     ELSE ${buildPracticeNameSql("other_party")} END
           ) AS other_party,
           ${buildJsonObjectSql(buildVacancyColumnsSql({ vacancy: "vacancies", now: "$2" }))}
             AS vacancy,
           (SELECT ${buildJsonObjectSql(RESPONSE_COLUMNS_SQL)}
            FROM responses
            WHERE responses.vacancy_id = conversations.vacancy_id
              AND responses.locum_id = conversations.locum_id
           ) AS response,
           ${selectSendRefusalSql({ senderId: "$1", recipient: "other_party" })} AS send_refusal
    FROM ${members} AS members
    JOIN conversations ON conversations.id = members.conversation_id
    JOIN vacancies ON vacancies.id = conversations.vacancy_id
    JOIN users AS other_party ON other_party.id = ${selectOtherPartySql("$1")}`;
}

const FIND_CONVERSATION = {
  name: "find-conversation",
  text: `${selectConversationsSql("conversation_members")}
    WHERE members.user_id = $1 AND members.conversation_id = $3 AND ${isVisibleToSql("$1")}`,
};

const INBOX_PAGE_SQL = `(
  SELECT * FROM conversation_members
  WHERE user_id = $1 AND last_message_at IS NOT NULL
    AND (last_message_at, conversation_id) < ($3, $4)
  ORDER BY last_message_at DESC, conversation_id DESC
  LIMIT $5
)`;

const LIST_CONVERSATIONS = {
  name: "list-conversations",
  text: `${selectConversationsSql(INBOX_PAGE_SQL)}
    ORDER BY members.last_message_at DESC, members.conversation_id DESC`,
};

export function findConversation(db, { userId, conversationId }, now) {
  return db.queryRow(FIND_CONVERSATION, [userId, now, conversationId]);
}

/** Resolves with up to `limit + 1` conversations that hold a message, latest first. */
export function listConversations(db, { userId, cursor = ["infinity", 0], limit }, now) {
  return db.queryRows(LIST_CONVERSATIONS, [userId, now, ...cursor, limit + 1]);
}

/** Resolves with `{ vacancyId, otherPartyId }`, or undefined if `userId` may not see it. */
export function findMembership(db, { userId, conversationId }) {
  return db.queryRow(
    `SELECT vacancy_id, ${selectOtherPartySql("$1")} AS other_party_id
     FROM conversations WHERE id = $2 AND ${isVisibleToSql("$1")}`,
    [userId, conversationId],
  );
}

/** Resolves with what decides whether a conversation may start, or undefined without a vacancy. */
export function findContactState(db, { vacancyId, locumId }) {
  return db.queryRow(
    `SELECT client_id, removed_at IS NOT NULL AS is_removed,
            ${isBlockedSql("vacancies.client_id", "$2")} AS is_blocked,
            EXISTS (SELECT FROM responses WHERE vacancy_id = $1 AND locum_id = $2) AS has_responded
     FROM vacancies WHERE id = $1`,
    [vacancyId, locumId],
  );
}

export async function findConversationId(db, { vacancyId, locumId }) {
  const conversation = await db.queryRow(
    "SELECT id FROM conversations WHERE vacancy_id = $1 AND locum_id = $2",
    [vacancyId, locumId],
  );
  return conversation?.id;
}

/** `partiesSql` yields vacancy_id, locum_id and client_id. Existing conversations are skipped. */
function insertConversationsSql(partiesSql) {
  return `
    WITH conversation AS (
      INSERT INTO conversations (vacancy_id, locum_id, client_id) ${partiesSql}
      ON CONFLICT ON CONSTRAINT one_conversation_per_locum DO NOTHING
      RETURNING id, locum_id, client_id
    )
    INSERT INTO conversation_members (conversation_id, user_id)
    SELECT id, unnest(ARRAY[locum_id, client_id]) FROM conversation
    RETURNING conversation_id`;
}

/** Creates the conversation unless it exists, and resolves with its id. */
export async function ensureConversation(db, { vacancyId, locumId, clientId }) {
  const statement = insertConversationsSql("VALUES ($1, $2, $3)");
  const created = await db.queryRow(statement, [vacancyId, locumId, clientId]);
  return created?.conversationId ?? findConversationId(db, { vacancyId, locumId });
}

export function ensureResponseConversations(db, responseIds) {
  const statement = insertConversationsSql(`
    SELECT vacancy_id, locum_id, client_id
    FROM responses JOIN vacancies ON vacancies.id = responses.vacancy_id
    WHERE responses.id = ANY ($1)`);
  return db.execute(statement, [responseIds]);
}
