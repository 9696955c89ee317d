import { and, inArray, isNull } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { FRESHNESS } from '#domain/listings/freshness.js';
import { workThrough } from '../../plumbing/db/batches.js';
import { closeListings } from '../listings/closing.js';
import { lockDueListings } from '../listings/due.js';
import { listings } from '../listings/tables.js';
import { askOwners, isLive } from './question.js';
import { tellOwners } from './tell-owners.js';

const lockUnconfirmed = (services, { days, matching, limit }) =>
  lockDueListings(services, {
    by: listings.confirmedAt,
    upTo: later(services.clock.now(), -days * DAY),
    matching: and(isLive, matching),
    limit,
  });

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
