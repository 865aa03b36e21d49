import { getSettings, updateSettings } from './database/repositories/settings.js';
import { isEntitled } from './premium/entitlement.js';

export function createSettingsService({ database, clock }) {
  return {
    /** Returns the settings record. `isPremium` is false once the cached entitlement expires. */
    async getSettings() {
      const settings = await database.read(getSettings);
      const isPremium = isEntitled(settings, clock.getTime());
      return { ...settings, isPremium, isEntitlementStale: settings.isPremium && !isPremium };
    },

    updateSettings: (values) =>
      database.write((transaction) => updateSettings(transaction, values)),
  };
}
