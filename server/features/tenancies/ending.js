import { and, eq, or } from 'drizzle-orm';
import { addDays, formatDate } from '#domain/basics/time.js';
import { depositStatementOf, earliestLastDay } from '#domain/tenancies/ending.js';
import { termsOf } from '#domain/tenancies/input.js';
import { termEndOf } from '#domain/tenancies/schedule.js';
import { conflict, invalid, notAllowed } from '../../plumbing/errors.js';
import { holdAccount } from '../accounts/hold.js';
import { openBook } from './books.js';
import { isInvited } from './invitations.js';
import { createTenancy } from './starting.js';
import {
  changeTenancy,
  isPartyTo,
  otherPartyId,
  requireMove,
  tellOtherParty,
  today,
  withTenancy,
} from './store.js';
import { tenancies } from './tables.js';

export const withoutNotice = (tenancy) => ({
  noticeBy: null,
  noticeOn: null,
  endDate: termEndOf(tenancy),
});

export const giveNotice = (services, user, { id, lastDay }) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    requireMove(tenancy, 'giveNotice');
    await refuseIfRenewed(services, user, tenancy, 'Decline the renewal, or give notice on it');
    const noticeOn = today(services);
    const [earliest, latest] = [earliestLastDay(tenancy, noticeOn), termEndOf(tenancy)];
    const endDate = lastDay ?? earliest;
    if (endDate < earliest || endDate > latest) {
      throw invalid({
        lastDay: `Choose a day from ${formatDate(earliest)} to ${formatDate(latest)}`,
      });
    }
    await changeTenancy(services, tenancy, { noticeBy: tenancy.role, noticeOn, endDate });
    await tellOtherParty(services, tenancy, {
      kind: 'tenancy_notice',
      values: { lastDay: endDate },
    });
  });

export const withdrawNotice = (services, user, { id }) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    requireMove(tenancy, 'withdrawNotice');
    if (tenancy.noticeBy !== tenancy.role) throw notAllowed('Only its giver can withdraw a notice');
    await changeTenancy(services, tenancy, withoutNotice(tenancy));
    await tellOtherParty(services, tenancy, {
      kind: 'tenancy_notice_withdrawn',
      values: { lastDay: termEndOf(tenancy) },
    });
  });

/** The id of the term that follows, if this user has it or is invited to it. */
export async function renewalIdOf(services, user, { id }) {
  const [renewal] = await services.db
    .select({ id: tenancies.id })
    .from(tenancies)
    .where(and(eq(tenancies.renewsId, id), or(isPartyTo(user), isInvited(services, user))));
  return renewal?.id ?? null;
}

export async function refuseIfRenewed(services, user, tenancy, message) {
  if (await renewalIdOf(services, user, tenancy)) throw conflict('already_renewed', message);
}

/**
 * A renewal is a new tenancy from the next day, which the other party accepts or declines. It takes
 * over what the landlord still holds of the deposit.
 */
export const renewTenancy = (services, user, id, { rent, termMonths }) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    requireMove(tenancy, 'renew');
    await refuseIfRenewed(services, user, tenancy, 'This tenancy already has a renewal');
    const { months, entries } = await openBook(services, tenancy);
    const other = tenancy.isShared ? await holdAccount(services, otherPartyId(tenancy)) : null;
    const { role, dueDay, landlordPan, listingId } = tenancy;
    return createTenancy(services, user, {
      ...termsOf(tenancy),
      ...{ role, dueDay, landlordPan, listingId, rent, termMonths },
      renewsId: id,
      deposit: Math.max(0, depositStatementOf(tenancy, months, entries).balance),
      startDate: addDays(tenancy.endDate, 1),
      lockInMonths: 0,
      noticeMonths: Math.min(tenancy.noticeMonths, termMonths),
      otherPhone: other?.phoneE164,
    });
  });
