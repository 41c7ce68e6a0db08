import express from "express";
import { API_ROUTES } from "./api-routes.js";
import { createErrorHandler, rejectUnknownRoute } from "./http/error-handler.js";
import { mountRoutes } from "./http/mount-routes.js";
import { createRequestLogger } from "./http/request-logger.js";
import { createCommonSecurityHeaders, createPageSecurityHeaders } from "./http/security-headers.js";
import { createWebAppRouter } from "./http/web-app.js";
import { createUnsubscribeRouter } from "./notifications/unsubscribe-routes.js";
import { createPageRouter } from "./pages/routes.js";

/** `middleware` runs before every route; `webBuildDirectory` is served under /app/. */
export function createApp(context, { middleware = [], webBuildDirectory } = {}) {
  const app = express();
  app.disable("x-powered-by");
  app.set("trust proxy", context.settings.trustedProxyCount);
  // API answers are never cached, so hashing them for an ETag is wasted work.
  app.set("etag", false);

  app.use(
    createRequestLogger(context),
    createCommonSecurityHeaders(context.settings),
    ...middleware,
  );
  mountRoutes(app, context, API_ROUTES);
  app.use(createPageSecurityHeaders(context.settings));
  app.use("/app", createWebAppRouter(webBuildDirectory));
  app.use(createUnsubscribeRouter(context), createPageRouter(context));
  app.use(rejectUnknownRoute, createErrorHandler(context));
  return app;
}
