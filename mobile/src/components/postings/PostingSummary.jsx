import { getTownName } from "@aflos/rules/text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ShiftTypeIcon } from "@/components/ui/ShiftTypeIcon";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";

/** `title` replaces the posting's period; `children` are further lines. */
export function PostingSummary({ posting, title, children }) {
  const { t } = useTranslation();
  const { formatShiftPeriod, formatRate } = useFormats();
  const details = [
    t(`shiftType.${posting.type}`),
    getTownName(posting.locationText),
    formatRate(posting.ratePerHour),
  ];
  return (
    <View className="flex-row items-center gap-3">
      <ShiftTypeIcon type={posting.type} />
      <View className="flex-1">
        <Text weight="bold">{title ?? formatShiftPeriod(posting)}</Text>
        <Text variant="secondary">{details.join(" · ")}</Text>
        {children}
      </View>
    </View>
  );
}
