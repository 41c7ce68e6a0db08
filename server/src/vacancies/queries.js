const VACANCY_COLUMNS = `
  vacancies.id, client_id, users.practice_name, type, location_text, lat, lng, start_at, end_at,
  rate_per_hour, positions, positions_filled, explanation,
  CASE WHEN status = 'open' AND end_at <= $2 THEN 'expired' ELSE status END AS status,
  removed_at IS NOT NULL AS removed, version, vacancies.created_at, updated_at`;

export function findVacancies(db, vacancyIds, now) {
  return db.queryRows(
    `SELECT ${VACANCY_COLUMNS}
     FROM vacancies JOIN users ON users.id = vacancies.client_id
     WHERE vacancies.id = ANY($1)
     ORDER BY vacancies.start_at`,
    [vacancyIds, now],
  );
}

export async function findVacancy(db, vacancyId, now) {
  const [vacancy] = await findVacancies(db, [vacancyId], now);
  return vacancy;
}

export function lockOwnVacancy(transaction, { vacancyId, clientId }) {
  return transaction.queryRow(
    "SELECT * FROM vacancies WHERE id = $1 AND client_id = $2 FOR NO KEY UPDATE",
    [vacancyId, clientId],
  );
}

export function lockActiveVacancies(transaction, clientId, now) {
  return transaction.queryRows(
    `SELECT * FROM vacancies
     WHERE client_id = $1 AND status IN ('open', 'filled') AND end_at > $2
     ORDER BY id FOR NO KEY UPDATE`,
    [clientId, now],
  );
}

/** Resolves with undefined if the account was meanwhile suspended, deleted or lost the role. */
export function lockActiveClient(transaction, clientId) {
  return transaction.queryRow(
    `SELECT id FROM users
     WHERE id = $1 AND 'client' = ANY(roles) AND suspended_at IS NULL AND deleted_at IS NULL
     FOR NO KEY UPDATE`,
    [clientId],
  );
}

export async function countPublishedSince(db, clientId, since) {
  const { vacancyCount } = await db.queryRow(
    "SELECT count(*)::int AS vacancy_count FROM vacancies WHERE client_id = $1 AND created_at >= $2",
    [clientId, since],
  );
  return vacancyCount;
}

/** Resolves with the new ids. */
export async function insertVacancies(db, { clientId, postings, now }) {
  const rows = await db.queryRows(
    `INSERT INTO vacancies (client_id, created_at, updated_at, type, location_text, lat, lng,
                            start_at, end_at, rate_per_hour, positions, explanation)
     SELECT $1, $2, $2, posting.*
     FROM json_to_recordset($3) AS posting (
       type text, "locationText" text, lat double precision, lng double precision,
       "startAt" timestamptz, "endAt" timestamptz, "ratePerHour" numeric, positions smallint,
       explanation text
     )
     RETURNING id`,
    [clientId, now, JSON.stringify(postings.map(withUtcPeriod))],
  );
  return rows.map((row) => row.id);
}

export function updateVacancyFields(db, vacancy, now) {
  return db.execute(
    `UPDATE vacancies
     SET type = $2, location_text = $3, lat = $4, lng = $5, start_at = $6, end_at = $7,
         rate_per_hour = $8, positions = $9, explanation = $10, status = $11, version = $12,
         terms_version = $13, updated_at = $14
     WHERE id = $1`,
    [
      vacancy.id,
      vacancy.type,
      vacancy.locationText,
      vacancy.lat,
      vacancy.lng,
      new Date(vacancy.startAt),
      new Date(vacancy.endAt),
      vacancy.ratePerHour,
      vacancy.positions,
      vacancy.explanation,
      vacancy.status,
      vacancy.version,
      vacancy.termsVersion,
      now,
    ],
  );
}

export function markVacancyClosed(db, vacancyId, now) {
  return db.execute("UPDATE vacancies SET status = 'closed', updated_at = $2 WHERE id = $1", [
    vacancyId,
    now,
  ]);
}

export function markVacancyRemoved(db, vacancyId, now) {
  return db.execute(
    "UPDATE vacancies SET status = 'closed', removed_at = $2, updated_at = $2 WHERE id = $1",
    [vacancyId, now],
  );
}

/** Resolves with the ids. A locked row is left for the next sweep. */
export async function markEndedVacanciesExpired(db, now) {
  const rows = await db.queryRows(
    `UPDATE vacancies SET status = 'expired', updated_at = $1
     WHERE id IN (
       SELECT id FROM vacancies WHERE status = 'open' AND end_at <= $1
       FOR NO KEY UPDATE SKIP LOCKED
     )
     RETURNING id`,
    [now],
  );
  return rows.map((row) => row.id);
}

// ISO 8601 allows larger offsets than PostgreSQL parses.
function withUtcPeriod(posting) {
  return { ...posting, startAt: new Date(posting.startAt), endAt: new Date(posting.endAt) };
}
