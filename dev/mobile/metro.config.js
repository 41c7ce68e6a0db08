const { createMetroConfig } = require("../../mobile/metro.base.config");

module.exports = createMetroConfig(__dirname);
