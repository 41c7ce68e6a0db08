import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { DEFAULT_FILTERS } from "@aflos/rules/search-filters";
import fc from "fast-check";
import { hashToken } from "../../../server/src/accounts/access-tokens.js";
import { selectCallersAndFeeds } from "../../../server/src/search/feed-queries.js";
import { selectSearchJsonLines } from "../../../server/src/search/queries.js";
import { insertVacancies } from "../../../server/src/vacancies/queries.js";
import { startTestServer } from "../../support/test-server.js";
import { postingArbitrary, SEED } from "./generated-marketplace.js";

let server, locum, now;

before(async () => {
  server = await startTestServer();
  locum = await server.createLocum();
  now = server.clock.now();
  const client = await server.createClient();
  const postings = fc.sample(postingArbitrary, { seed: SEED, numRuns: 2000 });
  await insertVacancies(server.db, { clientId: client.id, postings, now });
  await server.db.execute("VACUUM ANALYZE vacancies");
});
after(() => server.stop());

async function assertReadsInIndexOrder(runQuery, indexName) {
  let planLines;
  async function explainStatement(statement, values) {
    planLines = await server.db.queryRows(`EXPLAIN ${statement.text ?? statement}`, values);
    return [];
  }
  await runQuery({ queryRow: explainStatement, queryRows: explainStatement });
  const plan = planLines.flatMap(Object.values).join("\n");
  assert.match(plan, new RegExp(`Index Only Scan using ${indexName}`));
  assert.doesNotMatch(plan, /Sort/);
}

test("the feed reads its index in order, without sorting", () =>
  assertReadsInIndexOrder(
    (db) => selectCallersAndFeeds(db, [{ tokenHash: hashToken(locum.token), rowCount: 21 }], now),
    "open_vacancies_by_creation",
  ));

for (const [sort, indexName] of [
  ["soonest", "open_vacancies_by_start"],
  ["rate", "open_vacancies_by_rate"],
  ["newest", "open_vacancies_by_creation"],
]) {
  test(`a wide search by ${sort} reads its index in order, without sorting`, () =>
    assertReadsInIndexOrder(
      (db) =>
        selectSearchJsonLines(db, { now, locum, filters: DEFAULT_FILTERS }, { sort, rowCount: 21 }),
      indexName,
    ));
}
