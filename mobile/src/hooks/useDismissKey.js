/* global document -- read on the web only */
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

function subscribeToEscapeKey(onDismiss) {
  const handleKey = (event) => event.key === "Escape" && onDismiss();
  document.addEventListener("keyup", handleKey);
  return () => document.removeEventListener("keyup", handleKey);
}

function subscribeToBackButton(onDismiss) {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onDismiss();
    return true;
  });
  return () => subscription.remove();
}

const subscribe = Platform.OS === "web" ? subscribeToEscapeKey : subscribeToBackButton;

/** Calls `onDismiss` on Android's Back button, or on Escape in a browser. */
export function useDismissKey(onDismiss) {
  useFocusEffect(useCallback(() => subscribe(onDismiss), [onDismiss]));
}
