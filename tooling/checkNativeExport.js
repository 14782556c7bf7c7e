// Fails when a bundle in dist/ is too large, or contains an unshipped or a duplicated module.
const assert = require("node:assert/strict");
const { readFileSync, statSync } = require("node:fs");
const path = require("node:path");

const EXPORT_DIRECTORY = path.join(__dirname, "../dist");
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|node_modules\/react-native-web)\//;
/** The library is one file, with an ES module build and a CommonJS build. */
const FORM_LIBRARY_PATTERN = /\/node_modules\/react-hook-form\//;
const BYTES_PER_MEGABYTE = 1_000_000;
/** Bytecode plus assets. */
const MAX_MEGABYTES = { ios: 6.5, android: 7.7 };

function readExportedJson(fileName) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), "utf8"));
}

function measureMegabytes({ bundle, assets }) {
  // Assets with equal content share one file.
  const fileNames = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const sizes = [...fileNames].map((name) => statSync(path.join(EXPORT_DIRECTORY, name)).size);
  return sizes.reduce((sum, size) => sum + size) / BYTES_PER_MEGABYTE;
}

const { fileMetadata } = readExportedJson("metadata.json");
for (const [platform, maxMegabytes] of Object.entries(MAX_MEGABYTES)) {
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`);
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  const formSources = sources.filter((source) => FORM_LIBRARY_PATTERN.test(source));
  const megabytes = measureMegabytes(fileMetadata[platform]);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} of ${maxMegabytes} MB`,
  );

  assert(sources.includes("/index.tsx"), `Entry point not in the source map: platform=${platform}`);
  assert(
    unshippedSources.length === 0,
    `Unshipped modules in the bundle: sources=${unshippedSources}`,
  );
  assert(formSources.length === 1, `Expected one copy of react-hook-form: sources=${formSources}`);
  assert(
    megabytes <= maxMegabytes,
    `Export too large: platform=${platform}, megabytes=${megabytes}`,
  );
}
