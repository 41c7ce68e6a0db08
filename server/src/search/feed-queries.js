import { selectCallerSql } from "../accounts/caller-sql.js";
import { buildOpaqueParameterSql } from "../db/parameter-sql.js";
import { buildJsonLinesSql, MATCH_RULE } from "./match-list-sql.js";

// The planner cannot see the wishes, so it expects one match and finds all indexes equally cheap.
// A cursor on every page, also the first, makes the index in feed order the cheapest.
const FIRST_PAGE_CURSOR = ["infinity", "0"];
const JSON_LINES = buildJsonLinesSql({
  matches: `
    FROM vacancies
    WHERE ${MATCH_RULE}
      AND (vacancies.created_at, vacancies.id) < (request.after_created_at, request.after_id)`,
  sort: "newest",
  rowCount: "request.row_count",
});

const SELECT_FEEDS = {
  name: "select-feeds",
  text: `
    SELECT request.ordinal::integer, locum.id, locum.roles, locum.language, locum.token_expires_at,
           ${JSON_LINES} AS json_lines
    FROM unnest(
      ${buildOpaqueParameterSql(2, "bytea[]")}, ${buildOpaqueParameterSql(3, "integer[]")},
      ${buildOpaqueParameterSql(4, "timestamptz[]")}, ${buildOpaqueParameterSql(5, "bigint[]")}
    ) WITH ORDINALITY AS request (token_hash, row_count, after_created_at, after_id, ordinal),
    LATERAL (${selectCallerSql({ tokenHash: "request.token_hash", now: "$1" })}) AS locum
    JOIN match_criteria AS criteria ON criteria.user_id = locum.id`,
};

/**
 * Each request is `{ tokenHash, rowCount, after }`. Its result is the caller's row plus
 * `jsonLines`, or undefined for an invalid token.
 */
export async function selectCallersAndFeeds(db, requests, now) {
  const cursors = requests.map(({ after = FIRST_PAGE_CURSOR }) => after);
  const rows = await db.queryRows(SELECT_FEEDS, [
    now,
    requests.map(({ tokenHash }) => tokenHash),
    requests.map(({ rowCount }) => rowCount),
    cursors.map(([createdAt]) => createdAt),
    cursors.map(([, id]) => id),
  ]);
  return requests.map((_request, index) => rows.find((row) => row.ordinal === index + 1));
}
