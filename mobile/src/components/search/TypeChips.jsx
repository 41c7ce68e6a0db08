import { VACANCY_TYPES } from "@aflos/rules/enums";
import { toggleType } from "@aflos/rules/search-filters";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { SHIFT_TYPE_ICONS } from "@/components/ui/ShiftTypeIcon";
import { Text } from "@/components/ui/Text";
import { useFormats } from "@/hooks/useFormats";

export function TypeChips({ types, countByType, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  return (
    <View role="group" aria-label={t("filters.types")} className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="label">{t("filters.types")}</Text>
        {types.length === 0 && <Text variant="detail">{t("filters.allTypes")}</Text>}
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {VACANCY_TYPES.map((type) => (
          <Chip
            key={type}
            icon={SHIFT_TYPE_ICONS[type]}
            label={t(`shiftType.${type}`)}
            count={countByType && formatNumber(countByType[type])}
            isSelected={types.includes(type)}
            onPress={() => onChange(toggleType(types, type))}
          />
        ))}
      </View>
    </View>
  );
}
