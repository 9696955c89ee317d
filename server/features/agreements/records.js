import { and, eq, sql } from 'drizzle-orm';
import { startDateProblem } from '#domain/agreements/input.js';
import { AGREEMENT_LIFECYCLE } from '#domain/agreements/lifecycle.js';
import { conflict, invalid, notFound } from '../../plumbing/errors.js';
import { statusAfter } from '../../plumbing/lifecycle.js';
import { refuseIfStale } from '../../plumbing/versions.js';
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

export function checkStartDate({ clock }, startDate) {
  const problem = startDateProblem(startDate, clock.now());
  if (problem) throw invalid({ startDate: problem });
}

/** Makes one of the lifecycle's moves on a locked agreement, whose actor saw its `version`. */
export async function moveAgreement({ db, clock }, agreement, { move, actor, changes, version }) {
  refuseIfErased(agreement);
  const status = statusAfter(AGREEMENT_LIFECYCLE, agreement.status, move, actor);
  refuseIfStale(agreement, version, 'This request has just changed. Check it first.');
  const [moved] = await db
    .update(agreements)
    .set({
      ...changes,
      ...(STAMPS[move] && { [STAMPS[move]]: clock.now() }),
      status,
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
