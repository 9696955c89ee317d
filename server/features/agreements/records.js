import { and, eq, sql } from 'drizzle-orm';
import { AGREEMENT_LIFECYCLE } from '#domain/agreements/lifecycle.js';
import { conflict, notFound } from '../../plumbing/errors.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { holdAccount } from '../accounts/hold.js';
import { agreements, isOpen } from './tables.js';

const STAMPS = { takeUp: 'takenUpAt', deliver: 'deliveredAt', cancel: 'cancelledAt' };

export const pdfKey = ({ id, edition }) => `agreements/${id}-${edition}.pdf`;

/**
 * An agreement that the viewer may see: their own, or any if they are staff.
 * @param {{ id: string, isStaff?: boolean }} viewer
 * @param {'update' | 'share'} [lock]
 */
export async function findAgreement({ db }, viewer, id, lock) {
  const select = db.select().from(agreements).where(eq(agreements.id, id));
  const [agreement] = await (lock ? select.for(lock) : select);
  if (!agreement || !(viewer.isStaff || agreement.userId === viewer.id))
    throw notFound('agreement');
  return agreement;
}

/** An agreement, locked for a move. */
export async function lockAgreement(services, viewer, id) {
  const { userId } = await findAgreement(services, viewer, id);
  await holdAccount(services, userId);
  return findAgreement(services, viewer, id, 'update');
}

export function refuseIfErased({ isErased }) {
  if (isErased) throw conflict('account_deleted', 'The requester has deleted their account');
}

/** Makes one of the lifecycle's moves on a locked agreement. */
export async function moveAgreement({ db, clock }, agreement, { move, actor, changes }) {
  refuseIfErased(agreement);
  const [moved] = await db
    .update(agreements)
    .set({
      ...changes,
      ...(STAMPS[move] && { [STAMPS[move]]: clock.now() }),
      status: statusAfter(AGREEMENT_LIFECYCLE, agreement.status, move, actor),
      version: agreement.version + 1,
    })
    .where(eq(agreements.id, agreement.id))
    .returning();
  return moved;
}

export const cancelOpenAgreements = ({ db, clock }, matching) =>
  db
    .update(agreements)
    .set({
      [STAMPS.cancel]: clock.now(),
      status: AGREEMENT_LIFECYCLE.moves.cancel.to,
      version: sql`${agreements.version} + 1`,
    })
    .where(and(matching, isOpen(agreements)));
