import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR, later } from '#domain/basics/time.js';
import { DAYS_KEPT, DAYS_TO_CLOSE, HELP_LIMITS, HOURS_TO_ANSWER } from '#domain/help/rules.js';
import { unusedPhone } from '../../dev/drivers/client.js';
import { helpMessages, helpRequests } from '../../server/features/help/tables.js';
import { recentWrites } from '../../server/features/idempotency/tables.js';
import { notifications } from '../../server/features/notifications/tables.js';
import { addToCount } from '../../server/plumbing/limits/counters.js';
import { requestAgreement } from '../support/agreements.js';
import { bookingIn } from '../support/bookings.js';
import { approve, postListing } from '../support/listings.js';
import { addPayoutAccount, payAndSettle } from '../support/payments.js';
import { allPages, assertRefused, sortedStatuses, startServer } from '../support/server.js';

const server = await startServer({ settings: { TRUST_PROXY: '127.0.0.1' } });
const staff = await server.staff();
const guest = server.nobody;
const text = 'Something went wrong';

let addresses = 1;
const from = (address) => ({ 'x-forwarded-for': address });
const fromNewAddress = () => from(`127.1.${(addresses += 1)}.1`);
const askAsGuest = (body) => guest.post('/help', { text, ...body }, fromNewAddress());
const withKey = ({ key }) => ({ 'help-key': key });
const decide = ({ id }, move, body = {}) => staff.post(`/staff/help/${id}/${move}`, body);
const queued = async ({ id }, shelf = 'waiting') =>
  (await allPages(staff, `/staff/help?shelf=${shelf}`)).find((item) => item.id === id);
const allRowsOf = async (...tables) =>
  JSON.stringify(await Promise.all(tables.map((table) => server.db.select().from(table))));

test('a request is promised a time, which writing again does not put off', async () => {
  const member = await server.signIn();
  const asked = await member.post('/help', { text });
  assert.deepEqual(new Date(asked.dueAt), later(asked.createdAt, HOURS_TO_ANSWER * HOUR));
  assert.equal(asked.key, undefined);
  await server.moveClockBy(HOURS_TO_ANSWER * HOUR + HOUR);
  await member.post(`/help/${asked.id}/messages`, { text: 'Hello?' });

  const { dueAt, overdue, isUnproven, customerPhone } = await queued(asked);
  assert.deepEqual(
    [dueAt, overdue, isUnproven, customerPhone],
    [asked.dueAt, true, false, member.user.phoneE164],
  );
  assert.deepEqual((await staff.get('/staff/queues?cityId=pune')).help, { waiting: 1, overdue: 1 });
});

test('the queue gives the whole of what was asked', async () => {
  const long = 'The receipt will not open. '.repeat(20).trim();
  const asked = await askAsGuest({ text: long });
  await guest.post(`/help/${asked.id}/messages`, { text }, withKey(asked));
  assert.equal((await queued(asked)).text, long);
});

test('staff answer unnamed, close and reopen, and the log says who did', async () => {
  const member = await server.signIn();
  const asked = await member.post('/help', { text });
  const path = `/help/${asked.id}`;
  await member.post(`${path}/messages`, { text: 'And another thing' });
  const stale = { text: 'Mended', version: asked.version };
  await assertRefused(staff.request('POST', `/staff${path}/answer`, stale), 409, {
    code: 'stale_version',
  });

  await decide(asked, 'answer', { text: 'Mended' });
  const answered = await member.get(path);
  const [notice] = (await member.get('/notifications')).items;
  assert.deepEqual([answered.status, answered.dueAt], ['answered', null]);
  assert.deepEqual(
    answered.messages.map(({ isFromStaff }) => isFromStaff),
    [false, false, true],
  );
  assert.deepEqual([notice.kind, notice.helpId], ['help_answered', asked.id]);
  assert.equal(await queued(asked), undefined);

  await decide(asked, 'close');
  assert.equal((await decide(asked, 'reopen')).status, 'waiting');
  await decide(asked, 'answer', { text: 'Mended again', close: true });
  assert.ok(await queued(asked, 'closed'));
  await member.post(`${path}/messages`, { text: 'It is not' });
  assert.ok(await queued(asked));

  const log = (await staff.get(`/staff/activity?itemId=${asked.id}`)).items;
  assert.deepEqual(
    log.map(({ action }) => action),
    ['answered and closed', 'reopened', 'closed', 'answered'],
  );
  await server.confirm(member);
  const download = await member.get('/me/export');
  assert.equal(download.helpMessages.length, 5);
  const seen = JSON.stringify([download, await member.get(path), await member.get('/help')]);
  assert.ok(!seen.includes(staff.user.name) && !seen.includes(staff.user.id));

  await member.delete('/me');
  await assertRefused(staff.request('GET', `/staff${path}`), 404);
  assert.doesNotMatch(await allRowsOf(helpMessages), /And another thing/);
});

