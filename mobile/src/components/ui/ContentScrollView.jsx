import { Platform, ScrollView, View } from "react-native";
import { useBottomInset } from "@/hooks/useBottomInset";

/** The scrolling body of a screen without text inputs: a padded column of cards. */
export function ContentScrollView({ children, ...props }) {
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      // Lets the keyboard scroll content that holds no control.
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      keyboardShouldPersistTaps="handled"
      {...props}
    >
      <View className="gap-3 p-4">{children}</View>
    </ScrollView>
  );
}
