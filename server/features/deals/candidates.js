import { and, desc, eq, isNotNull, notInArray } from 'drizzle-orm';
import { pageOf } from '../../plumbing/db/paging.js';
import { notAllowed } from '../../plumbing/errors.js';
import { users } from '../accounts/tables.js';
import { isUnderWay } from '../enquiries/closing.js';
import { isPutToOrBy } from '../enquiries/standing.js';
import { enquiries, proposals } from '../enquiries/tables.js';
import { viewListing } from '../listing-pages/viewing.js';

const MOST_OF_A_STAGE = 20;

const COLUMNS = { id: enquiries.id, activeAt: enquiries.activeAt, name: users.name };

const selectSeekers = ({ db }, columns) =>
  db
    .select({ ...COLUMNS, ...columns })
    .from(enquiries)
    .innerJoin(users, eq(users.id, enquiries.seekerId));

/** Those with an accepted offer, those who have visited and those about to, each at their furthest. */
async function frontRunners(services, owner, areTheirs) {
  const latest = (select, matching) =>
    select.where(and(areTheirs, matching)).orderBy(desc(enquiries.activeAt)).limit(MOST_OF_A_STAGE);
  const agreed = (status) =>
    latest(
      selectSeekers(services, { proposal: proposals }).innerJoin(
        proposals,
        eq(proposals.enquiryId, enquiries.id),
      ),
      and(isPutToOrBy(owner.id), eq(proposals.status, status)),
    );
  const visitors = latest(
    selectSeekers(services, { visitAt: enquiries.visitedAt }),
    isNotNull(enquiries.visitedAt),
  );
  const all = [
    ...(await agreed('accepted')).map((row) => ({ ...row, stage: 'agreed', offer: row.proposal })),
    ...(await visitors).map((row) => ({ ...row, stage: 'visited' })),
    ...(await agreed('confirmed')).map((row) => ({
      ...row,
      stage: 'visiting',
      visitAt: row.proposal.startsAt,
    })),
  ];
  return all.filter((row, index) => all.findIndex(({ id }) => id === row.id) === index);
}

/** Whom a listing may have gone to. The first page has the likeliest on top of its `limit`. */
export async function listCandidates(services, owner, listingId, query) {
  const { ownerId } = await viewListing(services, owner, listingId);
  if (ownerId !== owner.id) throw notAllowed('Only its owner can see who enquired');
  const areTheirs = and(eq(enquiries.listingId, listingId), isUnderWay);
  const likeliest = await frontRunners(services, owner, areTheirs);
  const listed = likeliest.map(({ id }) => id);
  const { items, nextPage } = await pageOf(
    selectSeekers(services, { createdAt: enquiries.createdAt }),
    {
      where: and(areTheirs, notInArray(enquiries.id, listed)),
      by: { createdAt: enquiries.createdAt, id: enquiries.id },
    },
    query,
  );
  return {
    items: [...(query.page ? [] : likeliest), ...items].map(({ id, ...row }) => ({
      stage: 'enquired',
      offer: null,
      visitAt: null,
      ...row,
      enquiryId: id,
    })),
    nextPage,
  };
}
