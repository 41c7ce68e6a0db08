import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";
import { Linking } from "react-native";
import { useAccount } from "@/hooks/useAccount";
import { APP_LINK_PREFIX, SIGNED_OUT_LINKS } from "@/services/links";
import { rememberLink } from "@/services/navigation";
import { SignInScreen } from "../auth/SignInScreen";
import { WelcomeScreen } from "../auth/WelcomeScreen";
import { useContainerProps } from "./useContainerProps";

const Stack = createNativeStackNavigator();
const LINKING = { prefixes: [APP_LINK_PREFIX], config: SIGNED_OUT_LINKS };
const SIGN_IN_STATE = { routes: [{ name: "Welcome" }, { name: "SignIn" }] };

export function SignedOutNavigator() {
  const containerProps = useContainerProps();
  const hasSessionExpired = useAccount() !== null;

  useEffect(() => {
    const subscription = Linking.addEventListener("url", ({ url }) => rememberLink(url));
    return () => subscription.remove();
  }, []);

  return (
    <NavigationContainer
      {...containerProps}
      linking={LINKING}
      initialState={hasSessionExpired ? SIGN_IN_STATE : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
