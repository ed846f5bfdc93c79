import { z } from 'zod';
import { roles } from '../vocabulary';
import { id, moment, text } from './common';

export const tokensReply = z.strictObject({
  accessToken: text,
  refreshToken: text.optional(),
  expiresIn: z.number(),
});
export type Tokens = z.output<typeof tokensReply>;

export const personReply = z.strictObject({ id, name: text, role: z.enum(roles) });
export type Person = z.output<typeof personReply>;

export const userReply = personReply.extend({
  authSubject: text,
  orgId: id,
  email: text,
  active: z.boolean(),
  /** False until the first invitation is accepted. */
  hasJoined: z.boolean(),
});
export type User = z.output<typeof userReply>;

export const profileReply = userReply.extend({
  pushTokens: z.array(text),
  organization: z.strictObject({
    id,
    name: text,
    timeZone: text,
    currency: text,
    createdAt: moment,
  }),
});
export type Profile = z.output<typeof profileReply>;

export const invitedUserReply = userReply.extend({
  inviteCode: text,
  inviteUrl: text,
  mail: z.enum(['sent', 'not_configured', 'failed']),
});
export type InvitedUser = z.output<typeof invitedUserReply>;
