import Constants from "expo-constants";
import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ContentScrollView } from "@/components/ui/ContentScrollView";
import { Header } from "@/components/ui/Header";
import { ExternalLinkIcon } from "@/components/ui/icons";
import { Logo } from "@/components/ui/Logo";
import { Screen } from "@/components/ui/Screen";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { Text } from "@/components/ui/Text";

const CREDIT_URLS = {
  geoNames: "https://www.geonames.org",
  bag: "https://www.kadaster.nl",
  figtree: "https://github.com/erikdkennedy/figtree",
  lucide: "https://lucide.dev",
};

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t("about.title")} leading="back" />
      <ContentScrollView>
        <Card isPadded={false} className="items-center gap-3 px-6 py-8">
          <Logo size={44} />
          <Text className="text-center">{t("about.story")}</Text>
          <Text variant="detail">
            {t("about.version", { version: Constants.expoConfig.version })}
          </Text>
        </Card>
        <SettingsGroup title={t("about.credits")}>
          {Object.entries(CREDIT_URLS).map(([name, url]) => (
            <SettingsRow
              key={name}
              label={t(`about.${name}.title`)}
              description={t(`about.${name}.licence`)}
              trailingIcon={ExternalLinkIcon}
              onPress={() => openBrowserAsync(url)}
            />
          ))}
        </SettingsGroup>
      </ContentScrollView>
    </Screen>
  );
}
