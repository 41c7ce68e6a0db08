import { WAKE_SENDERS_SQL } from "../jobs/wake-sql.js";
import { buildMatchRuleSql } from "../vacancies/match-rule-sql.js";
import { joinEnabledChannelsSql } from "./channel-sql.js";

// Stored rows of alert_runs and alert_counts depend on this value.
export const USERS_PER_SEGMENT = 10_000;

/** Queues the alerts for `vacancyIds`, which reach each matching locum as one alert per channel. */
export function queueAlertRun(transaction, vacancyIds) {
  // Segments and their users are shuffled, so that nobody is always the first or last to hear.
  return transaction.execute(
    `WITH run AS (
       INSERT INTO alert_runs (vacancy_ids, segment)
       SELECT $1, segment
       FROM generate_series(0, (SELECT max(id) FROM users) / ${USERS_PER_SEGMENT}) AS segment
       ORDER BY random()
     )
     SELECT ${WAKE_SENDERS_SQL}`,
    [vacancyIds],
  );
}

const TAKE_SEGMENT = `
  DELETE FROM alert_runs
  WHERE id = (SELECT id FROM alert_runs ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED)
  RETURNING vacancy_ids, segment`;

function isInSegmentSql(userId) {
  const firstUserId = `$2::bigint * ${USERS_PER_SEGMENT}`;
  return `${userId} >= ${firstUserId} AND ${userId} < ${firstUserId} + ${USERS_PER_SEGMENT}`;
}

// A locum who has responded hears of a reopening through a notice, or caused it.
const QUEUE_SEGMENT_ALERTS = `
  WITH opened AS MATERIALIZED (SELECT * FROM vacancies WHERE id = ANY ($1)),
  alerted_earlier AS MATERIALIZED (
    SELECT vacancy_id, user_id FROM alert_log
    WHERE vacancy_id = ANY ($1) AND ${isInSegmentSql("user_id")}
  ),
  matches AS MATERIALIZED (
    SELECT criteria.user_id, array_agg(opened.id) AS vacancy_ids
    FROM match_criteria AS criteria, opened
    WHERE ${isInSegmentSql("criteria.user_id")}
      AND ${buildMatchRuleSql({ vacancy: "opened", criteria: "criteria", now: "$3" })}
      AND (opened.id, criteria.user_id) NOT IN (
        SELECT * FROM alerted_earlier
        UNION ALL SELECT vacancy_id, locum_id FROM responses WHERE vacancy_id = ANY ($1)
      )
    GROUP BY criteria.user_id
  ),
  logged AS (
    INSERT INTO alert_log (vacancy_id, user_id, channel)
    SELECT unnest(vacancy_ids) AS vacancy_id, users.id, channel
    FROM matches
    JOIN users ON users.id = matches.user_id AND ${isInSegmentSql("users.id")}
    JOIN preferences ON preferences.user_id = users.id AND ${isInSegmentSql("preferences.user_id")}
    ${joinEnabledChannelsSql()}
    WHERE channel = 'email' OR $4
    ORDER BY vacancy_id, users.id, channel
    ON CONFLICT DO NOTHING
    RETURNING vacancy_id, user_id, channel
  ),
  queued AS (
    INSERT INTO deliveries (user_id, channel, kind, vacancy_ids)
    SELECT user_id, channel, 'alert', array_agg(vacancy_id) FROM logged
    GROUP BY user_id, channel
    ORDER BY random()
  ),
  counted AS (
    INSERT INTO alert_counts (vacancy_id, segment, locum_count)
    SELECT vacancy_id, $2, count(*)
    FROM (SELECT * FROM alerted_earlier UNION SELECT vacancy_id, user_id FROM logged) AS alerted
    GROUP BY vacancy_id ORDER BY vacancy_id
    ON CONFLICT (vacancy_id, segment) DO UPDATE SET locum_count = excluded.locum_count
  )
  SELECT ${WAKE_SENDERS_SQL} WHERE EXISTS (SELECT FROM logged)`;

/** Replaces the oldest segment of a run with its deliveries. Resolves with false if there is none. */
export function expandNextSegment(db, { hasPush, now }) {
  return db.runTransaction(async (transaction) => {
    const run = await transaction.queryRow(TAKE_SEGMENT);
    if (!run) return false;
    await transaction.execute(QUEUE_SEGMENT_ALERTS, [run.vacancyIds, run.segment, now, hasPush]);
    return true;
  });
}
