import type { Page } from '@haulgate/domain';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, type ReactElement } from 'react';
import {
  ActivityIndicator,
  FlatList,
  Platform,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import { useAction } from '../hooks/useAction';
import { useSettled } from '../hooks/useSettled';
import { useIsOffline } from '../store/connection';
import { readableColumn, space, useColors } from '../theme';
import { Button } from './Button';
import { Hairline } from './Card';
import { Awaiting, Placeholder, type PlaceholderProps } from './Placeholder';

interface ListProps<Item> extends Omit<FlatListProps<Item>, 'renderItem'> {
  renderRow: (item: Item) => ReactElement;
  /** Rows between hairlines, as in a sheet. Otherwise they are cards with gaps. */
  isRuled?: boolean;
}

const Gap = () => <View style={styles.gap} />;
const idOf = (item: { id: string }) => item.id;

export function List<Item extends { id: string }>({
  renderRow,
  isRuled,
  ...rest
}: ListProps<Item>) {
  return (
    <FlatList
      keyExtractor={idOf}
      renderItem={useCallback(({ item }: { item: Item }) => renderRow(item), [renderRow])}
      ItemSeparatorComponent={isRuled ? Hairline : Gap}
      contentContainerStyle={[styles.content, !isRuled && styles.clearOfButton]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      tabIndex={0}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      {...rest}
    />
  );
}

export type ListQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

interface Props<Item> extends Pick<ListProps<Item>, 'renderRow' | 'isRuled'> {
  query: ListQuery<Item>;
  empty: PlaceholderProps;
  header?: ReactElement;
}

/** A server list in all of its states. Its rows stay while it refreshes. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  header,
  ...rest
}: Props<Item>) {
  const colors = useColors();
  const isOffline = useIsOffline();
  const pull = useAction(query.refetch);
  const { data, hasNextPage, isFetching, isError } = query;
  // The last search's rows stay, and on a slow link must not pass for this one's.
  const isSearching = useSettled(query.isPlaceholderData, 250) && query.isPlaceholderData;
  // A row that moved while the pages loaded can be on two of them.
  const items = useMemo(
    () => [
      ...new Map(data?.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
    ],
    [data],
  );

  function end(): ReactElement | null {
    if (!data || isOffline) return null;
    if (hasNextPage && isFetching)
      return <ActivityIndicator aria-label="Loading more" color={colors.primary.ink} />;
    if (hasNextPage) return <Button label="Show more" look="link" onPress={query.fetchNextPage} />;
    return isError ? (
      <Button label="This may be out of date. Retry" look="link" onPress={query.refetch} />
    ) : null;
  }

  return (
    <List
      data={items}
      ListHeaderComponent={
        isSearching ? (
          <ActivityIndicator aria-label="Searching" color={colors.primary.ink} style={styles.end} />
        ) : (
          header
        )
      }
      ListEmptyComponent={
        data && !query.isPlaceholderData ? <Placeholder {...empty} /> : <Awaiting query={query} />
      }
      ListFooterComponent={end()}
      ListFooterComponentStyle={styles.end}
      onEndReached={() => hasNextPage && !isFetching && !isError && void query.fetchNextPage()}
      refreshing={pull.isBusy}
      onRefresh={() => !isOffline && pull.run()}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...readableColumn, paddingHorizontal: space.lg, paddingTop: space.xs },
  clearOfButton: { paddingBottom: 96 },
  gap: { height: space.md },
  end: { paddingVertical: space.md },
});
