import { buildBoundingBoxSql } from "../vacancies/distance-sql.js";
import { buildMatchRuleSql } from "../vacancies/match-rule-sql.js";
import { buildListedVacancyColumnsSql } from "../vacancies/vacancy-sql.js";
import { buildOrderBySql } from "./sort-order-sql.js";

// These fragments expect the current time as $1, and these relations.
export const RELATIONS = { vacancy: "vacancies", criteria: "criteria" };
export const MATCH_RULE = `
  ${buildBoundingBoxSql(RELATIONS)} AND ${buildMatchRuleSql({ ...RELATIONS, now: "$1" })}`;

// A second look-up, so that finding a page reads only an index, and only its rows are fetched.
const ITEM_JSON = `(
  SELECT to_json(item)
  FROM (
    SELECT ${buildListedVacancyColumnsSql({ vacancy: "listed", viewer: "criteria", now: "$1" })}
    FROM vacancies AS listed WHERE listed.id = vacancies.id
  ) AS item
)`;

/** One text with a line of JSON per vacancy; `matches` holds the FROM and WHERE clauses. */
export function buildJsonLinesSql({ matches, sort, rowCount }) {
  return `array_to_string(
    ARRAY(SELECT ${ITEM_JSON} ${matches} ORDER BY ${buildOrderBySql(sort)} LIMIT ${rowCount}),
    E'\\n'
  )`;
}
