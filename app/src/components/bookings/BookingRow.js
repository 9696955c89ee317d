import { View } from 'react-native';
import { CATEGORIES } from '#domain/bookings/categories.js';
import { BOOKING_LIFECYCLE } from '#domain/bookings/lifecycle.js';
import { formatRupees } from '#domain/rupees.js';
import { formatInstant } from '#domain/time.js';
import { Avatar, Pill, Row } from '../kit';

export function BookingRow({ booking: { category, slotStart, status, quote }, onPress }) {
  const { name, icon } = CATEGORIES[category];
  return (
    <View className="px-4">
      <Row
        leading={<Avatar icon={icon} />}
        title={quote ? `${name} · ${formatRupees(quote)}` : name}
        detail={formatInstant(slotStart)}
        trailing={<Pill {...BOOKING_LIFECYCLE.states[status]} />}
        onPress={onPress}
      />
    </View>
  );
}
