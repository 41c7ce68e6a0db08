import { WAKE_SENDERS_SQL } from "../jobs/wake-sql.js";
import { joinEnabledChannelsSql } from "./channel-sql.js";

/** Queues a notice for one side of each row of `responses` that meets `condition`. */
function insertNoticesSql(condition) {
  return `
    WITH queued AS (
      INSERT INTO deliveries (user_id, channel, kind, vacancy_ids, locum_id)
      SELECT users.id, channel, $1, ARRAY[vacancies.id], responses.locum_id
      FROM responses
      JOIN vacancies ON vacancies.id = responses.vacancy_id
      JOIN users ON users.id = CASE $2::text WHEN 'client' THEN client_id ELSE locum_id END
      JOIN preferences ON preferences.user_id = users.id
      ${joinEnabledChannelsSql({ isAlwaysMailed: "$3" })}
      WHERE ${condition}
      RETURNING id
    )
    SELECT ${WAKE_SENDERS_SQL} WHERE EXISTS (SELECT FROM queued)`;
}

const INSERT_RESPONSE_NOTICES = {
  name: "insert-response-notices",
  text: insertNoticesSql("responses.id = ANY ($4)"),
};
const INSERT_VACANCY_NOTICES = {
  name: "insert-vacancy-notices",
  text: insertNoticesSql("responses.vacancy_id = ANY ($4) AND responses.status = ANY ($5)"),
};

export function insertResponseNotices(db, { kind, role, isAlwaysMailed, responseIds }) {
  return db.execute(INSERT_RESPONSE_NOTICES, [kind, role, isAlwaysMailed, responseIds]);
}

export function insertVacancyNotices(db, notice) {
  const { kind, role, isAlwaysMailed, vacancyIds, responseStatuses } = notice;
  const values = [kind, role, isAlwaysMailed, vacancyIds, responseStatuses];
  return db.execute(INSERT_VACANCY_NOTICES, values);
}

export async function deleteUserNotifications(transaction, userId) {
  await transaction.execute("DELETE FROM message_notices WHERE user_id = $1", [userId]);
  await transaction.execute("DELETE FROM deliveries WHERE user_id = $1", [userId]);
  await transaction.execute("DELETE FROM alert_log WHERE user_id = $1", [userId]);
}
