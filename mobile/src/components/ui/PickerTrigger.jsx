import { Keyboard, Pressable } from "react-native";

/** The button that opens a phone's picker; a screen reader speaks `label` and `valueText`. */
export function PickerTrigger({ label, valueText, onOpen, ...props }) {
  function handlePress() {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={valueText}
      onPress={handlePress}
      className="shrink active:opacity-70"
      {...props}
    />
  );
}
