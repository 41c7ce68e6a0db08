import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

export const ROOT_DIRECTORY = path.join(import.meta.dirname, "../..");

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const BASE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_DOTENV: "1",
  EXPO_PUBLIC_API_URL: undefined,
};

/** Runs the Expo CLI in mobile/ and returns its standard output. Throws if it fails. */
export function runExpo(commandArguments) {
  return execFileSync(process.execPath, [EXPO_CLI, ...commandArguments], {
    cwd: path.join(ROOT_DIRECTORY, "mobile"),
    env: { ...process.env, ...BASE_ENVIRONMENT },
    encoding: "utf8",
    stdio: "pipe",
  });
}
