import { countOf } from '#domain/basics/words.js';
import { ABSENCES } from '#domain/shortlist/rules.js';
import { LargeCard, LargeCardsSkeleton } from '../../components/common/listings/LargeCard';
import { HeaderButton, PagedList, Screen, Text } from '../../components/kit';
import { itemsOf } from '../../redux/api/api';
import { useShortlistInfiniteQuery, useShortlistedIdsQuery } from '../../redux/api/shortlistApi';

const idOf = (entry) => entry.listingId;

const renderEntry = ({ item }) => (
  <LargeCard listing={item.listing} badge={ABSENCES[item.absence]} />
);

export function ShortlistScreen({ navigation }) {
  const query = useShortlistInfiniteQuery();
  const count = useShortlistedIdsQuery().data?.length;
  const canCompare = itemsOf(query.currentData).filter(({ available }) => available).length > 1;

  const compare = (
    <HeaderButton
      kind="secondary"
      icon="columns"
      title="Compare"
      className="mr-2"
      onPress={() => navigation.navigate('Compare')}
    />
  );
  return (
    <Screen title="Shortlist" isRoot actions={canCompare && compare}>
      <PagedList
        query={query}
        keyExtractor={idOf}
        renderItem={renderEntry}
        skeleton={<LargeCardsSkeleton />}
        header={
          count > 0 ? (
            <Text color="muted" className="px-4 pb-1">
              {countOf(count, 'saved listing')}
            </Text>
          ) : null
        }
        empty={{
          icon: 'heart',
          title: 'Nothing shortlisted yet',
          message: 'Tap the heart on a listing to keep it here.',
          action: { title: 'Search', onPress: () => navigation.navigate('Search') },
        }}
      />
    </Screen>
  );
}
