import { View } from 'react-native';
import { BAND_CAPTION, bandTitle } from '#domain/estimates/band.js';
import { comparisonText } from '#domain/estimates/market.js';
import { listingDraftSchema } from '#domain/listings/input.js';
import { Card, Text } from '../kit';
import { MarketChart } from './MarketChart';
import { useMarket } from './useMarket';

export function MarketSummary({ view: { market, comparedBy = [] }, property, price }) {
  const { type } = property;
  return (
    <View className="gap-3">
      <View className="gap-0.5">
        <Text variant="row" weight="semibold">
          {bandTitle({ type, price }, market)}
        </Text>
        <Text variant="caption" color="muted">
          {BAND_CAPTION}
        </Text>
      </View>
      <MarketChart market={market} price={price} />
      <Text variant="caption" color="muted">
        {comparisonText(comparedBy, property)}
      </Text>
    </View>
  );
}

/** How a stored listing's or a draft's price stands in its market. With too little data, nothing. */
export function MarketNote({ listing }) {
  const view = useMarket(listing);
  if (!view?.market) return null;
  const { data: price } = listingDraftSchema.shape.price.safeParse(listing.price);
  return (
    <Card isOutlined>
      <MarketSummary view={view} property={listing} price={price} />
    </Card>
  );
}
