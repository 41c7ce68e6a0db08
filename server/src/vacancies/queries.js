import { buildVacancyColumnsSql, isActiveVacancySql } from "./vacancy-sql.js";

export function findVacancies(db, vacancyIds, now) {
  return db.queryRows(
    `SELECT ${buildVacancyColumnsSql({ vacancy: "vacancies", now: "$2" })}
     FROM vacancies
     WHERE vacancies.id = ANY($1)
     ORDER BY vacancies.start_at`,
    [vacancyIds, now],
  );
}

export async function findOwnVacancy(db, { vacancyId, clientId }, now) {
  const vacancies = await findVacancies(db, [vacancyId], now);
  return vacancies.find((vacancy) => vacancy.clientId === clientId);
}

export function lockOwnVacancy(transaction, { vacancyId, clientId }) {
  return transaction.queryRow(
    "SELECT * FROM vacancies WHERE id = $1 AND client_id = $2 FOR NO KEY UPDATE",
    [vacancyId, clientId],
  );
}

export async function listActivePostingIds(db, { clientId, now }) {
  const rows = await db.queryRows(
    `SELECT id FROM vacancies WHERE client_id = $1 AND ${isActiveVacancySql("$2")}`,
    [clientId, now],
  );
  return rows.map((row) => row.id);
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
    [clientId, now, JSON.stringify(postings)],
  );
  return rows.map((row) => row.id);
}

/** Resolves with `{ status }`, which a trigger derives from the positions. */
export function updateVacancyFields(db, vacancy, now) {
  return db.queryRow(
    `UPDATE vacancies
     SET type = $2, location_text = $3, lat = $4, lng = $5, start_at = $6, end_at = $7,
         rate_per_hour = $8, positions = $9, explanation = $10, version = $11,
         terms_version = $12, updated_at = $13
     WHERE id = $1
     RETURNING status`,
    [
      vacancy.id,
      vacancy.type,
      vacancy.locationText,
      vacancy.lat,
      vacancy.lng,
      vacancy.startAt,
      vacancy.endAt,
      vacancy.ratePerHour,
      vacancy.positions,
      vacancy.explanation,
      vacancy.version,
      vacancy.termsVersion,
      now,
    ],
  );
}

export function markVacanciesClosed(db, vacancyIds, now) {
  return db.execute("UPDATE vacancies SET status = 'closed', updated_at = $2 WHERE id = ANY ($1)", [
    vacancyIds,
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
