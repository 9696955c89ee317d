import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, later } from '#domain/basics/time.js';
import { MAX_BOOKINGS_A_DAY } from '#domain/bookings/input.js';
import { MAX_SAVED_ADDRESSES } from '#domain/places/addresses.js';
import { expireQuotes } from '../../server/features/bookings/system-moves.js';
import {
  QUOTE,
  REASON,
  book,
  bookingIn,
  bookingRequest,
  placeIn,
  slotIn,
} from '../support/bookings.js';
import { allPages, assertRefused, sortedStatuses, startServer } from '../support/server.js';

const server = await startServer();
const staff = await server.staff();

const newCast = async () => ({ staff, customer: await server.signIn() });
const tryBooking = async (customer, fields) =>
  customer.request('POST', '/bookings', await bookingRequest(customer, fields));
const tryAccepting = (customer, { id, version }, extra) =>
  customer.request('POST', `/bookings/${id}/accept`, { version, ...extra });
const noticesAbout = async (client, { id }) =>
  (await allPages(client, '/notifications?limit=100'))
    .filter(({ bookingId }) => bookingId === id)
    .map(({ kind }) => kind)
    .reverse();

test('acceptance 10: a plumber 1 hour ahead is rejected, and 4 hours ahead at 10:00 is requested', async () => {
  const customer = await server.signIn();
  await server.moveClockTo(await slotIn(customer, 1, '06:00'));
  await assertRefused(
    tryBooking(customer, { slotStart: await slotIn(customer, 0, '07:00') }),
    400,
    {
      fields: { slotStart: 'Choose a slot at least 3 hours from now' },
    },
  );
  const booking = await book(customer, { slotStart: await slotIn(customer, 0, '10:00') });
  assert.equal(booking.status, 'requested');
  assert.deepEqual(await allPages(customer, '/bookings'), [booking]);
});

test('a slot starts from 08:00 to 20:00 in India, and exactly 3 hours ahead passes', async () => {
  const customer = await server.signIn();
  await server.moveClockTo(await slotIn(customer, 1, '09:00'));
  const statusAt = async (...slot) =>
    (await tryBooking(customer, { slotStart: await slotIn(customer, ...slot) })).status;
  assert.deepEqual([await statusAt(0, '12:00'), await statusAt(0, '11:59')], [201, 400]);
  const tomorrow = ['07:59', '08:00', '20:00', '20:01'].map((time) => statusAt(1, time));
  assert.deepEqual(await Promise.all(tomorrow), [400, 201, 201, 400]);
});

test('bad input names its field', async () => {
  const customer = await server.signIn();
  for (const [fields, name, sentence] of [
    [{ category: 'gardener' }, 'category', 'Choose a service'],
    [{ address: '  ' }, 'address', 'Enter the address'],
    [{ slotStart: '2090-02-30T10:00:00+05:30' }, 'slotStart', 'Choose a date and time'],
    [{ slotStart: '2090-02-03T10:00:00' }, 'slotStart', 'Choose a date and time'],
    [{ slotStart: '2099-02-03T10:00:00+05:30' }, 'slotStart', /within the next 90 days/],
    [{ lat: 43.65, lng: -79.38 }, 'lat', /outside the cities/],
    [{ lat: null }, 'lat', 'Place the pin on the map'],
    [{ cityId: 'pune' }, 'lat', /100 km from Pune/],
    [{ cityId: 'paris' }, 'cityId', 'Choose a city'],
    [{ notes: 'x'.repeat(1001) }, 'notes', /at most 1,000/],
    [{ rooms: ['kitchen'] }, 'rooms', 'This is only for interiors'],
    [{ category: 'interior', rooms: ['moat'] }, 'rooms.0', /room/],
    [{ status: 'confirmed' }, 'status', /not accepted/],
  ]) {
    await assertRefused(tryBooking(customer, fields), 400, { fields: { [name]: sentence } });
  }
  assert.deepEqual(await allPages(customer, '/bookings'), []);
});

