import { memo } from "react";
import { View } from "react-native";
import { useColors } from "@/hooks/useColors";

/** A decorative icon from icons.js. `color` is a token name. Memoised, as an SVG is slow to render. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = "foreground",
  className,
}) {
  const colors = useColors();
  return (
    <View aria-hidden className={className}>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
});
