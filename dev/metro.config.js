const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// CanvasKit, which draws Skia in a browser, is served as a bundled asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
