import { getStorage, type KeyValueStorage } from '../platform';

/** Returns the part of the device's storage that belongs to `userId`. */
export function getUserStorage(userId: string): KeyValueStorage {
  const storage = getStorage();
  const prefix = `user.${userId}.`;
  return {
    getItem: key => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: key => storage.removeItem(prefix + key),
    listKeys: () =>
      storage
        .listKeys()
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export function clearUserStorage(userId: string): void {
  const storage = getUserStorage(userId);
  storage.listKeys().forEach(storage.removeItem);
}
