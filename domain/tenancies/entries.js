import { addMonths } from '../basics/months.js';
import { addDays, formatDate, istDate } from '../basics/time.js';
import { isKeptAlone, otherRole, writesForLandlord } from './parties.js';
import { earliestOf, latestOf } from './schedule.js';

export const MAX_ENTRIES = 1000;

/** What each side can write even in a full book, so that neither can silence the other. */
const KEPT_FOR_EACH_SIDE = 200;

const MOST_MONTHS_EARLY = 12;

/**
 * An entry is never changed or removed: it is confirmed, disputed, or cancelled by its opposite.
 * `receiver` is the side whose word can stop it from counting, by disputing it.
 */
export const ENTRY_KINDS = {
  card: { label: 'Credit card', pays: true, receiver: 'landlord' },
  outside: { label: 'Paid outside the app', pays: true, receiver: 'landlord' },
  tax_withheld: { label: 'Tax withheld (TDS)', pays: true, receiver: 'landlord' },
  from_deposit: {
    label: 'Taken from the deposit',
    pays: true,
    isOfDeposit: true,
    receiver: 'landlord',
  },
  waiver: { label: 'Waived', isLandlords: true, receiver: 'landlord' },
  charge: { label: 'Bill', isLandlords: true },
  deduction: { label: 'Deduction', isLandlords: true, isOfDeposit: true },
  deposit_return: {
    label: 'Deposit returned',
    isLandlords: true,
    isOfDeposit: true,
    receiver: 'tenant',
  },
};

const labelsOf = (...kinds) =>
  Object.fromEntries(kinds.map((kind) => [kind, ENTRY_KINDS[kind].label]));

export const RENT_KINDS = labelsOf('outside', 'tax_withheld', 'from_deposit', 'waiver');
export const DEPOSIT_KINDS = labelsOf('deduction', 'deposit_return');

export const MODES = { upi: 'UPI', bank_transfer: 'Bank transfer', cash: 'Cash', cheque: 'Cheque' };

export const sumOf = (rows, name) => rows.reduce((total, row) => total + row[name], 0);

export const totalOf = (rows) => sumOf(rows, 'amount');

export const ofKind = (wanted, entries) => entries.filter(({ kind }) => kind === wanted);

/** Marks each entry that a later one takes back, and whether that is disputed. */
export function withReversals(entries) {
  const reversals = new Map(entries.map((entry) => [entry.reversesId, entry]));
  return entries.map((entry) => ({
    ...entry,
    isReversed: reversals.has(entry.id),
    isReversalDisputed: reversals.get(entry.id)?.status === 'disputed',
  }));
}

/** Whether an entry has gone through, and nothing has taken it back. */
export const stands = (entry) =>
  entry.status !== 'pending' && !entry.reversesId && !entry.isReversed;

export const isDisputed = (entry) => stands(entry) && entry.status === 'disputed';

/** Its receiver says that it never came. Chaabi gives no verdict, so any other dispute only marks. */
export const isDenied = (entry) =>
  isDisputed(entry) && entry.disputedBy === ENTRY_KINDS[entry.kind].receiver;

/** A post-dated cheque counts from its date. */
export const countsOn = (day, entry) => stands(entry) && !isDenied(entry) && entry.date <= day;

/** The days that an entry can bear. A token may be paid long before moving in. */
export function entryDateRange({ startDate, endDate, createdAt }, today, mode) {
  return {
    min: addMonths(earliestOf(startDate, istDate(createdAt)), -MOST_MONTHS_EARLY),
    max: mode === 'cheque' ? latestOf(endDate, addMonths(today, 12)) : today,
  };
}

export function entryDateProblem(tenancy, today, { date, mode }) {
  const { min, max } = entryDateRange(tenancy, today, mode);
  if (date < min) return `That is long before this tenancy. Choose a day from ${formatDate(min)}.`;
  if (date <= max) return undefined;
  return max === today ? 'Choose today or an earlier day' : `Choose a day up to ${formatDate(max)}`;
}

/** Electricity between two readings, to the nearest rupee. */
export const meteredAmount = ({ from, to, rate }) =>
  Math.round((Math.round((to - from) * 100) * Math.round(rate * 100)) / 10_000);

export const canRecord = (tenancy, kind) =>
  !tenancy.isOffer && (!ENTRY_KINDS[kind].isLandlords || writesForLandlord(tenancy));

export function hasRoomFor({ entries, role }, count) {
  const own = entries.filter(({ recordedBy }) => recordedBy !== otherRole(role));
  return entries.length + count <= MAX_ENTRIES || own.length + count <= KEPT_FOR_EACH_SIDE;
}

/** Confirming also ends one's own dispute. */
export const canConfirm = ({ role }, entry) =>
  !entry.isReversed &&
  (entry.status === 'disputed'
    ? entry.disputedBy === role
    : role === 'landlord' && stands(entry) && entry.status === 'recorded');

/** Whoever leaves a dispute this long stands by their entry. It stays marked. */
const DAYS_TO_ANSWER = 14;

export const isFreshlyDisputed = ({ status, answeredAt, isReversed }, today) =>
  status === 'disputed' && !isReversed && today < addDays(istDate(answeredAt), DAYS_TO_ANSWER);

/** Whether the other side has said something of an entry that this side has yet to answer. */
export const awaitsAnswerFrom = (role, entry, today) =>
  entry.status === 'disputed'
    ? entry.disputedBy !== role && isFreshlyDisputed(entry, today)
    : role === 'landlord' && entry.status === 'recorded' && stands(entry) && entry.date <= today;

/**
 * What the gateway did is beyond dispute, except whose account a tenant typed in. Whoever joins a
 * book is not bound by what someone before them confirmed, or was paid.
 */
export function canDispute({ role, isCreator, sharedAt }, entry) {
  const { kind, status, recordedBy } = entry;
  const isRefund = kind === 'card' && !recordedBy;
  if (recordedBy === role || entry.isReversed || isRefund) return false;
  if (status === 'pending' || status === 'disputed') return false;
  if (!isCreator && (entry.answeredAt ?? entry.createdAt) < sharedAt) return true;
  return !entry.disputedBy && (status === 'recorded' || (role === 'tenant' && kind !== 'card'));
}

/** A card payment is undone by its refund. Its payer can withdraw one that the landlord denies. */
export function canReverse(tenancy, entry) {
  if (!stands(entry) || (entry.kind === 'card' && !isDenied(entry))) return false;
  if (entry.recordedBy === tenancy.role) return true;
  if (entry.kind === 'card') return false;
  return tenancy.isShared ? tenancy.role === 'landlord' : isKeptAlone(tenancy);
}
