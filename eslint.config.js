import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

// A layer may import only the layers after it.
const APP_LAYERS = ["app", "components", "hooks", "contexts", "services", "utils"].map(
  (layer) => `mobile/src/${layer}`,
);

const IMPORT_ZONES = [
  { target: ["mobile", "server", "rules"], from: ["dev", "test", "bench"] },
  { target: ["server", "rules"], from: "mobile" },
  { target: ["mobile", "rules"], from: "server" },
  { target: "mobile/src", from: "mobile/adapters", message: "Only entries import adapters." },
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1) })),
];

const BROWSER_FILES = [
  "mobile/adapters/browser*",
  "mobile/**/*.web.{js,jsx}",
  "server/src/pages/static/**",
  "{bench,test/browser,test/screenshots}/**",
];
// Not globals.browser, because import/no-cycle serialises all globals once per import.
const BROWSER_GLOBALS = {
  document: false,
  getComputedStyle: false,
  KeyboardEvent: false,
  localStorage: false,
  location: false,
  matchMedia: false,
  requestAnimationFrame: false,
  window: false,
};

function forbidImports(group, message) {
  return { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] };
}

// Expo declares every browser global, although a phone has few of them.
function removeGlobals(config) {
  if (!config.languageOptions) return config;
  return { ...config, languageOptions: { ...config.languageOptions, globals: {} } };
}

export default defineConfig([
  globalIgnores(["**/dist", "**/output", "**/.expo", "mobile/android", "mobile/ios"]),
  expoConfig.map(removeGlobals),
  {
    languageOptions: { ecmaVersion: "latest", globals: globals["shared-node-browser"] },
    settings: {
      // Resolves "@/" and package exports; it checks no types.
      "import/resolver": { typescript: { project: "mobile/jsconfig.json" } },
      "import/ignore": ["node_modules"],
    },
    rules: {
      eqeqeq: "error",
      "no-shadow": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ["server/**", "dev/**", "test/**", "bench/**", "**/*.config.js"],
    languageOptions: { globals: globals.node },
    // These rules concern variables that Metro inlines.
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
  {
    files: ["mobile/**"],
    languageOptions: { globals: { __DEV__: false, process: false, require: false } },
  },
  { files: BROWSER_FILES, languageOptions: { globals: BROWSER_GLOBALS } },
  { files: ["test/app/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["rules/**"],
    rules: forbidImports(["react*", "expo*", "express", "pg", "node:*"], "rules/ is pure."),
  },
  {
    files: ["server/src/*/**"],
    ignores: ["**/*routes.js"],
    rules: forbidImports(["*routes.js"], "Imports run from routes to actions to queries."),
  },
  {
    files: ["server/src/**/*queries.js"],
    rules: forbidImports(
      ["*.js", "!*queries.js", "!*-sql.js"],
      "A queries file imports only other queries and SQL fragments.",
    ),
  },
]);