test('a missing city and locality come from the pin, even where cities touch', async () => {
  const customer = await server.signIn();
  const { lat, lng } = placeIn('Dwarka', 'delhi');
  const booking = await book(customer, { lat, lng, notes: undefined });
  assert.deepEqual([booking.cityId, booking.locality, booking.notes], ['delhi', 'Dwarka', '']);
});

test('interiors keep their budget and rooms', async () => {
  const request = {
    category: 'interior',
    budget: '4.5 lakh',
    rooms: ['study', 'kitchen', 'study'],
  };
  const { budget, rooms } = await book(await server.signIn(), request);
  assert.deepEqual([budget, rooms], [4_50_000, ['kitchen', 'study']]);
});

test('management is tied to a listing of one’s own, with one open request at a time', async () => {
  const owner = await server.signIn();
  const request = { category: 'property_management', listingId: await server.addListing(owner) };
  await assertRefused(tryBooking(await server.signIn(), request), 404);
  const answers = await Promise.all([1, 2, 3].map(() => tryBooking(owner, request)));
  assert.deepEqual(sortedStatuses(answers), [201, 409, 409]);
  const [first] = await allPages(owner, '/bookings');
  assert.deepEqual(
    (await allPages(staff, '/staff/management')).map(({ id }) => id),
    [first.id],
  );
  await owner.post(`/bookings/${first.id}/cancel`);
  assert.equal((await book(owner, request)).listingId, request.listingId);
});

// Written out by hand, so that a slip in the lifecycle's own table is caught. The rest are 409s.
const ALLOWED = {
  requested: {
    'staff assign': 'requested',
    'staff quote': 'quoted',
    'customer cancel': 'cancelled',
    'staff cancel': 'cancelled',
  },
  quoted: {
    'staff quote': 'quoted',
    'customer accept': 'confirmed',
    'customer decline': 'requested',
    'customer cancel': 'cancelled',
    'staff cancel': 'cancelled',
  },
  confirmed: {
    'staff assign': 'confirmed',
    'customer request-cancellation': 'confirmed',
    'staff start': 'in_progress',
    'staff cancel': 'cancelled',
  },
  in_progress: {
    'staff assign': 'in_progress',
    'customer request-cancellation': 'in_progress',
    'staff complete': 'completed',
    'staff cancel': 'cancelled',
  },
  completed: {},
  cancelled: {},
};

const BODIES = {
  'customer accept': ({ version }) => ({ version }),
  'customer decline': () => undefined,
  'customer cancel': () => undefined,
  'customer request-cancellation': () => REASON,
  'staff assign': () => ({ providerName: 'Provider 2' }),
  'staff quote': () => QUOTE,
  'staff start': () => undefined,
  'staff complete': () => undefined,
  'staff cancel': () => REASON,
  'staff keep': () => REASON,
};

for (const [status, allowed] of Object.entries(ALLOWED)) {
  test(`every move by every actor on a booking that is ${status}`, async () => {
    const cast = { customer: await server.signIn(), staff: await server.newStaff() };
    const untouched = await bookingIn(status, cast);
    for (const [move, bodyFor] of Object.entries(BODIES)) {
      const [actor, action] = move.split(' ');
      const booking = allowed[move] ? await bookingIn(status, cast) : untouched;
      const [prefix, other, refusal] =
        actor === 'staff' ? ['/staff', 'customer', 403] : ['', 'staff', 404];
      const attempt = (who) =>
        cast[who].request('POST', `${prefix}/bookings/${booking.id}/${action}`, bodyFor(booking));
      await assertRefused(attempt(other), refusal);
      if (!allowed[move]) {
        await assertRefused(attempt(actor), 409, { code: 'wrong_state' });
        continue;
      }
      const { body } = await attempt(actor);
      assert.deepEqual([body.status, body.version], [allowed[move], booking.version + 1], move);
      assert.equal((await noticesAbout(cast.customer, booking)).length, body.version, move);
    }
    assert.equal((await cast.customer.get(`/bookings/${untouched.id}`)).version, untouched.version);
  });
}

