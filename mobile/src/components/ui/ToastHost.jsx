import { getContentColorName } from "@aflos/rules/colors";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { useIsOnline } from "@/hooks/useIsOnline";
import { Icon } from "./Icon";
import { CircleAlertIcon, CircleCheckIcon, InfoIcon } from "./icons";
import { Text } from "./Text";

// Clears the header's title row, so that Back stays in reach.
const TOP_OFFSET = 72;
const OFFLINE_BANNER_HEIGHT = 34;
// Clears the tab bar and a Footer's buttons.
const BOTTOM_OFFSET = 88;

const APPEARANCES = {
  success: { icon: CircleCheckIcon, tint: "green" },
  info: { icon: InfoIcon, tint: "blue" },
  error: { icon: CircleAlertIcon, tint: "red" },
};

function renderToast({ type, text1, isVisible, onPress }) {
  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  const { icon, tint } = APPEARANCES[type];
  return (
    <View role="alert" className="max-w-full px-4">
      <Pressable
        tabIndex={-1}
        onPress={onPress}
        className="min-h-12 flex-row items-center gap-2.5 rounded-2xl border border-track bg-card px-4 py-3"
        style={{ boxShadow: "0 6px 20px rgba(0, 0, 0, 0.25)" }}
      >
        <Icon icon={icon} color={getContentColorName(tint)} />
        <Text variant="label" className="shrink">
          {text1}
        </Text>
      </Pressable>
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, info: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const bannerHeight = useIsOnline() ? 0 : OFFLINE_BANNER_HEIGHT;
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + TOP_OFFSET + bannerHeight}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}
