// Thousands can have shortlisted a listing. The approval of its lower price tells only the first
// few, so that staff never wait for the rest, and a sweep takes over from there.
import { and, eq, gt, lte, ne } from 'drizzle-orm';
import { lowBeatenBy } from '#domain/listings/price-history.js';
import { whileMore } from '../../plumbing/db/batches.js';
import { transaction } from '../../plumbing/services.js';
import { listings } from '../listings/tables.js';
import { notify } from '../notifications/notify.js';
import { priceDropsToTell as drops, shortlist } from './tables.js';

export const TOLD_WITH_APPROVAL = 20;

// Small, so that requests get their turn between batches.
const SWEEP_BATCH = 100;

/** @returns {Promise<string | undefined>} The last one told, if there may be more. */
async function tellNext(services, listing, { was, price, droppedAt, toldUpTo }, limit) {
  const seekers = await services.db
    .select({ userId: shortlist.userId })
    .from(shortlist)
    .where(
      and(
        eq(shortlist.listingId, listing.id),
        toldUpTo && gt(shortlist.userId, toldUpTo),
        ne(shortlist.userId, listing.ownerId),
        lte(shortlist.createdAt, droppedAt),
      ),
    )
    .orderBy(shortlist.userId)
    .limit(limit);
  const notice = {
    kind: 'price_drop',
    variant: listing.purpose === 'rent' ? 'rent' : undefined,
    values: { listing, was, price },
    about: { listingId: listing.id },
  };
  await notify(
    services,
    seekers.map(({ userId }) => ({ ...notice, userId })),
  );
  return seekers[limit - 1]?.userId;
}

export async function startTellingOfDrop(services, { listing, before }) {
  const was = lowBeatenBy(listing, before);
  if (!was) return;
  const drop = { listingId: listing.id, was, price: listing.price, droppedAt: listing.verifiedAt };
  const toldUpTo = await tellNext(services, listing, drop, TOLD_WITH_APPROVAL);
  if (toldUpTo) await services.db.insert(drops).values({ ...drop, toldUpTo });
}

/** Not once the listing has left the market, or its price or what it offers has changed again. */
function stillHolds({ price, droppedAt }, { status, priceHistory }) {
  const latest = priceHistory?.at(-1);
  return status === 'live' && latest?.price === price && latest.since === droppedAt.toISOString();
}

/** @returns {Promise<boolean>} Whether there was anything to do. */
const tellNextBatch = (services) =>
  transaction(services, async (services) => {
    const { db } = services;
    const [due] = await db
      .select({ drop: drops, listing: listings })
      .from(drops)
      .innerJoin(listings, eq(listings.id, drops.listingId))
      // The news waits while another edit is with staff.
      .where(ne(listings.status, 'pending_verification'))
      .orderBy(drops.droppedAt)
      .limit(1)
      .for('update', { of: drops, skipLocked: true });
    if (!due) return false;
    const { drop, listing } = due;
    const toldUpTo =
      stillHolds(drop, listing) && (await tellNext(services, listing, drop, SWEEP_BATCH));
    const change = toldUpTo ? db.update(drops).set({ toldUpTo }) : db.delete(drops);
    await change.where(eq(drops.id, drop.id));
    return true;
  });

export const finishTellingOfDrops = (services) =>
  whileMore(services, () => tellNextBatch(services));
