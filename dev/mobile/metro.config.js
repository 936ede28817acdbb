const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs on WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
// The fakes and fixtures are outside every workspace.
config.watchFolders.push(require('node:path').join(__dirname, '..'));

module.exports = config;
