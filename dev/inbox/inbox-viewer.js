import http from "node:http";
import { Eta } from "eta";
import express from "express";

const templates = new Eta({ views: import.meta.dirname });

/** Returns an HTTP server that lists `mails` and shows each one. */
export function createInboxViewer(mails) {
  const app = express();
  app.get("/", (_request, response) => response.send(templates.render("inbox", { mails })));
  app.get("/mails/:index", (request, response) => {
    const mail = mails[Number(request.params.index)];
    if (mail) response.send(mail.html);
    else response.redirect("/");
  });
  return http.createServer(app);
}
