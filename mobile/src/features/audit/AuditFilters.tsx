import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { Chip, ChipStrip } from '../../components/Chip';
import { formatDay } from '../../format/times';
import { openSheet } from '../../navigation/sheets';
import { shipmentQuery } from '../shipments/shipmentApi';
import type { AuditFilter } from './auditApi';
import { lookOf } from './auditWords';
import {
  ActionFilterSheet,
  DaysFilterSheet,
  PersonFilterSheet,
  ShipmentFilterSheet,
  type FilterSheetProps,
} from './filterSheets';

function nameOfDays({ from, to }: { from: string; to: string }): string {
  if (from && to) return `${formatDay(from)} to ${formatDay(to)}`;
  return from ? `From ${formatDay(from)}` : `Until ${formatDay(to)}`;
}

export function AuditFilters({
  filter,
  onChange,
}: {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}) {
  const { shipmentId, person, action, days } = filter;
  const shipment = useQuery({
    ...shipmentQuery(shipmentId ?? ''),
    enabled: shipmentId !== undefined,
  }).data;

  /** Unset, the chip opens its picker. Set, it shows its value, and clears it. */
  function chip(part: keyof AuditFilter, label: string, Picker: ComponentType<FilterSheetProps>) {
    const isOn = filter[part] !== undefined;
    const choose = async () =>
      onChange({
        ...filter,
        ...(await openSheet<AuditFilter>((close) => <Picker onPick={close} />)),
      });
    const clear = () => onChange({ ...filter, [part]: undefined });
    return (
      <Chip
        label={label}
        isOn={isOn}
        endIcon={isOn ? 'close' : 'chevron-down'}
        needsServer
        onPress={isOn ? clear : choose}
      />
    );
  }

  return (
    <ChipStrip>
      {chip('shipmentId', shipment?.reference ?? 'Shipment', ShipmentFilterSheet)}
      {chip('person', person?.name ?? 'Person', PersonFilterSheet)}
      {chip('action', action ? lookOf(action).label : 'Action', ActionFilterSheet)}
      {chip('days', days ? nameOfDays(days) : 'Dates', DaysFilterSheet)}
    </ChipStrip>
  );
}
