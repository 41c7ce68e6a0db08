// Every move locks the vacancy, then the locum's users row, and only then changes the response.
// Any other order deadlocks, and without the second lock two clients can book one locum at once.
import { isActiveUserSql } from "../accounts/user-sql.js";
import { isBlockedSql } from "../moderation/block-sql.js";
import { IS_WAITING_SQL, RESPONSE_COLUMNS_SQL } from "./response-sql.js";

export function lockVacancies(transaction, vacancyIds) {
  return transaction.queryRows(
    `SELECT id, client_id, status, type, location_text, start_at, end_at, rate_per_hour, version,
            terms_version
     FROM vacancies WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`,
    [vacancyIds],
  );
}

export function lockUsers(transaction, userIds) {
  return transaction.queryRows(
    `SELECT 'locum' = ANY (roles) AND ${isActiveUserSql("users")} AS is_bookable
     FROM users WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`,
    [userIds],
  );
}

/** Rolling back releases the locks taken since this call. */
export async function createSavepoint(transaction) {
  await transaction.execute("SAVEPOINT before_locking");
  return { rollBack: () => transaction.execute("ROLLBACK TO SAVEPOINT before_locking") };
}

/** Resolves with undefined unless `userId` is the response's locum or client. */
export function findResponseParties(db, { responseId, userId }) {
  return db.queryRow(
    `SELECT responses.vacancy_id, responses.locum_id
     FROM responses JOIN vacancies ON vacancies.id = responses.vacancy_id
     WHERE responses.id = $1 AND $2 IN (responses.locum_id, vacancies.client_id)`,
    [responseId, userId],
  );
}

const SELECT_RESPONSE = {
  name: "select-response",
  text: `
    SELECT ${RESPONSE_COLUMNS_SQL}
    FROM responses JOIN vacancies ON vacancies.id = responses.vacancy_id
    WHERE responses.id = $1`,
};

export function findResponse(db, responseId) {
  return db.queryRow(SELECT_RESPONSE, [responseId]);
}

export function listVacancyStatuses(db, vacancyIds) {
  return db.queryRows("SELECT id, status FROM vacancies WHERE id = ANY ($1)", [vacancyIds]);
}

export function getResponderState(db, { vacancy, locumId }) {
  return db.queryRow(
    `SELECT EXISTS (SELECT FROM responses WHERE locum_id = $1 AND vacancy_id = $2) AS has_responded,
            ${isBlockedSql("$1", "$3")} AS is_blocked`,
    [locumId, vacancy.id, vacancy.clientId],
  );
}

export async function insertResponse(db, { vacancyId, locumId, message, version, terms, now }) {
  const { id } = await db.queryRow(
    `INSERT INTO responses (vacancy_id, locum_id, message, confirmed_version, confirmed_terms,
                            created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $6)
     RETURNING id`,
    [vacancyId, locumId, message, version, terms, now],
  );
  return id;
}

export function updateResponseStatuses(db, { responseIds, status, reason, now }) {
  return db.execute(
    `UPDATE responses
     SET status = $2,
         end_reason = $3,
         updated_at = $4,
         viewed_at = CASE WHEN $2 = 'viewed' THEN $4 ELSE viewed_at END,
         accepted_at = CASE WHEN $2 = 'accepted' THEN $4 ELSE accepted_at END
     WHERE id = ANY ($1)`,
    [responseIds, status, reason, now],
  );
}

export function updateConfirmedTerms(db, { responseId, version, terms }) {
  return db.execute(
    "UPDATE responses SET confirmed_version = $2, confirmed_terms = $3 WHERE id = $1",
    [responseId, version, terms],
  );
}

/** Lists the waiting responses and bookings of `userId` in either role, until their shift ends. */
export function listEndableResponses(db, { userId, counterpartId, includeBookings, now }) {
  const selectForRole = (userColumn, counterpartColumn) => `
    SELECT responses.id, responses.vacancy_id, responses.locum_id,
           responses.status = 'accepted' AS is_booking, vacancies.status AS vacancy_status
    FROM responses JOIN vacancies ON vacancies.id = responses.vacancy_id
    WHERE ${userColumn} = $1
      AND ($2::bigint IS NULL OR ${counterpartColumn} = $2)
      AND (${IS_WAITING_SQL} OR ($3 AND responses.status = 'accepted'))
      AND vacancies.end_at > $4 AND vacancies.removed_at IS NULL`;
  return db.queryRows(
    `${selectForRole("responses.locum_id", "vacancies.client_id")}
     UNION ALL
     ${selectForRole("vacancies.client_id", "responses.locum_id")}`,
    [userId, counterpartId, includeBookings, now],
  );
}

/** Lists the vacancies that overlap one of `responseIds` and on which its locum is waiting. */
export async function listCompetingVacancyIds(db, responseIds) {
  const rows = await db.queryRows(
    `SELECT DISTINCT vacancies.id
     FROM responses AS moved
     JOIN vacancies AS shift ON shift.id = moved.vacancy_id
     JOIN responses ON responses.locum_id = moved.locum_id AND ${IS_WAITING_SQL}
     JOIN vacancies ON vacancies.id = responses.vacancy_id
     WHERE moved.id = ANY ($1)
       AND (vacancies.start_at, vacancies.end_at) OVERLAPS (shift.start_at, shift.end_at)`,
    [responseIds],
  );
  return rows.map((row) => row.id);
}
