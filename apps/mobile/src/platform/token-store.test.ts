import { tokenStore } from './token-store';

// Models a locked iPhone, where only entries saved as accessible after first unlock can be read.
jest.mock('expo-secure-store', () => {
  const entries = new Map<string, { value: string; keychainAccessible?: string }>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    setItemAsync: async (key: string, value: string, options: object) =>
      void entries.set(key, { value, ...options }),
    deleteItemAsync: async (key: string) => void entries.delete(key),
    async getItemAsync(key: string) {
      const entry = entries.get(key);
      if (entry && entry.keychainAccessible !== 'afterFirstUnlock')
        throw new Error('User interaction is not allowed');
      return entry?.value ?? null;
    },
  };
});

beforeEach(() => tokenStore.setToken('secret'));

test('the token can be read while the phone is locked', async () => {
  expect(await tokenStore.getToken()).toBe('secret');
});

test('a deleted token reads as null', async () => {
  await tokenStore.deleteToken();

  expect(await tokenStore.getToken()).toBeNull();
});
