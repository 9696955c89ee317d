import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { countOf } from '#domain/basics/words.js';
import { areaText, kindText } from '#domain/listings/wording.js';
import { itemsOf } from '../../redux/api/api';
import { useSpotListingsInfiniteQuery } from '../../redux/api/mapApi';
import { noteCard } from '../../services/seenCards';
import { Distances, StraightLines } from '../common/listings/Distances';
import { Heart } from '../common/listings/Heart';
import { ListingRow } from '../common/listings/ListingRow';
import { boxHolding } from '../common/map/viewport/views';
import { Bone, Button, RetryButton, Skeleton, Text } from '../kit';
import { MapCard } from './MapCard';
import { narrowedTo } from './searchedBox';

// About ten metres, which covers any rounding of the pins.
const SLACK_DEGREES = 0.0001;

function NoRows({ query }) {
  const { currentData, error, isFetching } = query;
  if (isFetching) {
    return (
      <Skeleton>
        <Bone className="h-[72px] rounded-2xl" />
      </Skeleton>
    );
  }
  return (
    <View className="min-h-11 flex-row items-center px-4">
      <Text color="muted" className="flex-1">
        {currentData ? 'Nothing here matches any more' : error?.message}
      </Text>
      {error && <RetryButton query={query} />}
    </View>
  );
}

const Particulars = ({ listing }) => (
  <>
    <Text variant="caption" color="muted">
      {`${kindText(listing)} · ${areaText(listing)}`}
    </Text>
    <Distances listing={listing} numberOfLines={1} />
  </>
);

/** The listing under a pin, or all of those on one spot, fetched as one search. */
export function SpotPreview({ filters, pins, onClose }) {
  const navigation = useNavigation();
  const query = useSpotListingsInfiniteQuery(narrowedTo(boxHolding(pins, SLACK_DEGREES), filters));
  const listings = itemsOf(query.currentData);
  const count = query.currentData?.pages[0].total ?? pins.length;

  function open(listing) {
    noteCard(listing);
    navigation.navigate('ListingDetail', { id: listing.id });
  }

  return (
    <MapCard title={`${countOf(count, 'property', 'properties')} here`} onClose={onClose}>
      <ScrollView>
        <View className="px-3">
          {listings.map((listing) => (
            <ListingRow
              key={listing.id}
              listing={listing}
              detail={<Particulars listing={listing} />}
              trailing={<Heart listingId={listing.id} />}
              onPress={() => open(listing)}
            />
          ))}
        </View>
        {listings.length === 0 ? <NoRows query={query} /> : <StraightLines className="px-4 pb-1" />}
        {query.hasNextPage && (
          <Button
            kind="quiet"
            title="Show more"
            isBusy={query.isFetching}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </ScrollView>
    </MapCard>
  );
}
