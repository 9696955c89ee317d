import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { CHANGE_WAIT } from '#domain/accounts/waiting-changes.js';
import { HOUR } from '#domain/basics/time.js';
import { CHECK_TAKES, SLOW_ACCOUNTS } from '../../dev/gateway/payees.js';
import { checkPendingPayees } from '../../server/features/payees/checks.js';
import { payees } from '../../server/features/payees/tables.js';
import { addPayee, addPayoutAccount, bankDetails, tryToPay } from '../support/payments.js';
import { noticesOf, textsTo } from '../support/reports.js';
import { assertRefused, startServer } from '../support/server.js';
import { payRent, rentFor, shareTenancy } from '../support/tenancies.js';

const server = await startServer();
const { gateway } = server.services;
const PAYOUTS = '/me/payout-account';
const [ACCEPTED, REFUSED] = Object.values(SLOW_ACCOUNTS).map((accountNo) => ({ accountNo }));

const letBankDecide = () => server.moveClockBy(CHECK_TAKES);

function needing(t, payeeNeeds) {
  gateway.payeeNeeds = payeeNeeds;
  t.after(() => delete gateway.payeeNeeds);
  return t.mock.method(gateway, 'registerPayee').mock;
}

test('a pending payee takes no payment until the payer is told that it can', async () => {
  const payer = await server.signIn();
  const { id: payeeId, status } = await addPayee(payer, ACCEPTED);
  assert.equal(status, 'pending');
  await assertRefused(tryToPay(payer, { payeeId }), 409, { code: 'payee_pending' });

  await letBankDecide();
  assert.equal((await noticesOf(payer, 'payee_ready'))[0].payeeId, payeeId);
  assert.equal((await textsTo(server, payer, /can pay them now/)).length, 1);
  assert.equal((await tryToPay(payer, { payeeId })).status, 201);
});

test('a refused payee shows why, and a new try replaces it', async () => {
  const payer = await server.signIn();
  const { id: payeeId } = await addPayee(payer, REFUSED);
  await letBankDecide();
  assert.match((await payer.get(`/payees/${payeeId}`)).refusal, /name does not match/);
  assert.match((await noticesOf(payer, 'payee_refused'))[0].body, /name does not match/);
  await assertRefused(tryToPay(payer, { payeeId }), 409, { code: 'payee_refused' });

  const again = await addPayee(payer, REFUSED);
  assert.equal(again.status, 'pending');
  assert.deepEqual((await payer.get('/payees')).items, [again]);
});

test('a silent gateway is asked again, and servers that ask together tell once', async (t) => {
  const payer = await server.signIn();
  const { id } = await addPayee(payer, ACCEPTED);
  const silent = t.mock.method(gateway, 'payeeStatus', () => Promise.reject(new Error('Timeout')));
  await letBankDecide();
  assert.equal((await payer.get(`/payees/${id}`)).status, 'pending');
  silent.mock.restore();

  server.services.clock.moveTo(new Date((await server.now()).getTime() + HOUR));
  await Promise.all([checkPendingPayees(server.services), checkPendingPayees(server.services)]);
  assert.equal((await noticesOf(payer, 'payee_ready')).length, 1);
});

test('nobody hears of a payee that they have removed', async () => {
  const payer = await server.signIn();
  await payer.delete(`/payees/${(await addPayee(payer, ACCEPTED)).id}`);
  await letBankDecide();
  assert.deepEqual(await noticesOf(payer, 'payee_ready'), []);
});

test('a first payout account takes rent once checked, and both sides hear', async () => {
  const [tenant, landlord] = [await server.signIn(), await server.signIn()];
  const tenancy = await shareTenancy(server, tenant, landlord);
  const { id } = await addPayoutAccount(landlord, ACCEPTED);
  assert.equal((await tenant.get(`${tenancy.path}/payee`)).account.status, 'pending');
  await assertRefused(tryToPay(tenant, rentFor(tenancy, 0)), 409, { code: 'payee_pending' });

  await letBankDecide();
  assert.equal((await noticesOf(landlord, 'payout_account_ready')).length, 1);
  assert.equal((await noticesOf(tenant, 'rent_account_ready')).length, 1);
  assert.equal((await payRent(server, tenant, tenancy, 0)).payeeId, id);
});

