const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// SQLite and Skia are WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
