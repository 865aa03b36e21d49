const createMetroConfig = require('@tuckreel/frontend/createMetroConfig.cjs');

const config = createMetroConfig(__dirname);
// The web build of expo-sqlite loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
