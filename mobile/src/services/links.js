/* global window -- read on the web only */
import { getStateFromPath } from "@react-navigation/native";
import { Platform } from "react-native";
import { AUTH_ROUTES, STACK_ROUTES, TAB_ROUTES } from "./routes";

export const APP_LINK_PREFIX = "aflos://";

function toPathConfig(routes) {
  // Ids from a link end up in API paths, so they match digits only.
  return Object.fromEntries(
    Object.entries(routes).map(([name, { path }]) => [name, path.replace(/:\w+/, "$&(\\d+)")]),
  );
}

const basePath = Platform.OS === "web" ? { path: "app" } : {};

export const SIGNED_OUT_LINKS = {
  ...basePath,
  initialRouteName: "Welcome",
  screens: toPathConfig(AUTH_ROUTES),
};

export const SIGNED_IN_LINKS = {
  ...basePath,
  // Puts the tabs under a linked screen, so that Back works.
  initialRouteName: "Tabs",
  screens: { Tabs: { screens: toPathConfig(TAB_ROUTES) }, ...toPathConfig(STACK_ROUTES) },
};

/** Returns the navigation state for `url` in `linkConfig`, or undefined if no screen has that link. */
export function parseLink(url, linkConfig) {
  const prefix = Platform.OS === "web" ? window.location.origin : APP_LINK_PREFIX;
  if (!url?.startsWith(prefix)) return undefined;
  const [path] = url.slice(prefix.length).split("#");
  return getStateFromPath(path, linkConfig);
}
