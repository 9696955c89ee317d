import { View, useWindowDimensions } from 'react-native';
import { wholeCostOf } from '#domain/listings/cost-wording.js';
import { Card, Fact, Text } from '../kit';
import { AskingPrice } from './AskingPrice';

// The card does not scroll, so on a phone held sideways it keeps only the price and the action.
const ROOM_FOR_ALL = 520;

/** The price, the sums that matter most and the page's main action, beside the facts. */
export function ContactCard({ listing, isOwn, action }) {
  const { height, fontScale } = useWindowDimensions();
  const hasRoom = height / fontScale >= ROOM_FOR_ALL;
  const hasCost = Boolean(listing.price && listing.purpose);
  const isOffered = !isOwn && (listing.status ?? 'live') === 'live';
  return (
    <Card role="complementary" aria-label="Price and contact" className="gap-4 p-5">
      <AskingPrice listing={listing} />
      {hasRoom && hasCost && (
        <View className="gap-2 border-t border-line pt-4">
          {Object.entries(wholeCostOf(listing).totals).map(([label, value]) => (
            <Fact key={label} {...{ label, value }} />
          ))}
        </View>
      )}
      {action}
      {hasRoom && isOffered && (
        <Text variant="caption" color="muted" className="text-center">
          No brokerage. You deal with the owner directly.
        </Text>
      )}
    </Card>
  );
}
