import cors from '@fastify/cors';
import { buildApp } from '@tuckreel/backend/app.js';
import { loadConfig } from '@tuckreel/backend/config.js';
import { createPool } from '@tuckreel/backend/database/pool.js';
import { createPremiumClients } from '@tuckreel/backend/premium/clients.js';

import { createDevHttpClient } from './devHttpClient.js';
import { buildFakesApp } from './fakesApp.js';
import { startHttpListener } from './httpListener.js';
import { createCatalog } from './platforms/catalog.js';
import { createPremiumFakes } from './premium/index.js';

const DEFAULT_APP_PORT = 8081;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

const DEV_ENVIRONMENT = {
  LOG_LEVEL: 'error',
  // Parallel browser tests share one client address.
  METADATA_RATE_LIMIT_PER_MINUTE: '1000000',
  // A change made through a control route must show in the next lookup.
  METADATA_CACHE_TTL_SECONDS: '0',
};

/** Builds the API and the fakes for the URLs at which they are served. */
async function buildApps(
  { appUrl, apiUrl, fakesUrl },
  { databaseUrl, isOffline = true, stateDirectory, environment },
) {
  const appOrigins = [appUrl, appUrl.replace('localhost', '127.0.0.1')];
  const premiumFakes = await createPremiumFakes({ appUrl, apiUrl, fakesUrl, stateDirectory });
  const config = loadConfig({
    ...DEV_ENVIRONMENT,
    ...premiumFakes.environment,
    ...environment,
    DATABASE_URL: databaseUrl,
  });
  const pool = createPool({ databaseUrl });
  const catalog = createCatalog({ isOffline });
  const httpClient = createDevHttpClient({ catalog, fakesPort: new URL(fakesUrl).port, isOffline });
  const { sendRequest } = httpClient;

  const fakesApp = buildFakesApp({ appOrigins, catalog, premiumFakes, sendRequest });
  const premiumClients = createPremiumClients(config, premiumFakes.transport);
  const apiApp = buildApp({ config, pool, sendRequest, ...premiumClients });
  apiApp.register(cors, { origin: appOrigins, methods: '*', maxAge: PREFLIGHT_MAX_AGE_SECONDS });
  apiApp.addHook('onClose', () => Promise.all([httpClient.close(), pool.end()]));

  await Promise.all([apiApp.ready(), fakesApp.ready()]);
  return { apiApp, fakesApp };
}

/**
 * Starts the real API and the fakes server.
 *
 * @param {object} options
 * @param {string} options.databaseUrl A migrated database.
 * @param {boolean} [options.isOffline]
 * @param {string} [options.lanHost] Listens on every interface and uses this host in URLs.
 * @param {{ app?: number, api?: number, fakes?: number }} [options.ports] `api` and `fakes`
 *   default to free ports.
 * @param {string} [options.stateDirectory] Keeps the fake drive's files between runs.
 * @param {Record<string, string>} [options.environment] Overrides the API's settings.
 * @returns {Promise<{ appUrl: string, apiUrl: string, fakesUrl: string, listenHost: string,
 *   stop: () => Promise<void> }>}
 */
export async function startDevServers({ lanHost, ports = {}, ...appOptions }) {
  const listenHost = lanHost ? '0.0.0.0' : '127.0.0.1';
  const publicHost = lanHost ?? 'localhost';
  const openResources = [];

  async function stop() {
    for (const resource of openResources.splice(0)) await resource.close();
  }

  try {
    const apiListener = await startHttpListener({ host: listenHost, port: ports.api });
    openResources.push(apiListener);
    const fakesListener = await startHttpListener({ host: listenHost, port: ports.fakes });
    openResources.push(fakesListener);

    const urls = {
      // The browser build of SQLite needs a secure context, which a LAN address over HTTP is not.
      appUrl: `http://localhost:${ports.app ?? DEFAULT_APP_PORT}`,
      apiUrl: `http://${publicHost}:${apiListener.port}`,
      fakesUrl: `http://${publicHost}:${fakesListener.port}`,
    };
    const { apiApp, fakesApp } = await buildApps(urls, appOptions);
    openResources.push(apiApp, fakesApp);
    apiListener.setHandler(apiApp.routing);
    fakesListener.setHandler(fakesApp.routing);
    return { ...urls, listenHost, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
