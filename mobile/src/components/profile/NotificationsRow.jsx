import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { BellIcon } from "@/components/ui/icons";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { usePreferences } from "@/hooks/usePreferences";

function describeChannels({ notifyEmail, notifyPush }, t) {
  if (notifyEmail) return t(notifyPush ? "profile.channels.both" : "profile.channels.email");
  return t(notifyPush ? "profile.channels.push" : "profile.off");
}

export function NotificationsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: preferences } = usePreferences();
  return (
    <SettingsRow
      icon={BellIcon}
      label={t("profile.notifications")}
      value={preferences && describeChannels(preferences, t)}
      onPress={() => navigation.navigate("NotificationSettings")}
    />
  );
}
