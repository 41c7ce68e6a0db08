import { getContentColorName } from "@aflos/rules/colors";
import { View } from "react-native";
import { useColors } from "@/hooks/useColors";
import { joinClasses } from "@/utils/joinClasses";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** `tint` is grey, blue, green, red, amber, orange, indigo, purple or teal. Place it in a row. */
export function Pill({ label, tint = "grey", icon, className }) {
  const colors = useColors();
  const color = getContentColorName(tint);
  return (
    <View
      className={joinClasses(
        "max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1",
        className,
      )}
      style={{ backgroundColor: colors[tint] }}
    >
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
