import { buildApp } from '@tuckreel/backend/app.js';
import { loadConfig } from '@tuckreel/backend/config.js';
import { createPool } from '@tuckreel/backend/database/pool.js';
import { createPremiumClients } from '@tuckreel/backend/premium/clients.js';
import { startHttpListener } from '@tuckreel/dev/server/httpListener.js';
import { createPremiumFakes } from '@tuckreel/dev/server/premium/index.js';
import { TEST_LOGIN } from '@tuckreel/dev/server/premium/testLogin.js';
import { createApiClient } from '@tuckreel/frontend/services/api/apiClient.js';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { forkServer } from './childProcess.js';
import { postControl } from './postControl.js';
import { createTestDatabase } from './postgres.js';

/** Never contacted: like a load balancer, `submitConsent` forwards the callback to one API instance. */
const PUBLIC_API_URL = 'https://api.example.test';
const API_PROCESS_URL = new URL('premiumApiProcess.js', import.meta.url);

/** A loaded machine can exceed the production timeouts. */
const LONG_TIMEOUTS = {
  METADATA_TIMEOUT_MS: '600000',
  MODEL_TIMEOUT_MS: '600000',
  SERVICE_TIMEOUT_MS: '600000',
};

/**
 * Starts a database, the premium fakes and one API instance. The result is that instance, with
 * controls for the fakes and `startApi` for further instances.
 */
export async function startPremiumServers({ sendRequest } = {}) {
  const database = await createTestDatabase();
  const fakesApp = Fastify().setValidatorCompiler(validatorCompiler);
  const fakesListener = await startHttpListener();
  const fakesUrl = `http://127.0.0.1:${fakesListener.port}`;
  const fakes = await createPremiumFakes({
    appUrl: 'https://app.example.test',
    apiUrl: PUBLIC_API_URL,
    fakesUrl,
  });
  await fakesApp.register(fakes.routes).ready();
  fakesListener.setHandler(fakesApp.routing);
  const baseEnvironment = { ...fakes.environment, ...LONG_TIMEOUTS };
  const apiApps = [];
  const apiProcesses = [];

  const sendControl = (name, body) => postControl(fakesUrl, name, body);
  const controls = {
    sendControl,
    issueReceipt: (fields) => sendControl('receipts', { store: 'google_play', ...fields }),
    expireReceipt: (receipt) => sendControl('receipts', { ...receipt, state: 'expired' }),
    getDriveFiles: (email) => fakes.state.getAccount(email).files,
  };

  function connectToApi(url) {
    const fetchPath = (path, options) => fetch(`${url}${path}`, { redirect: 'manual', ...options });
    return {
      ...controls,
      url,
      fetchPath,
      api: createApiClient({ baseUrl: url }),
      /** Resolves to the URL on which the browser ends. */
      async submitConsent(authorizationUrl, choices) {
        const response = await fetchPath(await submitConsentForm(authorizationUrl, choices));
        return response.headers.get('location');
      },
    };
  }

  /** `intercept(url, options)` may return a Response in place of the fake service's. */
  async function startApi({ environment, intercept, databaseUrl = database.databaseUrl } = {}) {
    const config = loadConfig({ ...baseEnvironment, ...environment, DATABASE_URL: databaseUrl });
    const clients = createPremiumClients(config, {
      ...fakes.transport,
      fetch: async (url, options) =>
        (await intercept?.(String(url), options)) ?? fakes.transport.fetch(url, options),
    });
    const pool = createPool({ databaseUrl });
    const logLines = [];
    const logStream = { write: (line) => logLines.push(line) };
    const app = buildApp({ config, pool, sendRequest, logStream, ...clients });
    app.addHook('onClose', () => pool.end());
    apiApps.push(app);

    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    return { ...connectToApi(url), app, logLines, stop: () => closeApp(app) };
  }

  async function startApiProcess({ environment } = {}) {
    const env = {
      ...process.env,
      ...baseEnvironment,
      ...environment,
      DATABASE_URL: database.databaseUrl,
      FAKES_URL: fakesUrl,
      LOG_LEVEL: 'error',
    };
    const apiProcess = await forkServer(API_PROCESS_URL, [], { env });
    apiProcesses.push(apiProcess);
    return {
      ...connectToApi(apiProcess.url),
      getPeakRssBytes: apiProcess.requestReport,
      stop: apiProcess.stop,
    };
  }

  async function stop() {
    await Promise.all(apiProcesses.map((apiProcess) => apiProcess.stop()));
    await Promise.all([...apiApps.map(closeApp), fakesListener.close()]);
    await fakesApp.close();
    await database.drop();
  }

  return { ...(await startApi()), database, fakes, startApi, startApiProcess, stop };
}

async function closeApp(app) {
  app.server.closeAllConnections();
  await app.close();
}

/** Submits the fake consent page. Resolves to the path and query of the API's callback. */
export async function submitConsentForm(
  authorizationUrl,
  { email = TEST_LOGIN.email, error } = {},
) {
  const body = new URLSearchParams({
    email,
    password: TEST_LOGIN.password,
    decision: error === 'canceled' ? 'cancel' : 'allow',
  });
  if (error !== 'permission_missing') body.set('drivePermission', 'on');
  const response = await fetch(authorizationUrl, { method: 'POST', body, redirect: 'manual' });
  return response.headers.get('location').replace(PUBLIC_API_URL, '');
}
