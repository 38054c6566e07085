import { createMMKV } from 'react-native-mmkv';
import { keychainStorage, openEncryptedStorage } from './storage';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));
jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) =>
      passwords.has(service) && { password: passwords.get(service) },
    setGenericPassword: async (_, password, { service }) =>
      passwords.set(service, password),
    resetGenericPassword: async ({ service }) => passwords.delete(service),
  };
});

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
