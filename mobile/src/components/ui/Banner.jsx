import { getContentColorName } from "@aflos/rules/colors";
import { Pressable, View } from "react-native";
import { useColors } from "@/hooks/useColors";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";
import { joinClasses } from "@/utils/joinClasses";
import { Icon } from "./Icon";
import { InfoIcon } from "./icons";
import { Text } from "./Text";

/** A tinted notice. `action` is `{ label, onPress }`. The `role` "alert" or "status" has it spoken. */
export function Banner({
  tint = "blue",
  icon = InfoIcon,
  title,
  message,
  action,
  role,
  className,
  children,
}) {
  const colors = useColors();
  const color = getContentColorName(tint);
  useVoiceOverAnnouncement(role && (title ?? message));
  return (
    <View
      className={joinClasses("flex-row gap-3 rounded-2xl px-4 py-3", className)}
      style={{ backgroundColor: colors[tint] }}
      role={role}
      aria-live={role && "polite"}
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
