const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "d3-",
  "internmap",
  "immer",
  "@reduxjs",
  "react-redux",
  "redux",
  "reselect",
  "color",
  "p-limit",
  "yocto-queue",
  "stemmer",
  "minisearch",
];

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.ts?(x)`),
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    transform: {
      // Applies the React Compiler to the project's sources, with the caller flag that Metro sets.
      "^(?!.*node_modules).*\\.tsx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
      "\\.md$": "<rootDir>/tooling/jestMarkdownTransformer.js",
      "\\.mjs$": "babel-jest",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  // The first render of the routes transforms the whole app.
  testTimeout: 180_000,
  // Platform-independent tests run once, on the iOS preset.
  projects: [
    createProject("ios", ["test"]),
    createProject("android", ["test/routes", "test/device", "test/integration"]),
  ],
};
