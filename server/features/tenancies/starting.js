import { eq } from 'drizzle-orm';
import { addDays } from '#domain/basics/time.js';
import { isCalledOff } from '#domain/tenancies/ending.js';
import { termsOf } from '#domain/tenancies/input.js';
import { ROLES, canDelete } from '#domain/tenancies/parties.js';
import { nextReminderAt } from '#domain/tenancies/reminders.js';
import { dayOfMonth, periodOn, termEndOf } from '#domain/tenancies/schedule.js';
import { conflict, invalid } from '../../plumbing/errors.js';
import { holdAccount, withAccountHeld } from '../accounts/hold.js';
import { findAgreement } from '../agreements/records.js';
import { listings } from '../listings/tables.js';
import { openBook } from './books.js';
import { openInvitation } from './invitations.js';
import {
  carryDeposit,
  depositLeftIn,
  holdRenewed,
  refuseIfRenewed,
  returnDeposit,
} from './renewals.js';
import {
  findTenancy,
  otherPartyId,
  requireMove,
  requireRoomForTenancy,
  seatOf,
  withTenancy,
} from './store.js';
import { tenancies } from './tables.js';

export const createTenancy = (services, user, { role, otherPhone, ...terms }) =>
  withAccountHeld(services, user, async (services) => {
    const values = {
      ...terms,
      [seatOf(role)]: user.id,
      creatorRole: role,
      dueDay: terms.dueDay ?? (terms.isFirstMonthByDay ? 1 : dayOfMonth(terms.startDate)),
      maintenance: terms.maintenance ?? 0,
      steps: [],
      endDate: termEndOf(terms),
      createdAt: services.clock.now(),
    };
    await requireRoomForTenancy(services, user, values);
    const [tenancy] = await services.db
      .insert(tenancies)
      .values({ ...values, remindAt: nextReminderAt(values, values.createdAt) })
      .returning();
    if (otherPhone) await openInvitation(services, user, tenancy, otherPhone);
    return tenancy;
  });

/** The side that the requester's name, or else the agreement's listing, puts them on. */
async function roleIn({ db }, agreement, user) {
  const named = Object.keys(ROLES).filter(
    (role) => agreement[`${role}Name`].toLowerCase() === user.name?.toLowerCase(),
  );
  if (named.length === 1) return named[0];
  const [listing] = await db
    .select({ ownerId: listings.ownerId })
    .from(listings)
    .where(eq(listings.id, agreement.listingId));
  if (listing) return listing.ownerId === user.id ? 'landlord' : 'tenant';
  throw invalid({ role: 'Say whether you are the tenant or the landlord' });
}

/** An agreement has one tenancy, so asking again gives the same one. */
export const startFromAgreement = (services, user, agreementId, { role }) =>
  withAccountHeld(services, user, async (services) => {
    const agreement = await findAgreement(services, { id: user.id }, agreementId, 'update');
    if (agreement.status !== 'delivered') {
      throw conflict('wrong_state', 'A tenancy can start once its agreement is delivered');
    }
    const [started] = await services.db
      .select()
      .from(tenancies)
      .where(eq(tenancies.agreementId, agreementId));
    if (started) return { id: started.id, isNew: false };
    const { id } = await createTenancy(services, user, {
      ...termsOf(agreement),
      agreementId,
      listingId: agreement.listingId,
      role: role ?? (await roleIn(services, agreement, user)),
    });
    return { id, isNew: true };
  });

/** It goes on from the last month's terms. */
export const renewTenancy = (services, user, id, { rent, termMonths }) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    requireMove(tenancy, 'renew');
    await refuseIfRenewed(services, user, tenancy, 'This tenancy already has a renewal');
    const { role, isShared, endDate, landlordPan, listingId, isFirstMonthByDay } = tenancy;
    const other = isShared ? await holdAccount(services, otherPartyId(tenancy)) : null;
    if (isCalledOff(tenancy) || (other && !other.phoneE164)) {
      throw conflict('wrong_state', 'This tenancy cannot be renewed');
    }
    const { dueDay, maintenance } = periodOn(tenancy, endDate);
    return createTenancy(services, user, {
      ...termsOf(tenancy),
      ...{ role, dueDay, maintenance, landlordPan, listingId, isFirstMonthByDay, rent, termMonths },
      coTenants: tenancy.coTenants,
      coOwners: tenancy.coOwners,
      renewsId: id,
      isOffer: isShared,
      deposit: await (isShared ? depositLeftIn : carryDeposit)(services, tenancy),
      startDate: addDays(endDate, 1),
      lockInMonths: 0,
      noticeMonths: Math.min(tenancy.noticeMonths, termMonths),
      otherPhone: other?.phoneE164,
    });
  });

/** For a tenancy entered by mistake. A renewal's deposit goes back, unless another book has it. */
export const deleteTenancy = (services, user, id) =>
  withAccountHeld(services, user, async (services) => {
    const renewed = await holdRenewed(services, await findTenancy(services, user, id));
    await withTenancy(services, user, id, async (services, tenancy) => {
      if (!canDelete(await openBook(services, tenancy))) {
        throw conflict('wrong_state', 'A tenancy that is shared or has card payments is kept');
      }
      const { isOffer, isParted, isCopy, depositCarried } = tenancy;
      const isHeldElsewhere = isOffer || isParted || isCopy || depositCarried > 0;
      if (renewed && !isHeldElsewhere) await returnDeposit(services, renewed);
      await services.db.delete(tenancies).where(eq(tenancies.id, id));
    });
  });
