const { getDefaultConfig } = require("expo/metro-config");

/** Returns Expo's Metro configuration for `projectRoot`, extended with markdown imports. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.sourceExts.push("md");
  config.transformer.babelTransformerPath = require.resolve("./metroTransformer");
  return config;
}

module.exports = { createMetroConfig };
