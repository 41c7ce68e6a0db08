import { pickWishes } from "@aflos/rules/search-filters";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { fetchCounts } from "@/services/search";
import { useAccount } from "./useAccount";
import { useFeedVisit } from "./useFeedVisit";
import { usePagedQuery } from "./usePagedQuery";
import { usePreferences } from "./usePreferences";
import { useStableFeedItems } from "./useStableFeedItems";

export const FEED_QUERY_KEY = ["vacancies", "feed"];

function useWishes() {
  const { data: preferences, refetch } = usePreferences();
  return { wishes: preferences && pickWishes(preferences), refetchWishes: refetch };
}

/** Returns a React key that changes with the wishes or the home, but not when they first load. */
export function useFeedIdentity() {
  const { homeLat, homeLng } = useAccount();
  const { wishes } = useWishes();
  const identity = wishes && JSON.stringify([wishes, homeLat, homeLng]);
  const [initialIdentity, setInitialIdentity] = useState(identity);
  if (identity && !initialIdentity) setInitialIdentity(identity);
  return identity === initialIdentity ? "initial" : identity;
}

function useTabPress(listener) {
  const navigation = useNavigation();
  const handleTabPress = useEffectEvent(listener);
  useEffect(() => navigation.addListener("tabPress", () => handleTabPress()), [navigation]);
}

export function useFeed() {
  const [isScrolled, setIsScrolled] = useState(false);
  const { wishes, refetchWishes } = useWishes();
  const query = usePagedQuery({
    queryKey: FEED_QUERY_KEY,
    path: "/vacancies",
    params: { matching: "me" },
  });
  const { items, pendingCount, showLatest } = useStableFeedItems(query, isScrolled);
  const isNew = useFeedVisit(query.data && items);
  // The total is fetched only while there are more pages.
  const counts = useQuery({
    queryKey: [...FEED_QUERY_KEY, "counts", wishes],
    queryFn: ({ signal }) => fetchCounts(wishes, signal),
    enabled: wishes !== undefined && query.hasNextPage,
  });
  const loadedCount = query.data && query.items.length;

  async function refetchAndShow() {
    refetchWishes();
    if (counts.isEnabled) counts.refetch();
    const result = await query.refetch();
    showLatest();
    return result;
  }

  useTabPress(() => (isScrolled ? query.refetch() : refetchAndShow()));

  return {
    query: { ...query, items, refetch: refetchAndShow },
    wishes,
    matchCount: query.hasNextPage ? counts.data?.total : loadedCount,
    pendingCount,
    showLatest,
    isNew,
    trackScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
}
