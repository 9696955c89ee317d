import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, addDays, fromIst, istDate } from '#domain/basics/time.js';
import { sendRentReminders } from '../../server/features/tenancies/reminders.js';
import { tenancies } from '../../server/features/tenancies/tables.js';
import { requestAgreement, uploadAgreement } from '../support/agreements.js';
import { addPayoutAccount } from '../support/payments.js';
import { allPages, assertRefused, sortedStatuses, startServer } from '../support/server.js';
import {
  TENANCY_TERMS,
  addTenancy,
  cashFor,
  firstOfMonth,
  payRent,
  shareTenancy,
} from '../support/tenancies.js';

const server = await startServer();
const twoPeople = () => Promise.all([server.signIn(), server.signIn({ name: 'Other Party' })]);
const moveToDay = (day) => server.moveClockTo(fromIst(day, '10:00'));
const remindersOf = async (client) =>
  (await allPages(client, '/notifications'))
    .map(({ kind }) => kind)
    .filter((kind) => /due/.test(kind))
    .reverse();

test('a tenancy reads as typed, and names what is wrong', async () => {
  const tenant = await server.signIn();
  const typed = {
    startDate: '2028-01-31',
    termMonths: '3',
    rent: '20k',
    landlordPan: ' abcpe 1234f',
  };
  const { months, landlordPan } = await addTenancy(server, tenant, typed);
  assert.equal(landlordPan, 'ABCPE1234F');
  assert.deepEqual(
    months.map(({ month, dueDate, due, paid }) => [month, dueDate, due, paid]),
    [
      ['2028-01', '2028-01-31', 20_000, 0],
      ['2028-02', '2028-02-29', 20_000, 0],
      ['2028-03', '2028-03-31', 20_000, 0],
    ],
  );
  const create = (fields) =>
    tenant.request('POST', '/tenancies', { ...TENANCY_TERMS, ...typed, ...fields });
  await assertRefused(create({ landlordPan: 'ABC123', dueDay: 32, lockInMonths: 4 }), 400, {
    fields: {
      landlordPan: /five letters/,
      dueDay: /1 to 31/,
      lockInMonths: /longer than the term/,
    },
  });
  await assertRefused(create({ otherPhone: tenant.user.phoneE164 }), 400, {
    fields: { otherPhone: /own number/ },
  });
  assert.equal((await tenant.get('/tenancies')).items.length, 1);
});

test('a delivered agreement starts one tenancy, on the side that it names', async () => {
  const landlord = await server.signIn({ name: 'Owner 12' });
  const agreement = await requestAgreement(landlord, { landlordName: 'Owner 12' });
  const path = `/agreements/${agreement.id}/tenancy`;
  await assertRefused(landlord.request('POST', path), 409);
  await uploadAgreement(await server.newStaff(), agreement);
  const [first, second] = await Promise.all([landlord.post(path), landlord.post(path)]);
  assert.deepEqual(
    [first.id, first.role, first.rent, first.lockInMonths],
    [second.id, 'landlord', 25_000, 3],
  );
});

test('an invitation shows nothing of the book, nor whether its number has an account', async () => {
  const [creator, other] = await twoPeople();
  const newcomer = `+919700${other.user.phoneE164.slice(-6)}`;
  const known = await addTenancy(server, creator, { otherPhone: other.user.phoneE164 });
  const unknown = await addTenancy(server, creator, { otherPhone: newcomer });
  const timeless = ({ id, path, createdAt, invitation, ...rest }) => ({
    ...rest,
    ...invitation,
    expiresAt: null,
  });
  assert.deepEqual(timeless(known), timeless(unknown));

  await assertRefused(other.request('GET', known.path), 404);
  const { invitations } = await other.get('/me/rent-agenda');
  assert.deepEqual(
    invitations.map(({ id, role }) => [id, role]),
    [[known.id, 'landlord']],
  );
  assert.doesNotMatch(JSON.stringify(invitations), /Lake View/);
  assert.deepEqual((await other.post(`${known.path}/accept`)).months, known.months);
  assert.equal((await creator.get(known.path)).otherParty.name, 'Other Party');

  assert.match((await server.smsTo(newcomer))[0], /invited to share a rent book/);
  await (await server.signIn({ phone: newcomer })).post(`${unknown.path}/accept`);
});

