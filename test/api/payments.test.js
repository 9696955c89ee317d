import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { MINUTE } from '#domain/basics/time.js';
import { CREDIT_CARD, DEBIT_CARD } from '../../dev/gateway/cards.js';
import {
  addPayee,
  bankDetails,
  chargesFor,
  outcomeOf,
  pay,
  payAndSettle,
  tryToPay,
} from '../support/payments.js';
import { allPages, assertRefused, sortedStatuses, startServer } from '../support/server.js';

const server = await startServer();
const staff = await server.staff();

const times = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const refund = ({ id }) =>
  staff.request('POST', `/staff/payments/${id}/refund`, { reason: 'Asked' });

async function ledgerOf(client) {
  const { balance, items } = await client.get('/rewards');
  return [balance, ...items.map(({ kind, points }) => `${kind} ${points}`).reverse()];
}

test('acceptance 7: a rent of 20,000 settles with fee 300 and cashback 100', async (t) => {
  server.app.sweeps.start();
  t.after(() => server.app.sweeps.stop());
  const payer = await server.signIn();
  const started = await pay(payer, { amount: 'Rs. 20,000/-' });
  assert.equal(started.status, 'authorized');
  const { id, status, fee, cashback, payee, cardLast4 } = await outcomeOf(payer, started);
  assert.deepEqual([status, fee, cashback, cardLast4], ['settled', 300, 100, '1111']);
  assert.equal(payee.bankName, 'HDFC Bank');
  assert.deepEqual(await ledgerOf(payer), [100, 'earn 100']);
  assert.deepEqual(await chargesFor(server, started), [
    { paymentId: id, amount: 20_000, total: 20_300, status: 'settled' },
  ]);
  assert.match((await payer.get(`/payments/${id}/receipt`)).toString('latin1'), /^%PDF/);
});

test('an amount ending in 13 fails once, and a total ending in 13 settles', async () => {
  const payer = await server.signIn();
  for (const amount of [7500, 27_500]) {
    const { status, total } = await payAndSettle(server, payer, { amount });
    assert.deepEqual([status, total % 100], ['settled', 13]);
  }
  const failed = await pay(payer, { amount: 20_013 }, 'key');
  assert.deepEqual([failed.status, failed.cashback], ['failed', 0]);
  assert.equal(
    (await pay(payer, { payeeId: failed.payeeId, amount: 20_013 }, 'key')).id,
    failed.id,
  );
  await server.moveClockBy(5 * MINUTE);
  assert.equal((await chargesFor(server, failed)).length, 1);
  await assertRefused(payer.request('GET', `/payments/${failed.id}/receipt`), 409);
  await assertRefused(refund(failed), 409);
});

test('a debit card is declined with its reason', async () => {
  const { status, failureReason } = await pay(await server.signIn(), { card: DEBIT_CARD });
  assert.equal(status, 'failed');
  assert.match(failureReason, /debit card/);
});

test('acceptance 8: a bad IFSC, like any bad payee field, is a field error', async () => {
  const payer = await server.signIn();
  for (const [name, value, sentence] of [
    ['ifsc', 'ABCD1234567', /fifth character/],
    ['ifsc', undefined, /Enter the IFSC/],
    ['accountNo', '12', /9 to 18/],
    ['accountNo', '000000000000', /no account with this number/],
    ['category', 'payout', /Choose/],
  ]) {
    const payee = bankDetails({ category: 'rent', [name]: value });
    await assertRefused(payer.request('POST', '/payees', payee), 400, {
      fields: { [name]: sentence },
    });
  }
  assert.deepEqual((await payer.get('/payees')).items, []);
});

test('a bad amount, card or key is a field error, and nothing is recorded', async () => {
  const payer = await server.signIn();
  const payeeId = (await addPayee(payer)).id;
  const card = (fields) => ({ card: { ...CREDIT_CARD, ...fields } });
  for (const [name, fields, key] of [
    ['amount', { amount: 99 }],
    ['amount', { amount: 500_001 }],
    ['amount', { amount: 100.5 }],
    ['card.number', card({ number: '4111111111111112' })],
    ['card.expiry', card({ expiry: '13/40' })],
    ['card.expiry', card({ expiry: '01/20' })],
    ['card.cvv', card({ cvv: '12' })],
    ['card', { card: undefined }],
    ['cashbackUsed', { cashbackUsed: 301 }],
    ['fee', { fee: 0 }],
    ['payeeId', { payeeId: undefined }],
    ['idempotency-key', {}, ''],
  ]) {
    await assertRefused(tryToPay(payer, { payeeId, ...fields }, key), 400, {
      fields: { [name]: /./ },
    });
  }
  await assertRefused(tryToPay(payer, { payeeId: 'nobody' }), 404);
  assert.deepEqual((await payer.get('/payments')).items, []);
});

