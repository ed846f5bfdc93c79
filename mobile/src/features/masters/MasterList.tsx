import type { MasterKind, Vendor } from '@haulgate/domain';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { FloatingButton } from '../../components/FloatingButton';
import { PagedList, type ListQuery } from '../../components/PagedList';
import { open } from '../../navigation/routes';
import type { Master } from './masterApi';
import { startFromSearch } from './masterForms';
import { masterIcons, MasterRow } from './MasterRow';
import { openMasterForm } from './MasterSheet';

interface Props {
  kind: MasterKind;
  query: ListQuery<Master>;
  searched?: string;
  vendor?: Vendor;
  header?: ReactElement;
}

export function MasterList({ kind, query, searched = '', vendor, header }: Props) {
  async function add(): Promise<void> {
    const added = await openMasterForm(kind, { vendor, start: startFromSearch(searched) });
    if (added) open('Master', { kind, id: added.id });
  }

  return (
    <>
      <PagedList
        query={query}
        header={header}
        empty={{
          icon: masterIcons[kind],
          title: searched ? `No ${kind} matches` : `No ${kind}s yet`,
          hint: `Tap Add ${kind} to put one on the list.`,
        }}
        renderRow={(record) => (
          <Card isTight>
            <MasterRow
              record={record}
              hasChevron
              onPress={() => open('Master', { kind, id: record.id })}
            />
          </Card>
        )}
      />
      <FloatingButton label={`Add ${kind}`} onPress={add} />
    </>
  );
}
