/** Returns the source of a JavaScript module that exports `markdown` as a string. */
function createMarkdownModule(markdown) {
  return `module.exports = ${JSON.stringify(markdown)};`;
}

module.exports = { createMarkdownModule };
