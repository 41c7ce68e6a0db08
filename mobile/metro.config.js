const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// The address is inlined into the code, but is not part of Metro's cache key.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? "";

module.exports = withNativeWind(config, {
  input: path.join(__dirname, "src/styles/global.css"),
  configPath: path.join(__dirname, "tailwind.config.js"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
