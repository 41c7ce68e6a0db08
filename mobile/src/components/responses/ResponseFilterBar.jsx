import { RESPONSE_FILTERS } from "@aflos/rules/schemas/responses";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Segments } from "@/components/ui/Segments";

// On a narrower screen the counts would push the last segment onto a second line.
const MIN_WIDTH_FOR_COUNTS = 360;

export function ResponseFilterBar({ value, onChange, summary }) {
  const { t } = useTranslation();
  const hasRoomForCounts = useWindowDimensions().width >= MIN_WIDTH_FOR_COUNTS;
  const counts = { waiting: summary?.waitingCount, accepted: summary?.acceptedCount };
  const options = RESPONSE_FILTERS.map((filter) => ({
    value: filter,
    label: t(`myResponses.filter.${filter}`),
    count: hasRoomForCounts ? counts[filter] : undefined,
  }));
  return (
    <Segments
      label={t("myResponses.filterLabel")}
      options={options}
      value={value}
      onChange={onChange}
      className="border-b border-hairline bg-card px-4 py-2.5"
    />
  );
}
