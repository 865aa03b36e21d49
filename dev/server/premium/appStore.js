import { createPublicKey } from 'node:crypto';

import { jwtVerify } from 'jose';

import { signPayload } from './certificateChain.js';
import { PURCHASE_STATES } from './purchaseStates.js';
import { APP_STORE_ISSUER_ID } from './settings.js';

const ENVIRONMENT = 'Sandbox';

const getCommonFields = (purchase) => ({
  originalTransactionId: purchase.id,
  productId: purchase.productId,
  environment: ENVIRONMENT,
  signedDate: Date.now(),
});

const getExpiryTime = (purchase) => Date.now() + PURCHASE_STATES[purchase.state].expiresInMs;

export function signTransaction(purchase, certificateChain) {
  const transaction = {
    ...getCommonFields(purchase),
    transactionId: purchase.id,
    bundleId: purchase.appId,
    type: 'Auto-Renewable Subscription',
    inAppOwnershipType: 'PURCHASED',
    // During a grace period the transaction has expired; only the renewal info extends it.
    expiresDate: purchase.state === 'grace-period' ? Date.now() - 1 : getExpiryTime(purchase),
    revocationDate: purchase.state === 'refunded' ? Date.now() : undefined,
  };
  return signPayload(transaction, certificateChain);
}

function signRenewalInfo(purchase, certificateChain) {
  const renewalInfo = {
    ...getCommonFields(purchase),
    autoRenewStatus: purchase.state === 'canceled' ? 0 : 1,
    gracePeriodExpiresDate: purchase.state === 'grace-period' ? getExpiryTime(purchase) : undefined,
  };
  return signPayload(renewalInfo, certificateChain);
}

/** The App Store Server API's Get All Subscription Statuses. */
export async function appStoreRoutes(app, { state }) {
  const { certificateChain, appStoreApiKey, purchases } = state.data;
  const publicKey = createPublicKey(appStoreApiKey);

  app.get('/inApps/v1/subscriptions/:transactionId', async (request, reply) => {
    const bearerToken = request.headers.authorization?.replace('Bearer ', '');
    const claims = { issuer: APP_STORE_ISSUER_ID, audience: 'appstoreconnect-v1' };
    const jwt = await jwtVerify(bearerToken, publicKey, claims).catch(() => null);
    if (!jwt) return reply.code(401).send('Unauthenticated');

    const purchase = purchases.find(
      ({ id, appId }) => id === request.params.transactionId && appId === jwt.payload.bid,
    );
    if (!purchase) {
      return reply
        .code(404)
        .send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    }
    const lastTransaction = {
      originalTransactionId: purchase.id,
      status: PURCHASE_STATES[purchase.state].appStoreStatus,
      signedTransactionInfo: await signTransaction(purchase, certificateChain),
      signedRenewalInfo: await signRenewalInfo(purchase, certificateChain),
    };
    return {
      environment: ENVIRONMENT,
      bundleId: purchase.appId,
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }],
    };
  });
}
