import Constants from "expo-constants";
import { logCrashReporter } from "./logCrashReporter";

export function createPhoneCrashReporter() {
  if (!Constants.expoConfig.extra.hasFirebase) return logCrashReporter;

  // Not a static import: loading it throws in a build that has not linked Firebase.
  const { getCrashlytics, recordError, setUserId } = require("@react-native-firebase/crashlytics");
  // This call installs the handlers for uncaught errors.
  const crashlytics = getCrashlytics();
  return {
    setUserId: (userId) => setUserId(crashlytics, userId ?? ""),
    recordError: (error) => recordError(crashlytics, error),
  };
}
