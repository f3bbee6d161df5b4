const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build ships its own copy of the barcode reader.
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, not when the app starts.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } });

module.exports = config;
