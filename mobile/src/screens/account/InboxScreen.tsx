import type { UserNotification } from '@haulgate/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { formatCount } from '../../components/CountedIcon';
import { Submit } from '../../components/form/Submit';
import { PagedList } from '../../components/PagedList';
import { Screen, Toolbar } from '../../components/Screen';
import { Text } from '../../components/Text';
import { markRead, notificationsQuery } from '../../features/notifications/notificationApi';
import { NotificationRow } from '../../features/notifications/NotificationRow';
import { PushBanner } from '../../features/notifications/PushNotices';
import { useAction } from '../../hooks/useAction';

const renderRow = (notification: UserNotification) => (
  <NotificationRow notification={notification} />
);

export function InboxScreen() {
  const query = useInfiniteQuery(notificationsQuery);
  const markAll = useAction(() => markRead());
  const unread = query.data?.pages[0]?.unreadCount ?? 0;
  return (
    <Screen
      title="Notifications"
      loadedAt={query.dataUpdatedAt}
      footer={
        unread > 0 && (
          <Submit label="Mark all read" icon="checkmark-done" look="soft" action={markAll} />
        )
      }
    >
      <PushBanner />
      <Toolbar>
        <Text kind="caption">
          {unread > 0 ? `${formatCount(unread)} unread` : 'Nothing unread'}
        </Text>
      </Toolbar>
      <PagedList
        query={query}
        renderRow={renderRow}
        empty={{
          icon: 'notifications-outline',
          title: 'No notifications yet',
          hint: 'News of your shipments and their concerns arrives here.',
        }}
      />
    </Screen>
  );
}
