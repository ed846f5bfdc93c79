import type { MasterRecord } from '@haulgate/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { LoadingScreen } from '../../components/LoadingScreen';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Segments } from '../../components/Segments';
import { masterQuery, mastersQuery } from '../../features/masters/masterApi';
import { MasterList } from '../../features/masters/MasterList';
import { MasterPanel } from '../../features/masters/MasterPanel';
import { wordFor } from '../../format/words';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';

const ownedKinds = ['vehicle', 'driver'] as const;

function VendorPage({ vendor }: { vendor: MasterRecord<'vendor'> }) {
  const [kind, setKind] = useState<(typeof ownedKinds)[number]>('vehicle');
  const header = (
    <Column style={styles.header}>
      <MasterPanel kind="vendor" record={vendor} />
      <Segments
        label="List"
        options={ownedKinds}
        nameOf={(option) => `${wordFor(option)}s`}
        value={kind}
        onChange={setKind}
      />
    </Column>
  );
  return (
    <MasterList
      kind={kind}
      vendor={vendor}
      header={header}
      query={useInfiniteQuery(mastersQuery(kind, { vendorId: vendor.id }))}
    />
  );
}

export function MasterScreen({ route }: ScreenProps<'Master'>) {
  const { kind, id } = route.params;
  const query = useQuery(masterQuery(kind, id));
  const record = query.data;
  if (!record) return <LoadingScreen title={wordFor(kind)} query={query} />;

  return (
    <Screen title={wordFor(kind)} loadedAt={query.dataUpdatedAt}>
      {'contactPhone' in record ? (
        <VendorPage vendor={record} />
      ) : (
        <Scroll>
          <MasterPanel kind={kind} record={record} />
        </Scroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: space.md } });
