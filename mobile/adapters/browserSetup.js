import "@expo/metro-runtime";
import { enableScreens } from "react-native-screens";
import { z } from "zod";
import { translator } from "@/services/translator";

// Takes inactive tabs out of the keyboard's tab order.
enableScreens();
// zod otherwise probes for eval, which the server's Content-Security-Policy reports.
z.config({ jitless: true });

// Tells screen readers which language to speak.
function setDocumentLanguage(language) {
  document.documentElement.lang = language;
}
setDocumentLanguage(translator.language);
translator.on("languageChanged", setDocumentLanguage);
