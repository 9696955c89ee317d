// A random life of a shared tenancy. Each move changes the model and says what the product must now
// be asked to do, or gives nothing if the manual does not allow it today.
import { createRandom } from '../../../dev/tools/random.js';
import {
  daysAfter,
  earliest,
  endOfMonths,
  latest,
  monthsAfter,
  monthsOf,
  termEndOf,
} from './calendar.js';
import { figuresOf, isDenied, sum } from './figures.js';

const SIDES = ['tenant', 'landlord'];
const OF_DEPOSIT = ['deduction', 'deposit_return', 'from_deposit'];

export const otherSide = (side) => SIDES.find((each) => each !== side);

function newBook(terms, creator, today) {
  const empty = { agreed: [], entries: [], carried: 0, notices: [] };
  return { ...terms, ...empty, creator, enteredOn: today, lastDay: termEndOf(terms) };
}

const isCalledOff = (book) => book.isEndAgreed && book.lastDay < book.startDate;
const hasEnded = (book, today) =>
  Boolean(book.lastDay) && (book.lastDay < today || isCalledOff(book));
const isOnNotice = (book) => book.isEndAgreed || book.notices.length > 0;
const isExpiring = (book, today) =>
  !book.staysOn &&
  !isOnNotice(book) &&
  today >= latest(book.startDate, daysAfter(book.lastDay, -45));

/** Often all of it, since exact sums are where the edges are. */
const upTo = (random, most) => (random.chance(0.5) ? most : random.int(1, most));

function write({ book, today }, by, body, more) {
  book.entries.push({ date: today, ...body, ...more, by, isConfirmed: by === 'landlord' });
  return { act: 'write', by, body };
}

function agree({ book }, name, from, value) {
  const kept = book.agreed.filter((step) => step.name !== name || step.from < from);
  book.agreed = [...kept, { name, from, value }];
}

const endOn = (book, lastDay) =>
  Object.assign(book, { lastDay, notices: [], staysOn: !lastDay, isEndAgreed: Boolean(lastDay) });

const monthly = (kind, name, valueOf) => (now) => {
  const { book, random, figures } = now;
  const row = random.pick(figures.months);
  const value = valueOf(random);
  if (row.from > (book.lastDay ?? row.from) || row.terms[name] === value) return undefined;
  return [{ kind, from: row.month, [name]: value }, () => agree(now, name, row.month, value)];
};

/** Each gives a proposal, and what accepting it does. */
const CHANGES = [
  monthly('rent', 'rent', (random) => random.int(9000, 31_000)),
  monthly('maintenance', 'maintenance', (random) => random.pick([0, 750, 2100])),
  monthly('due_day', 'dueDay', (random) => random.int(1, 31)),
  ({ book, random, isRenewed }) => {
    const amount = random.int(1, 20_000);
    return !isRenewed && [{ kind: 'deposit', amount }, () => (book.deposit += amount)];
  },
  ({ book, random, today, isRenewed }) => {
    const lastDay = latest(book.startDate, daysAfter(today, random.int(-60, 90)));
    return !isRenewed && [{ kind: 'last_day', lastDay }, () => endOn(book, lastDay)];
  },
  (now) => {
    const { book, random, isRenewed } = now;
    if (isRenewed || !book.lastDay) return undefined;
    const rent = random.pick([undefined, 23_500]);
    const after = latest(book.lastDay, termEndOf(book));
    const staying = monthsOf({ ...book, lastDay: null }, monthsAfter(after, 1));
    const isInTerm = after === termEndOf(book) && !book.isFirstMonthByDay;
    const { month } = isInTerm
      ? staying[book.termMonths]
      : staying.find(({ from }) => from > after);
    const accept = () => endOn(book, null) && rent && agree(now, 'rent', month, rent);
    return [{ kind: 'stay_on', rent }, accept];
  },
  ({ book, today, isRenewed }) =>
    !isRenewed &&
    today < monthsAfter(book.startDate, 1) && [
      { kind: 'call_off' },
      () => endOn(book, daysAfter(book.startDate, -1)),
    ],
  ({ book, random }) => {
    const rent = book.rent + random.pick([-500, 1000]);
    return [{ kind: 'correction', rent }, () => (book.rent = rent)];
  },
];