test('invitations are declined, withdrawn, limited to five a day, and expire', async () => {
  const [creator, other] = await twoPeople();
  await moveToDay(await firstOfMonth(server, 1));
  const { path } = await addTenancy(server, creator);
  const invite = () =>
    creator.request('PUT', `${path}/invitation`, { otherPhone: other.user.phoneE164 });
  async function assertClosed(status) {
    await assertRefused(other.request('POST', `${path}/accept`), 404);
    assert.equal((await creator.get(path)).invitation?.status, status);
  }
  await invite();
  await other.post(`${path}/decline`);
  await assertClosed('declined');
  await invite();
  await creator.delete(`${path}/invitation`);
  await assertClosed(undefined);
  const answers = await Promise.all([invite(), invite(), invite(), invite()]);
  assert.deepEqual(sortedStatuses(answers), [200, 200, 200, 429]);
  await server.moveClockBy(7 * DAY);
  await assertClosed('expired');
});

test('removing a wrong person undoes their notice and their word as landlord', async () => {
  const [tenant, wrong] = await twoPeople();
  const tenancy = await shareTenancy(server, tenant, wrong);
  await wrong.post(`${tenancy.path}/entries`, cashFor(tenancy, 0));
  await wrong.post(`${tenancy.path}/notice`);
  await assertRefused(wrong.request('DELETE', `${tenancy.path}/other-party`), 403);
  const { endDate, entries } = await tenant.delete(`${tenancy.path}/other-party`);
  assert.deepEqual(
    [endDate, entries[0].status, entries[0].recordedBy],
    [tenancy.endDate, 'recorded', null],
  );
  await assertRefused(wrong.request('GET', tenancy.path), 404);
});

test('each reminder goes once, and none for a month that is paid or was already past', async () => {
  await moveToDay(addDays(await firstOfMonth(server, 1), 14));
  // Signed in only now, since two long months would otherwise use up their 90 days.
  const [tenant, landlord] = await twoPeople();
  const tenancy = await shareTenancy(server, tenant, landlord, {
    startDate: await firstOfMonth(server, -3),
  });
  await tenant.post(`${tenancy.path}/entries`, cashFor(tenancy, 5, { amount: 20_000 }));
  const { dueDate } = tenancy.months[4];

  const clock = { now: () => fromIst(addDays(dueDate, -3), '09:00') };
  await Promise.all([1, 2, 3].map(() => sendRentReminders({ ...server.services, clock })));
  const counts = [];
  for (const days of [-3, -1, 0, 1, 2, 35]) {
    await moveToDay(addDays(dueDate, days));
    counts.push((await remindersOf(tenant)).length);
  }
  assert.deepEqual(counts, [1, 1, 2, 3, 3, 3]);
  assert.deepEqual(await remindersOf(tenant), ['rent_due_soon', 'rent_due', 'rent_overdue']);
  assert.deepEqual(await remindersOf(landlord), ['rent_overdue']);
  const texts = await server.smsTo(tenant.user.phoneE164);
  assert.equal(texts.filter((text) => text.includes('Rent for')).length, 3);
  assert.deepEqual((await tenant.get('/payments')).items, []);

  const { totals } = await tenant.post(`${tenancy.path}/backlog`, { mode: 'upi' });
  assert.deepEqual([totals.paid, totals.overdue], [100_000, 20_000]);
  assert.deepEqual((await landlord.get('/me/rent-roll')).totals, totals);
  assert.equal((await tenant.get('/me/rent-agenda')).nextDue.dueDate, dueDate);
});

