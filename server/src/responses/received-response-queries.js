import { buildJsonObjectSql, buildVacancyColumnsSql } from "../vacancies/vacancy-sql.js";
import {
  buildEarlierShiftsSql,
  buildReceivedResponseColumnsSql,
  IS_WAITING_SQL,
  SHIFT_REFERENCE_COLUMNS_SQL,
} from "./response-sql.js";

const NOW = "$2::timestamptz";
const MAX_EARLIER_SHIFTS = 5;

const SOURCE_SQL = `
  FROM responses
  JOIN vacancies ON vacancies.id = responses.vacancy_id
  JOIN users AS locum ON locum.id = responses.locum_id`;

const STATUS_RANK_SQL = `
  CASE WHEN ${IS_WAITING_SQL} THEN 0 WHEN responses.status = 'accepted' THEN 1 ELSE 2 END`;

const SELECT_RECEIVED_RESPONSES = {
  name: "select-received-responses",
  text: `
    SELECT ${buildReceivedResponseColumnsSql(NOW)}, ${STATUS_RANK_SQL} AS status_rank
    ${SOURCE_SQL}
    WHERE responses.vacancy_id = $1
      AND (${STATUS_RANK_SQL}, responses.id) > ($3::integer, $4::bigint)
    ORDER BY status_rank, responses.id
    LIMIT $5`,
};

const SELECT_RESPONSE_DETAIL = {
  name: "select-response-detail",
  text: `
    SELECT ${buildReceivedResponseColumnsSql(NOW)},
           ${buildJsonObjectSql(buildVacancyColumnsSql({ vacancy: "vacancies", now: NOW }))}
             AS vacancy,
           to_json(ARRAY(
             SELECT ${buildJsonObjectSql(SHIFT_REFERENCE_COLUMNS_SQL)} ${buildEarlierShiftsSql(NOW)}
             ORDER BY shift.start_at DESC LIMIT ${MAX_EARLIER_SHIFTS}
           )) AS earlier_shifts
    ${SOURCE_SQL}
    WHERE responses.id = $1 AND vacancies.client_id = $3`,
};

export function findOwnPosting(db, { vacancyId, clientId }) {
  return db.queryRow("SELECT id FROM vacancies WHERE id = $1 AND client_id = $2", [
    vacancyId,
    clientId,
  ]);
}

/** Waiting responses come first, then bookings. `cursor` is a row's `[statusRank, id]`. */
export function listReceivedResponses(db, { vacancyId, cursor = [0, 0], rowCount, now }) {
  return db.queryRows(SELECT_RECEIVED_RESPONSES, [vacancyId, now, ...cursor, rowCount]);
}

export function findResponseDetail(db, { responseId, clientId, now }) {
  return db.queryRow(SELECT_RESPONSE_DETAIL, [responseId, now, clientId]);
}
