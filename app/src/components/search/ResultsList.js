import { View } from 'react-native';
import { withoutFilters } from '#domain/search-changes.js';
import { totalText } from '#domain/search-text.js';
import { SORTS } from '#domain/search.js';
import { Chips, PagedList, Text } from '../kit';
import { ListingCard, ListingCardsSkeleton } from '../listings/ListingCard';

const renderCard = ({ item }) => <ListingCard listing={item} />;

function Summary({ search, query, onChange }) {
  const total = query.currentData?.pages[0].total;
  if (total === 0 || (!total && query.isError)) return null;
  return (
    <View className="gap-1 pb-1 pt-4">
      <Text variant="heading" role="heading" aria-level={1} aria-live="polite" className="px-4">
        {total ? totalText(search, total) : 'Searching…'}
      </Text>
      <Chips
        scrolls
        label="Sort by"
        options={SORTS}
        value={search.sort ?? 'newest'}
        onChange={(sort) => onChange({ ...search, sort })}
      />
    </View>
  );
}

export function ResultsList({ search, query, onChange }) {
  return (
    <PagedList
      // Other filters start from the top. Another order is chosen there, and keeps its chip in view.
      key={JSON.stringify({ ...search, sort: undefined })}
      query={query}
      renderItem={renderCard}
      header={<Summary {...{ search, query, onChange }} />}
      skeleton={<ListingCardsSkeleton />}
      empty={{
        icon: 'home-search-outline',
        title: 'No properties match; widen budget or area',
        action: { title: 'Reset filters', onPress: () => onChange(withoutFilters(search)) },
      }}
    />
  );
}
