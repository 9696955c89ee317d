import { View } from 'react-native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatInstant } from '#domain/basics/time.js';
import { CATEGORIES, INTERIOR_ROOMS } from '#domain/bookings/categories.js';
import { BOOKING_LIFECYCLE } from '#domain/bookings/lifecycle.js';
import { placeText } from '#domain/listings/wording.js';
import { PinMap } from '../common/map/PinMap';
import { Avatar, Fact, Pill, Section, Text } from '../kit';

export function BookingHeading({ booking: { category, slotStart, status, overdue } }) {
  const { icon, slotName } = CATEGORIES[category];
  return (
    <View className="flex-row items-center gap-4">
      <Avatar icon={icon} size={64} />
      <View className="flex-1">
        <Text color="muted">{slotName}</Text>
        <Text variant="heading">{formatInstant(slotStart)}</Text>
        <View className="mt-1.5 flex-row flex-wrap gap-2">
          <Pill {...BOOKING_LIFECYCLE.states[status]} />
          {overdue && <Pill tone="bad" label="Overdue" />}
        </View>
      </View>
    </View>
  );
}

/** What was asked for, and where. A deleted account's bookings have none of it. */
export function BookingDetails({ booking }) {
  const { address, budget, rooms, notes, lat, lng, cityId } = booking;
  if (!address) return null;
  return (
    <Section title="Details">
      <Fact label="Address" value={address} />
      <Fact label="Locality" value={placeText(booking)} />
      <Fact label="Budget" value={budget && formatRupees(budget)} />
      <Fact label="Rooms" value={rooms?.map((room) => INTERIOR_ROOMS[room]).join(', ')} />
      {Boolean(notes) && (
        <View className="gap-0.5">
          <Text color="muted">Notes</Text>
          <Text selectable>{notes}</Text>
        </View>
      )}
      <PinMap {...{ lat, lng, cityId }} />
    </Section>
  );
}
