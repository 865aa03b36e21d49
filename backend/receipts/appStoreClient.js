import {
  APIError,
  AppStoreServerAPIClient,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';

import { createBoundedFetch } from '../premium/boundedFetch.js';

// Offline, certificates are checked as of the signing date, so a session's stored receipt outlives
// its certificate. The entitlement itself always comes from a live status request.
const ENABLE_ONLINE_CERTIFICATE_CHECKS = false;

const API_ORIGINS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};

const UNKNOWN_PURCHASE_ERRORS = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

/** The library's own transport has no timeout or size limit; `makeFetchRequest` is its hook. */
function createStatusClient({ config, fetch }) {
  const boundedFetch = createBoundedFetch({ fetch, timeoutMs: config.SERVICE_TIMEOUT_MS });
  const origin = API_ORIGINS[config.APP_STORE_ENVIRONMENT];

  class BoundedClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, query, method, body, headers) {
      return boundedFetch(`${origin}${path}?${query}`, { method, body, headers });
    }
  }
  return new BoundedClient(
    config.APP_STORE_PRIVATE_KEY,
    config.APP_STORE_KEY_ID,
    config.APP_STORE_ISSUER_ID,
    config.APP_STORE_BUNDLE_ID,
    config.APP_STORE_ENVIRONMENT,
  );
}

/** Returns a StoreClient whose tokens are StoreKit 2 signed transactions. */
export function createAppStoreClient({ config, fetch }) {
  const statusClient = createStatusClient({ config, fetch });
  const verifier = new SignedDataVerifier(
    config.APP_STORE_ROOT_CERTIFICATES,
    ENABLE_ONLINE_CERTIFICATE_CHECKS,
    config.APP_STORE_ENVIRONMENT,
    config.APP_STORE_BUNDLE_ID,
    config.APP_STORE_APP_APPLE_ID,
  );

  async function fetchSubscription(originalTransactionId) {
    try {
      const { data } = await statusClient.getAllSubscriptionStatuses(originalTransactionId);
      return data
        .flatMap((group) => group.lastTransactions)
        .find((item) => item.originalTransactionId === originalTransactionId);
    } catch (error) {
      if (UNKNOWN_PURCHASE_ERRORS.includes(error.apiError)) return undefined;
      throw error;
    }
  }

  return {
    // The token proves only which subscription is meant. Renewals, product changes, grace periods
    // and refunds happen after it is signed, so they are read from the latest transaction.
    async findPurchase(token) {
      const transaction = await verifier.verifyAndDecodeTransaction(token).catch(() => null);
      const id = transaction?.originalTransactionId;
      if (!id) return null;

      const subscription = await fetchSubscription(id);
      if (![Status.ACTIVE, Status.BILLING_GRACE_PERIOD].includes(subscription?.status)) return null;

      const latest = await verifier.verifyAndDecodeTransaction(subscription.signedTransactionInfo);
      if (latest.revocationDate || !config.APP_STORE_PRODUCT_IDS.includes(latest.productId)) {
        return null;
      }
      if (subscription.status === Status.ACTIVE) return { id, expiresAt: latest.expiresDate };

      const renewal = await verifier.verifyAndDecodeRenewalInfo(subscription.signedRenewalInfo);
      return { id, expiresAt: renewal.gracePeriodExpiresDate };
    },
  };
}
