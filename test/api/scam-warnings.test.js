import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startThread, usualTerms } from '../support/enquiries.js';
import { approve } from '../support/listings.js';
import { addPayoutAccount, payAndSettle, tryToPay } from '../support/payments.js';
import { noticesOf, reportAsStranger, signInAgain, textsTo } from '../support/reports.js';
import { assertRefused, startServer } from '../support/server.js';
import { addTenancy } from '../support/tenancies.js';

const server = await startServer();
const staff = await server.staff();

const WHY = { reason: 'Asks for money before a visit' };
const DEMAND = { text: 'Send 5000 to hold it' };

const penalise = (id, move, body) =>
  staff.request('POST', `/staff/listings/${id}/${move}`, { ...WHY, ...body });
const callScam = (id) => penalise(id, 'take-down', { isScam: true });
const lift = ({ user }) => staff.delete(`/staff/suspensions/${user.id}`);
const ask = (client, id) => client.request('POST', `/listings/${id}/enquiries`, {});
const warningsTo = (client) => noticesOf(client, 'scam_warning');
async function stateOf(client, path) {
  const { status, closedFor } = await client.get(path);
  return [status, closedFor];
}

test('a take-down for Scam warns all who dealt with the listing, once, also by SMS', async () => {
  const { owner, seeker, listingId, path } = await startThread(server);
  const [closer, payer, leaver] = [
    await server.signIn(),
    await server.signIn(),
    await server.signIn(),
  ];
  const visit = await seeker.post(`${path}/visits`, (await usualTerms(server)).visit);
  await owner.post(`/visits/${visit.id}/confirm`);
  await closer.post(`/enquiries/${(await ask(closer, listingId)).body.id}/close`);
  await addPayoutAccount(owner);
  const payment = await payAndSettle(server, payer, { listingId });
  await payAndSettle(server, leaver, { listingId });
  await leaver.delete('/me');

  const report = await reportAsStranger(server, listingId);
  await staff.post(`/staff/reports/${report.id}/take-down`, WHY);

  for (const client of [seeker, closer, payer]) {
    assert.equal((await warningsTo(client)).length, 1);
    assert.equal((await textsTo(server, client, /as a scam\. Send .*money/)).length, 1);
  }
  assert.equal((await warningsTo(payer))[0].paymentId, payment.id);
  assert.deepEqual(await noticesOf(seeker, 'listing_unavailable'), []);
  assert.deepEqual(await stateOf(seeker, path), ['closed', 'owner_scam']);
  assert.equal((await seeker.get(path)).visit.status, 'cancelled');
});

test('nothing more from that owner reaches them, by any way, until staff clear the listing', async () => {
  const { owner, seeker, listingId, path } = await startThread(server);
  const other = await startThread(server, { owner, seeker });
  const reversed = await startThread(server, { owner: seeker, seeker: owner });
  const unrelated = await startThread(server, { owner });
  await callScam(listingId);

  for (const thread of [path, other.path, reversed.path]) {
    await assertRefused(owner.request('POST', `${thread}/messages`, DEMAND), 409);
  }
  await assertRefused(ask(owner, reversed.listingId), 409, { code: 'owner_unavailable' });
  await assertRefused(ask(seeker, other.listingId), 409, { code: 'owner_unavailable' });
  await addTenancy(server, owner, { otherPhone: seeker.user.phoneE164 });
  assert.deepEqual(await textsTo(server, seeker, /invited/), []);
  assert.deepEqual(await stateOf(seeker, reversed.path), ['closed', 'seeker_scam']);
  assert.equal((await seeker.get(path)).hasBlocked, false);
  assert.deepEqual(await stateOf(owner, unrelated.path), ['open', null]);

  await owner.post(`/listings/${listingId}/submit`);
  await approve(staff, listingId);
  assert.deepEqual(await stateOf(seeker, path), ['closed', 'scam_cleared']);
  await ask(seeker, listingId);
  assert.deepEqual(await stateOf(seeker, path), ['open', null]);
});

test('a shop that was a scam takes no more rent', async () => {
  const owner = await server.signIn();
  const listingId = await server.addListing(owner, { type: 'shop', rooms: null });
  await addPayoutAccount(owner);
  await callScam(listingId);
  await assertRefused(tryToPay(await server.signIn(), { listingId }), 409, {
    code: 'owner_unavailable',
  });
});

test('an enquiry that races the take-down is refused or warned', async () => {
  const { listingId } = await startThread(server);
  const latecomers = [await server.signIn(), await server.signIn(), await server.signIn()];
  const asking = latecomers.map((client) => ask(client, listingId));
  assert.equal((await callScam(listingId)).status, 200);
  for (const [index, { status }] of (await Promise.all(asking)).entries()) {
    assert.equal((await warningsTo(latecomers[index])).length, { 201: 1, 409: 0 }[status]);
  }
});

test('a listing that is already down, or deleted, can still be called a scam, once', async () => {
  const { owner, seeker, listingId, path } = await startThread(server);
  await reportAsStranger(server, listingId);
  await penalise(listingId, 'take-down', { isScam: false });
  assert.deepEqual(await stateOf(seeker, path), ['open', null]);
  await owner.delete(`/listings/${listingId}`);
  assert.deepEqual(await stateOf(seeker, path), ['closed', 'listing_deleted']);

  await callScam(listingId);
  await assertRefused(callScam(listingId), 409, { code: 'wrong_state' });
  await owner.delete('/me');
  assert.deepEqual(await stateOf(seeker, path), ['closed', 'owner_scam']);
  assert.equal((await warningsTo(seeker)).length, 1);
});

test('a suspension’s thread says so, and after the lift the two talk again, even of a let home', async () => {
  const { owner, seeker, listingId, path } = await startThread(server);
  await owner.post(`/listings/${listingId}/close`);
  const reported = await startThread(server, { owner });
  await penalise(reported.listingId, 'suspend');
  await ask(seeker, listingId);
  assert.deepEqual(await stateOf(seeker, path), ['closed', 'owner_suspended']);
  assert.equal((await textsTo(server, seeker, /suspended.*no money/)).length, 1);
  await seeker.post(`${path}/read`, {});
  assert.equal((await noticesOf(seeker, 'enquiry_closed'))[0].readAt, null);

  await lift(owner);
  assert.deepEqual(await stateOf(seeker, path), ['closed', 'suspension_lifted']);
  await ask(seeker, listingId);
  await (await signInAgain(server, owner)).post(`${path}/messages`, { text: 'I am back' });
  assert.deepEqual(await stateOf(seeker, path), ['responded', null]);
  assert.equal((await ask(reported.seeker, reported.listingId)).body.status, 'closed');
});

test('a thread stays closed for as long as either party is suspended', async () => {
  const { owner, seeker, path } = await startThread(server);
  const [ofSeeker, ofOwner] = [await server.addListing(seeker), await server.addListing(owner)];
  await penalise(ofSeeker, 'suspend');
  await penalise(ofOwner, 'suspend');
  await lift(seeker);
  const restored = await signInAgain(server, seeker);
  assert.deepEqual(await stateOf(restored, path), ['closed', 'owner_suspended']);
  await lift(owner);
  await penalise(ofOwner, 'suspend');
  assert.deepEqual(await stateOf(restored, path), ['closed', 'owner_suspended']);
});
