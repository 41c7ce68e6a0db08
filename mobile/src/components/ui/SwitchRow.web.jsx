import { View } from "react-native";
import { joinClasses } from "@/utils/joinClasses";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Toggle } from "./Toggle";

// react-native-web's Switch has a thumb that overlaps its track, and so vanishes on a dark card.
function SwitchGraphic({ isOn, isDisabled }) {
  return (
    <View
      className={joinClasses(
        "h-7 w-12 justify-center rounded-full px-[3px]",
        isOn ? "items-end bg-primary" : "bg-field",
        isDisabled && "opacity-40",
      )}
    >
      <View
        className={joinClasses(
          "h-[22px] w-[22px] rounded-full",
          isOn ? "bg-on-primary" : "bg-on-header",
        )}
      />
    </View>
  );
}

export function SwitchRow({ icon, label, description, value, onChange, disabled = false }) {
  return (
    <Toggle
      role="switch"
      isChecked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 py-3 active:opacity-60"
    >
      {icon && <Icon icon={icon} color="muted" />}
      <View className="flex-1">
        <Text>{label}</Text>
        {description ? <Text variant="detail">{description}</Text> : null}
      </View>
      <SwitchGraphic isOn={value} isDisabled={disabled} />
    </Toggle>
  );
}
