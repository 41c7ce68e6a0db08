export async function findVacancyClientId(db, vacancyId) {
  const vacancy = await db.queryRow("SELECT client_id FROM vacancies WHERE id = $1", [vacancyId]);
  return vacancy?.clientId;
}

/** Oldest first. */
export function listReportsSince(db, reporterId, since) {
  return db.queryRows(
    `SELECT id, vacancy_id, conversation_id, reason, explanation, created_at
     FROM reports WHERE reporter_id = $1 AND created_at > $2
     ORDER BY created_at`,
    [reporterId, since],
  );
}

export function insertReport(db, report, now) {
  const { reporterId, reportedId, vacancyId, conversationId, reason, explanation } = report;
  return db.queryRow(
    `INSERT INTO reports (reporter_id, reported_id, vacancy_id, conversation_id, reason,
                          explanation, created_at, mail_due_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7)
     RETURNING id, created_at`,
    [reporterId, reportedId, vacancyId, conversationId, reason, explanation, now],
  );
}

function selectPartySql(userId) {
  return `(
    SELECT concat_ws(', ', display_name, practice_name, email, 'user ' || users.id)
    FROM users WHERE users.id = ${userId}
  )`;
}

/** Claims one report whose mail is due, by moving its next attempt to `retryAt`. */
export function claimDueReport(db, { now, retryAt }) {
  return db.queryRow(
    `UPDATE reports SET mail_due_at = $2
     WHERE id = (
       SELECT id FROM reports WHERE mail_due_at <= $1
       ORDER BY mail_due_at LIMIT 1 FOR UPDATE SKIP LOCKED
     )
     RETURNING id, vacancy_id, conversation_id, reason, explanation,
               ${selectPartySql("reporter_id")} AS reporter,
               ${selectPartySql("reported_id")} AS reported,
               (SELECT concat_ws(': ', location_text, nullif(vacancies.explanation, ''))
                FROM vacancies WHERE vacancies.id = vacancy_id) AS posting_text`,
    [now, retryAt],
  );
}

export function markReportMailed(db, reportId) {
  return db.execute("UPDATE reports SET mail_due_at = NULL WHERE id = $1", [reportId]);
}
