import { View } from 'react-native';
import { cityById } from '#domain/basics/cities.js';
import { formatRupees } from '#domain/basics/rupees.js';
import { groupDigits } from '#domain/basics/words.js';
import { TYPES } from '#domain/listings/kinds.js';
import { Card, Fact, Photo, Pill, Text } from '../kit';

const inRupees = (amount, period = '') => (amount ? formatRupees(amount) + period : null);

/** The property that a payment is for, as staff last approved it, with any `agreed` figures. */
export function ListingTerms({ listing, agreed }) {
  const isForRent = listing.purpose === 'rent';
  const { price, deposit } = agreed || listing;
  const source = agreed ? 'Agreed' : 'Listed';
  return (
    <Card isOutlined>
      <View className="flex-row items-center gap-3">
        <Photo url={listing.photos[0]} className="h-20 w-20 rounded-2xl" />
        <View className="flex-1 gap-1">
          <Text variant="row" weight="semibold">
            {listing.title}
          </Text>
          <Text color="muted">{`${listing.locality}, ${cityById(listing.cityId).name}`}</Text>
          {listing.status !== 'live' && <Pill label="Not listed now" />}
        </View>
      </View>
      <Fact label="Type" value={TYPES[listing.type]} />
      <Fact label="Area" value={`${groupDigits(listing.areaSqft)} sq ft`} />
      <Fact
        label={`${source} ${isForRent ? 'rent' : 'price'}`}
        value={inRupees(price, isForRent ? ' / month' : '')}
      />
      <Fact
        label={`${source} ${agreed && !isForRent ? 'token' : 'deposit'}`}
        value={inRupees(deposit)}
      />
      <Fact label="Maintenance" value={inRupees(listing.maintenance, ' / month')} />
    </Card>
  );
}
