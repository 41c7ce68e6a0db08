import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Speaks each new `text` on iOS, which ignores aria-live and the role "alert". */
export function useVoiceOverAnnouncement(text) {
  useEffect(() => {
    if (Platform.OS !== "ios" || !text) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
