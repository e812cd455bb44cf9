const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const REPOSITORY_ROOT = path.dirname(__dirname);
const GENERATED_DIRECTORIES =
  /[\\/](server[\\/]target|\.dev-data|dist-web|test-results)([\\/]|$)/;

/** Shared by the production project in the root and the project in dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList.push(GENERATED_DIRECTORIES);
  // NativeWind's default rem is 14; Tailwind's spacing scale assumes 16.
  return withNativeWind(config, { input: "./global.css", inlineRem: 16 });
};
