import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { MinusIcon, PlusIcon } from "./icons";
import { Text } from "./Text";

/** `label` names the buttons ("Increase <label>") and is not shown. */
export function Stepper({ label, value, min, max, onChange }) {
  const { t } = useTranslation();
  // VoiceOver ignores aria-live, but reads a button's value after a press.
  const spokenValue = { text: String(value) };
  return (
    <View role="group" aria-label={label} className="flex-row items-center">
      <IconButton
        icon={MinusIcon}
        iconSize={20}
        variant="subtle"
        label={t("actions.decrease", { name: label })}
        accessibilityValue={spokenValue}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" aria-live="polite" className="min-w-10 text-center">
        {value}
      </Text>
      <IconButton
        icon={PlusIcon}
        iconSize={20}
        variant="subtle"
        label={t("actions.increase", { name: label })}
        accessibilityValue={spokenValue}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
