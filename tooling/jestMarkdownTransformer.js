const { createMarkdownModule } = require("./markdownModule");

module.exports = { process: (markdown) => ({ code: createMarkdownModule(markdown) }) };
