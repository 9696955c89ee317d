import { and, eq } from 'drizzle-orm';
import { notFound } from '../../plumbing/errors.js';
import { agreements } from '../agreements/tables.js';
import { bookings } from '../bookings/tables.js';
import { viewListing } from '../listing-pages/viewing.js';
import { getPayment } from '../payments/queries.js';

const requireOwn = (table, noun) => async (services, user, id) => {
  const isTheirs = and(eq(table.id, id), eq(table.userId, user.id));
  if (!(await services.db.$count(table, isTheirs))) throw notFound(noun);
};

const CHECKS = {
  payment: getPayment,
  booking: requireOwn(bookings, 'booking'),
  agreement: requireOwn(agreements, 'agreement'),
  listing: viewListing,
};

/**
 * Refuses, as if it did not exist, a thing that is neither the writer's own nor a listing open to them.
 * @param {object} [user] None for a guest.
 */
export async function requireSubject(services, user, { kind, id }) {
  if (!user && kind !== 'listing') throw notFound(kind);
  await CHECKS[kind](services, user, id);
}
