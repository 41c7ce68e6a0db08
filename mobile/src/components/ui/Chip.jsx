import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { joinClasses } from "@/utils/joinClasses";
import { Icon } from "./Icon";
import { XIcon } from "./icons";
import { Text } from "./Text";
import { Toggle } from "./Toggle";

const APPEARANCES = {
  filter: { classes: "bg-subtle", color: "foreground", countColor: "muted" },
  selected: { classes: "bg-primary", color: "onPrimary", countColor: "onPrimaryMuted" },
  header: { classes: "bg-header-raised", color: "onHeader", countColor: "onHeaderMuted" },
};

const DIGIT_WIDE_SPACE = "\u2007";
const TABULAR_DIGITS = { fontVariant: ["tabular-nums"] };

/** Never gets narrower, so that a live count does not keep wrapping the chips anew. */
function ChipCount({ count, color }) {
  const [maxLength, setMaxLength] = useState(count.length);
  if (count.length > maxLength) setMaxLength(count.length);
  return (
    <Text variant="secondary" color={color} style={TABULAR_DIGITS}>
      {count.padEnd(maxLength, DIGIT_WIDE_SPACE)}
    </Text>
  );
}

/**
 * `variant` is "filter" or "header". With `isSelected` the chip is a checkbox (or role="radio").
 * With `isRemovable` it shows a cross and is named "Remove <label>".
 */
export function Chip({
  label,
  icon,
  count,
  variant = "filter",
  isSelected,
  isRemovable = false,
  disabled = false,
  ...props
}) {
  const { t } = useTranslation();
  const { classes, color, countColor } = APPEARANCES[isSelected ? "selected" : variant];
  const controlProps = {
    "aria-label": isRemovable ? t("actions.remove", { name: label }) : undefined,
    disabled,
    // The touch target is taller than the visible pill.
    className: joinClasses(
      "min-h-11 max-w-full justify-center rounded-full active:opacity-70",
      disabled && "opacity-40",
    ),
    ...props,
  };
  const pill = (
    <View
      className={joinClasses(
        "min-h-9 flex-row items-center gap-1.5 rounded-full px-3 py-1",
        classes,
      )}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="secondary" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
      {count !== undefined && <ChipCount count={count} color={countColor} />}
      {isRemovable && <Icon icon={XIcon} size={16} color={color} />}
    </View>
  );

  return isSelected === undefined ? (
    <Pressable role="button" {...controlProps}>
      {pill}
    </Pressable>
  ) : (
    <Toggle role="checkbox" isChecked={isSelected} {...controlProps}>
      {pill}
    </Toggle>
  );
}
