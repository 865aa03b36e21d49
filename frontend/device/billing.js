/**
 * @typedef {object} Entitlement
 * @property {boolean} isPremium
 * @property {import('../services/api/apiClient.js').Receipt | null} receipt Set when `isPremium`.
 * @property {boolean} canPurchase False when no store is behind the interface.
 *
 * @typedef {object} Billing Each method rejects when the store fails or cannot be reached.
 * @property {() => Promise<Entitlement>} getEntitlement
 * @property {() => Promise<Entitlement | null>} purchase Resolves with null when the user cancels.
 * @property {() => Promise<Entitlement>} restore
 */

const NO_STORE_ENTITLEMENT = { isPremium: false, receipt: null, canPurchase: false };

/**
 * Billing with no store behind it. A store binding replaces this object and nothing else.
 *
 * @type {Billing}
 */
export const billing = {
  getEntitlement: async () => NO_STORE_ENTITLEMENT,
  purchase: async () => NO_STORE_ENTITLEMENT,
  restore: async () => NO_STORE_ENTITLEMENT,
};
