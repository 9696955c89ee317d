import { View } from 'react-native';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { itemsOf } from '../../redux/api/api';
import { Button } from './Button';
import { RetryButton } from './RetryButton';
import { Section } from './Section';

/** A short `pagedList`, newest first, within a page. It draws nothing while there are no items. */
export function PagedSection({ title, query, className = '', children: renderItem }) {
  useRefreshOnReturn(query);
  const items = itemsOf(query.currentData);
  if (items.length === 0 && !query.isError) return null;
  return (
    <Section title={title}>
      <View className={className}>
        {items.map((item) => renderItem(item))}
        {query.isError && (
          <RetryButton query={query} isSmall={false} title="Could not refresh. Retry" />
        )}
        {query.hasNextPage && (
          <Button
            kind="quiet"
            title="Show earlier"
            isBusy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </View>
    </Section>
  );
}
