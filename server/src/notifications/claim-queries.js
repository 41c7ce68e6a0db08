import { buildPracticeNameSql } from "../accounts/user-sql.js";
import { NEEDS_CONFIRMATION_SQL } from "../responses/response-sql.js";
import { buildDistanceSql } from "../vacancies/distance-sql.js";
import { buildMatchRuleSql } from "../vacancies/match-rule-sql.js";
import { ACCEPTS_EMAIL_SQL } from "./channel-sql.js";

export const LEASE_SECONDS = 20;
const LEASE_END_SQL = `now() + interval '${LEASE_SECONDS} seconds'`;

/** Resolves with the names of the queues that have work; see defineQueues. */
export async function listDueQueues(db, now) {
  const rows = await db.queryRows(
    `SELECT 'alert_runs' AS name WHERE EXISTS (SELECT FROM alert_runs)
     UNION ALL
     SELECT 'message_notices' WHERE (SELECT min(due_at) FROM message_notices) <= $1
     UNION ALL
     SELECT 'abandoned_deliveries' WHERE (SELECT min(leased_until) FROM deliveries) < now()
     UNION ALL
     SELECT lane_channel || CASE WHEN lane_is_alert THEN '_alerts' ELSE '_notices' END
     FROM unnest(ARRAY['email', 'push']) AS lane_channel, unnest(ARRAY[true, false]) AS lane_is_alert
     WHERE (
       SELECT min(due_at) FROM deliveries
       WHERE leased_until IS NULL AND channel = lane_channel AND is_alert = lane_is_alert
     ) <= $1`,
    [now],
  );
  return rows.map((row) => row.name);
}

// An alert lists only the vacancies that still match, so none announces a filled shift.
const CLAIMED_VACANCIES_SQL = `
  SELECT vacancies.id::text, type, location_text AS "locationText", start_at AS "startAt",
         end_at AS "endAt", rate_per_hour AS "ratePerHour",
         ${buildPracticeNameSql("clients")} AS "practiceName",
         ${buildDistanceSql({ vacancy: "vacancies", criteria: "match_criteria" })} AS "distanceKm"
  FROM vacancies
  JOIN users AS clients ON clients.id = vacancies.client_id
  WHERE vacancies.id = ANY (claimed.vacancy_ids) AND (
    NOT $2::boolean
    OR ${buildMatchRuleSql({ vacancy: "vacancies", criteria: "match_criteria", now: "$3" })}
  )
  ORDER BY start_at`;

// A user's notices leave in order, so that a retried "accepted" never follows a "released".
const CLAIM_DELIVERIES = `
  WITH claimed AS (
    UPDATE deliveries SET leased_until = ${LEASE_END_SQL}, attempt_count = attempt_count + 1
    WHERE id = ANY (ARRAY(
      SELECT id FROM deliveries AS pending
      WHERE leased_until IS NULL AND channel = $1 AND is_alert = $2 AND due_at <= $3
        AND ($2 OR id = (
          SELECT min(id) FILTER (WHERE channel = $1 AND NOT is_alert)
          FROM deliveries WHERE user_id = pending.user_id
        ))
      ORDER BY due_at, id LIMIT $4 FOR UPDATE SKIP LOCKED
    ))
    RETURNING id, user_id, kind, vacancy_ids, locum_id, conversation_id, attempt_count
  )
  SELECT claimed.*, users.email, users.language, users.deleted_at IS NOT NULL AS is_user_deleted,
         ${ACCEPTS_EMAIL_SQL} AS accepts_email, preferences.notify_push,
         (SELECT display_name FROM users WHERE id = claimed.locum_id) AS locum_name,
         (SELECT ${NEEDS_CONFIRMATION_SQL}
          FROM responses JOIN vacancies ON vacancies.id = responses.vacancy_id
          WHERE responses.locum_id = claimed.locum_id AND vacancy_id = claimed.vacancy_ids[1]
         ) AS needs_confirmation,
         ARRAY(SELECT json_build_object('token', token, 'platform', platform) FROM device_tokens
               WHERE $1 = 'push' AND user_id = claimed.user_id) AS devices,
         ARRAY(SELECT to_json(vacancy) FROM (${CLAIMED_VACANCIES_SQL}) AS vacancy) AS vacancies
  FROM claimed
  JOIN users ON users.id = claimed.user_id
  LEFT JOIN preferences ON preferences.user_id = users.id
  LEFT JOIN match_criteria ON match_criteria.user_id = users.id`;

/** Leases a lane's next deliveries, and resolves with them and all that is needed to render them. */
export function claimDeliveries(db, { channel, isAlert, batchSize }, now) {
  return db.queryRows(CLAIM_DELIVERIES, [channel, isAlert, now, batchSize]);
}

/** Takes over the deliveries whose lease has ended, because their process was killed. */
export function claimAbandonedDeliveries(db) {
  return db.queryRows(
    `UPDATE deliveries SET leased_until = ${LEASE_END_SQL}
     WHERE id IN (SELECT id FROM deliveries WHERE leased_until < now() FOR UPDATE SKIP LOCKED)
     RETURNING id, kind, attempt_count`,
  );
}

export async function renewLeases(db, deliveryIds) {
  await db.execute(
    `UPDATE deliveries SET leased_until = ${LEASE_END_SQL}
     WHERE id = ANY ($1) AND leased_until IS NOT NULL`,
    [deliveryIds],
  );
}
