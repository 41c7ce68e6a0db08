/* global document -- read on the web only */
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { Platform } from "react-native";

/** Sets the browser tab's title. navigation.setOptions would render the whole navigator again. */
export function useBrowserTitle(title) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === "web") document.title = title ? `${title} · Aflos` : "Aflos";
    }, [title]),
  );
}
