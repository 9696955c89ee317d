import { awaitsCancellationAnswer } from '#domain/bookings/lifecycle.js';
import { conflict } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { actAsStaff } from '../staff/actions.js';
import { holdListedProvider, typedProvider } from './provider.js';
import { checkDecision, moveBooking, withBooking } from './store.js';

/** `decide` gives the columns that the move changes, and the `values` for the log. */
const staffMove =
  (move, kind, decide = () => ({})) =>
  (services, staff, id, input) =>
    withBooking(services, { id }, async (services, booking) => {
      const step = { move, actor: 'staff' };
      const { values, ...changes } = decide({ staff, booking, ...input });
      const entry = { kind, values, itemId: id, ownerId: booking.userId };
      await actAsStaff(services, staff, entry);
      if (awaitsCancellationAnswer(booking, move)) {
        throw conflict(
          'cancellation_requested',
          'The customer has asked to cancel. Answer that first.',
        );
      }
      checkDecision(booking, { ...step, version: input.version });
      return moveBooking(services, booking, { ...step, changes });
    });

/** A move that names the provider and, for a quote, their price. */
function providerMove(move, kind) {
  const makeMove = staffMove(move, kind, ({ staff, booking, listed, quote, ...typed }) => {
    const provider = listed ?? typedProvider(booking, typed);
    const values = { quote, provider: provider.providerName };
    return { ...provider, ...(quote && { quote }), handlerId: staff.id, values };
  });
  return (services, staff, id, { providerId, ...input }) =>
    transaction(services, async (services) => {
      const listed = providerId && (await holdListedProvider(services, providerId));
      return makeMove(services, staff, id, { ...input, listed });
    });
}

export const assignProvider = providerMove('assign', 'booking_assigned');

export const sendQuote = providerMove('quote', 'booking_quoted');

export const startWork = staffMove('start', 'booking_started');

export const completeWork = staffMove('complete', 'booking_completed');

export const callOffBooking = staffMove('callOff', 'booking_cancelled', ({ reason }) => ({
  cancelReason: reason,
  values: { note: reason },
}));

export const keepBooking = staffMove('keep', 'booking_kept', ({ booking, reason }) => {
  if (!booking.cancelRequestedAt) {
    throw conflict('wrong_state', 'Nobody is waiting for this booking to be cancelled');
  }
  return { keepReason: reason, values: { note: reason } };
});
