import { MINUTE_MS } from "@aflos/rules/limits";
import { DEFAULT_SORT_ORDER, SORT_ORDERS } from "@aflos/rules/search-filters";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useSearchStore } from "@/contexts/searchStore";
import { fetchCounts, fetchSuggestions, toFilterParams } from "@/services/search";
import { useAccount } from "./useAccount";
import { useHasHome } from "./useHasHome";
import { usePagedQuery } from "./usePagedQuery";
import { useIsScreenVisible } from "./useVisibility";

/** The query key holds every parameter, so a delayed result never replaces a newer one. */
function useSearchQueryOptions(name, parameters) {
  const { homeLat, homeLng } = useAccount();
  return {
    queryKey: ["vacancies", name, { ...parameters, homeLat, homeLng }],
    // Every slider position has a key of its own, so these are kept briefly and not on disk.
    gcTime: 5 * MINUTE_MS,
    meta: { persist: false },
  };
}

/** The previous counts stay in `data` while the next load. */
export function useVacancyCounts(filters) {
  return useQuery({
    ...useSearchQueryOptions("counts", filters),
    queryFn: ({ signal }) => fetchCounts(filters, signal),
    placeholderData: keepPreviousData,
    // Counts again each time the screen is shown.
    enabled: useIsScreenVisible(),
  });
}

export function useSuggestions(filters) {
  const { data } = useQuery({
    ...useSearchQueryOptions("suggestions", filters),
    queryFn: ({ signal }) => fetchSuggestions(filters, signal),
    enabled: useIsScreenVisible(),
  });
  return data ?? [];
}

export function useSearchResults() {
  const { filters, sort: preferredSort } = useSearchStore();
  const hasHome = useHasHome();
  const sortOrders = SORT_ORDERS.filter((order) => hasHome || order !== "nearest");
  const sort = sortOrders.includes(preferredSort) ? preferredSort : DEFAULT_SORT_ORDER;
  const counts = useVacancyCounts(filters);
  const query = usePagedQuery({
    ...useSearchQueryOptions("search", { ...filters, sort }),
    path: "/vacancies/search",
    params: { ...toFilterParams(filters), sort },
  });

  function refetchWithCounts() {
    counts.refetch();
    return query.refetch();
  }

  return {
    query: { ...query, refetch: refetchWithCounts },
    total: counts.isPlaceholderData ? undefined : counts.data?.total,
    filters,
    sort,
    sortOrders,
  };
}
