import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from './secure-token-store';

jest.mock('expo-secure-store', () => {
  const entries = new Map();
  return {
    AFTER_FIRST_UNLOCK: 'after-first-unlock',
    getItemAsync: jest.fn(async (key) => entries.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => entries.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => entries.delete(key)),
  };
});

const TOKENS = { userId: 'user', accessToken: 'access', refreshToken: 'refresh' };

it('reads the tokens that it wrote', async () => {
  await secureTokenStore.write(TOKENS);

  expect(await secureTokenStore.read()).toEqual(TOKENS);
});

it('reads null after the tokens are cleared', async () => {
  await secureTokenStore.write(TOKENS);

  await secureTokenStore.clear();

  expect(await secureTokenStore.read()).toBeNull();
});

it('keeps the tokens readable while the phone is locked', async () => {
  await secureTokenStore.write(TOKENS);

  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});

it('rejects on a read error instead of reporting that there are no tokens', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(secureTokenStore.read()).rejects.toThrow('User interaction is not allowed');
});
