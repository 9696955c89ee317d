import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { DAY } from '#domain/basics/time.js';
import { requestKeys } from '../../server/features/idempotency/tables.js';
import { AGREEMENT_DETAILS } from '../support/agreements.js';
import { LOAN, bookingRequest, placeIn, providerIn } from '../support/bookings.js';
import { everyRow } from '../support/contents.js';
import { startThread, usualTerms } from '../support/enquiries.js';
import { FLAT, uploadPhotos } from '../support/listings.js';
import { assertRefused, sortedStatuses, startServer } from '../support/server.js';
import { TENANCY_TERMS, addTenancy, cashFor, firstOfMonth } from '../support/tenancies.js';

const server = await startServer();
const REUSED = { code: 'idempotency_key_reused' };

/** Gives a way to post one form again and again, with any changes. */
function formOf(client, path, body, key = randomUUID()) {
  return (changes) =>
    client.request('POST', path, { ...body, ...changes }, { 'idempotency-key': key });
}

async function rowCounts() {
  const { counters, ...tables } = await everyRow(server.db);
  return Object.entries(tables).map(([name, rows]) => [name, rows.length]);
}

const tenancyTerms = async () => ({ ...TENANCY_TERMS, startDate: await firstOfMonth(server, 1) });
const oldTenancy = async (client) =>
  addTenancy(server, client, { role: 'landlord', startDate: await firstOfMonth(server, -11) });

// Each gives a path, a body, and a change to that body.
const AMENDED = {
  listing: () => ['/listings', FLAT, { title: 'Quiet 2 BHK by the lake' }],
  address: () => ['/me/addresses', placeIn(), { address: '9 Lake Road' }],
  provider: () => ['/staff/providers', providerIn('Hebbal'), { name: 'Hebbal Taps' }],
  async offer(seeker) {
    const { path } = await startThread(server, { seeker });
    return [`${path}/offers`, (await usualTerms(server)).offer, { price: 29_000 }];
  },
};

const FIXED = {
  agreement: () => ['/agreements', AGREEMENT_DETAILS, { rent: 26_000 }],
  booking: async (client) => ['/bookings', await bookingRequest(client), { notes: 'Two taps' }],
  loan: () => ['/loans', LOAN, { income: 95_000 }],
  tenancy: async () => ['/tenancies', await tenancyTerms(), { rent: 21_000 }],
  async 'rent entry'(client) {
    const tenancy = await addTenancy(server, client);
    return [`${tenancy.path}/entries`, cashFor(tenancy, 0), { amount: 6000 }];
  },
  async backlog(client) {
    return [`${(await oldTenancy(client)).path}/backlog`, { mode: 'cash' }, { mode: 'upi' }];
  },
  async deduction(client) {
    const { path, startDate } = await oldTenancy(client);
    const entry = { kind: 'deduction', amount: 900, date: startDate, note: 'Paint' };
    return [`${path}/deposit-entries`, entry, { amount: 950 }];
  },
  async renewal(client) {
    const { path } = await oldTenancy(client);
    return [`${path}/renewal`, { rent: 22_000, termMonths: 11 }, { rent: 23_000 }];
  },
};

for (const [noun, prepare] of Object.entries({ ...AMENDED, ...FIXED })) {
  test(`one key makes one ${noun}, whether its repeats race or differ`, async () => {
    const client = await (noun === 'provider' ? server.staff() : server.signIn());
    const [path, body, changes] = await prepare(client);
    const send = formOf(client, path, body);
    const answers = await Promise.all([send(), send(), send()]);
    assert.deepEqual(sortedStatuses(answers), [200, 200, 201], JSON.stringify(answers[0].body));
    const { body: made } = answers.find(({ status }) => status === 201);

    const stored = await rowCounts();
    assert.deepEqual((await send()).body, made);
    if (noun in FIXED) await assertRefused(send(changes), 409, REUSED);
    assert.deepEqual(await rowCounts(), stored);
    if (noun in FIXED) return;

    const { status, body: amended } = await send(changes);
    assert.deepEqual([status, amended], [200, { ...amended, ...changes }]);
    assert.equal(amended.id === made.id, noun !== 'offer');
    assert.deepEqual((await send(changes)).body, amended);
  });
}

test('a changed repeat leaves one draft, as the form now stands', async () => {
  const owner = await server.signIn();
  const [first, second] = await uploadPhotos(owner, 2);
  const send = formOf(owner, '/listings', FLAT);
  await send({ deposit: 90_000, amenities: ['lift'], photos: [first] });
  await send({ description: 'Faces east', photos: [second] });
  const { items } = await owner.get('/me/listings');
  assert.deepEqual(
    items.map((draft) => [draft.deposit, draft.amenities, draft.description, draft.photos]),
    [[null, [], 'Faces east', [second]]],
  );
});

test('a repeat spares a draft that was edited since, and replaces one that was deleted', async () => {
  const owner = await server.signIn();
  const send = formOf(owner, '/listings', FLAT);
  const path = `/listings/${(await send()).body.id}`;
  const edited = await owner.patch(path, { description: 'Typed on another phone' });
  assert.deepEqual((await send()).body, edited);
  await assertRefused(send({ price: 31_000 }), 409, REUSED);
  assert.equal((await owner.get(path)).version, edited.version);

  await owner.delete(path);
  assert.equal((await send()).status, 201);
  assert.equal((await send()).status, 200);
});

test('a key belongs to one user and path, and a refusal does not use it up', async () => {
  const [one, other] = [await server.signIn(), await server.signIn()];
  await assertRefused(formOf(one, '/loans', LOAN, 'k')({ lenderName: 'Another' }), 409);
  for (const form of [
    [one, '/loans', LOAN],
    [other, '/loans', LOAN],
    [one, '/me/addresses', placeIn()],
  ]) {
    assert.equal((await formOf(...form, 'k')()).status, 201);
  }
  await assertRefused(formOf(one, '/loans', LOAN, 'k'.repeat(256))(), 400);
});

test('a repeated tenancy texts its invitation once', async () => {
  const otherPhone = '9811122233';
  const send = formOf(await server.signIn(), '/tenancies', await tenancyTerms());
  await send({ otherPhone });
  await send({ otherPhone });
  await server.moveClockBy(1000);
  assert.equal((await server.smsTo(otherPhone)).length, 1);
});

test('keys go with their account, or after 30 days', async () => {
  const [leaver, stayer] = [await server.signIn(), await server.signIn()];
  await formOf(leaver, '/listings', FLAT)();
  await leaver.delete('/me');
  assert.equal(await server.db.$count(requestKeys, eq(requestKeys.userId, leaver.user.id)), 0);

  const send = formOf(stayer, '/listings', FLAT);
  await send();
  await server.moveClockBy(29 * DAY);
  assert.equal((await send()).status, 200);
  await server.moveClockBy(DAY);
  assert.equal((await send()).status, 201);
});
