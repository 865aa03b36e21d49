import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { startHttpServer } from '../../test/support/httpServer.js';
import { createBoundedFetch } from './boundedFetch.js';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

let server;
afterEach(() => server.close());

async function fetchText(limits) {
  const response = await createBoundedFetch({ fetch, timeoutMs: 60_000, ...limits })(
    server.url,
    {},
  );
  return response.text();
}

test('times out an endless body after garbage collection', async () => {
  server = await startHttpServer((request, response) => {
    const timer = setInterval(() => response.write(' ', () => collectGarbage()), 100);
    response.on('close', () => clearInterval(timer));
  });
  await expect(fetchText({ timeoutMs: 1000 })).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('limits the body to maxBytes', async () => {
  server = await startHttpServer((request, response) => response.end('12345'));
  expect(await fetchText({ maxBytes: 5 })).toBe('12345');
  await expect(fetchText({ maxBytes: 4 })).rejects.toThrow('exceeds 4 bytes');
});

test('does not follow a redirect', async () => {
  server = await startHttpServer((request, response) =>
    response.writeHead(302, { location: '/next' }).end(),
  );
  await expect(fetchText()).rejects.toThrow();
  expect(server.requests).toHaveLength(1);
});
