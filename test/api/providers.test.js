import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QUOTE, book, bookingIn, providerIn } from '../support/bookings.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const staff = await server.staff();

const [MISTYPED, CORRECTED] = ['+919123456789', '+919123456798'];

const addProvider = () => staff.post('/staff/providers', providerIn('Hebbal', { phone: MISTYPED }));
const correct = ({ id }) => staff.patch(`/staff/providers/${id}`, { phone: CORRECTED });
const assign = ({ id }, choice) => staff.post(`/staff/bookings/${id}/assign`, choice);
const listed = ({ id, name }) => ({ providerId: id, providerName: name });
const numberOn = async ({ id }) => (await staff.get(`/staff/bookings/${id}`)).providerPhone;

test('a corrected number reaches that provider’s open bookings, and customers who had the old', async () => {
  const cast = { staff, customer: await server.signIn() };
  const [provider, namesake] = [await addProvider(), await addProvider()];
  const given = async (status, to) => assign(await bookingIn(status, cast), listed(to));
  const requested = await given('requested', provider);
  const confirmed = await given('confirmed', provider);
  const completed = await given('in_progress', provider);
  const anothers = await given('confirmed', namesake);
  await staff.post(`/staff/bookings/${completed.id}/complete`);
  await staff.post(`/staff/bookings/${requested.id}/quote`, {
    quote: 850,
    providerName: provider.name,
    providerPhone: '91234 56789',
  });

  assert.deepEqual(await correct(provider), { ...provider, phoneE164: CORRECTED });
  await staff.patch(`/staff/providers/${provider.id}`, { trades: ['plumber', 'ac'] });

  assert.deepEqual(await Promise.all([requested, confirmed, completed, anothers].map(numberOn)), [
    CORRECTED,
    CORRECTED,
    MISTYPED,
    MISTYPED,
  ]);
  const { items } = await cast.customer.get('/notifications');
  assert.deepEqual(
    items
      .filter(({ kind }) => kind === 'booking_provider_updated')
      .map(({ bookingId }) => bookingId),
    [confirmed.id],
  );
});

test('a number corrected at the moment of an assignment reaches that booking too', async () => {
  const booking = await book(await server.signIn());
  for (let round = 0; round < 5; round += 1) {
    const provider = await addProvider();
    await Promise.all([assign(booking, listed(provider)), correct(provider)]);
    assert.equal(await numberOn(booking), CORRECTED);
  }
});

test('a typed provider takes a number, which does not pass to the next', async () => {
  const booking = await book(await server.signIn());
  const quoting = (providerPhone) =>
    staff.request('POST', `/staff/bookings/${booking.id}/quote`, { ...QUOTE, providerPhone });
  await assign(booking, { providerName: 'Provider 2', providerPhone: '091234-56789' });
  assert.equal(await numberOn(booking), MISTYPED);
  await assertRefused(quoting('91234'), 400, { fields: { providerPhone: /10-digit/ } });
  assert.equal((await quoting()).body.providerPhone, null);
  assert.equal((await quoting('91234 56798')).body.providerPhone, CORRECTED);
});
