import { getSettings, updateSettings } from '../database/repositories/settings.js';
import { ServiceError } from '../ServiceError.js';
import { isEntitled } from './entitlement.js';

/** @param {{ billing: import('../../device/billing.js').Billing }} dependencies */
export function createPremiumService({ database, settings, billing, clock }) {
  let completedFlowCount = 0;

  async function checkIsPremium() {
    return (await settings.getSettings()).isPremium;
  }

  function storeEntitlement({ isPremium }) {
    return settings.updateSettings({ isPremium, premiumCheckedAt: clock.getTime() });
  }

  function expireCachedEntitlement() {
    return database.write(async (transaction) => {
      const cached = await getSettings(transaction);
      if (cached.isPremium && !isEntitled(cached, clock.getTime())) {
        await updateSettings(transaction, { isPremium: false });
      }
    });
  }

  /** Asks the store. Resolves with its entitlement, or with null when it cannot be reached. */
  async function refreshEntitlement() {
    const initialFlowCount = completedFlowCount;
    const entitlement = await billing.getEntitlement().catch(() => null);
    // An answer requested before a purchase completed would undo that purchase.
    if (completedFlowCount !== initialFlowCount) return refreshEntitlement();
    if (entitlement) await storeEntitlement(entitlement);
    else await expireCachedEntitlement();
    return entitlement;
  }

  /** Returns the current store receipt, which the server requires for premium routes. */
  async function getReceipt() {
    const entitlement = await refreshEntitlement();
    if (!entitlement) throw new ServiceError('store_failed');
    if (!entitlement.isPremium) throw new ServiceError('premium_required');
    return entitlement.receipt;
  }

  async function runStoreFlow(startFlow) {
    const entitlement = await startFlow().catch((cause) => {
      throw new ServiceError('store_failed', { cause });
    });
    if (!entitlement) return false;
    if (!entitlement.canPurchase) throw new ServiceError('purchases_unavailable');
    completedFlowCount += 1;
    await storeEntitlement(entitlement);
    return entitlement.isPremium;
  }

  return {
    checkIsPremium,
    refreshEntitlement,
    getReceipt,

    /** Resolves with true after a purchase and with false when the user cancels. */
    purchasePremium: () => runStoreFlow(() => billing.purchase()),

    async restorePurchases() {
      if (!(await runStoreFlow(() => billing.restore()))) throw new ServiceError('no_purchases');
    },
  };
}
