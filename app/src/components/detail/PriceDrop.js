import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDay } from '#domain/basics/time.js';
import { priceDropOf } from '#domain/listings/price-history.js';
import { Card, Fact, Icon, Text } from '../kit';

/** Each approved price, rises too, of a listing that is now below its first. */
export function PriceDrop({ listing }) {
  const drop = priceDropOf(listing);
  if (!drop) return null;
  return (
    <Card isOutlined>
      <View className="flex-row items-center gap-2">
        <Icon name="trending-down" color="info" />
        <Text variant="label" className="flex-1">
          {`Down ${formatRupees(drop)} since first listed`}
        </Text>
      </View>
      {listing.priceHistory.map(({ price, since }, index) => (
        <Fact key={index} label={formatDay(since)} value={formatRupees(price)} />
      ))}
    </Card>
  );
}
