import express from "express";
import { createPageErrorHandler } from "../pages/error-page.js";
import { getPageLanguage } from "../pages/page-links.js";
import { sendMessagePage } from "../pages/send-page.js";
import { getTranslate } from "../texts.js";
import { disableEmail, findSubscriber } from "./queries.js";
import { readUnsubscribeToken } from "./unsubscribe-token.js";

const PAGES = {
  question: (t) => ({
    icon: "bell",
    title: t("unsubscribe.title"),
    paragraphs: [t("unsubscribe.explanation"), t("unsubscribe.exception")],
    form: { label: t("unsubscribe.submit") },
  }),
  done: (t) => ({
    icon: "check",
    title: t("unsubscribe.doneTitle"),
    paragraphs: [t("unsubscribe.doneExplanation"), t("unsubscribe.exception")],
  }),
  invalid: (t) => ({
    status: 404,
    icon: "alert",
    title: t("unsubscribe.invalidTitle"),
    paragraphs: [t("unsubscribe.invalidExplanation")],
  }),
};

function sendUnsubscribePage(request, response, name, language = getPageLanguage(request)) {
  const t = getTranslate(language);
  const link = { label: t("unsubscribe.settingsLink"), url: "/app/settings/notifications" };
  sendMessagePage(request, response, { ...PAGES[name](t), language, link });
}

/** One-click unsubscribe (RFC 8058). A GET changes nothing, because mail scanners follow links. */
export function createUnsubscribeRouter(context) {
  const { db, settings } = context;
  const router = express.Router();
  router
    .route("/unsubscribe/:token")
    .all(async (request, response, next) => {
      const userId = readUnsubscribeToken(settings, request.params.token);
      response.locals.subscriber = userId && (await findSubscriber(db, userId));
      if (response.locals.subscriber) next();
      else sendUnsubscribePage(request, response, "invalid");
    })
    .get((request, response) => {
      const { notifyEmail, language } = response.locals.subscriber;
      sendUnsubscribePage(request, response, notifyEmail ? "question" : "done", language);
    })
    .post(async (request, response) => {
      const { id, language } = response.locals.subscriber;
      await disableEmail(db, id);
      sendUnsubscribePage(request, response, "done", language);
    });
  return router.use("/unsubscribe", createPageErrorHandler(context));
}
