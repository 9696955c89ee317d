import { and, inArray, sql } from 'drizzle-orm';
import { HOUR, later } from '#domain/basics/time.js';
import { BOOKING_LIFECYCLE, QUOTE_HOURS, deadlineOf } from '#domain/bookings/lifecycle.js';
import { rewriteRows } from '../../plumbing/db/rewrite.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { refuseIfStale } from '../../plumbing/versions.js';
import { withOwnedRow } from '../accounts/owned-row.js';
import { tellCustomers, tellHandlers } from './notices.js';
import { bookings } from './tables.js';

const NO_CANCELLATION = { cancelRequestedAt: null, cancelReason: null, keepReason: null };

const dropQuote = (quoteOutcome) => (now) => ({
  quoteOutcome,
  requestedAt: now,
  quote: null,
  quotedAt: null,
  quoteExpiresAt: null,
  providerId: null,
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
  complete: (now) => ({ completedAt: now }),
  cancel: end,
  callOff: end,
};

/** @param {{ id: string, userId?: string }} target */
export const withBooking = (services, target, work) =>
  withOwnedRow(services, { table: bookings, noun: 'booking', ...target }, work);

/** Refuses a move that the booking's status forbids, or that was decided on an earlier version. */
export function checkDecision(booking, { move, actor, version }) {
  statusAfter(BOOKING_LIFECYCLE, booking.status, move, actor);
  const message =
    booking.status === 'quoted'
      ? 'A new quote has just been sent. Check it first.'
      : 'This booking has just changed. Check it first.';
  refuseIfStale(booking, version, message);
}

/** The columns of a booking's next version. */
function columnsAfter({ clock }, before, { move, actor, changes }) {
  const status = statusAfter(BOOKING_LIFECYCLE, before.status, move, actor);
  const next = { ...EFFECTS[move]?.(clock.now()), ...changes, status };
  return { ...next, version: before.version + 1, dueAt: deadlineOf({ ...before, ...next }) };
}

/**
 * Makes one move on locked bookings, in the same few queries however many there are.
 * @param {{ move: string, actor: string, changes?: object }} step
 */
export async function moveBookings(services, locked, step) {
  const moved = await rewriteRows(services, bookings, locked, (before) =>
    columnsAfter(services, before, step),
  );
  await tellCustomers(services, moved, step.move);
  const asArranged = moved.map((booking, at) => ({ ...booking, handlerId: locked[at].handlerId }));
  await tellHandlers(services, asArranged, step.move);
  return moved;
}

export const moveBooking = async (services, before, step) =>
  (await moveBookings(services, [before], step))[0];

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
