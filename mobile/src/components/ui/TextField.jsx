import { countCharacters } from "@aflos/rules/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, TextInput } from "react-native";
import { useColors } from "@/hooks/useColors";
import { FONT_FAMILIES } from "@/styles/fonts";
import { Field, FieldBox } from "./Field";
import { MAX_FONT_SCALE, Text } from "./Text";

// Styles instead of classes, because `inputComponent` may be one that NativeWind does not know.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 0,
    fontFamily: FONT_FAMILIES.normal,
    fontSize: 16,
    // FieldBox shows the focus.
    ...Platform.select({ web: { outlineStyle: "none" } }),
  },
  multiline: { minHeight: 112, maxHeight: 220, paddingVertical: 14, textAlignVertical: "top" },
});

function Affix({ content }) {
  return typeof content === "string" ? <Text color="muted">{content}</Text> : content;
}

/**
 * `prefix` and `suffix` are text or elements. `maxCharacters` shows a code-point counter and an
 * error past it; pasted text is never cut. Other props, and `ref`, go to the input.
 */
export function TextField({
  label,
  isOptional,
  error,
  hint,
  prefix,
  suffix,
  maxCharacters,
  value,
  multiline,
  disabled = false,
  onFocus,
  onBlur,
  className,
  inputComponent: Input = TextInput,
  ...inputProps
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const length = maxCharacters && countCharacters(value ?? "");
  const counter = maxCharacters && t("fields.counter", { length, max: maxCharacters });
  const shownError =
    length > maxCharacters ? t("validation.tooLong", { max: maxCharacters }) : error;

  return (
    <Field
      label={label}
      isOptional={isOptional}
      error={shownError}
      hint={hint}
      counter={counter}
      className={className}
    >
      <FieldBox isFocused={isFocused} hasError={Boolean(shownError)} disabled={disabled}>
        <Affix content={prefix} />
        <Input
          aria-label={label}
          aria-invalid={Boolean(shownError)}
          accessibilityHint={shownError}
          value={value ?? ""}
          multiline={multiline}
          readOnly={disabled}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors.foreground}
          style={[
            styles.input,
            multiline && styles.multiline,
            { color: disabled ? colors.muted : colors.foreground },
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        <Affix content={suffix} />
      </FieldBox>
    </Field>
  );
}
