import { jest } from '@jest/globals';
import { signTransaction } from '@tuckreel/dev/server/premium/appStore.js';
import {
  generateCertificateChain,
  signPayload,
} from '@tuckreel/dev/server/premium/certificateChain.js';

import { createReceiptService } from './receiptService.js';
import { SUGGESTION_REQUEST } from '../../test/support/premiumRequests.js';
import { startPremiumServers } from '../../test/support/premiumServers.js';

let server;
beforeAll(async () => {
  server = await startPremiumServers();
});
afterAll(() => server.stop());

/** Resolves to 'accepted' or the error code. */
function getVerdict(receipt, { api } = server) {
  return api.suggestTags(SUGGESTION_REQUEST, { receipt }).then(
    () => 'accepted',
    (error) => error.code,
  );
}

const getPurchase = ({ token }) =>
  server.fakes.state.data.purchases.find((purchase) => purchase.token === token);

describe.each(['app_store', 'google_play'])('%s', (store) => {
  test.each(['active', 'canceled', 'grace-period'])('accepts the state %s', async (state) => {
    expect(await getVerdict(await server.issueReceipt({ store, state }))).toBe('accepted');
  });

  test.each([
    { state: 'expired' },
    { state: 'refunded' },
    { state: 'on-hold' },
    { appId: 'test.example.other' },
    { productId: 'tip_jar' },
  ])('refuses a receipt with %j', async (fields) => {
    expect(await getVerdict(await server.issueReceipt({ store, ...fields }))).toBe(
      'premium_required',
    );
  });

  test('refuses a token that the store never issued', async () => {
    expect(await getVerdict({ store, token: 'dev-premium' })).toBe('premium_required');
  });

  test('refuses a receipt that was refunded after it was issued', async () => {
    const receipt = await server.issueReceipt({ store });
    await server.sendControl('receipts', { ...receipt, state: 'refunded' });
    expect(await getVerdict(receipt)).toBe('premium_required');
  });

  test('accepts an old receipt of a subscription that has renewed', async () => {
    const receipt = await server.issueReceipt({ store, state: 'expired' });
    await server.sendControl('receipts', { ...receipt, state: 'active' });
    expect(await getVerdict(receipt)).toBe('accepted');
  });

  test('asks the store once while the verdict is cached', async () => {
    const intercept = jest.fn();
    const instance = await server.startApi({
      intercept,
      environment: { RECEIPT_CACHE_TTL_SECONDS: 600 },
    });
    const receipt = await server.issueReceipt({ store });
    await Promise.all([getVerdict(receipt, instance), getVerdict(receipt, instance)]);
    await getVerdict(receipt, instance);
    expect(intercept.mock.calls.filter(([, { method }]) => method === 'GET')).toHaveLength(1);
  });

  test('does not cache a store outage', async () => {
    const intercept = jest.fn(() => new Response('', { status: 401 }));
    const instance = await server.startApi({
      intercept,
      environment: { RECEIPT_CACHE_TTL_SECONDS: 600 },
    });
    const receipt = await server.issueReceipt({ store });
    expect(await getVerdict(receipt, instance)).toBe(`${store}_unavailable`);
    intercept.mockReturnValue(undefined);
    expect(await getVerdict(receipt, instance)).toBe('accepted');
  });
});

describe('App Store signatures', () => {
  let receipt;
  beforeEach(async () => {
    receipt = await server.issueReceipt({ store: 'app_store' });
  });

  const getPayload = () => JSON.parse(Buffer.from(receipt.token.split('.')[1], 'base64url'));

  test('refuses a real purchase signed by a self-signed chain', async () => {
    const token = await signTransaction(getPurchase(receipt), await generateCertificateChain());
    expect(await getVerdict({ ...receipt, token })).toBe('premium_required');
  });

  test('refuses an edited payload', async () => {
    const payload = Buffer.from(JSON.stringify({ ...getPayload(), quantity: 2 })).toString(
      'base64url',
    );
    const token = receipt.token.split('.').with(1, payload).join('.');
    expect(await getVerdict({ ...receipt, token })).toBe('premium_required');
  });

  test.each(['Xcode', 'LocalTesting'])(
    'refuses a token that names the %s environment',
    async (environment) => {
      const token = await signPayload(
        { ...getPayload(), environment },
        await generateCertificateChain(),
      );
      expect(await getVerdict({ ...receipt, token })).toBe('premium_required');
    },
  );

  test('refuses a development receipt in the Production environment', async () => {
    const instance = await server.startApi({ environment: { APP_STORE_ENVIRONMENT: undefined } });
    expect(await getVerdict(receipt, instance)).toBe('premium_required');
  });
});

test('acknowledges a new Google Play purchase', async () => {
  const receipt = await server.issueReceipt({ store: 'google_play' });
  await getVerdict(receipt);
  expect(getPurchase(receipt).isAcknowledged).toBe(true);
});

test('reports a rejected service account as an outage, not a lapse', async () => {
  const instance = await server.startApi({
    environment: { GOOGLE_PLAY_CLIENT_EMAIL: 'removed@example.test' },
  });
  expect(await getVerdict(await server.issueReceipt(), instance)).toBe('google_play_unavailable');
});

test('limits the rate for each purchase, across its receipts', async () => {
  const instance = await server.startApi({ environment: { PURCHASE_RATE_LIMIT_PER_MINUTE: 1 } });
  const receipt = await server.issueReceipt({ store: 'app_store' });
  const token = await signTransaction(
    getPurchase(receipt),
    server.fakes.state.data.certificateChain,
  );
  expect(await getVerdict(receipt, instance)).toBe('accepted');
  expect(await getVerdict({ ...receipt, token }, instance)).toBe('rate_limited');
  expect(await getVerdict(await server.issueReceipt(), instance)).toBe('accepted');
});

test('limits the rate of invalid receipts for each client address', async () => {
  const instance = await server.startApi({ environment: { PREMIUM_RATE_LIMIT_PER_MINUTE: 1 } });
  await getVerdict({ store: 'google_play', token: 'first' }, instance);
  expect(await getVerdict({ store: 'google_play', token: 'second' }, instance)).toBe(
    'rate_limited',
  );
});

test('refuses a purchase past its expiry time, whatever its state', async () => {
  const findPurchase = async () => ({ id: '1', expiresAt: Date.now() - 1 });
  const service = createReceiptService({
    storeClients: { app_store: { findPurchase } },
    cacheTtlMs: 0,
  });
  expect(await service.findActivePurchaseId({ store: 'app_store', token: 'a' })).toBeNull();
});
