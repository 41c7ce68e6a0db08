import { io } from "socket.io-client";
import { waitUntil } from "./wait-until.js";

/** Connects like the app does, without reconnecting, and records every event. */
export async function connectLiveSocket(url, token) {
  const socket = io(url, {
    auth: { token },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.on("connect", resolve).on("connect_error", reject));

  const listPayloads = (name) =>
    events.filter((event) => event.name === name).map((event) => event.payload);

  return {
    socket,
    events,
    listPayloads,
    /** Resolves with the payloads of the event `name` once there are `count` of them. */
    async waitForEvents(name, count = 1) {
      await waitUntil(() => listPayloads(name).length >= count);
      return listPayloads(name);
    },
    waitForDisconnect: () => waitUntil(() => socket.disconnected),
  };
}
