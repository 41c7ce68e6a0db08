import { Switch, View } from "react-native";
import { useColors } from "@/hooks/useColors";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function SwitchRow({ icon, label, description, value, onChange, disabled = false }) {
  const colors = useColors();
  return (
    <View className="min-h-14 flex-row items-center gap-3 py-3">
      {icon && <Icon icon={icon} color="muted" />}
      <View className="flex-1">
        <Text>{label}</Text>
        {description ? <Text variant="detail">{description}</Text> : null}
      </View>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.field, true: colors.primary }}
        thumbColor={value ? colors.onPrimary : colors.onHeader}
        ios_backgroundColor={colors.field}
      />
    </View>
  );
}
