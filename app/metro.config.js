const { getDefaultConfig } = require('expo/metro-config');

// On Android, Expo's own fetch hands over a reply that was cut off as if it were whole. React Native's rejects it.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const config = getDefaultConfig(__dirname);
// The web build ships its own copy of the barcode reader.
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, not when the app starts.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } });

module.exports = config;
