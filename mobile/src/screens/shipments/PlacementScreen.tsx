import { useQuery } from '@tanstack/react-query';
import { LoadingScreen } from '../../components/LoadingScreen';
import { PlacementForm } from '../../features/placement/PlacementForm';
import { shipmentQuery } from '../../features/shipments/shipmentApi';
import type { ScreenProps } from '../../navigation/routes';

export function PlacementScreen({ route }: ScreenProps<'Placement'>) {
  const query = useQuery(shipmentQuery(route.params.id));
  return query.data ? (
    <PlacementForm shipment={query.data} />
  ) : (
    <LoadingScreen title="Placement" query={query} />
  );
}
