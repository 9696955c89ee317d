import { and, desc, eq, max, sql } from 'drizzle-orm';
import { istDate } from '#domain/basics/time.js';
import { fitOf } from '#domain/enquiries/fit.js';
import { SIDE_OF_BOX, sideOf } from '#domain/enquiries/lifecycle.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { notFound } from '../../plumbing/errors.js';
import { users } from '../accounts/tables.js';
import { hasOwnBlock } from '../blocks/blocks.js';
import { LISTING_COLUMNS, summaryOf } from '../listings/summary.js';
import { listings } from '../listings/tables.js';
import { pageOfMessages } from './messages.js';
import { involves } from './parties.js';
import { hasRevealed } from './reveals.js';
import { standingIn } from './standing.js';
import { enquiries, hasUnread, messages } from './tables.js';

const MESSAGES_CARRIED = 50;

export const MOST_CONTACTED = 500;

export function selectAs({ db }, user, columns) {
  const { id, activeAt, ownerId, seekerId } = enquiries;
  const otherId = sql`case when ${eq(ownerId, user.id)} then ${seekerId} else ${ownerId} end`;
  return db
    .select({
      id,
      activeAt,
      enquiry: enquiries,
      listing: LISTING_COLUMNS,
      other: users,
      ...columns,
    })
    .from(enquiries)
    .innerJoin(listings, eq(listings.id, enquiries.listingId))
    .innerJoin(users, eq(users.id, otherId));
}

export function seenBy(user, { enquiry, listing, other, ...extras }) {
  const side = sideOf(enquiry, user.id);
  const readUpTo = enquiry[`${side}ReadUpTo`];
  return {
    ...enquiry,
    mark: side === 'owner' ? enquiry.mark : null,
    // A large account's threads are cleared a while after its deletion.
    ...(other.deletedAt && { introduction: null, sharesPhone: false }),
    ...extras,
    listing: summaryOf(listing),
    otherParty: { id: other.id, name: other.name, isDeleted: other.deletedAt !== null },
    unreadCount:
      readUpTo === null ? Math.max(1, enquiry.messageCount) : enquiry.messageCount - readUpTo,
  };
}

export const isLastMessage = and(
  eq(messages.enquiryId, enquiries.id),
  eq(messages.number, enquiries.messageCount),
);

const inBox = (box, user) => eq(enquiries[`${SIDE_OF_BOX[box]}Id`], user.id);

/** A user's enquiries in one box or both, the most recently active first. */
export async function listEnquiries(services, user, { box, ...query }) {
  const { items, nextPage } = await pageOf(
    selectAs(services, user, { lastMessage: messages }).leftJoin(messages, isLastMessage),
    {
      where: box ? inBox(box, user) : involves(user.id),
      by: { activeAt: enquiries.activeAt, id: enquiries.id },
    },
    query,
  );
  return { items: items.map((row) => seenBy(user, row)), nextPage };
}

/** The listings that a user has asked about, each with its enquiry. */
export const contactedBy = ({ db }, user) =>
  db
    .select({ listingId: enquiries.listingId, enquiryId: enquiries.id })
    .from(enquiries)
    .where(inBox('sent', user))
    .orderBy(desc(enquiries.activeAt), desc(enquiries.id))
    .limit(MOST_CONTACTED);

/** How many threads in each box have something unread, and which box was active last. */
export async function summariseBoxes({ db }, user) {
  async function summarise(box) {
    const isUnread = and(inBox(box, user), hasUnread(enquiries, SIDE_OF_BOX[box]));
    const [latest] = await db
      .select({ at: max(enquiries.activeAt) })
      .from(enquiries)
      .where(inBox(box, user));
    return { box, activeAt: latest.at, unread: await db.$count(enquiries, isUnread) };
  }
  const [received, sent] = await Promise.all(['received', 'sent'].map(summarise));
  const latest = received.activeAt > sent.activeAt ? received : sent;
  return {
    unread: { received: received.unread, sent: sent.unread },
    latestBox: latest.activeAt && latest.box,
  };
}

export async function viewEnquiry(services, user, enquiryId) {
  const hasBlocked = hasOwnBlock(services, user.id, users.id);
  const [row] = await selectAs(services, user, { hasBlocked }).where(
    and(eq(enquiries.id, enquiryId), involves(user.id)),
  );
  if (!row) throw notFound('enquiry');

  const { enquiry, other } = row;
  // In this order, a proposal that can be accepted is never newer than the message that shows it.
  const standing = await standingIn(services, enquiryId);
  const latest = await pageOfMessages(services, enquiryId, { limit: MESSAGES_CARRIED });
  const seen = seenBy(user, row);
  const isOwner = user.id === enquiry.ownerId;
  const showsPhone =
    enquiry.status !== 'closed' &&
    (isOwner ? seen.sharesPhone : await hasRevealed(services, enquiry));
  return {
    ...seen,
    messages: latest.items.toReversed(),
    ownerPhoneE164: showsPhone && !isOwner ? other.phoneE164 : null,
    seekerPhoneE164: showsPhone && isOwner ? other.phoneE164 : null,
    fit: isOwner ? fitOf(seen.introduction, seen.listing, istDate(services.clock.now())) : null,
    ...standing,
  };
}
