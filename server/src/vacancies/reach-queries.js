import { toCents } from "@aflos/rules/money";
import { selectUnitVectorSql } from "./distance-sql.js";
import { buildMatchRuleSql } from "./match-rule-sql.js";

const COUNT_MATCHING_LOCUMS = `
  SELECT count(*)::int AS locum_count
  FROM match_criteria, (
    SELECT $2::bigint AS client_id, get_type_bit($3) AS type_bit,
           ${selectUnitVectorSql({ lat: "$4", lng: "$5" })}, $6::timestamptz AS start_at,
           $7::integer AS rate_cents, $8::integer AS positions_left, 'open' AS status,
           'infinity'::timestamptz AS end_at
  ) AS shift
  WHERE ${buildMatchRuleSql({ vacancy: "shift", criteria: "match_criteria", now: "$1" })}`;

export async function countMatchingLocums(db, shift, now) {
  const { locumCount } = await db.queryRow(COUNT_MATCHING_LOCUMS, [
    now,
    shift.clientId,
    shift.type,
    shift.lat,
    shift.lng,
    new Date(shift.startAt),
    toCents(shift.ratePerHour),
    shift.positions,
  ]);
  return locumCount;
}
