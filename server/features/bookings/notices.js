import { and, inArray } from 'drizzle-orm';
import { wasAcceptedAfterMeeting } from '#domain/bookings/lifecycle.js';
import { users } from '../accounts/tables.js';
import { notify } from '../notifications/notify.js';

/** For a new booking, and for each move. */
const FOR_CUSTOMER = {
  request: { kind: 'booking_requested' },
  assign: { kind: 'booking_assigned' },
  quote: { kind: 'booking_quoted' },
  accept: { kind: 'booking_confirmed' },
  acceptAfterMeeting: { kind: 'booking_confirmed', variant: 'after_meeting' },
  decline: { kind: 'booking_quote_declined' },
  expire: { kind: 'booking_quote_expired' },
  cancel: { kind: 'booking_cancelled' },
  requestCancellation: { kind: 'booking_cancellation_requested' },
  keep: { kind: 'booking_kept' },
  start: { kind: 'booking_started' },
  complete: { kind: 'booking_completed' },
  callOff: { kind: 'booking_cancelled', variant: 'by_staff' },
};

const VARIANTS_FOR_HANDLER = {
  accept: 'accepted',
  acceptAfterMeeting: 'accepted_after_meeting',
  decline: 'declined',
  cancel: 'cancelled',
  requestCancellation: 'asks_to_cancel',
};

const newsOf = (booking, move) =>
  move === 'accept' && wasAcceptedAfterMeeting(booking) ? 'acceptAfterMeeting' : move;

export const noticeAbout = (booking) => ({
  values: { ...booking, service: booking.category, appointment: booking.category },
  about: { bookingId: booking.id },
});

export function tellCustomers(services, moved, event) {
  const notices = moved.map((booking) => ({
    ...noticeAbout(booking),
    ...FOR_CUSTOMER[newsOf(booking, event)],
    userId: booking.userId,
  }));
  return notify(services, notices);
}

/** Providers have no account, so they hear through the staff member who arranged them. */
export async function tellHandlers(services, moved, move) {
  const handlerIds = [...new Set(moved.flatMap(({ handlerId }) => handlerId ?? []))];
  if (handlerIds.length === 0 || !VARIANTS_FOR_HANDLER[move]) return;
  const stillStaff = await services.db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, handlerIds), users.isStaff));
  const notices = moved
    .filter(({ handlerId }) => stillStaff.some(({ id }) => id === handlerId))
    .map((booking) => ({
      ...noticeAbout(booking),
      userId: booking.handlerId,
      kind: 'customer_decided',
      variant: VARIANTS_FOR_HANDLER[newsOf(booking, move)],
    }));
  await notify(services, notices);
}
