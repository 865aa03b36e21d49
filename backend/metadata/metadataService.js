import { fetchMetadata } from '@tuckreel/core/metadata/index.js';
import { LRUCache } from 'lru-cache';

import { HttpError } from '../errors.js';
import { PrivateAddressError } from './addressGuard.js';

const MAX_CACHE_ENTRIES = 10_000;
const MAX_CACHE_CHARACTERS = 8_000_000;
const MAX_PENDING_LOOKUPS = 1000;

function convertToHttpError(error, signal) {
  const options = { cause: error };
  if (error instanceof PrivateAddressError) {
    return new HttpError(422, 'private_address', error.message, options);
  }
  if (signal.aborted) {
    return new HttpError(504, 'upstream_timeout', 'The host did not respond in time.', options);
  }
  return new HttpError(502, 'upstream_unreachable', 'The host could not be reached.', options);
}

/**
 * Adds a timeout and a bounded cache to `fetchMetadata`. Concurrent lookups of one URL share one
 * upstream request. Only results with a title are cached, so a retry always reaches the host.
 */
export function createMetadataService({
  sendRequest,
  timeoutMs,
  cacheTtlMs,
  maxCacheEntries = MAX_CACHE_ENTRIES,
  maxPendingLookups = MAX_PENDING_LOOKUPS,
}) {
  // Entries are JSON text: a title sliced from a page would keep that page's text in memory.
  const cache = new LRUCache({
    max: maxCacheEntries,
    maxSize: MAX_CACHE_CHARACTERS,
    sizeCalculation: (json, url) => json.length + url.length,
    ttl: cacheTtlMs,
  });
  const pendingLookups = new Map();

  async function fetchAndCache(url) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const metadata = await fetchMetadata(url, { sendRequest, signal: controller.signal });
      const isComplete = metadata.title !== null && !controller.signal.aborted;
      if (isComplete && cacheTtlMs > 0) cache.set(url, JSON.stringify(metadata));
      return metadata;
    } catch (error) {
      throw convertToHttpError(error, controller.signal);
    } finally {
      clearTimeout(timer);
    }
  }

  function startLookup(url) {
    if (pendingLookups.size >= maxPendingLookups) {
      throw new HttpError(503, 'metadata_unavailable', 'Too many lookups are in progress.');
    }
    const lookup = fetchAndCache(url).finally(() => pendingLookups.delete(url));
    pendingLookups.set(url, lookup);
    return lookup;
  }

  return {
    async getMetadata(url) {
      const cachedJson = cache.get(url);
      if (cachedJson) return JSON.parse(cachedJson);
      return pendingLookups.get(url) ?? startLookup(url);
    },
  };
}
