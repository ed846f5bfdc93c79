import type { Milestone, ShipmentDetail } from '@haulgate/domain';
import { Column, Row } from '../../components/Layout';
import { Plate } from '../../components/Plate';
import { Text } from '../../components/Text';
import { formatClock } from '../../format/times';
import { useClock } from '../../hooks/useClock';
import { radius, space, themedStyles } from '../../theme';
import { NoteSheet } from './NoteSheet';
import { takeStep } from './shipmentApi';

export function MilestoneSheet({
  shipment,
  milestone,
}: {
  shipment: ShipmentDetail;
  milestone: Milestone;
}) {
  const styles = useStyles();
  const time = useClock(formatClock);
  return (
    <NoteSheet
      shipment={shipment}
      step={milestone}
      title={`Mark ${milestone}`}
      noteLabel="Note (optional)"
      button={{ label: 'Confirm', icon: 'checkmark' }}
      send={(seen, note) => takeStep(seen, `/milestones/${milestone}`, { note })}
    >
      {({ registrationNo, reference }) => (
        <>
          <Row spread>
            {registrationNo !== null && <Plate number={registrationNo} />}
            <Text kind="label" tone="neutral">
              {reference}
            </Text>
          </Row>
          <Column gap="xs" style={styles.clock}>
            <Text kind="display">{time}</Text>
            <Text kind="small" style={styles.caveat}>
              On this device. The server’s time is what is recorded.
            </Text>
          </Column>
        </>
      )}
    </NoteSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  clock: {
    alignItems: 'center',
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primary.tint,
  },
  caveat: { textAlign: 'center' },
}));
