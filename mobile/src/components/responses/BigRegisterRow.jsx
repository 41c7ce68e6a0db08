import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { ExternalLinkIcon, IdCardIcon } from "@/components/ui/icons";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { showErrorToast } from "@/services/toasts";

const BIG_REGISTER_URL = "https://zoeken.bigregister.nl/";

/** The link opens the register's empty search form, so the number goes to the clipboard. */
async function openBigRegister(bigNumber) {
  if (bigNumber) await setStringAsync(bigNumber);
  await Linking.openURL(BIG_REGISTER_URL);
}

export function BigRegisterRow({ bigNumber }) {
  const { t } = useTranslation();
  return (
    <SettingsRow
      role="link"
      icon={IdCardIcon}
      label={
        bigNumber ? t("profile.bigNumberValue", { bigNumber }) : t("receivedResponses.noBigNumber")
      }
      description={t(bigNumber ? "responseDetail.lookUpNumber" : "responseDetail.lookUpName")}
      trailingIcon={ExternalLinkIcon}
      onPress={() => openBigRegister(bigNumber).catch(showErrorToast)}
    />
  );
}
