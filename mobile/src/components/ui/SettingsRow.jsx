import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { ChevronRightIcon } from "./icons";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

/** Pass `trailingIcon={null}` for a row that acts instead of opening a screen. */
export function SettingsRow({
  icon,
  label,
  description,
  value,
  trailingIcon = ChevronRightIcon,
  isDestructive = false,
  isLoading = false,
  ...props
}) {
  return (
    <Pressable
      role="button"
      disabled={isLoading}
      className="min-h-12 flex-row items-center gap-3 py-2.5 active:opacity-60"
      {...props}
    >
      {icon && <Icon icon={icon} color={isDestructive ? "error" : "muted"} />}
      <View className="flex-1">
        <Text color={isDestructive ? "error" : "foreground"}>{label}</Text>
        {description ? <Text variant="detail">{description}</Text> : null}
      </View>
      {value ? (
        <Text variant="detail" numberOfLines={1} className="max-w-[40%]">
          {value}
        </Text>
      ) : null}
      {isLoading && <Spinner />}
      {trailingIcon && !isLoading && <Icon icon={trailingIcon} size={18} color="field" />}
    </Pressable>
  );
}
