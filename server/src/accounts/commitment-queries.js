import { buildActiveBookingSql } from "../responses/response-sql.js";
import { buildPracticeNameSql } from "./user-sql.js";

function selectBookingsSql({ role, userColumn, counterpartColumn, counterpartName }) {
  return `
    SELECT responses.id AS response_id, '${role}' AS role, vacancies.id AS vacancy_id,
           vacancies.type, vacancies.location_text, vacancies.start_at, vacancies.end_at,
           ${counterpartName} AS counterpart_name
    FROM responses
    JOIN vacancies ON vacancies.id = responses.vacancy_id
    JOIN users AS counterpart ON counterpart.id = ${counterpartColumn}
    WHERE ${userColumn} = $1 AND ${buildActiveBookingSql("$2")}`;
}

const SELECT_COMING_BOOKINGS = `
  ${selectBookingsSql({
    role: "locum",
    userColumn: "responses.locum_id",
    counterpartColumn: "vacancies.client_id",
    counterpartName: buildPracticeNameSql("counterpart"),
  })}
  UNION ALL
  ${selectBookingsSql({
    role: "client",
    userColumn: "vacancies.client_id",
    counterpartColumn: "responses.locum_id",
    counterpartName: "counterpart.display_name",
  })}
  ORDER BY start_at, response_id`;

/** Lists the bookings of `userId`, in either role, whose shift has not ended. */
export function listComingBookings(db, userId, now) {
  return db.queryRows(SELECT_COMING_BOOKINGS, [userId, now]);
}
