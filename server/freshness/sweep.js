import { and, eq, exists, inArray, isNull, lte, sql } from 'drizzle-orm';
import { FRESHNESS } from '#domain/freshness.js';
import { LISTING_LIFECYCLE } from '#domain/listing-lifecycle.js';
import { DAY, later } from '#domain/time.js';
import { users } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';
import { announce, transaction } from '../services.js';
import { askOwners, isLive, tellOwners } from './question.js';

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
  const expired = await services.db
    .update(listings)
    .set({
      status: LISTING_LIFECYCLE.moves.close.to,
      closedReason: 'expired',
      version: sql`${listings.version} + 1`,
      updatedAt: services.clock.now(),
    })
    .where(inArray(listings.id, ids))
    .returning();
  await tellOwners(services, expired, {
    kind: 'listing_expired',
    title: 'Your listing has closed',
    news: () => `went ${FRESHNESS.closeAfterDays} days without being confirmed`,
  });
  for (const listing of expired) await announce(services, 'listingClosed', { listing });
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
