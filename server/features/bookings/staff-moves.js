import { conflict, invalid } from '../../plumbing/errors.js';
import { findProvider } from '../providers/providers.js';
import { actAsStaff } from '../staff/actions.js';
import { moveBooking, withBooking } from './store.js';

/** `decide` gives the columns that the move changes, and the `values` for the log. */
const staffMove =
  (move, kind, decide = () => ({})) =>
  (services, staff, id, input) =>
    withBooking(services, { id }, async (services, booking) => {
      const { values, ...changes } = await decide(services, { staff, booking, ...input });
      const entry = { kind, values, itemId: id, ownerId: booking.userId };
      await actAsStaff(services, staff, entry);
      return moveBooking(services, booking, { move, actor: 'staff', changes });
    });

/** A typed name has no number, unless it is that of the provider who is already assigned. */
const typedProvider = (booking, name) => ({
  name,
  phoneE164: name === booking.providerName ? booking.providerPhone : null,
});

async function chosenProvider(services, { staff, booking, providerId, providerName }) {
  const provider = providerId
    ? await findProvider(services, providerId)
    : typedProvider(booking, providerName);
  if (!provider) throw invalid({ providerName: 'That provider is no longer on the list' });
  return { providerName: provider.name, providerPhone: provider.phoneE164, handlerId: staff.id };
}

export const assignProvider = staffMove('assign', 'booking_assigned', async (services, choice) => {
  const provider = await chosenProvider(services, choice);
  return { ...provider, values: { provider: provider.providerName } };
});

export const sendQuote = staffMove(
  'quote',
  'booking_quoted',
  async (services, { quote, ...choice }) => {
    const provider = await chosenProvider(services, choice);
    return { ...provider, quote, values: { quote, provider: provider.providerName } };
  },
);

export const startWork = staffMove('start', 'booking_started');

export const completeWork = staffMove('complete', 'booking_completed');

export const callOffBooking = staffMove('callOff', 'booking_cancelled', (services, { reason }) => ({
  cancelReason: reason,
  values: { note: reason },
}));

export const keepBooking = staffMove('keep', 'booking_kept', (services, { booking, reason }) => {
  if (!booking.cancelRequestedAt) {
    throw conflict('wrong_state', 'Nobody is waiting for this booking to be cancelled');
  }
  return { keepReason: reason, values: { note: reason } };
});
