import { and, eq, inArray } from 'drizzle-orm';
import { hasOtherAddress } from '#domain/listings/addresses.js';
import { notify } from '../notifications/notify.js';
import { discardPrivateFiles } from '../private-files/store.js';
import { papers } from './tables.js';

export const isWaiting = eq(papers.status, 'waiting');

/** Deletes papers with their files. Their listings are locked first, as for any change to a paper. */
export async function removePapers(services, where) {
  const removed = await services.db.delete(papers).where(where).returning();
  await discardPrivateFiles(services, removed.map(({ fileId }) => fileId).filter(Boolean));
}

/** Ends a paper's wait, discards its file and tells its owner. */
export async function endPaper(services, { paper, listing }, outcome) {
  const [ended] = await services.db
    .update(papers)
    .set({ ...outcome, fileId: null, endedAt: services.clock.now() })
    .where(eq(papers.id, paper.id))
    .returning();
  if (paper.fileId) await discardPrivateFiles(services, [paper.fileId]);
  await notify(services, {
    kind: `paper_${ended.status}`,
    values: { locality: listing.locality },
    userId: paper.ownerId,
    about: { listingId: listing.id },
  });
  return ended;
}

export const paperReactions = {
  async listingEdited(services, { listing, before }) {
    if (!hasOtherAddress(before, listing)) return;
    const isIts = eq(papers.listingId, listing.id);
    await services.db.update(papers).set({ cityId: listing.cityId }).where(isIts);
    if (listing.papersSeenAt) return;
    await removePapers(services, and(isIts, eq(papers.status, 'accepted')));
  },
  listingsClosed(services, { listings }) {
    const ids = listings.map(({ id }) => id);
    return removePapers(services, and(inArray(papers.listingId, ids), isWaiting));
  },
  listingDeleted: (services, { listing }) =>
    removePapers(services, eq(papers.listingId, listing.id)),
  listingsCleared: (services, { ids }) => removePapers(services, inArray(papers.listingId, ids)),
};
