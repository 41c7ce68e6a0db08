import { LANGUAGES } from "@aflos/rules/enums";
import { getRequestLanguage } from "../http/language.js";

// The phone app opens a page with ?return=app, and every link between pages passes that on.
function isOpenedFromPhoneApp(request) {
  return request.query.return === "app";
}

export function getPageLanguage(request) {
  return LANGUAGES.find((code) => code === request.query.lang) ?? getRequestLanguage(request);
}

export function buildPageUrl(request, path, language = getPageLanguage(request)) {
  return `${path}?lang=${language}${isOpenedFromPhoneApp(request) ? "&return=app" : ""}`;
}

export function getSignInUrl(request) {
  return isOpenedFromPhoneApp(request) ? "aflos://sign-in" : "/app/sign-in";
}
