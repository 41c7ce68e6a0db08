export async function findConversationId(db, { vacancyId, locumId }) {
  const conversation = await db.queryRow(
    "SELECT id FROM conversations WHERE vacancy_id = $1 AND locum_id = $2",
    [vacancyId, locumId],
  );
  return conversation?.id;
}

/** Creates the conversation unless it exists, and resolves with its id. */
export async function ensureConversation(db, { vacancyId, locumId, clientId }) {
  const created = await db.queryRow(
    `WITH conversation AS (
       INSERT INTO conversations (vacancy_id, locum_id, client_id) VALUES ($1, $2, $3)
       ON CONFLICT ON CONSTRAINT one_conversation_per_locum DO NOTHING
       RETURNING id, locum_id, client_id
     )
     INSERT INTO conversation_members (conversation_id, user_id)
     SELECT id, unnest(ARRAY[locum_id, client_id]) FROM conversation
     RETURNING conversation_id`,
    [vacancyId, locumId, clientId],
  );
  return created?.conversationId ?? findConversationId(db, { vacancyId, locumId });
}
