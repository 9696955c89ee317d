import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import { endingsOf, isAgreed, isInPlay } from '#domain/enquiries/proposals.js';
import { nextDueAt } from '#domain/enquiries/visit-timetable.js';
import { enquiries, proposals } from './tables.js';

export const isPutToOrBy = (userId) => or(eq(proposals.toId, userId), eq(proposals.fromId, userId));

const recipientOf = ({ enquiryId, fromId }) => {
  const { id, ownerId, seekerId } = enquiries;
  return sql`(select case when ${eq(ownerId, fromId)} then ${seekerId} else ${ownerId} end
    from ${enquiries} where ${eq(id, enquiryId)})`;
};

/**
 * A thread's `visit` and `offer`: the one that awaits an answer, or else the one agreed, or else the
 * last to end. `agreedVisit` and `agreedOffer` hold while a change to them awaits its answer.
 */
export async function standingIn({ db }, enquiryId) {
  const rows = await db
    .select()
    .from(proposals)
    .where(and(eq(proposals.enquiryId, enquiryId), ne(proposals.status, 'superseded')));
  const [visit, offer] = ['visit', 'offer'].map((kind) => {
    const ofKind = rows.filter((row) => row.kind === kind);
    const agreed = ofKind.find(isAgreed) ?? null;
    const waiting = ofKind.find(({ status }) => status === 'proposed');
    return { agreed, foremost: waiting ?? agreed ?? ofKind[0] ?? null };
  });
  return {
    visit: visit.foremost,
    offer: offer.foremost,
    agreedVisit: visit.agreed,
    agreedOffer: offer.agreed,
  };
}

/**
 * Stores a proposal at its new status. It supersedes any of its kind that has that status or has
 * ended, so nothing but another agreement displaces what was agreed.
 */
export async function storeProposal({ db, clock }, proposal) {
  const { enquiryId, kind, status } = proposal;
  await db
    .update(proposals)
    .set({ status: 'superseded', dueAt: null })
    .where(
      and(
        eq(proposals.enquiryId, enquiryId),
        eq(proposals.kind, kind),
        inArray(proposals.status, [status, ...endingsOf(kind)]),
      ),
    );
  const dueAt = kind === 'visit' && isInPlay(proposal) ? nextDueAt(proposal, clock.now()) : null;
  const [stored] = await db
    .insert(proposals)
    .values({ ...proposal, dueAt, toId: recipientOf(proposal) })
    .onConflictDoUpdate({ target: proposals.id, set: { status, dueAt } })
    .returning();
  return stored;
}
