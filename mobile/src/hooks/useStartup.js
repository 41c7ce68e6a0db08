import { loadAsync as loadFonts } from "expo-font";
import { getInitialURL } from "expo-linking";
import { useEffect, useState } from "react";
import { restoreSession } from "@/contexts/sessionLifecycle";
import { monitorConnectivity } from "@/services/connectivity";
import { rememberLink } from "@/services/navigation";
import { FONT_FILES } from "@/styles/fonts";

/** Loads the fonts, the stored session and the opening link. Returns whether that has finished. */
export function useStartup({ secureStore, crashReporter }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => monitorConnectivity(), []);

  useEffect(() => {
    const steps = [
      loadFonts(FONT_FILES),
      restoreSession(secureStore),
      getInitialURL().then(rememberLink),
    ];
    // The app is usable after any of these fails: in the system font, or from Sign-in.
    Promise.all(steps.map((step) => step.catch(crashReporter.recordError))).then(() =>
      setIsReady(true),
    );
  }, [secureStore, crashReporter]);

  return isReady;
}
