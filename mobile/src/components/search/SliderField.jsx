import { useTranslation } from "react-i18next";
import { TextInput, useWindowDimensions, View } from "react-native";
import { FieldError } from "@/components/ui/Field";
import { MAX_FONT_SCALE, Text } from "@/components/ui/Text";
import { useColors } from "@/hooks/useColors";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useFormats } from "@/hooks/useFormats";
import { joinClasses } from "@/utils/joinClasses";
import { FilterSlider } from "./FilterSlider";

// "4" is out of range on the way to "40", so an error waits for a pause in typing.
const ERROR_DELAY_MS = 600;
const INPUT_WIDTH = 68;

/** The numeric filter `name` of a useFilterForm, as a slider whose value can also be typed. */
export function SliderField({ form, name, prefix, suffix, inputMode, ...sliderProps }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const { fontScale } = useWindowDimensions();
  const colors = useColors();
  const delayedError = useDebouncedValue(form.errors[name], ERROR_DELAY_MS);
  const error = form.errors[name] && delayedError;
  const label = t(`filters.${name}`);
  const value = form.filters[name];

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">{label}</Text>
        <View className="flex-row items-center gap-1.5">
          {prefix && <Text variant="secondary">{prefix}</Text>}
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            value={form.inputs[name] ?? formatNumber(value)}
            inputMode={inputMode}
            enterKeyHint="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            cursorColor={colors.foreground}
            onChangeText={(text) => form.changeInput(name, text)}
            onBlur={() => form.finishInput(name)}
            className={joinClasses(
              "min-h-11 rounded-xl border-2 bg-subtle p-0 font-bold text-[16px] text-foreground web:outline-none",
              error ? "border-error" : "border-transparent focus:border-foreground",
            )}
            style={{
              width: INPUT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE),
              textAlign: "center",
            }}
          />
          <Text variant="secondary" className="min-w-9">
            {suffix}
          </Text>
        </View>
      </View>
      <FilterSlider
        label={label}
        value={value}
        onChange={(newValue) => form.changeFilters({ [name]: newValue })}
        {...sliderProps}
      />
      <FieldError message={error} className="pb-2" />
    </View>
  );
}
