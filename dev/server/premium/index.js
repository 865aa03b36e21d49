import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import formBody from '@fastify/formbody';

import { appStoreRoutes } from './appStore.js';
import { premiumControlRoutes } from './controlRoutes.js';
import { driveRoutes } from './drive.js';
import { googlePlayRoutes } from './googlePlay.js';
import { modelRoutes } from './model.js';
import { oauthRoutes } from './oauth.js';
import { getPremiumEnvironment } from './settings.js';
import { openState } from './state.js';
import { createFakesTransport } from './transport.js';

/**
 * Creates the fake Google sign-in, Drive, App Store, Google Play and model.
 *
 * @param {{ appUrl: string, apiUrl: string, fakesUrl: string, stateDirectory?: string }} options
 *   Without `stateDirectory`, the state is temporary.
 * @returns {Promise<{ routes: Function, environment: object, transport: object, state: object }>}
 *   `routes` is a plugin for the fakes server, `environment` is for `loadConfig`, and `transport`
 *   is for `createPremiumClients`.
 */
export async function createPremiumFakes({ appUrl, apiUrl, fakesUrl, stateDirectory }) {
  const directory = stateDirectory ?? (await mkdtemp(join(tmpdir(), 'tuckreel-fakes-')));
  const state = await openState(directory);
  const environment = getPremiumEnvironment({ state, appUrl, apiUrl });

  async function routes(app) {
    app.addHook('onSend', async (request) => {
      if (request.method !== 'GET') state.save();
    });
    if (!stateDirectory) app.addHook('onClose', () => rm(directory, { recursive: true }));

    app.register(formBody);
    app.register(oauthRoutes, { state, redirectUrl: environment.DRIVE_REDIRECT_URL });
    app.register(driveRoutes, { state, prefix: '/www.googleapis.com' });
    app.register(googlePlayRoutes, { state, prefix: '/androidpublisher.googleapis.com' });
    app.register(appStoreRoutes, { state, prefix: '/api.storekit-sandbox.apple.com' });
    app.register(modelRoutes);
    app.register(premiumControlRoutes, { state });
  }

  return { routes, environment, state, transport: createFakesTransport(fakesUrl) };
}
