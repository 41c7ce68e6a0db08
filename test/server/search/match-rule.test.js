import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { VACANCY_TYPES } from "@aflos/rules/enums";
import { DEFAULT_FILTERS, pickWishes, SORT_ORDERS } from "@aflos/rules/search-filters";
import fc from "fast-check";
import { publishVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";
import {
  createMarketplace,
  filtersArbitrary,
  MARKETPLACE_TIME,
  postingArbitrary,
  SEED,
} from "./generated-marketplace.js";
import { getDistanceKm, isMatch, sortVacancies } from "./reference-match-rule.js";
import {
  fetchCounts,
  fetchFeed,
  fetchResults,
  fetchSuggestions,
  listIds,
} from "./search-support.js";

const futurePostingArbitrary = postingArbitrary.filter(
  (posting) => new Date(posting.startAt) > new Date(MARKETPLACE_TIME),
);

let server, users, vacancies;

before(async () => {
  server = await startTestServer();
  server.clock.setTime(MARKETPLACE_TIME);
  ({ users, vacancies } = await createMarketplace(server));
});
after(() => server.stop());

function listExpectedIds(locum, filters, sort = "newest") {
  const now = server.clock.now();
  const matches = vacancies.filter((vacancy) => isMatch({ vacancy, locum, filters, now }));
  return listIds(sortVacancies(matches, sort, locum));
}

/** Runs `check(locum, filters)`, which returns a result count, on generated searches. */
async function checkSearches(check, numRuns = 40) {
  let nonEmptyRunCount = 0;
  const property = fc.asyncProperty(
    fc.nat(users.length - 1),
    filtersArbitrary,
    async (userIndex, filters) => {
      if ((await check(users[userIndex], filters)) > 0) nonEmptyRunCount += 1;
    },
  );
  await fc.assert(property, { seed: SEED, numRuns });
  assert.ok(nonEmptyRunCount >= 10, `only ${nonEmptyRunCount} of ${numRuns} runs had results`);
}

function removeAddedVacancies() {
  return server.db.execute("UPDATE vacancies SET status = 'closed' WHERE id <> ALL ($1)", [
    listIds(vacancies),
  ]);
}

test("the feed equals the reference rule", () =>
  checkSearches(async (locum, filters) => {
    const wishes = await locum.api.put("/preferences", pickWishes(filters));
    const items = await fetchFeed(locum, { limit: 7 });
    assert.deepEqual(listIds(items), listExpectedIds(locum, wishes));
    return items.length;
  }));

for (const sort of SORT_ORDERS) {
  test(`search results sorted by ${sort} equal the reference rule`, () =>
    checkSearches(async (locum, filters) => {
      const items = await fetchResults(locum, { ...filters, sort, limit: 7 });
      assert.deepEqual(listIds(items), listExpectedIds(locum, filters, sort));
      return items.length;
    }, 25));
}

test("counts equal the reference rule", () =>
  checkSearches(async (locum, filters) => {
    const countExpected = (types) => listExpectedIds(locum, { ...filters, types }).length;
    const counts = await fetchCounts(locum, filters);
    assert.deepEqual(counts, {
      total: countExpected(filters.types),
      byType: Object.fromEntries(VACANCY_TYPES.map((type) => [type, countExpected([type])])),
    });
    return counts.total;
  }));

test("the count of every suggestion equals the reference rule", () =>
  checkSearches(async (locum, filters) => {
    const suggestions = await fetchSuggestions(locum, filters);
    for (const { changes, count } of suggestions) {
      assert.equal(count, listExpectedIds(locum, { ...filters, ...changes }).length);
    }
    return suggestions.length;
  }, 80));

test("listed distances equal the reference distance", async () => {
  for (const item of await fetchResults(users[0], { limit: 100 })) {
    assert.equal(item.distanceKm, getDistanceKm(users[0], item));
  }
});

test("alert recipients equal the reference rule", async (t) => {
  t.after(removeAddedVacancies);
  const wishes = fc.sample(filtersArbitrary, { seed: SEED, numRuns: users.length }).map(pickWishes);
  await Promise.all(users.map((user, index) => user.api.put("/preferences", wishes[index])));

  const expectedAlerts = [];
  const postings = fc.sample(futurePostingArbitrary, { seed: SEED, numRuns: 16 });
  for (const [postingIndex, posting] of postings.entries()) {
    const vacancy = await publishVacancy(users[postingIndex % 2], posting);
    const now = server.clock.now();
    const locums = users.filter((locum, index) =>
      isMatch({ vacancy, locum, filters: wishes[index], now }),
    );
    expectedAlerts.push(...locums.map((locum) => ({ vacancyId: vacancy.id, userId: locum.id })));
  }
  await server.waitForDeliveries();

  const alerts = await server.db.queryRows(
    "SELECT vacancy_id, user_id FROM alert_log ORDER BY vacancy_id, user_id",
  );
  assert.ok(expectedAlerts.length >= 10);
  assert.deepEqual(alerts, expectedAlerts);
});

for (const sort of SORT_ORDERS) {
  test(`postings published while paging by ${sort} cause no gap or repeat`, async (t) => {
    t.after(removeAddedVacancies);
    await server.db.execute("UPDATE preferences SET notify_email = false");
    const [client, locum] = [users[2], users[7]];
    const newPostings = fc.sample(futurePostingArbitrary, { seed: SEED, numRuns: 50 });
    const publishNext = () => publishVacancy(client, newPostings.pop());

    const items = await fetchResults(locum, { ...DEFAULT_FILTERS, sort, limit: 9 }, publishNext);

    const expectedIds = listExpectedIds(locum, DEFAULT_FILTERS, sort);
    assert.equal(new Set(listIds(items)).size, items.length);
    assert.deepEqual(
      listIds(items).filter((id) => expectedIds.includes(id)),
      expectedIds,
    );
  });
}
