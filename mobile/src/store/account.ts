import type { Profile } from '@haulgate/domain';
import { createContext, use } from 'react';
import { create } from 'zustand';

interface Account {
  profile: Profile | null;
  /** Why the last sign-in ended, when the user did not end it. */
  farewell: string | null;
  /** Rises at each sign-out, so that work begun before it can tell that it is late. */
  era: number;
}

export const useAccount = create<Account>(() => ({ profile: null, farewell: null, era: 0 }));

export const ProfileContext = createContext<Profile | null>(null);

export function useMe(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useMe is for the signed-in part of the app.');
  return profile;
}
