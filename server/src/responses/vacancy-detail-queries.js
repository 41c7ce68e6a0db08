import { isBlockedSql } from "../moderation/block-sql.js";
import { buildJsonObjectSql, buildListedVacancyColumnsSql } from "../vacancies/vacancy-sql.js";
import {
  buildActiveBookingSql,
  buildOverlappingBookingsSql,
  RESPONSE_COLUMNS_SQL,
  SHIFT_REFERENCE_COLUMNS_SQL,
} from "./response-sql.js";

const NOW = "$3::timestamptz";

const IS_INVOLVED_SQL = `
  vacancies.client_id = viewer.user_id
  OR responses.id IS NOT NULL
  OR EXISTS (SELECT FROM conversations WHERE vacancy_id = $1 AND locum_id = $2)`;

const IS_PUBLIC_SQL = `
  vacancies.removed_at IS NULL AND NOT ${isBlockedSql("viewer.user_id", "client.id")}`;

const SELECT_VACANCY_DETAIL = {
  name: "select-vacancy-detail",
  text: `
    SELECT ${buildListedVacancyColumnsSql({ vacancy: "vacancies", viewer: "viewer", now: NOW })},
           client.display_name AS client_name,
           CASE WHEN ${buildActiveBookingSql(NOW)} THEN client.phone END AS client_phone,
           CASE WHEN responses.id IS NOT NULL THEN ${buildJsonObjectSql(RESPONSE_COLUMNS_SQL)} END
             AS response,
           responses.confirmed_terms,
           (SELECT ${buildJsonObjectSql(SHIFT_REFERENCE_COLUMNS_SQL)}
            FROM vacancies AS shift
            WHERE shift.id = (
              SELECT other_booking.vacancy_id ${buildOverlappingBookingsSql("viewer.user_id")}
              ORDER BY other_booking.booked_period LIMIT 1
            )) AS overlapping_shift
    FROM vacancies
    JOIN users AS client ON client.id = vacancies.client_id
    JOIN match_criteria AS viewer ON viewer.user_id = $2
    LEFT JOIN responses ON responses.vacancy_id = vacancies.id AND responses.locum_id = viewer.user_id
    WHERE vacancies.id = $1 AND ((${IS_PUBLIC_SQL}) OR ${IS_INVOLVED_SQL})`,
};

/** A removed vacancy, or one behind a block, is visible only to users already involved in it. */
export function findVacancyDetail(db, { vacancyId, viewerId, now }) {
  return db.queryRow(SELECT_VACANCY_DETAIL, [vacancyId, viewerId, now]);
}
