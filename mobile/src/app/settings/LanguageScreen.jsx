import { LANGUAGES } from "@aflos/rules/enums";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceCard } from "@/components/profile/ChoiceCard";
import { ContentScrollView } from "@/components/ui/ContentScrollView";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useAccount } from "@/hooks/useAccount";
import { useUpdateAccount } from "@/hooks/useUpdateAccount";
import { showErrorToast } from "@/services/toasts";

export function LanguageScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const update = useUpdateAccount();
  const selectedLanguage = update.isPending ? update.variables.language : account.language;
  return (
    <Screen background="card">
      <Header title={t("languageSettings.title")} leading="back" />
      <ContentScrollView>
        <View role="radiogroup" aria-label={t("languageSettings.title")} className="gap-2">
          {LANGUAGES.map((language) => (
            <ChoiceCard
              key={language}
              role="radio"
              label={t(`languageName.${language}`)}
              isChecked={language === selectedLanguage}
              onPress={() => update.mutate({ language }, { onError: showErrorToast })}
            />
          ))}
        </View>
        <Text variant="secondary">{t("languageSettings.hint")}</Text>
      </ContentScrollView>
    </Screen>
  );
}
