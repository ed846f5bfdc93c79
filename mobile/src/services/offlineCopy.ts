import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { keptForMs, queryClient } from '../api/queryClient';
import { userStorage } from './userStorage';

/** Android's AsyncStorage holds about 2 MB in a value. */
const mostBytes = 1_000_000;
export const keptPages = 4;
const saveAfterMs = 1000;

// Raise it when a reply changes shape, so that older copies are dropped and loaded again.
const copyFormat = '1';

type StoredQuery = DehydratedState['queries'][number];

const isList = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data;

// By default one failed refetch would drop a query from the copy.
const isKept = ({ state, meta }: Query) => state.data !== undefined && meta?.isKeptOffline === true;

function changesCopy(query: Query): boolean {
  const { data, fetchMeta } = query.state;
  const isLaterPage = fetchMeta?.fetchMore && isList(data) && data.pages.length > keptPages;
  return isKept(query) && !isLaterPage;
}

function firstPages(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const kept = isList(data)
    ? { pages: data.pages.slice(0, keptPages), pageParams: data.pageParams.slice(0, keptPages) }
    : data;
  return { ...query, state: { ...query.state, data: kept, status: 'success', error: null } };
}

// Printing a megabyte at every change would drop frames, so each query is printed once for each load.
const printed = new WeakMap<object, { loadedAt: number; text: string; bytes: number }>();

function print(query: StoredQuery) {
  const { data, dataUpdatedAt: loadedAt } = query.state;
  const known = printed.get(data as object);
  if (known?.loadedAt === loadedAt) return known;
  const text = JSON.stringify(firstPages(query));
  const fresh = { loadedAt, text, bytes: new TextEncoder().encode(text).length };
  printed.set(data as object, fresh);
  return fresh;
}

/** Lists first, then whatever was loaded most recently, until the bound is reached. */
function serializeWithinBound({ clientState, ...heading }: PersistedClient): string {
  const ranked = clientState.queries.sort(
    ({ state: a }, { state: b }) =>
      Number(isList(b.data)) - Number(isList(a.data)) || b.dataUpdatedAt - a.dataUpdatedAt,
  );
  let total = 0;
  const kept = ranked.map(print).filter(({ bytes }) => (total += bytes) < mostBytes);
  const outline = JSON.stringify({
    ...heading,
    clientState: { mutations: [], queries: 'QUERIES' },
  });
  return outline.replace('"QUERIES"', () => `[${kept.map(({ text }) => text).join()}]`);
}

/** Loads the signed-in user's offline copy, and keeps it current until the answered function is called. */
export async function keepOfflineCopy(): Promise<() => void> {
  const copy = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: userStorage(),
      key: 'cache',
      serialize: serializeWithinBound,
    }),
    buster: copyFormat,
  };
  // An unreadable copy is removed, and the server has the data.
  await persistQueryClientRestore({ ...copy, maxAge: keptForMs }).catch(() => undefined);

  let timer: ReturnType<typeof setTimeout> | undefined;
  function save(): void {
    timer = undefined;
    void persistQueryClientSave({ ...copy, dehydrateOptions: { shouldDehydrateQuery: isKept } });
  }
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      changesCopy(event.query as Query)
    )
      timer ??= setTimeout(save, saveAfterMs);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
