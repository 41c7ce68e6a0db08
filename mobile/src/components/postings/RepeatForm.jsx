import { isActive } from "@aflos/rules/postings";
import { findRepeatErrorKey } from "@aflos/rules/repeat";
import { toDutchDate } from "@aflos/rules/time";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ContentScrollView } from "@/components/ui/ContentScrollView";
import { Footer } from "@/components/ui/Footer";
import { BellRingIcon } from "@/components/ui/icons";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";
import { useRepeatPosting } from "@/hooks/useRepeatPosting";
import { MultiDateCalendar } from "./MultiDateCalendar";
import { FooterHint } from "./PostingHints";
import { PostingSummary } from "./PostingSummary";

function SelectedDates({ dates, onToggle }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormats();
  if (dates.length === 0) {
    return (
      <Text variant="secondary" className="text-center">
        {t("repeat.instructions")}
      </Text>
    );
  }
  return (
    <View className="gap-1">
      <SectionHeading title={t("repeat.selected")} count={dates.length} />
      <View className="flex-row flex-wrap gap-x-2">
        {dates.map((date) => (
          <Chip
            key={date}
            label={formatCalendarDate(date)}
            isRemovable
            onPress={() => onToggle([date])}
          />
        ))}
      </View>
    </View>
  );
}

export function RepeatForm({ vacancy }) {
  const { t } = useTranslation();
  const { now, formatTime } = useFormats();
  const { dates, toggleDates, publish, isPublishing } = useRepeatPosting(vacancy);
  const originalDate = toDutchDate(vacancy.startAt);

  function isSelectable(date) {
    const isAlreadyPosted = date === originalDate && isActive(vacancy, now);
    return !isAlreadyPosted && findRepeatErrorKey(vacancy, date, now) === null;
  }

  return (
    <>
      <ContentScrollView>
        <View className="rounded-2xl bg-subtle p-3">
          <PostingSummary
            posting={vacancy}
            title={t("repeat.shift", {
              start: formatTime(vacancy.startAt),
              end: formatTime(vacancy.endAt),
              count: vacancy.positions,
            })}
          />
        </View>
        <MultiDateCalendar
          selectedDates={dates}
          markedDate={originalDate}
          isSelectable={isSelectable}
          onToggle={toggleDates}
        />
        <SelectedDates dates={dates} onToggle={toggleDates} />
      </ContentScrollView>
      <Footer>
        <FooterHint icon={BellRingIcon} text={t("repeat.oneAlert")} />
        <Button
          label={t("repeat.publish", { count: dates.length })}
          disabled={dates.length === 0}
          isLoading={isPublishing}
          onPress={publish}
        />
      </Footer>
    </>
  );
}
