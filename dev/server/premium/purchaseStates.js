const DAY_MS = 86_400_000;

/** How each store reports a subscription state. `expiresInMs` is relative to the request. */
export const PURCHASE_STATES = {
  active: { appStoreStatus: 1, playState: 'ACTIVE', expiresInMs: 30 * DAY_MS },
  canceled: { appStoreStatus: 1, playState: 'CANCELED', expiresInMs: 10 * DAY_MS },
  'grace-period': { appStoreStatus: 4, playState: 'IN_GRACE_PERIOD', expiresInMs: 3 * DAY_MS },
  'on-hold': { appStoreStatus: 3, playState: 'ON_HOLD', expiresInMs: -DAY_MS },
  expired: { appStoreStatus: 2, playState: 'EXPIRED', expiresInMs: -DAY_MS },
  refunded: { appStoreStatus: 5, playState: 'EXPIRED', expiresInMs: 30 * DAY_MS },
};
