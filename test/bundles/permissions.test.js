import assert from "node:assert/strict";
import { test } from "node:test";
import { runExpo } from "./run-expo.js";

// Runs the config plugins as prebuild does, without writing the native projects.
const config = JSON.parse(runExpo(["config", "--type", "introspect", "--json"]));

test("iOS asks only for the location, while the app is in use", () => {
  const usageKeys = Object.keys(config.ios.infoPlist).filter((key) =>
    key.endsWith("UsageDescription"),
  );
  // expo-dev-client adds the local network key, and strips it from release builds.
  assert.deepEqual(usageKeys.sort(), [
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
  ]);
});

test("Android asks for no storage access or background location", () => {
  const permissions = config._internal.modResults.android.manifest.manifest["uses-permission"]
    .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
    .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));
  assert.deepEqual(permissions.sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "VIBRATE",
  ]);
});
