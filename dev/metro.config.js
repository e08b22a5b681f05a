const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is in the parent directory, which is not a workspace and so is not watched by default.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList.push(/[\\/]\.venv[\\/]/);
// expo-sqlite runs SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
