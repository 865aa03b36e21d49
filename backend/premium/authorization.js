import { receiptSchema } from '@tuckreel/core/schemas/drive.js';

import { HttpError } from '../errors.js';
import {
  createNotConfiguredError,
  createPremiumRequiredError,
  createSignInRequiredError,
} from './errors.js';

export function readSessionToken(request) {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

function readReceipt(request) {
  const match = request.headers.authorization?.match(/^Receipt +(?<store>\w+):(?<token>\S+)$/i);
  return receiptSchema.safeParse({ ...match?.groups }).data;
}

/** Returns the Fastify hooks that set `request.driveSession` and `request.purchase`, or throw. */
export function createAuthorizationHooks(app, { config, driveClient, receipts, sessions }) {
  app.decorateRequest('driveSession', null);
  app.decorateRequest('purchase', null);

  const countPurchaseRequest = app.createRateLimit({
    max: config.PURCHASE_RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.purchase.id,
  });

  async function requireDrive() {
    if (!driveClient) throw createNotConfiguredError('drive');
  }

  async function requireSession(request) {
    await requireDrive();
    const sessionToken = readSessionToken(request);
    request.driveSession ??= sessionToken && (await sessions.findSession(sessionToken));
    if (!request.driveSession) throw createSignInRequiredError();
  }

  async function authorizePurchase(receipt, request, reply) {
    const purchaseId = receipt && (await receipts.findActivePurchaseId(receipt));
    if (!purchaseId) throw createPremiumRequiredError();
    request.purchase = { id: purchaseId, receipt };

    const { isExceeded, ttlInSeconds } = await countPurchaseRequest(request);
    if (!isExceeded) return;
    reply.header('retry-after', ttlInSeconds);
    throw new HttpError(429, 'rate_limited', 'Rate limit exceeded for this purchase.');
  }

  return {
    requireDrive,
    requireSession,

    /** Accepts the receipt in the header, or the one bound to the header's drive session. */
    async requirePremium(request, reply) {
      if (readSessionToken(request)) await requireSession(request);
      await authorizePurchase(
        request.driveSession?.receipt ?? readReceipt(request),
        request,
        reply,
      );
    },

    async requireReceiptBody(request, reply) {
      await authorizePurchase(request.body, request, reply);
    },
  };
}