test('it can be about a thing of one’s own or an open listing, and nothing else', async () => {
  const [member, owner, stranger] = await Promise.all([1, 2, 3].map(() => server.signIn()));
  const listing = await approve(staff, (await postListing(owner)).id);
  await addPayoutAccount(owner);
  const things = {
    payment: await payAndSettle(server, member, { listingId: listing.id }),
    booking: await bookingIn('requested', { customer: member, staff }),
    agreement: await requestAgreement(member),
    listing: await postListing(member),
  };
  for (const [kind, { id }] of Object.entries(things)) {
    const body = { text, about: { kind, id } };
    assert.deepEqual((await queued(await member.post('/help', body))).about, body.about);
    for (const other of [stranger, guest]) {
      await assertRefused(other.request('POST', '/help', body), 404);
    }
  }
  await owner.post('/help', { text, about: { kind: 'payment', id: things.payment.id } });

  const body = { text, about: { kind: 'listing', id: listing.id } };
  await Promise.all([1, 2, 3].map(() => stranger.post('/help', body)));
  const [only, ...others] = (await stranger.get('/help')).items;
  assert.deepEqual(others, []);
  assert.equal((await stranger.get(`/help/${only.id}`)).messages.length, 3);
});

test('a guest reads the answer with their key alone, and no number is told or looked up', async () => {
  const member = await server.signIn();
  const phones = [member.user.phoneE164, unusedPhone()];
  const [mine, other] = await Promise.all(phones.map((phone) => askAsGuest({ phone })));
  assert.deepEqual(Object.keys(mine), Object.keys(other));
  const { isUnproven, givenPhone, userId, customerName } = await queued(mine);
  assert.deepEqual([isUnproven, givenPhone, userId, customerName], [true, phones[0], null, null]);

  const noticesBefore = await server.db.$count(notifications);
  await decide(mine, 'answer', { text: 'We will ring you' });
  assert.equal(await server.db.$count(notifications), noticesBefore);

  const path = `/help/${mine.id}`;
  const read = (client, headers) => client.request('GET', path, undefined, headers);
  assert.equal((await read(guest, withKey(mine))).body.messages[1].text, 'We will ring you');
  assert.equal((await read(member, withKey(mine))).status, 200);
  for (const headers of [undefined, withKey(other), withKey({ key: mine.id })]) {
    for (const client of [guest, member]) await assertRefused(read(client, headers), 404);
  }
  assert.deepEqual((await member.get('/help')).items, []);
  assert.equal((await guest.post(`${path}/messages`, { text }, withKey(mine))).status, 'waiting');
});

test('a guest whose answer was lost gets the same key again, and it is stored nowhere', async () => {
  const headers = { ...fromNewAddress(), 'write-id': randomUUID(), 'idempotency-key': 'one' };
  const first = await guest.post('/help', { text }, headers);
  assert.deepEqual(await guest.post('/help', { text }, headers), first);
  const kept = (await allRowsOf(recentWrites, helpRequests)) + server.logLines.join();
  assert.ok(!kept.includes(first.key));
});

