import { randomUUID } from 'node:crypto';
import { createOrganization } from '@haulgate/backend/services/users/createOrganization';
import { apiClient } from './client';

export const password = 'a password for tests';

export const newEmail = (name) => `${name}.${randomUUID().slice(0, 8)}@test.example`;

async function join(send, { inviteCode }) {
  const tokens = await apiClient(send).post('/auth/accept-invite', { code: inviteCode, password });
  const client = apiClient(send, tokens.accessToken);
  return { ...(await client.get('/me')), ...client, tokens };
}

/** A new organization with an admin and one signed-in user for each of `roles`. */
export async function createTeam(
  { context, send },
  { roles = ['bu', 'dispatcher', 'cmu'], timeZone = 'Asia/Kolkata' } = {},
) {
  const organization = {
    name: 'Test Works',
    timeZone,
    currency: 'INR',
    adminName: 'Test admin',
    adminEmail: newEmail('admin'),
  };
  const admin = await join(send, await createOrganization(context, organization));
  const add = async (role, name = `Test ${role}`) =>
    join(send, await admin.post('/users', { name, email: newEmail(role), role }));
  const members = await Promise.all(roles.map(async (role) => [role, await add(role)]));
  return { admin, add, ...Object.fromEntries(members) };
}
