import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, addDays, fromIst, istDate } from '#domain/basics/time.js';
import { addPayee, addUpiId, tryToPay } from '../support/payments.js';
import { assertRefused, sortedStatuses, startServer } from '../support/server.js';
import { addTenancy, firstOfMonth, letHome, payRent, rentFor } from '../support/tenancies.js';

const server = await startServer();
const staff = await server.staff();
const refund = ({ id }) => staff.post(`/staff/payments/${id}/refund`, { reason: 'Paid twice' });

test('a settled payment marks its month, a failed one does not, and a refund unmarks it', async () => {
  const { tenant, landlord, tenancy, path } = await letHome(server);
  await payRent(server, tenant, tenancy, 0, { amount: 1013 });
  const payment = await payRent(server, tenant, tenancy, 0);
  const [month] = (await landlord.get(path)).months;
  assert.deepEqual([month.paid, month.state], [20_000, 'paid']);
  assert.equal((await landlord.get('/me/received')).items[0].id, payment.id);
  assert.equal((await tenant.get(`${path}/payee`)).isFirstPayment, false);
  await refund(payment);
  const { months, entries } = await tenant.get(path);
  assert.deepEqual([months[0].paid, entries.map(({ amount }) => amount)], [0, [20_000, -20_000]]);
});

test('rent is refused above what is left, outside the term, and from anyone but the tenant', async () => {
  const { tenant, landlord, tenancy, record } = await letHome(server);
  const tryRent = (client, fields) => tryToPay(client, rentFor(tenancy, 0, fields));
  await payRent(server, tenant, tenancy, 0, { amount: 12_000 });
  await assertRefused(tryRent(tenant, { amount: 12_000 }), 400, {
    fields: { amount: /^Only ₹8,000 is left/ },
  });
  await assertRefused(tryRent(tenant, { month: '2020-01' }), 400, {
    fields: { month: /^No month of this tenancy/ },
  });
  await assertRefused(tryRent(tenant, { month: '2027-13' }), 400, { fields: { month: /YYYY-MM/ } });
  await assertRefused(tryRent(tenant, { month: undefined }), 400, {
    fields: { month: /which month/ },
  });
  await assertRefused(tryRent(tenant, { tenancyId: undefined }), 400, {
    fields: { tenancyId: /which tenancy/ },
  });
  await assertRefused(tryRent(landlord), 403);
  await assertRefused(tryRent(await server.signIn()), 404);
  await assertRefused(record(landlord, 0, { amount: 8001 }), 400);
  await assertRefused(record(tenant, 0, { date: '2099-01-01' }), 400, {
    fields: { date: /earlier/ },
  });
  assert.equal((await tenant.get('/payments')).items.length, 1);
});

test('payments and entries at once cannot overpay a month, and a repeated key is no second payment', async () => {
  const { tenant, landlord, tenancy, record, path } = await letHome(server);
  const rent = (index) => rentFor(tenancy, index, { amount: 15_000, confirmDuplicate: true });
  for (const index of [0, 1, 2]) {
    const answers = await Promise.all([
      tryToPay(tenant, rent(index)),
      tryToPay(tenant, rent(index)),
      index > 0 ? record(landlord, index, { amount: 15_000 }) : tryToPay(tenant, rent(index)),
    ]);
    assert.deepEqual(sortedStatuses(answers), [201, 400, 400]);
  }
  const [first, repeat] = await Promise.all([1, 2].map(() => tryToPay(tenant, rent(3), 'one key')));
  assert.equal(first.body.id, repeat.body.id);
  await server.moveClockBy(1500);
  assert.equal((await tenant.get(path)).totals.paid, 60_000);
});

test('a tenant alone pays a saved payee, which is offered again', async () => {
  const tenant = await server.signIn();
  const tenancy = await addTenancy(server, tenant);
  await assertRefused(tryToPay(tenant, rentFor(tenancy, 0)), 409, { code: 'no_payout_account' });
  const society = await addPayee(tenant, { category: 'maintenance' });
  await assertRefused(tryToPay(tenant, rentFor(tenancy, 0, { payeeId: society.id })), 400);
  const payee = await addPayee(tenant);
  await payRent(server, tenant, tenancy, 0, { payeeId: payee.id });
  assert.equal((await tenant.get(`${tenancy.path}/payee`)).account.id, payee.id);
  await assertRefused(tenant.request('DELETE', tenancy.path), 409);
});

