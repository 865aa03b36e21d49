const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration for the Expo project at `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, 'theme/global.css'),
    configPath: path.join(projectRoot, 'tailwind.config.cjs'),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  });
};
