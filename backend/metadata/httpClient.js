import { pipeline } from 'node:stream';
import { createBrotliDecompress, createUnzip } from 'node:zlib';

import { Agent, request } from 'undici';

import { createGuardedConnector } from './addressGuard.js';

const DECOMPRESSOR_FACTORIES = new Map([
  ['gzip', createUnzip],
  ['deflate', createUnzip],
  ['br', createBrotliDecompress],
]);
const ACCEPT_ENCODING = [...DECOMPRESSOR_FACTORIES.keys()].join(', ');
/** Each chunk is one thread pool task. `fetch` fixes this at 16 KB, which limits throughput. */
const DECOMPRESSED_CHUNK_BYTES = 128 * 1024;

function getHeader({ headers }, name) {
  return [headers[name]].flat()[0] ?? null;
}

/** Some hosts send raw UTF-8 in `Location`, which undici exposes as one character per byte. */
function encodeLocation(location) {
  const encodeByte = (byte) => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`;
  return location?.replace(/[\x80-\xff]/g, encodeByte) ?? null;
}

/** Stream errors reach the consumer of the result, so the listeners here ignore them. */
function decompressBody(response) {
  const encoding = getHeader(response, 'content-encoding')?.toLowerCase();
  const createDecompressor = DECOMPRESSOR_FACTORIES.get(encoding);
  if (!createDecompressor) return response.body.on('error', () => {});

  const decompressor = createDecompressor({ chunkSize: DECOMPRESSED_CHUNK_BYTES });
  return pipeline(response.body, decompressor, () => {});
}

/** undici reports an abort only once it has a connection, which a stalled host can delay. */
function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(signal.reason);
    signal?.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}

/**
 * Returns the server's outbound HTTP client for user-supplied URLs.
 *
 * @param {Parameters<typeof createGuardedConnector>[0]} [guardOptions]
 * @returns {{ sendRequest: import('@tuckreel/core/metadata/lookupClient.js').SendRequest,
 *   close: () => Promise<void> }}
 */
export function createHttpClient(guardOptions) {
  const dispatcher = new Agent({ connect: createGuardedConnector(guardOptions) });

  async function sendRequest(url, { signal, headers }) {
    const requestHeaders = { ...headers, 'accept-encoding': ACCEPT_ENCODING };
    const pendingResponse = request(url, { dispatcher, signal, headers: requestHeaders });
    const response = await rejectOnAbort(pendingResponse, signal);
    const body = decompressBody(response);
    return {
      status: response.statusCode,
      contentType: getHeader(response, 'content-type'),
      location: encodeLocation(getHeader(response, 'location')),
      body,
      cancel() {
        body.destroy();
      },
    };
  }

  return { sendRequest, close: () => dispatcher.destroy() };
}
