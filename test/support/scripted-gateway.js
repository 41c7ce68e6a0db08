import http from "node:http";
import express from "express";
import { listenOnPort } from "../../server/src/http/listener.js";

const PLATFORM_NAMES = { 1: "ios", 2: "android" };
const MAX_NOTIFICATIONS = 100;

function buildAnswer(notifications, errorByToken) {
  const logs = notifications.flatMap(({ notif_id, platform, tokens }) =>
    tokens
      .filter((token) => errorByToken[token])
      .map((token) => ({
        type: "failed-push",
        notif_id,
        platform: PLATFORM_NAMES[platform],
        token: "*".repeat(token.length),
        error: errorByToken[token],
      })),
  );
  return { success: "ok", counts: notifications.flatMap(({ tokens }) => tokens).length, logs };
}

/**
 * A loopback server that answers as Gorush does with `core.sync: true`. `setBehavior` takes
 * `{ status, stalls, disabledPlatform, errorByToken }`, all optional.
 */
export async function startScriptedGateway() {
  const requests = [];
  let behavior = {};

  const app = express().post("/api/push", express.json({ limit: "1mb" }), (request, response) => {
    const { status, stalls, disabledPlatform, errorByToken = {} } = behavior;
    const { notifications } = request.body;
    if (status) return response.sendStatus(status);
    if (notifications.length === 0 || notifications.length > MAX_NOTIFICATIONS) {
      return response.sendStatus(400);
    }
    const accepted = notifications.filter(
      ({ platform }) => PLATFORM_NAMES[platform] !== disabledPlatform,
    );
    requests.push({ headers: request.headers, notifications: accepted });
    if (!stalls) response.json(buildAnswer(accepted, errorByToken));
  });
  const httpServer = http.createServer(app);
  const port = await listenOnPort(httpServer, { host: "127.0.0.1", port: 0 });

  return {
    url: `http://127.0.0.1:${port}`,
    requests,
    listNotificationsTo: (token) =>
      requests
        .flatMap(({ notifications }) => notifications)
        .filter(({ tokens }) => tokens.includes(token)),
    setBehavior: (newBehavior) => (behavior = newBehavior),
    stop: () => new Promise((resolve) => httpServer.close(resolve).closeAllConnections()),
  };
}