test('one address starts few conversations a day, and nobody writes on without end', async () => {
  const [address, most] = [fromNewAddress(), HELP_LIMITS.guestsADayFromOneAddress];
  const tries = await Promise.all(
    Array.from({ length: most + 2 }, () => guest.request('POST', '/help', { text }, address)),
  );
  assert.deepEqual(sortedStatuses(tries), [...Array(most).fill(201), 429, 429]);

  const asked = await askAsGuest();
  const write = () => guest.request('POST', `/help/${asked.id}/messages`, { text }, withKey(asked));
  const writes = await Promise.all(Array.from({ length: HELP_LIMITS.messagesInARow }, write));
  assert.deepEqual(sortedStatuses(writes).slice(-2), [200, 409]);
  await decide(asked, 'answer', { text: 'We have them all' });
  assert.equal((await write()).status, 200);
});

const statusFrom = async (address) =>
  (await guest.request('POST', '/help', { text }, from(address))).status;

test('a block of addresses has one allowance, and a flood shuts no other block out', async () => {
  for (let subnet = 1; subnet <= HELP_LIMITS.guestsADayFromOneBlock; subnet += 1) {
    assert.equal(await statusFrom(`2001:db8:1:${subnet}::1`), 201);
  }
  assert.equal(await statusFrom('2001:db8:1:ffff::1'), 429);

  const flood = { amount: HELP_LIMITS.guestsInAFlood, until: await server.now() };
  await addToCount(server.services, 'help:guests', flood);
  assert.deepEqual([await statusFrom('127.2.0.1'), await statusFrom('127.2.0.2')], [201, 429]);
  assert.equal(await statusFrom('2001:db8:2::1'), 201);
});

test('two staff who answer at once send one answer, and the other is asked to read it', async () => {
  const [member, colleague] = [await server.signIn(), await server.newStaff()];
  const { id, version } = await member.post('/help', { text });
  const tries = await Promise.all(
    [staff, colleague].map((each) =>
      each.request('POST', `/staff/help/${id}/answer`, { text, version }),
    ),
  );
  assert.deepEqual(sortedStatuses(tries), [200, 409]);
  assert.equal((await member.get(`/help/${id}`)).messages.length, 2);
  assert.equal((await member.get('/notifications')).items.length, 1);
});

test('staff are told when a writer can no longer sign in to read their answer', async () => {
  const member = await server.signIn();
  const path = `/staff/help/${(await member.post('/help', { text })).id}`;
  assert.equal((await staff.get(path)).isSuspended, false);
  const listing = await approve(staff, (await postListing(member)).id);
  const report = await (
    await server.signIn()
  ).post(`/listings/${listing.id}/reports`, { reason: 'broker' });
  await staff.post(`/staff/reports/${report.id}/suspend`, { reason: 'Acts as a broker' });
  assert.equal((await staff.get(path)).isSuspended, true);
});

test('a pasted card or code is kept nowhere', async () => {
  const member = await server.signIn();
  const body = { text: 'Card 4111 1111 1111 1111, OTP is 482913' };
  const { id, opening } = await member.post('/help', body, { 'write-id': randomUUID() });
  await member.post(`/help/${id}/messages`, body);
  await decide({ id }, 'answer', body);
  assert.equal(opening, 'Card [•••• 1111], OTP is [hidden]');
  assert.doesNotMatch(await allRowsOf(helpRequests, helpMessages, recentWrites), /4111 1|is 4829/);
});

test('an answered conversation closes by itself and is later erased, and a waiting one stays', async () => {
  const member = await server.signIn();
  const requests = [await member.post('/help', { text }), await askAsGuest(), await askAsGuest()];
  for (const request of requests.slice(0, 2)) await decide(request, 'answer', { text });
  async function statusesAfter(days) {
    await server.moveClockBy(days * DAY);
    const rows = await server.db.select().from(helpRequests);
    return requests.map(({ id }) => rows.find((row) => row.id === id)?.status);
  }
  assert.deepEqual(await statusesAfter(DAYS_TO_CLOSE), ['closed', 'closed', 'waiting']);
  assert.deepEqual(await statusesAfter(DAYS_KEPT.guest), ['closed', undefined, 'waiting']);
  assert.deepEqual(await statusesAfter(DAYS_KEPT.member), [undefined, undefined, 'waiting']);
});
