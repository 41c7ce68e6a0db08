import { useFormats } from "./useFormats";

/** Returns the time for display; it lags by at most FormatsProvider's TICK_INTERVAL_MS. */
export function useNow() {
  return useFormats().now;
}
