// What a person's threads put on their Home.
import { and, count, desc, eq, exists, gt, inArray, isNull, max, not, or } from 'drizzle-orm';
import * as z from 'zod';
import { DAY, later } from '#domain/basics/time.js';
import { MOST_COUNTED, MOST_OF_A_KIND, REMINDER_DAYS } from '#domain/home/waiting.js';
import { LISTING_COLUMNS, summaryOf } from '../listings/summary.js';
import { listings } from '../listings/tables.js';
import { listAgreed } from './agreed.js';
import { isUnderWay } from './closing.js';
import { PROPOSAL_SHAPES, agreedShape, enquiryShape } from './shapes.js';
import { enquiries, hasUnread, messages, proposals } from './tables.js';
import { seenBy, selectAs } from './views.js';

const isOnMarket = inArray(listings.status, ['live', 'pending_verification']);

async function findVisits(services, user) {
  return (await listAgreed(services, user, 'visit', { limit: MOST_OF_A_KIND })).items;
}

/** Visits come first, since they go out of date. */
async function findProposals(services, user) {
  const rows = await selectAs(services, user, { proposal: proposals })
    .innerJoin(proposals, eq(proposals.enquiryId, enquiries.id))
    .where(
      and(
        eq(proposals.toId, user.id),
        eq(proposals.status, 'proposed'),
        or(isNull(proposals.startsAt), gt(proposals.startsAt, services.clock.now())),
        isUnderWay,
        isOnMarket,
      ),
    )
    .orderBy(proposals.startsAt, desc(enquiries.activeAt))
    .limit(MOST_OF_A_KIND);
  return rows.map((row) => seenBy(user, row));
}

/** A thread has a line already if its proposal awaits an answer, or its latest news is its visit. */
function hasOwnLine({ db }, user) {
  const endsWithVisit = exists(
    db
      .select({ id: messages.id })
      .from(messages)
      .where(
        and(
          eq(messages.enquiryId, enquiries.id),
          eq(messages.number, enquiries.messageCount),
          eq(messages.kind, 'visit'),
        ),
      ),
  );
  const isAsked = and(eq(proposals.status, 'proposed'), eq(proposals.toId, user.id));
  const isComing = and(eq(proposals.status, 'confirmed'), endsWithVisit);
  return exists(
    db
      .select({ id: proposals.id })
      .from(proposals)
      .where(and(eq(proposals.enquiryId, enquiries.id), or(isAsked, isComing))),
  );
}

const isUnreadBy = (services, side, user) =>
  and(
    eq(enquiries[`${side}Id`], user.id),
    hasUnread(enquiries, side),
    isUnderWay,
    not(hasOwnLine(services, user)),
  );

/** An owner's unread threads, by listing. */
async function findEnquiries(services, user) {
  const { db } = services;
  const unread = db
    .select({ listingId: enquiries.listingId, activeAt: enquiries.activeAt })
    .from(enquiries)
    .innerJoin(listings, eq(listings.id, enquiries.listingId))
    .where(and(isUnreadBy(services, 'owner', user), isOnMarket))
    .limit(MOST_COUNTED)
    .as('unread');
  const rows = await db
    .select({ listing: LISTING_COLUMNS, count: count() })
    .from(unread)
    .innerJoin(listings, eq(listings.id, unread.listingId))
    .groupBy(listings.id)
    .orderBy(desc(max(unread.activeAt)))
    .limit(MOST_OF_A_KIND);
  return rows.map((row) => ({ ...row, listing: summaryOf(row.listing) }));
}

async function findReplies(services, user) {
  const isRecent = gt(enquiries.activeAt, later(services.clock.now(), -REMINDER_DAYS * DAY));
  const rows = await selectAs(services, user)
    .where(and(isUnreadBy(services, 'seeker', user), isRecent))
    .orderBy(desc(enquiries.activeAt))
    .limit(MOST_OF_A_KIND);
  return rows.map((row) => seenBy(user, row));
}

const threadShape = enquiryShape.pick({ id: true, listing: true, otherParty: true });

/** @type {Record<string, import('../waiting/routes.js').WaitingKind>} */
export const waiting = {
  visit: { shape: agreedShape('visit'), find: findVisits },
  proposal: {
    shape: threadShape.extend({ proposal: z.union(Object.values(PROPOSAL_SHAPES)) }),
    find: findProposals,
  },
  enquiries: {
    shape: threadShape.pick({ listing: true }).extend({
      count: z.int().describe(`Of at most ${MOST_COUNTED} over all listings`),
    }),
    find: findEnquiries,
  },
  replies: { shape: threadShape, find: findReplies },
};