test('the landlord confirms an entry, and a correction is a new entry', async () => {
  const { tenant, landlord, record, path } = await letHome(server);
  await record(tenant, 0);
  const [theirs, landlords] = (await record(landlord, 0)).body.entries;
  const act = (client, { id }, action) => client.request('POST', `${path}/entries/${id}/${action}`);
  assert.deepEqual([theirs.recordedBy, theirs.status], ['tenant', 'recorded']);
  await assertRefused(act(tenant, theirs, 'confirm'), 403);
  await assertRefused(act(tenant, landlords, 'reverse'), 409);
  assert.equal((await act(landlord, theirs, 'confirm')).body.entries[0].status, 'confirmed');
  await Promise.all([tenant, landlord].map((client) => act(client, theirs, 'reverse')));
  assert.deepEqual(
    (await tenant.get(path)).entries.map(({ amount }) => amount),
    [5000, 5000, -5000],
  );
});

const column = (name, { months }, count) => months.slice(0, count).map((row) => row[name]);
const lastEntryPath = ({ id, entries }) => `/tenancies/${id}/entries/${entries.at(-1).id}`;
const today = async () => istDate(await server.now());

test('one transfer pays several months and their bills, oldest first, and the excess is credit', async () => {
  const { tenant, landlord, tenancy, path, record } = await letHome(server, {
    termMonths: 3,
    maintenance: 1000,
  });
  const { month } = tenancy.months[0];
  await landlord.post(`${path}/charges`, { month, amount: '1.5k', note: 'Water tanker' });
  await landlord.post(`${path}/charges`, {
    month,
    meter: { from: '4,120', to: 4298.5, rate: 'Rs 8.25' },
  });
  await assertRefused(
    tenant.request('POST', `${path}/charges`, { month, amount: 1, note: 'Mine' }),
    403,
  );
  await assertRefused(
    landlord.request('POST', `${path}/charges`, { month, meter: { from: 9, to: 5, rate: 8 } }),
    400,
    {
      fields: { 'meter.to': /above the earlier/ },
    },
  );

  const { body: partly } = await record(tenant, null, { amount: 44_500 });
  assert.deepEqual(column('charges', partly), [3973, 1000, 1000]);
  assert.deepEqual(column('rentPaid', partly), [20_000, 20_000, 0]);
  assert.deepEqual(column('left', partly), [0, 473, 21_000]);
  const { body: over } = await record(landlord, null, { amount: 25_000 });
  assert.deepEqual([over.totals.paid, over.credit, over.nextDue], [65_973, 3527, null]);

  const returned = await landlord.post(`${path}/deposit-entries`, {
    kind: 'deposit_return',
    amount: 3527,
    date: await today(),
  });
  assert.deepEqual([returned.credit, returned.depositStatement.balance], [0, 100_000]);
  const billed = await landlord.post(`${path}/charges`, { month, amount: 700, note: 'Key' });
  assert.equal(billed.nextDue.left, 700, 'credit that went back pays for nothing');
});

test('a waiver is the landlord’s, and is neither collected nor owed', async () => {
  const { tenant, landlord, record } = await letHome(server);
  await assertRefused(record(tenant, 0, { kind: 'waiver' }), 403);
  await assertRefused(record(landlord, 0, { kind: 'waiver', amount: 20_001 }), 400);
  const { body } = await record(landlord, null, { kind: 'waiver', amount: 25_000 });
  assert.deepEqual([column('left', body, 2), body.totals.paid], [[0, 15_000], 0]);
});

test('the last month is taken from the deposit, once', async () => {
  const { landlord, path, record, tenancy } = await letHome(server, {
    startDate: await firstOfMonth(server, -2),
    termMonths: 2,
    deposit: 30_000,
  });
  const { body } = await record(landlord, 1, { kind: 'from_deposit', amount: 20_000 });
  assert.deepEqual(column('state', body), ['overdue', 'paid']);
  assert.deepEqual(
    [body.depositStatement.usedForRent, body.depositStatement.balance],
    [20_000, 10_000],
  );
  await landlord.get(`${path}/receipts?month=${tenancy.months[1].month}`);
  await assertRefused(record(landlord, 0, { kind: 'from_deposit', amount: 20_000 }), 400, {
    fields: { amount: /^Only ₹10,000 of the deposit/ },
  });
});

