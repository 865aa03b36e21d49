import cors from '@fastify/cors';
import { buildApp } from '@tuckreel/backend/app.js';
import { loadConfig } from '@tuckreel/backend/config.js';
import { createPool } from '@tuckreel/backend/database/pool.js';
import { createPremiumClients } from '@tuckreel/backend/premium/clients.js';

import { findFreePort } from '../launcher/network.js';
import { createDevHttpClient } from './devHttpClient.js';
import { buildFakesApp } from './fakesApp.js';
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
export async function startDevServers({
  databaseUrl,
  isOffline = true,
  lanHost,
  ports = {},
  stateDirectory,
  environment,
}) {
  const appPort = ports.app ?? DEFAULT_APP_PORT;
  const apiPort = ports.api ?? (await findFreePort());
  const fakesPort = ports.fakes ?? (await findFreePort());
  const listenHost = lanHost ? '0.0.0.0' : '127.0.0.1';
  const publicHost = lanHost ?? 'localhost';
  // The browser build of SQLite needs a secure context, which a LAN address over HTTP is not.
  const appUrl = `http://localhost:${appPort}`;
  const apiUrl = `http://${publicHost}:${apiPort}`;
  const fakesUrl = `http://${publicHost}:${fakesPort}`;
  const appOrigins = [appUrl, `http://127.0.0.1:${appPort}`];

  const premiumFakes = await createPremiumFakes({ appUrl, apiUrl, fakesUrl, stateDirectory });
  const config = loadConfig({
    ...DEV_ENVIRONMENT,
    ...premiumFakes.environment,
    ...environment,
    DATABASE_URL: databaseUrl,
  });
  const pool = createPool({ databaseUrl });
  const catalog = createCatalog({ isOffline });
  const httpClient = createDevHttpClient({ catalog, fakesPort, isOffline });
  const { sendRequest } = httpClient;

  const fakesApp = buildFakesApp({ appOrigins, catalog, premiumFakes, sendRequest });
  const premiumClients = createPremiumClients(config, premiumFakes.transport);
  const apiApp = buildApp({ config, pool, sendRequest, ...premiumClients });
  apiApp.register(cors, { origin: appOrigins, methods: '*', maxAge: PREFLIGHT_MAX_AGE_SECONDS });

  async function stop() {
    await Promise.all([fakesApp.close(), apiApp.close(), httpClient.close()]);
    await pool.end();
  }

  try {
    await fakesApp.listen({ host: listenHost, port: fakesPort });
    await apiApp.listen({ host: listenHost, port: apiPort });
  } catch (error) {
    await stop();
    throw error;
  }
  return { appUrl, apiUrl, fakesUrl, listenHost, stop };
}
