import { millisecondsInDay } from 'date-fns/constants';

import { TestApp } from '../../../test/support/app/TestApp.js';
import { billing as productionBilling } from '../../device/billing.js';

describe('a subscriber', () => {
  let app;
  beforeEach(async () => {
    app = await TestApp.start({ isPremium: true });
  });

  test.each([
    [7, true],
    [8, false],
    [-1, false],
  ])(
    '%d days after the last check, with the store unreachable, has isPremium %s',
    async (dayCount, expected) => {
      app.device.billing.isReachable = false;
      await app.clock.advanceTime(dayCount * millisecondsInDay);
      await app.restart();
      expect((await app.getSettings()).isPremium).toBe(expected);
    },
  );

  test('has a stale entitlement on day 8 until the store answers', async () => {
    app.device.billing.getEntitlement = () => new Promise(() => {});
    await app.clock.advanceTime(8 * millisecondsInDay);
    await app.restart();
    expect((await app.getSettings()).isEntitlementStale).toBe(true);
  });

  test('loses premium at once when the store reports a lapse', async () => {
    app.device.billing.isPremium = false;
    await app.reopen();
    expect((await app.getSettings()).isPremium).toBe(false);
  });

  test('stays premium and signed in after a launch in airplane mode', async () => {
    await app.services.drive.signIn();
    app.device.billing.isReachable = false;
    await app.setOnline(false);
    await app.restart();
    expect(await app.getSettings()).toMatchObject({ isPremium: true, isDriveConnected: true });
  });
});

describe('a free user', () => {
  let app;
  let premium;
  beforeEach(async () => {
    app = await TestApp.start();
    premium = app.services.premium;
  });

  test('becomes premium after a purchase', async () => {
    await premium.purchasePremium();
    expect((await app.getSettings()).isPremium).toBe(true);
  });

  test('stays premium when a check from before the purchase answers late', async () => {
    const { billing } = app.device;
    const { getEntitlement } = billing;
    let answerCheck;
    billing.getEntitlement = () => new Promise((resolve) => (answerCheck = resolve));
    const check = premium.refreshEntitlement();
    billing.getEntitlement = getEntitlement;
    await premium.purchasePremium();
    answerCheck({ isPremium: false });
    await check;
    expect((await app.getSettings()).isPremium).toBe(true);
  });

  test('gets no error from a canceled purchase', async () => {
    app.device.billing.purchase = async () => null;
    expect(await premium.purchasePremium()).toBe(false);
  });

  test('gets an error from a failed purchase', async () => {
    app.device.billing.isReachable = false;
    await expect(premium.purchasePremium()).rejects.toMatchObject({ code: 'store_failed' });
  });

  test('has no purchases to restore', async () => {
    await expect(premium.restorePurchases()).rejects.toMatchObject({ code: 'no_purchases' });
  });

  test('cannot purchase through the production billing interface', async () => {
    Object.assign(app.device.billing, productionBilling);
    await expect(premium.purchasePremium()).rejects.toMatchObject({
      code: 'purchases_unavailable',
    });
  });
});
