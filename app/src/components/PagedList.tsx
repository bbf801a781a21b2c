import { type ReactElement, type Ref, useMemo, useState } from 'react';
import { type FlatList, type FlatListProps, RefreshControl, View } from 'react-native';
import { useColours } from '../context/ThemeContext';
import { LoadFailure, type QueryResult, StaleNotice } from './QueryView';
import { SkeletonList } from './SkeletonList';
import { SpacedList } from './SpacedList';
import { Spinner } from './Spinner';

interface Pages<Item> {
  pages: { items: Item[] }[];
}

export interface PagedResult<Item> extends QueryResult<Pages<Item>> {
  data?: Pages<Item>;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  /** The result of a `pagedQuery` hook. */
  query: PagedResult<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** For rows that have no `id`. It must be the same function at every render. */
  idOf?: (item: Item) => string;
  empty: ReactElement;
  skeleton?: ReactElement;
  /** Shows the rows of the last request until the next has answered, as a search box wants. */
  keepsRows?: boolean;
  /** Below the last row. */
  footer?: ReactElement | null;
  ref?: Ref<FlatList<Item>>;
}

const ownId = (item: object): string => (item as { id: string }).id;

/** A row that was added between two requests pushes another onto both pages. */
function distinctItems<Item>(data: Pages<Item> | undefined, idOf: (item: Item) => string): Item[] {
  const items = data?.pages.flatMap(page => page.items) ?? [];
  return [...new Map(items.map(item => [idOf(item), item])).values()];
}

/** An endless list with pull to refresh, and its loading, empty, failed and offline states. */
export function PagedList<Item extends object>({
  query,
  renderItem,
  idOf = ownId,
  empty,
  skeleton = <SkeletonList className="p-0" />,
  keepsRows,
  footer,
  ...list
}: PagedListProps<Item>): ReactElement {
  const { accent } = useColours();
  const [pulled, setPulled] = useState(false);
  const failure = query.isFetching ? undefined : query.error;
  const data = keepsRows && !failure ? query.data : query.currentData;
  const items = useMemo(() => distinctItems(data, idOf), [data, idOf]);
  const missing = failure ? <LoadFailure error={failure} onRetry={query.refetch} /> : skeleton;

  async function refresh(): Promise<void> {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  return (
    <>
      {data && <StaleNotice error={failure} onRetry={query.refetch} />}
      <SpacedList
        data={items}
        keyExtractor={idOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        contentContainerClassName="grow p-4"
        refreshControl={
          <RefreshControl refreshing={pulled} onRefresh={refresh} tintColor={accent} />
        }
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        ListEmptyComponent={data ? empty : missing}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <View className="items-center py-3">
              <Spinner />
            </View>
          ) : (
            footer
          )
        }
        {...list}
      />
    </>
  );
}
