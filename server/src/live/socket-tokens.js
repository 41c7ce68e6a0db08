import { LIVE_AUTH_ERROR } from "@aflos/rules/live-events";
import { hashToken } from "../accounts/access-tokens.js";
import { findCaller } from "../accounts/authenticate.js";
import { listValidTokenHashes } from "./queries.js";

/** Returns socket.io middleware that admits a handshake whose `auth.token` is a bearer token. */
export function createSocketAuthenticator(context) {
  return async (socket, next) => {
    const { token } = socket.handshake.auth;
    if (typeof token !== "string") return next(new Error(LIVE_AUTH_ERROR));
    const tokenHash = hashToken(token);
    try {
      const caller = await findCaller(context, tokenHash);
      if (!caller) return next(new Error(LIVE_AUTH_ERROR));
      socket.data = { userId: caller.id, tokenHash };
      next();
    } catch (error) {
      context.logger.warn({ err: error }, "socket authentication failed");
      next(new Error("service_unavailable"));
    }
  };
}

/** Disconnects those of `sockets` whose token has expired or been revoked. */
export async function disconnectEndedSockets({ db, clock }, sockets) {
  if (sockets.length === 0) return;
  const tokenHashes = sockets.map((socket) => socket.data.tokenHash);
  const validHashes = await listValidTokenHashes(db, tokenHashes, clock.now());
  const validHexHashes = new Set(validHashes.map((hash) => hash.toString("hex")));
  for (const socket of sockets) {
    if (!validHexHashes.has(socket.data.tokenHash.toString("hex"))) socket.disconnect(true);
  }
}
