import { startHttpServer } from '../../../test/support/httpServer.js';
import { createApiClient } from './apiClient.js';

const SESSION = { sessionToken: 'session-token' };

let server;
afterEach(() => server.close());

async function createClientFor(handleRequest, options) {
  server = await startHttpServer(handleRequest);
  return createApiClient({ baseUrl: server.url, ...options });
}

test('reports a closed connection as network_error', async () => {
  const api = await createClientFor((request) => request.socket.destroy());
  await expect(api.listBackups(SESSION)).rejects.toMatchObject({
    code: 'network_error',
    status: null,
  });
});

test('reports an interrupted download as network_error', async () => {
  const api = await createClientFor((request, response) => {
    response.writeHead(200, { 'content-length': 100 }).write('{', () => response.destroy());
  });
  await expect(api.downloadBackup('1', SESSION)).rejects.toMatchObject({
    code: 'network_error',
    status: null,
  });
});

test('reports a missing response as timeout', async () => {
  const api = await createClientFor(() => {}, { timeoutMs: 50 });
  await expect(api.listBackups(SESSION)).rejects.toMatchObject({ code: 'timeout', status: null });
});

test('reports an abort during a request as canceled', async () => {
  const controller = new AbortController();
  const api = await createClientFor(() => controller.abort());
  await expect(api.listBackups({ ...SESSION, signal: controller.signal })).rejects.toMatchObject({
    code: 'canceled',
    status: null,
  });
});

describe.each([200, 403, 502])('an HTML page with status %i', (status) => {
  test.each([
    ['fetchMetadata', (api) => api.fetchMetadata('https://example.test/')],
    ['deleteSession', (api) => api.deleteSession(SESSION)],
    ['uploadBackup', (api) => api.uploadBackup('{}', SESSION)],
    ['downloadBackup', (api) => api.downloadBackup('1', SESSION)],
  ])('is an invalid_response to %s', async (name, callApi) => {
    const api = await createClientFor((request, response) => {
      response.writeHead(status, { 'content-type': 'text/html' }).end('<h1>Guest Wi-Fi</h1>');
    });
    await expect(callApi(api)).rejects.toMatchObject({ code: 'invalid_response', status });
  });
});
