import { masterKinds, type MasterKind } from '@haulgate/domain';
import { useState } from 'react';
import { Screen, Toolbar } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Segments } from '../../components/Segments';
import { mastersQuery } from '../../features/masters/masterApi';
import { MasterList } from '../../features/masters/MasterList';
import { masterSearchHints } from '../../features/masters/MasterRow';
import { wordFor } from '../../format/words';
import { useSearch, useSearchedList } from '../../hooks/useSearch';

export function MastersScreen() {
  const [kind, setKind] = useState<MasterKind>('vendor');
  const search = useSearch();
  const query = useSearchedList(mastersQuery(kind, { q: search.q }));
  return (
    <Screen title="Masters" loadedAt={query.dataUpdatedAt}>
      <Toolbar>
        <Segments
          label="List"
          options={masterKinds}
          nameOf={(option) => `${wordFor(option)}s`}
          value={kind}
          onChange={setKind}
        />
        <SearchField placeholder={masterSearchHints[kind]} {...search.field} />
      </Toolbar>
      <MasterList key={kind} kind={kind} query={query} searched={search.field.value} />
    </Screen>
  );
}
