import { and, eq } from 'drizzle-orm';
import { PAPER_LIMITS, takesPapers } from '#domain/trust/papers.js';
import { conflict } from '../../plumbing/errors.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { tryErasingNotedFiles } from '../accounts/noted-files.js';
import { withOwnListing } from '../listings/posting.js';
import { readScan } from '../private-files/scans.js';
import { storePrivateFile } from '../private-files/store.js';
import { isWaiting, removePapers } from './store.js';
import { papers } from './tables.js';

const DAILY_LIMIT = { name: 'paper', max: 30, cause: 'You have added too many papers today' };

function refuseUnlessWanted(services, listing) {
  if (!takesPapers(listing)) {
    throw conflict('wrong_status', 'Add a paper while the listing is pending or live');
  }
  if (listing.papersSeenAt) {
    throw conflict('papers_seen', 'Our staff have already accepted a paper for this address');
  }
}

/** Takes the place of any earlier paper. The listing itself does not change. */
export async function addPaper(services, owner, listingId, { kind, bytes }) {
  await withOwnListing(services, owner, listingId, refuseUnlessWanted);
  await spendDailyAllowance(services, owner, DAILY_LIMIT);
  const file = await readScan(owner, bytes, PAPER_LIMITS);
  return storePrivateFile(services, owner, file, (services, fileId) =>
    withOwnListing(services, owner, listingId, async (services, listing) => {
      refuseUnlessWanted(services, listing);
      await removePapers(services, eq(papers.listingId, listingId));
      const createdAt = services.clock.now();
      const [paper] = await services.db
        .insert(papers)
        .values({
          listingId,
          ownerId: owner.id,
          cityId: listing.cityId,
          kind,
          status: 'waiting',
          fileId,
          createdAt,
        })
        .returning();
      return paper;
    }),
  );
}

export async function withdrawPaper(services, owner, listingId) {
  await withOwnListing(services, owner, listingId, (services) =>
    removePapers(services, and(eq(papers.listingId, listingId), isWaiting)),
  );
  await tryErasingNotedFiles(services);
}

export const latestPaper = async ({ db }, listingId) =>
  (await db.select().from(papers).where(eq(papers.listingId, listingId)))[0] ?? null;
