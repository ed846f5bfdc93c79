import {
  masterName,
  type Driver,
  type MasterKind,
  type Shipment,
  type Vehicle,
} from '@haulgate/domain';
import { Fragment } from 'react';
import { Card, Hairline } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatKg } from '../../format/numbers';
import { wordFor } from '../../format/words';
import { openSheet } from '../../navigation/sheets';
import { masterIcons } from '../masters/MasterRow';
import { pickVendor } from '../masters/MasterSheet';
import { availabilityOf } from '../masters/Standing';
import { CrewPicker } from './CrewPicker';
import type { PlacementFormState } from './usePlacementForm';

// The plate comes first, because it is what a dispatcher at the gate can see.
const parts = ['vehicle', 'vendor', 'driver'] as const;

export function CrewCard({
  shipment,
  form,
  showsMissing,
}: {
  shipment: Shipment;
  form: PlacementFormState;
  showsMissing: boolean;
}) {
  const { crew, blockers } = form;
  const context = { shipment, vendor: crew.vendor };

  const pickers: Record<MasterKind, () => Promise<unknown>> = {
    vendor: () => pickVendor().then((vendor) => vendor && form.setVendor(vendor)),
    vehicle: () =>
      openSheet<Vehicle>((close) => <CrewPicker part="vehicle" onPick={close} {...context} />).then(
        (vehicle) => vehicle && form.setVehicle(vehicle),
      ),
    driver: () =>
      openSheet<Driver>((close) => <CrewPicker part="driver" onPick={close} {...context} />).then(
        (driver) => driver && form.setDriver(driver),
      ),
  };
  const asides = {
    vendor: '',
    vehicle: crew.vehicle ? formatKg(crew.vehicle.capacityKg) : '',
    driver: crew.driver && form.isLastDriver ? 'drove it last' : '',
  };

  return (
    <Card isTight>
      {parts.map((part, index) => {
        const chosen = crew[part];
        const hasLeft = chosen && 'engagement' in chosen && chosen.engagement?.dispatchedAt;
        const title = chosen ? (
          <Text kind="strong" numberOfLines={3}>
            {masterName(chosen)} <Text kind="small">{asides[part]}</Text>
          </Text>
        ) : (
          <Text kind="strong" tone={showsMissing ? 'red' : 'primary'}>
            Choose a {part}
          </Text>
        );
        const problem = chosen && blockers[part] && (
          <Text kind="label" tone="red">
            {blockers[part]}
          </Text>
        );
        return (
          <Fragment key={part}>
            {index > 0 && <Hairline />}
            <ListRow
              icon={masterIcons[part]}
              caption={wordFor(part)}
              title={title}
              tags={problem}
              detail={hasLeft ? availabilityOf(chosen).label : undefined}
              needsServer
              onPress={pickers[part]}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
