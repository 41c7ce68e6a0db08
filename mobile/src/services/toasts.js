import { SECOND_MS } from "@aflos/rules/limits";
import { AccessibilityInfo, Keyboard } from "react-native";
import Toast from "react-native-toast-message";
import { logger } from "@/utils/logger";
import { RequestError } from "./RequestError";
import { translator } from "./translator";

const DURATION_MS = { success: 4 * SECOND_MS, info: 6 * SECOND_MS, error: 6 * SECOND_MS };

/** `type` is "success", "info" or "error". A tap dismisses the toast. */
export function showToast(text, { type = "success" } = {}) {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type,
    text1: text,
    // A confirmation must not cover the header that shows its result. On Android the keyboard
    // would cover a toast at the bottom.
    position: type === "success" && !Keyboard.isVisible() ? "bottom" : "top",
    visibilityTime: DURATION_MS[type],
    onPress: () => Toast.hide(),
  });
}

export function getErrorMessage(error) {
  return error instanceof RequestError ? error.message : translator.t("requestErrors.unexpected");
}

/** Fits a mutation's `onError`. */
export function showErrorToast(error) {
  // Sign-in explains a 401, and a cancelled call may belong to another account.
  if (error.status === 401 || error.code === "cancelled") return;
  if (!(error instanceof RequestError)) logger.error(error);
  showToast(getErrorMessage(error), { type: "error" });
}
