import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { InfoIcon, LanguagesIcon, ShieldCheckIcon } from "@/components/ui/icons";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { NotificationsRow } from "./NotificationsRow";
import { SignOutRow } from "./SignOutRow";

export function AccountGroup({ account, activeRole }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t("profile.account")}>
      {activeRole === "client" && <NotificationsRow />}
      <SettingsRow
        icon={LanguagesIcon}
        label={t("languageSettings.title")}
        value={t(`languageName.${account.language}`)}
        onPress={() => navigation.navigate("Language")}
      />
      <SettingsRow
        icon={ShieldCheckIcon}
        label={t("privacy.title")}
        onPress={() => navigation.navigate("Privacy")}
      />
      <SettingsRow
        icon={InfoIcon}
        label={t("about.title")}
        onPress={() => navigation.navigate("About")}
      />
      <SignOutRow />
    </SettingsGroup>
  );
}
