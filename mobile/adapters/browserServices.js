import AsyncStorage from "@react-native-async-storage/async-storage";
import { UNSUPPORTED_PUSH_CHANNEL } from "@/services/PushChannel";
import { browserFileExporter } from "./browserFileExporter";
import { deviceLocation } from "./deviceLocation";
import { logCrashReporter } from "./logCrashReporter";

export const browserServices = {
  // A browser has no keychain. This is localStorage, so a link from a mail opens signed in.
  secureStore: AsyncStorage,
  crashReporter: logCrashReporter,
  fileExporter: browserFileExporter,
  location: deviceLocation,
  pushChannel: UNSUPPORTED_PUSH_CHANNEL,
};
