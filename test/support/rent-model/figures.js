import { daysAfter, latest, monthsOf, taxYearOf } from './calendar.js';

const PAYMENTS = ['outside', 'card', 'tax_withheld', 'from_deposit'];

export const sum = (items, name = 'amount') => items.reduce((total, item) => total + item[name], 0);

/** The side that should have got the money says that it did not. */
export const isDenied = ({ kind, disputedBy }) =>
  kind === 'deposit_return'
    ? disputedBy === 'tenant'
    : disputedBy === 'landlord' && PAYMENTS.includes(kind);

function owedIn(book, today, counted) {
  const months = monthsOf(book, today);
  return months.map((row) => {
    const isOwn = ({ month }) => month === row.month;
    const isBeyond = ({ month }) => row === months.at(-1) && month > row.month;
    const bills = counted('charge').filter((bill) => isOwn(bill) || isBeyond(bill));
    const charges = row.maintenance + sum(bills);
    const waived = Math.min(row.due + charges, sum(counted('waiver').filter(isOwn)));
    const doubted = sum(bills.filter(({ disputedBy }) => disputedBy));
    return { ...row, charges, waived, doubted, left: row.due + charges - waived };
  });
}

/** Pours payments into what is `left` of the months, and gives each `{ entry, row, amount }`. */
function pour(months, entries) {
  const [named, loose, spare] = [[], [], []];
  function fill(pieces, entry, amount, row, room) {
    const taken = Math.max(0, Math.min(amount, room));
    row.left -= taken;
    pieces.push({ entry, row, amount: taken });
    return amount - taken;
  }
  const unspent = entries.map((entry) => {
    const row = months.find(({ month }) => month === entry.month);
    const rest = row ? fill(named, entry, entry.amount, row, row.left) : entry.amount;
    return { entry, amount: rest, isKept: row?.isLeftEarly };
  });
  for (const { entry, amount, isKept } of unspent) {
    let rest = amount;
    for (const row of isKept ? [] : months) {
      if (rest > 0) rest = fill(loose, entry, rest, row, row.left - row.doubted);
    }
    spare.push({ entry, amount: rest });
  }
  const byMonth = (a, b) => a.row.month.localeCompare(b.row.month);
  return [...named.sort(byMonth), ...loose, ...spare];
}

/** Credit that has left the landlord pays for nothing. Gives what could not be found. */
function drain(pieces, amount) {
  for (const piece of pieces.toReversed()) {
    const taken = Math.min(amount, piece.amount);
    piece.amount -= taken;
    amount -= taken;
    if (piece.row) piece.row.left += taken;
  }
  return amount;
}

/** All that a book shows on a day. */
export function figuresOf(book, today) {
  const standing = book.entries.filter((entry) => !entry.isTakenBack);
  const counted = (...kinds) =>
    standing.filter(
      (entry) =>
        kinds.includes(entry.kind) && entry.date <= today && !entry.isOnItsWay && !isDenied(entry),
    );
  const months = owedIn(book, today, counted);
  const takenOut = counted('deduction', 'deposit_return', 'from_deposit');
  const creditReturned = sum(counted('deposit_return'), 'ofCredit');
  const pot = book.deposit - book.carried - sum(takenOut) + creditReturned;

  const settled = pour(months, counted(...PAYMENTS));
  const shortfall = drain(settled, creditReturned + Math.max(0, -pot));
  const onTheirWay = pour(
    months,
    standing.filter(({ isOnItsWay }) => isOnItsWay),
  );
  const lefts = months.map(({ left }) => left);
  const claimed = pour(
    months,
    book.entries.filter(
      (entry) =>
        [...PAYMENTS, 'waiver'].includes(entry.kind) &&
        (entry.isTakenBack ? entry.isTakeBackDisputed : isDenied(entry)),
    ),
  );
  months.forEach((row, index) => {
    const into = (pieces, test = () => true) =>
      sum(pieces.filter((piece) => piece.row === row && test(piece.entry)));
    row.left = lefts[index];
    row.paid = into(settled);
    row.pending = into(onTheirWay);
    row.rentPaid = Math.min(row.paid, Math.max(0, row.due - row.waived));
    row.disputed = Math.min(row.left, row.doubted + into(claimed));
    row.tax = Math.min(
      row.rentPaid,
      into(settled, ({ kind }) => kind === 'tax_withheld'),
    );
    row.unconfirmed = into(settled, (entry) => !entry.isConfirmed || entry.disputedBy);
    row.overdue = row.dueDate < today ? row.left : 0;
    row.soon = row.dueDate >= today && row.dueDate <= daysAfter(today, 30) ? row.left : 0;
  });

  const credit = sum(settled.filter(({ row }) => !row));
  const held = Math.max(0, pot);
  return {
    months,
    credit,
    held,
    balance: held + credit - shortfall,
    received: sum(counted(...PAYMENTS.filter((kind) => kind !== 'from_deposit'))),
    nextDue: months.find(({ left, disputed }) => left > disputed),
    totals: {
      paid: sum(months, 'paid'),
      due: sum(months, 'soon'),
      overdue: sum(months, 'overdue'),
      disputed: sum(months, 'disputed'),
    },
  };
}

/** A landlord's statement of some months, for April of `year` to March. */
export function statementOf(months, year) {
  const own = months.filter(({ month }) => taxYearOf(month) === year);
  return {
    rent: sum(own, 'due'),
    bills: sum(own, 'charges'),
    waived: sum(own, 'waived'),
    rentReceived: sum(own, 'rentPaid'),
    taxWithheld: sum(own, 'tax'),
    billsReceived: sum(own, 'paid') - sum(own, 'rentPaid'),
    unconfirmed: sum(own, 'unconfirmed'),
    overdue: sum(own, 'overdue'),
  };
}

const REMINDERS = { rent_due_soon: -3, rent_due: 0, rent_overdue: 1 };

/** What a book's tenant is reminded of when the clock jumps from one day to a later one. */
export const remindersOf = (book, before, today) =>
  monthsOf(book, today).flatMap(({ month, dueDate }) => {
    const kind = Object.keys(REMINDERS).findLast((name) => {
      const day = daysAfter(dueDate, REMINDERS[name]);
      return day > before && day <= today;
    });
    if (!kind || dueDate < book.enteredOn) return [];
    const { months } = figuresOf(book, latest(today, dueDate));
    const { left, disputed } = months.find((row) => row.month === month);
    return left > disputed ? { kind, month, amount: left - disputed } : [];
  });
