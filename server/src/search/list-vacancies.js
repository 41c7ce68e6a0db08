import { requireRole } from "../accounts/authenticate.js";
import { buildPage } from "../http/paging.js";
import { selectCallerAndFeed, selectSearchJsonLines } from "./queries.js";
import { SORT_DEFINITIONS } from "./sort-order-sql.js";

/** Assembles a page from the JSON that PostgreSQL built, parsing only the last item. */
function serializePage(jsonLines, { sort, limit }) {
  const lines = jsonLines === "" ? [] : jsonLines.split("\n");
  const { items, nextCursor } = buildPage(lines, limit, (line) => {
    const item = JSON.parse(line);
    return { sort, after: SORT_DEFINITIONS[sort].keys.map((key) => key.getValue(item)) };
  });
  return `{"items":[${items.join(",")}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

/** The hottest route: one statement looks up the token, the wishes and the page. */
export async function listFeed({ db, clock }, { tokenHash, admit, query: { cursor, limit } }) {
  const row = await selectCallerAndFeed(db, {
    now: clock.now(),
    tokenHash,
    rowCount: limit + 1,
    after: cursor?.after,
  });
  requireRole(await admit(row), "locum");
  return serializePage(row.jsonLines, { sort: "newest", limit });
}

export async function searchVacancies({ db, clock }, { caller, query }) {
  const { sort, cursor, limit, ...filters } = query;
  const jsonLines = await selectSearchJsonLines(
    db,
    { now: clock.now(), locum: caller, filters },
    { sort, rowCount: limit + 1, after: cursor?.after },
  );
  return serializePage(jsonLines, { sort, limit });
}
