import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createFormats } from "@/utils/formats";
import { useNow } from "./useNow";

/** Returns the display formats, bound to the current language and time. */
export function useFormats() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const now = useNow();
  return useMemo(() => createFormats({ t, language, now }), [t, language, now]);
}
