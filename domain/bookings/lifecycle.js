import { DAY, HOUR, later } from '../basics/time.js';
import { CATEGORIES } from './categories.js';

export const QUOTE_HOURS = 72;
const HOURS_TO_QUOTE = 24;
const HOURS_TO_ANSWER_CANCELLATION = 2;
const DAYS_TO_START_AFTER_MEETING = 7;

const UNAGREED = ['requested', 'quoted'];
const AGREED = ['confirmed', 'in_progress'];

/** @type {import('../basics/lifecycle.js').Lifecycle} */
export const BOOKING_LIFECYCLE = {
  noun: 'booking',
  states: {
    requested: { label: 'Requested', tone: 'neutral' },
    quoted: { label: 'Quoted', tone: 'waiting' },
    confirmed: { label: 'Confirmed', tone: 'good' },
    in_progress: { label: 'In progress', tone: 'info' },
    completed: { label: 'Completed', tone: 'good' },
    cancelled: { label: 'Cancelled', tone: 'bad' },
  },
  moves: {
    // While a quote is out, another provider means another quote.
    assign: { from: ['requested', ...AGREED], by: ['staff'] },
    quote: { from: UNAGREED, to: 'quoted', by: ['staff'] },
    accept: { from: ['quoted'], to: 'confirmed', by: ['customer'] },
    decline: { from: ['quoted'], to: 'requested', by: ['customer'] },
    expire: { from: ['quoted'], to: 'requested', by: ['system'] },
    cancel: { from: UNAGREED, to: 'cancelled', by: ['customer'] },
    requestCancellation: { from: AGREED, by: ['customer'] },
    keep: { from: AGREED, by: ['staff'] },
    start: { from: ['confirmed'], to: 'in_progress', by: ['staff'] },
    complete: { from: ['in_progress'], to: 'completed', by: ['staff'] },
    callOff: { from: [...UNAGREED, ...AGREED], to: 'cancelled', by: ['staff', 'system'] },
  },
};

/** Work neither starts nor ends over the head of a customer who has asked to cancel. */
export const awaitsCancellationAnswer = ({ cancelRequestedAt }, move) =>
  Boolean(cancelRequestedAt) && ['start', 'complete'].includes(move);

export const wasAcceptedAfterMeeting = ({ confirmedAt, slotStart }) => confirmedAt >= slotStart;

export const hasQuoteExpired = ({ status, quoteExpiresAt }, now) =>
  status === 'quoted' && new Date(quoteExpiresAt) <= now;

const earliest = (...dates) => new Date(Math.min(...dates.filter(Boolean)));

const DEADLINES = {
  requested: ({ requestedAt, slotStart }) =>
    earliest(later(requestedAt, HOURS_TO_QUOTE * HOUR), slotStart > requestedAt && slotStart),
  quoted: ({ quoteExpiresAt }) => quoteExpiresAt,
  confirmed: (booking) =>
    wasAcceptedAfterMeeting(booking)
      ? later(booking.confirmedAt, DAYS_TO_START_AFTER_MEETING * DAY)
      : booking.slotStart,
  in_progress: ({ startedAt, category }) => later(startedAt, CATEGORIES[category].workDays * DAY),
};

/** When a stored booking's next step is due, or null once it has ended. */
export function deadlineOf(booking) {
  const { status, cancelRequestedAt } = booking;
  if (!(status in DEADLINES)) return null;
  return earliest(
    DEADLINES[status](booking),
    cancelRequestedAt && later(cancelRequestedAt, HOURS_TO_ANSWER_CANCELLATION * HOUR),
  );
}

/** Whether a queue item waits on staff, and not on the customer or the calendar. */
export const needsStaff = ({ status, cancelRequestedAt, overdue }) =>
  status === 'requested' || Boolean(cancelRequestedAt) || overdue;
