import { createHash } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import { createNotConfiguredError, createUnavailableError } from '../premium/errors.js';

const MAX_CACHE_ENTRY_COUNT = 10_000;

/**
 * @typedef {object} StoreClient
 * @property {(token: string) => Promise<{ id: string, expiresAt: number } | null>} findPurchase
 *   Resolves to null for a token that grants nothing, and rejects when the store is unavailable.
 */

/** @param {{ storeClients: Record<string, StoreClient>, cacheTtlMs: number }} dependencies */
export function createReceiptService({ storeClients, cacheTtlMs }) {
  // Holds promises, so that concurrent requests with one receipt share a store request.
  const cache = new LRUCache({ max: MAX_CACHE_ENTRY_COUNT, ttl: cacheTtlMs });

  function findPurchase({ store, token }) {
    const cacheKey = createHash('sha256').update(`${store}:${token}`).digest('base64');
    const cachedPurchase = cache.get(cacheKey);
    if (cachedPurchase) return cachedPurchase;

    const purchase = storeClients[store].findPurchase(token).catch((error) => {
      cache.delete(cacheKey);
      throw createUnavailableError(store, error);
    });
    if (cacheTtlMs > 0) cache.set(cacheKey, purchase);
    return purchase;
  }

  return {
    /** Resolves to an id shared by all of a subscription's receipts, or null if not entitled. */
    async findActivePurchaseId(receipt) {
      if (!storeClients[receipt.store]) throw createNotConfiguredError(receipt.store);
      const purchase = await findPurchase(receipt);
      return purchase && purchase.expiresAt > Date.now() ? `${receipt.store}:${purchase.id}` : null;
    },
  };
}
