import { isOverdue, mayTakeStep, type ShipmentDetail } from '@haulgate/domain';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactGrid } from '../../components/FactGrid';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatKg } from '../../format/numbers';
import { formatDay, nameOfDay } from '../../format/times';
import { useToday } from '../../hooks/useClock';
import { open } from '../../navigation/routes';
import { useMe } from '../../store/account';

export function RequestPanel({ shipment }: { shipment: ShipmentDetail }) {
  const today = useToday();
  const { id, requiredDate, notes } = shipment;
  const dayName = isOverdue(shipment, today) ? 'Overdue' : nameOfDay(requiredDate, today);
  const edit = mayTakeStep('edit', useMe(), shipment) && (
    <Button
      label="Edit"
      aria-label="Edit request"
      look="link"
      needsServer
      onPress={() => open('EditRequest', { id })}
    />
  );
  return (
    <Card title="Request" action={edit}>
      <Row wraps>
        <Row gap="xs">
          <Icon name="ellipse" size={11} tone="green" />
          <Text kind="heading">{shipment.origin}</Text>
        </Row>
        <Icon name="arrow-forward" size={14} />
        <Row gap="xs">
          <Icon name="location" size={15} tone="red" />
          <Text kind="heading">{shipment.destination}</Text>
        </Row>
      </Row>
      <FactGrid
        facts={[
          { label: 'Material', value: shipment.material },
          { label: 'Weight', value: formatKg(shipment.weightKg) },
          { label: 'Vehicle type', value: shipment.vehicleType },
          {
            label: 'Required',
            value: [dayName, formatDay(requiredDate)].filter(Boolean).join(', '),
          },
          { label: 'Raised by', value: shipment.createdByName },
          { label: 'Dispatcher', value: shipment.dispatcherName ?? 'Nobody yet' },
          notes !== null && { label: 'Notes', value: notes },
        ]}
      />
    </Card>
  );
}
