import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startThread } from '../support/enquiries.js';
import { addPayoutAccount, tryToPay } from '../support/payments.js';
import { noticesOf, signInAgain, textsTo } from '../support/reports.js';
import { assertRefused, startServer } from '../support/server.js';
import { addTenancy, shareTenancy } from '../support/tenancies.js';

const server = await startServer();

const ask = (client, id) => client.request('POST', `/listings/${id}/enquiries`, {});
const invite = (client, { user }) => addTenancy(server, client, { otherPhone: user.phoneE164 });

async function blockedByOwner() {
  const thread = await startThread(server);
  await thread.owner.post(`${thread.path}/block`);
  return thread;
}

test('a blocked person’s invitation never arrives, and looks like any other to them', async () => {
  const { owner, seeker } = await blockedByOwner();
  const sent = await invite(seeker, owner);
  const usual = await invite(seeker, await server.signIn());
  assert.deepEqual(Object.keys(sent.invitation), Object.keys(usual.invitation));
  assert.equal(sent.invitation.status, 'pending');

  assert.deepEqual(await textsTo(server, owner, /invited/), []);
  assert.deepEqual(await noticesOf(owner, 'tenancy_invitation'), []);
  assert.deepEqual((await owner.get('/me/rent-agenda')).invitations, []);
  await assertRefused(owner.request('POST', `${sent.path}/accept`), 404);
});

test('a rent book that the two already share goes on, but sends no text of their doing', async () => {
  const { owner, seeker, path } = await startThread(server);
  const tenancy = await shareTenancy(server, seeker, owner);
  await owner.post(`${path}/block`);
  await seeker.post(`${tenancy.path}/notice`);
  assert.equal((await noticesOf(owner, 'tenancy_notice')).length, 1);
  assert.deepEqual(await textsTo(server, owner, /notice/), []);
});

test('a blocked person’s "Already let" reaches staff, and not the owner', async () => {
  const { owner, seeker, listingId } = await blockedByOwner();
  const report = await seeker.post(`/listings/${listingId}/reports`, { reason: 'already_let' });
  assert.equal(report.status, 'open');
  assert.deepEqual(await noticesOf(owner, 'still_available'), []);
});

test('a blocked person cannot put their name in the owner’s inbox with a token', async () => {
  const { owner, seeker, listingId } = await blockedByOwner();
  await addPayoutAccount(owner);
  await assertRefused(tryToPay(seeker, { listingId }), 409, { code: 'owner_unavailable' });
});

test('a block stays with the number through new accounts, until its maker lifts it', async () => {
  const { owner, seeker, listingId, path } = await blockedByOwner();
  let blocked = seeker;
  for (let round = 0; round < 2; round += 1) {
    await blocked.delete('/me');
    blocked = await signInAgain(server, blocked);
    await assertRefused(ask(blocked, listingId), 409, { code: 'owner_unavailable' });
  }
  await invite(blocked, owner);
  assert.deepEqual(await textsTo(server, owner, /invited/), []);

  assert.equal((await owner.get(path)).hasBlocked, true);
  await owner.post(`${path}/unblock`);
  assert.equal((await ask(await signInAgain(server, blocked), listingId)).status, 201);
});
