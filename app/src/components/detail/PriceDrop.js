import { View } from 'react-native';
import { formatRupees, formatRupeesShort } from '#domain/basics/rupees.js';
import { formatDay } from '#domain/basics/time.js';
import { priceDropOf } from '#domain/listings/price-history.js';
import { Card, Fact, Icon, Pill, Text } from '../kit';

/** For the top of the page, or nothing if the price has not fallen. */
export function PriceDropPill({ listing }) {
  const drop = priceDropOf(listing);
  if (!drop) return null;
  return <Pill tone="info" icon="trending-down" label={`Down ${formatRupeesShort(drop)}`} />;
}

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
