import type { AuditEntry } from '@haulgate/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { PagedList } from '../../components/PagedList';
import { Screen, Toolbar } from '../../components/Screen';
import { auditQuery, type AuditFilter } from '../../features/audit/auditApi';
import { AuditFilters } from '../../features/audit/AuditFilters';
import { AuditRow } from '../../features/audit/AuditRow';
import type { ScreenProps } from '../../navigation/routes';

const renderEntry = (entry: AuditEntry) => <AuditRow entry={entry} />;

export function AuditScreen({ route }: ScreenProps<'Audit'>) {
  const [filter, setFilter] = useState<AuditFilter>({ shipmentId: route.params?.shipmentId });
  const query = useInfiniteQuery(auditQuery(filter));
  return (
    <Screen title="Audit log" loadedAt={query.dataUpdatedAt}>
      <Toolbar>
        <AuditFilters filter={filter} onChange={setFilter} />
      </Toolbar>
      <PagedList
        query={query}
        renderRow={renderEntry}
        empty={{
          icon: 'document-text-outline',
          title: 'No entry matches',
          hint: 'Tap a filter to clear it.',
        }}
      />
    </Screen>
  );
}
