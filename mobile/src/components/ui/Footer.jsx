import { View } from "react-native";
import { useBottomInset } from "@/hooks/useBottomInset";
import { joinClasses } from "@/utils/joinClasses";

/** Holds a screen's main actions within thumb's reach, clear of the home bar. */
export function Footer({ className, children }) {
  const bottomInset = useBottomInset();
  return (
    <View className="border-t border-hairline bg-card" style={{ paddingBottom: bottomInset }}>
      <View className={joinClasses("gap-2 px-4 py-3", className)}>{children}</View>
    </View>
  );
}
