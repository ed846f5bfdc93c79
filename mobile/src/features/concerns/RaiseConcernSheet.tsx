import {
  concernCategories,
  concernFields,
  severities,
  type ShipmentDetail,
} from '@haulgate/domain';
import { useState } from 'react';
import { newId } from '../../api/creates';
import { BoundChoices } from '../../components/form/BoundChoices';
import { BoundText } from '../../components/form/BoundText';
import { Submit } from '../../components/form/Submit';
import { useServerForm } from '../../components/form/useServerForm';
import { Sheet } from '../../components/Sheet';
import { wordFor } from '../../format/words';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useLeave } from '../../navigation/useLeave';
import { showToast } from '../../store/toast';
import { ShipmentNews } from '../shipments/ShipmentNews';
import { usePinnedShipment } from '../shipments/usePinnedShipment';
import { raiseConcern } from './concernApi';

export function RaiseConcernSheet({ shipment }: { shipment: ShipmentDetail }) {
  const leave = useLeave();
  const [id] = useState(newId);
  const { attempt, news } = usePinnedShipment(shipment);
  const { form, control, submit } = useServerForm(
    concernFields,
    { category: undefined, severity: 'medium', description: '' },
    async (fields) => {
      await attempt((seen) => raiseConcern(seen, id, fields));
      showToast('Concern raised');
      leave();
    },
  );
  useDiscardGuard(form.formState.dirtyFields.description === true);

  return (
    <Sheet title="Raise a concern" footer={<Submit label="Raise concern" action={submit} />}>
      <ShipmentNews events={news} />
      <BoundChoices
        control={control}
        name="category"
        label="Category"
        options={concernCategories}
        nameOf={wordFor}
      />
      <BoundChoices
        control={control}
        name="severity"
        label="Severity"
        options={severities}
        nameOf={wordFor}
      />
      <BoundText control={control} name="description" label="Description" multiline />
    </Sheet>
  );
}
