import { and, eq, exists, inArray, isNull, lte } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { FRESHNESS } from '#domain/listings/freshness.js';
import { transaction } from '../../plumbing/services.js';
import { users } from '../accounts/tables.js';
import { closeListings } from '../listings/closing.js';
import { listings } from '../listings/tables.js';
import { askOwners, isLive } from './question.js';
import { tellOwners } from './tell-owners.js';

const BATCH_SIZE = 200;

/** Leaves an account that is being deleted alone, since its deletion waits for these listings. */
async function lockUnconfirmed({ db, clock }, days, matching) {
  const ownerIsStaying = exists(
    db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, listings.ownerId))
      .for('key share', { skipLocked: true }),
  );
  const isDue = lte(listings.confirmedAt, later(clock.now(), -days * DAY));
  const due = await db
    .select({ id: listings.id })
    .from(listings)
    .where(and(isLive, isDue, matching, ownerIsStaying))
    .orderBy(listings.confirmedAt)
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  return due.map(({ id }) => id);
}

async function expireBatch(services) {
  const ids = await lockUnconfirmed(services, FRESHNESS.closeAfterDays);
  const expired = await closeListings(services, inArray(listings.id, ids), 'expired');
  await tellOwners(services, expired, 'listing_expired', () => ({
    days: FRESHNESS.closeAfterDays,
  }));
  return ids.length;
}

async function askBatch(services) {
  const ids = await lockUnconfirmed(services, FRESHNESS.askAfterDays, isNull(listings.askedAt));
  await askOwners(services, ids);
  return ids.length;
}

/** Closing comes first, so that after a long stop nobody is asked about a listing that then closes. */
export async function keepListingsFresh(services) {
  for (const batch of [expireBatch, askBatch]) {
    while ((await transaction(services, batch)) === BATCH_SIZE);
  }
}
