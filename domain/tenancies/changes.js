// How two parties change a tenancy's terms: one proposes, and the other accepts.
import { LONGER_THAN_TERM } from '../agreements/input.js';
import { addMonths } from '../basics/months.js';
import { formatRupees } from '../basics/rupees.js';
import { addDays, formatDate, formatMonth } from '../basics/time.js';
import { MAX_DEPOSIT } from '../input/deposits.js';
import { NO_NOTICE, isCalledOff, lastDayProblem, lastDaysByAgreement } from './ending.js';
import {
  NO_END,
  dayOfMonth,
  earliestOf,
  isOpenEnded,
  monthOf,
  periodsOf,
  plannedEndOf,
  termEndOf,
} from './schedule.js';

export const MAX_CHANGES = 300;

/** @type {import('../basics/lifecycle.js').Lifecycle} */
export const CHANGE_LIFECYCLE = {
  noun: 'change',
  states: {
    proposed: { label: 'Proposed', tone: 'waiting' },
    accepted: { label: 'Agreed', tone: 'good' },
    declined: { label: 'Declined', tone: 'bad' },
    withdrawn: { label: 'Withdrawn', tone: 'neutral' },
    replaced: { label: 'Replaced', tone: 'neutral' },
    outdated: { label: 'Out of date', tone: 'neutral' },
  },
  moves: {
    accept: { from: ['proposed'], to: 'accepted', by: ['other'] },
    decline: { from: ['proposed'], to: 'declined', by: ['other'] },
    withdraw: { from: ['proposed'], to: 'withdrawn', by: ['proposer'] },
  },
};

export const sideOf = ({ role }, { proposedBy }) => (role === proposedBy ? 'proposer' : 'other');

/** The periods from which a monthly term can change. */
export const changeablePeriodsOf = (tenancy, today) =>
  periodsOf(tenancy, addMonths(today, 12)).filter(
    ({ from }) => isOpenEnded(tenancy) || from <= tenancy.endDate,
  );

/** The newest agreement on a term holds from its month on, whatever was agreed for later ones. */
const withStep = ({ steps }, name, { from, [name]: value }) => [
  ...steps.filter((step) => !(name in step && step.from >= from)),
  { from, [name]: value },
];

const monthly = (name, label) => ({
  label,
  subject: name,
  problems(tenancy, { from, [name]: value }, today) {
    const periods = changeablePeriodsOf(tenancy, today).filter(({ month }) => month >= from);
    if (periods[0]?.month !== from) {
      return { from: `No month of this tenancy starts in ${formatMonth(from)}` };
    }
    const isAgreedLater = tenancy.steps.some((step) => name in step && step.from > from);
    return periods[0][name] === value && !isAgreedLater && { [name]: 'This is what it is already' };
  },
  before: (tenancy, { from }, today) => ({
    [name]: changeablePeriodsOf(tenancy, today).find(({ month }) => month === from)[name],
  }),
  apply: (tenancy, terms) => ({ steps: withStep(tenancy, name, terms) }),
});

const lastDayOf = (tenancy) => ({ lastDay: isOpenEnded(tenancy) ? null : tenancy.endDate });

const outlastsTerm = (tenancy) => !isOpenEnded(tenancy) && tenancy.endDate > termEndOf(tenancy);

const endingOn = (endDate, today) => ({
  endDate,
  endAgreedOn: today,
  isMonthToMonth: false,
  ...NO_NOTICE,
});

const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

/** Those of some corrected terms that differ from the tenancy's. */
export const differingFrom = (tenancy, terms) =>
  pick(
    terms,
    Object.keys(terms).filter((name) => terms[name] !== undefined && terms[name] !== tenancy[name]),
  );

function correct(tenancy, terms) {
  const { startDate, endDate, dueDay, noticeOn, endAgreedOn, isFirstMonthByDay } = tenancy;
  const corrected = { ...tenancy, ...terms };
  const plannedEnd = plannedEndOf(corrected);
  const isDueOnFirstDay = dueDay === dayOfMonth(startDate) && !isFirstMonthByDay;
  return {
    ...terms,
    dueDay: isDueOnFirstDay ? dayOfMonth(corrected.startDate) : dueDay,
    endDate: endAgreedOn ? endDate : earliestOf(plannedEnd, noticeOn ? endDate : NO_END),
  };
}

