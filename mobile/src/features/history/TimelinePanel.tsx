import type { ShipmentDetail, TimelineEvent } from '@haulgate/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { OldAndNew } from '../../components/FactGrid';
import { Column, Row } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { formatBriefMoment, formatWait } from '../../format/times';
import { dotted, wordFor } from '../../format/words';
import { open } from '../../navigation/routes';
import { space, themedStyles } from '../../theme';
import { changedFacts } from './describeFacts';
import { eventLooks } from './eventLooks';

function linkOf({ snapshotId, concernId }: TimelineEvent) {
  if (snapshotId)
    return { label: 'View snapshot', follow: () => open('Snapshot', { id: snapshotId }) };
  return concernId
    ? { label: 'Open concern', follow: () => open('Concern', { id: concernId }) }
    : undefined;
}

function Entry({
  event,
  shipment,
  isLast,
}: {
  event: TimelineEvent;
  shipment: ShipmentDetail;
  isLast: boolean;
}) {
  const styles = useStyles();
  const { kind, at, details } = event;
  const { label, icon, tone } = eventLooks[kind];
  const concern =
    kind === 'concern_raised' && shipment.concerns.find(({ id }) => id === event.concernId);
  const link = linkOf(event);
  const byline = dotted(
    event.actorName,
    kind === 'acknowledged' && formatWait(shipment.createdAt, at),
    details.assigneeName !== undefined && `to ${details.assigneeName ?? 'nobody yet'}`,
    details.registrationNo,
    details.reason && wordFor(details.reason),
  );

  const content = (
    <>
      <View style={styles.spine}>
        <Tile icon={icon} tone={tone} />
        {!isLast && <View style={styles.thread} />}
      </View>
      <Column gap="none" fills style={!isLast && styles.words}>
        <Row spread style={styles.headline}>
          <Text kind="strong">
            {concern ? `Concern: ${concern.category}, ${concern.severity}` : label}
          </Text>
          <Text kind="small">{formatBriefMoment(at)}</Text>
        </Row>
        <Text kind="small">{byline}</Text>
        {details.note ? (
          <Text kind="small" tone="text">
            {details.note}
          </Text>
        ) : null}
        {changedFacts(details).map((fact) => (
          <Text key={fact.label} kind="small">
            {fact.label}: <OldAndNew {...fact} kind="small" />
          </Text>
        ))}
        {details.acceptedWarnings?.map(({ code, message }) => (
          <Text key={code} kind="small" tone="amber">
            Accepted: {message}
          </Text>
        ))}
        {link && (
          <Text kind="label" tone="primary">
            {link.label}
          </Text>
        )}
      </Column>
    </>
  );
  return link ? (
    <Tap onPress={link.follow} style={styles.entry}>
      {content}
    </Tap>
  ) : (
    <View style={styles.entry}>{content}</View>
  );
}

export const TimelinePanel = memo(function TimelinePanel({
  shipment,
}: {
  shipment: ShipmentDetail;
}) {
  const { timeline } = shipment;
  return (
    <Card title="Timeline">
      <View>
        {timeline.map((event, index) => (
          <Entry
            key={event.id}
            event={event}
            shipment={shipment}
            isLast={index === timeline.length - 1}
          />
        ))}
      </View>
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  entry: { flexDirection: 'row', gap: space.md },
  spine: { alignItems: 'center' },
  thread: { flex: 1, width: 2, backgroundColor: colors.hairline },
  headline: { rowGap: 0 },
  words: { paddingBottom: space.lg },
}));
