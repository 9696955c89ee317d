import { formatRupees } from '../basics/rupees.js';
import { formatDate, formatMonth } from '../basics/time.js';
import { countOf } from '../basics/words.js';

const months = (count) => countOf(count, 'month');
const percent = (rise) => (rise ? `${rise}%` : 'none');

const CORRECTIONS = {
  landlordName: (from, to) => `The landlord’s name changes from ${from} to ${to}.`,
  tenantName: (from, to) => `The tenant’s name changes from ${from} to ${to}.`,
  address: (from, to) => `The address changes from ${from} to ${to}.`,
  rent: (from, to) => `The first rent changes from ${formatRupees(from)} to ${formatRupees(to)}.`,
  yearlyRise: (from, to) => `The yearly rise changes from ${percent(from)} to ${percent(to)}.`,
  deposit: (from, to) => `The deposit changes from ${formatRupees(from)} to ${formatRupees(to)}.`,
  startDate: (from, to) => `The first day changes from ${formatDate(from)} to ${formatDate(to)}.`,
  termMonths: (from, to) => `The term changes from ${months(from)} to ${months(to)}.`,
  lockInMonths: (from, to) => `The lock-in changes from ${months(from)} to ${months(to)}.`,
  noticeMonths: (from, to) => `The notice period changes from ${months(from)} to ${months(to)}.`,
};

const SENTENCES = {
  rent: ({ from, rent }, before) =>
    `From ${formatMonth(from)}, the rent is ${formatRupees(rent)} instead of ${formatRupees(before.rent)}.`,
  maintenance: ({ from, maintenance }, before) =>
    `From ${formatMonth(from)}, maintenance is ${formatRupees(maintenance)} a month instead of ${formatRupees(before.maintenance)}.`,
  due_day: ({ from, dueDay }, before) =>
    `From ${formatMonth(from)}, rent is due on day ${dueDay} of the month instead of day ${before.dueDay}.`,
  deposit: ({ amount }, before) =>
    `The tenant has added ${formatRupees(amount)} to the deposit, which makes it ${formatRupees(before.deposit + amount)}.`,
  last_day: ({ lastDay }) => `The last day is ${formatDate(lastDay)}, and rent stops with it.`,
  stay_on({ rent }, { nextMonth }) {
    const stays =
      'After its term the tenancy runs from month to month, until either side gives notice.';
    if (!rent) return stays;
    return nextMonth
      ? [stays, `From ${formatMonth(nextMonth)}, the rent is ${formatRupees(rent)}.`]
      : `After its term the tenancy runs from month to month at ${formatRupees(rent)}, until either side gives notice.`;
  },
  call_off: () => 'The tenancy is called off, and no rent is owed.',
  correction: (terms, before) =>
    Object.keys(CORRECTIONS)
      .filter((name) => name in terms)
      .map((name) => CORRECTIONS[name](before[name], terms[name])),
};

/** @returns {string[]} What a change does once agreed, a sentence for each term. */
export const describeChange = ({ kind, terms, before }) => [SENTENCES[kind](terms, before)].flat();
