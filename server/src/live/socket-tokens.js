import { SECOND_MS } from "@aflos/rules/limits";
import { LIVE_AUTH_ERROR } from "@aflos/rules/live-events";
import { hashToken } from "../accounts/access-tokens.js";
import { findCaller } from "../accounts/authenticate.js";
import { listValidTokens } from "./queries.js";

// Bounds how long a socket outlives a revocation that this process was not told about.
const RECHECK_INTERVAL_MS = 30 * SECOND_MS;

function getNextCheckTime(clock, tokenExpiresAt) {
  return Math.min(clock.now().getTime() + RECHECK_INTERVAL_MS, tokenExpiresAt.getTime());
}

/** Returns socket.io middleware that admits a handshake whose `auth.token` is a bearer token. */
export function createSocketAuthenticator(context) {
  return async (socket, next) => {
    const { token } = socket.handshake.auth;
    if (typeof token !== "string") return next(new Error(LIVE_AUTH_ERROR));
    const tokenHash = hashToken(token);
    try {
      const caller = await findCaller(context, tokenHash);
      if (!caller) return next(new Error(LIVE_AUTH_ERROR));
      const nextCheckTime = getNextCheckTime(context.clock, caller.tokenExpiresAt);
      socket.data = { userId: caller.id, tokenHash, nextCheckTime };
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
  const tokens = await listValidTokens(db, tokenHashes, clock.now());
  const expiryByHash = new Map(tokens.map((token) => [token.hexHash, token.expiresAt]));
  for (const socket of sockets) {
    const expiresAt = expiryByHash.get(socket.data.tokenHash.toString("hex"));
    if (expiresAt) socket.data.nextCheckTime = getNextCheckTime(clock, expiresAt);
    else socket.disconnect(true);
  }
}

/** Like disconnectEndedSockets, for only those of `sockets` whose check is due. */
export function checkDueSockets(context, sockets) {
  const now = context.clock.now().getTime();
  const dueSockets = sockets.filter((socket) => socket.data.nextCheckTime <= now);
  return disconnectEndedSockets(context, dueSockets);
}
