import { and, eq, isNull, ne } from 'drizzle-orm';
import { ROLES, otherRole } from '#domain/tenancies/parties.js';
import { conflict, notAllowed } from '../../plumbing/errors.js';
import { phoneKey } from '../accounts/users.js';
import { payments } from '../payments/tables.js';
import { withoutNotice } from './ending.js';
import { closedInvitation } from './invitations.js';
import {
  changeTenancy,
  isPartyTo,
  otherPartyId,
  seatOf,
  tellOtherParty,
  withTenancy,
} from './store.js';
import { rentEntries, tenancies } from './tables.js';

/** What a wrong person recorded or confirmed stays in the book, but no longer as their side's word. */
async function disownEntries({ db }, { id }, role) {
  const typedIn = and(eq(rentEntries.tenancyId, id), ne(rentEntries.kind, 'card'));
  await db
    .update(rentEntries)
    .set({ recordedBy: null })
    .where(and(typedIn, eq(rentEntries.recordedBy, role)));
  if (role === 'landlord') await db.update(rentEntries).set({ status: 'recorded' }).where(typedIn);
}

export const removeOtherParty = (services, user, { id }) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    if (!tenancy.isCreator) throw notAllowed('Only whoever entered the tenancy can remove someone');
    if (!tenancy.isShared) throw conflict('wrong_state', 'Nobody else shares this tenancy');
    const role = otherRole(tenancy.role);
    const paidByThem = and(
      eq(payments.userId, otherPartyId(tenancy)),
      eq(payments.tenancyId, id),
      ne(payments.status, 'failed'),
    );
    if (await services.db.$count(payments, paidByThem)) {
      throw conflict('tenant_has_paid', 'A tenant who has paid rent here keeps the book');
    }
    await disownEntries(services, tenancy, role);
    await changeTenancy(services, tenancy, {
      [seatOf(role)]: null,
      ...(tenancy.noticeBy === role && withoutNotice(tenancy)),
    });
    await tellOtherParty(services, tenancy, { kind: 'tenancy_removed' });
  });

/** The other party keeps the book, and one that nobody else has goes with the account. */
export async function leaveTenancies({ db, config }, { user }) {
  await db
    .select({ id: tenancies.id })
    .from(tenancies)
    .where(isPartyTo(user))
    .orderBy(tenancies.id)
    .for('no key update');
  for (const role of Object.keys(ROLES)) {
    const isSeated = eq(tenancies[seatOf(role)], user.id);
    await db.delete(tenancies).where(and(isSeated, isNull(tenancies[seatOf(otherRole(role))])));
    await db
      .update(tenancies)
      .set({
        ...closedInvitation('account_deleted'),
        [seatOf(role)]: null,
        creatorRole: otherRole(role),
      })
      .where(isSeated);
  }
  // These still look pending to their senders, who must not learn that the number had an account.
  await db
    .update(tenancies)
    .set({ inviteeKey: null })
    .where(eq(tenancies.inviteeKey, phoneKey(config, user.phoneE164)));
}
