import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suspensions } from '../../server/features/accounts/tables.js';
import { phoneKey } from '../../server/features/accounts/users.js';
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

const server = await startServer();

async function ownerWithListing(fields) {
  const owner = await server.signIn();
  const account = await addPayoutAccount(owner);
  const seeker = await server.signIn({ name: 'Test Seeker' });
  return { owner, account, seeker, listingId: await server.addListing(owner, fields) };
}

async function freshCode({ user }) {
  await server.nobody.post('/auth/otp', { phone: user.phoneE164 });
  return server.codeSentTo(user.phoneE164);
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
  await assertRefused(change(), 400, { fields: { code: /fresh code/ } });
  const code = await freshCode(owner);
  const { account } = (await change(code)).body;
  await assertRefused(change(code), 400, { fields: { code: /wrong/ } });

  const stale = tryToPay(seeker, { listingId, payoutAccountId: reviewed.id });
  await assertRefused(stale, 409, { code: 'payout_account_changed' });
  assert.equal((await pay(seeker, { listingId, payoutAccountId: account.id })).payeeId, account.id);
});

test('paying an owner twice brings the warning, though their account changed in between', async () => {
  const { owner, seeker, listingId } = await ownerWithListing();
  await payAndSettle(server, seeker, { listingId });
  await addPayoutAccount(owner, { code: await freshCode(owner) });
  await assertRefused(tryToPay(seeker, { listingId }), 409, { code: 'duplicate_payment' });
});

test('of two first payout accounts added at once, only one gets in without a code', async () => {
  const owner = await server.signIn();
  const add = async () => (await owner.request('PUT', '/me/payout-account', bankDetails())).status;
  assert.deepEqual((await Promise.all([add(), add()])).sort(), [200, 400]);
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
  await server.db.insert(suspensions).values({
    phoneKey: phoneKey(server.services.config, owner.user.phoneE164),
    createdAt: await server.now(),
  });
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
