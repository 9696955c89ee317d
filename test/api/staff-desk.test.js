import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#domain/basics/time.js';
import { addresses } from '../../server/features/addresses/tables.js';
import { bookings } from '../../server/features/bookings/tables.js';
import { loans } from '../../server/features/loans/tables.js';
import { notifications } from '../../server/features/notifications/tables.js';
import { staffActions } from '../../server/features/staff/tables.js';
import {
  LOAN,
  QUOTE,
  book,
  bookingIn,
  bookingRequest,
  placeIn,
  providerIn,
  slotIn,
} from '../support/bookings.js';
import { allPages, assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const [staff, colleague] = [await server.staff(), await server.staff(1)];

const idsAt = async (path) => (await allPages(staff, path)).map(({ id }) => id);

test('a queue is paged by deadline and filtered by city, with overdue counts', async () => {
  const customer = await server.signIn({ name: 'K. Priya' });
  await server.moveClockTo(await slotIn(customer, 1, '06:00'));
  const inPune = placeIn('Baner', 'pune');
  const distant = await book(customer, inPune);
  const urgent = await book(customer, { ...inPune, slotStart: await slotIn(customer, 0) });
  await bookingIn('completed', { customer, staff }, inPune);
  const elsewhere = await book(customer);
  assert.deepEqual(await idsAt('/staff/bookings?limit=1'), [urgent.id, distant.id, elsewhere.id]);

  await server.moveClockBy(5 * HOUR);
  const { items } = await staff.get('/staff/bookings?cityId=pune');
  assert.deepEqual(
    items.map(({ overdue, customerName }) => [overdue, customerName]),
    [
      [true, 'K. Priya'],
      [false, 'K. Priya'],
    ],
  );
  const counts = await staff.get('/staff/queues?cityId=pune');
  assert.deepEqual(
    [counts.bookings, counts.management],
    [
      { waiting: 2, overdue: 1 },
      { waiting: 0, overdue: 0 },
    ],
  );
});

test('staff never act on their own items, and only what was done is logged', async () => {
  const { id } = await book(staff);
  const path = `/staff/bookings/${id}`;
  await assertRefused(staff.request('POST', `${path}/quote`, QUOTE), 403, { code: 'own_item' });
  await colleague.post(`${path}/quote`, QUOTE);
  await assertRefused(colleague.request('POST', `${path}/start`), 409);
  await colleague.post(`${path}/cancel`, { reason: '<b>Rain</b>' });
  const log = await allPages(staff, `/staff/activity?itemId=${id}&limit=1`);
  assert.deepEqual(
    log.map(({ staffName, action, note }) => [staffName, action, note]),
    [
      ['Staff Two', 'cancelled', '<b>Rain</b>'],
      ['Staff Two', 'quoted', '₹850, Provider 1'],
    ],
  );
  assert.deepEqual((await staff.get('/staff/activity?limit=2')).items, log);
});

test('providers of the trade are offered nearest first, across city lines', async () => {
  const add = (...provider) => staff.post('/staff/providers', providerIn(...provider));
  const far = await add('Rohini', { cityId: 'delhi' });
  const near = await add('Sector 18', { cityId: 'noida', trades: ['plumber', 'ac'] });
  await add('Mayur Vihar', { cityId: 'delhi', trades: ['painting'] });
  await add('Baner', { cityId: 'pune' });
  const { id } = await book(await server.signIn(), placeIn('Mayur Vihar', 'delhi'));
  assert.deepEqual(await idsAt(`/staff/bookings/${id}/providers`), [near.id, far.id]);
  assert.deepEqual(await idsAt('/staff/providers?cityId=delhi&trade=plumber'), [far.id]);

  await staff.put(`/staff/providers/${far.id}`, providerIn('Mayur Vihar', { cityId: 'delhi' }));
  assert.deepEqual(await idsAt(`/staff/bookings/${id}/providers`), [far.id, near.id]);
});

test('the customer gets the provider’s number on accepting, even if they leave the list', async () => {
  const customer = await server.signIn();
  const adding = (phone) =>
    staff.request('POST', '/staff/providers', providerIn('Hebbal', { phone }));
  await assertRefused(adding('98765'), 400, { fields: { phone: /10-digit/ } });
  const { body: provider } = await adding('091234-56789');
  const { id } = await book(customer);
  const quoting = (body) => staff.request('POST', `/staff/bookings/${id}/quote`, body);
  await quoting({ ...QUOTE, providerId: provider.id });
  await staff.delete(`/staff/providers/${provider.id}`);
  await assertRefused(quoting({ ...QUOTE, providerId: provider.id }), 400, {
    fields: { providerName: /no longer/ },
  });
  await quoting({ providerName: provider.name, quote: 700 });

  const { version, providerPhone } = await customer.get(`/bookings/${id}`);
  assert.equal(providerPhone, null);
  const confirmed = await customer.post(`/bookings/${id}/accept`, { version });
  assert.equal(confirmed.providerPhone, '+919123456789');
});

const tablesHolding = async (words) => {
  const tables = { addresses, bookings, loans, notifications, staffActions };
  const holding = await Promise.all(
    Object.entries(tables).map(async ([name, table]) =>
      JSON.stringify(await server.db.select().from(table)).includes(words) ? [name] : [],
    ),
  );
  return holding.flat();
};

test('deleting an account cancels its bookings, tells their handler and erases the rest', async () => {
  const customer = await server.signIn();
  const address = '7 Erasable Lane';
  await customer.post('/me/addresses', { ...placeIn(), address });
  const fields = { address, notes: `Ring twice at ${address}` };
  const confirmed = await bookingIn('confirmed', { customer, staff }, fields);
  await customer.post(`/bookings/${confirmed.id}/request-cancellation`, { reason: address });
  const completed = await bookingIn('completed', { customer, staff }, fields);
  const loan = await customer.post('/loans', LOAN);
  await staff.post(`/staff/loans/${loan.id}/contact`, { note: `We will visit ${address}` });
  assert.deepEqual(await tablesHolding(address), [
    'addresses',
    'bookings',
    'loans',
    'staffActions',
  ]);

  await customer.delete('/me');
  assert.deepEqual(await tablesHolding(address), []);
  const left = await staff.get(`/staff/bookings/${confirmed.id}`);
  assert.deepEqual(
    [left.status, left.dueAt, left.lat, left.customerPhone],
    ['cancelled', null, 0, null],
  );
  assert.equal((await staff.get(`/staff/bookings/${completed.id}`)).status, 'completed');
  const [latest] = (await staff.get('/notifications')).items;
  assert.deepEqual(
    [latest.bookingId, latest.title],
    [confirmed.id, 'Plumber: the customer cancelled'],
  );
});

test('nothing that races with a deletion survives it or fails with a 500', async () => {
  const address = '9 Racing Road';
  for (let round = 0; round < 5; round += 1) {
    const customer = await server.signIn();
    const request = await bookingRequest(customer, { address });
    const { id } = await customer.post('/bookings', request);
    const answers = await Promise.all([
      staff.request('POST', `/staff/bookings/${id}/cancel`, { reason: address }),
      customer.request('POST', '/bookings', request),
      customer.request('DELETE', '/me'),
      customer.request('POST', '/me/addresses', { ...placeIn(), address }),
    ]);
    assert.deepEqual(
      answers.filter(({ status }) => status >= 500),
      [],
    );
  }
  assert.deepEqual(await tablesHolding(address), []);
});
