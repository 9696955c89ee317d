import { and, eq, ne } from 'drizzle-orm';
import { HELP_LIMITS, dueAfter, openingOf, whyCannotWrite } from '#domain/help/rules.js';
import { pageOf } from '../../plumbing/db/paging.js';
import { conflict, notFound } from '../../plumbing/errors.js';
import { transaction } from '../../plumbing/services.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { lockAccount } from '../accounts/hold.js';
import { spendGuestAllowance } from './guests.js';
import {
  addMessage,
  latestFirst,
  messagesOf,
  moveRequest,
  noun,
  summaryOf,
  withRequest,
} from './store.js';
import { requireSubject } from './subjects.js';
import { helpRequests } from './tables.js';

/** @typedef {{ id: string, userId?: string }} Target It has no `userId` once a guest's key has opened it. */

const DAILY_LIMIT = {
  name: 'help',
  max: HELP_LIMITS.membersADay,
  cause: `You can start ${HELP_LIMITS.membersADay} conversations with us a day`,
};

async function startRequest(services, writer, { text, about }) {
  const now = services.clock.now();
  const [request] = await services.db
    .insert(helpRequests)
    .values({
      ...writer,
      aboutKind: about?.kind,
      aboutId: about?.id,
      opening: openingOf(text),
      status: 'waiting',
      createdAt: now,
      updatedAt: now,
      dueAt: dueAfter('waiting', {}, now),
    })
    .returning();
  await addMessage(services, request, { text, isFromStaff: false });
  return request;
}

const refusalToWrite = async (services, request) =>
  whyCannotWrite({ ...request, messages: await messagesOf(services, request) });

async function addWritersMessage(services, request, text) {
  const moved = await moveRequest(services, request, 'write', 'writer');
  await addMessage(services, moved, { text, isFromStaff: false });
  return moved;
}

/** A second request about one thing joins the first, so that two colleagues do not each work it. */
async function requestToJoin(services, user, about) {
  const { userId, aboutId, status } = helpRequests;
  const [open] = await services.db
    .select()
    .from(helpRequests)
    .where(and(eq(userId, user.id), eq(aboutId, about.id), ne(status, 'closed')))
    .limit(1)
    .for('update');
  return open && !(await refusalToWrite(services, open)) ? open : undefined;
}

export const askAsMember = (services, user, { text, about }) =>
  transaction(services, async (services) => {
    await lockAccount(services, user);
    if (about) await requireSubject(services, user, about);
    const open = about && (await requestToJoin(services, user, about));
    if (open) return addWritersMessage(services, open, text);
    await spendDailyAllowance(services, user, DAILY_LIMIT);
    return startRequest(services, { userId: user.id }, { text, about });
  });

/** @param {import('./guests.js').Origin} origin */
export const askAsGuest = (services, origin, { text, about, phone }) =>
  transaction(services, async (services) => {
    if (about) await requireSubject(services, undefined, about);
    await spendGuestAllowance(services, origin);
    return startRequest(services, { givenPhone: phone }, { text, about });
  });

export async function listRequests(services, user, query) {
  const page = await pageOf(
    services.db.select().from(helpRequests),
    { where: eq(helpRequests.userId, user.id), ...latestFirst },
    query,
  );
  return { ...page, items: page.items.map((request) => summaryOf(services, request)) };
}

/** @param {Target} target */
export async function findRequest({ db }, { id, userId }) {
  const [request] = await db
    .select()
    .from(helpRequests)
    .where(and(eq(helpRequests.id, id), userId && eq(helpRequests.userId, userId)));
  if (!request) throw notFound(noun);
  return request;
}

/** @param {Target} target */
export const writeAgain = (services, target, { text }) =>
  withRequest(services, target, async (services, request) => {
    const refusal = await refusalToWrite(services, request);
    if (refusal) throw conflict('too_many_messages', refusal);
    return addWritersMessage(services, request, text);
  });

/** @param {Target} target */
export const closeAsWriter = (services, target) =>
  withRequest(services, target, (services, request) =>
    request.status === 'closed' ? request : moveRequest(services, request, 'close', 'writer'),
  );
