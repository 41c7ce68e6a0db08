import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useFocusRestoration } from "@/hooks/useFocusRestoration";

const BACKGROUND_CLASSES = { canvas: "bg-canvas", card: "bg-card", header: "bg-header" };

/**
 * The root of a screen: a Header, the content, then optionally a Footer.
 * With `avoidsKeyboard` it shrinks above the keyboard, which keeps the Footer in reach.
 */
export function Screen({ background = "canvas", avoidsKeyboard = false, children }) {
  const bottomInset = useBottomInset();
  const recordFocus = useFocusRestoration();
  return (
    <View className={`flex-1 ${BACKGROUND_CLASSES[background]}`} onFocus={recordFocus}>
      {avoidsKeyboard ? (
        // The keyboard covers the home bar, so the content's padding for it may go under too.
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={{ flex: 1 }}
        >
          {children}
        </KeyboardAvoidingView>
      ) : (
        children
      )}
    </View>
  );
}
