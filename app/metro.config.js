const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build ships its own copy of the barcode reader.
config.resolver.assetExts.push('wasm');

module.exports = config;
