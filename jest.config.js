const { availableParallelism } = require("node:os");

const ESM_PACKAGES = [
  "@expo",
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "expo",
  "ky",
  "lucide-react-native",
  "nativewind",
  "react-native",
  "standard-navigation",
].join("|");

module.exports = {
  // The first test of a file includes the time to compile the app's modules.
  testTimeout: 120_000,
  // Jest's default, one less than the core count, runs in band on two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  globalSetup: "./tests/setup/globalSetup.js",
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: "react-native-worklets/jest/resolver.js",
    testMatch: ["**/*.test.ts?(x)"],
    modulePathIgnorePatterns: ["<rootDir>/(bench|dist|dist-web|e2e|server)/"],
    setupFiles: [
      "react-native-gesture-handler/jestSetup.js",
      "<rootDir>/tests/setup/deviceFetch.js",
    ],
    setupFilesAfterEnv: [
      "<rootDir>/tests/setup/nativeModules.js",
      "<rootDir>/tests/setup/environment.js",
    ],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/tests/setup/emptyModule.js",
      "^@/(.*)$": "<rootDir>/$1",
    },
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  })),
};
