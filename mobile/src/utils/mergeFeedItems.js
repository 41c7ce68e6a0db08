function isOlder(vacancy, other) {
  if (vacancy.createdAt === other.createdAt) return Number(vacancy.id) < Number(other.id);
  return vacancy.createdAt < other.createdAt;
}

/**
 * Updates the non-empty `shownItems` from `latestItems` without moving any: later pages are
 * appended, newer vacancies are left out, and those that left the feed get `isUnlisted`.
 */
export function mergeFeedItems(shownItems, latestItems, hasNextPage) {
  const latestById = new Map(latestItems.map((item) => [item.id, item]));

  function updateItem(item) {
    // New vacancies can push an item past the loaded pages, where its state is unknown.
    const isPastLoadedPages = hasNextPage && isOlder(item, latestItems.at(-1));
    return latestById.get(item.id) ?? (isPastLoadedPages ? item : { ...item, isUnlisted: true });
  }

  const laterItems = latestItems.filter((item) => isOlder(item, shownItems.at(-1)));
  return [...shownItems.map(updateItem), ...laterItems];
}
