import { DISTANCE_FILTER_RANGE } from "@aflos/rules/limits";
import { requireRole } from "../accounts/authenticate.js";
import { buildPage } from "../http/paging.js";
import { selectSearchJsonLines } from "./queries.js";
import { SORT_DEFINITIONS } from "./sort-order-sql.js";

const NEARBY_MARGIN_KM = 10;

function splitLines(jsonLines) {
  return jsonLines === "" ? [] : jsonLines.split("\n");
}

/** Assembles a page from the JSON that PostgreSQL built, parsing only the last item. */
function serializePage(lines, { sort, limit }) {
  const { items, nextCursor } = buildPage(lines, limit, (line) => {
    const item = JSON.parse(line);
    return { sort, after: SORT_DEFINITIONS[sort].keys.map((key) => key.getValue(item)) };
  });
  return `{"items":[${items.join(",")}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

/** The hottest route: one statement looks up the token, the wishes and the page. */
export async function listFeed({ feedLoader }, { tokenHash, admit, query: { cursor, limit } }) {
  const row = await feedLoader.load({ tokenHash, rowCount: limit + 1, after: cursor?.after });
  requireRole(await admit(row), "locum");
  return serializePage(splitLines(row.jsonLines), { sort: "newest", limit });
}

async function findLines({ db, clock }, caller, { sort, cursor, limit, ...filters }) {
  const jsonLines = await selectSearchJsonLines(
    db,
    { now: clock.now(), locum: caller, filters },
    { sort, rowCount: limit + 1, after: cursor?.after },
  );
  return splitLines(jsonLines);
}

/**
 * No index orders by distance, so every match is sorted. A full page within a small radius equals
 * the page of any larger one, and has far fewer matches. Resolves with null if there is none.
 */
async function findNearbyLines(context, caller, query) {
  const { sort, cursor, limit, maxDistanceKm = DISTANCE_FILTER_RANGE.max } = query;
  if (sort !== "nearest") return null;
  const radiusKm = Math.max(cursor?.after[0] ?? 0, 0) + NEARBY_MARGIN_KM;
  if (radiusKm >= maxDistanceKm) return null;

  const lines = await findLines(context, caller, { ...query, maxDistanceKm: radiusKm });
  return lines.length > limit ? lines : null;
}

export async function searchVacancies(context, { caller, query }) {
  const lines =
    (await findNearbyLines(context, caller, query)) ?? (await findLines(context, caller, query));
  return serializePage(lines, query);
}