const pickEntry = ({ book, random }, test) => {
  const found = book.entries.filter((entry) => !entry.isOnItsWay && test(entry));
  return found.length > 0 ? random.pick(found) : undefined;
};

const openMonth = ({ random, figures }) => {
  const open = figures.months.filter(({ left }) => left > 0).slice(0, 4);
  return open.length > 0 ? random.pick(open) : undefined;
};

const MOVES = {
  payMonth(now) {
    const { random, by } = now;
    const row = openMonth(now);
    const how = random.pick([{ kind: 'outside', mode: 'upi' }, { kind: 'tax_withheld' }]);
    return row && write(now, by, { ...how, month: row.month, amount: upTo(random, row.left) });
  },
  payAnything(now) {
    const { random, by, today } = now;
    const cheque = { mode: 'cheque', date: daysAfter(today, random.int(1, 50)) };
    const how = random.pick([{ mode: 'cash' }, { mode: 'bank_transfer' }, cheque]);
    return write(now, by, { kind: 'outside', ...how, amount: random.int(1, 70_000) });
  },
  payByCard(now) {
    const { book, random } = now;
    const row = openMonth(now);
    if (!row) return undefined;
    const amount = Math.max(100, Math.floor(upTo(random, row.left) / 100) * 100);
    const isTyped = random.chance(0.5);
    const isOnItsWay = now.cardsCanWait && random.chance(0.3);
    const move = write(
      now,
      'tenant',
      { kind: 'card', month: row.month, amount },
      { isTyped, isOnItsWay },
    );
    book.entries.at(-1).isConfirmed = !isTyped;
    return { ...move, act: 'card', isTyped, isOnItsWay };
  },
  settleCard({ book }) {
    const entry = book.entries.find(({ isOnItsWay }) => isOnItsWay);
    return entry && { act: 'settle', entry: Object.assign(entry, { isOnItsWay: false }) };
  },
  refund(now) {
    const entry = pickEntry(now, ({ kind, isTakenBack }) => kind === 'card' && !isTakenBack);
    return entry && { act: 'refund', entry: Object.assign(entry, { isTakenBack: true }) };
  },
  payFromDeposit(now) {
    const { random, by, figures, isRenewed } = now;
    const row = openMonth(now);
    if (!row || isRenewed || figures.balance <= 0) return undefined;
    const amount = upTo(random, Math.min(row.left, figures.balance));
    return write(now, by, {
      kind: 'from_deposit',
      amount,
      month: random.pick([row.month, undefined]),
    });
  },
  bill(now) {
    const { random, figures } = now;
    const rows = figures.months.filter(({ due }) => due > 0);
    if (rows.length === 0) return undefined;
    const { month } = random.pick(rows.slice(0, 14));
    const units = random.int(1, 300);
    const bill = random.chance(0.5)
      ? { amount: units * 8, note: 'Water' }
      : { meter: { from: 4000, to: 4000 + units, rate: 8 } };
    const move = write(now, 'landlord', { month, ...bill }, { kind: 'charge', amount: units * 8 });
    return { ...move, act: 'bill' };
  },
  waive(now) {
    const rows = now.figures.months.filter((row) => row.due + row.charges > row.waived);
    if (rows.length === 0) return undefined;
    const { month, due, charges, waived } = now.random.pick(rows);
    const amount = upTo(now.random, due + charges - waived);
    return write(now, 'landlord', { kind: 'waiver', month, amount });
  },
  settleDeposit(now) {
    const { book, random, today, figures, isRenewed } = now;
    const isEnding = hasEnded(book, today) || isOnNotice(book) || isExpiring(book, today);
    const most = isEnding ? figures.balance : figures.credit;
    if (isRenewed || most <= 0) return undefined;
    const kind = isEnding ? random.pick(['deduction', 'deposit_return']) : 'deposit_return';
    const amount = upTo(random, most);
    const ofCredit = Math.min(amount, figures.credit);
    return {
      ...write(now, 'landlord', { kind, amount, note: 'Settled' }, { ofCredit }),
      act: 'deposit',
    };
  },
  dispute(now) {
    const entry = pickEntry(
      now,
      ({ kind, by, isTyped, isConfirmed, isTakenBack, wasDisputed }) =>
        !isTakenBack &&
        !wasDisputed &&
        (by === 'landlord' || !isConfirmed) &&
        (kind !== 'card' || isTyped),
    );
    if (!entry) return undefined;
    Object.assign(entry, { disputedBy: otherSide(entry.by), wasDisputed: true });
    return { act: 'dispute', by: entry.disputedBy, entry };
  },
  disputeTakeBack(now) {
    const entry = pickEntry(now, (each) => each.takenBackBy && !each.isTakeBackDisputed);
    if (!entry) return undefined;
    entry.isTakeBackDisputed = true;
    return { act: 'dispute', by: otherSide(entry.takenBackBy), entry, isOfTakeBack: true };
  },
  confirm(now) {
    const entry = pickEntry(
      now,
      (each) => !each.isTakenBack && (each.disputedBy || !each.isConfirmed),
    );
    if (!entry) return undefined;
    const needsRoom = OF_DEPOSIT.includes(entry.kind) && isDenied(entry);
    if (needsRoom && entry.amount > now.figures.balance) return undefined;
    const by = entry.disputedBy ?? 'landlord';
    return {
      act: 'confirm',
      by,
      entry: Object.assign(entry, { disputedBy: null, isConfirmed: true }),
    };
  },
  takeBack(now) {
    const isCarried = ({ kind }) => now.isRenewed && OF_DEPOSIT.includes(kind);
    const entry = pickEntry(
      now,
      (each) => !each.isTakenBack && each.kind !== 'card' && !isCarried(each),
    );
    if (!entry) return undefined;
    const by = now.random.pick([entry.by, 'landlord']);
    return {
      act: 'reverse',
      by,
      entry: Object.assign(entry, { isTakenBack: true, takenBackBy: by }),
    };
  },
  change(now) {
    const { book, random, by } = now;
    const [body, accept] = (!isCalledOff(book) && random.pick(CHANGES)(now)) || [];
    const answer = random.pick(['accept', 'accept', 'accept', 'accept', 'decline', 'withdraw']);
    if (body && answer === 'accept') accept();
    return body && { act: 'change', by, body, answer };
  },
  giveNotice({ book, random, by, today, isRenewed }) {
    if (isRenewed || book.isEndAgreed || hasEnded(book, today) || book.notices.at(-1)?.by === by)
      return undefined;
    const served = latest(
      today,
      endOfMonths(today, book.noticeMonths),
      endOfMonths(book.startDate, book.lockInMonths),
    );
    const first = book.staysOn ? served : earliest(served, termEndOf(book));
    const last = isOnNotice(book)
      ? daysAfter(book.lastDay, -1)
      : (book.lastDay ?? monthsAfter(first, 12));
    if (first > last) return undefined;
    book.lastDay = earliest(last, daysAfter(first, random.pick([0, 0, 17, 200])));
    book.notices = [...book.notices.slice(-1), { by, lastDay: book.lastDay }];
    return { act: 'notice', by, body: { lastDay: book.lastDay } };
  },
  withdrawNotice({ book, today }) {
    if (book.notices.length === 0 || hasEnded(book, today)) return undefined;
    const { by } = book.notices.pop();
    book.lastDay = book.notices[0]?.lastDay ?? (book.staysOn ? null : termEndOf(book));
    return { act: 'withdrawNotice', by };
  },
  renew(now) {
    const { books, book, random, by, today, figures, isRenewed, invitedOn } = now;
    const isOpen = hasEnded(book, today) || isExpiring(book, today);
    if (isRenewed || !isOpen || isCalledOff(book) || invitedOn.has(today)) return undefined;
    invitedOn.add(today);
    const body = { rent: random.int(9000, 31_000), termMonths: random.pick([3, 11]) };
    const answer = random.pick(['accept', 'accept', 'accept', 'decline', 'withdraw']);
    if (answer !== 'accept') return { act: 'renew', by, body, answer };
    book.carried = Math.max(0, figures.balance);
    const { maintenance, dueDay } = (
      figures.months.findLast(({ from }) => from <= book.lastDay) ?? figures.months[0]
    ).terms;
    const terms = {
      ...{ ...body, maintenance, dueDay, deposit: book.carried, lockInMonths: 0 },
      startDate: daysAfter(book.lastDay, 1),
      isFirstMonthByDay: book.isFirstMonthByDay,
      yearlyRise: book.yearlyRise,
      noticeMonths: book.noticeMonths,
    };
    books.push(newBook(terms, by, today));
    return { act: 'renew', by, body, answer, terms };
  },
  removeAndInviteAgain({ books, book, today, invitedOn }) {
    const hasPaidByCard =
      book.creator === 'landlord' && book.entries.some(({ kind }) => kind === 'card');
    const isSettledIn = today > daysAfter(books[0].enteredOn, 7);
    if (hasPaidByCard || !isSettledIn || invitedOn.has(today)) return undefined;
    invitedOn.add(today);
    return { act: 'remove', by: book.creator };
  },
  wait({ life, random, today }) {
    life.today = daysAfter(today, random.pick([1, 2, 3, 9, 26, 31, 44]));
    return { act: 'wait', before: today };
  },
};

