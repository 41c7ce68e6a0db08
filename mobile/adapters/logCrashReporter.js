import { logger } from "@/utils/logger";

/** The crash reporter of browsers, and of phone builds without Firebase. */
export const logCrashReporter = {
  setUserId() {},
  recordError: (error) => logger.error(error),
};
