import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, colors } from '../../constants/theme';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useRetry } from '../../hooks/useRetry';
import { itemsOf } from '../../redux/api/api';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ListCell } from './ListCell';
import { Pending, shownData } from './QueryView';
import { useBleed } from './room';
import { StaleNote } from './StaleNote';
import { useKeptPlace } from './useKeptPlace';

const idOf = (item) => item.id;

/** The list reports its end only once, which a refresh under way or a failed page would use up. */
const More = ({ query }) => (
  <View className="min-h-16 justify-center">
    {query.isFetching ? (
      <ActivityIndicator aria-label="Loading more" color={colors.brand} />
    ) : (
      <Button kind="quiet" title="Load more" onPress={() => query.fetchNextPage()} />
    )}
  </View>
);

/**
 * A `pagedList` query as an endless, pull-to-refresh list with all its states. Items, `header` and
 * `skeleton` bring their own side padding.
 * @param {object} props Also takes FlashList's.
 * @param {object} props.empty An EmptyState's props.
 * @param {number} [props.columns] Makes it a grid, which keeps its place when this changes.
 */
export function PagedList({ ref, query, empty, skeleton, header, columns = 1, ...listProps }) {
  const { bottom } = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const data = shownData(query);
  const items = useMemo(() => itemsOf(data), [data]);
  const retry = useRetry(query);
  const keptPlace = useKeptPlace(columns, ref);
  const bleed = useBleed();
  useRefreshOnReturn(query);

  async function refresh() {
    setIsRefreshing(true);
    await retry();
    setIsRefreshing(false);
  }

  return (
    <View className="flex-1">
      {data && <StaleNote query={query} />}
      <FlashList
        key={columns}
        {...keptPlace}
        data={items}
        keyExtractor={idOf}
        CellRendererComponent={ListCell}
        keyboardShouldPersistTaps="handled"
        // A list with no controls must still scroll from a keyboard.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        // Otherwise an item that arrives at the top lands out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        style={bleed.outer}
        contentContainerStyle={{ paddingBottom: bottom + GUTTER, ...bleed.inner }}
        refreshing={isRefreshing}
        onRefresh={refresh}
        onEndReachedThreshold={1.5}
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        ListHeaderComponent={header}
        ListEmptyComponent={
          data ? <EmptyState {...empty} /> : <Pending query={query} skeleton={skeleton} />
        }
        ListFooterComponent={data && query.hasNextPage ? <More query={query} /> : null}
        {...listProps}
      />
    </View>
  );
}
