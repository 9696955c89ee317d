import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { MINUTE } from '#domain/basics/time.js';
import { users } from '../../server/features/accounts/tables.js';
import { payAndSettle } from '../support/payments.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const staff = await server.staff();
const { gateway } = server.services;

const refusal = async () => ({ status: 'refused', reason: 'The card is closed' });
const pending = async () => ({ status: 'pending' });

const refund = ({ id }, by = staff) =>
  by.request('POST', `/staff/payments/${id}/refund`, { reason: 'Paid twice' });
const logOf = async ({ id }) =>
  (await staff.get(`/staff/activity?itemId=${id}`)).items.map(({ title }) => title);
const refundNews = async (client, { id }) =>
  (await client.get('/notifications')).items
    .filter(({ kind, paymentId }) => paymentId === id && kind.includes('refund'))
    .map(({ title, body }) => `${title}. ${body}`);
const setStaff = ({ user }, isStaff) =>
  server.db.update(users).set({ isStaff }).where(eq(users.id, user.id));

test('a refused refund is logged as refused, and only the try that worked as refunded', async (t) => {
  const payment = await payAndSettle(server, await server.signIn());
  t.mock.method(gateway, 'refund', refusal, { times: 1 });
  await assertRefused(refund(payment), 409, { code: 'refund_refused' });
  await refund(payment);
  assert.deepEqual(await logOf(payment), [
    'Refunded by Staff One',
    'The gateway refused a refund by Staff One',
  ]);
});

test('a late refusal tells the payer, and tells whoever started it why', async (t) => {
  const payer = await server.signIn();
  const payment = await payAndSettle(server, payer);
  const { mock } = t.mock.method(gateway, 'refund', pending);
  await refund(payment);
  assert.deepEqual(await logOf(payment), ['Refund started by Staff One']);

  mock.mockImplementation(refusal);
  await server.moveClockBy(MINUTE);
  assert.deepEqual(await logOf(payment), ['The gateway refused a refund by Staff One']);
  assert.deepEqual(await refundNews(payer, payment), [
    'Your refund of ₹20,300 did not go through. The payment still stands, and our staff have been told.',
  ]);
  assert.match(
    (await refundNews(staff, payment))[0],
    /refused a refund of ₹20,300.*The card is closed/,
  );
  assert.equal((await payer.get(`/payments/${payment.id}`)).isRefunding, false);
});

test('a refusal that is heard twice is told once', async (t) => {
  const payment = await payAndSettle(server, await server.signIn());
  const { mock } = t.mock.method(gateway, 'refund', refusal);
  mock.mockImplementationOnce(() => server.moveClockBy(MINUTE).then(refusal));
  await refund(payment);
  assert.deepEqual([mock.callCount(), (await refundNews(staff, payment)).length], [2, 1]);
});

test('colleagues hear of a refusal only if whoever started the refund has left', async (t) => {
  const starter = await server.signIn();
  await setStaff(starter, true);
  const payment = await payAndSettle(server, await server.signIn());
  const { mock } = t.mock.method(gateway, 'refund', refusal);
  await assertRefused(refund(payment, starter), 409);
  assert.deepEqual(await refundNews(staff, payment), []);

  mock.mockImplementation(pending);
  await refund(payment, starter);
  await setStaff(starter, false);
  mock.mockImplementation(refusal);
  await server.moveClockBy(MINUTE);
  for (const client of [staff, starter])
    assert.equal((await refundNews(client, payment)).length, 1);
});
