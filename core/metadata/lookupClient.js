import { parseHttpUrl } from '../platforms/support/urls.js';

/**
 * @typedef {(url: string, options: { signal?: AbortSignal, headers: Record<string, string> })
 *   => Promise<{ status: number, contentType: string | null, location: string | null,
 *   body: AsyncIterable<Uint8Array>, cancel(): void }>} SendRequest
 *   Sends exactly one GET, without cookies and without following redirects.
 */

/** The limit for one lookup, redirects included. */
export const MAX_REQUEST_COUNT = 10;

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const REQUEST_HEADERS = {
  // X serves Open Graph tags only to a client that identifies itself as a bot.
  'user-agent': 'Mozilla/5.0 (compatible; Tuckreel/1.0; link preview bot)',
  // Selects the wording that platforms put around a caption; captions are not translated.
  'accept-language': 'en, *;q=0.5',
};

/**
 * Creates the HTTP client of one metadata lookup. It records network errors and does not throw
 * them, so that a failed step keeps the results of earlier ones.
 *
 * @param {{ sendRequest: SendRequest, signal?: AbortSignal }} dependencies
 */
export function createLookupClient({ sendRequest, signal }) {
  let requestCount = 0;
  let hasResponse = false;
  let lastError = null;

  function recordError(error) {
    if (error?.isFatal) throw error;
    lastError = error;
  }

  async function trySendRequest(url, accept) {
    if (requestCount === MAX_REQUEST_COUNT) return null;
    requestCount += 1;
    try {
      if (signal?.aborted) throw lastError ?? signal.reason ?? new Error('The lookup was aborted');
      const response = await sendRequest(url.href, {
        signal,
        headers: { ...REQUEST_HEADERS, accept },
      });
      hasResponse = true;
      return response;
    } catch (error) {
      recordError(error);
      return null;
    }
  }

  async function* readUntilError(body) {
    try {
      yield* body;
    } catch (error) {
      recordError(error);
    }
  }

  async function fetchOnce(url, accept, readResponse) {
    const response = await trySendRequest(url, accept);
    if (!response) return {};
    try {
      const { status, location, contentType, body } = response;
      if (REDIRECT_STATUSES.includes(status)) return { location };
      if (status < 200 || status > 299) return {};
      return await readResponse({
        url,
        contentType: contentType ?? '',
        body: readUntilError(body),
      });
    } finally {
      response.cancel();
    }
  }

  return {
    /**
     * Requests `startUrl` and passes a 2xx response to `readResponse`. `content` is null when a request
     * fails or a redirect is not followed; `url` is the last one reached.
     *
     * @template Content
     * @param {URL} startUrl
     * @param {object} options
     * @param {string} options.accept
     * @param {(url: URL) => boolean} [options.shouldFollow]
     * @param {(response: { url: URL, contentType: string, body: AsyncIterable<Uint8Array> })
     *   => Promise<{ content?: Content, location?: string }>} options.readResponse
     *   Returns `location` for a redirect inside the body.
     * @returns {Promise<{ url: URL, content: Content | null }>}
     */
    async fetchContent(startUrl, { accept, shouldFollow = () => true, readResponse }) {
      let url = startUrl;
      do {
        const { content = null, location } = await fetchOnce(url, accept, readResponse);
        const nextUrl = location && parseHttpUrl(location, url.href);
        if (!nextUrl) return { url, content };
        url = nextUrl;
      } while (shouldFollow(url));
      return { url, content: null };
    },

    /** Throws the last network error when no host has responded. */
    assertAnyResponse() {
      if (!hasResponse) throw lastError;
    },
  };
}
