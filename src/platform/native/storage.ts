import * as Keychain from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage, SecureStorage } from '../types';

const STORAGE_KEY_NAME = 'storageKey';
/** 24 random bytes are 32 characters in base64, the longest key that MMKV takes. */
const STORAGE_KEY_BYTE_COUNT = 24;

const getService = (key: string): string => `app.milepost.${key}`;

export const keychainStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({
      service: getService(key),
    });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    await Keychain.setGenericPassword(key, value, {
      service: getService(key),
      // Readable while the phone is locked, for a refresh in the background. Never in a backup.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: getService(key) });
  },
};

async function getOrCreateStorageKey(): Promise<string> {
  const storedKey = await keychainStorage.getItem(STORAGE_KEY_NAME);
  if (storedKey) {
    return storedKey;
  }
  const key = btoa(
    String.fromCharCode(
      ...crypto.getRandomValues(new Uint8Array(STORAGE_KEY_BYTE_COUNT)),
    ),
  );
  await keychainStorage.setItem(STORAGE_KEY_NAME, key);
  return key;
}

export async function openEncryptedStorage(): Promise<KeyValueStorage> {
  const mmkv = createMMKV({
    id: 'milepost',
    encryptionKey: await getOrCreateStorageKey(),
    encryptionType: 'AES-256',
  });
  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => void mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}
