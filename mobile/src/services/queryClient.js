import { DAY_MS, SECOND_MS } from "@aflos/rules/limits";
import { QueryCache, QueryClient } from "@tanstack/react-query";
import { showErrorToast } from "./toasts";

// Also the delay of a timer, which overflows past 2^31 ms (24 days).
export const MAX_CACHE_AGE_MS = 21 * DAY_MS;

export function createQueryClient() {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (error.code === "timeout") showErrorToast(error);
      },
    }),
    // With networkMode "always" an offline call fails at once, instead of being queued.
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: "always",
        gcTime: MAX_CACHE_AGE_MS,
        retry: (failureCount, error) => error.status >= 500 && failureCount < 1,
        retryDelay: SECOND_MS / 2,
      },
      mutations: { networkMode: "always" },
    },
  });
}
