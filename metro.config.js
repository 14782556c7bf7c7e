const { createMetroConfig } = require("./tooling/metroConfig");

module.exports = createMetroConfig(__dirname);