test('a replaced quote cannot be accepted, and declining clears the quote', async () => {
  const cast = await newCast();
  const seen = await bookingIn('quoted', cast);
  await staff.post(`/staff/bookings/${seen.id}/quote`, { ...QUOTE, quote: 'Rs. 9,000/-' });
  await assertRefused(tryAccepting(cast.customer, seen), 409, { code: 'stale_version' });
  const declined = await cast.customer.post(`/bookings/${seen.id}/decline`);
  assert.deepEqual(
    [declined.quote, declined.providerName, declined.quoteExpiresAt],
    [null, null, null],
  );
});

test('a race between accepting and a dearer quote never confirms the dearer one', async () => {
  const cast = await newCast();
  for (let round = 0; round < 5; round += 1) {
    const seen = await bookingIn('quoted', cast);
    const answers = await Promise.all([
      staff.request('POST', `/staff/bookings/${seen.id}/quote`, { ...QUOTE, quote: 9000 }),
      tryAccepting(cast.customer, seen),
      tryAccepting(cast.customer, seen),
    ]);
    assert.deepEqual(sortedStatuses(answers), [200, 409, 409]);
    const { status, quote } = await cast.customer.get(`/bookings/${seen.id}`);
    assert.equal(quote, status === 'confirmed' ? QUOTE.quote : 9000);
  }
});

test('a quote expires after 72 hours, once, and nothing else does', async () => {
  const cast = await newCast();
  const { customer } = cast;
  const confirmed = await bookingIn('confirmed', cast);
  const quoted = await bookingIn('quoted', cast);
  await server.moveClockTo(later(quoted.quotedAt, 72 * HOUR - 5 * MINUTE));
  assert.equal((await customer.get(`/bookings/${quoted.id}`)).status, 'quoted');

  server.services.clock.moveTo(later(quoted.quotedAt, 72 * HOUR));
  await assertRefused(tryAccepting(customer, quoted), 409, { code: 'quote_expired' });
  await Promise.all([expireQuotes(server.services), expireQuotes(server.services)]);
  await assertRefused(tryAccepting(customer, quoted), 409, { code: 'quote_expired' });

  const { status, quote } = await customer.get(`/bookings/${quoted.id}`);
  assert.deepEqual([status, quote], ['requested', null]);
  assert.deepEqual(await noticesAbout(customer, quoted), [
    'booking_requested',
    'booking_quoted',
    'booking_quote_expired',
  ]);
  assert.equal((await customer.get(`/bookings/${confirmed.id}`)).status, 'confirmed');
});

test('quotes that expire together each get their own deadline and notice', async () => {
  const quotes = [];
  for (const time of ['10:00', '12:00', '14:00']) {
    const cast = await newCast();
    const slotStart = await slotIn(cast.customer, 5, time);
    quotes.push([cast.customer, await bookingIn('quoted', cast, { slotStart })]);
  }
  await server.moveClockTo(later(quotes[0][1].slotStart, -MINUTE));

  for (const [customer, quoted] of quotes) {
    const { status, version, dueAt } = await staff.get(`/staff/bookings/${quoted.id}`);
    assert.deepEqual([status, version, dueAt], ['requested', quoted.version + 1, quoted.slotStart]);
    assert.deepEqual((await noticesAbout(customer, quoted)).slice(2), ['booking_quote_expired']);
  }
});

