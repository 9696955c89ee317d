import { eq, lte } from 'drizzle-orm';
import { hasQuoteExpired } from '#domain/bookings/lifecycle.js';
import { tellHandlers } from './notices.js';
import { callOffBookings, moveBooking, withBooking } from './store.js';
import { bookings } from './tables.js';

const BATCH_SIZE = 100;

const ERASED = {
  address: '',
  locality: '',
  lat: 0,
  lng: 0,
  notes: '',
  budget: null,
  listingId: null,
  cancelReason: null,
  keepReason: null,
};

/** Decides again under the lock, since staff or another server may have got there first. */
const expireQuote = (services, id) =>
  withBooking(services, { id }, async (services, booking) => {
    if (!hasQuoteExpired(booking, services.clock.now())) return;
    await moveBooking(services, booking, { move: 'expire', actor: 'system' });
  });

export async function expireQuotes(services) {
  let due;
  do {
    due = await services.db
      .select({ id: bookings.id })
      .from(bookings)
      .where(lte(bookings.quoteExpiresAt, services.clock.now()))
      .orderBy(bookings.quoteExpiresAt)
      .limit(BATCH_SIZE);
    for (const { id } of due) await expireQuote(services, id);
  } while (due.length === BATCH_SIZE);
}

/** Cancels a deleted account's open bookings, and erases where and what each one was. */
export async function clearBookingsOfAccount(services, { user }) {
  const { db } = services;
  const areTheirs = eq(bookings.userId, user.id);
  await tellHandlers(services, await callOffBookings(services, areTheirs), 'cancel');
  await db.update(bookings).set(ERASED).where(areTheirs);
}
