import { getSettings, updateSettings } from './database/repositories/settings.js';
import { isEntitled } from './premium/entitlement.js';

export function createSettingsService({ database, clock }) {
  return {
    /** Returns the settings record. `isPremium` is false once the cached entitlement expires. */
    async getSettings() {
      const settings = await database.read(getSettings);
      return { ...settings, isPremium: isEntitled(settings, clock.getTime()) };
    },

    updateSettings: (values) =>
      database.write((transaction) => updateSettings(transaction, values)),
  };
}
