import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import { keptForMs, queryClient } from '../api/queryClient';
import { userStorage } from './userStorage';

/** Android's AsyncStorage holds about 2 MB in a value. */
const mostBytes = 1_000_000;
export const keptPages = 4;

// Raise it when a reply changes shape, so that older copies are dropped and loaded again.
const copyFormat = '1';

type StoredQuery = DehydratedState['queries'][number];

const isList = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data;

function firstPages(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const kept = isList(data)
    ? { pages: data.pages.slice(0, keptPages), pageParams: data.pageParams.slice(0, keptPages) }
    : data;
  return { ...query, state: { ...query.state, data: kept, status: 'success', error: null } };
}

/** Lists first, then whatever was loaded most recently, until the bound is reached. */
function serializeWithinBound(client: PersistedClient): string {
  const ranked = client.clientState.queries
    .map(firstPages)
    .sort(
      ({ state: a }, { state: b }) =>
        Number(isList(b.data)) - Number(isList(a.data)) || b.dataUpdatedAt - a.dataUpdatedAt,
    );
  const encoder = new TextEncoder();
  let bytes = 0;
  const queries = ranked.filter(
    (query) =>
      bytes < mostBytes && (bytes += encoder.encode(JSON.stringify(query)).length) < mostBytes,
  );
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Loads the signed-in user's offline copy, and keeps it current until the answered function is called. */
export async function keepOfflineCopy(): Promise<() => void> {
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: userStorage(),
      key: 'cache',
      serialize: serializeWithinBound,
    }),
    maxAge: keptForMs,
    buster: copyFormat,
    dehydrateOptions: {
      // By default one failed refetch would drop a query from the copy.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isKeptOffline === true,
    },
  });
  // An unreadable copy has been removed by now, and the server has the data.
  await restored.catch(() => undefined);
  return stop;
}
