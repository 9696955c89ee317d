import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, nextIstMidnight } from '#domain/basics/time.js';
import { deleteAccount } from '../../server/features/accounts/deletion.js';
import { confirmListing } from '../../server/features/freshness/question.js';
import { startThread } from '../support/enquiries.js';
import { postListing, reject } from '../support/listings.js';
import { noticesOf, reportAsStranger, textsTo } from '../support/reports.js';
import { allPages, assertRefused, sortedStatuses, startServer } from '../support/server.js';

const server = await startServer();
const [staff, colleague] = [await server.staff(), await server.staff(1)];

const WHY = { reason: 'Asks for money before a visit' };

const report = (client, id, body = { reason: 'scam' }) =>
  client.request('POST', `/listings/${id}/reports`, body);
const decide = ({ id }, move, body, by = staff) =>
  by.request('POST', `/staff/reports/${id}/${move}`, body);
const statusOf = async ({ id }) => (await staff.get(`/staff/reports/${id}`)).status;
const statusesOf = async (requests) => sortedStatuses(await Promise.all(requests));
const isInSearch = async (id) =>
  (await allPages(staff, '/listings?cityId=bangalore&purpose=rent&limit=100')).some(
    (card) => card.id === id,
  );

test('reports wait in the queue, and never take a listing down by themselves', async () => {
  const owner = await server.signIn();
  const id = await server.addListing(owner, { cityId: 'pune', locality: 'Baner' });
  const made = [];
  for (let count = 0; count < 5; count += 1) made.push((await reportAsStranger(server, id)).id);
  await server.moveClockBy(25 * HOUR);

  assert.equal((await owner.get(`/listings/${id}`)).status, 'live');
  assert.deepEqual((await owner.get('/notifications')).items, []);
  const queue = await allPages(staff, '/staff/reports?cityId=pune&limit=2');
  assert.deepEqual(
    queue.map((item) => item.id),
    made,
  );
  assert.deepEqual((await staff.get('/staff/queues?cityId=pune')).reports, {
    waiting: 5,
    overdue: 5,
  });

  assert.equal((await decide(queue[0], 'dismiss')).body.status, 'dismissed');
  assert.equal(await statusOf(queue[1]), 'open');
});

test('repeated, unexplained, misdirected and too many reports get a clear answer', async () => {
  await server.moveClockTo(nextIstMidnight(await server.now()));
  const [owner, seeker] = [await server.signIn(), await server.signIn()];
  const [id, last, ...others] = await server.addListings(
    Array(21).fill({ ownerId: owner.user.id }),
  );
  await assertRefused(report(seeker, id, { reason: 'edited_text' }), 400, {
    fields: { reason: 'Choose what is wrong' },
  });
  await assertRefused(report(owner, id), 403, { code: 'own_listing' });
  await assertRefused(report(seeker, (await postListing(owner)).id), 404);
  assert.deepEqual(await statusesOf([report(seeker, id), report(seeker, id)]), [201, 409]);
  await assertRefused(report(seeker, id, { reason: 'broker' }), 409, { code: 'already_reported' });
  for (const other of others) assert.equal((await report(seeker, other)).status, 201);
  await assertRefused(report(seeker, last), 429, { code: 'report_limit' });
});

test('"Already let" asks the owner at once, and once', async () => {
  const owner = await server.signIn();
  const id = await server.addListing(owner);
  await reportAsStranger(server, id, { reason: 'already_let' });
  await reportAsStranger(server, id, { reason: 'already_let' });
  assert.deepEqual(
    (await noticesOf(owner, 'still_available')).map(({ listingId }) => listingId),
    [id],
  );
  assert.ok(await isInSearch(id));
});

test('a listing is taken down with a reason, and returns only through verification', async () => {
  const { owner, seeker, listingId } = await startThread(server);
  const path = `/listings/${listingId}`;
  const { body: first } = await report(seeker, listingId);
  const second = await reportAsStranger(server, listingId);
  const unrelated = await reportAsStranger(server, await server.addListing(owner));
  await assertRefused(decide(first, 'take-down', {}), 400, { fields: { reason: 'Give a reason' } });
  assert.deepEqual(
    await statusesOf([
      decide(first, 'take-down', WHY),
      decide(second, 'take-down', WHY, colleague),
    ]),
    [200, 409],
  );

  assert.deepEqual(await Promise.all([first, second, unrelated].map(statusOf)), [
    'taken_down',
    'taken_down',
    'open',
  ]);
  assert.equal(await isInSearch(listingId), false);
  await assertRefused(seeker.request('GET', path), 404);
  assert.match((await noticesOf(seeker, 'report_decided'))[0].body, /taken the listing down/);
  assert.equal((await noticesOf(owner, 'listing_taken_down')).length, 1);
  assert.equal((await owner.get(path)).rejectReason, WHY.reason);
  assert.equal(
    (await staff.get(`/staff/activity?itemId=${listingId}`)).items[0].action,
    'taken down',
  );
  await assertRefused(owner.request('POST', `${path}/confirm`), 409);
  assert.equal((await owner.post(`${path}/submit`)).status, 'pending_verification');
});

