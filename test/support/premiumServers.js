import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { buildApp } from '@tuckreel/backend/app.js';
import { loadConfig } from '@tuckreel/backend/config.js';
import { createPool } from '@tuckreel/backend/database/pool.js';
import { createPremiumClients } from '@tuckreel/backend/premium/clients.js';
import { createPremiumFakes } from '@tuckreel/dev/server/premium/index.js';
import { TEST_LOGIN } from '@tuckreel/dev/server/premium/testLogin.js';
import { createApiClient } from '@tuckreel/frontend/services/api/apiClient.js';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { startHttpServer } from './httpServer.js';
import { postControl } from './postControl.js';
import { createTestDatabase } from './postgres.js';

/** Never contacted: like a load balancer, `submitConsent` forwards the callback to one API instance. */
const PUBLIC_API_URL = 'https://api.example.test';
const API_PROCESS_PATH = fileURLToPath(new URL('premiumApiProcess.js', import.meta.url));

/**
 * Starts a database, the premium fakes and one API instance. The result is that instance, with
 * controls for the fakes and `startApi` for further instances.
 */
export async function startPremiumServers({ sendRequest } = {}) {
  const database = await createTestDatabase();
  const fakesApp = Fastify().setValidatorCompiler(validatorCompiler);
  const fakesServer = await startHttpServer(fakesApp.routing);
  const fakes = await createPremiumFakes({
    appUrl: 'https://app.example.test',
    apiUrl: PUBLIC_API_URL,
    fakesUrl: fakesServer.url,
  });
  await fakesApp.register(fakes.routes).ready();
  const apiApps = [];
  const apiProcesses = [];

  const sendControl = (name, body) => postControl(fakesServer.url, name, body);
  const controls = {
    sendControl,
    issueReceipt: (fields) => sendControl('receipts', { store: 'google_play', ...fields }),
    expireReceipt: (receipt) => sendControl('receipts', { ...receipt, state: 'expired' }),
    getDriveFiles: (email) => fakes.state.getAccount(email).files,
  };

  /** `intercept(url, options)` may return a Response in place of the fake service's. */
  async function startApi({ environment, intercept, databaseUrl = database.databaseUrl } = {}) {
    const config = loadConfig({ ...fakes.environment, ...environment, DATABASE_URL: databaseUrl });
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
    const fetchPath = (path, options) => fetch(`${url}${path}`, { redirect: 'manual', ...options });
    return {
      ...controls,
      fetchPath,
      app,
      url,
      logLines,
      api: createApiClient({ baseUrl: url }),
      /** Resolves to the URL on which the browser ends. */
      async submitConsent(authorizationUrl, choices) {
        const response = await fetchPath(await submitConsentForm(authorizationUrl, choices));
        return response.headers.get('location');
      },
    };
  }

  async function startApiProcess() {
    const env = {
      ...process.env,
      ...fakes.environment,
      DATABASE_URL: database.databaseUrl,
      FAKES_URL: fakesServer.url,
      LOG_LEVEL: 'error',
    };
    const child = fork(API_PROCESS_PATH, { env });
    apiProcesses.push(child);
    const [{ url }] = await once(child, 'message');
    return {
      ...controls,
      api: createApiClient({ baseUrl: url }),
      async getPeakRssBytes() {
        child.send('report-memory');
        const [{ peakRssBytes }] = await once(child, 'message');
        return peakRssBytes;
      },
    };
  }

  async function stop() {
    for (const child of apiProcesses) child.kill();
    for (const app of apiApps) app.server.closeAllConnections();
    await Promise.all([...apiApps, fakesServer].map((server) => server.close()));
    await fakesApp.close();
    await database.drop();
  }

  return { ...(await startApi()), database, fakes, startApi, startApiProcess, stop };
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
