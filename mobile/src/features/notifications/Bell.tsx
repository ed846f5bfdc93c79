import { useInfiniteQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { CountedIcon, formatCount } from '../../components/CountedIcon';
import { Tap } from '../../components/Tap';
import { open } from '../../navigation/routes';
import { notificationsQuery } from './notificationApi';

export function Bell() {
  const unread = useInfiniteQuery(notificationsQuery).data?.pages[0]?.unreadCount ?? 0;
  return (
    <Tap
      aria-label={unread > 0 ? `Notifications, ${formatCount(unread)} unread` : 'Notifications'}
      onPress={() => open('Notifications')}
      style={styles.bell}
    >
      <CountedIcon icon="notifications-outline" iconTone="text" count={unread} countTone="red" />
    </Tap>
  );
}

const styles = StyleSheet.create({ bell: { alignItems: 'center' } });
