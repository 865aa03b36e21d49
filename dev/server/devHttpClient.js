import { createHttpClient } from '@tuckreel/backend/metadata/httpClient.js';

import { identifyResource } from './platforms/resources.js';

/**
 * Returns an HTTP client that sends the catalog's URLs to the fake platforms on `fakesPort`.
 * Other URLs go to the guarded network or, with `isOffline`, fail without a DNS lookup.
 */
export function createDevHttpClient({ catalog, fakesPort, isOffline }) {
  const loopbackClient = createHttpClient({
    isAllowedAddress: (address) => address === '127.0.0.1',
  });
  const networkClient = createHttpClient();

  return {
    async sendRequest(url, options) {
      if (catalog.findVideo(identifyResource(url).videoUrl)) {
        const fakeUrl = `http://127.0.0.1:${fakesPort}/platforms?${new URLSearchParams({ url })}`;
        return loopbackClient.sendRequest(fakeUrl, options);
      }
      if (isOffline) throw new Error('The network is disabled by --offline.');
      return networkClient.sendRequest(url, options);
    },
    close: () => Promise.all([loopbackClient.close(), networkClient.close()]),
  };
}
