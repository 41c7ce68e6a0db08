import { View } from "react-native";
import { joinClasses } from "@/utils/joinClasses";
import { Text } from "./Text";

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for a count of 0. A screen reader speaks `label` instead of the number. */
export function CountBadge({ count, label, className }) {
  if (!count) return null;
  return (
    <View
      role={label && "img"}
      aria-label={label}
      className={joinClasses(
        "min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5",
        className,
      )}
    >
      <Text variant="caption" weight="bold" color="onAccent" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
