import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./support/chromium.js";

export default defineConfig({
  outputDir: "../../output/browser-tests",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // The server is plain JavaScript, which needs no transpiling.
  build: { external: ["**/{dev,rules,server}/**"] },
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    // A page lives for seconds, too short for the optimising compilers to repay their CPU time.
    launchOptions: getLaunchOptions([
      "--js-flags=--no-maglev --no-opt --min-semi-space-size=32",
      "--disable-gpu",
    ]),
  },
});
