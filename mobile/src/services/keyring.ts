import * as SecureStore from 'expo-secure-store';
import type { Credentials, Keyring } from './keyringTypes';

// A background task can read the keychain of a locked phone only at this level.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function read(key: string): Promise<Credentials | null> {
  return JSON.parse((await SecureStore.getItemAsync(key, options)) ?? 'null') as Credentials | null;
}

const write = (key: string, value: Credentials) =>
  SecureStore.setItemAsync(key, JSON.stringify(value), options);

let current: Promise<Credentials | null> | undefined;
const load = () =>
  (current ??= read('credentials').catch((error: unknown) => {
    current = undefined;
    throw error;
  }));

export const keyring: Keyring = {
  usesCookie: false,
  load,
  async save(credentials) {
    current = Promise.resolve(credentials);
    await write('credentials', credentials);
  },
  async retire() {
    const retiring = load();
    current = Promise.resolve(null);
    try {
      const credentials = await retiring;
      if (credentials) await write('retired', credentials);
    } finally {
      await SecureStore.deleteItemAsync('credentials', options);
    }
  },
  async revokeRetired(revoke) {
    const retired = await read('retired');
    if (!retired) return;
    await revoke(retired.refreshToken);
    await SecureStore.deleteItemAsync('retired', options);
  },
};
