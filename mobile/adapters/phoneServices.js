import { Linking } from "react-native";
import { deviceLocation } from "./deviceLocation";
import { createPhoneCrashReporter } from "./phoneCrashReporter";
import { phoneFileExporter } from "./phoneFileExporter";
import { createPhonePushChannel } from "./phonePushChannel";
import { phoneSecureStore } from "./phoneSecureStore";

export const phoneServices = {
  secureStore: phoneSecureStore,
  crashReporter: createPhoneCrashReporter(),
  fileExporter: phoneFileExporter,
  location: { ...deviceLocation, openSettings: () => Linking.openSettings() },
  pushChannel: createPhonePushChannel(),
};
