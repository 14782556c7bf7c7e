const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const { createMarkdownModule } = require("./markdownModule");

const defaultConfig = getDefaultConfig(path.dirname(__dirname));
const expoTransformer = require(defaultConfig.transformer.babelTransformerPath);

module.exports = {
  ...expoTransformer,
  transform: (file) =>
    expoTransformer.transform(
      file.filename.endsWith(".md") ? { ...file, src: createMarkdownModule(file.src) } : file,
    ),
};
