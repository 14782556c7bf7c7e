const { getDefaultConfig } = require("expo/metro-config");

/**
 * Packages with an ES module build and a CommonJS build, of which Metro would bundle both:
 * `@hookform/resolvers/zod` is CommonJS on phones, and `inlineRequires` turns one of Redux
 * Toolkit's imports of immer into a `require`.
 */
const DUAL_PACKAGES = ["immer", "react-hook-form"];

/** Resolves each of `DUAL_PACKAGES` with the "import" condition, whichever module requests it. */
function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || DUAL_PACKAGES.includes(moduleName);
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
}

/** Returns Expo's Metro configuration for `projectRoot`, with the project's additions. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.sourceExts.push("md");
  config.resolver.resolveRequest = resolveRequest;
  config.transformer.babelTransformerPath = require.resolve("./metroTransformer");
  // Each module is evaluated on first use instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
