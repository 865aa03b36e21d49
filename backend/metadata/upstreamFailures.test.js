import { once } from 'node:events';
import { pipeline, Readable } from 'node:stream';
import { brotliCompressSync, createGzip, deflateSync, gzipSync } from 'node:zlib';

import { MAX_REQUEST_COUNT } from '@tuckreel/core/metadata/lookupClient.js';

import {
  HTML_HEADERS,
  renderPage,
  sendPage,
  startMetadataApi,
} from '../../test/support/metadataApi.js';

const SHORT_TIMEOUT = { METADATA_TIMEOUT_MS: '500' };
/** Long enough for a loaded machine to receive the start of a body before the timeout. */
const STALLED_BODY_TIMEOUT = { METADATA_TIMEOUT_MS: '5000' };

let api;
afterEach(() => api.close());

/** Resolves once the API has responded and every upstream response has been closed. */
async function runLookup(handleRequest, environment) {
  const closeEvents = [];
  api = await startMetadataApi({
    environment,
    handleRequest(request, response) {
      closeEvents.push(once(response, 'close'));
      handleRequest(request, response);
    },
  });
  const response = await api.postMetadata();
  await Promise.all(closeEvents);
  return { statusCode: response.statusCode, ...response.json() };
}

function* repeatForever(prefix, text) {
  yield prefix;
  while (true) yield text.repeat(4096);
}

function sendEndlessBody(prefix, text, ...streams) {
  pipeline(Readable.from(repeatForever(prefix, text)), ...streams, () => {});
}

test('responds 504 when the host never answers', async () => {
  const result = await runLookup(() => {}, SHORT_TIMEOUT);

  expect(result).toMatchObject({ statusCode: 504, code: 'upstream_timeout' });
});

test('responds 504 when the DNS lookup never answers', async () => {
  const resolveHost = () => new Promise(() => {});
  api = await startMetadataApi({ environment: SHORT_TIMEOUT, guardOptions: { resolveHost } });

  expect((await api.postMetadata()).json().code).toBe('upstream_timeout');
});

test('responds 502 when the host name does not exist', async () => {
  const resolveHost = () => Promise.reject(new Error('getaddrinfo ENOTFOUND'));
  api = await startMetadataApi({ guardOptions: { resolveHost } });

  expect((await api.postMetadata()).json().code).toBe('upstream_unreachable');
});

test.each([
  ['closes the connection', (socket) => socket.destroy()],
  ['does not speak HTTP', (socket) => socket.end('SSH-2.0-OpenSSH\r\n')],
  ['sends oversized headers', (socket) => socket.end(`HTTP/1.1 200 OK\r\nx: ${'a'.repeat(1e6)}`)],
])('responds 502 when the host %s', async (description, respond) => {
  const result = await runLookup((request) => respond(request.socket));

  expect(result).toMatchObject({ statusCode: 502, code: 'upstream_unreachable' });
});

test('keeps the tags that arrived before a body stalled', async () => {
  const result = await runLookup((request, response) => {
    response.writeHead(200, HTML_HEADERS).write(renderPage('Slow clip'));
  }, STALLED_BODY_TIMEOUT);

  expect(result.title).toBe('Slow clip');
});

test('does not return half of a title when the body stalls inside it', async () => {
  const result = await runLookup((request, response) => {
    response.writeHead(200, HTML_HEADERS).write('<html><head><title>Three days in Ky');
  }, STALLED_BODY_TIMEOUT);

  expect(result.title).toBeNull();
});

test.each([
  ['text', '<body>', '<p>filler</p>'],
  ['attribute', '<meta content="', 'aaaaaaaa'],
  ['nesting', '<body>', '<div>'],
])('stops reading a page with endless %s', async (kind, prefix, text) => {
  const result = await runLookup((request, response) => {
    sendEndlessBody(prefix, text, response.writeHead(200, HTML_HEADERS));
  });

  expect(result).toMatchObject({ statusCode: 200, title: null });
});

test('stops decompressing an endless gzip body', async () => {
  const result = await runLookup((request, response) => {
    response.writeHead(200, { ...HTML_HEADERS, 'content-encoding': 'gzip' });
    sendEndlessBody('<body>', ' '.repeat(64), createGzip(), response);
  });

  expect(result).toMatchObject({ statusCode: 200, title: null });
});

test('applies the byte limit to decompressed bytes', async () => {
  const body = gzipSync(' '.repeat(50_000_000) + renderPage('Past the limit'));
  const result = await runLookup((request, response) => {
    response.writeHead(200, { ...HTML_HEADERS, 'content-encoding': 'gzip' }).end(body);
  });

  expect(result.title).toBeNull();
});

test('does not wait for the body of a video file', async () => {
  const result = await runLookup((request, response) => {
    response.writeHead(200, { 'content-type': 'video/mp4' }).flushHeaders();
  });

  expect(result).toMatchObject({ statusCode: 200, title: null });
});

test.each([
  ['gzip', gzipSync],
  ['deflate', deflateSync],
  ['br', brotliCompressSync],
])('reads a %s body', async (encoding, compress) => {
  const result = await runLookup((request, response) => {
    response.writeHead(200, { ...HTML_HEADERS, 'content-encoding': encoding });
    response.end(compress(renderPage('Compressed clip')));
  });

  expect(result.title).toBe('Compressed clip');
});

test.each([
  ['a corrupt gzip body', 200, { ...HTML_HEADERS, 'content-encoding': 'gzip' }],
  ['a response without content', 204, HTML_HEADERS],
  ['a redirect without a location', 302, HTML_HEADERS],
  ['a redirect to a malformed URL', 302, { location: 'http://[' }],
  ['a redirect to another scheme', 302, { location: 'data:text/html,<title>Inline</title>' }],
  ['an authentication challenge', 401, { ...HTML_HEADERS, 'www-authenticate': 'Basic' }],
  ['an empty gzip body', 304, { ...HTML_HEADERS, 'content-encoding': 'gzip' }],
  ['an error page', 503, HTML_HEADERS],
])('returns no title for %s', async (description, status, headers) => {
  const result = await runLookup((request, response) => {
    response.writeHead(status, headers).end(renderPage('Not a video'));
  });

  expect(result).toMatchObject({ statusCode: 200, title: null });
});

test('stops following a redirect loop', async () => {
  await runLookup((request, response) => response.writeHead(302, { location: '/loop' }).end());

  expect(api.upstream.requests).toHaveLength(MAX_REQUEST_COUNT);
});

test('follows a location that contains raw UTF-8', async () => {
  const result = await runLookup((request, response) => {
    if (request.url === '/vid%C3%A9o') return sendPage(response, 'Accented path');
    response.writeHead(302, { location: Buffer.from('/vidéo').toString('latin1') }).end();
  });

  expect(result.title).toBe('Accented path');
});

test('reads a response that repeats its Content-Type header', async () => {
  const result = await runLookup((request, response) => {
    response.writeHead(200, { 'content-type': ['text/html', 'text/html'] });
    response.end(renderPage('Repeated header'));
  });

  expect(result.title).toBe('Repeated header');
});

test('keeps the tags of a truncated gzip body', async () => {
  const result = await runLookup((request, response) => {
    response.writeHead(200, { ...HTML_HEADERS, 'content-encoding': 'gzip' });
    response.end(gzipSync(renderPage('Truncated clip')).subarray(0, -8));
  });

  expect(result.title).toBe('Truncated clip');
});
