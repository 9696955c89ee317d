import { and, eq, inArray, lte } from 'drizzle-orm';
import { workThrough } from '../../plumbing/db/batches.js';
import { holdLivingAccounts } from '../accounts/hold.js';
import { tellHandlers } from './notices.js';
import { callOffBookings, moveBookings } from './store.js';
import { bookings } from './tables.js';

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

async function expireBatch(services, limit) {
  const isDue = lte(bookings.quoteExpiresAt, services.clock.now());
  const select = (where) => services.db.select().from(bookings).where(where);
  const due = await select(isDue).orderBy(bookings.quoteExpiresAt).limit(limit);
  if (due.length === 0) return 0;
  const every = (name) => due.map((booking) => booking[name]);
  await holdLivingAccounts(services, every('userId'));
  // Asked again under the lock, since staff or another server may have got there first.
  const locked = await select(and(inArray(bookings.id, every('id')), isDue))
    .orderBy(bookings.id)
    .for('update');
  await moveBookings(services, locked, { move: 'expire', actor: 'system' });
  return due.length;
}

export const expireQuotes = (services) => workThrough(services, expireBatch);

/** Cancels a deleted account's open bookings, and erases where and what each one was. */
export async function clearBookingsOfAccount(services, { user }) {
  const { db } = services;
  const areTheirs = eq(bookings.userId, user.id);
  await tellHandlers(services, await callOffBookings(services, areTheirs), 'cancel');
  await db.update(bookings).set(ERASED).where(areTheirs);
}
