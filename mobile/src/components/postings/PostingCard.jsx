import { isOpen } from "@aflos/rules/vacancy-status";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { UndoIcon } from "@/components/ui/icons";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useNow } from "@/hooks/useNow";
import { joinClasses } from "@/utils/joinClasses";
import { PostingStatusPill } from "./PostingStatusPill";
import { PostingSummary } from "./PostingSummary";

const MAX_SEGMENT_WIDTH = 28;
const MAX_METER_WIDTH = 72;

function PositionsMeter({ positions, positionsFilled }) {
  const { t } = useTranslation();
  const width = Math.min(MAX_SEGMENT_WIDTH, MAX_METER_WIDTH / positions);
  return (
    <View className="min-h-6 flex-row items-center gap-2.5">
      <View aria-hidden className="flex-row gap-[3px]">
        {Array.from({ length: positions }, (_, index) => (
          <View
            key={index}
            className={joinClasses(
              "h-1.5 rounded-full",
              index < positionsFilled ? "bg-primary" : "bg-track",
            )}
            style={{ width }}
          />
        ))}
      </View>
      <Text variant="detail">{t("postings.positionsFilled", { positionsFilled, positions })}</Text>
    </View>
  );
}

/** By priority: new responses, a status other than open, waiting responses, a withdrawal. */
function PriorityPill({ posting }) {
  const { t } = useTranslation();
  const now = useNow();
  if (posting.newResponseCount > 0) {
    return (
      <Pill tint="amber" label={t("postings.newResponses", { count: posting.newResponseCount })} />
    );
  }
  if (!isOpen(posting, now)) return <PostingStatusPill vacancy={posting} />;
  if (posting.waitingResponseCount === 0) {
    return (
      posting.hasWithdrawnBooking && (
        <Pill tint="red" icon={UndoIcon} label={t("postings.locumWithdrew")} />
      )
    );
  }
  return (
    <Pill
      tint="blue"
      label={t("postings.waitingResponses", { count: posting.waitingResponseCount })}
    />
  );
}

export const PostingCard = memo(function PostingCard({ posting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, alertedCount, bookedNames, positions, positionsFilled } = posting;
  return (
    <Card
      testID="posting-card"
      className="gap-2.5"
      onPress={() => navigation.navigate("PostingDetail", { vacancyId: id })}
    >
      <PostingSummary posting={posting}>
        <Text variant="detail">
          {alertedCount === null
            ? t("postings.alerting")
            : t("postings.alerted", { count: alertedCount })}
        </Text>
        {bookedNames.length > 0 && (
          <Text variant="detail" weight="semibold" color="onGreen" numberOfLines={2}>
            {t("postings.booked", { names: bookedNames.join(", ") })}
          </Text>
        )}
      </PostingSummary>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <PositionsMeter positions={positions} positionsFilled={positionsFilled} />
        <PriorityPill posting={posting} />
      </View>
    </Card>
  );
});
