import { signedInCookie } from '@haulgate/domain';
import type { Credentials, Keyring } from './keyringTypes';

const retiredKey = 'sign-out-pending';

let current: Credentials | null = null;

const otherTabs = new BroadcastChannel('signed-out');

export const keyring: Keyring = {
  usesCookie: true,
  load: () => Promise.resolve(current),
  save(credentials) {
    current = credentials;
    return Promise.resolve();
  },
  retire() {
    current = null;
    if (document.cookie.includes(signedInCookie)) {
      // Without this cookie the server will not refresh from the HttpOnly one.
      document.cookie = `${signedInCookie}=; Path=/; Max-Age=0`;
      localStorage.setItem(retiredKey, 'yes');
      otherTabs.postMessage(null);
    }
    return Promise.resolve();
  },
  async revokeRetired(revoke) {
    if (!localStorage.getItem(retiredKey)) return;
    await revoke(undefined);
    localStorage.removeItem(retiredKey);
  },
  onRetiredElsewhere: (listener) => otherTabs.addEventListener('message', listener),
};
