import { View } from "react-native";
import { FieldBox } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { CheckIcon } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";
import { joinClasses } from "@/utils/joinClasses";

/** An outlined option whose `role` is "checkbox" or "radio". */
export function ChoiceCard({ role, label, description, isChecked, onPress }) {
  return (
    <Toggle
      role={role}
      isChecked={isChecked}
      onPress={onPress}
      className="rounded-2xl active:opacity-70"
    >
      <FieldBox isFocused={isChecked} className="py-2.5">
        <View className="flex-1">
          <Text weight="semibold">{label}</Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
        </View>
        <View
          className={joinClasses(
            "h-6 w-6 items-center justify-center",
            role === "radio" ? "rounded-full" : "rounded-md",
            isChecked ? "bg-primary" : "border border-field",
          )}
        >
          {isChecked && <Icon icon={CheckIcon} size={16} color="onPrimary" />}
        </View>
      </FieldBox>
    </Toggle>
  );
}
