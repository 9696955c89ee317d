import { BOOKING_LIFECYCLE, hasQuoteExpired } from '#domain/bookings/lifecycle.js';
import { hasSlotPassed } from '#domain/bookings/slots.js';
import { conflict } from '../../plumbing/errors.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { checkedSlot } from './requests.js';
import { moveBooking, withBooking } from './store.js';

const customerMove = (move, changesFor) => (services, user, id, input) =>
  withBooking(services, { id, userId: user.id }, (services, booking) =>
    moveBooking(services, booking, {
      move,
      actor: 'customer',
      changes: changesFor?.(services, booking, input),
    }),
  );

export const acceptQuote = customerMove('accept', (services, booking, { version, slotStart }) => {
  const now = services.clock.now();
  const wasSwept = booking.status === 'requested' && booking.quoteOutcome === 'expired';
  if (wasSwept || hasQuoteExpired(booking, now)) {
    throw conflict('quote_expired', 'This quote has expired. We will send you a fresh one.');
  }
  statusAfter(BOOKING_LIFECYCLE, booking.status, 'accept', 'customer');
  if (version !== booking.version) {
    throw conflict('stale_version', 'This quote has been replaced. Check the new one.');
  }
  if (slotStart) return { slotStart: checkedSlot(services, slotStart) };
  if (hasSlotPassed(booking, now)) {
    throw conflict('slot_passed', 'The time you chose has passed. Choose a new one to accept.');
  }
  return {};
});

export const declineQuote = customerMove('decline');

export const cancelBooking = customerMove('cancel');

export const requestCancellation = customerMove(
  'requestCancellation',
  (services, booking, { reason }) => {
    if (booking.cancelRequestedAt) {
      throw conflict('already_requested', 'You have already asked us to cancel this booking');
    }
    return { cancelReason: reason };
  },
);
