// These fragments expect the relations `responses` and `vacancies`; `now` is a SQL expression.
// As in vacancy-sql.js, ids and instants are selected as text.
import { WAITING_STATUSES } from "@aflos/rules/response-moves";
import { formatInstantSql } from "../db/instant-sql.js";

export const IS_WAITING_SQL = `responses.status IN ('${WAITING_STATUSES.join("', '")}')`;

export const NEEDS_CONFIRMATION_SQL = `
  ${IS_WAITING_SQL} AND responses.confirmed_version < vacancies.terms_version`;

/** True while a response counts as new on its posting and on the client's tab. */
export function isNewResponseSql(now) {
  return `responses.status = 'sent' AND vacancies.removed_at IS NULL AND vacancies.end_at > ${now}`;
}

/** True until the booked shift ends. Phone numbers are shared only while this holds. */
export function buildActiveBookingSql(now) {
  return `(responses.status = 'accepted' AND vacancies.end_at > ${now})`;
}

/** FROM and WHERE clauses for the other bookings of `locumId` that overlap `vacancies`. */
export function buildOverlappingBookingsSql(locumId) {
  return `
    FROM responses AS other_booking
    WHERE other_booking.locum_id = ${locumId}
      AND other_booking.status = 'accepted'
      AND other_booking.vacancy_id <> vacancies.id
      AND other_booking.booked_period && tstzrange(vacancies.start_at, vacancies.end_at)`;
}

/** FROM and WHERE clauses for each `shift` that this locum has worked for this client. */
export function buildEarlierShiftsSql(now) {
  return `
    FROM responses AS earlier_booking
    JOIN vacancies AS shift ON shift.id = earlier_booking.vacancy_id
    WHERE earlier_booking.locum_id = responses.locum_id
      AND earlier_booking.status = 'accepted'
      AND earlier_booking.id <> responses.id
      AND shift.client_id = vacancies.client_id
      AND shift.end_at <= ${now}`;
}

export const SHIFT_REFERENCE_COLUMNS_SQL = `
  shift.id::text AS "id",
  shift.type,
  shift.location_text AS "locationText",
  ${formatInstantSql("shift.start_at")} AS "startAt",
  ${formatInstantSql("shift.end_at")} AS "endAt"`;

/** The fields of responseSchema. */
export const RESPONSE_COLUMNS_SQL = `
  responses.id::text AS "id",
  responses.vacancy_id::text AS "vacancyId",
  responses.locum_id::text AS "locumId",
  responses.message,
  responses.status,
  ${formatInstantSql("responses.created_at")} AS "createdAt",
  ${formatInstantSql("responses.updated_at")} AS "updatedAt",
  ${formatInstantSql("responses.viewed_at")} AS "viewedAt",
  ${formatInstantSql("responses.accepted_at")} AS "acceptedAt",
  responses.end_reason AS "endReason",
  ${NEEDS_CONFIRMATION_SQL} AS "needsConfirmation",
  ${IS_WAITING_SQL} AND EXISTS (SELECT ${buildOverlappingBookingsSql("responses.locum_id")})
    AS "overlapsBooking"`;

/** The fields of receivedResponseSchema; also expects the relation `locum`. */
export function buildReceivedResponseColumnsSql(now) {
  return `
    ${RESPONSE_COLUMNS_SQL},
    locum.display_name,
    locum.big_number,
    CASE WHEN ${buildActiveBookingSql(now)} THEN locum.phone END AS phone,
    (SELECT count(*)::integer ${buildEarlierShiftsSql(now)}) AS earlier_shift_count`;
}
