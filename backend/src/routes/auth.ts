import { invitationInput, passwordChangeInput, refreshInput, signInInput } from '@haulgate/domain';
import { profileReply, tokensReply } from '@haulgate/domain/replies';
import {
  clearCookies,
  cookieToken,
  handOver,
  usableCookieToken,
} from '../middlewares/sessionCookies';
import { acceptInvitation } from '../services/auth/acceptInvitation';
import { changePassword } from '../services/auth/changePassword';
import { readProfile } from '../services/auth/identifyCaller';
import { refreshSession } from '../services/auth/refreshSession';
import { signIn } from '../services/auth/signIn';
import { signOut } from '../services/auth/signOut';
import { publicRoute, route } from './route';

export const authRoutes = [
  publicRoute(
    { call: 'POST /auth/sign-in', summary: 'Sign in', input: signInInput, reply: tokensReply },
    async ({ context, input, request, response }) =>
      handOver(response, await signIn(context, input, request.ip), input.useCookie),
  ),
  publicRoute(
    {
      call: 'POST /auth/accept-invite',
      summary: 'Set a password and sign in',
      input: invitationInput,
      reply: tokensReply,
    },
    async ({ context, input, request, response }) =>
      handOver(response, await acceptInvitation(context, input, request.ip), input.useCookie),
  ),
  publicRoute(
    {
      call: 'POST /auth/refresh',
      summary: 'Get new tokens',
      input: refreshInput,
      reply: tokensReply,
    },
    async ({ context, input: { refreshToken }, request, response }) => {
      const tokens = await refreshSession(context, refreshToken ?? usableCookieToken(request));
      return handOver(response, tokens, !refreshToken);
    },
  ),
  publicRoute(
    { call: 'POST /auth/sign-out', summary: 'End this sign-in', input: refreshInput },
    async ({ context, input: { refreshToken }, request, response }) => {
      await signOut(context, refreshToken ?? cookieToken(request));
      if (!refreshToken && cookieToken(request)) clearCookies(response);
    },
  ),
  route(
    { call: 'GET /me', summary: 'Read my profile', reply: profileReply },
    ({ context, caller }) => readProfile(context, caller),
  ),
  route(
    { call: 'POST /me/password', summary: 'Change my password', input: passwordChangeInput },
    ({ context, caller, input, request }) => changePassword(context, caller, input, request.ip),
  ),
];
