import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SIGN_IN } from '#domain/accounts/accounts.js';
import { DAY, MINUTE } from '#domain/basics/time.js';
import { UPI_ID_NEW_FOR_DAYS } from '#domain/payments/upi.js';
import { updateUser } from '../../server/features/accounts/users.js';
import { payableUpiIdOf, setUpiId } from '../../server/features/payees/upi-ids.js';
import { addPayoutAccount, addUpiId, bankDetails } from '../support/payments.js';
import { noticesOf, textsTo } from '../support/reports.js';
import { assertRefused, startServer } from '../support/server.js';
import { shareTenancy } from '../support/tenancies.js';
import { suspendNumber, waitOutChanges } from '../support/waiting-changes.js';

const server = await startServer();
const PATH = '/me/upi-id';

const shownFor = ({ user }) => payableUpiIdOf(server.services, user.id);

async function letHome() {
  const tenant = await server.signIn();
  const landlord = await server.signIn({ name: 'Test Owner' });
  await addUpiId(landlord, 'first@ybl');
  await shareTenancy(server, tenant, landlord);
  return { tenant, landlord };
}

test('a first UPI ID needs a fresh code, and starts at once', async () => {
  const owner = await server.signIn();
  await server.moveClockBy(SIGN_IN.freshFor + MINUTE);
  const body = { upiId: 'UPI ID: Meera@OkAxis ' };
  await assertRefused(owner.request('PUT', PATH, body), 409, { code: 'code_needed' });
  await server.confirm(owner);
  assert.deepEqual(await owner.put(PATH, body), { upiId: 'meera@okaxis', change: null });
  assert.deepEqual(await shownFor(owner), { upiId: 'meera@okaxis', changedAt: null });
  assert.equal((await textsTo(server, owner, /UPI ID added/)).length, 1);
});

test('it needs no card gateway', async () => {
  const owner = await server.signIn();
  await setUpiId({ ...server.services, gateway: undefined }, owner.user, 'meera@ybl');
  assert.equal((await owner.get(PATH)).upiId, 'meera@ybl');
});

test('a change waits, is told to tenants, and is marked as new for a while', async () => {
  const { tenant, landlord } = await letHome();
  const { change } = await addUpiId(landlord, 'second@ybl');
  assert.deepEqual((await addUpiId(landlord, 'second@ybl')).change, change);
  assert.equal((await shownFor(landlord)).upiId, 'first@ybl');
  assert.equal((await textsTo(server, tenant, /asked to change/)).length, 1);

  await waitOutChanges(server);
  const [notice] = await noticesOf(tenant, 'rent_upi_id_changed');
  assert.match(notice.body, /^The UPI ID of Test Owner now ends in cond@ybl\./);
  assert.ok((await shownFor(landlord)).changedAt);
  await server.moveClockBy(UPI_ID_NEW_FOR_DAYS * DAY);
  assert.deepEqual(await shownFor(landlord), { upiId: 'second@ybl', changedAt: null });
});

test('saving the present one stops a change', async () => {
  const { tenant, landlord } = await letHome();
  await addUpiId(landlord, 'second@ybl');
  assert.deepEqual(await addUpiId(landlord, 'first@ybl'), { upiId: 'first@ybl', change: null });
  assert.match((await noticesOf(tenant, 'rent_upi_id_changed'))[0].title, /is not changing/);
});

test('removing is at once, warns tenants once, and is no way around the wait', async () => {
  const { tenant, landlord } = await letHome();
  await landlord.delete(PATH);
  await landlord.delete(PATH);
  assert.equal((await textsTo(server, tenant, /Send no more rent/)).length, 1);
  assert.equal((await addUpiId(landlord, 'second@ybl')).change.upiId, 'second@ybl');
  assert.equal(await shownFor(landlord), null);
});

test('a first one waits beside an established payout account, and so does the reverse', async () => {
  const [byCard, byUpi] = [await server.signIn(), await server.signIn()];
  await addPayoutAccount(byCard);
  await addUpiId(byUpi);
  await waitOutChanges(server);
  for (const owner of [byCard, byUpi]) await server.confirm(owner);
  assert.equal((await addUpiId(byCard)).upiId, null);
  assert.equal((await byUpi.put('/me/payout-account', bankDetails())).account, null);
});

test('a first one waits on an account that was weakly proved', async () => {
  const owner = await server.signIn();
  await updateUser(server.services, owner.user.id, { weaklyProvedAt: await server.now() });
  assert.equal((await addUpiId(owner)).upiId, null);
});

test('it is hidden while payments are paused or its owner is suspended', async () => {
  const { landlord } = await letHome();
  await addPayoutAccount(landlord);
  await landlord.post('/me/payout-account/pause');
  assert.equal(await shownFor(landlord), null);
  await landlord.post('/me/payout-account/resume');
  assert.equal((await shownFor(landlord)).upiId, 'first@ybl');
  await suspendNumber(server, landlord.user.phoneE164);
  assert.equal(await shownFor(landlord), null);
});
