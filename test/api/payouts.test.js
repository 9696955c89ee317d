import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '#domain/basics/time.js';
import {
  addPayee,
  addPayoutAccount,
  bankDetails,
  pay,
  payAndSettle,
  tryToPay,
} from '../support/payments.js';
import { textOfPdf } from '../support/pdf.js';
import { assertRefused, startServer } from '../support/server.js';
import { codeFor, suspendNumber, waitOutChanges } from '../support/waiting-changes.js';

const server = await startServer();

async function ownerWithListing(fields) {
  const owner = await server.signIn();
  const account = await addPayoutAccount(owner);
  const seeker = await server.signIn({ name: 'Test Seeker' });
  return { owner, account, seeker, listingId: await server.addListing(owner, fields) };
}

test('a token reaches the payout account, and the owner sees nothing of the card', async (t) => {
  const { owner, account, seeker, listingId } = await ownerWithListing({ title: 'Bright flat' });
  const charge = t.mock.method(server.services.gateway, 'charge');
  const failed = await pay(seeker, { listingId, amount: 5013 });
  const { id, category } = await payAndSettle(server, seeker, { listingId, amount: 5000 });
  assert.equal(category, 'token_deposit');
  assert.deepEqual(charge.mock.calls[1].arguments.slice(0, 2), [account.id, 5000]);

  const received = await owner.get(`/payments/${id}`);
  assert.deepEqual((await owner.get('/me/received')).items, [received]);
  assert.deepEqual([received.payerName, received.listingTitle], ['Test Seeker', 'Bright flat']);
  assert.doesNotMatch(Object.keys(received).join(), /card|fee|cashback|phone/i);
  const receiptFor = async (party) => textOfPdf(await party.get(`/payments/${id}/receipt`));
  assert.match(await receiptFor(seeker), /Visa/);
  assert.doesNotMatch(await receiptFor(owner), /Visa|Card fee/);
  await assertRefused(owner.request('GET', `/payments/${failed.id}`), 404);
  await assertRefused(tryToPay(seeker, { payeeId: account.id }), 404);
  await assertRefused(tryToPay(owner, { listingId }), 403);
});

test('changing the payout account needs a fresh code, and voids an earlier review', async () => {
  const { owner, seeker, listingId } = await ownerWithListing();
  const { account: reviewed } = await seeker.get(`/listings/${listingId}/payee`);
  const change = (code) => owner.request('PUT', '/me/payout-account', bankDetails({ code }));
  await server.moveClockBy(HOUR);
  await assertRefused(change(), 409, { code: 'code_needed', fields: { code: /new code/ } });
  const code = await codeFor(server, owner.user.phoneE164);
  const { account } = (await change(code)).body.change;
  await assertRefused(change(code), 400, { fields: { code: /wrong/ } });

  await waitOutChanges(server);
  const stale = tryToPay(seeker, { listingId, payoutAccountId: reviewed.id });
  await assertRefused(stale, 409, { code: 'payout_account_changed' });
  assert.equal((await pay(seeker, { listingId, payoutAccountId: account.id })).payeeId, account.id);
});

test('paying an owner twice brings the warning, though their account changed in between', async () => {
  const { owner, seeker, listingId } = await ownerWithListing();
  const { change } = await owner.put('/me/payout-account', bankDetails());
  await server.moveClockTo(new Date(change.dueAt) - MINUTE);
  await payAndSettle(server, seeker, { listingId });
  await server.moveClockBy(MINUTE);
  const again = tryToPay(seeker, { listingId, payoutAccountId: change.account.id });
  await assertRefused(again, 409, { code: 'duplicate_payment' });
});

test('of two first payout accounts added at once, one starts and the other waits', async () => {
  const owner = await server.signIn();
  await Promise.all([addPayoutAccount(owner), addPayoutAccount(owner)]);
  const { account, change } = await owner.get('/me/payout-account');
  assert.notEqual(account.id, change.account.id);
});

test('without a payout account, the seeker can pay typed details against the listing', async () => {
  const [owner, seeker] = [await server.signIn(), await server.signIn()];
  const listingId = await server.addListing(owner);
  assert.equal((await seeker.get(`/listings/${listingId}/payee`)).account, null);
  await assertRefused(tryToPay(seeker, { listingId }), 409, { code: 'no_payout_account' });
  const payeeId = (await addPayee(seeker, { category: 'token_deposit' })).id;
  assert.equal((await payAndSettle(server, seeker, { listingId, payeeId })).listingId, listingId);
  assert.deepEqual((await owner.get('/me/received')).items, []);
});

test('a closed shop still shows its details and takes rent, but no token', async () => {
  const { owner, seeker, listingId } = await ownerWithListing({ type: 'shop', rooms: null });
  await owner.post(`/listings/${listingId}/close`);
  const { listing } = await seeker.get(`/listings/${listingId}/payee`);
  assert.deepEqual([listing.type, listing.status, listing.address], ['shop', 'closed', undefined]);
  assert.equal((await pay(seeker, { listingId })).category, 'rent');
  const token = tryToPay(seeker, { listingId, category: 'token_deposit' });
  await assertRefused(token, 409, { code: 'listing_not_live' });
});

test('a suspended owner’s closed shop takes no rent', async () => {
  const { owner, seeker, listingId } = await ownerWithListing({ type: 'shop', rooms: null });
  await owner.post(`/listings/${listingId}/close`);
  await suspendNumber(server, owner.user.phoneE164);
  const refusal = [409, { code: 'owner_unavailable' }];
  await assertRefused(seeker.request('GET', `/listings/${listingId}/payee`), ...refusal);
  await assertRefused(tryToPay(seeker, { listingId }), ...refusal);
});

test('a home’s listing takes only a token, and a draft takes nothing', async () => {
  const { owner, seeker, listingId } = await ownerWithListing();
  await assertRefused(tryToPay(seeker, { listingId, category: 'rent' }), 400);
  const draft = await owner.post('/listings', { type: 'shop', purpose: 'rent' });
  await assertRefused(tryToPay(seeker, { listingId: draft.id }), 404);
});
