import { buildMatchRuleSql } from "../vacancies/match-rule-sql.js";

export function listValidTokens(db, tokenHashes, now) {
  return db.queryRows(
    `SELECT encode(token_hash, 'hex') AS hex_hash, expires_at
     FROM access_tokens WHERE token_hash = ANY($1) AND expires_at > $2`,
    [tokenHashes, now],
  );
}

/** Resolves with `{ userId, vacancyIds }` for each client, responder and conversation party. */
export function listInvolvedUsers(db, vacancyIds) {
  return db.queryRows(
    `SELECT user_id, array_agg(vacancy_id) AS vacancy_ids
     FROM (
       SELECT client_id AS user_id, id AS vacancy_id FROM vacancies WHERE id = ANY($1)
       UNION SELECT locum_id, vacancy_id FROM responses WHERE vacancy_id = ANY($1)
       UNION SELECT locum_id, vacancy_id FROM conversations WHERE vacancy_id = ANY($1)
     ) AS involved
     GROUP BY user_id`,
    [vacancyIds],
  );
}

/** Resolves with `{ userId, vacancyIds }` for each of `userIds` whose wishes match any. */
export function listMatchingLocums(db, { vacancyIds, userIds }, now) {
  return db.queryRows(
    `SELECT user_id, array_agg(vacancies.id) AS vacancy_ids
     FROM match_criteria, vacancies
     WHERE vacancies.id = ANY($1) AND user_id = ANY($2)
       AND ${buildMatchRuleSql({ vacancy: "vacancies", criteria: "match_criteria", now: "$3" })}
     GROUP BY user_id`,
    [vacancyIds, userIds, now],
  );
}
