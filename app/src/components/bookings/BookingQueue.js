import { useNavigation } from '@react-navigation/native';
import { formatInstant } from '#domain/basics/time.js';
import { CATEGORIES } from '#domain/bookings/categories.js';
import { BOOKING_LIFECYCLE } from '#domain/bookings/lifecycle.js';
import { placeText } from '#domain/listings/wording.js';
import { useUser } from '../../hooks/useUser';
import { useBookingQueueInfiniteQuery } from '../../redux/api/bookingsApi';
import { QueueCard } from '../common/staff/QueueCard';
import { CardsSkeleton, PagedList, Pill } from '../kit';

function QueuedBooking({ booking }) {
  const navigation = useNavigation();
  const user = useUser();
  const { name, icon } = CATEGORIES[booking.category];
  return (
    <QueueCard
      id={booking.id}
      icon={icon}
      title={name}
      detail={`${formatInstant(booking.slotStart)}\n${placeText(booking)}`}
      since={booking.createdAt}
      isOverdue={booking.overdue}
      isOwn={booking.userId === user.id}
      onPress={() => navigation.navigate('StaffBooking', { id: booking.id })}
    >
      <Pill {...BOOKING_LIFECYCLE.states[booking.status]} />
      {booking.cancelRequestedAt && <Pill tone="bad" icon="flag" label="Cancellation requested" />}
    </QueueCard>
  );
}

function OpenBookings({ queue, cityId, emptyTitle }) {
  return (
    <PagedList
      query={useBookingQueueInfiniteQuery({ queue, cityId })}
      skeleton={<CardsSkeleton />}
      empty={{
        icon: 'check-circle',
        title: emptyTitle,
        message: 'New requests arrive here, earliest deadline first.',
      }}
      renderItem={({ item }) => <QueuedBooking booking={item} />}
    />
  );
}

export const BookingQueue = ({ cityId }) => (
  <OpenBookings queue="bookings" cityId={cityId} emptyTitle="No open bookings" />
);

export const ManagementQueue = ({ cityId }) => (
  <OpenBookings queue="management" cityId={cityId} emptyTitle="No management requests" />
);
