import { getContentColorName, TINT_BY_VACANCY_TYPE } from "@aflos/rules/colors";
import { VACANCY_TYPES } from "@aflos/rules/enums";
import { POSITIONS_RANGE } from "@aflos/rules/limits";
import { toDutchDate } from "@aflos/rules/time";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PlaceField } from "@/components/places/PlaceField";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { Field } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { SelectField } from "@/components/ui/SelectField";
import { SHIFT_TYPE_ICONS } from "@/components/ui/ShiftTypeIcon";
import { Stepper } from "@/components/ui/Stepper";
import { useNow } from "@/hooks/useNow";
import { useRecentLocations } from "@/hooks/usePostingHints";

export function LocationField({ control, disabled }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "location" });
  return (
    <PlaceField
      label={t("postingForm.location")}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      recentPlaces={useRecentLocations()}
      disabled={disabled}
    />
  );
}

export function ShiftTypeField({ control, disabled, onChanged }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "type" });
  const type = field.value;

  function changeType(newType) {
    field.onChange(newType);
    onChanged();
  }

  return (
    <SelectField
      label={t("postingForm.type")}
      placeholder={t("postingForm.typePlaceholder")}
      options={VACANCY_TYPES.map((value) => ({ value, label: t(`shiftTitle.${value}`) }))}
      value={type}
      prefix={
        type && (
          <Icon
            icon={SHIFT_TYPE_ICONS[type]}
            color={getContentColorName(TINT_BY_VACANCY_TYPE[type])}
          />
        )
      }
      error={fieldState.error?.message}
      disabled={disabled}
      onChange={changeType}
    />
  );
}

/** Side by side where they fit. */
export function PeriodFields({ control, disabled, onChange }) {
  const { t } = useTranslation();
  const today = toDutchDate(useNow());
  const start = useController({ control, name: "startAt" });
  const end = useController({ control, name: "endAt" });
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-4">
      {[start, end].map(({ field, fieldState }) => (
        <View key={field.name} role="group" className="grow basis-[156px]">
          <DateTimeField
            label={t(`postingForm.${field.name}`)}
            value={field.value}
            initialValue={start.field.value}
            minDate={today}
            error={fieldState.error?.message}
            disabled={disabled}
            onChange={(wallTime) => onChange(field.name, wallTime)}
          />
        </View>
      ))}
    </View>
  );
}

export function PositionsField({ control, positionsFilled }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "positions" });
  return (
    <Field label={t("postingForm.positions")} error={fieldState.error?.message} className="flex-1">
      <View className="min-h-[52px] justify-center">
        <Stepper
          label={t("postingForm.positions")}
          value={field.value}
          min={Math.max(POSITIONS_RANGE.min, positionsFilled)}
          max={POSITIONS_RANGE.max}
          onChange={field.onChange}
        />
      </View>
    </Field>
  );
}
