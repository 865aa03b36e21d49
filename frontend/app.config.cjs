const { createRunOncePlugin } = require('expo/config-plugins');

const createAppConfig = require('./createAppConfig.cjs');

// Expo applies expo-dev-client's plugin to every project that can resolve it, and the workspaces
// share node_modules. Registering its name keeps its URL scheme and local network permission out.
const withoutDevClient = createRunOncePlugin((config) => config, 'expo-dev-client');

const config = createAppConfig({
  name: 'Tuckreel',
  scheme: 'tuckreel',
  applicationId: 'com.tuckreel.app',
  assetDirectory: './assets',
});

module.exports = { ...config, plugins: [...config.plugins, withoutDevClient] };
