import { DEFAULT_LANGUAGE, LANGUAGES } from "@aflos/rules/enums";

/** Accept-Language decides; without a supported one, the language of the caller's account does. */
export function getRequestLanguage(request) {
  const accountLanguage = request.caller?.language ?? DEFAULT_LANGUAGE;
  return request.acceptsLanguages(accountLanguage, ...LANGUAGES) || accountLanguage;
}
