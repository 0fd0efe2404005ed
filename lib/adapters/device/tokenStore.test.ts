import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

test('a written token is read back', async () => {
  await tokenStore.writeToken('token');

  expect(await tokenStore.readToken()).toBe('token');
});

test('a cleared token is gone', async () => {
  await tokenStore.writeToken('token');

  await tokenStore.clearToken();

  expect(await tokenStore.readToken()).toBeNull();
});

test('the token does not transfer to another device', async () => {
  await tokenStore.writeToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', {
    keychainAccessible: 'this-device-only',
  });
});
