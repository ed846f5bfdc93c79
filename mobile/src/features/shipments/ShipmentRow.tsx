import { brief, isOverdue, laneName, mayTakeStep, type Shipment } from '@haulgate/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { wordsFor } from '../../api/failures';
import { Button } from '../../components/Button';
import { Card, Hairline } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { formatKg } from '../../format/numbers';
import { formatDay, nameOfDay } from '../../format/times';
import { counted, dotted } from '../../format/words';
import { useAction } from '../../hooks/useAction';
import { open } from '../../navigation/routes';
import { useMe } from '../../store/account';
import { showToast } from '../../store/toast';
import { size, space } from '../../theme';
import { StatusTag } from '../history/eventLooks';
import { takeStep } from './shipmentApi';

const acknowledge = (shipment: Shipment) =>
  takeStep(shipment, '/acknowledge')
    .then(() => `${shipment.reference} acknowledged`, wordsFor)
    .then(showToast);

function AcknowledgeLink({ shipment }: { shipment: Shipment }) {
  const { run, isBusy } = useAction(() => acknowledge(shipment));
  return (
    <Button
      label="Acknowledge"
      aria-label={`Acknowledge ${shipment.reference}`}
      look="link"
      needsServer
      isBusy={isBusy}
      onPress={run}
    />
  );
}

export const ShipmentRow = memo(function ShipmentRow({
  shipment,
  today,
}: {
  shipment: Shipment;
  today: string;
}) {
  const me = useMe();
  const { id, reference, requiredDate, openConcernCount } = shipment;
  const isLate = isOverdue(shipment, today);
  return (
    <Card style={styles.card}>
      <Tap onPress={() => open('Shipment', { id })} style={styles.summary}>
        <Row spread>
          <Text kind="label" tone="neutral">
            {reference}
          </Text>
          <StatusTag status={shipment.status} />
        </Row>
        <Text kind="heading">{laneName(shipment)}</Text>
        <Text kind="small" numberOfLines={2}>
          {dotted(
            brief(shipment.material),
            formatKg(shipment.weightKg),
            shipment.registrationNo ?? shipment.vehicleType,
          )}
        </Text>
      </Tap>
      <View style={styles.foot}>
        <Hairline />
        <Row spread style={styles.footLine}>
          <Row gap="xs">
            <Icon name="calendar-outline" size={14} tone={isLate ? 'red' : 'neutral'} />
            <Text kind={isLate ? 'label' : 'small'} tone={isLate ? 'red' : 'neutral'}>
              {isLate
                ? `Overdue, ${formatDay(requiredDate)}`
                : (nameOfDay(requiredDate, today) ?? formatDay(requiredDate))}
            </Text>
          </Row>
          {openConcernCount > 0 && (
            <Tag
              icon="alert-circle-outline"
              tone="red"
              label={counted(openConcernCount, 'concern')}
            />
          )}
          {mayTakeStep('acknowledge', me, shipment) && <AcknowledgeLink shipment={shipment} />}
        </Row>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: space.xs, padding: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  foot: { paddingHorizontal: space.lg },
  footLine: { minHeight: size.target, rowGap: 0, alignContent: 'center' },
});