test('notice shortens the book, and both sides see one statement of the deposit', async () => {
  const [tenant, landlord] = await twoPeople();
  const tenancy = await shareTenancy(server, tenant, landlord, { lockInMonths: 3 });
  const { path, months } = tenancy;
  const deduction = {
    kind: 'deduction',
    amount: 8000,
    note: 'Painting',
    date: istDate(await server.now()),
  };
  const record = (client, fields) =>
    client.request('POST', `${path}/deposit-entries`, { ...deduction, ...fields });
  await tenant.post(`${path}/entries`, cashFor(tenancy, 5));
  await assertRefused(record(landlord), 409);
  await assertRefused(tenant.request('POST', `${path}/notice`, { lastDay: months[1].to }), 400);
  const ending = await tenant.post(`${path}/notice`);
  assert.equal(ending.endDate, months[2].to);
  assert.deepEqual(
    ending.months.map(({ due }) => due),
    [20_000, 20_000, 20_000, 0],
  );
  await assertRefused(landlord.request('DELETE', `${path}/notice`), 403);

  await assertRefused(record(tenant), 403);
  await record(landlord);
  await assertRefused(record(landlord, { kind: 'deposit_return', amount: 97_001 }), 400);
  await record(landlord, { kind: 'deposit_return', amount: 97_000 });
  assert.deepEqual((await tenant.get(path)).depositStatement, {
    advance: 5000,
    deducted: 8000,
    returned: 97_000,
    usedForRent: 0,
    carried: 0,
    disputed: 0,
    balance: 0,
  });
});

test('a renewal is offered before the term ends, and the other party accepts it', async () => {
  const [tenant, landlord] = await twoPeople();
  const { path, endDate } = await shareTenancy(server, tenant, landlord, {
    startDate: await firstOfMonth(server, -8),
  });
  const renew = (client) =>
    client.request('POST', `${path}/renewal`, { rent: 21_000, termMonths: 11 });
  await assertRefused(renew(landlord), 409);
  await moveToDay(addDays(endDate, -45));
  assert.ok(
    (await landlord.get('/notifications')).items.some(({ kind }) => kind === 'tenancy_expiring'),
  );
  await renew(landlord);
  await assertRefused(renew(tenant), 409, { code: 'already_renewed' });
  const renewal = await tenant.post(`/tenancies/${(await tenant.get(path)).renewalId}/accept`);
  assert.deepEqual([renewal.startDate, renewal.rent], [addDays(endDate, 1), 21_000]);
});

test('a renewal takes over what is left of the deposit, which is never returned twice', async () => {
  const landlord = await server.signIn();
  const { path } = await addTenancy(server, landlord, {
    role: 'landlord',
    startDate: await firstOfMonth(server, -10),
  });
  const refund = { kind: 'deposit_return', amount: 30_000, date: istDate(await server.now()) };
  const { entries } = await landlord.post(`${path}/deposit-entries`, refund);
  const renewal = await landlord.post(`${path}/renewal`, { rent: 21_000, termMonths: 11 });
  assert.equal(renewal.deposit, 70_000);
  for (const call of [
    [`${path}/deposit-entries`, refund],
    [`${path}/entries/${entries[0].id}/reverse`],
    [`${path}/notice`],
  ]) {
    await assertRefused(landlord.request('POST', ...call), 409, { code: 'already_renewed' });
  }

  await landlord.delete(`/tenancies/${renewal.id}`);
  const { depositStatement } = await landlord.post(`${path}/deposit-entries`, refund);
  assert.equal(depositStatement.balance, 40_000);
});

test('the other party keeps the book of a deleted account, and the last one takes it along', async () => {
  const [landlord, tenant] = await twoPeople();
  const tenancy = await shareTenancy(server, landlord, tenant, { role: 'landlord' });
  await addPayoutAccount(landlord);
  const payment = await payRent(server, tenant, tenancy, 0);
  await assertRefused(landlord.request('DELETE', `${tenancy.path}/other-party`), 409);
  await tenant.delete('/me');
  const kept = await landlord.get(tenancy.path);
  assert.deepEqual(
    [kept.totals.paid, kept.otherParty, kept.invitation.status],
    [20_000, null, 'account_deleted'],
  );
  await assertRefused(
    (await server.signIn({ phone: tenant.user.phoneE164 })).request('GET', tenancy.path),
    404,
  );
  await (
    await server.newStaff()
  ).post(`/staff/payments/${payment.id}/refund`, { reason: 'Disputed' });
  assert.equal((await landlord.get(tenancy.path)).totals.paid, 0);

  const before = await server.db.$count(tenancies);
  await landlord.delete('/me');
  assert.equal(await server.db.$count(tenancies), before - 1);
});
