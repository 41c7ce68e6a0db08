import { createInstance } from "i18next";
import { DEFAULT_LANGUAGE, LANGUAGES } from "./enums.js";

// Several areas contribute keys to the same section, such as "errors" and "validation".
function mergeSections(areaTexts) {
  const sections = {};
  for (const [name, texts] of areaTexts.flatMap(Object.entries)) {
    sections[name] = { ...sections[name], ...texts };
  }
  return sections;
}

/**
 * Returns an initialised i18next instance.
 * `catalogs` lists `{ en, nl }` objects; `onMissingKey` receives each key that has no text.
 */
export function createTranslator({ catalogs, language = DEFAULT_LANGUAGE, onMissingKey }) {
  const resources = LANGUAGES.map((code) => [
    code,
    { translation: mergeSections(catalogs.map((catalog) => catalog[code])) },
  ]);
  const translator = createInstance();
  translator.init({
    lng: language,
    fallbackLng: false,
    resources: Object.fromEntries(resources),
    initAsync: false,
    // React and the HTML templates escape on output.
    interpolation: { escapeValue: false },
    saveMissing: true,
    saveMissingTo: "current",
    missingKeyHandler: (_languages, _namespace, key) => onMissingKey(key),
  });
  return translator;
}
