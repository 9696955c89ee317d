import { canMove } from '#domain/basics/lifecycle.js';
import { CATEGORY_NAMES } from '#domain/bookings/categories.js';
import { BOOKING_LIFECYCLE, hasQuoteExpired } from '#domain/bookings/lifecycle.js';
import { BookingNotices } from '../../components/bookings/BookingNotices';
import { BookingDetails, BookingHeading } from '../../components/bookings/BookingSummary';
import { BookingTimeline } from '../../components/bookings/BookingTimeline';
import { CancelBooking } from '../../components/bookings/CancelBooking';
import { QuoteCard } from '../../components/bookings/QuoteCard';
import { QuoteChange } from '../../components/bookings/QuoteChange';
import { QuoteDecision } from '../../components/bookings/QuoteDecision';
import { GetHelp } from '../../components/common/GetHelp';
import { Body, QueryView, Screen } from '../../components/kit';
import { useNow } from '../../hooks/useNow';
import { useBookingQuery } from '../../redux/api/bookingsApi';

function OwnBooking({ booking }) {
  const now = useNow();
  const canDecide =
    canMove(BOOKING_LIFECYCLE, booking.status, 'accept', 'customer') &&
    !hasQuoteExpired(booking, now);
  return (
    <Body footer={canDecide && <QuoteDecision booking={booking} />}>
      <BookingHeading booking={booking} />
      <BookingNotices booking={booking} />
      {canDecide && <QuoteChange key={booking.id} booking={booking} />}
      <QuoteCard booking={booking} />
      <BookingTimeline booking={booking} />
      <BookingDetails booking={booking} />
      <GetHelp about="booking" id={booking.id} />
      <CancelBooking booking={booking} />
    </Body>
  );
}

export function BookingScreen({ route }) {
  const query = useBookingQuery(route.params.id);
  return (
    <Screen title={CATEGORY_NAMES[query.currentData?.category] ?? 'Booking'}>
      <QueryView query={query}>{(booking) => <OwnBooking booking={booking} />}</QueryView>
    </Screen>
  );
}
