// Left out on purpose: secrets (password, tokens), and what other users wrote or reported.
import { findCalendarLink } from "../calendar/queries.js";
import { formatInstantSql } from "../db/instant-sql.js";
import { selectPreferences } from "../search/preference-queries.js";
import { buildVacancyColumnsSql } from "../vacancies/vacancy-sql.js";

const SELECT_BY_LIST_NAME = {
  responses: `
    SELECT vacancy_id, type, location_text, start_at, end_at, responses.status, message, end_reason,
           confirmed_terms, responses.created_at, viewed_at, accepted_at, responses.updated_at
    FROM responses JOIN vacancies ON vacancies.id = responses.vacancy_id
    WHERE locum_id = $1 ORDER BY responses.id`,
  conversations: `
    SELECT id, vacancy_id, unread_count
    FROM conversation_members JOIN conversations ON conversations.id = conversation_id
    WHERE user_id = $1 AND last_message_at IS NOT NULL ORDER BY id`,
  sentMessages: `
    SELECT conversation_id, kind, body, ${formatInstantSql("sent_at")} AS sent_at
    FROM conversation_members JOIN messages USING (conversation_id)
    WHERE user_id = $1 AND last_message_at IS NOT NULL AND sender_id = $1
    ORDER BY conversation_id, seq`,
  alerts: `
    SELECT vacancy_id, channel, result, ${formatInstantSql("sent_at")} AS sent_at FROM alert_log
    WHERE user_id = $1 ORDER BY vacancy_id, channel`,
  devices: "SELECT platform, updated_at FROM device_tokens WHERE user_id = $1",
  signIns: "SELECT expires_at FROM access_tokens WHERE user_id = $1",
  blocks: "SELECT blocked_id, created_at FROM blocks WHERE blocker_id = $1",
  reports: `
    SELECT vacancy_id, conversation_id, reason, explanation, created_at FROM reports
    WHERE reporter_id = $1 ORDER BY id`,
};

function listAllPostings(db, userId, now) {
  return db.queryRows(
    `SELECT ${buildVacancyColumnsSql({ vacancy: "vacancies", now: "$2" })}
     FROM vacancies WHERE client_id = $1 ORDER BY vacancies.id`,
    [userId, now],
  );
}

export async function getUserRecords(db, userId, now) {
  const selectList = async ([name, statement]) => [name, await db.queryRows(statement, [userId])];
  const [preferences, postings, calendarLink, ...lists] = await Promise.all([
    selectPreferences(db, userId),
    listAllPostings(db, userId, now),
    findCalendarLink(db, userId),
    ...Object.entries(SELECT_BY_LIST_NAME).map(selectList),
  ]);
  const hasCalendarLink = Boolean(calendarLink);
  return { preferences, postings, hasCalendarLink, ...Object.fromEntries(lists) };
}
