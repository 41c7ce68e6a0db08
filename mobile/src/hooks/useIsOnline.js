import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** Returns whether the last request reached the server. */
export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
