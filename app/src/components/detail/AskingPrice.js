import { View } from 'react-native';
import { formatRupeesShort } from '#domain/basics/rupees.js';
import { priceCaption } from '#domain/listings/wording.js';
import { Text } from '../kit';

/** A draft may have none. */
export function AskingPrice({ listing }) {
  if (!listing.price) return null;
  return (
    <View accessible>
      <Text variant="price" weight="semibold">
        {formatRupeesShort(listing.price)}
      </Text>
      <Text variant="caption" color="muted">
        {priceCaption(listing)}
      </Text>
    </View>
  );
}
