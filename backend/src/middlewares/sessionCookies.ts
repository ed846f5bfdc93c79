import { signedInCookie, type Tokens } from '@haulgate/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { hashSecret } from '../core/keys';
import { idleLifetimeMs } from '../services/auth/sessions';

// A page cannot delete an HttpOnly cookie, so signing out offline could not stop a refresh. The
// refresh cookie therefore works only beside a second one, which the page can delete but not forge.

const refreshCookie = 'haulgate_refresh';
const shared = { secure: 'auto', sameSite: 'strict', maxAge: idleLifetimeMs / 1000 } as const;
const refreshOptions = { ...shared, httpOnly: true, path: '/api/v1/auth' };
const companionOptions = { ...shared, path: '/' };

const companionOf = (refreshToken: string) =>
  hashSecret(`companion ${refreshToken}`).toString('base64url');

export const cookieToken = (request: FastifyRequest) => request.cookies[refreshCookie];

export function usableCookieToken(request: FastifyRequest): string | undefined {
  const token = cookieToken(request);
  return token && request.cookies[signedInCookie] === companionOf(token) ? token : undefined;
}

export function handOver(reply: FastifyReply, tokens: Required<Tokens>, useCookie = false): Tokens {
  if (!useCookie) return tokens;
  const { refreshToken, ...readable } = tokens;
  void reply
    .setCookie(refreshCookie, refreshToken, refreshOptions)
    .setCookie(signedInCookie, companionOf(refreshToken), companionOptions);
  return readable;
}

export function clearCookies(reply: FastifyReply): void {
  void reply
    .clearCookie(refreshCookie, refreshOptions)
    .clearCookie(signedInCookie, companionOptions);
}
