import { and, eq, inArray, isNull } from 'drizzle-orm';
import { ROLES, otherRole } from '#domain/tenancies/parties.js';
import { phoneKey } from '../accounts/users.js';
import { closedInvitation } from './invitations.js';
import { LOCK_ORDER, isPartyTo, seatOf } from './store.js';
import { tenancies, tenancyChanges } from './tables.js';

/** The other party keeps the book, and one that nobody else has goes with the account. */
export async function leaveTenancies({ db, config, clock }, { user }) {
  const held = await db
    .select({ id: tenancies.id })
    .from(tenancies)
    .where(isPartyTo(user))
    .orderBy(...LOCK_ORDER)
    .for('no key update');
  const ids = held.map(({ id }) => id);
  await db
    .update(tenancyChanges)
    .set({ status: 'outdated', answeredAt: clock.now() })
    .where(and(inArray(tenancyChanges.tenancyId, ids), eq(tenancyChanges.status, 'proposed')));
  await db.delete(tenancies).where(and(inArray(tenancies.renewsId, ids), tenancies.isOffer));
  for (const role of Object.keys(ROLES)) {
    const isSeated = eq(tenancies[seatOf(role)], user.id);
    await db.delete(tenancies).where(and(isSeated, isNull(tenancies[seatOf(otherRole(role))])));
    await db
      .update(tenancies)
      .set({
        ...closedInvitation('account_deleted'),
        [seatOf(role)]: null,
        creatorRole: otherRole(role),
        isParted: false,
      })
      .where(isSeated);
  }
  // These still look pending to their senders, who must not learn that the number had an account.
  await db
    .update(tenancies)
    .set({ inviteeKey: null })
    .where(eq(tenancies.inviteeKey, phoneKey(config, user.phoneE164)));
}
