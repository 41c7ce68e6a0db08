import http from "node:http";
import { SECOND_MS } from "@aflos/rules/limits";
import { LIVE_EVENTS } from "@aflos/rules/live-events";
import { Server } from "socket.io";
import { listInvolvedUsers, listMatchingLocums } from "./queries.js";
import { createRelay } from "./relay.js";
import { createSocketRegistry } from "./socket-registry.js";
import {
  checkDueSockets,
  createSocketAuthenticator,
  disconnectEndedSockets,
} from "./socket-tokens.js";

const TOKEN_CHECK_INTERVAL_MS = SECOND_MS;
const SOCKET_OPTIONS = {
  // Without HTTP polling, a load balancer needs no sticky sessions.
  transports: ["websocket"],
  serveClient: false,
  maxHttpBufferSize: 1000,
};

function createCommandHandlers(services, registry) {
  function emit({ userIds, event, payload }) {
    for (const socket of userIds.flatMap(registry.listUserSockets)) socket.emit(event, payload);
  }

  return {
    emit,
    async announceOpened(vacancyIds) {
      const userIds = registry.listUserIds();
      if (userIds.length === 0) return;
      const { db, clock } = services;
      const matches = await listMatchingLocums(db, { vacancyIds, userIds }, clock.now());
      for (const { userId, ...payload } of matches) {
        emit({ userIds: [userId], event: LIVE_EVENTS.vacanciesOpened, payload });
      }
    },
    checkTokens: (userId) => disconnectEndedSockets(services, registry.listUserSockets(userId)),
    async resync() {
      await disconnectEndedSockets(services, registry.listAllSockets());
      emit({ userIds: registry.listUserIds(), event: LIVE_EVENTS.resyncRequired });
    },
  };
}

/**
 * Builds `context.live`. Its announcements reach the sockets of every server process. Make them
 * after the commit; they return at once and never throw.
 */
export function createLive(services) {
  const { db, logger } = services;
  const io = new Server(SOCKET_OPTIONS);
  io.use(createSocketAuthenticator(services));
  const registry = createSocketRegistry(io);
  const relay = createRelay(services, { io, handlers: createCommandHandlers(services, registry) });
  const runningTasks = new Set();
  let tokenCheckTimer;

  function runInBackground(task) {
    const runningTask = task()
      .catch((error) => {
        logger.warn({ err: error }, "live task failed");
        relay.scheduleResync();
      })
      .finally(() => runningTasks.delete(runningTask));
    runningTasks.add(runningTask);
  }

  function emitToUsers(userIds, event, payload) {
    relay.runEverywhere("emit", { userIds, event, payload });
  }

  return {
    emitToUsers,

    /** Call after any change to these vacancies or to one of their responses. */
    announceVacanciesChanged(vacancyIds) {
      runInBackground(async () => {
        for (const { userId, ...payload } of await listInvolvedUsers(db, vacancyIds)) {
          emitToUsers([userId], LIVE_EVENTS.vacanciesChanged, payload);
        }
      });
    },

    /** Tells the connected locums whose wishes match that these vacancies became open. */
    announceVacanciesOpened: (vacancyIds) => relay.runEverywhere("announceOpened", vacancyIds),

    /** Call after deleting tokens of `userId`. Sockets whose token still exists stay connected. */
    disconnectRevokedTokens: (userId) => relay.runEverywhere("checkTokens", userId),

    /** The default `httpServer` never listens: a command only announces. */
    async start(httpServer = http.createServer()) {
      await relay.start();
      io.attach(httpServer);
      const checkTokens = () => checkDueSockets(services, registry.listAllSockets());
      tokenCheckTimer = setInterval(runInBackground, TOKEN_CHECK_INTERVAL_MS, checkTokens);
    },

    /** Closes the transports, so that the apps reconnect to another process. */
    closeSockets: () => io.engine?.close(),

    async stop() {
      clearInterval(tokenCheckTimer);
      await Promise.all(runningTasks);
      await relay.stop();
    },
  };
}
