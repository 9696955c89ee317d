import { canMove } from '#domain/basics/lifecycle.js';
import { lastDayOfTerm } from '#domain/basics/months.js';
import { formatDate, istDate } from '#domain/basics/time.js';
import { TENANCY_LIFECYCLE, lastDaysByNotice } from '#domain/tenancies/ending.js';
import { noticeSchema } from '#domain/tenancies/input.js';
import { otherRole } from '#domain/tenancies/parties.js';
import { useNow } from '../../hooks/useNow';
import { DateField, Timeline } from '../kit';
import { ActionButton, FormButton } from './ActionButtons';
import { DepositStatement } from './DepositStatement';

const WITHDRAWAL_QUESTION = {
  title: 'Withdraw your notice?',
  message: 'The tenancy and its rent then run to the end of the term.',
  confirmTitle: 'Yes, withdraw it',
};

function milestonesOf({ startDate, lockInMonths, noticeOn, noticeBy, endDate }, today) {
  const dates = {
    'First day': startDate,
    'Lock-in ends': lockInMonths > 0 && lastDayOfTerm(startDate, lockInMonths),
    [`Notice from the ${noticeBy}`]: noticeOn,
    'Last day': endDate,
  };
  const steps = Object.entries(dates)
    .filter(([, date]) => date)
    .sort(([, a], [, b]) => a.localeCompare(b))
    .map(([title, date]) => ({ title, detail: formatDate(date), isDone: date <= today }));
  const next = steps.find(({ isDone }) => !isDone);
  return steps.map((step) => ({ ...step, isCurrent: step === next }));
}

function GiveNotice({ tenancy, today }) {
  const { id, role, isShared } = tenancy;
  const { min: earliest, max } = lastDaysByNotice(tenancy, today);
  const telling = isShared
    ? `We tell your ${otherRole(role)} at once.`
    : `Your ${otherRole(role)} does not share this book, so tell them in writing yourself.`;
  const form = {
    message: `Given the lock-in and notice period, the earliest last day is ${formatDate(earliest)}. A part month is charged by the day. ${telling}`,
    schema: noticeSchema,
    defaults: { lastDay: earliest },
    submitTitle: 'Confirm notice',
  };
  return (
    <FormButton
      title="Give notice"
      form={form}
      action={{ id, path: 'notice', done: 'Notice given' }}
    >
      {(control) => (
        <DateField
          control={control}
          name="lastDay"
          label="Last day"
          isRequired
          min={earliest}
          max={max}
        />
      )}
    </FormButton>
  );
}

export function Ending({ tenancy }) {
  const { id, role, status, noticeBy } = tenancy;
  const today = istDate(useNow());
  const can = (move) => canMove(TENANCY_LIFECYCLE, status, move, role);
  return (
    <>
      <Timeline steps={milestonesOf(tenancy, today)} />
      {can('giveNotice') && !tenancy.renewalId && <GiveNotice tenancy={tenancy} today={today} />}
      {can('withdrawNotice') && noticeBy === role && (
        <ActionButton
          kind="secondary"
          title="Withdraw notice"
          question={WITHDRAWAL_QUESTION}
          action={{ id, method: 'DELETE', path: 'notice', done: 'Notice withdrawn' }}
        />
      )}
      <DepositStatement tenancy={tenancy} isSettling={can('settleDeposit')} today={today} />
    </>
  );
}
