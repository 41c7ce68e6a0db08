import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { BanknoteIcon, MapPinIcon } from "@/components/ui/icons";
import { InfoRow } from "@/components/ui/InfoRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";

/** The fields of a posting that its header has no room for. */
export function PostingFacts({ vacancy }) {
  const { t } = useTranslation();
  const { formatShiftHours, formatTotalPay, formatRate, formatTimeAgo } = useFormats();
  return (
    <View className="gap-3 pt-5">
      <SectionHeading title={t("vacancyDetail.about")} />
      <Card isPadded={false} className="px-4 py-1">
        <InfoRow icon={MapPinIcon} title={vacancy.locationText} />
        <Divider />
        <InfoRow
          icon={BanknoteIcon}
          title={t("postings.payPerLocum", { amount: formatTotalPay(vacancy) })}
          description={`${formatShiftHours(vacancy)} × ${formatRate(vacancy.ratePerHour)}`}
        />
        {vacancy.explanation ? (
          <>
            <Divider />
            <Text selectable className="py-3">
              {vacancy.explanation}
            </Text>
          </>
        ) : null}
      </Card>
      <Text variant="detail" className="text-center">
        {t("vacancyDetail.posted", { time: formatTimeAgo(vacancy.createdAt) })}
      </Text>
    </View>
  );
}
