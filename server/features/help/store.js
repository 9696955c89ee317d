import { eq } from 'drizzle-orm';
import { HELP_LIFECYCLE, dueAfter } from '#domain/help/rules.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { withOwnedRow } from '../accounts/owned-row.js';
import { queueDeadlines } from '../staff/deadlines.js';
import { helpMessages, helpRequests } from './tables.js';

export const { noun } = HELP_LIFECYCLE;
export const deadlines = queueDeadlines(helpRequests);
export const latestFirst = { by: { updatedAt: helpRequests.updatedAt, id: helpRequests.id } };

/** @param {{ id: string, userId?: string }} target */
export const withRequest = (services, target, work) =>
  withOwnedRow(services, { table: helpRequests, noun, ...target }, work);

export const messagesOf = ({ db }, { id }) =>
  db
    .select()
    .from(helpMessages)
    .where(eq(helpMessages.requestId, id))
    .orderBy(helpMessages.position);

export const summaryOf = (services, request) => ({
  ...request,
  ...deadlines.of(services, request),
  about: request.aboutKind && { kind: request.aboutKind, id: request.aboutId },
});

export const withMessages = async (services, request) => ({
  ...summaryOf(services, request),
  messages: await messagesOf(services, request),
});

/** Makes one of the lifecycle's moves on a request that the caller holds. */
export async function moveRequest({ db, clock }, request, move, actor) {
  const status = statusAfter(HELP_LIFECYCLE, request.status, move, actor);
  const now = clock.now();
  const [moved] = await db
    .update(helpRequests)
    .set({
      status,
      dueAt: dueAfter(status, request, now),
      updatedAt: now,
      version: request.version + 1,
    })
    .where(eq(helpRequests.id, request.id))
    .returning();
  return moved;
}

/** Call it once for each move that a message makes, with the request as moved. */
export const addMessage = ({ db }, { id, version, updatedAt }, message) =>
  db
    .insert(helpMessages)
    .values({ ...message, requestId: id, position: version, createdAt: updatedAt });
