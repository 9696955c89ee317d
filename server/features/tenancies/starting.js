import { eq } from 'drizzle-orm';
import { termsOf } from '#domain/tenancies/input.js';
import { ROLES, canDelete } from '#domain/tenancies/parties.js';
import { nextReminderAt } from '#domain/tenancies/reminders.js';
import { dayOfMonth, termEndOf } from '#domain/tenancies/schedule.js';
import { conflict, invalid } from '../../plumbing/errors.js';
import { withAccountHeld } from '../accounts/hold.js';
import { findAgreement } from '../agreements/records.js';
import { listings } from '../listings/tables.js';
import { openBook } from './books.js';
import { openInvitation } from './invitations.js';
import {
  changeTenancy,
  requireRoomForTenancy,
  seatOf,
  tellOtherParty,
  withTenancy,
} from './store.js';
import { tenancies } from './tables.js';

export const createTenancy = (services, user, { role, otherPhone, ...terms }) =>
  withAccountHeld(services, user, async (services) => {
    await requireRoomForTenancy(services, user);
    const values = {
      ...terms,
      [seatOf(role)]: user.id,
      creatorRole: role,
      dueDay: terms.dueDay ?? dayOfMonth(terms.startDate),
      endDate: termEndOf(terms),
      createdAt: services.clock.now(),
    };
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

export const setPan = (services, user, { id, landlordPan }) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    if (landlordPan === tenancy.landlordPan) return;
    await changeTenancy(services, tenancy, { landlordPan });
    await tellOtherParty(services, tenancy, { kind: 'tenancy_pan_changed' });
  });

/** For a tenancy entered by mistake. */
export const deleteTenancy = (services, user, id) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    if (!canDelete(await openBook(services, tenancy))) {
      throw conflict('wrong_state', 'A tenancy that is shared or has card payments is kept');
    }
    await services.db.delete(tenancies).where(eq(tenancies.id, id));
  });
