import { searchKey } from '@haulgate/domain';
import type { ReactElement, ReactNode } from 'react';
import { useSearch, type Search } from '../hooks/useSearch';
import { ListRow } from './ListRow';
import { List, PagedList, type ListQuery } from './PagedList';
import { Placeholder } from './Placeholder';
import { Toolbar } from './Screen';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

interface FrameProps {
  title: string;
  placeholder: string;
  search: Pick<Search, 'field'>;
  filters?: ReactNode;
  footer?: ReactNode;
  onEnter?: () => void;
}

function PickerFrame({
  title,
  placeholder,
  search,
  filters,
  footer,
  onEnter,
  children,
}: FrameProps & { children: ReactNode }) {
  return (
    <Sheet title={title} footer={footer} holdsList>
      <Toolbar>
        <SearchField
          autoFocus
          onSubmitEditing={onEnter}
          placeholder={placeholder}
          {...search.field}
        />
        {filters}
      </Toolbar>
      {children}
    </Sheet>
  );
}

const noMatch = {
  icon: 'search-outline',
  title: 'Nothing found',
  hint: 'Try fewer letters.',
} as const;

interface PickerProps<Item> extends FrameProps {
  query: ListQuery<Item>;
  renderRow: (item: Item) => ReactElement;
  emptyHint?: string;
}

/** Picks from a list that the server searches. */
export function PickerSheet<Item extends { id: string }>({
  query,
  renderRow,
  emptyHint = noMatch.hint,
  ...frame
}: PickerProps<Item>) {
  return (
    <PickerFrame {...frame}>
      <PagedList
        isRuled
        query={query}
        renderRow={renderRow}
        empty={{ ...noMatch, hint: emptyHint }}
      />
    </PickerFrame>
  );
}

interface OptionProps<Option> extends Pick<FrameProps, 'title' | 'placeholder'> {
  options: readonly Option[];
  nameOf: (option: Option) => string;
  onPick: (option: Option) => void;
}

/** Picks from a fixed list. */
export function OptionSheet<Option extends string>({
  options,
  nameOf,
  onPick,
  ...frame
}: OptionProps<Option>) {
  const search = useSearch();
  const matches = options.filter((option) =>
    searchKey(nameOf(option)).includes(searchKey(search.field.value)),
  );
  return (
    <PickerFrame search={search} {...frame}>
      <List
        isRuled
        data={matches.map((id) => ({ id }))}
        initialNumToRender={14}
        ListEmptyComponent={<Placeholder {...noMatch} />}
        renderRow={({ id }) => (
          <ListRow title={nameOf(id)} endIcon={null} onPress={() => onPick(id)} />
        )}
      />
    </PickerFrame>
  );
}
