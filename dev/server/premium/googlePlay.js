import { sendGoogleError } from './googleErrors.js';
import { SERVICE_ACCESS_TOKEN } from './oauth.js';
import { PURCHASE_STATES } from './purchaseStates.js';

const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases';

/** The Google Play Developer API's subscription lookup and acknowledgement. */
export async function googlePlayRoutes(app, { state }) {
  app.decorateRequest('purchase', null);
  app.addHook('preHandler', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${SERVICE_ACCESS_TOKEN}`) {
      return sendGoogleError(reply, 401, 'authError', 'Invalid Credentials');
    }
    request.purchase = state.data.purchases.find(({ token }) => token === request.params.token);
    if (!request.purchase) return sendGoogleError(reply, 400, 'invalid', 'Invalid Value');
    if (request.purchase.appId !== request.params.packageName) {
      const message = 'The purchase token does not match the package name.';
      return sendGoogleError(reply, 400, 'purchaseTokenDoesNotMatchPackageName', message);
    }
  });

  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, async ({ purchase }) => {
    const { playState, expiresInMs } = PURCHASE_STATES[purchase.state];
    const acknowledgement = purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING';
    return {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: `SUBSCRIPTION_STATE_${playState}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgement}`,
      lineItems: [
        { productId: purchase.productId, expiryTime: new Date(Date.now() + expiresInMs) },
      ],
    };
  });

  app.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token(^[^:]+)::acknowledge`,
    async ({ purchase }, reply) => {
      purchase.isAcknowledged = true;
      return reply.code(204).send();
    },
  );
}
