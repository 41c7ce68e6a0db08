import { createNavigationContainerRef, findFocusedRoute } from "@react-navigation/native";
import { parseLink, SIGNED_IN_LINKS } from "./links";
import { getRouteRole, TAB_ROUTES } from "./routes";

/** The signed-in navigator; not ready while signed out or starting. */
export const navigationRef = createNavigationContainerRef();

// Where the signed-in navigator starts. With a `userId`, it applies to that account only.
let destination = null;

export function getDestination(userId) {
  const isForAnotherUser = destination?.userId && destination.userId !== userId;
  return isForAnotherUser ? undefined : destination?.state;
}

export function getDestinationRole(userId) {
  const state = getDestination(userId);
  return state && getRouteRole(findFocusedRoute(state).name);
}

export function clearDestination() {
  destination = null;
}

export function rememberLink(url) {
  const state = parseLink(url, SIGNED_IN_LINKS);
  if (state) destination = { state };
}

export function rememberCurrentScreens(userId) {
  if (navigationRef.isReady()) destination = { state: navigationRef.getRootState(), userId };
}

/** Opens any tab or stack screen from anywhere. While signed out, it opens after sign-in. */
export function openScreen(name, params) {
  const isTab = name in TAB_ROUTES;
  if (!navigationRef.isReady()) {
    const routes = isTab
      ? [{ name: "Tabs", state: { routes: [{ name, params }] } }]
      : [{ name: "Tabs" }, { name, params }];
    destination = { state: { routes } };
  } else if (isTab) {
    navigationRef.navigate("Tabs", { screen: name, params }, { pop: true });
  } else {
    navigationRef.navigate(name, params);
  }
}
