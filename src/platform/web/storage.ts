import { CACHE_KEY } from '../../api/queryClient';
import type { KeyValueStorage, SecureStorage } from '../types';

const KEY_PREFIX = 'milepost.';

/** A large fleet's cache can fill the quota, and unlike an unsynced edit it can be refetched. */
function deleteCaches(): void {
  browserStorage
    .listKeys()
    .filter(key => key.endsWith(`.${CACHE_KEY}`))
    .forEach(browserStorage.removeItem);
}

export const browserStorage: KeyValueStorage = {
  getItem: key => localStorage.getItem(KEY_PREFIX + key),
  setItem(key, value) {
    try {
      localStorage.setItem(KEY_PREFIX + key, value);
    } catch {
      deleteCaches();
      localStorage.setItem(KEY_PREFIX + key, value);
    }
  },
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
