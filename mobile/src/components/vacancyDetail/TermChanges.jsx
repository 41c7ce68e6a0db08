import { listChangedTerms } from "@aflos/rules/response-moves";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";

/** Lists each term's new and old value, for an amber Banner. */
export function TermChanges({ previous, current }) {
  const { t } = useTranslation();
  const { formatShiftPeriod, formatRate } = useFormats();
  const formatters = {
    type: (terms) => t(`shiftTitle.${terms.type}`),
    time: formatShiftPeriod,
    location: (terms) => terms.locationText,
    rate: (terms) => formatRate(terms.ratePerHour),
  };

  return listChangedTerms(previous, current).map((term) => (
    <View key={term} className="py-1">
      <Text variant="label" weight="bold" color="onAmber">
        {t("changedTerms.current", { value: formatters[term](current) })}
      </Text>
      <Text variant="secondary" color="onAmber">
        {t("changedTerms.previous", { value: formatters[term](previous) })}
      </Text>
    </View>
  ));
}
