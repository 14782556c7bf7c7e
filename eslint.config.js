const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** A layer may import only the layers after it. */
const LAYERS = [
  "app",
  "components",
  "hooks",
  "context",
  "store",
  "content",
  "utils",
  "styles",
  "services",
  "domain",
];
/** The directories of components/. Each may import only those after it. */
const COMPONENT_SUBJECTS = [
  "home",
  "shell",
  "settings",
  "humidors",
  "imports",
  "seasoning",
  "calibration",
  "soak",
  "readings",
  "care",
  "tasks",
  "guidance",
  "advice",
  "charts",
  "drawings",
  "ui",
].map((subject) => `components/${subject}`);
const SHIPPED_FILES = ["index.tsx", "App.tsx", ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];
const UNSHIPPED_DIRECTORIES = ["dev", "test", "e2e", "bench"];

const NETWORK_MESSAGE = "Shipped code opens no network connection.";
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const NETWORK_FUNCTIONS = [
  "getExpoPushTokenAsync",
  "getDevicePushTokenAsync",
  "addPushTokenListener",
  "subscribeToTopicAsync",
  "setAutoServerRegistrationEnabledAsync",
  "downloadFileAsync",
  "sendBeacon",
  "openURL",
];

const HERMES_MESSAGE = "Hermes does not implement this API.";
const HERMES_MISSING_PROPERTIES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "crypto", property: "randomUUID" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "ListFormat" },
];

const importZones = [
  { target: ["index.tsx", "App.tsx"], from: UNSHIPPED_DIRECTORIES },
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), ...UNSHIPPED_DIRECTORIES],
  })),
  ...COMPONENT_SUBJECTS.slice(1).map((subject, index) => ({
    target: subject,
    from: COMPONENT_SUBJECTS.slice(0, index + 1),
  })),
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "test-results", "playwright-report"]),
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", "parent", ["sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          distinctGroup: false,
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: [{ name: "expo/fetch", message: NETWORK_MESSAGE }],
          patterns: [{ regex: "^node:", message: "A phone has no Node.js modules." }],
        },
      ],
      "no-restricted-properties": [
        "error",
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        ...NETWORK_FUNCTIONS.map((name) => ({
          selector: `Identifier[name="${name}"]`,
          message: NETWORK_MESSAGE,
        })),
        { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
        {
          selector:
            "CallExpression[callee.object.name='router'][callee.property.name=/^(navigate|push|replace|dismissTo)$/] > :matches(Literal, TemplateLiteral, ObjectExpression):first-child",
          message: "Build the path in utils/routes.ts.",
        },
      ],
    },
  },
  {
    files: ["domain/**/*.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^@?(react|expo|redux)",
              message: "domain/ is independent of React, Expo and Redux.",
            },
          ],
        },
      ],
    },
  },
]);
