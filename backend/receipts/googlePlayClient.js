import { androidpublisher } from '@googleapis/androidpublisher';
import { JWT } from 'google-auth-library';
import { z } from 'zod';

import { createBoundedFetch } from '../premium/boundedFetch.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** A canceled subscription stays entitled until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** A malformed or another app's token, an unknown token, and a long-expired token. */
const INVALID_TOKEN_STATUS_CODES = [400, 404, 410];

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.iso.datetime().optional() })),
});

/** Returns a StoreClient whose tokens are Play Billing purchase tokens. */
export function createGooglePlayClient({ config, fetch }) {
  const packageName = config.GOOGLE_PLAY_PACKAGE_NAME;
  // Unlike GoogleAuth, a JWT client never looks for default credentials or a metadata server.
  const auth = new JWT({
    email: config.GOOGLE_PLAY_CLIENT_EMAIL,
    key: config.GOOGLE_PLAY_PRIVATE_KEY,
    scopes: [SCOPE],
    transporterOptions: {
      fetchImplementation: createBoundedFetch({ fetch, timeoutMs: config.SERVICE_TIMEOUT_MS }),
    },
  });
  const { purchases } = androidpublisher({ version: 'v3', auth });

  async function fetchSubscription(token) {
    // Outside the try block, because the token endpoint also responds 400, to a bad service key.
    await auth.getAccessToken();
    try {
      const { data } = await purchases.subscriptionsv2.get({ packageName, token });
      return subscriptionSchema.parse(data);
    } catch (error) {
      if (INVALID_TOKEN_STATUS_CODES.includes(error.response?.data?.error?.code)) return null;
      throw error;
    }
  }

  return {
    async findPurchase(token) {
      const subscription = await fetchSubscription(token);
      if (!ENTITLED_STATES.includes(subscription?.subscriptionState)) return null;

      const lineItem = subscription.lineItems.find(
        (item) => item.expiryTime && config.GOOGLE_PLAY_PRODUCT_IDS.includes(item.productId),
      );
      if (!lineItem) return null;

      // Google Play refunds a purchase that is not acknowledged within three days.
      if (subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
        const subscriptionId = lineItem.productId;
        await purchases.subscriptions.acknowledge({
          packageName,
          subscriptionId,
          token,
          requestBody: {},
        });
      }
      return { id: token, expiresAt: Date.parse(lineItem.expiryTime) };
    },
  };
}
