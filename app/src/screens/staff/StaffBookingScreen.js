import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { CATEGORIES, CATEGORY_NAMES } from '#domain/bookings/categories.js';
import { needsStaff } from '#domain/bookings/lifecycle.js';
import { BookingNotices } from '../../components/bookings/BookingNotices';
import { BookingDetails, BookingHeading } from '../../components/bookings/BookingSummary';
import { BookingTimeline } from '../../components/bookings/BookingTimeline';
import { QuoteCard } from '../../components/bookings/QuoteCard';
import { StaffBookingActions } from '../../components/bookings/StaffBookingActions';
import { Claimed } from '../../components/common/staff/Claimed';
import { CustomerCard } from '../../components/common/staff/CustomerCard';
import { StaffHistory } from '../../components/common/staff/StaffHistory';
import { useNextInQueue } from '../../components/common/staff/useNextInQueue';
import { Body, QueryView, Row, Screen } from '../../components/kit';
import { useUser } from '../../hooks/useUser';
import { useStaffBookingQuery } from '../../redux/api/bookingsApi';

function HandledBooking({ booking }) {
  const navigation = useNavigation();
  const user = useUser();
  const openNext = useNextInQueue(CATEGORIES[booking.category].queue, needsStaff);
  const canAct = booking.dueAt !== null && booking.userId !== user.id;
  return (
    <Body
      footer={
        canAct && (
          <Claimed itemId={booking.id}>
            <StaffBookingActions booking={booking} onDecided={openNext} />
          </Claimed>
        )
      }
    >
      <BookingHeading booking={booking} />
      <BookingNotices booking={booking} />
      <View className="gap-3">
        <CustomerCard request={booking} />
        <QuoteCard booking={booking} />
        {booking.listingId && (
          <Row
            icon="home"
            title="See the listing"
            onPress={() => navigation.navigate('ListingDetail', { id: booking.listingId })}
          />
        )}
      </View>
      <BookingDetails booking={booking} />
      <BookingTimeline booking={booking} />
      <StaffHistory itemId={booking.id} />
    </Body>
  );
}

export function StaffBookingScreen({ route }) {
  const query = useStaffBookingQuery(route.params.id);
  return (
    <Screen title={CATEGORY_NAMES[query.currentData?.category] ?? 'Booking'}>
      <QueryView query={query}>{(booking) => <HandledBooking booking={booking} />}</QueryView>
    </Screen>
  );
}
