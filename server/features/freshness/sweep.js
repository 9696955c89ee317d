import { and, eq, exists, inArray, isNull, lte } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { FRESHNESS } from '#domain/listings/freshness.js';
import { workThrough } from '../../plumbing/db/batches.js';
import { users } from '../accounts/tables.js';
import { closeListings } from '../listings/closing.js';
import { listings } from '../listings/tables.js';
import { askOwners, isLive } from './question.js';
import { tellOwners } from './tell-owners.js';

/** Leaves an account that is being deleted alone, since its deletion waits for these listings. */
async function lockUnconfirmed({ db, clock }, { days, matching, limit }) {
  const ownerIsStaying = exists(
    db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, listings.ownerId), isNull(users.deletedAt)))
      .for('key share', { skipLocked: true }),
  );
  const isDue = lte(listings.confirmedAt, later(clock.now(), -days * DAY));
  const due = await db
    .select({ id: listings.id })
    .from(listings)
    .where(and(isLive, isDue, matching, ownerIsStaying))
    .orderBy(listings.confirmedAt)
    .limit(limit)
    .for('no key update', { skipLocked: true });
  return due.map(({ id }) => id);
}

async function expireBatch(services, limit) {
  const ids = await lockUnconfirmed(services, { days: FRESHNESS.closeAfterDays, limit });
  const expired = await closeListings(services, inArray(listings.id, ids), 'expired');
  await tellOwners(services, expired, 'listing_expired', () => ({
    days: FRESHNESS.closeAfterDays,
  }));
  return ids.length;
}

async function askBatch(services, limit) {
  const ids = await lockUnconfirmed(services, {
    days: FRESHNESS.askAfterDays,
    matching: isNull(listings.askedAt),
    limit,
  });
  await askOwners(services, ids);
  return ids.length;
}

/** Closing comes first, so that after a long stop nobody is asked about a listing that then closes. */
export async function keepListingsFresh(services) {
  await workThrough(services, expireBatch);
  await workThrough(services, askBatch);
}
