import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormats } from "@/hooks/useFormats";
import { joinClasses } from "@/utils/joinClasses";
import { DatePickerButton } from "./DatePickerButton";
import { FieldError } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { CalendarIcon, XIcon } from "./icons";
import { Text } from "./Text";

/** A labelled row with a clearable date pill. `value` and `minDate` are "YYYY-MM-DD" or null. */
export function DateField({ label, value, onChange, minDate, error }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormats();
  const valueText = value ? formatCalendarDate(value) : t("fields.anyDate");
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{label}</Text>
        <View className="max-w-full flex-row items-center rounded-full bg-subtle">
          <DatePickerButton
            mode="date"
            label={label}
            value={value}
            valueText={valueText}
            minDate={minDate}
            onChange={onChange}
          >
            <View
              className={joinClasses(
                "min-h-11 flex-row items-center gap-1.5 pl-4",
                !value && "pr-4",
              )}
            >
              <Icon icon={CalendarIcon} size={16} />
              <Text variant="secondary" weight="semibold" color="foreground" className="shrink">
                {valueText}
              </Text>
            </View>
          </DatePickerButton>
          {value ? (
            <IconButton
              icon={XIcon}
              iconSize={16}
              label={t("actions.clear", { name: label })}
              onPress={() => onChange(null)}
            />
          ) : null}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
