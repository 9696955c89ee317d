import { formatRupees } from '#domain/basics/rupees.js';
import { conflict, invalid } from '../../plumbing/errors.js';
import { findProvider } from '../providers/providers.js';
import { actAsStaff } from '../staff/actions.js';
import { moveBooking, withBooking } from './store.js';

/** `decide` gives the columns that the move changes, and the `note` for the log. */
const staffMove =
  (move, action, decide = () => ({})) =>
  (services, staff, id, input) =>
    withBooking(services, { id }, async (services, booking) => {
      const { note, ...changes } = await decide(services, { staff, booking, ...input });
      const entry = { action, note, itemKind: 'booking', itemId: id, ownerId: booking.userId };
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

export const assignProvider = staffMove('assign', 'assigned', async (services, choice) => {
  const provider = await chosenProvider(services, choice);
  return { ...provider, note: provider.providerName };
});

export const sendQuote = staffMove('quote', 'quoted', async (services, { quote, ...choice }) => {
  const provider = await chosenProvider(services, choice);
  return { ...provider, quote, note: `${formatRupees(quote)}, ${provider.providerName}` };
});

export const startWork = staffMove('start', 'started');

export const completeWork = staffMove('complete', 'completed');

export const callOffBooking = staffMove('callOff', 'cancelled', (services, { reason }) => ({
  cancelReason: reason,
  note: reason,
}));

export const keepBooking = staffMove('keep', 'kept', (services, { booking, reason }) => {
  if (!booking.cancelRequestedAt) {
    throw conflict('wrong_state', 'Nobody is waiting for this booking to be cancelled');
  }
  return { keepReason: reason, note: reason };
});
