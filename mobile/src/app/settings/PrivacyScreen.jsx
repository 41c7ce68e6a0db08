import { useTranslation } from "react-i18next";
import { ContentScrollView } from "@/components/ui/ContentScrollView";
import { Header } from "@/components/ui/Header";
import {
  BanIcon,
  DownloadIcon,
  ExternalLinkIcon,
  KeyRoundIcon,
  MailIcon,
  ShieldCheckIcon,
  TrashIcon,
} from "@/components/ui/icons";
import { InfoRow } from "@/components/ui/InfoRow";
import { Screen } from "@/components/ui/Screen";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { useAccount } from "@/hooks/useAccount";
import { useDownloadData } from "@/hooks/useAccountData";
import { openAccountPage } from "@/services/accountPages";

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  const { email } = useAccount();
  const download = useDownloadData();
  return (
    <Screen>
      <Header title={t("privacy.title")} leading="back" />
      <ContentScrollView>
        <SettingsGroup title={t("privacy.signIn")}>
          <InfoRow icon={MailIcon} title={email} description={t("privacy.email")} />
          <SettingsRow
            icon={KeyRoundIcon}
            label={t("password.change")}
            onPress={() => navigation.navigate("ChangePassword")}
          />
        </SettingsGroup>
        <SettingsGroup title={t("privacy.section")}>
          <SettingsRow
            icon={BanIcon}
            label={t("privacy.blocked")}
            onPress={() => navigation.navigate("BlockedUsers")}
          />
          <SettingsRow
            icon={DownloadIcon}
            label={t("privacy.download")}
            description={t("privacy.downloadHint")}
            trailingIcon={null}
            isLoading={download.isPending}
            onPress={() => download.mutate()}
          />
          <SettingsRow
            icon={ShieldCheckIcon}
            label={t("privacy.statement")}
            trailingIcon={ExternalLinkIcon}
            onPress={() => openAccountPage("/privacy")}
          />
        </SettingsGroup>
        <SettingsGroup>
          <SettingsRow
            isDestructive
            icon={TrashIcon}
            label={t("deleteAccount.title")}
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </SettingsGroup>
      </ContentScrollView>
    </Screen>
  );
}
