import { SECOND_MS } from "@aflos/rules/limits";
import { useEffect } from "react";
import { create } from "zustand";
import { useIsForeground } from "./useVisibility";

const TICK_INTERVAL_MS = 30 * SECOND_MS;

const useClockStore = create(() => ({ now: new Date() }));

function updateClock() {
  useClockStore.setState({ now: new Date() });
}

/** Returns the time for display; it lags by at most TICK_INTERVAL_MS. */
export function useNow() {
  return useClockStore((clock) => clock.now);
}

/** Advances useNow while the app is in the foreground. */
export function useClockTicks() {
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return undefined;
    updateClock();
    const timer = setInterval(updateClock, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground]);
}
