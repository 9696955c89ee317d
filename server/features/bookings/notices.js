import { and, inArray } from 'drizzle-orm';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatInstant } from '#domain/basics/time.js';
import { CATEGORIES } from '#domain/bookings/categories.js';
import { users } from '../accounts/tables.js';
import { notify } from '../notifications/notify.js';

const slotOf = ({ category, slotStart }) =>
  `${CATEGORIES[category].slotName} on ${formatInstant(slotStart)}.`;

/** For a new booking and each move: the notice's kind, the end of its title, and its body. */
const FOR_CUSTOMER = {
  request: (booking) => ['requested', 'request received', `${slotOf(booking)} A quote comes next.`],
  assign: () => ['assigned', 'provider assigned', 'Open the booking to see who it is.'],
  quote: ({ quote, quoteExpiresAt }) => [
    'quoted',
    `your quote is ${formatRupees(quote)}`,
    `Accept or decline it by ${formatInstant(quoteExpiresAt)}.`,
  ],
  accept: (booking) => ['confirmed', 'confirmed', `${slotOf(booking)} Pay the provider directly.`],
  decline: () => ['quote_declined', 'quote declined', 'We will look for another.'],
  expire: () => ['quote_expired', 'quote expired', 'We will send you a fresh one.'],
  cancel: () => ['cancelled', 'cancelled', 'There is nothing to pay.'],
  requestCancellation: () => [
    'cancellation_requested',
    'cancellation requested',
    'We will check with the provider and tell you.',
  ],
  keep: () => ['kept', 'we could not cancel', 'Open the booking to see why.'],
  start: () => ['started', 'work has started', 'We will tell you when it is complete.'],
  complete: ({ quote }) => [
    'completed',
    'completed',
    `The agreed price is ${formatRupees(quote)}, paid directly to the provider.`,
  ],
  callOff: () => ['cancelled', 'cancelled', 'Open the booking to see why.'],
};

const FOR_HANDLER = {
  accept: 'the customer accepted your quote',
  decline: 'the customer declined your quote',
  cancel: 'the customer cancelled',
  requestCancellation: 'the customer asks to cancel',
};

const noticeAbout = ({ id, category }, news) => ({
  title: `${CATEGORIES[category].name}: ${news}`,
  about: { bookingId: id },
});

export function tellCustomers(services, moved, event) {
  const notices = moved.map((booking) => {
    const [kind, news, body] = FOR_CUSTOMER[event](booking);
    return {
      ...noticeAbout(booking, news),
      userId: booking.userId,
      kind: `booking_${kind}`,
      body,
      bySms: event === 'quote',
    };
  });
  return notify(services, notices);
}

/** Providers have no account, so they hear through the staff member who arranged them. */
export async function tellHandlers(services, moved, move) {
  const handlerIds = [...new Set(moved.flatMap(({ handlerId }) => handlerId ?? []))];
  if (handlerIds.length === 0 || !(move in FOR_HANDLER)) return;
  const stillStaff = await services.db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, handlerIds), users.isStaff));
  const notices = moved
    .filter(({ handlerId }) => stillStaff.some(({ id }) => id === handlerId))
    .map((booking) => ({
      ...noticeAbout(booking, FOR_HANDLER[move]),
      userId: booking.handlerId,
      kind: 'customer_decided',
      body: `${slotOf(booking)} Let the provider know.`,
    }));
  await notify(services, notices);
}
