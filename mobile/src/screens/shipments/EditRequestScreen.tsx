import { mayTakeStep, type RequestFields, type ShipmentDetail } from '@haulgate/domain';
import { useQuery } from '@tanstack/react-query';
import { LoadingScreen } from '../../components/LoadingScreen';
import { RequestForm } from '../../features/shipments/RequestForm';
import { editRequest, shipmentQuery } from '../../features/shipments/shipmentApi';
import { Overtaken, ShipmentNews } from '../../features/shipments/ShipmentNews';
import { usePinnedShipment } from '../../features/shipments/usePinnedShipment';
import type { ScreenProps } from '../../navigation/routes';
import { useLeave } from '../../navigation/useLeave';
import { useMe } from '../../store/account';

const title = 'Edit request';

function EditRequest({ shipment }: { shipment: ShipmentDetail }) {
  const leave = useLeave();
  const { seen, attempt, news } = usePinnedShipment(shipment);
  const isLocked = !mayTakeStep('edit', useMe(), shipment);
  const save = (request: RequestFields) =>
    attempt((pinned) => editRequest(pinned, request)).then(leave);
  return (
    <RequestForm
      title={title}
      submitLabel="Save changes"
      saved={seen}
      isLocked={isLocked}
      onSave={save}
    >
      {isLocked ? <Overtaken status={shipment.status} /> : <ShipmentNews events={news.slice(-1)} />}
    </RequestForm>
  );
}

export function EditRequestScreen({ route }: ScreenProps<'EditRequest'>) {
  const query = useQuery(shipmentQuery(route.params.id));
  return query.data ? (
    <EditRequest shipment={query.data} />
  ) : (
    <LoadingScreen title={title} query={query} />
  );
}
