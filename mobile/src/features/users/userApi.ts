import type { InvitedUser, NewUser, Page, User, UserChange } from '@haulgate/domain';
import { api } from '../../api/client';
import { createOrAmend } from '../../api/creates';
import { listQuery, queryClient, recordQuery, refresh } from '../../api/queryClient';

export const usersQuery = (q: string | undefined) =>
  listQuery<Page<User>>({ topic: ['users'], path: '/users', query: { q }, isKept: !q });

export const userQuery = (id: string) =>
  recordQuery<User>({ topic: ['users'], path: `/users/${id}` });

export async function changeUser(id: string, change: UserChange): Promise<void> {
  queryClient.setQueryData(userQuery(id).queryKey, await api.patch<User>(`/users/${id}`, change));
  void refresh('users');
}

export const inviteAgain = (id: string) => api.post<InvitedUser>(`/users/${id}/invite`);

export async function inviteUser(id: string, user: NewUser): Promise<InvitedUser> {
  const invited = await createOrAmend(
    api.post<InvitedUser>('/users', { ...user, id }),
    async () => {
      // An account's email never changes, so the one saved under a mistyped email is shut.
      if ((await api.get<User>(`/users/${id}`)).email !== user.email) {
        await changeUser(id, { active: false });
        return api.post<InvitedUser>('/users', user);
      }
      await changeUser(id, user);
      return inviteAgain(id);
    },
  );
  void refresh('users');
  return invited;
}
