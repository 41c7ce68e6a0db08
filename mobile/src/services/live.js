import { SECOND_MS } from "@aflos/rules/limits";
import { LIVE_AUTH_ERROR } from "@aflos/rules/live-events";
import { io } from "socket.io-client";
import { SERVER_URL } from "./serverUrl";

const REFUSAL_RETRY_DELAY_MS = 5 * SECOND_MS;

/**
 * Keeps a live connection open, and returns a function that closes it.
 * `eventHandlers` is keyed by LIVE_EVENTS. `onConnect` also runs after each reconnect.
 */
export function openLiveConnection({ token, eventHandlers, onConnect, onTokenRefused }) {
  const socket = io(SERVER_URL, { auth: { token }, transports: ["websocket"], forceNew: true });
  let retryTimer;

  // socket.io reconnects after a network failure, but not after the server ends or refuses a socket.
  function retryIfInactive() {
    if (!socket.active) retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
  }

  for (const [event, handler] of Object.entries(eventHandlers)) socket.on(event, handler);
  socket.on("connect", onConnect);
  socket.on("connect_error", (error) => {
    if (error.message === LIVE_AUTH_ERROR) onTokenRefused();
    retryIfInactive();
  });
  socket.on("disconnect", (reason) => {
    if (reason === "io server disconnect") onTokenRefused();
    retryIfInactive();
  });

  return () => {
    clearTimeout(retryTimer);
    socket.removeAllListeners();
    socket.disconnect();
  };
}
