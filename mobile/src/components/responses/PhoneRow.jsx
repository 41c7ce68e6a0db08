import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { PhoneIcon } from "@/components/ui/icons";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { showToast } from "@/services/toasts";

export function PhoneRow({ phone }) {
  const { t } = useTranslation();

  function startCall() {
    Linking.openURL(`tel:${phone}`).catch(() =>
      showToast(t("booking.cannotCall"), { type: "error" }),
    );
  }

  return (
    <SettingsRow
      role="link"
      icon={PhoneIcon}
      label={phone}
      description={t("booking.phoneHint")}
      onPress={startCall}
    />
  );
}
