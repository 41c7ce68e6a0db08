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
    // The app is usable after any step fails: in the system font, or from Sign-in.
    const { recordError } = crashReporter;
    async function loadSession() {
      await Linking.getInitialURL().then(rememberLink).catch(recordError);
      await restoreSession(secureStore).catch(recordError);
    }
    Promise.all([loadFonts(FONT_FILES).catch(recordError), loadSession()]).then(() =>
      setIsReady(true),
    );
  }, [secureStore, crashReporter]);

  return isReady;
}
