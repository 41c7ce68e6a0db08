import {
  buildJsonObjectSql,
  buildListedVacancyColumnsSql,
  isActiveVacancySql,
} from "../vacancies/vacancy-sql.js";
import { buildActiveBookingSql, IS_WAITING_SQL, RESPONSE_COLUMNS_SQL } from "./response-sql.js";

const NOW = "$2::timestamptz";

const CAN_BE_BOOKED_SQL = `(${IS_WAITING_SQL} AND ${isActiveVacancySql(NOW)})`;
const IS_BOOKED_SQL = buildActiveBookingSql(NOW);

const BY_CREATION = { column: "responses.created_at", getInstant: (row) => row.createdAt };
const BY_START = { column: "vacancies.start_at", getInstant: (row) => row.vacancy.startAt };
const ASCENDING = { direction: "ASC", comparison: ">" };
const DESCENDING = { direction: "DESC", comparison: "<" };

const LISTS = {
  all: { condition: "true", ...BY_CREATION, ...DESCENDING },
  waiting: { condition: CAN_BE_BOOKED_SQL, ...BY_START, ...ASCENDING },
  accepted: { condition: IS_BOOKED_SQL, ...BY_START, ...ASCENDING },
  past: { condition: `NOT (${CAN_BE_BOOKED_SQL} OR ${IS_BOOKED_SQL})`, ...BY_START, ...DESCENDING },
};

const VACANCY_JSON_SQL = buildJsonObjectSql(
  buildListedVacancyColumnsSql({ vacancy: "vacancies", viewer: "viewer", now: NOW }),
);

export function getOwnResponseSortKey(filter, row) {
  return [LISTS[filter].getInstant(row), row.id];
}

/** `cursor` is the result of getOwnResponseSortKey for the last row of the previous page. */
export function listOwnResponses(db, { locumId, filter, cursor = [null, null], rowCount, now }) {
  const { condition, column, direction, comparison } = LISTS[filter];
  const orderSql = `ORDER BY ${column} ${direction}, responses.id ${direction}`;
  // The page is chosen first, so that the select list is evaluated for its rows only.
  const text = `
    WITH page AS (
      SELECT responses.id
      FROM responses JOIN vacancies ON vacancies.id = responses.vacancy_id
      WHERE responses.locum_id = $1 AND ${condition}
        AND ($3::timestamptz IS NULL OR (${column}, responses.id) ${comparison} ($3, $4::bigint))
      ${orderSql} LIMIT $5
    )
    SELECT ${RESPONSE_COLUMNS_SQL}, ${VACANCY_JSON_SQL} AS vacancy
    FROM page
    JOIN responses ON responses.id = page.id
    JOIN vacancies ON vacancies.id = responses.vacancy_id
    JOIN match_criteria AS viewer ON viewer.user_id = $1
    ${orderSql}`;
  const statement = { name: `select-own-responses-${filter}`, text };
  return db.queryRows(statement, [locumId, now, ...cursor, rowCount]);
}

export function summarizeOwnResponses(db, { locumId, now }) {
  return db.queryRow(
    `SELECT count(*) FILTER (WHERE ${CAN_BE_BOOKED_SQL})::integer AS waiting_count,
            count(*) FILTER (WHERE ${IS_BOOKED_SQL})::integer AS accepted_count,
            (SELECT message FROM responses WHERE locum_id = $1 AND message IS NOT NULL
             ORDER BY created_at DESC, id DESC LIMIT 1) AS last_message
     FROM responses JOIN vacancies ON vacancies.id = responses.vacancy_id
     WHERE responses.locum_id = $1`,
    [locumId, now],
  );
}

export function listBookedShifts(db, locumId) {
  return db.queryRows(
    `SELECT vacancies.start_at, vacancies.end_at, vacancies.rate_per_hour
     FROM responses JOIN vacancies ON vacancies.id = responses.vacancy_id
     WHERE responses.locum_id = $1 AND responses.status = 'accepted'
     ORDER BY vacancies.start_at`,
    [locumId],
  );
}
