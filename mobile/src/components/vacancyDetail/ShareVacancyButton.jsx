import { getTownName } from "@aflos/rules/text";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Platform, Share } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { ShareIcon } from "@/components/ui/icons";
import { useFormats } from "@/hooks/useFormats";
import { WEB_APP_URL } from "@/services/serverUrl";
import { showErrorToast, showToast } from "@/services/toasts";

/** Opens the share sheet on a phone, and copies the link in a browser. */
export function ShareVacancyButton({ vacancy }) {
  const { t } = useTranslation();
  const { formatShiftPeriod, formatRate } = useFormats();
  const url = `${WEB_APP_URL}/vacancies/${vacancy.id}`;

  async function copyLink() {
    if (await setStringAsync(url)) showToast(t("vacancyDetail.linkCopied"));
  }

  function openShareSheet() {
    const summary = [
      t(`shiftTitle.${vacancy.type}`),
      getTownName(vacancy.locationText),
      formatShiftPeriod(vacancy),
      formatRate(vacancy.ratePerHour),
    ].join(" · ");
    // Android ignores the `url` option, so the link is part of the message.
    Share.share({ message: `${summary}\n${url}` }).catch(showErrorToast);
  }

  return (
    <IconButton
      variant="header"
      icon={ShareIcon}
      label={t("vacancyDetail.share")}
      className="-mr-2.5"
      onPress={Platform.OS === "web" ? copyLink : openShareSheet}
    />
  );
}
