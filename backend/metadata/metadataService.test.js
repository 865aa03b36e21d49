import { setTimeout as sleep } from 'node:timers/promises';

import { startHttpServer } from '../../test/support/httpServer.js';
import { sendPage } from '../../test/support/metadataApi.js';
import { createHttpClient } from './httpClient.js';
import { createMetadataService } from './metadataService.js';

let upstream;
let httpClient;
let handleRequest;

const sendClip = (request, response) => sendPage(response, `Clip ${request.url}`);

beforeEach(async () => {
  handleRequest = sendClip;
  upstream = await startHttpServer((request, response) => handleRequest(request, response));
  httpClient = createHttpClient({ isAllowedAddress: (address) => address === '127.0.0.1' });
});

afterEach(() => Promise.all([httpClient.close(), upstream.close()]));

function createTitleGetter(options) {
  const { sendRequest } = httpClient;
  const service = createMetadataService({
    sendRequest,
    timeoutMs: 50_000,
    cacheTtlMs: 600_000,
    ...options,
  });
  return async (path) => (await service.getMetadata(upstream.url + path)).title;
}

const getRequestedPaths = () => upstream.requests.map((request) => request.url);

test('serves a repeated lookup from the cache', async () => {
  const getTitle = createTitleGetter();
  await getTitle('/a');

  expect(await getTitle('/a')).toBe('Clip /a');
  expect(getRequestedPaths()).toEqual(['/a']);
});

test('shares one request between concurrent lookups', async () => {
  const getTitle = createTitleGetter({ cacheTtlMs: 0 });

  const titles = await Promise.all(Array.from({ length: 50 }, () => getTitle('/a')));

  expect(titles).toEqual(Array(50).fill('Clip /a'));
  expect(getRequestedPaths()).toEqual(['/a']);
});

test('evicts the least recently used entry when the cache is full', async () => {
  const getTitle = createTitleGetter({ maxCacheEntries: 2 });

  for (const path of ['/a', '/b', '/a', '/c', '/a', '/b']) await getTitle(path);

  expect(getRequestedPaths()).toEqual(['/a', '/b', '/c', '/b']);
});

test.each([0, 1])('looks up again after a TTL of %i ms', async (cacheTtlMs) => {
  const getTitle = createTitleGetter({ cacheTtlMs });
  await getTitle('/a');
  await sleep(20);

  await getTitle('/a');

  expect(getRequestedPaths()).toEqual(['/a', '/a']);
});

test.each([
  ['a result without a title', (request, response) => response.writeHead(503).end()],
  ['an error', (request) => request.socket.destroy()],
])('does not cache %s', async (description, sendFailure) => {
  const getTitle = createTitleGetter();
  handleRequest = sendFailure;
  await Promise.allSettled([getTitle('/a')]);

  handleRequest = sendClip;

  expect(await getTitle('/a')).toBe('Clip /a');
});

test('rejects a new lookup while too many are pending', async () => {
  const getTitle = createTitleGetter({ maxPendingLookups: 1 });
  const firstLookup = getTitle('/a');

  await expect(getTitle('/b')).rejects.toMatchObject({ code: 'metadata_unavailable' });

  await firstLookup;
  expect(await getTitle('/b')).toBe('Clip /b');
});
