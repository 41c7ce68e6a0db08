const path = require("node:path");

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const UNTRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@formatjs",
  "@gorhom",
  "@shopify",
  "lucide-react-native",
  "nativewind",
  "standard-navigation",
];
const PRECOMPILED_PATHS = [
  "/react-native/Libraries/Renderer/implementations/",
  "/expo/virtual/streams",
];

// Far from Dutch time, so that any use of the device's zone shows.
process.env.TZ = "America/Los_Angeles";
process.env.EXPO_PUBLIC_API_URL = "https://aflos.example.test";

function createProject(platform) {
  const babelOptions = {
    configFile: path.join(ROOT_DIRECTORY, "mobile/babel.config.js"),
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    rootDir: ROOT_DIRECTORY,
    roots: ["<rootDir>/test/app"],
    transform: { "\\.m?[jt]sx?$": ["babel-jest", babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      ...PRECOMPILED_PATHS,
    ],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/app/support/empty-module.js",
      "^@/(.*)$": "<rootDir>/mobile/src/$1",
      // The source builds, as in Metro: worklets cannot be compiled from the CommonJS builds.
      "^(@gorhom/bottom-sheet|react-native-gesture-handler)$": "<rootDir>/node_modules/$1/src",
      "^react-native-gesture-handler/(ReanimatedSwipeable)$":
        "<rootDir>/node_modules/react-native-gesture-handler/src/components/$1",
    },
    setupFiles: [
      "<rootDir>/test/app/support/hermes-intl.js",
      "<rootDir>/mobile/adapters/intlPolyfills.js",
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/app/support/native-mocks.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/app/support/test-lifecycle.js"],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: 2,
  // With a cold cache, the first test also transpiles the modules that React Native loads lazily.
  testTimeout: 300_000,
};
