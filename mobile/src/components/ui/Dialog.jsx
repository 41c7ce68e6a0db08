import { useLayoutEffect } from "react";
import { Keyboard, Modal, Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "./Text";

/**
 * A modal card, open while it is rendered. The scrim, Escape and Android's Back call `onClose`.
 * A toast would appear behind it, so show errors among `children`.
 */
export function Dialog({ title, message, actions, onClose, children }) {
  const insets = useSafeAreaInsets();
  // The keyboard of the screen behind would cover the actions.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 bg-scrim"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="flex-1 items-center justify-center p-4">
            <View
              className="z-10 max-h-full w-full max-w-sm rounded-3xl bg-card"
              onAccessibilityEscape={onClose}
            >
              <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                <View className="gap-3 p-5">
                  <Text role="heading" aria-level={2} variant="figure">
                    {title}
                  </Text>
                  {message ? <Text color="muted">{message}</Text> : null}
                  {children}
                  {actions && <View className="mt-2 gap-2">{actions}</View>}
                </View>
              </ScrollView>
            </View>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={onClose}
              className="absolute inset-0"
            />
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