test('20 parallel repeats of one attempt make one charge', async () => {
  const payer = await server.signIn();
  const payeeId = (await addPayee(payer)).id;
  const responses = await times(20, () => tryToPay(payer, { payeeId }, 'key'));
  assert.deepEqual(sortedStatuses(responses), [...Array(19).fill(200), 201]);
  assert.equal(new Set(responses.map(({ body }) => body.id)).size, 1);
  assert.equal((await chargesFor(server, responses[0].body)).length, 1);

  const reused = { code: 'idempotency_key_reused' };
  await assertRefused(tryToPay(payer, { payeeId, amount: 500 }, 'key'), 409, reused);
  await assertRefused(tryToPay(payer, { payeeId: (await addPayee(payer)).id }, 'key'), 409, reused);
  await payer.delete(`/payees/${payeeId}`);
  assert.equal((await pay(payer, { payeeId }, 'key')).id, responses[0].body.id);
});

test('two attempts at once make one charge and one warning', async () => {
  const payer = await server.signIn();
  const payeeId = (await addPayee(payer)).id;
  const responses = await times(2, (index) => tryToPay(payer, { payeeId }, `key-${index}`));
  assert.deepEqual(sortedStatuses(responses), [201, 409]);
  const warned = responses.findIndex(({ body }) => body.error?.code === 'duplicate_payment');
  assert.equal((await chargesFor(server, ...(await allPages(payer, '/payments')))).length, 1);
  assert.equal(
    (await tryToPay(payer, { payeeId, confirmDuplicate: true }, `key-${warned}`)).status,
    201,
  );
});

test('the warning follows the account for ten minutes, whatever it is called', async () => {
  const payer = await server.signIn();
  const statusOfPaying = async (payee, fields) =>
    (await tryToPay(payer, { payeeId: (await addPayee(payer, payee)).id, ...fields })).status;
  const account = { accountNo: '001234567890' };
  assert.equal(await statusOfPaying(account, { card: DEBIT_CARD }), 201);
  assert.equal(await statusOfPaying(account), 201);
  assert.equal(await statusOfPaying({ accountNo: '999999997890' }), 201);
  assert.equal(await statusOfPaying({ ...account, ifsc: 'SBIN0001234' }), 201);
  assert.equal(await statusOfPaying(account, { amount: 20_001 }), 201);

  const school = { category: 'education', name: 'St. Test', accountNo: null, ifsc: null };
  assert.equal(await statusOfPaying({ ...school, reference: 'S-1' }), 201);
  assert.equal(await statusOfPaying({ ...school, reference: 'S-2' }), 201);
  assert.equal(await statusOfPaying({ ...school, name: 'st test', reference: 's1' }), 409);

  await server.moveClockBy(9 * MINUTE);
  assert.equal(await statusOfPaying({ ...account, name: 'Other', category: 'maintenance' }), 409);
  await server.moveClockBy(MINUTE);
  assert.equal(await statusOfPaying(account), 201);
});

test('saving a payee twice gives one, and removing it keeps its receipts', async () => {
  const payer = await server.signIn();
  const saved = await times(3, () => addPayee(payer, { accountNo: '0012 3456 7890' }));
  assert.deepEqual((await payer.get('/payees')).items, [saved[0]]);
  assert.equal(saved[2].accountNo, 'XXXXXXXX7890');
  const { id, payeeId } = await pay(payer, { payeeId: saved[1].id });
  await payer.delete(`/payees/${payeeId}`);
  const { payee, isPayeeSaved } = await payer.get(`/payments/${id}`);
  assert.deepEqual([payee.name, isPayeeSaved], ['Test Landlord', false]);
  await assertRefused(tryToPay(payer, { payeeId }), 404);
});

test('history is paged, newest first, and filtered by category', async () => {
  const payer = await server.signIn();
  const society = await addPayee(payer, { category: 'maintenance' });
  for (const amount of [100, 200, 300]) await pay(payer, { payeeId: society.id, amount });
  await pay(payer, { amount: 500_000 });
  const amounts = async (query) =>
    (await allPages(payer, `/payments?limit=2${query}`)).map(({ amount }) => amount);
  assert.deepEqual(await amounts(''), [500_000, 300, 200, 100]);
  assert.deepEqual(await amounts('&category=maintenance'), [300, 200, 100]);
});

