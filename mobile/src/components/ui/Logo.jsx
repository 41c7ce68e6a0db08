import { MARK } from "@aflos/rules/mark";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "@/hooks/useColors";
import { Text } from "./Text";

/** The mark with the product's name. `color` is a token name. */
export function Logo({ size = 56, color = "foreground" }) {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label="Aflos" className="flex-row items-center">
      <Svg width={size} height={size} viewBox={MARK.viewBox}>
        <Path d={MARK.accentPath} fill={colors.accent} />
        <Path d={MARK.plainPath} fill={colors[color]} />
      </Svg>
      <Text
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={{
          fontSize: size * 0.92,
          lineHeight: size * 1.2,
          letterSpacing: -size / 40,
          marginLeft: size * 0.28,
        }}
      >
        aflos
      </Text>
    </View>
  );
}
