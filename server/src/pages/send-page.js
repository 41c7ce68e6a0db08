import { fileURLToPath } from "node:url";
import { COLORS } from "@aflos/rules/colors";
import { LANGUAGES } from "@aflos/rules/enums";
import { MARK } from "@aflos/rules/mark";
import { Eta } from "eta";
import { getTranslate } from "../texts.js";
import { buildPageUrl, getPageLanguage, getSignInUrl } from "./page-links.js";

const eta = new Eta({ views: fileURLToPath(new URL("templates", import.meta.url)), cache: true });

/** Renders `template` with `data`. A page with a fixed `language` has no language switch. */
export function sendPage(request, response, template, { status = 200, language, ...data } = {}) {
  const pageLanguage = language ?? getPageLanguage(request);
  const html = eta.render(template, {
    ...data,
    t: getTranslate(pageLanguage),
    language: pageLanguage,
    otherLanguages: language ? [] : LANGUAGES.filter((code) => code !== pageLanguage),
    buildUrl: (path, linkLanguage = pageLanguage) => buildPageUrl(request, path, linkLanguage),
    signInUrl: getSignInUrl(request),
    mark: MARK,
    themeColor: COLORS.light.header,
  });
  response.status(status).set("Cache-Control", "no-store").type("html").send(html);
}

/**
 * Renders a short message: `{ status?, language?, icon, title, paragraphs, form?, link? }`.
 * `icon` is a symbol of static/icons.svg. `form` is `{ label }` and posts to the page's own URL,
 * without cookies or a CSRF token. `link` is `{ label, url }`.
 */
export function sendMessagePage(request, response, message) {
  sendPage(request, response, "message", message);
}
