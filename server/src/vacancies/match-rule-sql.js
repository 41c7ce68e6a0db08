import { DUTCH_TIME_ZONE } from "@aflos/rules/time";
import { buildBoundingBoxSql, buildDistanceSql } from "./distance-sql.js";

/** The instant of 00:00 Dutch time on the SQL expression `date`. */
export function buildDayStartSql(date) {
  return `((${date})::timestamp AT TIME ZONE '${DUTCH_TIME_ZONE}')`;
}

/**
 * The match rule as a SQL condition: the one definition behind feed, search, counts, suggestions,
 * reach and alerts. `now` is a SQL expression; the other parameters name relations, which may be
 * tables or subqueries with these columns:
 *
 * - `vacancy`: client_id, status, type, lat, lng, start_at, end_at, rate_per_hour, positions,
 *   positions_filled
 * - `locum`: id, home_lat, home_lng
 * - `wishes`: types, max_distance_km (NULL for no limit), date_from, min_positions, min_rate
 */
export function buildMatchRuleSql({ vacancy, locum, wishes, now }) {
  const maxDistanceKm = `${wishes}.max_distance_km`;
  // coalesce admits a NULL distance or limit. It also hides its conditions from the planner,
  // which would underestimate each of them and then sort all matches to return one page.
  return `
    ${vacancy}.status = 'open'
    AND (cardinality(${wishes}.types) = 0 OR ${vacancy}.type = ANY (${wishes}.types))
    AND (${wishes}.date_from IS NULL
         OR ${vacancy}.start_at >= ${buildDayStartSql(`${wishes}.date_from`)})
    AND ${vacancy}.rate_per_hour >= ${wishes}.min_rate
    AND ${buildBoundingBoxSql({ vacancy, locum, maxDistanceKm })}
    AND coalesce(
      ${vacancy}.end_at > ${now}
        AND ${vacancy}.positions - ${vacancy}.positions_filled >= ${wishes}.min_positions
        AND ${buildDistanceSql({ vacancy, locum })} <= ${maxDistanceKm}
        AND ${vacancy}.client_id <> ${locum}.id
        AND NOT EXISTS (
          SELECT
          FROM (SELECT blocker_id, blocked_id FROM blocks
                UNION ALL SELECT blocked_id, blocker_id FROM blocks) AS pairs (locum_id, client_id)
          WHERE pairs.locum_id = ${locum}.id AND pairs.client_id = ${vacancy}.client_id
        ),
      true
    )`;
}
