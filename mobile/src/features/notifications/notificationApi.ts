import type { NotificationPage } from '@haulgate/domain';
import { api } from '../../api/client';
import { listQuery, refresh } from '../../api/queryClient';

export const notificationsQuery = listQuery<NotificationPage>({
  topic: ['notifications'],
  path: '/notifications',
  isKept: true,
});

/** Without `ids`, marks them all. */
export async function markRead(ids?: string[]): Promise<void> {
  await api.post('/notifications/read', { ids });
  await refresh('notifications');
}
