import { jest } from '@jest/globals';

import { sendPage, startMetadataApi } from '../../test/support/metadataApi.js';

const ALLOWED_RECORD = { address: '127.0.0.1', family: 4 };
/** The upstream server's own address in a notation that the test guard does not allow. */
const FORBIDDEN_RECORD = { address: '::ffff:127.0.0.1', family: 6 };

const handleRequest = (request, response) => sendPage(response, 'Internal dashboard');

let api;
afterEach(() => api.close());

function expectRefusal(response) {
  expect([response.statusCode, response.json().code]).toEqual([422, 'private_address']);
}

test.each([
  'http://videos.test',
  'https://videos.test',
  'http://localhost',
  'http://127.0.0.1',
  'https://127.0.0.1',
  'http://127.1',
  'http://2130706433',
  'http://0x7f000001',
  'http://0177.0.0.1',
  'http://[::ffff:127.0.0.1]',
])('the default guard refuses %s without connecting', async (origin) => {
  api = await startMetadataApi({ handleRequest, guardOptions: { isAllowedAddress: undefined } });

  expectRefusal(await api.postMetadata(`${origin}:${api.upstream.port}/clip`));
  expect(api.upstream.getConnectionCount()).toBe(0);
});

test('refuses a host that has one forbidden address among allowed ones', async () => {
  const resolveHost = async () => [ALLOWED_RECORD, FORBIDDEN_RECORD];
  api = await startMetadataApi({ handleRequest, guardOptions: { resolveHost } });

  expectRefusal(await api.postMetadata());
  expect(api.upstream.getConnectionCount()).toBe(0);
});

test('connects to the address that it checked, with no second DNS lookup', async () => {
  const resolveHost = jest.fn(async () => [ALLOWED_RECORD]);
  api = await startMetadataApi({ handleRequest, guardOptions: { resolveHost } });

  await api.postMetadata();

  expect(api.upstream.requests).toHaveLength(1);
  expect(resolveHost).toHaveBeenCalledTimes(1);
});

test('refuses a host whose address changes between redirects', async () => {
  const resolveHost = jest
    .fn(async () => [FORBIDDEN_RECORD])
    .mockResolvedValueOnce([ALLOWED_RECORD]);
  api = await startMetadataApi({
    handleRequest: (request, response) =>
      response.writeHead(302, { location: '/internal', connection: 'close' }).end(),
    guardOptions: { resolveHost },
  });

  expectRefusal(await api.postMetadata());
  expect(api.upstream.requests).toHaveLength(1);
});

test.each(['internal.test', `[${FORBIDDEN_RECORD.address}]`])(
  'refuses a redirect to %s',
  async (host) => {
    api = await startMetadataApi({
      handleRequest: (request, response) =>
        response.writeHead(302, { location: `http://${host}:${api.upstream.port}/internal` }).end(),
      guardOptions: {
        resolveHost: async (name) => [name === 'videos.test' ? ALLOWED_RECORD : FORBIDDEN_RECORD],
      },
    });

    expectRefusal(await api.postMetadata());
    expect(api.upstream.requests).toHaveLength(1);
  },
);

test.each([
  [25, 0],
  [80, 1],
  [443, 1],
  [8443, 1],
])('for port %i, makes %i DNS lookups', async (port, expectedCount) => {
  const resolveHost = jest.fn().mockRejectedValue(new Error('getaddrinfo ENOTFOUND'));
  api = await startMetadataApi({ handleRequest, guardOptions: { resolveHost } });

  await api.postMetadata(`http://videos.test:${port}/clip`);

  expect(resolveHost).toHaveBeenCalledTimes(expectedCount);
});
