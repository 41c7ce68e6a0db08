import { POSTING_GROUPS } from "@aflos/rules/postings";
import { IS_WAITING_SQL, isNewResponseSql } from "../responses/response-sql.js";
import { buildVacancyColumnsSql } from "./vacancy-sql.js";

const RECENT_LOCATION_COUNT = 5;
// Bounds the scan for recent locations; one Repeat adds up to 31 rows with the same location.
const RECENT_POSTING_COUNT = 300;

// In this file $1 is the client's id and $2 the current time.
const GROUP = "CASE WHEN end_at <= $2 THEN 'past' ELSE status END";
const GROUP_INDEX = `array_position('{${POSTING_GROUPS}}'::text[], ${GROUP})`;
// Negated for past postings, which are listed most recent first.
const SORT_TIME = "date_part('epoch', start_at) * CASE WHEN end_at <= $2 THEN -1 ELSE 1 END";
const PERIOD_CONDITIONS = { all: "true", upcoming: "end_at > $2", past: "end_at <= $2" };
// A viewed response to a filled or closed posting needs no decision.
const HAS_WAITING_RESPONSES = `EXISTS (
  SELECT FROM responses
  WHERE responses.vacancy_id = vacancies.id
    AND (responses.status = 'sent' OR (responses.status = 'viewed' AND vacancies.status = 'open'))
)`;

/** `cursor` is the `[groupIndex, sortTime, id]` of the last row already listed. */
export function findPostings(
  db,
  { clientId, now, period, responses, cursor = [0, 0, 0], rowLimit },
) {
  return db.queryRows(
    `WITH page AS (
       SELECT id, ${GROUP_INDEX} AS group_index, ${SORT_TIME} AS sort_time
       FROM vacancies
       WHERE client_id = $1 AND removed_at IS NULL AND ${PERIOD_CONDITIONS[period]}
         AND ${responses === "waiting" ? HAS_WAITING_RESPONSES : "true"}
         AND (${GROUP_INDEX}, ${SORT_TIME}, id) > ($3, $4, $5)
       ORDER BY group_index, sort_time, id
       LIMIT $6
     )
     SELECT ${buildVacancyColumnsSql({ vacancy: "vacancies", now: "$2" })},
            ${GROUP} AS "group", page.group_index, page.sort_time, response_counts.*, bookings.*,
            CASE WHEN page.id NOT IN (SELECT unnest(vacancy_ids) FROM alert_runs)
              THEN (SELECT coalesce(sum(locum_count), 0)::integer
                    FROM alert_counts WHERE vacancy_id = page.id)
            END AS alerted_count
     FROM page
     JOIN vacancies ON vacancies.id = page.id
     CROSS JOIN LATERAL (
       SELECT count(*) FILTER (WHERE ${isNewResponseSql("$2")})::int
                AS new_response_count,
              count(*)::int AS waiting_response_count
       FROM responses
       WHERE responses.vacancy_id = page.id AND ${IS_WAITING_SQL}
     ) AS response_counts
     CROSS JOIN LATERAL (
       SELECT coalesce(array_agg(locum.display_name ORDER BY responses.accepted_at)
                FILTER (WHERE responses.status = 'accepted' AND locum.deleted_at IS NULL), '{}')
                AS booked_names,
              count(*) FILTER (WHERE responses.status = 'withdrawn') > 0 AS has_withdrawn_booking
       FROM responses JOIN users AS locum ON locum.id = responses.locum_id
       WHERE responses.vacancy_id = page.id AND responses.accepted_at IS NOT NULL
     ) AS bookings
     ORDER BY page.group_index, page.sort_time, page.id`,
    [clientId, now, ...cursor, rowLimit],
  );
}

export function countPostingsByGroup(db, clientId, now) {
  return db.queryRows(
    `SELECT ${GROUP} AS "group", count(*)::int AS posting_count
     FROM vacancies WHERE client_id = $1 AND removed_at IS NULL
     GROUP BY 1`,
    [clientId, now],
  );
}

export function findRecentLocations(db, clientId) {
  return db.queryRows(
    `SELECT location_text AS text, lat, lng
     FROM (
       SELECT id, location_text, lat, lng FROM vacancies
       WHERE client_id = $1 AND removed_at IS NULL
       ORDER BY created_at DESC LIMIT ${RECENT_POSTING_COUNT}
     ) AS recent_postings
     GROUP BY location_text, lat, lng
     ORDER BY max(id) DESC LIMIT ${RECENT_LOCATION_COUNT}`,
    [clientId],
  );
}
