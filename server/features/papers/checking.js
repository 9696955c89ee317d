import { and, eq, isNull, lte, not, or } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { PAPER_LIFECYCLE, PAPER_LIMITS, PAPER_REFUSALS } from '#domain/trust/papers.js';
import { whileMore } from '../../plumbing/db/batches.js';
import { notFound } from '../../plumbing/errors.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { transaction } from '../../plumbing/services.js';
import { refuseIfStale } from '../../plumbing/versions.js';
import { isBeingCleared } from '../accounts/belongings.js';
import { holdAccount } from '../accounts/hold.js';
import { eraseNotedFiles, tryErasingNotedFiles } from '../accounts/noted-files.js';
import { holdOwnerOf, lockListing } from '../listings/store.js';
import { listings } from '../listings/tables.js';
import { readPrivateFile } from '../private-files/store.js';
import { actAsStaff } from '../staff/actions.js';
import { endPaper, isWaiting } from './store.js';
import { papers } from './tables.js';

async function findPaper({ db }, id) {
  const [paper] = await db.select().from(papers).where(eq(papers.id, id));
  if (!paper) throw notFound('paper');
  return paper;
}

/** Runs `work` with the paper's listing locked, and logs that as a staff action. */
const handlePaper = (services, staff, { id, kind, note }, work) =>
  transaction(services, async (services) => {
    const { listingId, ownerId } = await findPaper(services, id);
    await holdOwnerOf(services, listingId);
    const listing = await lockListing(services, listingId);
    await actAsStaff(services, staff, { kind, itemId: listingId, ownerId, values: { note } });
    return work(services, { listing, paper: await findPaper(services, id) });
  });

export async function openPaper(services, staff, id) {
  const opening = { id, kind: 'listing_paper_opened' };
  const fileId = await handlePaper(services, staff, opening, (services, { paper }) => {
    if (!paper.fileId) throw notFound('file');
    return paper.fileId;
  });
  return readPrivateFile(services, fileId);
}

async function decide(services, staff, decision, work) {
  const paper = await handlePaper(services, staff, decision, work);
  await tryErasingNotedFiles(services);
  return paper;
}

export const acceptPaper = (services, staff, id, { listingVersion }) =>
  decide(services, staff, { id, kind: 'listing_paper_accepted' }, async (services, held) => {
    const { paper, listing } = held;
    const status = statusAfter(PAPER_LIFECYCLE, paper.status, 'accept', 'staff');
    refuseIfStale(listing, listingVersion, 'The owner has changed this listing. Check it again.');
    // The version stays, since a colleague may be reviewing it and its facts are as they were.
    await services.db
      .update(listings)
      .set({ papersSeenAt: services.clock.now() })
      .where(eq(listings.id, listing.id));
    return endPaper(services, held, { status });
  });

export function refusePaper(services, staff, id, { refusal }) {
  const decision = { id, kind: 'listing_paper_refused', note: PAPER_REFUSALS[refusal] };
  return decide(services, staff, decision, (services, held) => {
    const status = statusAfter(PAPER_LIFECYCLE, held.paper.status, 'refuse', 'staff');
    return endPaper(services, held, { status, refusal });
  });
}

/** Ends papers that nobody decided in time, and those whose files a restore did not bring back. */
export async function lapsePapers(services) {
  const cutOff = later(services.clock.now(), -PAPER_LIMITS.keptDays * DAY);
  const isOver = and(isWaiting, or(lte(papers.createdAt, cutOff), isNull(papers.fileId)));
  await whileMore(services, () =>
    transaction(services, async (services) => {
      const { db } = services;
      const [due] = await db
        .select()
        .from(papers)
        .where(and(isOver, not(isBeingCleared(services, papers.ownerId))))
        .limit(1);
      if (!due) return false;
      await holdAccount(services, due.ownerId);
      const [listing] = await db
        .select()
        .from(listings)
        .where(eq(listings.id, due.listingId))
        .for('no key update');
      const [paper] = await db
        .select()
        .from(papers)
        .where(and(eq(papers.id, due.id), isOver));
      const status = PAPER_LIFECYCLE.moves.lapse.to;
      if (paper) await endPaper(services, { paper, listing }, { status });
      return true;
    }),
  );
  await eraseNotedFiles(services);
}
