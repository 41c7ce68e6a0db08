/* global window -- read on the web only */
import { Platform } from "react-native";

function getServerUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, "");
  if (Platform.OS === "web") return window.location.origin;
  throw new Error("EXPO_PUBLIC_API_URL must hold the server's address when bundling for a phone.");
}

/** The origin of the API and the account pages, without a trailing slash. */
export const SERVER_URL = getServerUrl();
export const WEB_APP_URL = `${SERVER_URL}/app`;
