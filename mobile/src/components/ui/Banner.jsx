import { getContentColorName } from "@aflos/rules/colors";
import { Pressable, View } from "react-native";
import { useColors } from "@/hooks/useColors";
import { joinClasses } from "@/utils/joinClasses";
import { Icon } from "./Icon";
import { InfoIcon } from "./icons";
import { Text } from "./Text";

/** A tinted notice. `action` is `{ label, onPress }`. */
export function Banner({
  tint = "blue",
  icon = InfoIcon,
  title,
  message,
  action,
  className,
  children,
  ...props
}) {
  const colors = useColors();
  const color = getContentColorName(tint);
  return (
    <View
      className={joinClasses("flex-row gap-3 rounded-2xl px-4 py-3", className)}
      style={{ backgroundColor: colors[tint] }}
      {...props}
    >
      <Icon icon={icon} size={18} color={color} className="pt-px" />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        ) : null}
        {children}
        {action && (
          <Pressable
            role="button"
            onPress={action.onPress}
            className="-mb-2.5 -mt-1 min-h-11 justify-center self-start active:opacity-60"
          >
            <Text variant="secondary" weight="bold" color={color} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
