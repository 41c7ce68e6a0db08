import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useBottomInset } from "@/hooks/useBottomInset";
import { Footer } from "./Footer";

// Leaves room under the caret for the field's edge and its error.
const DEFAULT_CARET_MARGIN = 56;

/** Scrolls the focused field above the keyboard. `footer` holds the actions, which stay above it. */
export function FormScrollView({ footer, caretMargin = DEFAULT_CARET_MARGIN, children, ...props }) {
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingBottom: footer ? 0 : bottomInset }}
        bottomOffset={footerHeight + caretMargin}
        keyboardShouldPersistTaps="handled"
        {...props}
      >
        <View className="gap-4 p-4">{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          // The keyboard's height includes the tab bar or home bar that it covers.
          offset={{ opened: tabBarHeight + bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}
