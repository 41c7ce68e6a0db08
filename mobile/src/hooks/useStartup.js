import { onlineManager } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import { useEffect, useState } from "react";
import { Linking } from "react-native";
import { restoreSession } from "@/contexts/sessionLifecycle";
import { monitorConnectivity } from "@/services/connectivity";
import { rememberLink } from "@/services/navigation";
import { revokeQueuedTokens } from "@/services/tokenRevocation";
import { FONT_FILES } from "@/styles/fonts";

/** Loads the fonts, the stored session and the opening link. Returns whether that has finished. */
export function useStartup({ secureStore, crashReporter }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => monitorConnectivity(), []);

  useEffect(() => {
    revokeQueuedTokens(secureStore);
    return onlineManager.subscribe((isOnline) => isOnline && revokeQueuedTokens(secureStore));
  }, [secureStore]);

  useEffect(() => {
    const steps = [
      loadFonts(FONT_FILES),
      restoreSession(secureStore),
      Linking.getInitialURL().then(rememberLink),
    ];
    // The app is usable after any of these fails: in the system font, or from Sign-in.
    Promise.all(steps.map((step) => step.catch(crashReporter.recordError))).then(() =>
      setIsReady(true),
    );
  }, [secureStore, crashReporter]);

  return isReady;
}
