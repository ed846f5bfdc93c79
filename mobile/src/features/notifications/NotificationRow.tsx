import type { UserNotification } from '@haulgate/domain';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatMoment } from '../../format/times';
import { dotted } from '../../format/words';
import { open } from '../../navigation/routes';
import { useConnection } from '../../store/connection';
import { markRead } from './notificationApi';

const looks = {
  assignment: { icon: 'file-tray-outline', tone: 'amber' },
  lifecycle: { icon: 'truck-outline', tone: 'primary' },
  concern: { icon: 'alert-circle-outline', tone: 'red' },
} as const;

export function NotificationRow({ notification }: { notification: UserNotification }) {
  const { id, shipmentId, kind, title, body, read, createdAt } = notification;

  function follow(): void {
    open('Shipment', { id: shipmentId });
    // If this fails the row simply stays unread.
    if (!read && !useConnection.getState().isOffline) markRead([id]).catch(() => undefined);
  }

  return (
    <Card isTight>
      <ListRow
        {...looks[kind]}
        caption={formatMoment(createdAt)}
        title={<Text kind={read ? 'body' : 'strong'}>{title}</Text>}
        detail={body}
        endIcon={null}
        isUnread={!read}
        aria-label={dotted(!read && 'Unread', title, body, formatMoment(createdAt))}
        onPress={follow}
      />
    </Card>
  );
}
