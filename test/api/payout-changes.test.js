import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SIGN_IN } from '#domain/accounts/accounts.js';
import { MINUTE } from '#domain/basics/time.js';
import { updateUser } from '../../server/features/accounts/users.js';
import { addPayoutAccount, bankDetails, payAndSettle, tryToPay } from '../support/payments.js';
import { noticesOf, textsTo } from '../support/reports.js';
import { assertRefused, startServer } from '../support/server.js';
import { payRent, rentFor, shareTenancy } from '../support/tenancies.js';
import { ASK_FOR, waitOutChanges } from '../support/waiting-changes.js';

const server = await startServer();
const PATH = '/me/payout-account';

const letCodeGoStale = () => server.moveClockBy(SIGN_IN.freshFor + MINUTE);

async function letHome() {
  const tenant = await server.signIn();
  const landlord = await server.signIn({ name: 'Test Owner' });
  const details = bankDetails();
  const old = await addPayoutAccount(landlord, details);
  const tenancy = await shareTenancy(server, tenant, landlord);
  const change = await ASK_FOR.payout_account(server, landlord);
  return { tenant, landlord, details, old, tenancy, change };
}

test('a token alone cannot add a first payout account', async () => {
  const owner = await server.signIn();
  await letCodeGoStale();
  await assertRefused(owner.request('PUT', PATH, bankDetails()), 409, { code: 'code_needed' });
  await server.confirm(owner);
  const { account, change } = await owner.put(PATH, bankDetails());
  assert.deepEqual([account.bankName, change], ['HDFC Bank', null]);
});

test('even the first account waits on an account that was weakly proved', async () => {
  const owner = await server.signIn();
  await updateUser(server.services, owner.user.id, { weaklyProvedAt: await server.now() });
  const { account, change } = await owner.put(PATH, bankDetails());
  assert.equal(account, null);
  const listingId = await server.addListing(owner);
  const token = tryToPay(await server.signIn(), { listingId });
  await assertRefused(token, 409, { code: 'no_payout_account' });
  await waitOutChanges(server);
  assert.deepEqual((await owner.get(PATH)).account, change.account);
});

test('rent goes to the old account during the wait, and to the new one only once confirmed', async () => {
  const { tenant, old, tenancy, change } = await letHome();
  const confirmed = { payoutAccountId: change.account.id };
  const refusal = [409, { code: 'payout_account_changed' }];
  const shown = async () => (await tenant.get(`${tenancy.path}/payee`)).account;
  assert.equal((await textsTo(server, tenant, /asked to change/)).length, 1);
  await assertRefused(tryToPay(tenant, rentFor(tenancy, 0, confirmed)), ...refusal);
  assert.equal((await payRent(server, tenant, tenancy, 0)).payeeId, old.id);

  await waitOutChanges(server);
  const [notice] = await noticesOf(tenant, 'rent_account_changed');
  assert.match(notice.body, new RegExp(`^Rent for Test Owner now goes .* ${change.last4}\\.`));
  assert.ok((await shown()).changedAt);
  await assertRefused(tryToPay(tenant, rentFor(tenancy, 1)), ...refusal);
  await payRent(server, tenant, tenancy, 1, { ...confirmed, amount: 1013 });
  assert.ok((await shown()).changedAt, 'a failed payment confirms nothing');

  assert.equal((await payRent(server, tenant, tenancy, 1, confirmed)).payeeId, change.account.id);
  assert.equal((await shown()).changedAt, null);
  assert.equal((await payRent(server, tenant, tenancy, 2)).payeeId, change.account.id);
});

test('a tenant hears that a change was stopped, and has nothing to confirm', async () => {
  const { tenant, landlord, old, tenancy, change } = await letHome();
  await landlord.post(`/me/changes/${change.id}/stop`);
  await waitOutChanges(server);
  assert.match((await noticesOf(tenant, 'rent_account_changed'))[0].title, /is not changing/);
  assert.equal((await payRent(server, tenant, tenancy, 0)).payeeId, old.id);
});

test('a tenant who has never paid must confirm too, but not one who came later', async () => {
  const { tenant, landlord, tenancy, change } = await letHome();
  await waitOutChanges(server);
  await assertRefused(tryToPay(tenant, rentFor(tenancy, 0)), 409);
  const newcomer = await server.signIn();
  const later = await shareTenancy(server, newcomer, landlord);
  assert.equal((await payRent(server, newcomer, later, 0)).payeeId, change.account.id);
});

test('a shop’s tenant, who has no rent book, is told and must confirm', async () => {
  const [owner, tenant] = [await server.signIn(), await server.signIn()];
  await addPayoutAccount(owner);
  const listingId = await server.addListing(owner, { type: 'shop', rooms: null });
  await payAndSettle(server, tenant, { listingId });
  await ASK_FOR.payout_account(server, owner);
  await waitOutChanges(server);
  assert.equal((await noticesOf(tenant, 'rent_account_changed')).length, 2);
  assert.ok((await tenant.get(`/listings/${listingId}/payee`)).account.changedAt);
  await assertRefused(tryToPay(tenant, { listingId }), 409, { code: 'payout_account_changed' });
});

test('any device can pause payments, and resuming needs a fresh code', async () => {
  const { tenant, landlord, old, tenancy } = await letHome();
  await letCodeGoStale();
  assert.equal((await landlord.post(`${PATH}/pause`)).isPaused, true);
  const { message } = await assertRefused(tryToPay(tenant, rentFor(tenancy, 0)), 409, {
    code: 'owner_unavailable',
  });
  assert.match(message, /paused/);
  assert.equal((await textsTo(server, landlord, /are paused/)).length, 1);

  await assertRefused(landlord.request('POST', `${PATH}/resume`), 409, { code: 'code_needed' });
  await server.confirm(landlord);
  await landlord.post(`${PATH}/resume`);
  assert.equal((await payRent(server, tenant, tenancy, 0)).payeeId, old.id);
});

test('a pause ends when the new account starts, but outlasts a change that is stopped', async () => {
  const [made, stopped] = [await letHome(), await letHome()];
  for (const { landlord } of [made, stopped]) await landlord.post(`${PATH}/pause`);
  await stopped.landlord.post(`/me/changes/${stopped.change.id}/stop`);
  await waitOutChanges(server);
  assert.equal((await made.landlord.get(PATH)).isPaused, false);
  assert.equal((await stopped.landlord.get(PATH)).isPaused, true);
});

test('saving the waiting account again keeps its time, and saving the present one stops it', async () => {
  const { landlord, details, old } = await letHome();
  const next = bankDetails();
  const { change } = await landlord.put(PATH, next);
  assert.deepEqual((await landlord.put(PATH, next)).change, change);
  assert.deepEqual(await landlord.put(PATH, details), {
    account: old,
    isPaused: false,
    change: null,
  });
});
