import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/useColors";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Field, FieldBox } from "./Field";
import { Icon } from "./Icon";
import { ChevronDownIcon } from "./icons";
import { PickerTrigger } from "./PickerTrigger";
import { Text } from "./Text";

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: { position: "absolute", top: 0, left: 0, width: "100%", height: "100%", opacity: 0.001 },
});

function renderOptions(options) {
  return options.map((option) => <Picker.Item key={option.value} {...option} />);
}

/** On iOS the picker is an inline wheel, so a press on `children` opens it in a dialog. */
function WheelPicker({ label, value, valueText, options, disabled, onChange, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [wheelValue, setWheelValue] = useState(null);

  function openWheel() {
    setWheelValue(value ?? options[0].value);
  }

  function commitValue() {
    setWheelValue(null);
    onChange(wheelValue);
  }

  return (
    <>
      <PickerTrigger label={label} valueText={valueText} disabled={disabled} onOpen={openWheel}>
        {children}
      </PickerTrigger>
      {wheelValue !== null && (
        <Dialog
          title={label}
          onClose={() => setWheelValue(null)}
          actions={<Button label={t("actions.done")} onPress={commitValue} />}
        >
          <Picker
            selectedValue={wheelValue}
            onValueChange={(newValue) => setWheelValue(newValue)}
            itemStyle={{ color: colors.foreground }}
          >
            {renderOptions(options)}
          </Picker>
        </Dialog>
      )}
    </>
  );
}

/** Elsewhere the picker opens its own list, so it lies transparently over `children`. */
function DropdownPicker({
  label,
  value,
  placeholder,
  options,
  disabled,
  onChange,
  onFocusChange,
  children,
}) {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value ?? ""}
        enabled={!disabled}
        onValueChange={(newValue) => newValue && onChange(newValue)}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={styles.overlay}
      >
        {renderOptions([{ value: "", label: placeholder, enabled: false }, ...options])}
      </Picker>
    </View>
  );
}

const PlatformPicker = Platform.OS === "ios" ? WheelPicker : DropdownPicker;

/** `options` lists `{ value, label }`; `value` is null until one is chosen. `prefix` is an element. */
export function SelectField({
  label,
  value,
  options,
  placeholder,
  prefix,
  error,
  disabled = false,
  onChange,
}) {
  const [isFocused, setIsFocused] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <Field label={label} error={error}>
      <PlatformPicker
        label={label}
        value={value}
        valueText={valueText}
        placeholder={placeholder}
        options={options}
        disabled={disabled}
        onChange={onChange}
        onFocusChange={setIsFocused}
      >
        <FieldBox isFocused={isFocused} hasError={Boolean(error)} disabled={disabled}>
          {prefix}
          <Text color={value && !disabled ? "foreground" : "muted"} className="flex-1 py-1">
            {valueText}
          </Text>
          {!disabled && <Icon icon={ChevronDownIcon} />}
        </FieldBox>
      </PlatformPicker>
    </Field>
  );
}
