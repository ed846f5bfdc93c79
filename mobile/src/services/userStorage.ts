import type { Profile } from '@haulgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useAccount } from '../store/account';

const prefix = 'user:';
const profileKey = `${prefix}profile`;

const parse = <Value>(text: string | null) => JSON.parse(text ?? 'null') as Value | null;

export const readStoredProfile = async () => parse<Profile>(await AsyncStorage.getItem(profileKey));

export const storeProfile = (profile: Profile) =>
  AsyncStorage.setItem(profileKey, JSON.stringify(profile));

/** Storage keyed by the signed-in user and their organization. It takes no write once they have left. */
export function userStorage() {
  const { profile, era } = useAccount.getState();
  const keyOf = (name: string) => `${prefix}${profile?.orgId}:${profile?.id}:${name}`;
  const getItem = (name: string) => AsyncStorage.getItem(keyOf(name));
  async function setItem(name: string, text: string): Promise<void> {
    if (profile && useAccount.getState().era === era) await AsyncStorage.setItem(keyOf(name), text);
  }
  return {
    getItem,
    setItem,
    removeItem: (name: string) => AsyncStorage.removeItem(keyOf(name)),
    read: async <Value>(name: string) => parse<Value>(await getItem(name)),
    write: (name: string, value: unknown) => setItem(name, JSON.stringify(value)),
  };
}

export async function wipeUserStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.startsWith(prefix)).map((key) => AsyncStorage.removeItem(key)),
  );
}
