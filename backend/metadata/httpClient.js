import { Agent, fetch } from 'undici';

import { createGuardedConnector } from './addressGuard.js';

/**
 * Returns the server's outbound HTTP client for user-supplied URLs.
 *
 * @param {Parameters<typeof createGuardedConnector>[0]} [guardOptions]
 * @returns {{ sendRequest: Function, close: () => Promise<void> }} `sendRequest` has the contract
 *   that `fetchMetadata` documents: one GET, with no redirect followed and the body streamed.
 */
export function createHttpClient(guardOptions) {
  const dispatcher = new Agent({ connect: createGuardedConnector(guardOptions) });

  async function sendRequest(url, { signal, headers } = {}) {
    const response = await fetch(url, { dispatcher, signal, headers, redirect: 'manual' }).catch(
      (error) => {
        // `fetch` wraps the guard's and the socket's errors in a generic TypeError.
        throw error.cause ?? error;
      },
    );
    const reader = response.body?.getReader();
    return {
      status: response.status,
      contentType: response.headers.get('content-type'),
      location: encodeLocation(response.headers.get('location')),
      body: readChunks(reader),
      cancel() {
        // Canceling a stream that has already failed rejects with that same failure.
        reader?.cancel().catch(() => {});
      },
    };
  }

  return { sendRequest, close: () => dispatcher.destroy() };
}

/** Unlike a stream's own iterator, an explicit reader can be canceled during a pending read. */
async function* readChunks(reader) {
  if (!reader) return;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    yield result.value;
  }
}

/** Some hosts send raw UTF-8 in `Location`, which `Headers` exposes as one character per byte. */
function encodeLocation(location) {
  const encodeByte = (byte) => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`;
  return location?.replace(/[\x80-\xff]/g, encodeByte) ?? null;
}
