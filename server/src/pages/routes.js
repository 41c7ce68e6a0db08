import express from "express";
import { sendPage } from "./send-page.js";
import { createStaticRouter } from "./static-routes.js";

export function createPageRouter() {
  const router = express.Router();
  router.use("/static", createStaticRouter());
  router.get("/", (request, response) => sendPage(request, response, "landing"));
  return router;
}
