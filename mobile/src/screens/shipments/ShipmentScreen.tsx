import { hasDuty, mayTakeStep } from '@haulgate/domain';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { LoadingScreen } from '../../components/LoadingScreen';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Text } from '../../components/Text';
import { UnresolvedConcerns } from '../../features/concerns/ConcernPanels';
import { StatusTag } from '../../features/history/eventLooks';
import { TimelinePanel } from '../../features/history/TimelinePanel';
import { PlacementPanel } from '../../features/placement/PlacementPanel';
import { CancelButton } from '../../features/shipments/CancelButton';
import { MilestonePanel } from '../../features/shipments/MilestonePanel';
import { NextSteps } from '../../features/shipments/NextSteps';
import { RequestPanel } from '../../features/shipments/RequestPanel';
import { shipmentQuery } from '../../features/shipments/shipmentApi';
import { open, type ScreenProps } from '../../navigation/routes';
import { useMe } from '../../store/account';
import { size } from '../../theme';

export function ShipmentScreen({ route }: ScreenProps<'Shipment'>) {
  const me = useMe();
  const query = useQuery(shipmentQuery(route.params.id));
  const [isScrolled, setScrolled] = useState(false);
  // The timeline is below the fold, so the first frame need not wait for it.
  const showsTimeline = useDeferredValue(true, false);
  const shipment = query.data;
  if (!shipment) return <LoadingScreen title="Shipment" query={query} />;

  const audit = hasDuty(me, 'readAudit') && (
    <IconButton
      icon="document-text-outline"
      label="Audit log"
      onPress={() => open('Audit', { shipmentId: shipment.id })}
    />
  );
  // Whoever has any next step may also raise a concern.
  const steps = mayTakeStep('raiseConcern', me, shipment) && <NextSteps shipment={shipment} />;

  return (
    <Screen
      title={isScrolled ? shipment.reference : 'Shipment'}
      end={audit}
      footer={steps}
      loadedAt={query.dataUpdatedAt}
    >
      <Scroll
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          nativeEvent.layoutMeasurement.height > 0 &&
          setScrolled(nativeEvent.contentOffset.y > size.tile)
        }
      >
        <Row spread>
          <Text kind="title" selectable>
            {shipment.reference}
          </Text>
          <StatusTag status={shipment.status} />
        </Row>
        <UnresolvedConcerns concerns={shipment.concerns} />
        <RequestPanel shipment={shipment} />
        <PlacementPanel shipment={shipment} />
        {shipment.status !== 'cancelled' && <MilestonePanel shipment={shipment} />}
        {showsTimeline && <TimelinePanel shipment={shipment} />}
        {showsTimeline && <CancelButton shipment={shipment} />}
      </Scroll>
    </Screen>
  );
}
