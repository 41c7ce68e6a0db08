import { isNewResponseSql } from "../responses/response-sql.js";

const COUNT_BADGES = {
  name: "count-badges",
  text: `
    SELECT
      (SELECT coalesce(sum(unread_count), 0)::integer
       FROM conversation_members WHERE user_id = $1 AND unread_count > 0
      ) AS unread_messages,
      (SELECT count(*)::integer
       FROM vacancies JOIN responses ON responses.vacancy_id = vacancies.id
       WHERE vacancies.client_id = $1 AND ${isNewResponseSql("$2")}
      ) AS new_responses`,
};

export function countBadges(db, userId, now) {
  return db.queryRow(COUNT_BADGES, [userId, now]);
}
