import { View } from 'react-native';
import { countOf } from '#domain/basics/words.js';
import { ABSENCES } from '#domain/shortlist/rules.js';
import { DistancesFor, StraightLines } from '../../components/common/listings/Distances';
import { LargeCard, LargeCardsSkeleton } from '../../components/common/listings/LargeCard';
import { HeaderButton, PagedList, Screen, Text, useCardColumns } from '../../components/kit';
import { useLastSearch } from '../../hooks/usePlaces';
import { itemsOf } from '../../redux/api/api';
import { useShortlistInfiniteQuery, useShortlistedIdsQuery } from '../../redux/api/shortlistApi';

const idOf = (entry) => entry.listingId;

const renderEntry = ({ item }) => (
  <LargeCard listing={item.listing} badge={ABSENCES[item.absence]} drop={item.priceDrop} />
);

export function ShortlistScreen({ navigation }) {
  const query = useShortlistInfiniteQuery();
  const columns = useCardColumns();
  const lastSearch = useLastSearch();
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
    <Screen title="Shortlist" width="full" isRoot actions={canCompare && compare}>
      <DistancesFor search={lastSearch}>
        <PagedList
          query={query}
          columns={columns}
          keyExtractor={idOf}
          renderItem={renderEntry}
          skeleton={<LargeCardsSkeleton columns={columns} />}
          header={
            count > 0 ? (
              <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 pb-1">
                <Text color="muted">{countOf(count, 'saved listing')}</Text>
                <StraightLines />
              </View>
            ) : null
          }
          empty={{
            icon: 'heart',
            title: 'Nothing shortlisted yet',
            message: 'Tap the heart on a listing to keep it here.',
            action: { title: 'Search', onPress: () => navigation.navigate('Search') },
          }}
        />
      </DistancesFor>
    </Screen>
  );
}
