import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { BellOffIcon, MailIcon, SmartphoneIcon } from "@/components/ui/icons";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useAccount } from "@/hooks/useAccount";
import { useEmailSetting, usePushSetting } from "@/hooks/useNotificationSettings";

export function ChannelSettings({ preferences }) {
  const { t } = useTranslation();
  const account = useAccount();
  const email = useEmailSetting(preferences);
  const push = usePushSetting(preferences);
  const isDenied = push.disabledReason === "denied";

  return (
    <>
      <SettingsGroup title={t("notifications.channelsTitle")}>
        <SwitchRow
          icon={MailIcon}
          label={t("notifications.email")}
          description={account.email}
          value={email.isOn}
          onChange={email.setIsOn}
        />
        <SwitchRow
          icon={SmartphoneIcon}
          label={t("notifications.push")}
          description={t(`notifications.pushDescription.${push.disabledReason ?? "available"}`)}
          value={push.isOn}
          onChange={push.setIsOn}
          disabled={push.isLocked}
        />
      </SettingsGroup>
      {isDenied && (
        <Banner
          role="alert"
          tint="amber"
          icon={BellOffIcon}
          message={t("notifications.deniedHint")}
          action={{ label: t("notifications.openSettings"), onPress: push.openSystemSettings }}
        />
      )}
      {!email.isOn && !push.isOn && (
        <Banner role="status" message={t("notifications.allOffHint")} />
      )}
    </>
  );
}
