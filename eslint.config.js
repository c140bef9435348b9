import js from "@eslint/js";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

// Each layer may import only the layers after it.
const APP_LAYERS = [
  ["navigation"],
  ["screens"],
  ["sections"],
  ["sheets", "dialogs"],
  ["components"],
  ["hooks"],
  ["sync"],
  ["stores"],
  ["services"],
  ["styles", "locales", "assets", "utils"],
];
const SERVER_LAYERS = [
  ["routes", "sockets", "commands"],
  ["jobs"],
  ["pages"],
  ["schemas"],
  ["middlewares"],
  ["controllers"],
  ["serializers"],
  ["queries"],
  ["gateways"],
  ["utils"],
];
const TEST_FILES = ["**/test/**/*.{js,jsx,cjs}", "**/*.test.{js,jsx}"];

function createLayerZones(sourceDirectory, layers) {
  const resolvePaths = (names) =>
    names.map((name) => `${sourceDirectory}/${name}`);
  return layers.slice(1).map((names, index) => ({
    target: resolvePaths(names),
    from: resolvePaths(layers.slice(0, index + 1).flat()),
  }));
}

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/.data/", "**/test-results/"]),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    // Imports are checked against the workspaces only, which keeps lint fast.
    settings: { "import/ignore": ["node_modules/(?!@porchside/)"] },
    rules: {
      "import/named": "error",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "prefer-const": "error",
    },
  },
  {
    files: [
      "{bench,dev,e2e,server}/**/*.js",
      "**/*.config.{js,cjs}",
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
    rules: {
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
    },
  },
  {
    files: ["app/test/**/*.{js,jsx,cjs}"],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["{bench,e2e,server}/**/*.js"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
  {
    files: ["{app,common,server}/**/*.{js,jsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [
            ...createLayerZones("app/src", APP_LAYERS),
            ...createLayerZones("server/src", SERVER_LAYERS),
            ...createLayerZones("app/src", [
              ["hooks", "sync", "stores", "services"],
              ["components"],
            ]),
            {
              target: ["app", "common", "server"],
              from: ["bench", "dev", "e2e"],
            },
            { target: ["app", "common"], from: "server" },
            { target: ["server", "common"], from: "app" },
          ],
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "react-native",
              importNames: ["Alert", "Modal"],
              message:
                "Native overlays cover the 988 button. Use Sheet or Dialog.",
            },
            {
              name: "lucide-react-native",
              message:
                "Import lucide-react-native/icons/NAME to keep the bundle small.",
            },
          ],
          patterns: [
            {
              group: ["@porchside/*", "!@porchside/common"],
              message: "Production code imports no workspace except common.",
            },
          ],
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Identifier[name=/^(__DEV__|NODE_ENV)$/]",
          message:
            "Production code has no development mode. Pass a stand-in from dev/.",
        },
      ],
    },
  },
]);
