import { VACANCY_TYPES } from "@aflos/rules/enums";
import { DISTANCE_STEP_KM, RATE_STEP_EUROS } from "@aflos/rules/search-filters";
import { DUTCH_TIME_ZONE } from "@aflos/rules/time";
import { selectCallerSql } from "../accounts/caller-sql.js";
import { buildDistanceSql } from "../vacancies/distance-sql.js";
import { buildDayStartSql, buildMatchRuleSql } from "../vacancies/match-rule-sql.js";
import { buildListedVacancyColumnsSql } from "../vacancies/vacancy-sql.js";
import { buildAfterCursorSql, buildOrderBySql } from "./sort-order-sql.js";

// Every statement in this file has the current time as $1, and the relations locum and wishes.
const MATCH_RULE = buildMatchRuleSql({
  vacancy: "vacancies",
  locum: "locum",
  wishes: "wishes",
  now: "$1",
});

// A second look-up, so that finding a page reads only an index, and only its rows are fetched.
const ITEM_JSON = `(
  SELECT to_json(item)
  FROM (
    SELECT ${buildListedVacancyColumnsSql({ vacancy: "listed", viewer: "locum", now: "$1" })}
    FROM vacancies AS listed WHERE listed.id = vacancies.id
  ) AS item
)`;

/** One text with a line of JSON per vacancy; `matches` holds the FROM and WHERE clauses. */
function buildJsonLinesSql({ matches, sort, rowCount }) {
  return `array_to_string(
    ARRAY(SELECT ${ITEM_JSON} ${matches} ORDER BY ${buildOrderBySql(sort)} LIMIT ${rowCount}),
    E'\\n'
  )`;
}

// The planner cannot see the wishes, so it expects one match and finds all indexes equally cheap.
// The subquery hides the cursor too, which makes the index in feed order the cheapest on every page.
const FEED_MATCHES = `
  FROM vacancies
  WHERE ${MATCH_RULE}
    AND (vacancies.created_at, vacancies.id) < (SELECT $4::timestamptz, $5::bigint)`;
const FEED_START_CURSOR = ["infinity", "0"];
const SELECT_FEED = {
  name: "select-feed",
  text: `
    SELECT locum.id, locum.roles, locum.language, locum.token_expires_at,
           ${buildJsonLinesSql({ matches: FEED_MATCHES, sort: "newest", rowCount: "$3" })} AS json_lines
    FROM (${selectCallerSql({ tokenHash: "$2", now: "$1" })}) AS locum
    JOIN preferences AS wishes ON wishes.user_id = locum.id`,
};

/** Resolves with the caller's row plus `jsonLines`, or with undefined for an invalid token. */
export function selectCallerAndFeed(db, { now, tokenHash, rowCount, after = FEED_START_CURSOR }) {
  return db.queryRow(SELECT_FEED, [now, tokenHash, rowCount, ...after]);
}

// Searches are not prepared statements: their best plan depends on the filter values.
const SEARCH_MATCHES = `
  FROM vacancies,
    (SELECT $2::bigint AS id, $3::float8 AS home_lat, $4::float8 AS home_lng) AS locum,
    (SELECT $5::text[] AS types, $6::integer AS max_distance_km, $7::date AS date_from,
            $8::integer AS min_positions, $9::numeric AS min_rate) AS wishes
  WHERE ${MATCH_RULE}
    AND ($10::date IS NULL OR vacancies.start_at < ${buildDayStartSql("$10::date + 1")})`;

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
  (type) => `'${type}', count(*) FILTER (WHERE vacancies.type = '${type}')`,
);

export async function countMatchesByType(db, search) {
  const { countByType } = await db.queryRow(
    `SELECT json_build_object(${COUNT_FIELDS.join(", ")}) AS count_by_type ${SEARCH_MATCHES}`,
    listSearchValues(search),
  );
  return countByType;
}

const DISTANCE = buildDistanceSql({ vacancy: "vacancies", locum: "locum" });
const START_DATE = `(vacancies.start_at AT TIME ZONE '${DUTCH_TIME_ZONE}')::date`;

// Per filter, the narrowest value that admits a vacancy, and the order from narrow to wide.
const THRESHOLDS = {
  maxDistanceKm: {
    sql: `ceil(${DISTANCE} / ${DISTANCE_STEP_KM}::float8) * ${DISTANCE_STEP_KM}`,
    direction: "ASC",
  },
  minRate: {
    sql: `floor(vacancies.rate_per_hour / ${RATE_STEP_EUROS}) * ${RATE_STEP_EUROS}`,
    direction: "DESC",
  },
  dateFrom: { sql: START_DATE, direction: "DESC" },
  dateUntil: { sql: START_DATE, direction: "ASC" },
  minPositions: { sql: "vacancies.positions - vacancies.positions_filled", direction: "DESC" },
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