test('a refused first account is hidden from payers, and the next needs no wait', async () => {
  const [tenant, landlord] = [await server.signIn(), await server.signIn()];
  const tenancy = await shareTenancy(server, tenant, landlord);
  await addPayoutAccount(landlord, REFUSED);
  await letBankDecide();
  assert.equal((await noticesOf(landlord, 'payout_account_refused')).length, 1);
  assert.equal((await tenant.get(`${tenancy.path}/payee`)).account, null);
  const { account, change } = await landlord.put(PAYOUTS, bankDetails());
  assert.deepEqual([account.status, change], ['registered', null]);
});

test('a changed account starts only when it has both waited and been checked', async (t) => {
  const owner = await server.signIn();
  const old = await addPayoutAccount(owner);
  const { change } = await owner.put(PAYOUTS, bankDetails(ACCEPTED));
  const slow = t.mock.method(gateway, 'payeeStatus', async () => ({ status: 'pending' }));
  await server.moveClockBy(CHANGE_WAIT);
  const waiting = await owner.get(PAYOUTS);
  assert.deepEqual([waiting.account, waiting.change.account], [old, change.account]);

  slow.mock.restore();
  await server.moveClockBy(HOUR / 2);
  await server.moveClockBy(HOUR / 2);
  assert.deepEqual((await owner.get(PAYOUTS)).account, { ...change.account, status: 'registered' });
});

test('a changed account that is refused is called off, with the reason', async () => {
  const owner = await server.signIn();
  const old = await addPayoutAccount(owner);
  await addPayoutAccount(owner, REFUSED);
  await letBankDecide();
  assert.deepEqual(await owner.get(PAYOUTS), { account: old, isPaused: false, change: null });
  assert.match((await noticesOf(owner, 'payout_account_stopped'))[0].body, /name does not match/);
});

test('a phone and PAN are demanded, passed on and not stored, where the gateway needs them', async (t) => {
  const registrations = needing(t, ['phone', 'pan']);
  const user = await server.signIn();
  const bare = await user.request('POST', '/payees', bankDetails({ category: 'rent' }));
  assert.deepEqual(Object.keys(bare.body.error.fields), ['phone', 'pan']);

  await addPayee(user, { phone: '091234 56789', pan: 'abcpe 1234 f' });
  await addPayoutAccount(user, { pan: 'ABCPE1234F' });
  assert.deepEqual(
    registrations.calls.map(({ arguments: [{ phone, pan }] }) => [phone, pan]),
    [
      ['+919123456789', 'ABCPE1234F'],
      [user.user.phoneE164, 'ABCPE1234F'],
    ],
  );
  const rows = await server.db.select().from(payees).where(eq(payees.userId, user.user.id));
  assert.doesNotMatch(JSON.stringify(rows), /ABCPE1234F|9123456789/);
});

test('a gateway gets no phone or PAN that it does not need', async (t) => {
  const registrations = needing(t, []);
  await addPayee(await server.signIn(), { phone: '9123456789', pan: 'ABCPE1234F' });
  const [{ phone, pan }] = registrations.calls[0].arguments;
  assert.deepEqual([phone, pan], [null, null]);
});

test('a refusal that quotes the PAN is stored without it', async (t) => {
  const payer = await server.signIn();
  const reason = 'PAN ABCPE1234F is inactive';
  t.mock.method(gateway, 'payeeStatus', async () => ({ status: 'refused', reason }));
  const { id } = await addPayee(payer, ACCEPTED);
  await letBankDecide();
  assert.equal((await payer.get(`/payees/${id}`)).refusal, 'PAN •••• is inactive');
});
