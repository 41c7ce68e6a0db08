import { useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useBottomInset } from "@/hooks/useBottomInset";
import { Footer } from "./Footer";

// Leaves room under the caret for the field's edge and its error.
const CARET_MARGIN = 56;

/** Scrolls the focused field above the keyboard. `footer` holds the actions, which ride on top of it. */
export function FormScrollView({ footer, children, ...props }) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingBottom: footer ? 0 : bottomInset }}
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        {...props}
      >
        <View className="gap-4 p-4">{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}
