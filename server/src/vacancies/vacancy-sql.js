// Select lists whose columns have the API's names and JSON types, so that they serve both as rows
// and inside to_json. Ids and instants are text: qualify a column to sort on its stored value.
import { MAX_SHIFT_HOURS } from "@aflos/rules/limits";
import { buildPracticeNameSql } from "../accounts/user-sql.js";
import { formatInstantSql } from "../db/instant-sql.js";
import { buildDistanceSql } from "./distance-sql.js";

/** The SQL form of isActive, on the relation `vacancies`. */
export function isActiveVacancySql(now) {
  return `vacancies.status IN ('open', 'filled') AND vacancies.end_at > ${now}`;
}

/** An open vacancy is expired as soon as it ends, also before the sweep has stored that. */
function buildCurrentStatusSql({ vacancy, now }) {
  return `
    CASE WHEN ${vacancy}.status = 'open' AND ${vacancy}.end_at <= ${now}
      THEN 'expired' ELSE ${vacancy}.status
    END`;
}

/**
 * The fields of vacancySchema. `vacancy` names a relation and `now` is a SQL expression.
 * practiceName falls back to the client's name, so it is NULL only for a deleted account.
 */
export function buildVacancyColumnsSql({ vacancy, now }) {
  return `
    ${vacancy}.id::text AS "id",
    ${vacancy}.client_id::text AS "clientId",
    (SELECT ${buildPracticeNameSql("practice")}
     FROM users AS practice WHERE practice.id = ${vacancy}.client_id) AS "practiceName",
    ${vacancy}.type,
    ${vacancy}.location_text AS "locationText",
    ${vacancy}.lat,
    ${vacancy}.lng,
    ${formatInstantSql(`${vacancy}.start_at`)} AS "startAt",
    ${formatInstantSql(`${vacancy}.end_at`)} AS "endAt",
    ${vacancy}.rate_per_hour AS "ratePerHour",
    ${vacancy}.positions,
    ${vacancy}.positions_filled AS "positionsFilled",
    ${vacancy}.explanation,
    ${buildCurrentStatusSql({ vacancy, now })} AS "status",
    ${vacancy}.removed_at IS NOT NULL AS "removed",
    ${vacancy}.version,
    ${formatInstantSql(`${vacancy}.created_at`)} AS "createdAt",
    ${formatInstantSql(`${vacancy}.updated_at`)} AS "updatedAt"`;
}

/**
 * Reads the viewer's bookings as one array, because a GiST look-up per vacancy took a quarter of
 * the feed's time. Bookings never overlap, so a booked vacancy overlaps only its own booking.
 */
function buildOverlapSql({ vacancy, viewer, now }) {
  const bookings = `
    responses AS booking WHERE booking.locum_id = ${viewer}.user_id AND booking.status = 'accepted'`;
  const earliestOpenStart = `${now}::timestamptz - interval '${MAX_SHIFT_HOURS} hours'`;
  return `(
    tstzrange(${vacancy}.start_at, ${vacancy}.end_at) && ANY (ARRAY(
      SELECT booking.booked_period
      FROM ${bookings} AND booking.booked_period && tstzrange(${earliestOpenStart}, NULL)
    ))
    AND NOT EXISTS (SELECT FROM ${bookings} AND booking.vacancy_id = ${vacancy}.id)
  )`;
}

/** The fields of listedVacancySchema. `viewer` names a relation of match_criteria. */
export function buildListedVacancyColumnsSql({ vacancy, viewer, now }) {
  return `
    ${buildVacancyColumnsSql({ vacancy, now })},
    ${buildDistanceSql({ vacancy, criteria: viewer })} AS "distanceKm",
    EXISTS (
      SELECT FROM responses AS own_response
      WHERE own_response.locum_id = ${viewer}.user_id AND own_response.vacancy_id = ${vacancy}.id
    ) AS "responded",
    ${buildOverlapSql({ vacancy, viewer, now })} AS "overlapsBooking"`;
}

/** Turns a select list into one JSON object, to nest a vacancy in another record. */
export function buildJsonObjectSql(columns) {
  return `(SELECT to_json(fields) FROM (SELECT ${columns}) AS fields)`;
}
