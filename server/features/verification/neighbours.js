import { and, eq, ne } from 'drizzle-orm';
import { pageOf, writeCursor } from '../../plumbing/db/paging.js';
import { selectNamedListings } from '../listings/named.js';
import { listings } from '../listings/tables.js';
import { isFreeFor } from '../staff/claims.js';
import { isWaitingIn, wasSubmitted } from './queue.js';

// A few, since a colleague may claim the first before the caller does.
const LIMIT = 5;

const by = { submittedAt: listings.submittedAt, id: listings.id };

/** Where a listing stands in the queue, or stood until it was decided. */
async function cursorAt({ db }, id) {
  const [place] = await db
    .select(by)
    .from(listings)
    .where(and(eq(listings.id, id), wasSubmitted));
  return place?.submittedAt ? writeCursor([place.submittedAt, id]) : undefined;
}

/**
 * The waiting listings on each side of the one called `from`, nearest first, that are neither this
 * staff member's own nor with a colleague. Past the queue's end, `next` starts again from its head.
 */
export async function findNeighbours(services, staff, { cityId, from }) {
  const where = and(
    isWaitingIn(cityId),
    ne(listings.ownerId, staff.id),
    from && ne(listings.id, from),
    isFreeFor(services, staff, listings.id),
  );
  async function walk(order, page) {
    const select = selectNamedListings(services, by);
    const { items } = await pageOf(select, { where, by, order }, { page, limit: LIMIT });
    return items.map(({ id }) => id);
  }

  const place = from && (await cursorAt(services, from));
  if (!place) return { previous: [], next: await walk('asc') };
  const later = await walk('asc', place);
  return {
    previous: await walk('desc', place),
    next: later.length > 0 ? later : await walk('asc'),
  };
}
