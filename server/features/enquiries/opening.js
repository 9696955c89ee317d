import { and, eq } from 'drizzle-orm';
import { ENQUIRY_LIFECYCLE, isReopenable } from '#domain/enquiries/lifecycle.js';
import { notAllowed, notFound } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { transaction } from '../../plumbing/services.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { listingUnavailable, selectListing, summaryOf } from '../listings/summary.js';
import { refuseIfBlocked } from './blocks.js';
import { DAILY_ENQUIRIES } from './daily-limits.js';
import { attachIntroduction, checkMoveIn, savedIntroductionOf } from './introductions.js';
import { appendMessage, pageOfMessages } from './messages.js';
import { changeEnquiry, lockParties, notifyOtherParty, publishChange } from './parties.js';
import { enquiries } from './tables.js';

/** Locks a listing whose owner the seeker may contact, and their enquiry about it if there is one. */
export async function lockContact(services, seeker, listingId) {
  const [found] = await selectListing(services, listingId);
  if (!found?.approved) throw notFound('listing');
  if (found.ownerId === seeker.id) throw notAllowed('This is your own listing', 'own_listing');
  await lockParties(services, seeker.id, found.ownerId);
  const [listing] = await selectListing(services, listingId).for('share');
  if (listing.deletedAt) throw notFound('listing');
  await refuseIfBlocked(services, seeker.id, listing.ownerId);
  const [enquiry] = await services.db
    .select()
    .from(enquiries)
    .where(and(eq(enquiries.listingId, listingId), eq(enquiries.seekerId, seeker.id)))
    .for('no key update');
  return { listing: summaryOf(listing), enquiry };
}

async function begin(services, seeker, listing) {
  if (listing.status !== 'live') throw listingUnavailable(listing);
  const now = services.clock.now();
  const [enquiry] = await services.db
    .insert(enquiries)
    .values({
      listingId: listing.id,
      seekerId: seeker.id,
      ownerId: listing.ownerId,
      status: 'open',
      createdAt: now,
      activeAt: now,
    })
    .returning();
  await announce(services, 'enquiryOpened', { enquiry });
  return enquiry;
}

const reopen = (services, enquiry) =>
  changeEnquiry(services, enquiry, {
    status: statusAfter(ENQUIRY_LIFECYCLE, enquiry.status, 'reopen', 'seeker'),
    closedBy: null,
    closedFor: null,
    activeAt: services.clock.now(),
  });

/** Words that are already the thread's latest come from a repeated request. */
async function addOpeningWords(services, enquiry, seeker, text) {
  if (!text) return;
  const [latest] = (await pageOfMessages(services, enquiry.id, { limit: 1 })).items;
  if (latest?.fromId === seeker.id && latest.text === text) return;
  await appendMessage(services, enquiry, seeker, { text });
}

/** A reopened enquiry keeps what it has, since the seeker may have withdrawn theirs from this owner. */
async function introductionFor(services, seeker, { closed, introduction }) {
  if (closed || introduction !== undefined) return introduction;
  const saved = await savedIntroductionOf(services, seeker);
  return saved?.isAutomatic ? saved : null;
}

async function openAfresh(services, seeker, { listing, closed, text, introduction }) {
  const enquiry = await (closed ? reopen(services, closed) : begin(services, seeker, listing));
  await spendDailyAllowance(services, seeker, DAILY_ENQUIRIES);
  const toSend = await introductionFor(services, seeker, { closed, introduction });
  if (toSend) await attachIntroduction(services, enquiry, toSend);
  await addOpeningWords(services, enquiry, seeker, text);
  await publishChange(services, enquiry);
  await notifyOtherParty(services, enquiry, seeker, {
    kind: 'enquiry_received',
    variant: closed && (closed.closedBy === 'seeker' ? 'reopened_by_closer' : 'reopened'),
    values: { listing },
  });
  return enquiry;
}

/**
 * Opens, reopens or finds the seeker's one enquiry about a listing. It is safe to repeat.
 * @returns {Promise<{ id: string, isNew: boolean }>}
 */
export const openEnquiry = (services, seeker, listingId, { text, introduction }) =>
  transaction(services, async (services) => {
    if (introduction) checkMoveIn(services, introduction, 'introduction.');
    const { listing, enquiry: earlier } = await lockContact(services, seeker, listingId);
    if (earlier && !isReopenable(earlier, listing)) {
      if (introduction) await attachIntroduction(services, earlier, introduction);
      await addOpeningWords(services, earlier, seeker, text);
      return { id: earlier.id, isNew: false };
    }
    const { id } = await openAfresh(services, seeker, {
      listing,
      closed: earlier,
      text,
      introduction,
    });
    return { id, isNew: !earlier };
  });
