import { sendPage, startMetadataApi } from '../../test/support/metadataApi.js';

let api;
afterEach(() => api.close());

async function startApi(options) {
  const handleRequest = (request, response) => sendPage(response, 'Ridge walk');
  api = await startMetadataApi({ handleRequest, ...options });
}

test('returns the metadata of a page', async () => {
  await startApi();

  expect((await api.postMetadata()).json()).toEqual({
    title: 'Ridge walk',
    thumbnailUrl: null,
    authorName: null,
    resolvedUrl: null,
  });
});

test('accepts a link that exceeds 2,048 characters only after percent-encoding', async () => {
  await startApi();

  const response = await api.postMetadata(`${api.upstreamUrl}/${encodeURI('動'.repeat(500))}`);

  expect(response.json().title).toBe('Ridge walk');
});

describe('invalid requests', () => {
  beforeEach(() => startApi());

  test.each([
    ['null', null],
    ['text', 'watch this'],
    ['another scheme', 'ftp://videos.test/clip'],
    ['an oversized URL', `http://videos.test/${'a'.repeat(20_000)}`],
  ])('responds 400 when url is %s', async (description, url) => {
    const response = await api.postMetadata(url);

    expect(response.statusCode).toBe(400);
    expect(response.json()).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining('url'),
    });
  });

  test.each([
    ['malformed JSON', 400, 'application/json', '{"url":'],
    ['an oversized body', 413, 'application/json', `"${'a'.repeat(100_000)}"`],
    ['a form', 415, 'application/x-www-form-urlencoded', 'url=x'],
  ])('rejects %s with %i', async (description, statusCode, contentType, payload) => {
    const headers = { 'content-type': contentType };
    const response = await api.postMetadata(undefined, { headers, payload });

    expect([response.statusCode, response.json().code]).toEqual([statusCode, 'invalid_request']);
  });

  test.each([
    ['/missing', 'not_found'],
    ['/backups/%zz', 'invalid_request'],
  ])('uses the error format for GET %s', async (path, code) => {
    expect((await api.app.inject(path)).json()).toEqual({ code, message: expect.any(String) });
  });
});

describe('rate limit', () => {
  async function getSecondStatus({ environment, first, second }) {
    await startApi({ environment: { METADATA_RATE_LIMIT_PER_MINUTE: '1', ...environment } });
    await api.postMetadata(undefined, first);
    return (await api.postMetadata(undefined, second)).statusCode;
  }
  const createForwardedRequest = (addresses) => ({ headers: { 'x-forwarded-for': addresses } });

  test('admits a backlog of 200 links at once by default', async () => {
    await startApi();

    const responses = await Promise.all(
      Array.from({ length: 200 }, (_, index) => api.postMetadata(`${api.upstreamUrl}/${index}`)),
    );

    expect(responses.map((response) => response.json().title)).toEqual(
      Array(200).fill('Ridge walk'),
    );
  });

  test('responds 429 with Retry-After over the limit', async () => {
    await startApi({ environment: { METADATA_RATE_LIMIT_PER_MINUTE: '1' } });
    await api.postMetadata();

    const response = await api.postMetadata();

    expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
    expect(response.headers).toHaveProperty('retry-after');
  });

  test.each([
    ['192.0.2.1', '192.0.2.2', 200],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
  ])('after client %s, responds to client %s with %i', async (first, second, expectedStatus) => {
    const status = await getSecondStatus({
      first: { remoteAddress: first },
      second: { remoteAddress: second },
    });

    expect(status).toBe(expectedStatus);
  });

  test('ignores X-Forwarded-For by default', async () => {
    const status = await getSecondStatus({
      first: createForwardedRequest('192.0.2.1'),
      second: createForwardedRequest('192.0.2.2'),
    });

    expect(status).toBe(429);
  });

  test('counts each client of a trusted proxy separately', async () => {
    const status = await getSecondStatus({
      environment: { TRUST_PROXY: '127.0.0.1' },
      first: createForwardedRequest('192.0.2.1'),
      second: createForwardedRequest('192.0.2.2'),
    });

    expect(status).toBe(200);
  });

  test('ignores addresses that the client prepends behind a trusted proxy', async () => {
    const status = await getSecondStatus({
      environment: { TRUST_PROXY: '127.0.0.1' },
      first: createForwardedRequest('192.0.2.1'),
      second: createForwardedRequest('192.0.2.99, 192.0.2.1'),
    });

    expect(status).toBe(429);
  });
});

describe('log', () => {
  const PRIVATE_TEXT_PATTERN = /videos\.test|secret|Ridge walk/;

  test('records a lookup without its link or title', async () => {
    await startApi();

    await api.postMetadata(`${api.upstreamUrl}/secret`);

    expect(api.logLines.join()).toContain('"route":"/metadata","statusCode":200');
    expect(api.logLines.join()).not.toMatch(PRIVATE_TEXT_PATTERN);
  });

  test('records the code of a network error without its host name', async () => {
    const error = Object.assign(new Error('getaddrinfo ENOTFOUND videos.test\n    at secret'), {
      code: 'ENOTFOUND',
      hostname: 'videos.test',
    });
    await startApi({ guardOptions: { resolveHost: () => Promise.reject(error) } });

    await api.postMetadata();

    expect(api.logLines.join()).toContain('ENOTFOUND');
    expect(api.logLines.join()).not.toMatch(PRIVATE_TEXT_PATTERN);
  });

  test('records an unmatched request without its URL', async () => {
    await startApi();

    await api.app.inject('/secret?url=http://videos.test/');

    expect(api.logLines.join()).toContain('"statusCode":404');
    expect(api.logLines.join()).not.toMatch(PRIVATE_TEXT_PATTERN);
  });

  test("records Fastify's warning about a second reply without the request URL", async () => {
    await startApi();
    api.app.get('/twice', (request, reply) => {
      reply.send('first');
      reply.send('second');
    });

    await api.app.inject('/twice?code=secret');

    expect(api.logLines.join()).toContain('FST_ERR_REP_ALREADY_SENT');
    expect(api.logLines.join()).not.toMatch(PRIVATE_TEXT_PATTERN);
  });

  test('keeps the message of an unexpected error out of the log and the response', async () => {
    await startApi();
    api.app.get('/fail', () => Promise.reject(new TypeError('Cannot parse http://videos.test/')));

    const response = await api.app.inject('/fail');

    expect(api.logLines.join()).toContain('TypeError');
    expect(api.logLines.join() + response.body).not.toMatch(PRIVATE_TEXT_PATTERN);
  });
});
