import {
  milestones,
  pick,
  requestFieldNames,
  termsOf,
  type Facts,
  type SnapshotData,
} from '@haulgate/domain';
import { useQuery } from '@tanstack/react-query';
import { Card } from '../../components/Card';
import { FactGrid } from '../../components/FactGrid';
import { Row } from '../../components/Layout';
import { LoadingScreen } from '../../components/LoadingScreen';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { describeFacts } from '../../features/history/describeFacts';
import { eventLooks } from '../../features/history/eventLooks';
import { snapshotQuery } from '../../features/shipments/shipmentApi';
import { formatExactMoment } from '../../format/times';
import type { ScreenProps } from '../../navigation/routes';

const sections: Record<string, (data: SnapshotData) => Facts> = {
  Progress: ({ shipment }) =>
    pick(shipment, ['status', ...milestones.map((name) => `${name}At` as const), 'closedAt']),
  Placement: ({ placement }) => termsOf(placement),
  Request: ({ shipment }) => pick(shipment, requestFieldNames),
};

export function SnapshotScreen({ route }: ScreenProps<'Snapshot'>) {
  const query = useQuery(snapshotQuery(route.params.id));
  if (!query.data) return <LoadingScreen title="Snapshot" query={query} />;
  const { trigger, createdAt, data, previousData } = query.data;

  return (
    <Screen title="Snapshot" loadedAt={query.dataUpdatedAt}>
      <Scroll>
        <Row spread>
          <Text kind="title">{data.shipment.reference}</Text>
          <Tag {...eventLooks[trigger]} />
        </Row>
        <Text kind="small">
          As it stood on {formatExactMoment(createdAt)}.{' '}
          {previousData
            ? 'What changed since the snapshot before is marked.'
            : 'This is the first snapshot.'}
        </Text>
        {Object.entries(sections).map(([title, factsIn]) => (
          <Card key={title} title={title}>
            <FactGrid facts={describeFacts(factsIn(data), previousData && factsIn(previousData))} />
          </Card>
        ))}
      </Scroll>
    </Screen>
  );
}
