import cors from "cors";
import express from "express";
import { createServer } from "../server/src/create-server.js";
import { createLogger } from "../server/src/logger.js";
import { prepareDatabase } from "../server/src/prepare-database.js";
import { closeServices, createServices } from "../server/src/services.js";
import { readSettings } from "../server/src/settings.js";
import { DEV_DATABASE_NAME, ensureDatabase } from "./databases.js";
import { createPushInbox } from "./push-inbox.js";
import { seedMarketplaceOnce } from "./seed/seed-marketplace.js";

// Links in mail point to /app/, but in development Metro serves the app on its own port.
function createAppRedirect(appUrl) {
  return express
    .Router()
    .use("/app", (request, response) => response.redirect(appUrl + request.originalUrl));
}

/** Starts the real server on the seeded dev database, with the push stand-in handed in. */
export async function startDevServer({ addresses, smtpUrl }) {
  const settings = readSettings({
    DATABASE_URL: await ensureDatabase(DEV_DATABASE_NAME),
    HOST: addresses.server.host,
    PORT: String(addresses.server.port),
    PUBLIC_URL: addresses.server.url,
    SMTP_URL: smtpUrl,
    MAIL_FROM: "Aflos <no-reply@example.test>",
    SECRET: "dev-secret-of-at-least-32-characters",
  });
  const { pushSender, router: pushRouter } = createPushInbox();
  const services = { ...createServices(settings, createLogger({ level: "warn" })), pushSender };
  await prepareDatabase(services);
  await seedMarketplaceOnce(services);

  const appOrigins = [addresses.app.url, `http://localhost:${addresses.app.port}`];
  const server = createServer(services, {
    middleware: [cors({ origin: appOrigins }), pushRouter, createAppRedirect(addresses.app.url)],
  });
  await server.start();

  return {
    async stop() {
      await server.stop();
      await closeServices(services);
    },
  };
}
