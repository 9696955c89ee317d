import assert from 'node:assert/strict';

const sumOf = (entries) => entries.reduce((sum, { points }) => sum + points, 0);

/** The points that a finished payment must have left in the ledger, by kind of entry. */
function entriesOwed({ status, cashback, cashbackUsed }) {
  const points = {
    spend: -cashbackUsed,
    earn: status !== 'failed' && cashback,
    restore: status !== 'settled' && cashbackUsed,
    reverse: status === 'refunded' && -cashback,
  };
  return Object.entries(points).filter(([, value]) => value);
}

/**
 * Throws unless our records equal the gateway's and every balance equals its entries.
 * @param {{ payments: object[], entries: object[], balance: number }[]} accounts
 * @param {object[]} charges The gateway's own record.
 * @param {string[]} answeredIds The payment that each attempt was answered with.
 */
export function audit(accounts, charges, answeredIds) {
  const payments = accounts.flatMap((account) => account.payments);
  const ids = payments.map(({ id }) => id);
  assert.deepEqual(ids.toSorted(), answeredIds.toSorted(), 'Each attempt makes one payment');

  const chargeOf = new Map(charges.map((charge) => [charge.paymentId, charge]));
  assert.equal(chargeOf.size, charges.length, 'No payment is charged twice');
  for (const { id: paymentId, amount, total, status } of payments) {
    if (status === 'failed' && !chargeOf.has(paymentId)) continue;
    assert.deepEqual(chargeOf.get(paymentId), { paymentId, amount, total, status });
    chargeOf.delete(paymentId);
  }
  assert.deepEqual([...chargeOf.values()], [], 'Every charge has its payment');

  for (const { payments: own, entries, balance } of accounts) {
    assert.equal(balance, sumOf(entries), 'A balance is the sum of its entries');
    assert.deepEqual(
      entries.map(({ paymentId, kind, points }) => [paymentId, kind, points]).sort(),
      own.flatMap((payment) => entriesOwed(payment).map((entry) => [payment.id, ...entry])).sort(),
    );
  }
}