test('staff read a reported thread only up to the report, and only until they decide', async () => {
  const { owner, seeker, path } = await startThread(server, { text: 'Rude words' });
  const made = await owner.post(`${path}/reports`, { reason: 'abuse', note: 'See the thread' });
  await seeker.post(`${path}/messages`, { text: 'Later words' });

  const seen = await staff.get(`/staff/reports/${made.id}`);
  assert.deepEqual([seen.userId, seen.listing], [seeker.user.id, null]);
  assert.deepEqual(
    seen.messages.map(({ text }) => text),
    ['Rude words'],
  );
  await assertRefused(decide(made, 'take-down', WHY), 409, { code: 'no_listing' });
  assert.deepEqual((await decide(made, 'dismiss')).body.messages, []);
  await assertRefused(decide(made, 'dismiss'), 409, { code: 'wrong_state' });
});

test('staff read the work in an introduction only while its writer stands reported', async () => {
  const { owner, seeker, path } = await startThread(server);
  await seeker.put(`${path}/introduction`, { work: 'Rude words' });
  const workIn = async ({ id }) => (await staff.get(`/staff/reports/${id}`)).work;
  const ofSeeker = await owner.post(`${path}/reports`, { reason: 'abuse' });
  const ofOwner = await seeker.post(`${path}/reports`, { reason: 'abuse' });
  assert.deepEqual([await workIn(ofSeeker), await workIn(ofOwner)], ['Rude words', null]);
  await decide(ofSeeker, 'dismiss');
  assert.equal(await workIn(ofSeeker), null);
});

test('a suspension acts at once, and after a lift only unreported listings reopen', async () => {
  const { owner, seeker, listingId, path } = await startThread(server);
  const { id: userId, phoneE164: phone } = owner.user;
  const unapproved = await postListing(owner);
  const unreported = await server.addListing(owner);
  const onceLive = await server.addListing(owner);
  await owner.patch(`/listings/${onceLive}`, { price: 31_000 });
  await reject(staff, onceLive);
  const other = await reportAsStranger(server, listingId);
  await decide(await seeker.post(`${path}/reports`, { reason: 'broker' }), 'suspend', WHY);

  await assertRefused(owner.request('GET', '/me'), 401);
  await assert.rejects(server.signIn({ phone }), /403.*suspended/);
  await assert.rejects(confirmListing(server.services, owner.user, unreported), {
    code: 'owner_suspended',
  });
  assert.equal(await isInSearch(listingId), false);
  assert.equal((await seeker.get(path)).status, 'closed');
  assert.equal((await textsTo(server, seeker, /We have suspended Test Owner,/)).length, 1);
  assert.equal(await statusOf(other), 'suspended');
  assert.equal((await staff.get('/staff/suspensions')).items[0].userId, userId);

  await staff.delete(`/staff/suspensions/${userId}`);
  await assertRefused(staff.request('DELETE', `/staff/suspensions/${userId}`), 404);
  await server.moveClockBy(MINUTE);
  assert.match((await server.smsTo(phone)).join(), /restored/);
  const restored = await server.signIn({ phone });
  assert.equal((await restored.get(`/listings/${onceLive}`)).status, 'closed');
  await restored.post(`/listings/${unreported}/confirm`);
  assert.ok(await isInSearch(unreported));
  assert.equal((await restored.get(`/listings/${listingId}`)).canReopen, false);
  await assertRefused(restored.request('POST', `/listings/${listingId}/confirm`), 409, {
    code: 'needs_verification',
  });
  await assertRefused(restored.request('POST', `/listings/${unapproved.id}/confirm`), 409);
});

test('staff decide no report by or about themselves, and suspend no colleague', async () => {
  const about = await reportAsStranger(server, await server.addListing(staff));
  const { body: by } = await report(staff, await server.addListing(await server.signIn()));
  for (const own of [about, by])
    await assertRefused(decide(own, 'dismiss'), 403, { code: 'own_item' });
  await assertRefused(decide(about, 'suspend', WHY, colleague), 409, { code: 'is_staff' });
});

test('deleting an account clears its part in reports, but not its suspension', async () => {
  const { owner, seeker, path } = await startThread(server, { text: 'Hello' });
  const made = await seeker.post(`${path}/reports`, { reason: 'scam', note: 'My own words' });
  await seeker.delete('/me');
  const { reporterId, reporterName, note, messages } = await staff.get(`/staff/reports/${made.id}`);
  assert.deepEqual([reporterId, reporterName, note, messages], [null, null, null, []]);
  await assertRefused(owner.request('POST', `${path}/reports`, { reason: 'abuse' }), 409);

  await decide(made, 'suspend', WHY);
  await deleteAccount(server.services, owner.user);
  await assertRefused(staff.request('GET', `/staff/reports/${made.id}`), 404);
  assert.deepEqual((await staff.get('/staff/suspensions')).items, []);
  await assert.rejects(server.signIn({ phone: owner.user.phoneE164 }), /403.*suspended/);
});
