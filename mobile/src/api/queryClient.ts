import { isOneOf, type Page } from '@haulgate/domain';
import { infiniteQueryOptions, QueryClient, queryOptions } from '@tanstack/react-query';
import { api } from './client';
import type { Call } from './server';

export const keptForMs = 7 * 86_400_000;

const keptOffline = { meta: { isKeptOffline: true }, gcTime: keptForMs };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, refetchOnReconnect: 'always' },
    hydrate: { queries: keptOffline },
  },
});

// Details are also written straight into the cache, where no query's own options reach them.
queryClient.setQueryDefaults(['shipment'], keptOffline);

/** The live socket says when these go stale. The others are read again whenever they are shown. */
const liveGroups = ['shipments', 'shipment', 'concerns', 'snapshots', 'notifications'] as const;

/** Reads are grouped by what makes them stale. One shipment or concern adds its id. */
type Group = (typeof liveGroups)[number] | 'masters' | 'suggestions' | 'users' | 'audit';
type Topic = [Group, string?];

interface Read {
  topic: Topic;
  path: string;
  query?: Call['query'];
  /** Kept on the device for reading offline. */
  isKept?: boolean;
}

const sharedOptions = ({ topic, path, query = {}, isKept }: Read) => ({
  queryKey: [...topic, path, query],
  staleTime: isOneOf(liveGroups, topic[0]) ? 60_000 : 0,
  ...(isKept && keptOffline),
});

export const recordQuery = <Reply>(read: Read) =>
  queryOptions({ ...sharedOptions(read), queryFn: () => api.get<Reply>(read.path, read.query) });

export const listQuery = <Reply extends Page<unknown>>(read: Read) =>
  infiniteQueryOptions({
    ...sharedOptions(read),
    queryFn: ({ pageParam }) =>
      api.get<Reply>(read.path, { ...read.query, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });

/** Reloads what is on screen of a topic, or of all, and marks the rest stale. */
export async function refresh(...queryKey: Topic | []): Promise<void> {
  // A read already under way may predate the change. On a slow link it is better finished than restarted.
  const underWay = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  await Promise.allSettled(underWay.flatMap((query) => query.promise ?? []));
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}
