import { Platform, Pressable } from "react-native";

/** A Pressable with the role "checkbox", "radio" or "switch". */
export function Toggle({ isChecked, onPress, disabled, ...props }) {
  // react-native-web handles the space bar only for the role "button".
  function pressOnSpace(event) {
    if (event.key !== " " || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={Platform.OS === "web" ? pressOnSpace : undefined}
      {...props}
    />
  );
}
