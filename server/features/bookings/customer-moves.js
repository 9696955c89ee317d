import { hasQuoteExpired } from '#domain/bookings/lifecycle.js';
import { needsNewSlot } from '#domain/bookings/slots.js';
import { conflict } from '../../plumbing/errors.js';
import { checkedSlot } from './requests.js';
import { checkDecision, moveBooking, withBooking } from './store.js';

function refuseIfExpired({ clock }, booking) {
  const wasSwept = booking.status === 'requested' && booking.quoteOutcome === 'expired';
  if (wasSwept || hasQuoteExpired(booking, clock.now())) {
    throw conflict('quote_expired', 'This quote has expired. We will send you a fresh one.');
  }
}

const customerMove = (move, changesFor) => (services, user, id, input) =>
  withBooking(services, { id, userId: user.id }, (services, booking) => {
    const step = { move, actor: 'customer' };
    if (move === 'accept') refuseIfExpired(services, booking);
    checkDecision(booking, { ...step, version: input.version });
    return moveBooking(services, booking, {
      ...step,
      changes: changesFor?.(services, booking, input),
    });
  });

export const acceptQuote = customerMove('accept', (services, booking, { slotStart }) => {
  if (slotStart) return { slotStart: checkedSlot(services, slotStart) };
  if (needsNewSlot(booking, services.clock.now())) {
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
