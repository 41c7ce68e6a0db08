import { SECOND_MS } from "@aflos/rules/limits";
import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { api } from "./api";

const PROBE_INTERVAL_MS = 3 * SECOND_MS;

/**
 * Keeps TanStack Query's online and focus state current, and returns a function that stops.
 * Only the outcome of a request changes the online state (see api.js). NetInfo can be wrong in
 * both directions, so a network change merely triggers a request.
 */
export function monitorConnectivity() {
  let isProbing = false;

  async function probeServer() {
    if (isProbing) return;
    isProbing = true;
    await Promise.allSettled([api.get("/health")]);
    isProbing = false;
  }

  // NetInfo's own reachability check would contact Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== onlineManager.isOnline()) probeServer();
  });
  const appStateSubscription = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  const probeTimer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) probeServer();
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
