import { buildMatchRuleSql } from "./match-rule-sql.js";

const COUNT_MATCHING_LOCUMS = `
  SELECT count(*)::int AS locum_count
  FROM (
    SELECT $2::bigint AS client_id, $3::text AS type, $4::float8 AS lat, $5::float8 AS lng,
           $6::timestamptz AS start_at, $7::numeric AS rate_per_hour, $8::int AS positions,
           0 AS positions_filled, 'open' AS status, 'infinity'::timestamptz AS end_at
  ) AS shift
  CROSS JOIN users
  JOIN preferences ON preferences.user_id = users.id
  WHERE 'locum' = ANY (users.roles) AND users.suspended_at IS NULL
    AND ${buildMatchRuleSql({ vacancy: "shift", locum: "users", wishes: "preferences", now: "$1" })}`;

export async function countMatchingLocums(db, shift, now) {
  const { locumCount } = await db.queryRow(COUNT_MATCHING_LOCUMS, [
    now,
    shift.clientId,
    shift.type,
    shift.lat,
    shift.lng,
    new Date(shift.startAt),
    shift.ratePerHour,
    shift.positions,
  ]);
  return locumCount;
}
