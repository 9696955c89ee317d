import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '#domain/basics/time.js';
import { isPending } from '#domain/payments/lifecycle.js';

export async function readUntil({ insist }, payer, path, isThere) {
  const giveUpAt = Date.now() + 5 * MINUTE;
  for (;;) {
    const { body } = await insist(payer, 'GET', path);
    if (isThere(body)) return body;
    assert.ok(Date.now() < giveUpAt, `${path} stayed ${body.status}`);
    await sleep(400);
  }
}

const hasEnded = (payment) => !isPending(payment) && !payment.isRefunding;

export const finished = (cluster, payer, id) =>
  readUntil(cluster, payer, `/payments/${id}`, hasEnded);

async function readAccount({ insist }, payer) {
  async function everyItem(path, page = '') {
    const { items, nextPage } = (await insist(payer, 'GET', `${path}?limit=100&page=${page}`)).body;
    return nextPage ? [...items, ...(await everyItem(path, nextPage))] : items;
  }
  const { balance } = (await insist(payer, 'GET', '/rewards')).body;
  return { balance, payments: await everyItem('/payments'), entries: await everyItem('/rewards') };
}

const chargesIn = async ({ insist }) => (await insist({}, 'GET', '/dev/charges')).body.items;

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
 * @param {{ payments: object[], entries: object[], balance: number }[]} accounts
 * @param {object[]} charges The gateway's own record.
 * @param {string[]} answeredIds The payment that each attempt was answered with.
 */
function compare(accounts, charges, answeredIds) {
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

/**
 * Waits for every payment to end, and throws unless our records then equal the gateway's and every
 * balance equals its entries.
 * @param {{ payer: { token: string }, id: string }[]} paid One entry for each attempt.
 */
export async function auditBooks(cluster, paid) {
  for (const { payer, id } of paid) await finished(cluster, payer, id);
  const payers = [...new Set(paid.map(({ payer }) => payer))];
  const accounts = await Promise.all(payers.map((payer) => readAccount(cluster, payer)));
  const charges = await chargesIn(cluster);
  compare(
    accounts,
    charges,
    paid.map(({ id }) => id),
  );
  return { accounts, charges };
}

/**
 * The same for a restored backup, which must hold these payments, and lacks those made after it.
 * @param {{ payer: { token: string }, id: string }[]} paid
 */
export async function auditRestoredBooks(cluster, paid) {
  for (const { payer, id } of paid) assert.equal((await finished(cluster, payer, id)).id, id);
  const accounts = [];
  for (const payer of new Set(paid.map((each) => each.payer))) {
    const { payments } = await readAccount(cluster, payer);
    for (const { id } of payments) await finished(cluster, payer, id);
    accounts.push(await readAccount(cluster, payer));
  }
  const ids = accounts.flatMap(({ payments }) => payments.map(({ id }) => id));
  const charges = (await chargesIn(cluster)).filter(({ paymentId }) => ids.includes(paymentId));
  compare(accounts, charges, ids);
}
