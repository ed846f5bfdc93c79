import { brief, type Masters, type Shipment, type Vendor } from '@haulgate/domain';
import { useState } from 'react';
import { Chip, ChipStrip } from '../../components/Chip';
import { PickerSheet } from '../../components/PickerSheet';
import { Text } from '../../components/Text';
import { useSearch, useSearchedList } from '../../hooks/useSearch';
import { startFromSearch } from '../masters/masterForms';
import { MasterRow, masterSearchHints } from '../masters/MasterRow';
import { AddInline } from '../masters/MasterSheet';
import { optionsQuery, type CrewOptions } from './placementApi';

interface Props<Part extends keyof CrewOptions> {
  part: Part;
  shipment: Shipment;
  vendor: Vendor | null;
  onPick: (record: CrewOptions[Part] | Masters[Part]) => void;
}

/** Picks a truck or a driver: the chosen vendor's first, and anyone's when that vendor has no match. */
export function CrewPicker<Part extends keyof CrewOptions>({
  part,
  shipment,
  vendor,
  onPick,
}: Props<Part>) {
  const search = useSearch();
  const { q } = search;
  const [within, setWithin] = useState(vendor);
  const narrowed = useSearchedList(optionsQuery(shipment.id, part, { q, vendorId: within?.id }));
  const hasNoMatch = within !== null && narrowed.data?.pages[0]?.items.length === 0;
  // Asked alongside, so that a miss costs no second wait.
  const widened = useSearchedList(
    optionsQuery(shipment.id, part, { q, vendorId: q ? undefined : within?.id }),
  );
  const shown = hasNoMatch ? widened : narrowed;

  function pickOnlyMatch(): void {
    const [only, another] = shown.data?.pages[0]?.items ?? [];
    if (only && !another && !shown.isPlaceholderData && q === search.field.value.trim())
      onPick(only);
  }

  const filters = vendor && (
    <>
      <ChipStrip>
        <Chip label={brief(vendor.name)} isOn={within !== null} onPress={() => setWithin(vendor)} />
        <Chip label="All vendors" isOn={within === null} onPress={() => setWithin(null)} />
      </ChipStrip>
      {hasNoMatch && q !== undefined && (
        <Text kind="small">No match with this vendor, so all vendors were searched.</Text>
      )}
    </>
  );
  const start = { ...startFromSearch(search.field.value), type: shipment.vehicleType };

  return (
    <PickerSheet
      title={`Choose a ${part}`}
      placeholder={masterSearchHints[part]}
      search={search}
      filters={filters}
      onEnter={pickOnlyMatch}
      query={shown}
      renderRow={(record) => (
        <MasterRow record={record} loadKg={shipment.weightKg} onPress={() => onPick(record)} />
      )}
      emptyHint={`You can add a new ${part} below.`}
      footer={<AddInline kind={part} vendor={vendor} start={start} onAdded={onPick} />}
    />
  );
}
