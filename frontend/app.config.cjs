const createAppConfig = require('./createAppConfig.cjs');

module.exports = createAppConfig({
  name: 'Tuckreel',
  scheme: 'tuckreel',
  applicationId: 'com.tuckreel.app',
  assetDirectory: './assets',
});
