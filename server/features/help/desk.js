import { and, eq, getTableColumns, isNotNull } from 'drizzle-orm';
import { pageOf } from '../../plumbing/db/paging.js';
import { notFound } from '../../plumbing/errors.js';
import { refuseIfStale } from '../../plumbing/versions.js';
import { users } from '../accounts/tables.js';
import { notify } from '../notifications/notify.js';
import { isSuspended } from '../reports/suspensions.js';
import { actAsStaff } from '../staff/actions.js';
import {
  addMessage,
  deadlines,
  latestFirst,
  moveRequest,
  noun,
  summaryOf,
  withMessages,
  withRequest,
} from './store.js';
import { helpMessages, helpRequests } from './tables.js';

const isWaiting = isNotNull(helpRequests.dueAt);

const isFirstMessage = and(
  eq(helpMessages.requestId, helpRequests.id),
  eq(helpMessages.position, 1),
);

const selectWithWriter = ({ db }) =>
  db
    .select({
      ...getTableColumns(helpRequests),
      text: helpMessages.text,
      customerName: users.name,
      customerPhone: users.phoneE164,
    })
    .from(helpRequests)
    .leftJoin(helpMessages, isFirstMessage)
    .leftJoin(users, eq(users.id, helpRequests.userId));

const withProof = (request) => ({ ...request, isUnproven: !request.userId });

/** Help belongs to no city, so the desk's filter never hides somebody who cannot sign in. */
export const countWaiting = (services) => deadlines.count(services, isWaiting);

export async function listShelf(services, { shelf, ...paging }) {
  const selection =
    shelf === 'waiting'
      ? { where: isWaiting, ...deadlines.earliestFirst }
      : { where: eq(helpRequests.status, shelf), ...latestFirst };
  const page = await pageOf(selectWithWriter(services), selection, paging);
  return { ...page, items: page.items.map((row) => summaryOf(services, withProof(row))) };
}

export async function findForStaff(services, id) {
  const [request] = await selectWithWriter(services).where(eq(helpRequests.id, id));
  if (!request) throw notFound(noun);
  return {
    ...(await withMessages(services, withProof(request))),
    isSuspended: Boolean(request.userId) && (await isSuspended(services, request.userId)),
  };
}

const decide = (services, staff, { id, version, kind }, work) =>
  withRequest(services, { id }, async (services, request) => {
    await actAsStaff(services, staff, { kind, itemId: id, ownerId: request.userId });
    refuseIfStale(request, version, 'This conversation has just changed. Read it first.');
    await work(services, request);
  });

/** A guest is told nothing: they come back with their key. */
async function tellWriter(services, { id, userId }, kind) {
  if (userId) await notify(services, { userId, kind, about: { helpId: id } });
}

export function answerRequest(services, staff, id, { text, close, version }) {
  const kind = close ? 'help_request_answered_and_closed' : 'help_request_answered';
  return decide(services, staff, { id, version, kind }, async (services, request) => {
    const answered = await moveRequest(services, request, 'answer', 'staff');
    await addMessage(services, answered, { text, isFromStaff: true });
    if (close) await moveRequest(services, answered, 'close', 'staff');
    await tellWriter(services, request, 'help_answered');
  });
}

export const closeRequest = (services, staff, id, { version }) =>
  decide(
    services,
    staff,
    { id, version, kind: 'help_request_closed' },
    async (services, request) => {
      await moveRequest(services, request, 'close', 'staff');
      await tellWriter(services, request, 'help_closed');
    },
  );

export const reopenRequest = (services, staff, id, { version }) =>
  decide(services, staff, { id, version, kind: 'help_request_reopened' }, (services, request) =>
    moveRequest(services, request, 'reopen', 'staff'),
  );
