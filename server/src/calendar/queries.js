import { buildPracticeNameSql } from "../accounts/user-sql.js";

const SELECT_BOOKINGS_SQL = `
  SELECT responses.id, responses.vacancy_id, responses.status, responses.confirmed_terms,
         greatest(responses.updated_at, vacancies.updated_at) AS updated_at,
         vacancies.type, vacancies.location_text, vacancies.start_at, vacancies.end_at,
         vacancies.rate_per_hour, vacancies.explanation, vacancies.version,
         ${buildPracticeNameSql("client")} AS practice_name
  FROM responses
  JOIN vacancies ON vacancies.id = responses.vacancy_id
  JOIN users AS client ON client.id = vacancies.client_id
  WHERE responses.locum_id = $1 AND responses.accepted_at IS NOT NULL`;

/** Includes bookings that were withdrawn or released. */
export function listBookings(db, { locumId, endsAfter }) {
  return db.queryRows(
    `${SELECT_BOOKINGS_SQL} AND vacancies.end_at > $2 ORDER BY vacancies.start_at, responses.id`,
    [locumId, endsAfter],
  );
}

export function findBooking(db, { locumId, responseId }) {
  return db.queryRow(`${SELECT_BOOKINGS_SQL} AND responses.id = $2`, [locumId, responseId]);
}

export function findCalendarLink(db, userId) {
  return db.queryRow("SELECT nonce FROM calendar_links WHERE user_id = $1", [userId]);
}

export function findCalendarLinkOwner(db, nonce) {
  return db.queryRow(
    `SELECT users.id, users.language
     FROM calendar_links JOIN users ON users.id = calendar_links.user_id
     WHERE calendar_links.nonce = $1 AND users.deleted_at IS NULL`,
    [nonce],
  );
}

export function upsertCalendarLink(db, { userId, nonce }) {
  return db.execute(
    `INSERT INTO calendar_links (user_id, nonce) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET nonce = excluded.nonce`,
    [userId, nonce],
  );
}

export function deleteCalendarLink(db, userId) {
  return db.execute("DELETE FROM calendar_links WHERE user_id = $1", [userId]);
}
