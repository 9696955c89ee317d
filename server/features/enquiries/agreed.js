import { and, eq } from 'drizzle-orm';
import { agreedStatusOf } from '#domain/enquiries/proposals.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { isUnderWay } from './closing.js';
import { isPutToOrBy } from './standing.js';
import { enquiries, proposals } from './tables.js';
import { seenBy, selectAs } from './views.js';

const STARTS = { visit: proposals.startsAt, offer: proposals.startDate };

/** The confirmed visits or accepted offers of a user's open threads, soonest first. */
export async function listAgreed(services, user, kind, { listingId, ...query }) {
  const start = STARTS[kind];
  const { items, nextPage } = await pageOf(
    selectAs(services, user, { start, proposal: proposals }).innerJoin(
      proposals,
      and(eq(proposals.enquiryId, enquiries.id), eq(proposals.status, agreedStatusOf(kind))),
    ),
    {
      where: and(isPutToOrBy(user.id), isUnderWay, listingId && eq(enquiries.listingId, listingId)),
      by: { start, id: enquiries.id },
      order: 'asc',
    },
    query,
  );
  return { items: items.map((row) => ({ ...seenBy(user, row), ...row.proposal })), nextPage };
}
