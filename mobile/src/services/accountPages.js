import { openAuthSessionAsync, openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { APP_LINK_PREFIX } from "./links";
import { SERVER_URL } from "./serverUrl";
import { translator } from "./translator";

function getPageUrl(path) {
  const returnTarget = Platform.OS === "web" ? "web" : "app";
  return `${SERVER_URL}${path}?lang=${translator.language}&return=${returnTarget}`;
}

/** Opens a page of the web platform, such as "/privacy", in the user's language. */
export function openAccountPage(path) {
  return openBrowserAsync(getPageUrl(path));
}

/** Opens a page whose last step links to Sign-in. On a phone that link closes the browser. */
export function openSignInFlow(path) {
  if (Platform.OS === "web") return openAccountPage(path);
  // An ephemeral session shares no cookies with Safari, so iOS shows no consent prompt.
  return openAuthSessionAsync(getPageUrl(path), `${APP_LINK_PREFIX}sign-in`, {
    preferEphemeralSession: true,
  });
}
