import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useIsRestoring } from "@tanstack/react-query";
import { Keyboard } from "react-native";
import { setActiveRole } from "@/contexts/sessionStore";
import { APP_LINK_PREFIX, SIGNED_IN_LINKS } from "@/services/links";
import { clearDestination, getDestination, navigationRef } from "@/services/navigation";
import { getRouteRole } from "@/services/routes";
import { renderScreenLayout } from "./renderScreenLayout";
import { STACK_SCREENS } from "./screens";
import { TabNavigator } from "./TabNavigator";
import { useContainerProps } from "./useContainerProps";

const Stack = createNativeStackNavigator();
const LINKING = { prefixes: [APP_LINK_PREFIX], config: SIGNED_IN_LINKS };
// iOS 26 would also take a drag on a slider for a swipe back, so only the edge starts one.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
// A tapped push or link can cover a screen whose keyboard is open.
const SCREEN_LISTENERS = { blur: () => Keyboard.dismiss() };
// An explicit initial state keeps the app's opening link from reopening at a later sign-in.
const HOME_STATE = { routes: [{ name: "Tabs" }] };

function activateRoleOfCurrentRoute() {
  setActiveRole(getRouteRole(navigationRef.getCurrentRoute()?.name));
}

export function SignedInNavigator({ userId, onReady }) {
  const containerProps = useContainerProps();
  const isRestoringCache = useIsRestoring();

  function handleReady() {
    clearDestination();
    onReady();
  }

  if (isRestoringCache) return null;
  return (
    <NavigationContainer
      {...containerProps}
      ref={navigationRef}
      linking={LINKING}
      initialState={getDestination(userId) ?? HOME_STATE}
      onReady={handleReady}
      onStateChange={activateRoleOfCurrentRoute}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenListeners={SCREEN_LISTENERS}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(STACK_SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
