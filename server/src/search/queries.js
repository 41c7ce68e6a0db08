import { VACANCY_TYPES } from "@aflos/rules/enums";
import { toCents } from "@aflos/rules/money";
import { DISTANCE_STEP_KM, RATE_STEP_EUROS } from "@aflos/rules/search-filters";
import { DUTCH_TIME_ZONE } from "@aflos/rules/time";
import { buildDistanceSql } from "../vacancies/distance-sql.js";
import { buildJsonLinesSql, MATCH_RULE, RELATIONS } from "./match-list-sql.js";
import { buildAfterCursorSql } from "./sort-order-sql.js";

// Searches are not prepared statements: their best plan depends on the filter values.
const SEARCH_MATCHES = `
  FROM vacancies, build_match_criteria($2, $3, $4, $5, $6, $7, $8, $9, true) AS criteria
  WHERE ${MATCH_RULE}
    AND ($10::date IS NULL OR vacancies.start_at < get_dutch_day_start($10::date + 1))`;

function listSearchValues({ now, locum, filters }) {
  return [
    now,
    locum.id,
    locum.homeLat,
    locum.homeLng,
    filters.types,
    filters.maxDistanceKm,
    filters.dateFrom,
    filters.minPositions,
    filters.minRate,
    filters.dateUntil,
  ];
}

export async function selectSearchJsonLines(db, search, { sort, rowCount, after }) {
  const matches = after ? `${SEARCH_MATCHES} AND ${buildAfterCursorSql(sort, 12)}` : SEARCH_MATCHES;
  const { jsonLines } = await db.queryRow(
    `SELECT ${buildJsonLinesSql({ matches, sort, rowCount: "$11" })} AS json_lines`,
    [...listSearchValues(search), rowCount, ...(after ?? [])],
  );
  return jsonLines;
}

// A counter per type, because GROUP BY may sort all matches.
const COUNT_FIELDS = VACANCY_TYPES.map(
  (type) => `'${type}', count(*) FILTER (WHERE vacancies.type_bit = get_type_bit('${type}'))`,
);

export async function countMatchesByType(db, search) {
  const { countByType } = await db.queryRow(
    `SELECT json_build_object(${COUNT_FIELDS.join(", ")}) AS count_by_type ${SEARCH_MATCHES}`,
    listSearchValues(search),
  );
  return countByType;
}

const DISTANCE = buildDistanceSql(RELATIONS);
const START_DATE = `(vacancies.start_at AT TIME ZONE '${DUTCH_TIME_ZONE}')::date`;

// Per filter, the narrowest value that admits a vacancy, and the order from narrow to wide.
const THRESHOLDS = {
  maxDistanceKm: {
    sql: `ceil(${DISTANCE} / ${DISTANCE_STEP_KM}::float8) * ${DISTANCE_STEP_KM}`,
    direction: "ASC",
  },
  minRate: {
    sql: `vacancies.rate_cents / ${toCents(RATE_STEP_EUROS)} * ${RATE_STEP_EUROS}`,
    direction: "DESC",
  },
  dateFrom: { sql: START_DATE, direction: "DESC" },
  dateUntil: { sql: START_DATE, direction: "ASC" },
  minPositions: { sql: "vacancies.positions_left", direction: "DESC" },
};

/**
 * Resolves with `{ value, count }`: the narrowest value of `filterName` that admits any match of
 * `search`, and how many it admits. Resolves with undefined if `search` has no match.
 */
export function findNarrowestValue(db, search, filterName) {
  const { sql, direction } = THRESHOLDS[filterName];
  return db.queryRow(
    `SELECT ${sql} AS value, count(*)::integer AS count ${SEARCH_MATCHES}
     GROUP BY value ORDER BY value ${direction} LIMIT 1`,
    listSearchValues(search),
  );
}
