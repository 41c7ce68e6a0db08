import { View } from "react-native";
import { joinClasses } from "@/utils/joinClasses";
import { Text } from "./Text";
import { Toggle } from "./Toggle";

/** A radio group named `label`. `options` lists `{ value, label, count? }`. */
export function Segments({ label, options, value, onChange, className }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={joinClasses("flex-row flex-wrap gap-2", className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Toggle
            key={option.value}
            role="radio"
            isChecked={isSelected}
            onPress={() => onChange(option.value)}
            className={joinClasses(
              "min-h-11 min-w-11 grow items-center justify-center rounded-xl px-2 active:opacity-70",
              isSelected ? "bg-primary" : "bg-subtle",
            )}
          >
            <Text
              variant="secondary"
              weight="semibold"
              color={isSelected ? "onPrimary" : "foreground"}
            >
              {option.count ? `${option.label} ${option.count}` : option.label}
            </Text>
          </Toggle>
        );
      })}
    </View>
  );
}
