import { and, eq } from 'drizzle-orm';
import { isReopenable } from '#domain/enquiries/lifecycle.js';
import { BOOKING_LIMITS, clash, slotsIn } from '#domain/enquiries/visit-hours.js';
import { isShortNotice } from '#domain/enquiries/visit-timetable.js';
import { lockName } from '../../plumbing/db/locks.js';
import { conflict } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { lockContact, openEnquiry } from '../enquiries/opening.js';
import { recordStep } from '../enquiries/proposals.js';
import { standingIn, storeProposal } from '../enquiries/standing.js';
import { enquiries, proposals } from '../enquiries/tables.js';
import { listingUnavailable } from '../listings/summary.js';
import { periodsOf } from './hours.js';
import { diaryOf, freeSlots, isOwnVisit } from './slots.js';

const { inAll, withOneOwner, aDay } = BOOKING_LIMITS;

const DAILY_BOOKINGS = { name: 'slot', max: aDay, cause: `You can book ${aDay} visits a day` };

async function refuseUnlessFree(services, seeker, listing, startsAt) {
  const periods = await periodsOf(services, listing.id);
  const isAmong = (slots) => slots.some((slot) => slot.getTime() === startsAt.getTime());
  if (!isAmong(slotsIn(periods, services.clock.now()))) {
    throw conflict('slot_not_offered', 'That time is not on offer. Choose or propose another.');
  }
  if (!isAmong(await freeSlots(services, seeker, listing, periods))) {
    throw conflict('slot_taken', 'That time has just been taken. Choose another.');
  }
}

async function refuseIfHoarding(services, seeker, listing, startsAt) {
  const agreed = (await diaryOf(services, seeker.id)).filter(
    (visit) => visit.status === 'confirmed' && !isOwnVisit(visit, seeker, listing.id),
  );
  if (agreed.some((visit) => clash(visit, { listingId: listing.id, startsAt }))) {
    throw conflict('visit_clash', 'You have another visit within an hour of that time');
  }
  const held = agreed.filter(({ seekerId }) => seekerId === seeker.id);
  if (held.length >= inAll) {
    throw conflict(
      'too_many_visits',
      `You have ${held.length} visits coming up. Cancel one, or propose a time instead.`,
    );
  }
  if (held.filter(({ ownerId }) => ownerId === listing.ownerId).length >= withOneOwner) {
    throw conflict(
      'too_many_visits',
      `You can book ${withOneOwner} visits with one owner. Cancel one, or propose a time instead.`,
    );
  }
}

/** A time that still awaited an answer gives way, as does the visit agreed before. */
async function storeVisit(services, seeker, enquiryId, startsAt) {
  const visit = { enquiryId, kind: 'visit' };
  await services.db
    .update(proposals)
    .set({ status: 'superseded', dueAt: null })
    .where(
      and(
        eq(proposals.enquiryId, enquiryId),
        eq(proposals.kind, visit.kind),
        eq(proposals.status, 'proposed'),
      ),
    );
  return storeProposal(services, { ...visit, startsAt, fromId: seeker.id, status: 'confirmed' });
}

function variantOf(visit, earlier, now) {
  if (earlier && earlier.startsAt > now) return 'moved';
  return isShortNotice(visit, now) ? 'short_notice' : 'booked';
}

/**
 * Makes a slot the seeker's confirmed visit, and opens their enquiry if need be. It is safe to repeat.
 * @returns {Promise<{ visit: object, isNew: boolean }>}
 */
export const bookSlot = (services, seeker, listingId, terms) =>
  transaction(services, async (services) => {
    const startsAt = new Date(terms.startsAt);
    const { listing, enquiry: found } = await lockContact(services, seeker, listingId);
    const earlier = found && (await standingIn(services, found.id)).agreedVisit;
    if (earlier?.startsAt.getTime() === startsAt.getTime()) return { visit: earlier, isNew: false };
    if (listing.status !== 'live') throw listingUnavailable(listing);
    if (found?.status === 'closed' && !isReopenable(found, listing)) {
      throw conflict('wrong_state', 'Your enquiry about this listing is closed');
    }

    // Bookings that touch either person's diary take turns.
    for (const id of [seeker.id, listing.ownerId].sort()) await lockName(services, `diary:${id}`);
    await refuseUnlessFree(services, seeker, listing, startsAt);
    await refuseIfHoarding(services, seeker, listing, startsAt);
    await spendDailyAllowance(services, seeker, DAILY_BOOKINGS);

    const { id } = await openEnquiry(services, seeker, listingId, {});
    const [enquiry] = await services.db.select().from(enquiries).where(eq(enquiries.id, id));
    const visit = await storeVisit(services, seeker, id, startsAt);
    const variant = variantOf(visit, earlier, services.clock.now());
    await recordStep(services, { enquiry, listing, user: seeker }, visit, variant);
    return { visit, isNew: true };
  });
