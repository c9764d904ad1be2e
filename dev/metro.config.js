const path = require('node:path');

const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The browser build of expo-sqlite loads a WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = config;
