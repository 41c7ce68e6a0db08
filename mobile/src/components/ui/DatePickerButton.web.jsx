import { calendarDateSchema } from "@aflos/rules/schemas/common";
import { useState } from "react";
import { View } from "react-native";
import { joinClasses } from "@/utils/joinClasses";

const INPUTS = {
  date: { type: "date", timeSuffix: "" },
  datetime: { type: "datetime-local", timeSuffix: "T00:00" },
};

/**
 * Lays the browser's own input over `children`. It is transparent, so that a click opens its
 * picker under our formatted text, and it becomes visible when the keyboard is used.
 */
export function DatePickerButton({ mode, label, value, minDate, disabled, onChange, children }) {
  const { type, timeSuffix } = INPUTS[mode];
  const [isTyping, setIsTyping] = useState(false);
  // A year passes through 0002, 0020 and 0202 as it is typed. Such values stay in this component.
  const [incompleteValue, setIncompleteValue] = useState(null);

  function handleChange({ target }) {
    const isComplete = calendarDateSchema.safeParse(target.value.slice(0, 10)).success;
    setIncompleteValue(isComplete ? null : target.value);
    onChange(isComplete ? target.value : null);
  }

  function handleBlur() {
    setIsTyping(false);
    setIncompleteValue(null);
  }

  return (
    <View className={joinClasses("shrink", isTyping && mode === "date" && "min-w-36")}>
      <View aria-hidden>{children}</View>
      <input
        type={type}
        aria-label={label}
        value={incompleteValue ?? value ?? ""}
        min={minDate ? minDate + timeSuffix : undefined}
        // Without a maximum, the year takes six digits.
        max={`9999-12-31${timeSuffix}`}
        disabled={disabled}
        onChange={handleChange}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyUp={() => setIsTyping(true)}
        onBlur={handleBlur}
        className={joinClasses(
          "absolute inset-0 h-full w-full min-w-0 rounded-2xl border-2 border-foreground bg-card px-2 font-normal text-[14px] text-foreground outline-none [color-scheme:light_dark] enabled:cursor-pointer",
          !isTyping && "opacity-0",
        )}
      />
    </View>
  );
}
