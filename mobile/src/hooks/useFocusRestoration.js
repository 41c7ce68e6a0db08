import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useRef } from "react";
import { Platform } from "react-native";

/**
 * Returns an `onFocus` handler for a screen's root. In a browser, a keyboard user who returns to
 * the screen continues at the control that last had the focus.
 */
export function useFocusRestoration() {
  // Undefined on the crash screen, which is outside the navigators.
  const navigation = useContext(NavigationContext);
  const focusedElement = useRef(null);

  useEffect(
    () =>
      navigation?.addListener("focus", () =>
        focusedElement.current?.focus({ preventScroll: true }),
      ),
    [navigation],
  );

  function recordFocus({ target }) {
    // A text input also matches :focus-visible after a tap, and would reopen a touch keyboard.
    focusedElement.current = target.matches(":focus-visible:not(input, textarea)") ? target : null;
  }

  return Platform.OS === "web" ? recordFocus : undefined;
}
