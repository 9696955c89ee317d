import { canMove } from '#domain/basics/lifecycle.js';
import { lastDayOfTerm } from '#domain/basics/months.js';
import { addDays, formatDate, istDate } from '#domain/basics/time.js';
import {
  TENANCY_LIFECYCLE,
  canGiveNotice,
  isCalledOff,
  lastDaysByNotice,
} from '#domain/tenancies/ending.js';
import { noticeSchema } from '#domain/tenancies/input.js';
import { isOpenEnded, termEndOf } from '#domain/tenancies/schedule.js';
import { useNow } from '../../hooks/useNow';
import { DateField, Timeline } from '../kit';
import { ActionButton, FormButton } from './ActionButtons';
import { DepositStatement } from './DepositStatement';

const WITHDRAWAL_QUESTION = {
  title: 'Withdraw your notice?',
  message: 'The tenancy and its rent then run on as before.',
  confirmTitle: 'Yes, withdraw it',
};

const NOTICES = { landlord: 'Notice from the landlord', tenant: 'Notice from the tenant' };

function milestonesOf(tenancy, today) {
  const { startDate, lockInMonths, noticeOn, noticeBy, endAgreedOn, endDate } = tenancy;
  const lockInEnd = lockInMonths > 0 && lastDayOfTerm(startDate, lockInMonths);
  const dates = isCalledOff(tenancy)
    ? { 'Called off': endAgreedOn }
    : {
        'First day': startDate,
        'Lock-in ends': lockInEnd <= endDate && lockInEnd,
        'Month to month from': tenancy.isMonthToMonth && addDays(termEndOf(tenancy), 1),
        [NOTICES[noticeBy]]: noticeOn,
        'Last day agreed': endAgreedOn,
        'Last day': !isOpenEnded(tenancy) && endDate,
      };
  const steps = Object.entries(dates)
    .filter(([, date]) => date)
    .sort(([, a], [, b]) => a.localeCompare(b))
    .map(([title, date]) => ({ title, detail: formatDate(date), isDone: date <= today }));
  const next = steps.find(({ isDone }) => !isDone);
  return steps.map((step) => ({ ...step, isCurrent: step === next }));
}

function noticeForm(tenancy, today) {
  const range = lastDaysByNotice(tenancy, today);
  const telling = tenancy.isShared
    ? 'We tell the other party at once. An earlier day needs their agreement, under Change the terms.'
    : 'The other party does not share this book, so tell them in writing yourself.';
  return {
    message: `Given the lock-in and notice period, the earliest last day is ${formatDate(range.min)}. A part month is charged by the day. ${telling}`,
    schema: noticeSchema,
    defaults: { lastDay: range.min },
    fields: (control) => (
      <DateField control={control} name="lastDay" label="Last day" isRequired {...range} />
    ),
    submitTitle: 'Confirm notice',
    action: { id: tenancy.id, path: 'notice', done: 'Notice given' },
  };
}

export function Ending({ tenancy }) {
  const { id, role, status, noticeBy } = tenancy;
  const today = istDate(useNow());
  const can = (move) => !tenancy.isOffer && canMove(TENANCY_LIFECYCLE, status, move, role);
  return (
    <>
      <Timeline steps={milestonesOf(tenancy, today)} />
      {canGiveNotice(tenancy, today) && !tenancy.renewalId && (
        <FormButton title="Give notice" form={(today) => noticeForm(tenancy, today)} />
      )}
      {can('withdrawNotice') && noticeBy === role && (
        <ActionButton
          kind="secondary"
          title="Withdraw notice"
          question={WITHDRAWAL_QUESTION}
          action={{ id, method: 'DELETE', path: 'notice', done: 'Notice withdrawn' }}
        />
      )}
      <DepositStatement tenancy={tenancy} isSettling={can('settleDeposit')} />
    </>
  );
}
