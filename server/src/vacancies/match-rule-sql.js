import { isBlockedSql } from "../moderation/block-sql.js";
import { buildCosineSql } from "./distance-sql.js";

/**
 * The match rule as a SQL condition: the one definition behind feed, search, counts, suggestions,
 * reach and alerts. `vacancy` names a relation of vacancies, `criteria` one of match_criteria, and
 * `now` is a SQL expression.
 */
export function buildMatchRuleSql({ vacancy, criteria, now }) {
  // coalesce admits the NULL cosine of a locum without a home. It also hides its conditions from
  // the planner, which would underestimate each and then sort all matches to return one page.
  // The OR likewise keeps the feed away from the index that starts with start_at.
  return `
    ${vacancy}.status = 'open'
    AND ${vacancy}.type_bit & ${criteria}.type_mask <> 0
    AND ${vacancy}.rate_cents >= ${criteria}.min_rate_cents
    AND (${criteria}.min_start_at = '-infinity' OR ${vacancy}.start_at >= ${criteria}.min_start_at)
    AND coalesce(
      ${buildCosineSql({ vacancy, criteria })} > ${criteria}.min_cosine
        AND ${vacancy}.positions_left >= ${criteria}.min_positions
        AND ${vacancy}.end_at > ${now}
        AND ${vacancy}.client_id <> ${criteria}.user_id
        AND ${criteria}.is_active_locum
        AND NOT ${isBlockedSql(`${criteria}.user_id`, `${vacancy}.client_id`)},
      true
    )`;
}
