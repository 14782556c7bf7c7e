// Fails when a bundle in dist/ contains a module that must not ship.
const assert = require("node:assert/strict");
const { readFileSync } = require("node:fs");
const path = require("node:path");

const EXPORT_DIRECTORY = path.join(__dirname, "../dist");
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|node_modules\/react-native-web)\//;

function readExportedJson(fileName) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), "utf8"));
}

const { fileMetadata } = readExportedJson("metadata.json");
for (const platform of ["ios", "android"]) {
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`);
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  assert(sources.includes("/index.tsx"), `Entry point not in the source map: platform=${platform}`);
  assert.deepEqual(unshippedSources, []);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, e2e/ or bench/`);
}
