import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { mergeFeedItems } from "@/utils/mergeFeedItems";
import { useIsForeground } from "./useVisibility";

/**
 * Returns the items of `query` such that a list that is being read never moves. Vacancies that
 * arrive meanwhile are only counted in `pendingCount`, until `showLatest` is called.
 */
export function useStableFeedItems(query, isScrolled) {
  const navigation = useNavigation();
  const isForeground = useIsForeground();
  const [shown, setShown] = useState({ items: query.items, updatedAt: query.dataUpdatedAt });
  // The first fetch after opening the app replaces the cached copy, unless the user has scrolled.
  const [isCachedCopy, setIsCachedCopy] = useState(true);

  if (!isForeground && !isCachedCopy) setIsCachedCopy(true);
  if (query.dataUpdatedAt !== shown.updatedAt) {
    const hasItems = shown.items.length > 0 && query.data !== undefined;
    const isBeingRead = hasItems && (isScrolled || (navigation.isFocused() && !isCachedCopy));
    setShown({
      items: isBeingRead
        ? mergeFeedItems(shown.items, query.items, query.hasNextPage)
        : query.items,
      updatedAt: query.dataUpdatedAt,
    });
    setIsCachedCopy(false);
  }

  const shownIds = new Set(shown.items.map((item) => item.id));
  return {
    items: shown.items,
    pendingCount: query.items.filter((item) => !shownIds.has(item.id)).length,
    showLatest: () => setShown({ items: [], updatedAt: null }),
  };
}
