import { browserStorage } from './storage';

/** A localStorage that is full once it holds one item. */
class SingleItemStorage {
  getItem(key) {
    return this[key] ?? null;
  }
  setItem(key, value) {
    if (Object.keys(this).length > 0) {
      throw new Error('QuotaExceededError');
    }
    this[key] = value;
  }
  removeItem(key) {
    delete this[key];
  }
}

beforeEach(() => {
  globalThis.localStorage = new SingleItemStorage();
});

test('a full storage deletes a cache to store an edit', () => {
  browserStorage.setItem('user.1.cache', '{}');

  browserStorage.setItem('user.1.offlineQueue', '[]');

  expect(browserStorage.listKeys()).toEqual(['user.1.offlineQueue']);
});

test('a full storage without a cache refuses the write', () => {
  browserStorage.setItem('user.1.offlineQueue', '[]');

  expect(() => browserStorage.setItem('preferences', '{}')).toThrow(
    'QuotaExceededError',
  );
});
