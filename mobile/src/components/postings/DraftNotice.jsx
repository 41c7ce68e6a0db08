import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { ClockIcon, TriangleAlertIcon } from "@/components/ui/icons";

/** Says what a draft is waiting for: a connection, or a correction of its `refusal`. */
export function DraftNotice({ refusal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!refusal) return <Banner tint="grey" icon={ClockIcon} message={t("drafts.waiting")} />;

  const { message, vacancyId } = refusal;
  const openPosting = {
    label: t("drafts.openPosting"),
    onPress: () => navigation.navigate("PostingDetail", { vacancyId }),
  };
  return (
    <Banner
      tint="red"
      icon={TriangleAlertIcon}
      title={t(vacancyId ? "drafts.changesRefused" : "drafts.refused")}
      message={message}
      action={vacancyId ? openPosting : undefined}
    />
  );
}
