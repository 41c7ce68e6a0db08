// Select lists whose columns have the API's names and JSON types, so that they serve both as rows
// and inside to_json. Ids and instants are text: qualify a column to sort on its stored value.
import { formatInstantSql } from "../db/instant-sql.js";
import { buildDistanceSql } from "./distance-sql.js";

/** An open vacancy is expired as soon as it ends, also before the sweep has stored that. */
export function buildCurrentStatusSql({ vacancy, now }) {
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
    (SELECT coalesce(practice.practice_name, practice.display_name)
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

/** The fields of listedVacancySchema. `viewer` names a relation with id, home_lat and home_lng. */
export function buildListedVacancyColumnsSql({ vacancy, viewer, now }) {
  return `
    ${buildVacancyColumnsSql({ vacancy, now })},
    ${buildDistanceSql({ vacancy, locum: viewer })} AS "distanceKm",
    EXISTS (
      SELECT FROM responses AS own_response
      WHERE own_response.locum_id = ${viewer}.id AND own_response.vacancy_id = ${vacancy}.id
    ) AS "responded",
    EXISTS (
      SELECT FROM responses AS other_booking
      WHERE other_booking.locum_id = ${viewer}.id
        AND other_booking.status = 'accepted'
        AND other_booking.vacancy_id <> ${vacancy}.id
        AND other_booking.booked_period && tstzrange(${vacancy}.start_at, ${vacancy}.end_at)
    ) AS "overlapsBooking"`;
}

/** Turns a select list into one JSON object, to nest a vacancy in another record. */
export function buildJsonObjectSql(columns) {
  return `(SELECT to_json(fields) FROM (SELECT ${columns}) AS fields)`;
}
