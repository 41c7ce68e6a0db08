import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { api } from "@/services/api";

const QUERY_KEY = ["calendarLink"];
const PATH = "/calendar-link";

/** `data.url` is null while the link is switched off. */
export function useCalendarLink() {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => api.get(PATH, { signal }),
    // The URL is a secret, and the persisted cache is not encrypted.
    meta: { persist: false },
  });
}

/** Mutating with true creates or renews the link; false switches it off. */
export function useSetCalendarLink() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(isEnabled) {
      if (isEnabled) return api.post(PATH);
      await api.delete(PATH);
      return { url: null };
    },
    onSuccess: (link) => queryClient.setQueryData(QUERY_KEY, link),
  });
}
