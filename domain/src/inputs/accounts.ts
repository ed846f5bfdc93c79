import { z } from 'zod';
import { isTimeZone } from '../days';
import { codeKey } from '../typed/text';
import { roles } from '../vocabulary';
import { characterCount, currency, email, id, isStorable, line } from './fields';

const passwordLength = 'Use a password of 12 to 128 characters.';

// One keyboard sends é as a single character and another as two.
const password = z
  .string({ error: 'Enter the password.' })
  .min(1, 'Enter the password.')
  .normalize('NFC')
  .refine(isStorable, 'The password holds a character that cannot be used.')
  .refine((text) => characterCount(text) <= 128, passwordLength);

const newPassword = password.refine((text) => characterCount(text) >= 12, passwordLength);

/** Takes the code in any spelling, or the whole link. Codes hold no O, I or L. */
export const invitationKey = (text: string) =>
  codeKey(text.slice(text.lastIndexOf('#') + 1))
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** A browser sets this, and gets its refresh token as an HttpOnly cookie. */
const useCookie = z.boolean().optional();

/** The cookie that a page deletes to sign out with no network. */
export const signedInCookie = 'haulgate_signed_in';

export const signInInput = z.object({ email, password, useCookie });
export type SignInInput = z.output<typeof signInInput>;

export const refreshInput = z.object({ refreshToken: line('refresh token').optional() });

export const invitationInput = z.object({
  code: line('invitation code').overwrite(invitationKey),
  password: newPassword,
  useCookie,
});
export type InvitationInput = z.output<typeof invitationInput>;

export const passwordChangeInput = z.object({ currentPassword: password, newPassword });
export type PasswordChange = z.output<typeof passwordChangeInput>;

export const pushTokenInput = z.object({ token: line('push token') });

export const notificationIdsInput = z.object({
  ids: z.array(id()).max(100, 'Send at most 100 ids.').optional(),
});

const role = z.enum(roles, { error: 'Choose a role.' });

export const newUserInput = z.object({ id: id().optional(), name: line('name'), email, role });
export type NewUser = z.output<typeof newUserInput>;

export const userChangeInput = z
  .object({ name: line('name'), role, active: z.boolean() })
  .partial();
export type UserChange = z.output<typeof userChangeInput>;

export const newOrganizationInput = z.object({
  name: line('organization name'),
  timeZone: line('time zone').refine(isTimeZone, 'Enter an IANA time zone, such as Asia/Kolkata.'),
  currency,
  adminName: line('admin name'),
  adminEmail: email,
});
export type NewOrganization = z.output<typeof newOrganizationInput>;
