// Each thread has a transaction of its own, so a request that is cut short has reached some people
// wholly and the rest not at all. Its `clientId`, stored on each message, tells a repeat which.
import { eq } from 'drizzle-orm';
import { HOUR } from '#domain/basics/time.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { selectBlocksBetween } from '../blocks/blocks.js';
import { closeEnquiries } from '../enquiries/closing.js';
import { DAILY_REPLIES } from '../enquiries/daily-limits.js';
import { appendMessage, findSentMessage, pageOfMessages, say } from '../enquiries/messages.js';
import { notifyOtherParty, withEnquiry } from '../enquiries/parties.js';
import { enquiries } from '../enquiries/tables.js';
import { requireChosen } from './marks.js';

const SKIPPED_FOR = { account_deleted: 'closed', reply_limit: 'daily_limit' };

/** An owner who lost the answer may start again from the list, and so come with a new `clientId`. */
async function wasJustSaid(services, enquiry, text) {
  const [latest] = (await pageOfMessages(services, enquiry.id, { limit: 1 })).items;
  if (latest?.fromId !== enquiry.ownerId || latest.text !== text) return false;
  return services.clock.now() - latest.at < HOUR;
}

/** A block by the seeker is not the owner's to know of. */
async function whyClosed(services, { ownerId, seekerId }) {
  const blocks = await selectBlocksBetween(services, ownerId, seekerId);
  const isOwn = blocks.some(({ blockerId, isForScam }) => blockerId === ownerId && !isForScam);
  return isOwn ? 'blocked' : 'closed';
}

/** @returns {Promise<string | null>} One of `SKIP_REASONS`, unless the person has the words. */
async function reach(services, enquiry, owner, words, { deliver, finish }) {
  const stored = await findSentMessage(services, enquiry.id, owner, words.clientId);
  if (stored) return stored.text === words.text ? null : 'sent_before';
  const isSaid = await wasJustSaid(services, enquiry, words.text);
  if (enquiry.status === 'closed') return isSaid ? null : whyClosed(services, enquiry);
  if (!isSaid) {
    await spendDailyAllowance(services, owner, DAILY_REPLIES);
    await deliver(services, enquiry, owner, words);
  }
  await finish?.(services, enquiry);
  return null;
}

async function reachEach(services, owner, { enquiryIds, ...words }, steps) {
  const outcome = { sent: [], skipped: [] };
  for (const id of enquiryIds) {
    const reason = await withEnquiry(services, owner, id, (services, enquiry) =>
      reach(services, enquiry, owner, words, steps),
    ).catch((error) => SKIPPED_FOR[error.code] ?? Promise.reject(error));
    if (reason) outcome.skipped.push({ id, reason });
    else outcome.sent.push(id);
  }
  return outcome;
}

export async function replyToSeveral(services, owner, listingId, request) {
  await requireChosen(services, owner, listingId, request.enquiryIds);
  return reachEach(services, owner, request, { deliver: say });
}

/** Sends the owner's words and closes each thread, with one notice for the two. */
export async function declineSeveral(services, owner, listingId, request) {
  const { listing } = await requireChosen(services, owner, listingId, request.enquiryIds);
  return reachEach(services, owner, request, {
    deliver: appendMessage,
    async finish(services, enquiry) {
      await closeEnquiries(services, eq(enquiries.id, enquiry.id), 'owner');
      await notifyOtherParty(services, enquiry, owner, {
        kind: 'enquiry_closed',
        variant: 'declined',
        values: { listing },
      });
    },
  });
}
