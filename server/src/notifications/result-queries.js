/**
 * Stores `results`, a list of `{ id, result, retryAt, vacancyIds }`. A delivery with `retryAt`
 * becomes pending again; any other ends, and its alert_log rows get `result`.
 *
 * `vacancyIds`, if given, lists what the delivery covered. The log forgets its other vacancies,
 * so that they can still alert this user if they reopen.
 */
export async function storeDeliveryResults(db, results, now) {
  await db.execute(
    `WITH results AS MATERIALIZED (
       SELECT deliveries.*, result, "retryAt" AS retry_at,
              coalesce("vacancyIds", vacancy_ids) AS covered_ids
       FROM json_to_recordset($1)
         AS input (id bigint, result text, "retryAt" timestamptz, "vacancyIds" bigint[])
       JOIN deliveries USING (id)
       WHERE deliveries.id = ANY ($2)
     ),
     ended_alerts AS MATERIALIZED (
       SELECT vacancy_id, user_id, channel, result, vacancy_id = ANY (covered_ids) AS is_covered
       FROM results, unnest(vacancy_ids) AS vacancy_id
       WHERE is_alert AND retry_at IS NULL
     ),
     logged AS (
       UPDATE alert_log SET result = ended.result, sent_at = $3 FROM ended_alerts AS ended
       WHERE (alert_log.vacancy_id, alert_log.user_id, alert_log.channel)
           = (ended.vacancy_id, ended.user_id, ended.channel) AND is_covered
     ),
     forgotten AS (
       DELETE FROM alert_log USING ended_alerts AS ended
       WHERE (alert_log.vacancy_id, alert_log.user_id, alert_log.channel)
           = (ended.vacancy_id, ended.user_id, ended.channel) AND NOT is_covered
     ),
     requeued AS (
       UPDATE deliveries SET leased_until = NULL, due_at = retry_at FROM results
       WHERE deliveries.id = ANY ($2) AND deliveries.id = results.id AND retry_at IS NOT NULL
     )
     DELETE FROM deliveries WHERE id = ANY (ARRAY(SELECT id FROM results WHERE retry_at IS NULL))`,
    [JSON.stringify(results), results.map(({ id }) => id), now],
  );
}
