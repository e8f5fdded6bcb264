const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is in the workspace root, which Metro does not watch by default.
config.watchFolders = [path.dirname(__dirname)];
// CanvasKit, which draws Skia in a browser, is served as a bundled asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
