import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { createTestEnvironment } from "./test-environment.js";
import { waitUntil } from "./wait-until.js";

export const SERVER_ENTRY = fileURLToPath(new URL("../../server/index.js", import.meta.url));

/**
 * Starts the production entry point as a child process, on the system clock.
 * `overrides` must hold DATABASE_URL and SMTP_URL. `stdout` is a child_process stdio value.
 */
export async function startServerProcess(
  overrides,
  { entry = SERVER_ENTRY, stdout = "ignore" } = {},
) {
  const environment = await createTestEnvironment(overrides);
  const child = spawn(process.execPath, [entry], {
    env: { ...process.env, ...environment },
    stdio: ["ignore", stdout, "inherit"],
  });
  const killChild = () => child.kill("SIGKILL");
  process.once("exit", killChild);
  const exited = once(child, "exit").finally(() => process.off("exit", killChild));
  const url = environment.PUBLIC_URL;

  async function isHealthy() {
    if (child.exitCode !== null) throw new Error(`${entry} exited with code ${child.exitCode}`);
    const response = await fetch(`${url}/health`).catch(() => null);
    return response?.ok;
  }
  await waitUntil(isHealthy, { timeoutMs: 60_000 });

  return {
    url,
    pid: child.pid,
    /** Resolves with the exit code. */
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}
