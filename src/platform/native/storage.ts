import * as Keychain from 'react-native-keychain';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import type { KeyValueStorage, SecureStorage } from '../types';

const SERVICE_PREFIX = 'app.milepost.';
const MMKV_ID = 'milepost';
const STORAGE_KEY_NAME = 'storageKey';
/** 24 random bytes are 32 characters in base64, the longest key that MMKV takes. */
const STORAGE_KEY_BYTE_COUNT = 24;

/** Android reports these when its keystore has lost the key of an entry. No retry recovers it. */
const UNDECRYPTABLE_ENTRY_CODES = [
  Keychain.ERROR_CODE.AUTH_INVALIDATED,
  Keychain.ERROR_CODE.INTERNAL_ERROR,
];

const getService = (key: string): string => SERVICE_PREFIX + key;

export const keychainStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({
      service: getService(key),
    }).catch(error => {
      if (!UNDECRYPTABLE_ENTRY_CODES.includes(error.code)) {
        throw error;
      }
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
  // A file from a backup, or one whose key is lost, cannot be decrypted.
  deleteMMKV(MMKV_ID);
  const key = btoa(
    String.fromCharCode(
      ...crypto.getRandomValues(new Uint8Array(STORAGE_KEY_BYTE_COUNT)),
    ),
  );
  await keychainStorage.setItem(STORAGE_KEY_NAME, key);
  return key;
}

async function clearKeychain(): Promise<void> {
  const services = await Keychain.getAllGenericPasswordServices();
  for (const service of services) {
    if (service.startsWith(SERVICE_PREFIX)) {
      await Keychain.resetGenericPassword({ service });
    }
  }
}

export async function openEncryptedStorage(): Promise<KeyValueStorage> {
  // The iOS keychain outlives an uninstall, and the stored server address does not.
  // The old refresh token would be sent to the default server.
  if (!existsMMKV(MMKV_ID)) {
    await clearKeychain();
  }
  const mmkv = createMMKV({
    id: MMKV_ID,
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
