import { createApp } from "./create-app.js";
import { closeHttpServer, createHttpServer, listenOnPort } from "./http/listener.js";
import { createBackgroundJobs } from "./jobs/background-jobs.js";
import { createLive } from "./live/create-live.js";
import { createFeedLoader } from "./search/feed-loader.js";

/** `services` holds the external dependencies (see createServices); the caller closes them. */
export function createServer(services, appOptions) {
  const context = {
    ...services,
    live: createLive(services),
    feedLoader: createFeedLoader(services),
  };
  const httpServer = createHttpServer(createApp(context, appOptions));
  const jobs = createBackgroundJobs(context);

  return {
    context,
    jobs,

    /** Resolves with the bound port. */
    async start() {
      await context.live.start(httpServer);
      const port = await listenOnPort(httpServer, services.settings);
      jobs.start();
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
