import {
  accountInactive,
  type InvitationInput,
  type Profile,
  type SignInInput,
  type Tokens,
} from '@haulgate/domain';
import { api, keepTokens, onSignInEnded } from '../../api/client';
import { isRefusal } from '../../api/failures';
import { queryClient } from '../../api/queryClient';
import { send } from '../../api/send';
import { services } from '../../services/appServices';
import { keyring } from '../../services/keyring';
import { forgetLaunchLink } from '../../services/launchLink';
import { keepOfflineCopy } from '../../services/offlineCopy';
import { oneAtATime } from '../../services/oneAtATime';
import { readStoredProfile, storeProfile, wipeUserStorage } from '../../services/userStorage';
import { useAccount } from '../../store/account';
import { onBackOnline } from '../../store/connection';
import { hideToast } from '../../store/toast';
import { forgetDrafts, loadDrafts } from '../placement/drafts';

let stopOfflineCopy: (() => void) | undefined;
let clearing: Promise<unknown> | undefined;
let hasHadUser = false;
let restoring: Promise<void> | undefined;

async function admit(profile: Profile): Promise<void> {
  useAccount.setState({ profile, farewell: null });
  [stopOfflineCopy] = await Promise.all([keepOfflineCopy(), storeProfile(profile), loadDrafts()]);
}

const revoke = () =>
  oneAtATime('tokens', () =>
    keyring.revokeRetired((refreshToken) =>
      send({ method: 'POST', path: '/auth/sign-out', body: { refreshToken } }),
    ),
  );

/** The only call that is ever sent late. */
const revokeWhenAble = () => void revoke().catch(() => undefined);

/** Clears the device at once, with or without a network. */
export async function signOut(farewell: string | null = null): Promise<void> {
  hasHadUser ||= useAccount.getState().profile !== null;
  useAccount.setState(({ era }) => ({ profile: null, farewell, era: era + 1 }));
  stopOfflineCopy?.();
  queryClient.clear();
  forgetDrafts();
  hideToast();
  clearing = Promise.allSettled([
    keyring.retire(),
    wipeUserStorage(),
    services().push.unregister(),
  ]);
  await clearing;
  revokeWhenAble();
}

async function activeProfile(reading: Promise<Profile>): Promise<Profile | undefined> {
  const profile = await reading.catch((error: unknown) => {
    if (!isRefusal(error, 'not_found')) throw error;
  });
  return profile?.active ? profile : undefined;
}

async function enter(path: string, input: SignInInput | InvitationInput): Promise<void> {
  if (useAccount.getState().profile) await signOut();
  if (hasHadUser) forgetLaunchLink();
  await clearing;
  // First, or in a browser it would revoke the new cookie.
  await revoke();
  const tokens = await send<Tokens>({
    method: 'POST',
    path,
    body: { ...input, useCookie: keyring.usesCookie },
  });
  await keepTokens(tokens);
  const profile = await activeProfile(
    send({ method: 'GET', path: '/me', token: tokens.accessToken }),
  );
  if (profile) return admit(profile);
  await signOut();
  throw accountInactive();
}

export const signIn = (input: SignInInput) => enter('/auth/sign-in', input);

export const acceptInvitation = (input: InvitationInput) => enter('/auth/accept-invite', input);

export async function reloadProfile(): Promise<void> {
  const profile = await activeProfile(api.get('/me'));
  if (!profile) return signOut(accountInactive().message);
  const shown = useAccount.getState().profile;
  // Someone else has signed in from another tab of this browser.
  if (profile.id !== shown?.id) return signOut();
  if (JSON.stringify(profile) === JSON.stringify(shown)) return;
  useAccount.setState({ profile });
  await storeProfile(profile);
}

async function restore(): Promise<void> {
  onSignInEnded((reason) => void signOut(reason.message));
  keyring.onRetiredElsewhere?.(() => useAccount.getState().profile && void signOut());
  onBackOnline(revokeWhenAble);
  const profile = await readStoredProfile();
  // With no profile, any tokens are left over: iOS keeps its keychain through a reinstall.
  await (profile ? admit(profile) : signOut());
}

/** Picks up the last sign-in from the device alone, so that the app starts with no network. */
export const restoreSession = () => (restoring ??= restore());
