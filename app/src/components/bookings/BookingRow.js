import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatInstant } from '#domain/basics/time.js';
import { CATEGORIES } from '#domain/bookings/categories.js';
import { BOOKING_LIFECYCLE } from '#domain/bookings/lifecycle.js';
import { Avatar, Pill, Text, Touchable } from '../kit';

export function BookingRow({ booking: { category, slotStart, status, quote }, onPress }) {
  const { name, icon } = CATEGORIES[category];
  return (
    <Touchable
      onPress={onPress}
      className="flex-row items-center gap-4 px-4 py-3 web:hover:bg-white"
    >
      <Avatar icon={icon} />
      <View className="flex-1 gap-0.5">
        <Text variant="row">{name}</Text>
        <Text color="muted">{formatInstant(slotStart)}</Text>
        <View className="mt-1 flex-row flex-wrap items-center gap-x-2.5">
          <Pill {...BOOKING_LIFECYCLE.states[status]} />
          {Boolean(quote) && <Text variant="label">{formatRupees(quote)}</Text>}
        </View>
      </View>
    </Touchable>
  );
}
