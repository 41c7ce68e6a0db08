import { createPhoneCrashReporter } from "./phoneCrashReporter";
import { phoneSecureStore } from "./phoneSecureStore";

export const phoneServices = {
  secureStore: phoneSecureStore,
  crashReporter: createPhoneCrashReporter(),
};
