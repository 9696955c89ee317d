import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agree, startThread, usualTerms } from '../support/enquiries.js';
import { addPayoutAccount, payAndSettle, tryToPay } from '../support/payments.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const staff = await server.staff();
const { offer } = await usualTerms(server);

async function deal() {
  const thread = await startThread(server);
  await addPayoutAccount(thread.owner);
  await agree(thread, 'offer', offer);
  return thread;
}

async function assertTakesNoToken({ seeker, listingId }) {
  const code = 'listing_not_live';
  await assertRefused(seeker.request('GET', `/listings/${listingId}/payee`), 409, { code });
  await assertRefused(tryToPay(seeker, { listingId }), 409, { code });
}

test('a home marked rented takes a token only from the seeker whose offer stands accepted', async () => {
  const { owner, seeker, listingId, path } = await deal();
  const rival = await server.signIn();
  const { id } = await rival.post(`/listings/${listingId}/enquiries`, {});
  await rival.post(`/enquiries/${id}/offers`, offer);
  await seeker.post(`${path}/offers`, { ...offer, price: 27_000 });
  await owner.post(`/listings/${listingId}/close`);

  await assertTakesNoToken({ seeker: rival, listingId });
  await assertTakesNoToken({ seeker: (await deal()).seeker, listingId });
  const { status, category } = await payAndSettle(server, seeker, { listingId });
  assert.deepEqual([status, category], ['settled', 'token_deposit']);
  assert.equal((await owner.get('/me/received')).items.length, 1);

  await owner.post(`${path}/close`);
  await assertTakesNoToken({ seeker, listingId });
});

test('a home that staff took down takes none, though its owner marks it rented before or after', async () => {
  const [before, after] = [await deal(), await deal()];
  await before.owner.post(`/listings/${before.listingId}/close`);
  for (const { listingId } of [before, after]) {
    await staff.post(`/staff/listings/${listingId}/take-down`, { reason: 'Not the owner' });
  }
  await after.owner.post(`/listings/${after.listingId}/submit`);
  await after.owner.request('POST', `/listings/${after.listingId}/close`);
  for (const thread of [before, after]) await assertTakesNoToken(thread);
});
