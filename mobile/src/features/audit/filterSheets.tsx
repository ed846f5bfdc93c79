import { auditActions, laneName, type AuditAction, type Person } from '@haulgate/domain';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { DayInput } from '../../components/DayInput';
import { Labelled } from '../../components/Labelled';
import { ListRow } from '../../components/ListRow';
import { OptionSheet, PickerSheet } from '../../components/PickerSheet';
import { Sheet } from '../../components/Sheet';
import { roleNames } from '../../format/words';
import { useSearch, useSearchedList } from '../../hooks/useSearch';
import { shipmentsQuery } from '../shipments/shipmentApi';
import { peopleQuery, type AuditFilter } from './auditApi';
import { lookOf } from './auditWords';

export interface FilterSheetProps {
  onPick: (part: AuditFilter) => void;
}

export function ShipmentFilterSheet({ onPick }: FilterSheetProps) {
  const search = useSearch();
  return (
    <PickerSheet
      title="Choose a shipment"
      placeholder="Reference, city or plate"
      search={search}
      query={useSearchedList(shipmentsQuery({ q: search.q }))}
      renderRow={(shipment) => (
        <ListRow
          title={shipment.reference}
          detail={laneName(shipment)}
          endIcon={null}
          onPress={() => onPick({ shipmentId: shipment.id })}
        />
      )}
    />
  );
}

export function PersonFilterSheet({ onPick }: FilterSheetProps) {
  const search = useSearch();
  const query = useSearchedList(peopleQuery(search.q));
  const renderRow = (person: Person) => (
    <ListRow
      title={person.name}
      detail={roleNames[person.role]}
      endIcon={null}
      onPress={() => onPick({ person })}
    />
  );
  return (
    <PickerSheet
      title="Choose a person"
      placeholder="Name"
      search={search}
      query={query}
      renderRow={renderRow}
    />
  );
}

export function ActionFilterSheet({ onPick }: FilterSheetProps) {
  const nameOf = (action: AuditAction) => lookOf(action).label;
  return (
    <OptionSheet
      title="Choose an action"
      placeholder="Action"
      options={auditActions}
      nameOf={nameOf}
      onPick={(action) => onPick({ action })}
    />
  );
}

export function DaysFilterSheet({ onPick }: FilterSheetProps) {
  const [from, setFrom] = useState('');
  const [to, setTo] = useState('');
  const isBackwards = to !== '' && to < from;
  return (
    <Sheet
      title="Choose dates"
      footer={
        <Button
          label="Apply"
          disabled={isBackwards}
          onPress={() => onPick({ days: from || to ? { from, to } : undefined })}
        />
      }
    >
      <Labelled label="From">
        <DayInput label="From" value={from} onChange={setFrom} />
      </Labelled>
      <Labelled label="Until" error={isBackwards ? 'This is before the first date.' : undefined}>
        <DayInput label="Until" value={to} onChange={setTo} isWrong={isBackwards} />
      </Labelled>
    </Sheet>
  );
}
