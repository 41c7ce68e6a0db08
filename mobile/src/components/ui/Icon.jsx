import { View } from "react-native";
import { useColors } from "@/hooks/useColors";

/** A decorative icon from icons.js. `color` is a token name. */
export function Icon({ icon: Glyph, size = 20, color = "foreground", className }) {
  const colors = useColors();
  return (
    <View aria-hidden className={className}>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
