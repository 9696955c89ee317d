import assert from 'node:assert/strict';
import pLimit from 'p-limit';
import { canBePaid } from '#domain/payments/payee-checks.js';
import { spendableCashback } from '#domain/payments/pricing.js';
import { CARD_WITH_BANK_STEP, CREDIT_CARD, DEBIT_CARD } from '../../dev/gateway/cards.js';
import { SLOW_ACCOUNTS } from '../../dev/gateway/payees.js';
import { createRandom } from '../../dev/tools/random.js';
import { auditBooks, finished, readUntil } from './audit.js';
import { FAULTY_SERVER, startCluster } from './cluster.js';

const PAYMENTS_PER_PAYER = 25;
const ATTEMPTS_AT_ONCE = 24;

/** What a payer does at the bank's page. Null is to walk away. */
const AT_THE_BANK = ['approve', 'approve', 'approve', 'decline', null];

const planAttempt = (random, number, payers) => ({
  number,
  payer: random.pick(payers),
  amount: random.int(1, 1500) * 100 + (random.chance(0.05) ? 13 : 0),
  card: random.chance(0.03) ? DEBIT_CARD : random.pick([CREDIT_CARD, CARD_WITH_BANK_STEP]),
  outcome: random.pick(AT_THE_BANK),
  usesCashback: random.chance(0.3),
  taps: random.chance(0.2) ? 3 : 1,
  isRefunded: random.chance(0.12),
  isChargedBack: random.chance(0.08),
});

async function signInPayer(server, index) {
  const client = await server.signIn();
  const bank = {
    accountNo: index % 2 ? SLOW_ACCOUNTS.accepted : '001234567890',
    ifsc: 'HDFC0001234',
  };
  const payee = await client.post('/payees', { category: 'rent', name: 'Test Payee', ...bank });
  return { token: client.token, payeeId: payee.id };
}

const WORTH_ANOTHER_TRY = ['cashback_changed', 'payee_pending'];

/** Pays as an impatient user does, and gives the payment's id. */
async function makeAttempt(cluster, attempt) {
  const { number, payer, amount, card, usesCashback, taps } = attempt;
  const balance = usesCashback ? (await cluster.insist(payer, 'GET', '/rewards')).body.balance : 0;
  const cashbackUsed = spendableCashback(amount, balance);
  const request = { payeeId: payer.payeeId, amount, card, cashbackUsed, confirmDuplicate: true };
  const headers = { 'idempotency-key': `attempt-${number}` };
  const tap = async () => (await cluster.insist(payer, 'POST', '/payments', request, headers)).body;

  const answers = await Promise.all(Array.from({ length: taps }, tap));
  const codes = answers.map(({ error }) => error?.code);
  if (codes.includes('payee_pending')) {
    await readUntil(cluster, payer, `/payees/${payer.payeeId}`, canBePaid);
  }
  const paid = answers.filter(({ error }) => !WORTH_ANOTHER_TRY.includes(error?.code));
  if (paid.length === 0) return makeAttempt(cluster, attempt);
  for (const { id, error } of paid) assert.deepEqual([error, id], [undefined, paid[0].id]);
  return paid[0].id;
}

/** The server that gave the page's address may be dead by now, and any other shows the same page. */
async function answerBank(cluster, { payer, outcome }, id) {
  const { action } = await readUntil(
    cluster,
    payer,
    `/payments/${id}`,
    (payment) => payment.action || payment.status !== 'initiated',
  );
  if (action) await cluster.insist({}, 'POST', new URL(action.url).pathname, { outcome });
}

/** Staff ask for a refund twice at once, the payer's bank takes the money back, or both. */
async function takeBack(cluster, staff, { payer, isRefunded, isChargedBack }, id) {
  if ((await finished(cluster, payer, id)).status !== 'settled') return;
  const refund = () =>
    cluster.insist(staff, 'POST', `/staff/payments/${id}/refund`, { reason: 'Test' });
  await Promise.all([
    ...(isRefunded ? [refund(), refund()] : []),
    isChargedBack && cluster.insist({}, 'POST', `/dev/charges/${id}/reverse`),
  ]);
  await readUntil(cluster, payer, `/payments/${id}`, ({ status }) => status === 'refunded');
}

/**
 * Pays and refunds through a faulty gateway while servers are killed, then audits the books. The
 * seed fixes the attempts and each server's run of faults; how they interleave is up to the machine.
 * @param {Record<string, string>} environment Where an empty installation keeps its data.
 */
export async function runPaymentFaults(environment, { payments, kills, servers, seed }) {
  const random = createRandom(seed);
  const cluster = await startCluster(FAULTY_SERVER, environment, { servers, seed });
  try {
    const server = await cluster.any();
    const staff = await server.staff();
    const payerCount = Math.ceil(payments / PAYMENTS_PER_PAYER);
    const payers = await Promise.all(
      Array.from({ length: payerCount }, (_, index) => signInPayer(server, index)),
    );
    const attempts = Array.from({ length: payments }, (_, index) =>
      planAttempt(random, index, payers),
    );

    let killed = 0;
    const ids = await pLimit(ATTEMPTS_AT_ONCE).map(attempts, async (attempt) => {
      while (killed < Math.floor((attempt.number * (kills + 1)) / payments)) {
        killed += 1;
        await cluster.killOne();
      }
      const id = await makeAttempt(cluster, attempt);
      if (attempt.card === CARD_WITH_BANK_STEP && attempt.outcome)
        await answerBank(cluster, attempt, id);
      if (attempt.isRefunded || attempt.isChargedBack) await takeBack(cluster, staff, attempt, id);
      return id;
    });

    const paid = attempts.map(({ number, payer }) => ({ payer, id: ids[number] }));
    const { accounts, charges } = await auditBooks(cluster, paid);

    const count = (test) => accounts.flatMap((account) => account.payments).filter(test).length;
    return {
      payments: ids.length,
      kills: killed,
      charges: charges.length,
      bankSteps: attempts.filter(({ card }) => card === CARD_WITH_BANK_STEP).length,
      settled: count(({ status }) => status === 'settled'),
      refunded: count(({ status, reversal }) => status === 'refunded' && !reversal),
      chargedBack: count(({ reversal }) => reversal === 'chargeback'),
      declined: count(({ status, gatewayRef }) => status === 'failed' && gatewayRef),
      notCharged: count(({ status, gatewayRef }) => status === 'failed' && !gatewayRef),
      ledgerEntries: accounts.flatMap((account) => account.entries).length,
    };
  } finally {
    await cluster.stop();
  }
}
