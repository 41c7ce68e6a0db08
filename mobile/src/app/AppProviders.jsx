import { COLORS } from "@aflos/rules/colors";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ColorsContext } from "@/contexts/ColorsContext";
import { ServicesContext } from "@/contexts/ServicesContext";
import { translator } from "@/services/translator";
import { FormatsProvider } from "./FormatsProvider";

export function AppProviders({ services, children }) {
  const colors = useColorScheme() === "dark" ? COLORS.dark : COLORS.light;
  return (
    <ServicesContext value={services}>
      <ColorsContext value={colors}>
        <I18nextProvider i18n={translator}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <FormatsProvider>{children}</FormatsProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </ColorsContext>
    </ServicesContext>
  );
}