export const MOVE_NAMES = Object.keys(MOVES);
const LIKELIER = ['wait', 'wait', 'change', 'change', 'payMonth', 'renew'];

function randomTerms(random, today) {
  const startDate = daysAfter(today, random.int(-400, 20));
  return {
    startDate: monthsAfter(startDate, 0, random.pick([1, 1, 15, 29, 30, 31])),
    termMonths: random.pick([3, 11, 11, 14, 26]),
    rent: random.int(9000, 31_000),
    deposit: random.pick([0, 30_000, 100_000]),
    maintenance: random.pick([0, 1500]),
    dueDay: random.pick([1, 5, 31]),
    yearlyRise: random.pick([undefined, 5, 7.5]),
    isFirstMonthByDay: random.chance(0.3),
    lockInMonths: random.pick([0, 3]),
    noticeMonths: random.pick([0, 1, 2]),
  };
}

/**
 * @param {{ today: string, cardsCanWait?: boolean }} start With `cardsCanWait`, a card payment may
 *   stay on its way for several moves.
 */
export function startLife(seed, { today, cardsCanWait }) {
  const random = createRandom(seed);
  const terms = randomTerms(random, today);
  const books = [newBook(terms, random.pick(SIDES), today)];
  const invitedOn = new Set();
  const life = { today, terms, books, next, depositPaidIn };

  /** @returns {{ name: string, act: string, index: number }} `index` is the book's, among `books`. */
  function next() {
    const index = random.chance(0.8) ? books.length - 1 : random.int(0, books.length - 1);
    const book = books[index];
    const now = {
      ...{ life, books, book, random, invitedOn, cardsCanWait, today: life.today },
      figures: figuresOf(book, life.today),
      isRenewed: index < books.length - 1,
    };
    for (;;) {
      const name = random.pick([...MOVE_NAMES, ...LIKELIER]);
      const move = MOVES[name]({ ...now, by: random.pick(SIDES) });
      if (move) return { ...move, name, index };
    }
  }

  /** The first deposit and its top-ups. What a renewal took over came from the term before. */
  function depositPaidIn() {
    return sum(books, 'deposit') - sum(books, 'carried');
  }
  return life;
}
