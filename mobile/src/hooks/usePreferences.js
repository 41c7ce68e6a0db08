import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { api } from "@/services/api";

const PREFERENCES_QUERY_KEY = ["preferences"];

export function usePreferences() {
  return useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: ({ signal }) => api.get("/preferences", { signal }),
  });
}

/** A mutation that takes any subset of the preferences. */
export function useUpdatePreferences() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => api.put("/preferences", changes),
    async onSuccess(preferences) {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_QUERY_KEY });
      queryClient.setQueryData(PREFERENCES_QUERY_KEY, preferences);
    },
  });
}
