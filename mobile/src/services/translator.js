import { DEFAULT_LANGUAGE, LANGUAGES } from "@aflos/rules/enums";
import { APP_CATALOGS } from "@aflos/rules/texts/app-catalogs";
import { createTranslator } from "@aflos/rules/translator";
import { getLocales } from "expo-localization";
import { logger } from "@/utils/logger";

function getDeviceLanguage() {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
}

export const translator = createTranslator({
  catalogs: APP_CATALOGS,
  language: getDeviceLanguage(),
  onMissingKey: (key) => logger.error(`Missing translation for key=${key}`),
});
