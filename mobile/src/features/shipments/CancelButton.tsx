import { laneName, mayTakeStep, type ShipmentDetail } from '@haulgate/domain';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { openSheet } from '../../navigation/sheets';
import { useMe } from '../../store/account';
import { NoteSheet } from './NoteSheet';
import { takeStep } from './shipmentApi';

const askToCancel = (shipment: ShipmentDetail) =>
  openSheet(() => (
    <NoteSheet
      shipment={shipment}
      step="cancel"
      title={`Cancel ${shipment.reference}?`}
      noteLabel="Reason (optional)"
      button={{ label: 'Cancel request', tone: 'red' }}
      send={(seen, reason) => takeStep(seen, '/cancel', { reason })}
    >
      {(seen) => <Text>{laneName(seen)} will not be shipped. This cannot be undone.</Text>}
    </NoteSheet>
  ));

export function CancelButton({ shipment }: { shipment: ShipmentDetail }) {
  if (!mayTakeStep('cancel', useMe(), shipment)) return null;
  return (
    <Button
      label="Cancel request"
      look="link"
      tone="red"
      needsServer
      onPress={() => askToCancel(shipment)}
    />
  );
}
