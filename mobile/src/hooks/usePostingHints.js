import { postingInputSchema } from "@aflos/rules/schemas/postings";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import { useDebouncedValue } from "./useDebouncedValue";

const REACH_DELAY_MS = 350;

const reachInputSchema = postingInputSchema
  .omit({ locationText: true, endAt: true, explanation: true })
  .strip();

export function useRecentLocations() {
  const { data } = useQuery({
    queryKey: ["postings", "locations"],
    queryFn: ({ signal }) => api.get("/postings/locations", { signal }),
  });
  return data?.items ?? [];
}

/** Follows `posting`, which may be incomplete. `locumCount` is undefined until it is known. */
export function useReach(posting) {
  const { data: input, success: isComplete } = reachInputSchema.safeParse(posting);
  const queryString = useDebouncedValue(new URLSearchParams(input).toString(), REACH_DELAY_MS);
  const { data, isError } = useQuery({
    queryKey: ["reach", queryString],
    queryFn: ({ signal }) => api.get(`/postings/reach?${queryString}`, { signal }),
    enabled: queryString !== "",
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
  return { isComplete, isError, locumCount: data?.locumCount };
}