function correctionProblems(tenancy, terms) {
  const corrected = { ...tenancy, ...correct(tenancy, terms) };
  if (terms.startDate > corrected.endDate) {
    return { startDate: `Choose a day up to the last one, ${formatDate(corrected.endDate)}` };
  }
  const tooLong = Object.keys(LONGER_THAN_TERM).filter(
    (name) => corrected[name] > corrected.termMonths,
  );
  return tooLong.length > 0 && pick(LONGER_THAN_TERM, tooLong);
}

/**
 * @typedef {object} ChangeKind
 * @property {string} label
 * @property {string} subject One proposal on a subject is open at a time.
 * @property {(tenancy: object, today: string) => boolean} [isPossible]
 * @property {(tenancy: object, terms: object, today: string) => object | false} [problems] By field.
 * @property {(tenancy: object, terms: object, today: string) => object} before What it replaces.
 * @property {(tenancy: object, terms: object, today: string) => object} apply The tenancy's new values.
 */

/** @type {Record<string, ChangeKind>} */
export const CHANGE_KINDS = {
  rent: monthly('rent', 'New rent'),
  maintenance: monthly('maintenance', 'Monthly maintenance'),
  due_day: monthly('dueDay', 'New due day'),
  deposit: {
    label: 'Deposit top-up',
    subject: 'deposit',
    problems: ({ deposit }, { amount }) =>
      deposit + amount > MAX_DEPOSIT && {
        amount: `A deposit can be at most ${formatRupees(MAX_DEPOSIT)}`,
      },
    before: ({ deposit }) => ({ deposit }),
    apply: ({ deposit }, { amount }) => ({ deposit: deposit + amount }),
  },
  last_day: {
    label: 'Agree a last day',
    subject: 'ending',
    problems: (tenancy, { lastDay }, today) =>
      lastDayProblem(lastDay, lastDaysByAgreement(tenancy, today)),
    before: lastDayOf,
    apply: (tenancy, { lastDay }, today) => endingOn(lastDay, today),
  },
  stay_on: {
    label: 'Stay on month to month',
    subject: 'ending',
    isPossible: (tenancy) => !isOpenEnded(tenancy),
    before: (tenancy) => ({
      ...lastDayOf(tenancy),
      ...(outlastsTerm(tenancy) && { nextMonth: firstMonthAfterTerm(tenancy) }),
    }),
    apply: (tenancy, { rent }) => ({
      ...endingOn(NO_END, null),
      isMonthToMonth: true,
      ...(rent && {
        steps: withStep(tenancy, 'rent', { from: firstMonthAfterTerm(tenancy), rent }),
      }),
    }),
  },
  call_off: {
    label: 'Call it off',
    subject: 'ending',
    // A move that falls through is often known only after its day.
    isPossible: ({ startDate }, today) => today < addMonths(startDate, 1),
    before: lastDayOf,
    apply: ({ startDate }, terms, today) => endingOn(addDays(startDate, -1), today),
  },
  correction: {
    label: 'Correct the details',
    subject: 'details',
    problems: correctionProblems,
    before: (tenancy, terms) => pick(tenancy, Object.keys(terms)),
    apply: correct,
  },
};

/** Where the rent for staying on starts. Months already agreed beyond the term keep theirs. */
export function firstMonthAfterTerm(tenancy) {
  const { startDate, endDate, termMonths, isFirstMonthByDay } = tenancy;
  const isBeyond = outlastsTerm(tenancy);
  if (!isBeyond && !isFirstMonthByDay) return monthOf(addMonths(startDate, termMonths));
  const lastDay = isBeyond ? endDate : termEndOf(tenancy);
  const periods = periodsOf({ ...tenancy, ...NO_NOTICE, isMonthToMonth: true }, lastDay);
  return periods.find(({ from }) => from > lastDay).month;
}

export const canPropose = (tenancy, kind, today) =>
  !tenancy.isOffer &&
  !isCalledOff(tenancy) &&
  (CHANGE_KINDS[kind].isPossible?.(tenancy, today) ?? true);

/** A renewal has taken over from the last day, and with the deposit. */
export const clashesWithRenewal = ({ kind, terms }) =>
  ['ending', 'deposit'].includes(CHANGE_KINDS[kind].subject) ||
  ['startDate', 'termMonths', 'deposit'].some((name) => name in terms);

/** Whether a proposal was made on terms that have since changed on this subject. */
export const isOutdatedBy = (subject, { kind }) =>
  kind === 'correction' || ['ending', 'details', CHANGE_KINDS[kind].subject].includes(subject);
