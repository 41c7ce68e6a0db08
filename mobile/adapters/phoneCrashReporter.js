import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError, setUserId } from "@react-native-firebase/crashlytics";
import { logCrashReporter } from "./logCrashReporter";

export function createPhoneCrashReporter() {
  // A build without Google's service files has no Firebase app.
  if (getApps().length === 0) return logCrashReporter;

  // This call installs the handlers for uncaught errors.
  const crashlytics = getCrashlytics();
  return {
    setUserId: (userId) => setUserId(crashlytics, userId ?? ""),
    recordError: (error) => recordError(crashlytics, error),
  };
}
