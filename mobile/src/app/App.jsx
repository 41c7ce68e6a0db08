import "@/styles/global.css";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { View } from "react-native";
import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { ToastHost } from "@/components/ui/ToastHost";
import { selectSignedInUserId, useSessionStore } from "@/contexts/sessionStore";
import { useStartup } from "@/hooks/useStartup";
import { AppProviders } from "./AppProviders";
import { CrashScreen } from "./CrashScreen";
import { SignedOutNavigator } from "./navigation/SignedOutNavigator";
import { SignedInApp } from "./SignedInApp";

preventAutoHideAsync();

/** `services` holds the platform's adapters; see adapters/phoneServices.js. */
export function App({ services }) {
  const isReady = useStartup(services);
  const userId = useSessionStore(selectSignedInUserId);

  useEffect(() => {
    services.crashReporter.setUserId(userId);
  }, [services, userId]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <StatusBar style="light" />
      <View className="flex-1 items-center bg-hairline">
        <View className="w-full max-w-[640px] flex-1 overflow-hidden bg-canvas">
          <ErrorBoundary fallback={CrashScreen}>
            {userId ? <SignedInApp key={userId} userId={userId} /> : <SignedOutNavigator />}
          </ErrorBoundary>
          <ToastHost />
        </View>
      </View>
    </AppProviders>
  );
}
