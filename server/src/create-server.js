import http from "node:http";
import { SECOND_MS } from "@aflos/rules/limits";
import { createApp } from "./create-app.js";
import { closeHttpServer, listenOnPort } from "./http/listener.js";
import { createBackgroundJobs } from "./jobs/background-jobs.js";

// Longer than the usual proxy's 60 s, so that a proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;

/** `services` holds the external dependencies (see createServices); the caller closes them. */
export function createServer(services, appOptions) {
  const context = { ...services };
  const httpServer = http.createServer(createApp(context, appOptions));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  const jobs = createBackgroundJobs(context);

  return {
    context,
    jobs,

    /** Resolves with the bound port. */
    async start() {
      await jobs.start();
      return listenOnPort(httpServer, services.settings);
    },

    async stop() {
      await jobs.stop();
      await closeHttpServer(httpServer);
    },
  };
}
