export const KEYCHAIN_KEY_PREFIX = 'keychain/';

export const browserSecureStore = {
  getItem: async (key) => localStorage.getItem(KEYCHAIN_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEYCHAIN_KEY_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(KEYCHAIN_KEY_PREFIX + key),
};
