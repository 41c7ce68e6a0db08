import { MINUTE_MS } from "@aflos/rules/limits";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { fetchPlaceSuggestions } from "@/services/places";
import { useDebouncedValue } from "./useDebouncedValue";

const MIN_TEXT_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 5;
const DEBOUNCE_MS = 120;
const CACHE_TIME_MS = 5 * MINUTE_MS;

/**
 * Returns the `places` for `typedText`. While `isPending`, they are still those of an earlier text.
 * Each text has its own query key, so a delayed result never replaces a newer one.
 */
export function usePlaceSuggestions(typedText) {
  const trimmedText = typedText.trim();
  const currentText = trimmedText.length >= MIN_TEXT_LENGTH ? trimmedText : "";
  const text = useDebouncedValue(currentText, DEBOUNCE_MS);
  const query = useQuery({
    queryKey: ["places", text],
    queryFn: ({ signal }) =>
      text ? fetchPlaceSuggestions({ text, limit: MAX_SUGGESTION_COUNT, signal }) : [],
    placeholderData: keepPreviousData,
    staleTime: CACHE_TIME_MS,
    gcTime: CACHE_TIME_MS,
    meta: { persist: false },
  });

  if (!currentText) return { places: [] };
  const places = query.data ?? [];
  const isPending = text !== currentText || query.isFetching;
  return {
    places,
    isPending,
    isEmpty: !isPending && query.isSuccess && places.length === 0,
    error: query.error,
    refetch: query.refetch,
  };
}
