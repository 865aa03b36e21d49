import { createGoogleDrive } from '../drive/googleDrive.js';
import { createAppStoreClient } from '../receipts/appStoreClient.js';
import { createGooglePlayClient } from '../receipts/googlePlayClient.js';
import { createModelClient } from '../suggestions/modelClient.js';

/**
 * Builds the clients that `buildApp` takes. The client of an unconfigured service is undefined.
 *
 * @param {object} config From `loadConfig`.
 * @param {object} [transport]
 * @param {typeof fetch} [transport.fetch] Sends every request that the clients make.
 * @param {object} [transport.oauthEndpoints] The `endpoints` option of Google's OAuth2Client.
 */
export function createPremiumClients(config, { fetch = globalThis.fetch, oauthEndpoints } = {}) {
  return {
    storeClients: {
      app_store: config.APP_STORE_BUNDLE_ID && createAppStoreClient({ config, fetch }),
      google_play: config.GOOGLE_PLAY_PACKAGE_NAME && createGooglePlayClient({ config, fetch }),
    },
    driveClient: config.DRIVE_CLIENT_ID && createGoogleDrive({ config, fetch, oauthEndpoints }),
    modelClient: config.MODEL_BASE_URL && createModelClient({ config, fetch }),
  };
}
