import { and, eq } from 'drizzle-orm';
import { CATEGORIES } from '#domain/bookings/categories.js';
import { MAX_BOOKINGS_A_DAY } from '#domain/bookings/input.js';
import { deadlineOf } from '#domain/bookings/lifecycle.js';
import { slotProblem } from '#domain/bookings/slots.js';
import { withFullPlace } from '#domain/places/place.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { conflict, invalid, notFound } from '../../plumbing/errors.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { withAccountHeld } from '../accounts/hold.js';
import { lockListing } from '../listings/store.js';
import { listings } from '../listings/tables.js';
import { tellCustomers } from './notices.js';
import { forCustomer } from './shapes.js';
import { bookings } from './tables.js';

const DAILY_LIMIT = {
  name: 'booking',
  max: MAX_BOOKINGS_A_DAY,
  cause: `You can make ${MAX_BOOKINGS_A_DAY} bookings a day`,
};

/** @throws A field error when the slot is too soon or out of hours. */
export function checkedSlot({ clock }, slotStart) {
  const problem = slotProblem(slotStart, clock.now());
  if (problem) throw invalid({ slotStart: problem });
  return new Date(slotStart);
}

export const requestBooking = (services, user, request) =>
  withAccountHeld(services, user, async (services) => {
    const now = services.clock.now();
    const row = {
      ...withFullPlace(request),
      slotStart: checkedSlot(services, request.slotStart),
      notes: request.notes ?? '',
      userId: user.id,
      queue: CATEGORIES[request.category].queue,
      status: 'requested',
      createdAt: now,
      requestedAt: now,
    };
    if (row.listingId) await lockListing(services, row.listingId, eq(listings.ownerId, user.id));
    await spendDailyAllowance(services, user, DAILY_LIMIT);
    const [booking] = await services.db
      .insert(bookings)
      .values({ ...row, dueAt: deadlineOf(row) })
      .onConflictDoNothing()
      .returning();
    if (!booking) {
      const message = 'You have already requested management for this listing. See Services.';
      throw conflict('already_requested', message);
    }
    await tellCustomers(services, [booking], 'request');
    return booking;
  });

export async function listBookings({ db }, user, query) {
  const { items, nextPage } = await pageOf(
    db.select().from(bookings),
    { where: eq(bookings.userId, user.id), by: { createdAt: bookings.createdAt, id: bookings.id } },
    query,
  );
  return { items: items.map(forCustomer), nextPage };
}

export async function findBooking({ db }, viewer, id) {
  const isWithinReach = viewer.isStaff ? undefined : eq(bookings.userId, viewer.id);
  const [booking] = await db
    .select()
    .from(bookings)
    .where(and(eq(bookings.id, id), isWithinReach));
  if (!booking) throw notFound('booking');
  return booking;
}
