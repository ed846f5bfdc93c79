import { unauthenticated, type Refusal, type Tokens } from '@haulgate/domain';
import { keyring } from '../services/keyring';
import { oneAtATime } from '../services/oneAtATime';
import { useAccount } from '../store/account';
import { isRefusal } from './failures';
import { send } from './send';
import type { Call } from './server';

const renewEarlyMs = 60_000;

const currentEra = () => useAccount.getState().era;

let renewal: { era: number; token: Promise<string> } | undefined;
let reportEnd: (reason: Refusal) => void = () => undefined;

/** Names who is told when the server ends the sign-in. A network error never does. */
export function onSignInEnded(listener: (reason: Refusal) => void): void {
  reportEnd = listener;
}

export const keepTokens = ({ accessToken, refreshToken, expiresIn }: Tokens) =>
  keyring.save({ accessToken, refreshToken, expiresAt: Date.now() + expiresIn * 1000 });

async function renew(era: number): Promise<string> {
  const body = { refreshToken: (await keyring.load())?.refreshToken };
  const tokens = await oneAtATime('tokens', () =>
    send<Tokens>({ method: 'POST', path: '/auth/refresh', body }),
  );
  // A late reply must not sign back in someone who has left.
  if (era !== currentEra()) throw unauthenticated();
  await keepTokens(tokens);
  return tokens.accessToken;
}

function renewedToken(era: number): Promise<string> {
  if (renewal?.era !== era)
    renewal = { era, token: renew(era).finally(() => (renewal = undefined)) };
  return renewal.token;
}

/** Runs `work` with a current access token, renewing it before it expires or once it is refused. */
export async function withToken<Reply>(work: (token: string) => Promise<Reply>): Promise<Reply> {
  const { era, profile } = useAccount.getState();
  if (!profile) throw unauthenticated();
  try {
    const held = await keyring.load();
    const isFresh = held && held.expiresAt - Date.now() > renewEarlyMs;
    const reply = await work(isFresh ? held.accessToken : await renewedToken(era)).catch(
      async (error: unknown) => {
        if (!isRefusal(error, 'unauthenticated') || era !== currentEra()) throw error;
        return work(await renewedToken(era));
      },
    );
    if (era !== currentEra()) throw unauthenticated();
    return reply;
  } catch (error) {
    if (era === currentEra() && isRefusal(error, 'unauthenticated', 'account_inactive'))
      reportEnd(error);
    throw error;
  }
}

const signed = <Reply>(call: Call) => withToken((token) => send<Reply>({ ...call, token }));

const writer =
  (method: Call['method']) =>
  <Reply = void>(path: string, body: object = {}) =>
    signed<Reply>({ method, path, body });

export const api = {
  get: <Reply>(path: string, query?: Call['query']) =>
    signed<Reply>({ method: 'GET', path, query }),
  post: writer('POST'),
  put: writer('PUT'),
  patch: writer('PATCH'),
  delete: writer('DELETE'),
};