test('card rent to a typed account names it, and stops counting if the landlord disputes it', async () => {
  const { tenant, landlord, tenancy, path } = await letHome(server);
  const own = await addPayee(tenant, { name: 'Seeker 7' });
  const payment = await payRent(server, tenant, tenancy, 0, { payeeId: own.id });
  const paid = await landlord.get(path);
  assert.deepEqual(
    [paid.entries[0].status, paid.entries[0].paidTo],
    ['recorded', `Seeker 7 (${own.accountNo})`],
  );
  assert.equal((await landlord.get('/notifications')).items[0].entryId, paid.entries[0].id);

  const dispute = (client) =>
    client.request('POST', `${lastEntryPath(paid)}/dispute`, { note: 'Not my account' });
  await assertRefused(dispute(tenant), 403);
  const { totals, months } = (await dispute(landlord)).body;
  assert.deepEqual([totals.paid, totals.disputed, months[0].state], [0, 20_000, 'disputed']);
  await assertRefused(dispute(landlord), 409);
  await assertRefused(tenant.request('GET', `${path}/receipts?month=${months[0].month}`), 409);
  assert.equal((await landlord.post(`${lastEntryPath(paid)}/confirm`)).totals.paid, 20_000);
  await refund(payment);

  await payRent(server, tenant, tenancy, 0);
  const toLandlord = lastEntryPath(await landlord.get(path));
  await assertRefused(landlord.request('POST', `${toLandlord}/dispute`, { note: 'No' }), 409);
});

test('a disputed bill, deduction or correction stays marked, and takes none of the rent', async () => {
  const { tenant, landlord, tenancy, path, record } = await letHome(server, { termMonths: 2 });
  const dispute = (book) => tenant.post(`${lastEntryPath(book)}/dispute`, { note: 'Not mine' });
  const billed = await landlord.post(`${path}/charges`, {
    month: tenancy.months[0].month,
    amount: 3000,
    note: 'Geyser',
  });
  await dispute(billed);
  const { body } = await record(tenant, null, { amount: 40_000 });
  assert.deepEqual([column('left', body), body.nextDue], [[3000, 0], null]);
  assert.deepEqual((await landlord.get('/me/rent-agenda')).lettings, {
    overdue: 0,
    overdueCount: 0,
    toConfirm: 1,
    toAnswer: 1,
  });
  await server.moveClockBy(14 * DAY);
  assert.equal((await landlord.get('/me/rent-agenda')).lettings.toAnswer, 0);
  assert.equal((await tenant.post(`${lastEntryPath(billed)}/confirm`)).totals.disputed, 0);

  const corrected = await dispute(await landlord.post(`${lastEntryPath(body)}/reverse`));
  assert.deepEqual([corrected.totals.paid, corrected.totals.disputed], [0, 40_000]);

  await tenant.post(`${path}/notice`);
  const deduction = { kind: 'deduction', amount: 45_000, note: 'Painting', date: await today() };
  const { depositStatement } = await dispute(
    await landlord.post(`${path}/deposit-entries`, deduction),
  );
  assert.deepEqual([depositStatement.disputed, depositStatement.balance], [45_000, 55_000]);
});

test('a balance below the smallest card payment can be paid, and an entry cannot be decades old', async () => {
  const { tenant, tenancy, path, record } = await letHome(server);
  await assertRefused(record(tenant, 0, { date: '2007-01-08' }), 400, {
    fields: { date: /long before/ },
  });
  await record(tenant, 0, { amount: 19_950 });
  await assertRefused(tryToPay(tenant, rentFor(tenancy, 0, { amount: 101 })), 400);
  await payRent(server, tenant, tenancy, 0, { amount: 100 });
  assert.deepEqual(column('left', await tenant.get(path), 2), [0, 19_950]);
});

test('only a landlord’s own tenant is given their UPI ID', async () => {
  const { tenant, landlord, path } = await letHome(server);
  assert.equal((await tenant.get(path)).upi, null);
  await addUpiId(landlord, 'owner12@okaxis');
  assert.equal((await tenant.get(path)).upi.upiId, 'owner12@okaxis');
  assert.equal((await tenant.get('/me/rent-agenda')).nextDue.upi.upiId, 'owner12@okaxis');
  await tenant.delete(`${path}/other-party`);
  assert.equal((await tenant.get(path)).upi, null);
});

test('a post-dated cheque counts from its date, and spares the tenant a reminder', async () => {
  const { tenant, landlord, tenancy, path, record } = await letHome(server);
  const { dueDate } = tenancy.months[0];
  const cheque = { mode: 'cheque', amount: 20_000, date: dueDate };
  await assertRefused(record(landlord, 0, { ...cheque, mode: 'upi' }), 400);
  assert.equal((await record(landlord, 0, cheque)).body.totals.paid, 0);
  await assertRefused(record(landlord, 0, cheque), 400);
  await server.moveClockTo(fromIst(addDays(dueDate, -1), '10:00'));
  assert.equal((await landlord.get('/me/rent-roll')).totals.paid, 0);
  await server.moveClockTo(fromIst(dueDate, '10:00'));
  assert.equal((await tenant.get(path)).months[0].state, 'paid');
  assert.equal((await landlord.get('/me/rent-roll')).totals.paid, 20_000);
  assert.ok(
    !(await tenant.get('/notifications')).items.some(({ kind }) => kind.startsWith('rent_due')),
  );
});
