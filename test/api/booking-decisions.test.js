import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, later } from '#domain/basics/time.js';
import { QUOTE, REASON, bookingIn, slotIn } from '../support/bookings.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const [staff, colleague] = [await server.staff(), await server.staff(1)];
const customer = await server.signIn();
const cast = { customer, staff };

const OTHER_PROVIDER = { providerName: 'Provider 2' };

test('every decision that names an earlier version is refused, and changes nothing', async () => {
  for (const [status, actor, action, body] of [
    ['requested', staff, 'assign', OTHER_PROVIDER],
    ['requested', customer, 'cancel'],
    ['quoted', staff, 'quote', QUOTE],
    ['quoted', customer, 'accept'],
    ['quoted', customer, 'decline'],
    ['confirmed', customer, 'request-cancellation', REASON],
    ['confirmed', staff, 'start'],
    ['confirmed', staff, 'cancel', REASON],
    ['confirmed', staff, 'keep', REASON],
    ['in_progress', staff, 'complete'],
  ]) {
    const { id, version } = await bookingIn(status, cast);
    if (action === 'keep') await customer.post(`/bookings/${id}/request-cancellation`, REASON);
    const changed = await (status === 'quoted'
      ? colleague.post(`/staff/bookings/${id}/quote`, { ...QUOTE, quote: 5000 })
      : colleague.post(`/staff/bookings/${id}/assign`, OTHER_PROVIDER));
    const path = `${actor === staff ? '/staff' : ''}/bookings/${id}/${action}`;

    await assertRefused(actor.request('POST', path, { ...body, version }), 409, {
      code: 'stale_version',
    });
    assert.deepEqual(await staff.get(`/staff/bookings/${id}`), changed, action);
    const decided = await actor.post(path, { ...body, version: changed.version });
    assert.equal(decided.version, changed.version + 1, action);
  }
});

test('work neither starts nor completes until a request to cancel is answered', async () => {
  for (const [status, action, next] of [
    ['confirmed', 'start', 'in_progress'],
    ['in_progress', 'complete', 'completed'],
  ]) {
    const { id } = await bookingIn(status, cast);
    await customer.post(`/bookings/${id}/request-cancellation`, REASON);
    const path = `/staff/bookings/${id}/${action}`;
    await assertRefused(staff.request('POST', path), 409, { code: 'cancellation_requested' });
    await staff.post(`/staff/bookings/${id}/keep`, { reason: 'Materials have been bought' });
    await staff.post(path);
    const seen = await customer.get(`/bookings/${id}`);
    assert.deepEqual([seen.status, seen.keepReason], [next, 'Materials have been bought']);
  }
});

test('a quote that follows its call-back or consultation needs no second one', async () => {
  for (const category of ['property_management', 'interior']) {
    const slotStart = await slotIn(customer, 1);
    const { id, version } = await bookingIn('quoted', cast, { category, slotStart });
    await server.moveClockTo(later(slotStart, HOUR));
    await customer.post(`/bookings/${id}/accept`, { version });

    const { status, confirmedAt, dueAt } = await staff.get(`/staff/bookings/${id}`);
    assert.deepEqual([status, new Date(dueAt) - new Date(confirmedAt)], ['confirmed', 7 * DAY]);
    const [{ body }] = (await customer.get('/notifications')).items;
    assert.match(body, /^Agree a starting day/);
    assert.match((await staff.get('/notifications')).items[0].body, /^Ask the provider/);
  }
});
