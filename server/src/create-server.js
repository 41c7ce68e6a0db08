import http from "node:http";
import { SECOND_MS } from "@aflos/rules/limits";
import { createApp } from "./create-app.js";
import { closeHttpServer, listenOnPort } from "./http/listener.js";
import { createBackgroundJobs } from "./jobs/background-jobs.js";
import { createLive } from "./live/create-live.js";

// Longer than the usual proxy's 60 s, so that a proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;

/** `services` holds the external dependencies (see createServices); the caller closes them. */
export function createServer(services, appOptions) {
  const context = { ...services, live: createLive(services) };
  const httpServer = http.createServer(createApp(context, appOptions));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  const jobs = createBackgroundJobs(context);

  return {
    context,
    jobs,

    /** Resolves with the bound port. */
    async start() {
      await context.live.start(httpServer);
      await jobs.startRunner();
      const port = await listenOnPort(httpServer, services.settings);
      jobs.startSenders();
      return port;
    },

    async stop() {
      await jobs.stop();
      context.live.closeSockets();
      await closeHttpServer(httpServer);
      await context.live.stop();
    },
  };
}