test('parallel refunds make one reversal', async () => {
  const payer = await server.signIn();
  const payment = await payAndSettle(server, payer);
  assert.deepEqual(sortedStatuses(await times(8, () => refund(payment))), [
    200,
    ...Array(7).fill(409),
  ]);
  assert.equal((await payer.get(`/payments/${payment.id}`)).refundReason, 'Asked');
  assert.equal((await chargesFor(server, payment))[0].status, 'refunded');
  assert.deepEqual(await ledgerOf(payer), [0, 'earn 100', 'reverse -100']);
});

test('staff find a payment by id, reference or phone, and cannot refund their own', async () => {
  const payer = await server.signIn();
  const { id, gatewayRef } = await pay(payer);
  const found = async (search) =>
    (await staff.get(`/staff/payments?search=${encodeURIComponent(search)}`)).items.map(
      (item) => item.id,
    );
  for (const search of [` ${id} `, gatewayRef, payer.user.phoneE164.slice(3)]) {
    assert.deepEqual(await found(search), [id]);
  }
  assert.deepEqual(await found('%'), []);
  await assertRefused(refund(await payAndSettle(server, staff)), 403, { code: 'own_item' });
});

test('cashback lowers the total but not the fee, and cannot be spent twice', async () => {
  const payer = await server.signIn();
  const { payeeId } = await payAndSettle(server, payer);
  const responses = await times(6, () =>
    tryToPay(payer, { payeeId, cashbackUsed: 100, confirmDuplicate: true, amount: 6700 }),
  );
  assert.deepEqual(sortedStatuses(responses), [201, ...Array(5).fill(409)]);
  const { body: spender } = responses.find(({ status }) => status === 201);
  assert.deepEqual([spender.fee, (await chargesFor(server, spender))[0].total], [101, 6701]);
});

test('spent cashback comes back on failure or refund, and a debt blocks spending', async () => {
  const payer = await server.signIn();
  const earner = await payAndSettle(server, payer);
  await pay(payer, { amount: 10_013, cashbackUsed: 100 });
  assert.deepEqual(await ledgerOf(payer), [100, 'earn 100', 'spend -100', 'restore 100']);

  const spender = await payAndSettle(server, payer, { amount: 10_000, cashbackUsed: 100 });
  await refund(earner);
  assert.equal((await ledgerOf(payer))[0], -50);
  const spending = tryToPay(payer, { payeeId: earner.payeeId, cashbackUsed: 1 });
  await assertRefused(spending, 409, { code: 'cashback_changed' });
  await refund(spender);
  assert.equal((await ledgerOf(payer))[0], 0);
});

test('no card number, CVV or full account number is stored or logged', async (t) => {
  const payer = await server.signIn();
  const accountNo = '918273645546372';
  const card = { number: '378282246310005', expiry: '11/59', cvv: '7391', name: 'Card Holder' };
  const payeeId = (await addPayee(payer, { accountNo })).id;
  await payer.put('/me/payout-account', bankDetails({ accountNo }));
  await payAndSettle(server, payer, { payeeId, card });
  await tryToPay(payer, { payeeId, card, amount: 1 });
  const charge = t.mock.method(server.services.gateway, 'charge', async () => {
    throw new Error(`Bad card ${JSON.stringify(card)}`);
  });
  await pay(payer, { payeeId, card, amount: 200 });
  charge.mock.mockImplementation(async () => ({
    status: 'failed',
    reason: `${card.number} is lost`,
  }));
  await pay(payer, { payeeId, card, amount: 300 });

  const { rows: tables } = await server.db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const stored = await times(
    tables.length,
    async (index) =>
      (await server.db.execute(sql`select * from ${sql.identifier(tables[index].tablename)}`)).rows,
  );
  const gatewayRecord = readFileSync(path.join(server.services.config.dataDir, 'gateway.jsonl'));
  const everything = [JSON.stringify(stored), ...server.logLines, gatewayRecord].join();
  assert.ok(everything.includes('XXXXXXXXXXX6372') && everything.includes('no outcome yet'));
  for (const secret of [accountNo, card.number, card.expiry, card.name, `"${card.cvv}"`, '"cvv']) {
    assert.ok(!everything.includes(secret), secret);
  }
});
