/** Returns `path` with `parameters` as its query string, leaving out null and undefined. */
export function buildPath(path, parameters) {
  const entries = Object.entries(parameters).filter(([, value]) => (value ?? null) !== null);
  return `${path}?${new URLSearchParams(entries)}`;
}

export function listIds(records) {
  return records.map((record) => record.id);
}

/** Follows nextCursor to the end. `onPage` runs between pages. */
async function fetchAllItems(user, path, parameters, onPage) {
  const items = [];
  let cursor;
  do {
    const page = await user.api.get(buildPath(path, { ...parameters, cursor }));
    items.push(...page.items);
    cursor = page.nextCursor;
    if (cursor) await onPage?.();
  } while (cursor);
  return items;
}

export function fetchFeed(user, parameters, onPage) {
  return fetchAllItems(user, "/vacancies", { matching: "me", ...parameters }, onPage);
}

export function fetchResults(user, parameters, onPage) {
  return fetchAllItems(user, "/vacancies/search", parameters, onPage);
}

export function fetchCounts(user, filters = {}) {
  return user.api.get(buildPath("/vacancies/counts", filters));
}

export function fetchSuggestions(user, filters) {
  return fetchAllItems(user, "/vacancies/suggestions", filters);
}

/** Isolates the tests that share a database. */
export function closeAllVacancies(server) {
  return server.db.execute("UPDATE vacancies SET status = 'closed'");
}

/** The start and end of an eight-hour shift. */
export function buildPeriod(startAt) {
  return { startAt, endAt: new Date(Date.parse(startAt) + 8 * 3_600_000).toISOString() };
}
