import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

export function TopicRow({ icon, label, description }) {
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <Icon icon={icon} color="muted" />
      <View className="flex-1">
        <Text>{label}</Text>
        <Text variant="detail">{description}</Text>
      </View>
    </View>
  );
}
