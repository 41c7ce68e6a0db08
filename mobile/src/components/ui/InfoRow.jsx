import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** An icon beside a fact and its explanation. `color` is a token name for the icon and title. */
export function InfoRow({ icon, title, description, color, right }) {
  return (
    <View className="flex-row items-center gap-3.5 py-3">
      <Icon icon={icon} color={color ?? "muted"} />
      <View className="flex-1">
        <Text weight="semibold" color={color}>
          {title}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {right}
    </View>
  );
}
