import { randomInt, randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';

import { STORES } from '@tuckreel/core/schemas/drive.js';
import { z } from 'zod';

import { signTransaction } from './appStore.js';
import { PURCHASE_STATES } from './purchaseStates.js';
import { APP_ID, PRODUCT_ID } from './settings.js';
import { TEST_LOGIN } from './testLogin.js';

const receiptControlSchema = z.object({
  store: z.enum(STORES),
  state: z.enum(Object.keys(PURCHASE_STATES)).default('active'),
  /** Changes the state of this receipt's purchase instead of issuing a new receipt. */
  token: z.string().optional(),
  appId: z.string().default(APP_ID),
  productId: z.string().default(PRODUCT_ID),
});

const driveControlSchema = z.object({
  email: z.string().toLowerCase().default(TEST_LOGIN.email),
  action: z.enum(['revoke', 'fill', 'rate-limit', 'free', 'reset']),
});

/** Control routes for the dev panel and for tests. */
export async function premiumControlRoutes(app, { state }) {
  const { data } = state;

  async function createPurchase(fields) {
    const purchase = { ...fields, id: String(randomInt(1e13, 1e14)), isAcknowledged: false };
    purchase.token =
      purchase.store === 'app_store'
        ? await signTransaction(purchase, data.certificateChain)
        : `play-${randomUUID()}`;
    data.purchases.push(purchase);
    return purchase;
  }

  const driveActions = {
    revoke(account) {
      data.grants = data.grants.filter((grant) => grant.email !== account.email);
    },
    fill: (account) => Object.assign(account, { isFull: true }),
    'rate-limit': (account) => Object.assign(account, { isRateLimited: true }),
    free: (account) => Object.assign(account, { isFull: false, isRateLimited: false }),
    reset(account) {
      driveActions.free(account);
      for (const file of account.files.splice(0))
        rmSync(state.getContentPath(file.id), { force: true });
    },
  };

  app.post(
    '/control/receipts',
    { schema: { body: receiptControlSchema } },
    async ({ body }, reply) => {
      const purchase = body.token
        ? data.purchases.find(({ token }) => token === body.token)
        : await createPurchase(body);
      if (!purchase) return reply.code(404).send({ message: 'No purchase has this token' });
      purchase.state = body.state;
      return { store: purchase.store, token: purchase.token };
    },
  );

  app.post('/control/drive', { schema: { body: driveControlSchema } }, async ({ body }) => {
    driveActions[body.action](state.getAccount(body.email));
    return body;
  });
}
