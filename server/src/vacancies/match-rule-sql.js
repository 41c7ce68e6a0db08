import { DUTCH_TIME_ZONE } from "@aflos/rules/time";
import { buildWithinDistanceSql } from "./distance-sql.js";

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
  return `
    ${vacancy}.status = 'open'
    AND ${vacancy}.end_at > ${now}
    AND (cardinality(${wishes}.types) = 0 OR ${vacancy}.type = ANY (${wishes}.types))
    AND ${buildWithinDistanceSql({ vacancy, locum, maxDistanceKm: `${wishes}.max_distance_km` })}
    AND ${vacancy}.start_at >= coalesce(${buildDayStartSql(`${wishes}.date_from`)}, '-infinity')
    AND ${vacancy}.positions - ${vacancy}.positions_filled >= ${wishes}.min_positions
    AND ${vacancy}.rate_per_hour >= ${wishes}.min_rate
    AND ${vacancy}.client_id <> ${locum}.id
    AND NOT EXISTS (
      SELECT FROM blocks WHERE blocker_id = ${locum}.id AND blocked_id = ${vacancy}.client_id
    )
    AND NOT EXISTS (
      SELECT FROM blocks WHERE blocked_id = ${locum}.id AND blocker_id = ${vacancy}.client_id
    )`;
}
