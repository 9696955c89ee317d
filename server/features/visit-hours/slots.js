import { and, eq, gt, or } from 'drizzle-orm';
import { HOUR, later } from '#domain/basics/time.js';
import { clash, slotsIn } from '#domain/enquiries/visit-hours.js';
import { areKeptApart } from '../blocks/blocks.js';
import { enquiries, proposals } from '../enquiries/tables.js';
import { viewListing } from '../listing-pages/viewing.js';
import { periodsOf } from './hours.js';

/**
 * The visits that a person has agreed to or offered, as an owner or as a seeker. A time that others
 * have merely asked for is not among them, or anyone could fill an owner's day.
 */
export const diaryOf = ({ db, clock }, userId) =>
  db
    .select({
      id: proposals.id,
      status: proposals.status,
      startsAt: proposals.startsAt,
      enquiryId: enquiries.id,
      listingId: enquiries.listingId,
      seekerId: enquiries.seekerId,
      ownerId: enquiries.ownerId,
    })
    .from(proposals)
    .innerJoin(enquiries, eq(enquiries.id, proposals.enquiryId))
    .where(
      and(
        gt(proposals.startsAt, later(clock.now(), -HOUR)),
        or(
          and(eq(proposals.toId, userId), eq(proposals.status, 'confirmed')),
          and(eq(proposals.fromId, userId), eq(proposals.status, 'confirmed')),
          and(eq(proposals.fromId, userId), eq(proposals.status, 'proposed')),
        ),
      ),
    );

/** A booking takes the place of these, so they are not in its way. */
export const isOwnVisit = (visit, seeker, listingId) =>
  visit.seekerId === seeker.id && visit.listingId === listingId;

/** The slots of a listing that its owner is free for. */
export async function freeSlots(services, seeker, { id: listingId, ownerId }, periods) {
  const diary = await diaryOf(services, ownerId);
  const others = diary.filter((visit) => !isOwnVisit(visit, seeker, listingId));
  return slotsIn(periods, services.clock.now()).filter(
    (startsAt) => !others.some((visit) => clash(visit, { listingId, startsAt })),
  );
}

/**
 * A taken slot is simply left out, so nobody learns who has it.
 * @param {object} [user] None for a guest, who is not told when anyone is at home.
 */
export async function viewSlots(services, user, listingId) {
  const listing = await viewListing(services, user, listingId);
  const periods = listing.status === 'live' ? await periodsOf(services, listingId) : [];
  const isOpen =
    periods.length > 0 && !(user && (await areKeptApart(services, user.id, listing.ownerId)));
  return { isOpen, slots: isOpen && user ? await freeSlots(services, user, listing, periods) : [] };
}
