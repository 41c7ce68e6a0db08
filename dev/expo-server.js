import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { setTimeout as sleep } from "node:timers/promises";
import { OperatorError } from "../server/src/run-entry-point.js";

const MOBILE_DIRECTORY = new URL("../mobile/", import.meta.url);
const EXPO_CLI = createRequire(MOBILE_DIRECTORY).resolve("expo/bin/cli");
const READY_POLL_INTERVAL_MS = 250;

/** Starts Metro for the app's dev entry and resolves once it answers. */
export async function startExpoServer({ app, server, isLan }) {
  const hostOption = isLan ? "--lan" : "--localhost";
  const child = spawn(
    process.execPath,
    [EXPO_CLI, "start", "../dev/mobile", hostOption, "--port", String(app.port)],
    {
      // NativeWind resolves its config and style sheet from the working directory.
      cwd: MOBILE_DIRECTORY,
      stdio: ["ignore", "inherit", "inherit"],
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: server.url,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    },
  );
  process.once("exit", () => child.kill());
  const exited = once(child, "exit");

  while (!(await fetch(`http://localhost:${app.port}/status`).catch(() => null))) {
    const exitReason = child.exitCode ?? child.signalCode;
    if (exitReason !== null)
      throw new OperatorError(`Expo exited during start-up (${exitReason}).`);
    await sleep(READY_POLL_INTERVAL_MS);
  }

  return {
    exited,
    stop() {
      child.kill();
      return exited;
    },
  };
}
