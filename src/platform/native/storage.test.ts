import * as Keychain from 'react-native-keychain';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import { keychainStorage, openEncryptedStorage } from './storage';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
  existsMMKV: jest.fn(() => true),
  deleteMMKV: jest.fn(),
}));
jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: {},
    ERROR_CODE: { INTERNAL_ERROR: 'E_INTERNAL_ERROR' },
    getAllGenericPasswordServices: async () => [...passwords.keys()],
    getGenericPassword: jest.fn(
      async ({ service }) =>
        passwords.has(service) && { password: passwords.get(service) },
    ),
    setGenericPassword: async (_, password, { service }) =>
      passwords.set(service, password),
    resetGenericPassword: async ({ service }) => passwords.delete(service),
  };
});

beforeEach(() => jest.clearAllMocks());

test('a removed secret reads as null', async () => {
  await keychainStorage.setItem('token', 'secret');

  await keychainStorage.removeItem('token');

  expect(await keychainStorage.getItem('token')).toBeNull();
});

test('encrypts with a 32-character key from the keychain', async () => {
  await openEncryptedStorage();

  const { encryptionKey } = createMMKV.mock.lastCall[0];
  expect(encryptionKey).toHaveLength(32);
  expect(await keychainStorage.getItem('storageKey')).toBe(encryptionKey);
});

test('uses the same key after a restart', async () => {
  await openEncryptedStorage();
  const firstOptions = createMMKV.mock.lastCall[0];

  await openEncryptedStorage();

  expect(createMMKV.mock.lastCall[0]).toEqual(firstOptions);
});

test('reads back a stored value', async () => {
  const storage = await openEncryptedStorage();

  storage.setItem('theme', 'dark');

  expect(storage.listKeys().map(storage.getItem)).toEqual(['dark']);
});

test('a reinstall removes the previous installation’s secrets', async () => {
  await keychainStorage.setItem('token', 'secret');
  existsMMKV.mockReturnValueOnce(false);

  await openEncryptedStorage();

  expect(await keychainStorage.getItem('token')).toBeNull();
});

test('starts with empty storage if its key cannot be decrypted', async () => {
  await openEncryptedStorage();
  deleteMMKV.mockClear();
  Keychain.getGenericPassword.mockRejectedValueOnce({
    code: 'E_INTERNAL_ERROR',
  });

  await openEncryptedStorage();

  expect(deleteMMKV.mock.calls).toEqual([['milepost']]);
});

test('keeps the storage while the keychain is unavailable', async () => {
  const error = { code: 'E_STORAGE_ACCESS_ERROR' };
  Keychain.getGenericPassword.mockRejectedValueOnce(error);

  await expect(openEncryptedStorage()).rejects.toBe(error);

  expect(deleteMMKV).not.toHaveBeenCalled();
});
