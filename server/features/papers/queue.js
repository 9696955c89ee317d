import { and, eq, getTableColumns } from 'drizzle-orm';
import { HOUR } from '#domain/basics/time.js';
import { PAPER_LIMITS } from '#domain/trust/papers.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { notFound } from '../../plumbing/errors.js';
import { users } from '../accounts/tables.js';
import { listings } from '../listings/tables.js';
import { privateFiles } from '../private-files/tables.js';
import { queueDeadlines } from '../staff/deadlines.js';
import { isWaiting } from './store.js';
import { papers } from './tables.js';

const deadlines = queueDeadlines(papers, {
  from: 'createdAt',
  allowed: PAPER_LIMITS.targetHours * HOUR,
});

const isWaitingIn = (cityId) => and(isWaiting, cityId && eq(papers.cityId, cityId));

function selectPapers({ db }) {
  const { version, title, cityId, locality, address, society } = listings;
  return db
    .select({
      ...getTableColumns(papers),
      listing: { version, title, cityId, locality, address, society },
      ownerName: users.name,
      contentType: privateFiles.contentType,
    })
    .from(papers)
    .innerJoin(listings, eq(listings.id, papers.listingId))
    .innerJoin(users, eq(users.id, papers.ownerId))
    .leftJoin(privateFiles, eq(privateFiles.id, papers.fileId));
}

const withDeadline = (services, paper) => ({
  ...paper,
  ...deadlines.of(services, paper, paper.status === 'waiting'),
});

export async function listPapers(services, { cityId, ...paging }) {
  const { items, nextPage } = await pageOf(
    selectPapers(services),
    { where: isWaitingIn(cityId), ...deadlines.earliestFirst },
    paging,
  );
  return { items: items.map((paper) => withDeadline(services, paper)), nextPage };
}

export async function showPaper(services, id) {
  const [paper] = await selectPapers(services).where(eq(papers.id, id));
  if (!paper) throw notFound('paper');
  return withDeadline(services, paper);
}

export const countWaitingPapers = (services, { cityId }) =>
  deadlines.count(services, isWaitingIn(cityId));
