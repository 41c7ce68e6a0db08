import { DISTANCE_FILTER_RANGE, POSITIONS_RANGE, RATE_FILTER_RANGE } from "@aflos/rules/limits";
import { DISTANCE_STEP_KM, RATE_STEP_EUROS } from "@aflos/rules/search-filters";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "@/components/ui/Divider";
import { Stepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";
import { DateFilterFields } from "./DateFilterFields";
import { HomeBanner } from "./HomeBanner";
import { SliderField } from "./SliderField";
import { TypeChips } from "./TypeChips";

function PositionsField({ form }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="label">{t("filters.minPositions")}</Text>
        <Text variant="detail">{t("filters.minPositionsHint")}</Text>
      </View>
      <Stepper
        label={t("filters.minPositions")}
        value={form.filters.minPositions}
        onChange={(minPositions) => form.changeFilters({ minPositions })}
        {...POSITIONS_RANGE}
      />
    </View>
  );
}

/** The controls that Search and Wishes share. `form` comes from useFilterForm. */
export function FilterFields({ form, hasDateUntil = false }) {
  const { t } = useTranslation();
  const { formatDistance, formatRate } = useFormats();
  return (
    <View>
      <TypeChips
        types={form.filters.types}
        countByType={form.counts?.byType}
        onChange={(types) => form.changeFilters({ types })}
      />
      <Divider className="my-2.5" />
      <SliderField
        form={form}
        name="maxDistanceKm"
        range={DISTANCE_FILTER_RANGE}
        step={DISTANCE_STEP_KM}
        valueText={formatDistance(form.filters.maxDistanceKm)}
        inputMode="numeric"
        suffix="km"
      />
      <HomeBanner />
      <Divider className="mb-2.5" />
      <SliderField
        form={form}
        name="minRate"
        range={RATE_FILTER_RANGE}
        step={RATE_STEP_EUROS}
        valueText={formatRate(form.filters.minRate)}
        inputMode="decimal"
        prefix="€"
        suffix={t("units.perHour")}
      />
      <Divider className="mb-2.5" />
      <DateFilterFields form={form} hasDateUntil={hasDateUntil} />
      <Divider className="my-2.5" />
      <PositionsField form={form} />
    </View>
  );
}
