import { and, eq, inArray, sql } from 'drizzle-orm';
import { BOOKING_LIFECYCLE, QUOTE_HOURS, deadlineOf } from '#domain/bookings/lifecycle.js';
import { HOUR, later } from '#domain/time.js';
import { withOwnedRow } from '../accounts/owned-row.js';
import { statusAfter } from '../moves.js';
import { tellCustomer, tellHandlers } from './notices.js';
import { bookings } from './tables.js';

const NO_CANCELLATION = { cancelRequestedAt: null, cancelReason: null, keepReason: null };

const dropQuote = (quoteOutcome) => (now) => ({
  quoteOutcome,
  requestedAt: now,
  quote: null,
  quotedAt: null,
  quoteExpiresAt: null,
  providerName: null,
  providerPhone: null,
  handlerId: null,
});

const end = (now) => ({ ...NO_CANCELLATION, cancelledAt: now, quoteExpiresAt: null });

/** What a move writes, whoever makes it and whatever they give with it. */
const EFFECTS = {
  quote: (now) => ({
    quotedAt: now,
    quoteExpiresAt: later(now, QUOTE_HOURS * HOUR),
    quoteOutcome: null,
  }),
  accept: (now) => ({ confirmedAt: now, quoteExpiresAt: null }),
  decline: dropQuote('declined'),
  expire: dropQuote('expired'),
  requestCancellation: (now) => ({ cancelRequestedAt: now, keepReason: null }),
  keep: () => NO_CANCELLATION,
  start: (now) => ({ startedAt: now }),
  complete: (now) => ({ ...NO_CANCELLATION, completedAt: now }),
  cancel: end,
  callOff: end,
};

/** @param {{ id: string, userId?: string }} target */
export const withBooking = (services, target, work) =>
  withOwnedRow(services, { table: bookings, noun: 'booking', ...target }, work);

/** Writes the next version of a locked booking, and tells nobody. */
async function recordMove({ db, clock }, before, { move, actor, changes }) {
  const status = statusAfter(BOOKING_LIFECYCLE, before.status, move, actor);
  const next = { ...EFFECTS[move]?.(clock.now()), ...changes, status };
  const [booking] = await db
    .update(bookings)
    .set({ ...next, version: before.version + 1, dueAt: deadlineOf({ ...before, ...next }) })
    .where(eq(bookings.id, before.id))
    .returning();
  return booking;
}

/** @param {{ move: string, actor: string, changes?: object }} step */
export async function moveBooking(services, before, step) {
  const booking = await recordMove(services, before, step);
  await tellCustomer(services, booking, step.move);
  await tellHandlers(services, [{ ...booking, handlerId: before.handlerId }], step.move);
  return booking;
}

/** Calls off the open bookings among some, tells nobody, and gives them. */
export function callOffBookings({ db, clock }, matching) {
  const { from, to } = BOOKING_LIFECYCLE.moves.callOff;
  const version = sql`${bookings.version} + 1`;
  return db
    .update(bookings)
    .set({ ...EFFECTS.callOff(clock.now()), status: to, dueAt: null, version })
    .where(and(matching, inArray(bookings.status, from)))
    .returning();
}
