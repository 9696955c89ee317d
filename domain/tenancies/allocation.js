// Which money pays which month. It is worked out whenever the book is read, so a change of terms or
// an entry taken back needs no entry of its own to move a rupee.

/**
 * @typedef {object} Debt
 * @property {string} month
 * @property {number} owed
 * @property {number} undisputed Only a payment that names the month pays more of it than this.
 * @property {boolean} isCutShort Money sent for days after the last one is held with the deposit.
 *
 * @typedef {{ entry: object, month: string | null, amount: number }} Part Without a month, credit.
 */

/**
 * Gives each payment to the month that it names, and the rest to the oldest debts.
 * @param {Debt[]} debts Oldest first.
 * @param {Part[]} [earlier] What has already been paid of them.
 * @returns {Part[]} Named months first, then the other months, then credit.
 */
export function allocate(debts, payments, earlier = []) {
  const covered = new Map(debts.map(({ month }) => [month, 0]));
  const parts = [];
  const cover = ({ month, amount }) => covered.set(month, covered.get(month) + amount);
  earlier.filter(({ month }) => month).forEach(cover);

  function pay(purse, month, upTo) {
    const amount = Math.min(purse.rest, upTo - covered.get(month));
    if (amount <= 0) return;
    purse.rest -= amount;
    parts.push({ entry: purse.entry, month, amount });
    cover(parts.at(-1));
  }

  const purses = payments.map((entry) => ({ entry, rest: entry.amount }));
  for (const { month, owed, isCutShort } of debts) {
    for (const purse of purses.filter(({ entry }) => entry.month === month)) {
      pay(purse, month, owed);
      purse.isHeld = isCutShort;
    }
  }
  const loose = purses.filter(({ rest, isHeld }) => rest > 0 && !isHeld);
  for (const { month, undisputed } of debts) {
    for (const purse of loose) pay(purse, month, undisputed);
  }
  const unspent = purses.filter(({ rest }) => rest > 0);
  return [...parts, ...unspent.map(({ entry, rest }) => ({ entry, month: null, amount: rest }))];
}

/** Takes money that has left the landlord's hands off the last parts, so that it pays for nothing. */
export function withoutLast(amount, parts) {
  let room = parts.reduce((total, part) => total + part.amount, 0) - amount;
  return parts.flatMap((part) => {
    const kept = Math.min(part.amount, room);
    room -= kept;
    return kept > 0 ? { ...part, amount: kept } : [];
  });
}
