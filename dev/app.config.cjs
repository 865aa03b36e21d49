const createAppConfig = require('@tuckreel/frontend/createAppConfig.cjs');

const ASSET_DIRECTORY = '../frontend/assets';

module.exports = {
  ...createAppConfig({
    name: 'Tuckreel Dev',
    // The iOS share extension opens its app by scheme, so the release's scheme cannot be reused.
    scheme: 'tuckreel-dev',
    applicationId: 'com.tuckreel.app.dev',
    assetDirectory: ASSET_DIRECTORY,
  }),
  platforms: ['android', 'ios', 'web'],
  web: { favicon: `${ASSET_DIRECTORY}/favicon.png` },
};
