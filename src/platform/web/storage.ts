import type { KeyValueStorage, SecureStorage } from '../types';

const KEY_PREFIX = 'milepost.';

export const browserStorage: KeyValueStorage = {
  getItem: key => localStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: key => localStorage.removeItem(KEY_PREFIX + key),
  listKeys: () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length)),
};

/** A browser has no keychain. The content security policy keeps other scripts out. */
export const browserSecureStorage: SecureStorage = {
  getItem: async key => browserStorage.getItem(key),
  setItem: async (key, value) => browserStorage.setItem(key, value),
  removeItem: async key => browserStorage.removeItem(key),
};
