import { LANGUAGES } from "@aflos/rules/enums";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/Chip";
import { LanguagesIcon } from "@/components/ui/icons";
import { setLanguage } from "@/contexts/sessionStore";

/** Offers the other language, by its own name. */
export function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  const otherLanguage = LANGUAGES.find((language) => language !== i18n.language);
  return (
    <Chip
      variant="header"
      icon={LanguagesIcon}
      label={t(`languageName.${otherLanguage}`)}
      onPress={() => setLanguage(otherLanguage)}
    />
  );
}
