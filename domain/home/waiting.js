import { addDays, istDate } from '../basics/time.js';

/**
 * The kinds of thing that wait for a person, most pressing first: what could cost them their account
 * or money, what happens by tomorrow, what someone else is waiting on, and then what is merely next.
 */
export const WAITING_ORDER = [
  'account_change',
  'unfinished_payment',
  'upi_question',
  'visit_soon',
  'rent_overdue',
  'proposal',
  'tenancy_invitation',
  'tenancy_change',
  'overdue_to_landlord',
  'rent_entries',
  'enquiries',
  'replies',
  'still_available',
  'rejected_listing',
  'place_suggestion',
  'deal',
  'visit',
  'rent_due',
  'unsubmitted_listing',
];

/** The most of any one kind that the server gives. */
export const MOST_OF_A_KIND = 3;

/** Unread threads are counted only so far. */
export const MOST_COUNTED = 100;

/** For how long a person is reminded of a step that they may have chosen not to take. */
export const REMINDER_DAYS = 7;

function rankOf({ kind, startsAt }, now) {
  const isSoon = kind === 'visit' && istDate(startsAt) <= addDays(istDate(now), 1);
  return WAITING_ORDER.indexOf(isSoon ? 'visit_soon' : kind);
}

/** Items of one kind keep their order. A kind from a newer server is left out. */
export const inWaitingOrder = (items, now) =>
  WAITING_ORDER.flatMap((_, rank) => items.filter((item) => rankOf(item, now) === rank));
