import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatInstant } from '#domain/basics/time.js';
import { hasQuoteExpired } from '#domain/bookings/lifecycle.js';
import { useNow } from '../../hooks/useNow';
import { Card, Figure, Pill, Text, ContactRow } from '../kit';

function termsOf(booking, now) {
  if (booking.status !== 'quoted') return 'Paid directly to the provider';
  if (hasQuoteExpired(booking, now)) return 'This quote has expired';
  return `Expires ${formatInstant(booking.quoteExpiresAt)}`;
}

/** The provider and their price, once there is either. */
export function QuoteCard({ booking }) {
  const now = useNow();
  const { status, quote, budget, providerName, providerPhone } = booking;
  if (!providerName) return null;
  const showsPrice = quote !== null && status !== 'cancelled';
  const provider = <ContactRow name={providerName} part="Provider" phone={providerPhone} />;
  if (!showsPrice) return provider;
  return (
    <Card isOutlined>
      <View className="gap-0.5">
        <Text variant="label" color="label">
          {status === 'quoted' ? 'Quote' : 'Agreed price'}
        </Text>
        <Figure>{formatRupees(quote)}</Figure>
        <Text color="muted">{termsOf(booking, now)}</Text>
      </View>
      {budget !== null && quote > budget && (
        <Pill tone="waiting" label={`${formatRupees(quote - budget)} over budget`} />
      )}
      <View className="-mb-3 border-t border-line">{provider}</View>
    </Card>
  );
}
