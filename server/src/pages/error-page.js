import { toApiError } from "../http/error-handler.js";
import { getTranslate } from "../texts.js";
import { buildPageUrl, getPageLanguage } from "./page-links.js";
import { sendMessagePage } from "./send-page.js";

function sendErrorPage(request, response, { status, code, params }) {
  const t = getTranslate(getPageLanguage(request));
  sendMessagePage(request, response, {
    status,
    icon: "alert",
    title: t(status === 404 ? "errorPage.notFound" : "errorPage.failed"),
    paragraphs: [status === 404 ? t("errorPage.checkLink") : t(`errors.${code}`, params)],
    link: { label: t("errorPage.home"), url: buildPageUrl(request, "/") },
  });
}

/** Answers a browser's navigation to an unknown path; an API client gets the JSON error. */
export function handleUnknownPage(request, response, next) {
  if (request.accepts("json", "html") !== "html") return next();
  sendErrorPage(request, response, { status: 404 });
}

export function createPageErrorHandler({ logger }) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const refusal = toApiError(error);
    if (refusal.status >= 500) logger.error({ err: error }, "page request failed");
    sendErrorPage(request, response, refusal);
  };
}
