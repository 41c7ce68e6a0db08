import { getDutchDayStart } from "@aflos/rules/time";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";
import { joinClasses } from "@/utils/joinClasses";

function describeCounts({ workedCount, upcomingCount }, t) {
  return [
    workedCount > 0 && t("myResponses.workedCount", { count: workedCount }),
    upcomingCount > 0 && t("myResponses.upcomingCount", { count: upcomingCount }),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** `totals` covers all bookings of `month` ("YYYY-MM"), and is undefined if it has none. */
export function MonthHeading({ month, totals, className }) {
  const { t } = useTranslation();
  const { formatInstant, formatEuros } = useFormats();
  return (
    <View className={joinClasses("flex-row items-center gap-3", className)}>
      <View className="flex-1 gap-0.5">
        <SectionHeading title={formatInstant(getDutchDayStart(`${month}-01`), "LLLL yyyy")} />
        {totals && <Text variant="detail">{describeCounts(totals, t)}</Text>}
      </View>
      {totals && (
        <Text variant="heading">
          {`${t("units.hours", { hours: totals.hours })} · ${formatEuros(totals.pay)}`}
        </Text>
      )}
    </View>
  );
}