test('a quote is texted, and accepting it after the slot has passed asks for a new one', async () => {
  const cast = await newCast();
  const { customer } = cast;
  const quoted = await bookingIn('quoted', cast, { slotStart: await slotIn(customer, 1) });
  await server.moveClockBy(MINUTE);
  assert.match((await server.smsTo(customer.user.phoneE164))[0], /850/);

  await server.moveClockTo(later(quoted.slotStart, HOUR));
  await assertRefused(tryAccepting(customer, quoted), 409, { code: 'slot_passed' });
  await assertRefused(tryAccepting(customer, quoted, { slotStart: quoted.slotStart }), 400);
  const slotStart = await slotIn(customer, 2);
  const { body } = await tryAccepting(customer, quoted, { slotStart });
  assert.deepEqual([body.status, body.slotStart], ['confirmed', slotStart]);
});

test('a request to cancel flags the queue until staff answer it', async () => {
  const cast = await newCast();
  const booking = await bookingIn('confirmed', cast);
  const ask = () =>
    cast.customer.request('POST', `/bookings/${booking.id}/request-cancellation`, REASON);
  await ask();
  await assertRefused(ask(), 409, { code: 'already_requested' });
  await server.moveClockBy(3 * HOUR);
  const flagged = await staff.get(`/staff/bookings/${booking.id}`);
  assert.deepEqual([flagged.cancelReason, flagged.overdue], [REASON.reason, true]);
  assert.deepEqual(await noticesAbout(staff, booking), ['customer_decided', 'customer_decided']);

  const kept = await staff.post(`/staff/bookings/${booking.id}/keep`, { reason: 'On the way' });
  assert.deepEqual(
    [kept.status, kept.cancelRequestedAt, kept.keepReason, kept.overdue],
    ['confirmed', null, 'On the way', false],
  );
  assert.equal((await noticesAbout(cast.customer, booking)).at(-1), 'booking_kept');
});

test('bookings are limited by the day', async () => {
  const customer = await server.signIn();
  await server.moveClockTo(await slotIn(customer, 1));
  await Promise.all(Array.from({ length: MAX_BOOKINGS_A_DAY }, () => book(customer)));
  await assertRefused(tryBooking(customer), 429, { code: 'booking_limit' });
});

test('addresses are saved, replaced, removed and limited', async () => {
  const user = await server.signIn();
  const home = await user.post('/me/addresses', {
    ...placeIn('WHITEFIELD, Bangalore'),
    label: ' Home ',
  });
  assert.deepEqual([home.label, home.locality], ['Home', 'Whitefield']);
  const moved = await user.put(`/me/addresses/${home.id}`, placeIn('Baner', 'pune'));
  assert.deepEqual(moved, { ...placeIn('Baner', 'pune'), id: home.id, label: null });

  const save = (place) => user.request('POST', '/me/addresses', place);
  await assertRefused(save({ ...placeIn(), cityId: 'delhi' }), 400, { fields: { lat: /Delhi/ } });
  const answers = await Promise.all(
    Array.from({ length: MAX_SAVED_ADDRESSES }, () => save(placeIn())),
  );
  assert.equal(answers.filter(({ status }) => status === 429).length, 1);
  await user.delete(`/me/addresses/${home.id}`);
  assert.equal((await allPages(user, '/me/addresses')).length, MAX_SAVED_ADDRESSES - 1);
});

test('a change to an address leaves the rest as it is, and gives all of a place or none', async () => {
  const user = await server.signIn();
  const { id } = await user.post('/me/addresses', { ...placeIn(), label: 'Home' });
  const change = (changes) => user.request('PATCH', `/me/addresses/${id}`, changes);
  const moved = { id, label: 'Home', ...placeIn('Baner', 'pune') };
  assert.deepEqual((await change(placeIn('BANER', 'pune'))).body, moved);
  assert.deepEqual((await change({})).body, moved);
  assert.deepEqual((await change({ label: '' })).body, { ...moved, label: null });
  await assertRefused(change({ cityId: 'delhi' }), 400, { fields: { lat: /Place the pin/ } });
  await assertRefused(change({ ...placeIn(), cityId: 'delhi' }), 400, { fields: { lat: /Delhi/ } });
});
