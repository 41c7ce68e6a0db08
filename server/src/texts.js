import { LANGUAGES } from "@aflos/rules/enums";
import { APP_CATALOGS } from "@aflos/rules/texts/app-catalogs";
import { SERVER_CATALOGS } from "@aflos/rules/texts/server-catalogs";
import { createTranslator } from "@aflos/rules/translator";

const translator = createTranslator({
  catalogs: [...APP_CATALOGS, ...SERVER_CATALOGS],
  onMissingKey(key) {
    throw new Error(`No text is defined for key "${key}"`);
  },
});

const translateByLanguage = new Map(LANGUAGES.map((code) => [code, translator.getFixedT(code)]));

/** Returns i18next's `t` function for `language`. */
export function getTranslate(language) {
  return translateByLanguage.get(language);
}
