import { existsSync } from "node:fs";
import path from "node:path";

// The headless shell has no browser UI, so it takes less CPU time per window.
const COMMAND_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];
const MACOS_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

const DISABLED_FEATURES = [
  // Chromium preloads these parts of its own UI for each window, at over a CPU second each time.
  "InitialWebUI",
  "PreloadTopChromeWebUI",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  "SpareRendererForSitePerProcess",
  // The flag replaces Playwright's own, so these repeat what it disables.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsUpgrades",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "Translate",
];

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = process.env.PATH.split(path.delimiter);
  const commandPaths = COMMAND_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = [...commandPaths, ...MACOS_PATHS].find(existsSync);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

export function getLaunchOptions(extraArguments = []) {
  return {
    executablePath: findChromium(),
    args: [`--disable-features=${DISABLED_FEATURES.join(",")}`, ...extraArguments],
  };
}
