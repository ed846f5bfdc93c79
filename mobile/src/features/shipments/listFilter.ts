import { createContext, use, useState } from 'react';
import { useSearch } from '../../hooks/useSearch';
import type { ShipmentFilter } from './shipmentApi';
import { tabFilter, type TabName } from './statusTabs';

type Chips = Pick<ShipmentFilter, 'mine' | 'concerns'>;

/** The search and chips that all six tabs share. */
export function useListFilterState() {
  const { field, q } = useSearch();
  const [chips, setChips] = useState<Chips>({});
  // Whoever searches rarely knows the tab, so a search and the concern chips look through every status.
  const spansTabs = Boolean(q ?? chips.concerns);
  return {
    field,
    chips,
    setChips,
    spansTabs,
    filterFor: (tab: TabName): ShipmentFilter => ({
      ...chips,
      ...(spansTabs ? { q } : tabFilter(tab)),
    }),
    returnToTabs: () => {
      field.onChangeText('');
      if (chips.concerns) setChips({ mine: chips.mine });
    },
  };
}

export const ListFilterContext = createContext<ReturnType<typeof useListFilterState> | null>(null);

export function useListFilter() {
  const filter = use(ListFilterContext);
  if (!filter) throw new Error('useListFilter is for the home screen.');
  return filter;
}
