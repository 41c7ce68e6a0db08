import { PAGE_SIZE_RANGE } from "@aflos/rules/limits";
import { useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";
import { usePagedQuery } from "./usePagedQuery";

export function useResponseSummary() {
  return useQuery({
    queryKey: ["responses", "summary"],
    queryFn: ({ signal }) => api.get("/responses/summary", { signal }),
  });
}

function useFilteredResponses(filter) {
  return usePagedQuery({
    queryKey: ["responses", "own", filter],
    path: "/responses",
    params: { filter },
  });
}

/** `filter` is one of RESPONSE_FILTERS. Refetching `query` also refetches `summary`. */
export function useOwnResponses(filter) {
  const summaryQuery = useResponseSummary();
  const listQuery = useFilteredResponses(filter);
  // Always loaded, so that upcoming bookings can be read offline.
  useFilteredResponses("accepted");

  function refetch() {
    summaryQuery.refetch();
    return listQuery.refetch();
  }

  return { query: { ...listQuery, refetch }, summary: summaryQuery.data };
}

export function useReceivedResponses(vacancyId) {
  return usePagedQuery({
    queryKey: ["responses", "received", vacancyId],
    path: `/vacancies/${vacancyId}/responses`,
    params: { limit: PAGE_SIZE_RANGE.max },
  });
}

export function useResponseDetail(responseId) {
  return useQuery({
    queryKey: ["responses", "detail", responseId],
    queryFn: ({ signal }) => api.get(`/responses/${responseId}`, { signal }),
  });
}
