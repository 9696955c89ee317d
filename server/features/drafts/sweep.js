import { and, eq, inArray, isNull, notExists } from 'drizzle-orm';
import { DAY, istDate, later } from '#domain/basics/time.js';
import { DRAFT_LIFE } from '#domain/listings/drafts.js';
import { workThrough } from '../../plumbing/db/batches.js';
import { tellOwners } from '../freshness/tell-owners.js';
import { discardListing } from '../listings/closing.js';
import { lockDueListings } from '../listings/due.js';
import { listings } from '../listings/tables.js';
import { notify } from '../notifications/notify.js';
import { suspendedAccounts } from '../reports/tables.js';

/** A suspended owner could neither read the warning nor keep the draft. */
const ownerCanAnswer = ({ db }) =>
  notExists(
    db.select().from(suspendedAccounts).where(eq(suspendedAccounts.userId, listings.ownerId)),
  );

const isUnwarnedDraft = and(eq(listings.status, 'draft'), isNull(listings.discardAt));

async function warnBatch(services, limit) {
  const now = services.clock.now();
  const ids = await lockDueListings(services, {
    by: listings.updatedAt,
    upTo: later(now, -DRAFT_LIFE.idleDays * DAY),
    matching: and(isUnwarnedDraft, ownerCanAnswer(services)),
    limit,
  });
  const discardAt = later(now, DRAFT_LIFE.noticeDays * DAY);
  const warned = await services.db
    .update(listings)
    .set({ discardAt })
    .where(inArray(listings.id, ids))
    .returning();
  await tellOwners(services, warned, 'draft_expiring', () => ({ goesOn: istDate(discardAt) }));
  return ids.length;
}

async function discardBatch(services, limit) {
  const ids = await lockDueListings(services, {
    by: listings.discardAt,
    upTo: services.clock.now(),
    matching: ownerCanAnswer(services),
    limit,
  });
  const drafts = await services.db.select().from(listings).where(inArray(listings.id, ids));
  for (const draft of drafts) await discardListing(services, draft);
  await notify(
    services,
    drafts.map((listing) => ({
      kind: 'draft_expired',
      userId: listing.ownerId,
      values: { listing },
    })),
  );
  return ids.length;
}

export async function clearAbandonedDrafts(services) {
  await workThrough(services, warnBatch);
  await workThrough(services, discardBatch);
}
