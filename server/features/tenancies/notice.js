import { formatDate } from '#domain/basics/time.js';
import { lastDaysByNotice } from '#domain/tenancies/ending.js';
import { plannedEndOf, termEndOf } from '#domain/tenancies/schedule.js';
import { invalid, notAllowed } from '../../plumbing/errors.js';
import { reviseTerms } from './proposals.js';
import { refuseIfRenewed } from './renewals.js';
import { requireMove, tellOtherParty, today, withTenancy } from './store.js';

export const undoNotice = (services, tenancy) =>
  reviseTerms(services, tenancy, 'ending', {
    noticeBy: null,
    noticeOn: null,
    endDate: plannedEndOf(tenancy),
  });

export const giveNotice = (services, user, { id, lastDay }) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    requireMove(tenancy, 'giveNotice');
    await refuseIfRenewed(services, user, tenancy, 'Decline the renewal, or give notice on it');
    const noticeOn = today(services);
    const { min, max } = lastDaysByNotice(tenancy, noticeOn);
    const endDate = lastDay ?? min;
    if (endDate < min || endDate > max) {
      throw invalid({ lastDay: `Choose a day from ${formatDate(min)} to ${formatDate(max)}` });
    }
    await reviseTerms(services, tenancy, 'ending', { noticeBy: tenancy.role, noticeOn, endDate });
    await tellOtherParty(services, tenancy, {
      kind: 'tenancy_notice',
      values: { lastDay: endDate },
    });
  });

export const withdrawNotice = (services, user, { id }) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    requireMove(tenancy, 'withdrawNotice');
    if (tenancy.noticeBy !== tenancy.role) throw notAllowed('Only its giver can withdraw a notice');
    await undoNotice(services, tenancy);
    await tellOtherParty(services, tenancy, {
      kind: 'tenancy_notice_withdrawn',
      variant: tenancy.isMonthToMonth ? 'month_to_month' : null,
      values: { lastDay: termEndOf(tenancy) },
    });
  });
