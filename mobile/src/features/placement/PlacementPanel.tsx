import { dialString, mayTakeStep, type Placement, type ShipmentDetail } from '@haulgate/domain';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactGrid } from '../../components/FactGrid';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Plate } from '../../components/Plate';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatQuantity, formatRate, formatTotal } from '../../format/numbers';
import { open } from '../../navigation/routes';
import { openSheet } from '../../navigation/sheets';
import { shareText } from '../../services/share';
import { useMe } from '../../store/account';
import { showToast } from '../../store/toast';

const dial = (phone: string) =>
  Linking.openURL(`tel:${dialString(phone)}`).catch(() =>
    showToast('This device cannot make calls'),
  );

const offerCalls = ({ driverName, driverPhone, vendorName, vendorPhone }: Placement) =>
  openSheet(() => (
    <Sheet title="Call">
      <ListRow
        icon="call-outline"
        caption="Driver"
        title={driverName}
        detail={driverPhone}
        onPress={() => dial(driverPhone)}
      />
      <ListRow
        icon="call-outline"
        caption="Vendor"
        title={vendorName}
        detail={vendorPhone}
        onPress={() => dial(vendorPhone)}
      />
    </Sheet>
  ));

/** For a gate guard or a consignee, who should not learn the rate. */
const gatePass = (reference: string, { registrationNo, driverName, driverPhone }: Placement) =>
  `${reference}\nVehicle: ${registrationNo}\nDriver: ${driverName}\nPhone: ${driverPhone}`;

export function PlacementPanel({ shipment }: { shipment: ShipmentDetail }) {
  const me = useMe();
  const { id, reference, placement } = shipment;
  if (!placement) {
    return (
      <Card title="Placement">
        <Text tone="neutral">
          {shipment.status === 'cancelled'
            ? 'No truck was placed.'
            : 'No truck has been placed yet.'}
        </Text>
      </Card>
    );
  }

  const { distanceKm, total, currency, rateBasis } = placement;
  const edit = mayTakeStep('editPlacement', me, shipment) && (
    <Button
      label="Edit"
      aria-label="Edit placement"
      look="link"
      needsServer
      onPress={() => open('Placement', { id })}
    />
  );
  return (
    <Card title="Placement" action={edit}>
      <Row spread>
        <Plate number={placement.registrationNo} />
        <Row>
          <IconButton
            isTinted
            icon="call-outline"
            label="Call driver or vendor"
            onPress={() => offerCalls(placement)}
          />
          <IconButton
            isTinted
            icon="share-outline"
            label="Share truck details"
            onPress={() => shareText(gatePass(reference, placement))}
          />
        </Row>
      </Row>
      <FactGrid
        facts={[
          { label: 'Vendor', value: placement.vendorName },
          { label: 'Driver', value: placement.driverName },
          { label: 'Rate', value: formatRate(placement) },
          {
            label: rateBasis === 'trip' ? 'Total' : 'Estimated total',
            value: formatTotal(total, currency),
          },
          distanceKm !== null && { label: 'Distance', value: `${formatQuantity(distanceKm)} km` },
        ]}
      />
    </Card>
  );
}
