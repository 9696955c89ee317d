import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, later } from '#domain/basics/time.js';
import { keepListingsFresh } from '../../server/features/freshness/sweep.js';
import { startThread } from '../support/enquiries.js';
import { approve, postListing } from '../support/listings.js';
import { noticesOf } from '../support/reports.js';
import { allPages, assertRefused, startServer } from '../support/server.js';

const server = await startServer();

const confirm = (owner, id) => owner.request('POST', `/listings/${id}/confirm`);
const statusOf = async (owner, id) => (await owner.get(`/listings/${id}`)).status;
const cardOf = async (seeker, id) =>
  (await allPages(seeker, '/listings?cityId=bangalore&purpose=rent')).find(
    (card) => card.id === id,
  );

test('the owner is asked once after 14 days, and an answer starts the count again', async () => {
  const { owner, seeker, listingId } = await startThread(server);
  const { verifiedAt } = await cardOf(seeker, listingId);
  await server.moveClockBy(14 * DAY - HOUR);
  assert.deepEqual(await noticesOf(owner, 'still_available'), []);
  await server.moveClockBy(HOUR);
  assert.equal((await noticesOf(owner, 'still_available'))[0].listingId, listingId);
  assert.equal((await seeker.get(`/listings/${listingId}`)).askedAt, null);

  await server.moveClockBy(20 * DAY);
  const { body: confirmed } = await confirm(owner, listingId);
  const [question, ...others] = await noticesOf(owner, 'still_available');
  assert.ok(question.readAt);
  assert.deepEqual(others, []);
  const card = await cardOf(seeker, listingId);
  assert.deepEqual([card.confirmedAt, card.verifiedAt], [confirmed.confirmedAt, verifiedAt]);

  await server.moveClockBy(14 * DAY);
  assert.equal(await statusOf(owner, listingId), 'live');
  assert.equal((await noticesOf(owner, 'still_available')).length, 2);
});

test('after 45 days it closes, everyone is told, and one call reopens it', async () => {
  const { owner, seeker, listingId } = await startThread(server);
  await server.moveClockBy(45 * DAY - HOUR);
  await owner.patch(`/listings/${listingId}`, { title: 'An edit is no confirmation' });
  assert.ok(await cardOf(seeker, listingId));
  await server.moveClockBy(HOUR);
  assert.equal(await statusOf(owner, listingId), 'closed');
  assert.equal(await cardOf(seeker, listingId), undefined);
  assert.equal((await noticesOf(owner, 'listing_expired'))[0].listingId, listingId);
  assert.equal((await noticesOf(seeker, 'listing_unavailable')).length, 1);

  assert.equal((await confirm(owner, listingId)).body.status, 'live');
  await server.moveClockBy(DAY);
  assert.ok(await cardOf(seeker, listingId));
});

test('an edited, rented or unapproved listing cannot go live by confirming', async () => {
  const owner = await server.signIn();
  const [edited, rented] = [await server.addListing(owner), await server.addListing(owner)];
  await owner.post(`/listings/${rented}/close`);
  await server.moveClockBy(45 * DAY);
  assert.equal((await owner.patch(`/listings/${edited}`, { rooms: 3 })).canReopen, false);
  await assertRefused(confirm(owner, edited), 409, { code: 'needs_verification' });
  await assertRefused(confirm(owner, rented), 409, { code: 'needs_verification' });
  await assertRefused(confirm(owner, (await postListing(owner)).id), 409, { code: 'wrong_state' });
  assert.equal((await owner.post(`/listings/${edited}/submit`)).status, 'pending_verification');
});

test('an approval counts as a confirmation', async () => {
  const owner = await server.signIn();
  const id = await server.addListing(owner);
  await server.moveClockBy(40 * DAY);
  await owner.patch(`/listings/${id}`, { price: 31_000 });
  await server.moveClockBy(10 * DAY);
  assert.equal((await approve(await server.newStaff(), id)).askedAt, null);
  await server.moveClockBy(14 * DAY);
  assert.equal(await statusOf(owner, id), 'live');
  assert.equal((await noticesOf(owner, 'still_available')).length, 2);
});

test('servers that sweep together ask and close each listing once, over several batches', async () => {
  const owner = await server.signIn();
  const ids = await server.addListings(Array(450).fill({ ownerId: owner.user.id }));
  const now = await server.now();
  for (const [kind, days] of Object.entries({ still_available: 15, listing_expired: 46 })) {
    const services = { ...server.services, clock: { now: () => later(now, days * DAY) } };
    await Promise.all([keepListingsFresh(services), keepListingsFresh(services)]);
    const told = (await noticesOf(owner, kind)).map(({ listingId }) => listingId);
    assert.deepEqual(told.sort(), ids.toSorted());
  }
});

const textsTo = ({ user }) => server.smsTo(user.phoneE164);

test('the question and the closing are also texted', async () => {
  const owner = await server.signIn();
  await server.addListing(owner);
  await server.moveClockBy(14 * DAY);
  await server.moveClockBy(31 * DAY);
  const [closing, question, ...others] = await textsTo(owner);
  assert.match(question, /^Chaabi: Still available\? .+ closes on .+ unless you confirm it/);
  assert.match(closing, /^Chaabi: Your listing has closed\./);
  assert.deepEqual(others, []);
});

test('an owner with many listings due gets one text a day, and a notice for each', async () => {
  const owner = await server.signIn();
  await server.addListings(Array(5).fill({ ownerId: owner.user.id }));
  for (const hours of [2, 23]) {
    await server.moveClockBy(hours * HOUR);
    await server.addListing(owner);
  }
  await server.moveClockBy(13 * DAY - HOUR);
  await server.moveClockBy(2 * HOUR);
  assert.equal((await noticesOf(owner, 'still_available')).length, 6);
  const [text, ...others] = await textsTo(owner);
  assert.match(text, /Several of your listings/);
  assert.deepEqual(others, []);

  await server.moveClockBy(23 * HOUR);
  assert.equal((await textsTo(owner)).length, 2);
  await server.moveClockBy(31 * DAY);
  assert.equal((await textsTo(owner)).length, 3);
});
