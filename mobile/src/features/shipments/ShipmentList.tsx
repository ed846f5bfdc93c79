import { hasDuty, messages, type Shipment } from '@haulgate/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { List, PagedList } from '../../components/PagedList';
import { Placeholder, type PlaceholderProps } from '../../components/Placeholder';
import { useToday } from '../../hooks/useClock';
import { useSearchedList } from '../../hooks/useSearch';
import { useMe } from '../../store/account';
import { useIsOffline } from '../../store/connection';
import { countsQuery, shipmentsQuery, type ShipmentFilter } from './shipmentApi';
import { ShipmentRow } from './ShipmentRow';
import { statusTabs, tabFilter, type TabName } from './statusTabs';
import { heldShipments, stockDetails } from './stockForOffline';

const noMatch = {
  icon: 'search-outline',
  title: 'No shipment matches',
  hint: 'Try part of a reference, a city or a plate.',
} as const;

function useEmptyWords(
  tab: TabName,
  { q, mine, concerns }: ShipmentFilter,
  isEmpty: boolean,
): PlaceholderProps {
  const me = useMe();
  const whenEmpty = { enabled: isEmpty, subscribed: isEmpty };
  const counts = useQuery({ ...countsQuery(undefined), ...whenEmpty }).data;
  const closed = useInfiniteQuery({ ...shipmentsQuery(tabFilter('Closed')), ...whenEmpty }).data;

  if (q) return noMatch;
  if (concerns)
    return {
      icon: 'checkmark-done',
      tone: 'green',
      title: `No ${concerns} concerns`,
      hint: 'Choose All to return to the tabs.',
    };
  if (
    counts &&
    Object.values(counts).every((count) => count === 0) &&
    closed?.pages[0]?.items.length === 0
  ) {
    const hint = hasDuty(me, 'createRequests')
      ? 'Tap New request to begin.'
      : 'BU users and dispatchers can raise one.';
    return { icon: 'truck-outline', title: messages.noShipments, hint };
  }
  const { icon, whenEmpty: hint } = statusTabs[tab];
  return {
    icon: `${icon}-outline`,
    title: mine ? 'None of yours here' : 'Nothing here right now',
    hint,
  };
}

export function ShipmentList({ tab, filter }: { tab: TabName; filter: ShipmentFilter }) {
  const me = useMe();
  const today = useToday();
  const isOffline = useIsOffline();
  const query = useSearchedList(shipmentsQuery(filter));
  const empty = useEmptyWords(tab, filter, query.data?.pages[0]?.items.length === 0);
  const renderRow = useCallback(
    (shipment: Shipment) => <ShipmentRow shipment={shipment} today={today} />,
    [today],
  );
  useEffect(() => void stockDetails(query.data), [query.data]);

  if (isOffline && !query.data) {
    const matches = heldShipments(filter, me.id);
    const nothing = (
      <Placeholder {...noMatch} hint="Offline, only the shipments saved on this device can show." />
    );
    return <List data={matches} renderRow={renderRow} ListEmptyComponent={nothing} />;
  }
  return <PagedList query={query} renderRow={renderRow} empty={empty} />;
}
