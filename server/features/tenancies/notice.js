import {
  canGiveNotice,
  lastDayProblem,
  lastDaysByNotice,
  withoutNotice,
} from '#domain/tenancies/ending.js';
import { NO_END } from '#domain/tenancies/schedule.js';
import { invalid, notAllowed } from '../../plumbing/errors.js';
import { reviseTerms } from './proposals.js';
import { refuseIfRenewed } from './renewals.js';
import { requireMove, tellOtherParty, today, withTenancy } from './store.js';

export const undoNotice = (services, tenancy) =>
  reviseTerms(services, tenancy, 'ending', withoutNotice(tenancy));

const noticeOf = ({ noticeBy, noticeOn, endDate }) => noticeOn && { noticeBy, noticeOn, endDate };

export const giveNotice = (services, user, { id, lastDay }) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    const noticeOn = today(services);
    if (!canGiveNotice(tenancy, noticeOn)) requireMove(tenancy, 'giveNotice');
    await refuseIfRenewed(services, user, tenancy, 'Decline the renewal, or give notice on it');
    const allowed = lastDaysByNotice(tenancy, noticeOn);
    const endDate = lastDay ?? allowed.min;
    const problem = lastDayProblem(endDate, allowed);
    if (problem) throw invalid(problem);
    await reviseTerms(services, tenancy, 'ending', {
      noticeBy: tenancy.role,
      noticeOn,
      endDate,
      earlierNotice: noticeOf(tenancy),
    });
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
    const { endDate } = withoutNotice(tenancy);
    await tellOtherParty(services, tenancy, {
      kind: 'tenancy_notice_withdrawn',
      variant: endDate === NO_END ? 'month_to_month' : null,
      values: { lastDay: endDate },
    });
  });
