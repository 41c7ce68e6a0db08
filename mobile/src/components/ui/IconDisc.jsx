import { getContentColorName } from "@aflos/rules/colors";
import { View } from "react-native";
import { useColors } from "@/hooks/useColors";
import { Icon } from "./Icon";

export function IconDisc({ icon, tint = "grey", size = 44 }) {
  const colors = useColors();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[tint] }}
    >
      <Icon icon={icon} size={Math.round(size * 0.46)} color={getContentColorName(tint)} />
    </View>
  );
}
