import { useTranslation } from "react-i18next";
import { useFormats } from "@/hooks/useFormats";
import { DatePickerButton } from "./DatePickerButton";
import { Field, FieldBox } from "./Field";
import { Text } from "./Text";

/**
 * `value` is a Dutch wall time ("YYYY-MM-DDTHH:mm") or null.
 * Also takes `onChange`, `initialValue` and `minDate`.
 */
export function DateTimeField({
  label,
  value,
  error,

  disabled = false,
  ...pickerProps
}) {
  const { t } = useTranslation();
  const { formatWallTime } = useFormats();
  const valueText = value ? formatWallTime(value) : t("fields.dateAndTime");
  return (
    <Field label={label} error={error}>
      <DatePickerButton
        mode="datetime"
        label={label}
        value={value}
        valueText={valueText}
        disabled={disabled}
        {...pickerProps}
      >
        <FieldBox hasError={Boolean(error)} disabled={disabled}>
          <Text color={value && !disabled ? "foreground" : "muted"} className="-mr-2 shrink py-1">
            {valueText}
          </Text>
        </FieldBox>
      </DatePickerButton>
    </Field>
  );
}
