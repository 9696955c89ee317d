import { and, eq, lt } from 'drizzle-orm';
import { isWarned } from '#domain/enquiries/causes.js';
import { ENQUIRY_LIFECYCLE, sideOf } from '#domain/enquiries/lifecycle.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { notFound } from '../../plumbing/errors.js';
import { announce } from '../../plumbing/events.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { listingOf } from '../listings/summary.js';
import { markReadAbout } from '../notifications/inbox.js';
import {
  changeEnquiry,
  involves,
  notifyOtherParty,
  publishChange,
  withEnquiry,
} from './parties.js';
import { messageShape } from './shapes.js';
import { enquiries, messages } from './tables.js';

const WRITING_MOVES = { seeker: 'ask', owner: 'reply' };

/** Adds to a thread that the caller has locked. Whoever writes has read what came before. */
export async function appendMessage(services, enquiry, user, content) {
  const side = sideOf(enquiry, user.id);
  const status = statusAfter(ENQUIRY_LIFECYCLE, enquiry.status, WRITING_MOVES[side], side);
  const number = enquiry.messageCount + 1;
  const at = services.clock.now();
  const [message] = await services.db
    .insert(messages)
    .values({ ...content, enquiryId: enquiry.id, number, fromId: user.id, at })
    .returning();
  await changeEnquiry(services, enquiry, {
    status,
    messageCount: number,
    [`${side}ReadUpTo`]: number,
    activeAt: at,
  });
  if (status !== enquiry.status) await announce(services, 'enquiryAnswered', { enquiry });
  await publishChange(services, enquiry, { type: 'message', message: messageShape.parse(message) });
  return message;
}

/** Adds typed words to a locked thread, and tells a seeker of the owner's first. */
export async function say(services, enquiry, user, { text, clientId }) {
  const message = await appendMessage(services, enquiry, user, { text, clientId });
  if (enquiry.status === 'open' && user.id === enquiry.ownerId) {
    await notifyOtherParty(services, enquiry, user, {
      kind: 'enquiry_responded',
      values: { listing: await listingOf(services, enquiry) },
    });
  }
  return message;
}

export async function findSentMessage({ db }, enquiryId, user, clientId) {
  const [stored] = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.clientId, clientId),
        eq(messages.enquiryId, enquiryId),
        eq(messages.fromId, user.id),
      ),
    );
  return stored;
}

/** @returns {Promise<{ message: object, isNew: boolean }>} A repeated `clientId` gives the stored one. */
export const sendMessage = (services, user, enquiryId, { text, clientId }) =>
  withEnquiry(services, user, enquiryId, async (services, enquiry) => {
    const stored = clientId && (await findSentMessage(services, enquiryId, user, clientId));
    if (stored) return { message: stored, isNew: false };
    return { message: await say(services, enquiry, user, { text, clientId }), isNew: true };
  });

/** Newest first. */
export const pageOfMessages = ({ db }, enquiryId, { before, ...query }) =>
  pageOf(
    db.select().from(messages),
    {
      where: and(eq(messages.enquiryId, enquiryId), before && lt(messages.number, before)),
      by: { number: messages.number },
    },
    query,
  );

export async function listMessages(services, user, enquiryId, query) {
  const isParty = await services.db.$count(
    enquiries,
    and(eq(enquiries.id, enquiryId), involves(user.id)),
  );
  if (!isParty) throw notFound('enquiry');
  return pageOfMessages(services, enquiryId, query);
}

/** Moves the user's read mark forward, to the end unless `upTo` names a message's number. */
export const markEnquiryRead = (services, user, enquiryId, { upTo = Infinity }) =>
  withEnquiry(services, user, enquiryId, async (services, enquiry) => {
    const side = sideOf(enquiry, user.id);
    // A warning stays unread until it is opened in the inbox.
    if (!isWarned(enquiry, side)) await markReadAbout(services, user.id, { enquiryId: enquiry.id });
    const mark = `${side}ReadUpTo`;
    const number = Math.min(upTo, enquiry.messageCount);
    if (number <= (enquiry[mark] ?? -1)) return;
    await changeEnquiry(services, enquiry, { [mark]: number });
    await publishChange(services, enquiry, { type: 'read', readerId: user.id, side, upTo: number });
  });
